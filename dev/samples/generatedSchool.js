// A school of any size, for the benchmark. Its rooms retell Riverbend's stories with new children.
import { teacherEmail } from './generator/roomRows.js';
import { loadSchool, writeSchool } from './schoolFiles.js';
import { RIVERBEND } from './schools/riverbend.js';

const FULL_STORIES = RIVERBEND.rooms.filter((room) => !room.means.includes(null));

function describeSchool({ id, rooms, childrenPerRoom, seed = 1 }) {
  const mailDomain = `${id}.example.org`;
  const principalEmail = `principal@${mailDomain}`;
  const coachEmail = `coach@${mailDomain}`;
  const school = {
    id,
    name: id,
    schoolName: `Generated school ${id}`,
    timeZone: RIVERBEND.timeZone,
    seed,
    mailDomain,
    staff: [
      { email: principalEmail, name: 'Alex Morgan', role: 'principal' },
      { email: coachEmail, name: 'Sam Rivera', role: 'coach' },
    ],
    rooms: Array.from({ length: rooms }, (_, index) => {
      const story = FULL_STORIES[index % FULL_STORIES.length];
      const name = `${story.name} ${index + 1}`;
      return { ...story, name, size: childrenPerRoom, percentIn: 100 };
    }),
  };
  return { school, principalEmail, coachEmail };
}

export async function writeGeneratedSchool(folder, options) {
  const { school, principalEmail } = describeSchool(options);
  return { ...(await writeSchool(folder, school)), principalEmail };
}

export async function loadGeneratedSchool(db, options) {
  const { school, principalEmail, coachEmail } = describeSchool(options);
  await loadSchool(db, school);
  const teacherOf = (room) => teacherEmail(room, school.mailDomain);
  return { environmentId: school.id, principalEmail, coachEmail, teacherOf };
}
