import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../db/sql.js';
import { assertLike, assertRefused, pluck } from './support/checks.js';
import { add } from './support/records.js';
import { addSchool, itemsOf, openServer, profileOf, setClock } from './support/school.js';

// The school is in Chicago. Late on its evenings, the server and the database are in the next day.
process.env.TZ = 'Pacific/Kiritimati';
const server = await openServer({
  databaseSettings: { timezone: 'Asia/Kolkata', datestyle: 'SQL, DMY' },
});
const school = await addSchool(server);
const { principal, children } = school;

test('the server and the database are in zones of their own', async () => {
  assert.equal(new Date().getTimezoneOffset(), -14 * 60);
  assertLike(await server.db.row(sql`SHOW timezone`), { TimeZone: 'Asia/Kolkata' });
});

test('a period closes at the school’s midnight', async (t) => {
  const winter = `/periods/${(await school.idsBy('name', '/periods')).Winter}`;
  setClock(t, '2026-12-18T23:59-06:00');
  assertLike(await principal.get(winter), {
    start: '2026-11-30',
    end: '2026-12-18',
    state: 'open',
  });
  await assertRefused(principal.send('POST', `${winter}/reopen`), 409);
  setClock(t, '2026-12-19T00:00-06:00');
  assertLike(await principal.get('/dashboard'), {
    today: '2026-12-19',
    period: { state: 'closed' },
  });
  setClock(t, '2026-12-19T23:59-06:00');
  assertLike(await principal.post(`${winter}/extend`, { end: '2026-12-19' }), {
    state: 'extended',
  });
});

test('dates come back as they were given', async () => {
  const studentId = children['0101'];
  await add(school, 'absences', { studentId, date: '2026-12-31' });
  const dates = async (list) =>
    pluck(await itemsOf(principal, `${list}?studentId=${studentId}`), 'date');
  assert.deepEqual(await dates('/assessments'), ['2026-12-02', '2026-09-14']);
  assert.deepEqual(await dates('/absences'), ['2026-12-31']);
  assertLike(await principal.get(`/students/${studentId}/profile`), {
    student: { birthDate: '2022-02-11' },
  });
});

test('a Sunday night at the school keeps its day, hour, week and room', async (t) => {
  // Finn moved from Cedar to Maple on the Monday.
  const [studentId, at] = [children['0206'], '2026-11-01T23:30:00-06:00'];
  setClock(t, '2026-11-03T12:00-06:00');
  assertLike(await add(school, 'incidents', { studentId, at }), {
    at: '2026-11-02T05:30:00.000Z',
    classroomName: 'Cedar',
  });
  await add(school, 'walkthroughs', { observedAt: at });
  assertLike(await profileOf(school, 'Cedar'), { incidents: { count: 1, hour: { value: 23 } } });
  assertLike(await profileOf(school, 'Maple'), {
    incidents: { count: 0 },
    foi: { date: '2026-11-01' },
  });
  const { trend } = await principal.get(`/students/${studentId}/profile`);
  assert.deepEqual(trend.at(-2), { weekOf: '2026-10-26', count: 1 });
});

test('a notification gives a visit’s time by the school’s clock', async () => {
  await add(school, 'visits', { scheduledAt: '2027-07-02T01:30:00Z' });
  assert.match((await itemsOf(principal, '/notifications'))[0].body, /Jul 1 at 8:30 PM/);
});
