import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertLike, assertRefused, countStatuses, pluck, times } from './support/checks.js';
import { addSchool, historyOf, itemsOf, openServer, setClock } from './support/school.js';

const server = await openServer();

/** The worked example on a day when Fall is closed and Winter is open. */
async function inDecember(t) {
  const school = await addSchool(server);
  setClock(t, '2026-12-10T18:00Z');
  const ids = await school.idsBy('name', '/periods');
  const pathOf = (name) => `/periods/${ids[name]}`;
  return {
    ...school,
    pathOf,
    act: (action, name, body) => school.principal.send('POST', `${pathOf(name)}/${action}`, body),
    importFall: (date) =>
      school.import('results', 'student_id,period,date,brain_score', `0113,Fall,${date},55`),
  };
}

test('a period counts each of today’s children once, and names them by room', async (t) => {
  const { principal, pathOf } = await inDecember(t);
  const counts = { validated: 19, pending: 0, invalid: 1, notAssessed: 6 };
  assertLike(await itemsOf(principal, '/periods'), [
    { name: 'Fall', state: 'closed' },
    { name: 'Winter', state: 'open', counts },
    { name: 'Spring', counts: { notAssessed: 26 }, countsByProgram: { NM: { notAssessed: 19 } } },
  ]);
  const children = pluck((await principal.get(pathOf('Winter'))).rooms, 'children').flat();
  const named = (wanted) =>
    pluck(
      children.filter(({ status }) => status === wanted),
      'displayName',
    );
  for (const [status, count] of Object.entries(counts)) assert.equal(named(status).length, count);
  assert.deepEqual(named('invalid'), ['Theo Marsh']);
});

test('a refusal says why and changes nothing', async (t) => {
  const { principal, act, pathOf } = await inDecember(t);
  const before = await principal.get('/periods');
  await assertRefused(act('extend', 'Fall', { end: '2026-12-09' }), 422, /in the past/);
  await assertRefused(act('extend', 'Winter', { end: '2026-12-18' }), 422, /later than/);
  await assertRefused(act('extend', 'Winter', { end: '2027-02-30' }), 422, /must be a date/);
  await assertRefused(act('reopen', 'Winter'), 409, /not closed/);
  await assertRefused(act('close', 'Winter'), 409, /closes by itself/);
  await assertRefused(act('close', 'Fall'), 409, /already closed/);
  assert.deepEqual(await principal.get('/periods'), before);
  assert.deepEqual(await historyOf(principal, pathOf('Winter')), []);
});

test('a reopened period takes late results until it is closed', async (t) => {
  const { principal, act, pathOf, importFall } = await inDecember(t);
  await assert.rejects(importFall('2026-10-20'), /outside Fall/);
  assert.deepEqual(countStatuses(await times(3, () => act('reopen', 'Fall'))), { 200: 1, 409: 2 });
  assertLike(await importFall('2026-10-20'), { added: 1 });
  assertLike(await principal.get(pathOf('Fall')), { state: 'reopened', counts: { validated: 23 } });
  assertLike((await act('close', 'Fall')).body, { state: 'closed' });
  await assert.rejects(importFall('2026-10-21'), /outside Fall/);
  assertLike(await historyOf(principal, pathOf('Fall')), [
    { fields: ['state'] },
    { fields: ['state'] },
  ]);
});

test('an extension replaces a reopening, outlasts the periods file, and runs out', async (t) => {
  const { principal, act, pathOf, importFall, ...school } = await inDecember(t);
  await act('reopen', 'Fall');
  const extended = { state: 'extended', end: '2026-12-10' };
  assertLike((await act('extend', 'Fall', { end: '2026-12-10' })).body, extended);
  await school.import('periods', 'period,start,end', 'Fall,2026-09-08,2026-10-03');
  assertLike(await principal.get(pathOf('Fall')), extended);
  assertLike(await importFall('2026-12-10'), { added: 1 });
  setClock(t, '2026-12-11T18:00Z');
  assertLike(await principal.get(pathOf('Fall')), { state: 'closed' });
});
