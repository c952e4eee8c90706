import { addDays, instantOf, todayIn } from '@transom/domain/calendar';
import { callerFor } from '../../apiCaller.js';
import { teacherEmail } from '../generator/roomRows.js';
import { isWeekday } from '../generator/timeline.js';

function schoolDay(today, offset) {
  let day = today;
  for (let left = Math.abs(offset); left > 0; left -= isWeekday(day) ? 1 : 0) {
    day = addDays(day, Math.sign(offset));
  }
  return day;
}

const childFinder = (room) => (name) => {
  const child = room.children.find(({ displayName }) => displayName === name);
  if (!child) throw new Error(`A sample story names ${name}, who is not in ${room.name}.`);
  return child.id;
};

/** Signs in a school's staff, by given name, and finds each room's teacher and children. */
export async function castOf(app, school) {
  const callers = [];
  async function signIn(email) {
    callers.push(await callerFor(app, email, school.id));
    return callers.at(-1);
  }

  const staff = {};
  for (const { name, email } of school.staff) staff[name.split(' ')[0]] = await signIn(email);

  const rooms = {};
  const { classrooms } = await callers[0].get('/directory');
  for (const room of school.rooms.filter(({ teacher }) => teacher)) {
    const listed = classrooms.find(({ name }) => name === room.name);
    const teacher = await signIn(teacherEmail(room, school.mailDomain));
    rooms[room.name] = { classroomId: listed.id, idOf: childFinder(listed), teacher };
  }

  const dateAt = ({ schoolDays }) => schoolDay(todayIn(school.timeZone), schoolDays);
  return {
    staff,
    rooms,
    dateAt,
    instantAt: (when) => instantOf(`${dateAt(when)}T${when.time}`, school.timeZone),
    signOut: () => Promise.all(callers.map((caller) => caller.post('/auth/sign-out'))),
  };
}
