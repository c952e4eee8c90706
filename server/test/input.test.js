import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertLike, assertRefused } from './support/checks.js';
import { add, authorOf, tryToAdd } from './support/records.js';
import { fieldsOf, ROUTES } from './support/routes.js';
import { addSchool, itemsOf, openServer } from './support/school.js';

const school = await addSchool(await openServer());
const { principal, rooms, children } = school;

test('an empty query value counts as left out, on every route', async () => {
  const description = await principal.get('/openapi.json');
  for (const route of ROUTES) {
    const blanks = fieldsOf(route, description).query.map((name) => [name, '']);
    if (blanks.length === 0) continue;
    const request = await route.prepare(school, principal);
    const query = { ...Object.fromEntries(blanks), ...request.query };
    assert.equal((await route.send(principal, { ...request, query })).status, 200, route.name);
  }
});

test('null is empty for optional text, and an edit that leaves the text out keeps it', async () => {
  assertLike(await add(school, 'absences', { note: null }), { note: '' });
  for (const [kind, field] of [
    ['incidents', 'antecedent'],
    ['incidents', 'consequence'],
    ['notes', 'title'],
    ['notes', 'body'],
    ['recommendations', 'preferredReinforcer'],
  ]) {
    const { path, ...added } = await add(school, kind, { [field]: null });
    const after = async (edit) => (await authorOf(school, kind).patch(path, edit))[field];
    assert.equal(added[field], '');
    await after({ [field]: 'Blocks' });
    assert.equal(await after({}), 'Blocks');
    assert.equal(await after({ [field]: null }), '');
  }
});

test('a create in a state that it can’t start in is refused', async () => {
  for (const [kind, given, message] of [
    ['walkthroughs', { status: 'draft' }, /drafts stay on the phone/],
    ['requests', { state: 'approved' }, /pending/],
    ['recommendations', { state: 'shared' }, /share/],
  ]) {
    await assertRefused(tryToAdd(school, kind, given), 422, message);
  }
});

test('a visit can be recorded as already done', async () => {
  const done = { status: 'done', scheduledAt: '2026-10-05T15:00:00.000Z' };
  assertLike(await add(school, 'visits', done), done);
  const [{ body }] = await itemsOf(principal, '/notifications');
  assert.equal(body, 'Priya Raman visited Mateo Ruiz on Oct 5 at 10:00 AM.');
});

test('an edit may send the whole record back, but not change what is fixed', async () => {
  const [otherChild, otherRoom] = [{ studentId: children['0101'] }, { classroomId: rooms.Cedar }];
  for (const [kind, change, message] of [
    ['incidents', otherChild, /Withdraw it/],
    ['visits', otherChild, /Cancel it/],
    ['recommendations', otherChild, /new draft/],
    ['recommendations', { state: 'shared' }, /share/],
    ['walkthroughs', { status: 'draft' }, /drafts stay on the phone/],
    ['walkthroughs', otherRoom, /classroom can’t be changed/],
    ['observations', otherRoom, /classroom can’t be changed/],
  ]) {
    const [record, author] = [await add(school, kind), authorOf(school, kind)];
    await assertRefused(author.send('PATCH', record.path, change), 422, message);
    assertLike(await author.patch(record.path, record), { version: 1 });
  }
});
