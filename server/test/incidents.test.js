import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertLike, assertRefused } from './support/checks.js';
import { add, tryToAdd } from './support/records.js';
import {
  addSchool,
  hoursFromNow,
  itemsOf,
  openServer,
  profileOf,
  setClock,
} from './support/school.js';

const server = await openServer();

test('a room counts its last 30 days against the 30 before', async (t) => {
  const school = await addSchool(server);
  setClock(t, '2026-12-30T18:00Z');
  for (const day of ['12-30', '12-01', '11-30', '11-01', '10-31']) {
    await add(school, 'incidents', { at: `2026-${day}T16:00:00Z` });
  }
  assertLike((await profileOf(school, 'Maple')).incidents, {
    count: 2,
    countBefore: 2,
    children: [{ displayName: 'Mateo Ruiz', count: 2 }],
  });
});

test('an incident or absence stays with the room the child was in that day', async (t) => {
  const school = await addSchool(server);
  const studentId = school.children['0206'];
  setClock(t, '2026-11-10T18:00Z');
  for (const date of ['2026-10-29', '2026-10-30', '2026-11-02']) {
    await add(school, 'incidents', { studentId, at: `${date}T16:00:00Z` });
    await add(school, 'absences', { studentId, date });
  }
  for (const [room, count] of Object.entries({ Cedar: 2, Maple: 1 })) {
    assertLike(await profileOf(school, room), { incidents: { count }, absences: { count } });
    for (const list of ['/incidents', '/absences']) {
      const items = await itemsOf(school.principal, `${list}?classroomId=${school.rooms[room]}`);
      assert.equal(items.length, count);
    }
  }
  await assertRefused(
    tryToAdd(school, 'absences', { studentId, date: '2026-11-02' }),
    409,
    /already marked absent on Nov 2/,
  );
});

test('its author withdraws an incident, and then it counts nowhere', async () => {
  const school = await addSchool(server);
  const { principal, secondPrincipal } = school;
  const { path, studentId } = await add(school, 'incidents');
  await assertRefused(secondPrincipal.send('PATCH', path, { type: 'Biting' }), 403);
  await assertRefused(secondPrincipal.send('POST', `${path}/withdraw`), 403);
  await principal.post(`${path}/withdraw`);
  assertLike(await principal.post(`${path}/withdraw`), { withdrawn: true, version: 2 });
  await assertRefused(principal.send('PATCH', path, { type: 'Biting' }), 409, /withdrawn/);

  assert.deepEqual(await itemsOf(principal, '/incidents'), []);
  assertLike(await profileOf(school, 'Maple'), { incidents: { count: 0 } });
  assertLike(await principal.get(`/students/${studentId}/profile`), {
    incidents: [],
    trend: Array(8).fill({ count: 0 }),
  });
});

test('an incident can’t be put in the future, new or corrected', async () => {
  const school = await addSchool(server);
  const at = hoursFromNow(24);
  const { path } = await add(school, 'incidents');
  await assertRefused(tryToAdd(school, 'incidents', { at }), 422, /future/);
  await assertRefused(school.principal.send('PATCH', path, { at }), 422, /future/);
});
