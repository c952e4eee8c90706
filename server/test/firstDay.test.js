import { test } from 'node:test';
import { startYear } from '../admin/startYear.js';
import { assertLike } from './support/checks.js';
import { add, authorOf, tryToAdd } from './support/records.js';
import { addSchool, dayFromToday, itemsOf, openServer } from './support/school.js';

const server = await openServer();

const HEADER = 'student_id,name,classroom,since,left_on';

// The year starts on July 1, which in Chicago is at 05:00 UTC.
const [LAST_MINUTE, MIDNIGHT] = ['2026-07-01T04:59:00.000Z', '2026-07-01T05:00:00.000Z'];

const refusedAt = (field, message = /^Mateo Ruiz was not on the roster before Jul 1, 2026\./) => ({
  status: 422,
  body: { message, fields: { [field]: message } },
});

for (const [kind, field, tooEarly, firstDay] of [
  ['incidents', 'at', LAST_MINUTE, MIDNIGHT],
  ['visits', 'scheduledAt', LAST_MINUTE, MIDNIGHT],
  ['absences', 'date', '2026-06-30', '2026-07-01'],
]) {
  test(`${kind} begin on the child’s first day, by the school’s clock`, async () => {
    const school = await addSchool(server);
    const studentId = school.children['0106'];
    assertLike(await tryToAdd(school, kind, { studentId, [field]: tooEarly }), refusedAt(field));
    await add(school, kind, { studentId, [field]: firstDay });
    assertLike(await itemsOf(school.principal, `/${kind}`), [{ [field]: firstDay }]);
  });
}

for (const [kind, field, edit] of [
  ['incidents', 'at', { type: 'Biting' }],
  ['visits', 'scheduledAt', { status: 'cancelled' }],
]) {
  test(`${kind} can’t be moved before the first day, and stay editable if the roster changes`, async () => {
    const school = await addSchool(server);
    const author = authorOf(school, kind);
    const { path, [field]: time } = await add(school, kind);
    assertLike(await author.send('PATCH', path, { [field]: LAST_MINUTE }), refusedAt(field));

    await school.import('students', HEADER, '0106,,,,2026-07-01');
    assertLike(await tryToAdd(school, kind), refusedAt('studentId', /never been on/));
    assertLike(await author.patch(path, { ...edit, [field]: time }), { ...edit, version: 2 });
  });
}

test('an incident with no time is refused for a child who has yet to come', async () => {
  const school = await addSchool(server);
  await school.import('students', HEADER, '0106,,,,2026-07-01', `0106,,Maple,${dayFromToday(2)},`);
  assertLike(await tryToAdd(school, 'incidents'), refusedAt('at', /not on the roster before/));
});

test('an incident can be recorded late: after the child left, and in the next year', async () => {
  const school = await addSchool(server);
  const at = '2026-10-05T16:00:00.000Z';
  await school.import('students', HEADER, '0106,,,,2026-11-20');
  assertLike(await add(school, 'incidents', { at }), { at, classroomName: 'Maple' });

  await startYear(server.db, { environmentId: school.id, year: '2027-28' });
  await school.import('classrooms', 'classroom,grade,program_model', 'Oak,K,NM');
  await school.import('students', HEADER, '0106,,Oak,,');
  assertLike(await add(school, 'incidents', { at }), { at, classroomName: 'Maple' });
});

test('a child shown on the roster of a year that has yet to start can have an incident', async () => {
  const school = await addSchool(server);
  await startYear(server.db, { environmentId: school.id, year: '2040-41' });
  await school.import('classrooms', 'classroom,grade,program_model', 'Oak,K,NM');
  await school.import('students', HEADER, '0501,Pia Lund,Oak,,');
  const [{ id: studentId }] = await itemsOf(school.principal, '/students');
  assertLike(await tryToAdd(school, 'incidents', { studentId }), { status: 200 });
});
