// `npm run act`: does what a teacher's or a coach's own client would, through the real routes.
import { addDays, instantOf } from '@transom/domain/calendar';
import { filterBySearch } from '@transom/domain/text';
import { callerFor } from './apiCaller.js';
import { withDevDatabase } from './devDatabase.js';
import { SAMPLE_ENVIRONMENT_IDS } from './samples/loadSamples.js';

const RECOMMENDATION = {
  primaryFunctions: ['Escape from demands'],
  secondaryFields: { 'Usual setting': 'Transitions after free play' },
  preferredReinforcer: 'Being line leader',
  strengths: 'Builds with care and likes to help adults.',
  areasOfFocus: 'Stopping a favorite activity when the signal comes.',
  interventionsAttempted: 'A two-minute warning with a sand timer.',
};

async function firstOf(caller, path, missing) {
  const [record] = (await caller.get(path)).items;
  if (!record) throw new Error(missing);
  return record.id;
}

const ACTS = {
  request: [
    'The teacher asks for a consultation',
    ({ teacher, studentId }) =>
      teacher.post('/requests', {
        studentId,
        reason: 'Has been leaving the group at most transitions this week.',
      }),
  ],
  remind: [
    'The teacher reminds the principal',
    async ({ teacher, studentId }) =>
      teacher.post(
        `/requests/${await firstOf(teacher, `/requests?state=pending&studentId=${studentId}`, 'No request is pending.')}/remind`,
      ),
  ],
  absent: [
    'The teacher records an absence today',
    ({ teacher, studentId, today }) =>
      teacher.post('/absences', { studentId, date: today, note: 'Home with a cold.' }),
  ],
  enroll: [
    'The coach enrolls the child',
    ({ coach, studentId }) => coach.post(`/students/${studentId}/enroll`),
  ],
  visit: [
    'The coach schedules a visit next week',
    ({ coach, studentId, today, timeZone }) =>
      coach.post('/visits', {
        studentId,
        scheduledAt: instantOf(`${addDays(today, 7)}T09:30`, timeZone),
      }),
  ],
  draft: [
    'The coach drafts a recommendation',
    ({ coach, studentId }) => coach.post('/recommendations', { studentId, ...RECOMMENDATION }),
  ],
  share: [
    'The coach shares the draft',
    async ({ coach, studentId }) =>
      coach.post(
        `/recommendations/${await firstOf(coach, `/recommendations?state=draft&studentId=${studentId}`, 'There is no draft.')}/share`,
      ),
  ],
  close: [
    'The coach closes the consultation',
    ({ coach, studentId }) => coach.post(`/students/${studentId}/close-consultation`),
  ],
};

async function perform(app, [about, act], search) {
  const as = (name) => callerFor(app, `${name}@example.org`, SAMPLE_ENVIRONMENT_IDS[0]);
  const coach = await as('coach');
  const { classrooms } = await coach.get('/directory');
  const everyone = classrooms.flatMap(({ name, children }) =>
    children.map((child) => ({ ...child, room: name })),
  );
  const [child, another] = filterBySearch(
    everyone,
    search,
    ({ displayName, room }) => `${displayName} ${room}`,
  );
  if (!child || another)
    throw new Error(`“${search}” must match exactly one child. You can add the room’s name.`);

  const teacher = await as(`${child.room.toLowerCase()}.teacher`);
  const { today } = await coach.get('/dashboard');
  const [{ timeZone }] = (await coach.get('/environments')).items;
  await act({ teacher, coach, studentId: child.id, today, timeZone });
  console.log(`${about}: ${child.displayName}, ${child.room}.`);
}

const [name, ...words] = process.argv.slice(2);
if (ACTS[name]) {
  await withDevDatabase((app) => perform(app, ACTS[name], words.join(' ') || 'Mateo Ruiz')).catch(
    ({ message }) => {
      console.error(message);
      process.exitCode = 1;
    },
  );
} else {
  console.log(
    'Usage: npm run act -- ACTION [CHILD]\nActs in the sample school Riverbend. The child is Mateo Ruiz unless you name one.\n',
  );
  for (const [action, [about]] of Object.entries(ACTS))
    console.log(`  ${action.padEnd(8)} ${about}`);
}
