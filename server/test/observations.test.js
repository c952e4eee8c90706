import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertLike, assertRefused, times } from './support/checks.js';
import { add, tryToAdd } from './support/records.js';
import { addSchool, itemsOf, openServer } from './support/school.js';

const school = await addSchool(await openServer());
const { principal, secondPrincipal, coach, rooms } = school;

test('the classroom’s list shows each request with its responses, stored once', async () => {
  const { path } = await add(school, 'observations', { classroomId: rooms.Cedar });
  const response = { id: randomUUID(), text: 'Took six minutes' };
  await times(3, () => principal.post(`${path}/responses`, response));
  await secondPrincipal.post(`${path}/responses`, { text: 'Four today' });
  await assertRefused(secondPrincipal.send('POST', `${path}/responses`, response), 409);
  assertLike(await itemsOf(coach, `/observations?classroomId=${rooms.Cedar}`), [
    {
      request: 'Watch clean-up',
      responses: [{ ...response, uid: principal.uid }, { text: 'Four today' }],
    },
  ]);
});

test('a response or comment keeps the time it was written, unless that is still to come', async () => {
  const { id: parentId, path } = await add(school, 'observations');
  const morning = '2026-10-05T14:05:00.000Z';
  for (const at of ['2199-01-01T00:00:00Z', morning]) {
    await principal.post(`${path}/responses`, { text: 'Seen', at });
    await coach.post('/comments', { parentType: 'observation', parentId, text: 'Noted', at });
  }
  const { responses, comments } = await coach.get(path);
  for (const [first, second] of [responses, comments]) {
    assert.equal(first.at, morning);
    assert.ok(second.at < '2199');
  }
});

test('an observation shows only the notes that the reader may read', async () => {
  const { id: observationId, path } = await add(school, 'observations');
  await add(school, 'notes', { observationId, title: 'Mine' });
  await add(school, 'notes', { observationId, title: 'Ours', visibility: 'public' });
  assertLike(await principal.get(path), { notes: [{ title: 'Ours' }, { title: 'Mine' }] });
  assertLike(await coach.get(path), { notes: [{ title: 'Ours' }] });
});

test('any principal adds photos, but only the author rewords it or removes one', async () => {
  const first = await add(school, 'attachments');
  const second = await add(school, 'attachments', {}, secondPrincipal);
  const { path } = await add(school, 'observations', { attachmentIds: [first.id] });
  await times(2, () => secondPrincipal.patch(path, { addAttachmentIds: [second.id] }));
  assertLike(await coach.get(path), { attachmentIds: [first.id, second.id], version: 2 });
  for (const edit of [{ request: 'Watch arrival' }, { attachmentIds: [second.id] }]) {
    await assertRefused(secondPrincipal.send('PATCH', path, edit), 403);
    assertLike(await principal.patch(path, edit), edit);
  }
});

for (const parentType of ['walkthrough', 'observation']) {
  test(`coaches and principals comment in order on the ${parentType}`, async () => {
    const { id: parentId, path } = await add(school, `${parentType}s`);
    await add(school, 'comments', { parentType, parentId, text: 'Why?' });
    await add(school, 'comments', { parentType, parentId, text: 'Rain' }, principal);
    const comments = [
      { parentType, text: 'Why?', authorName: 'Priya Raman' },
      { parentType, text: 'Rain', uid: principal.uid },
    ];
    assertLike(await coach.get(path), { comments, commentCount: 2 });
    assertLike(await itemsOf(coach, `/comments?parentId=${parentId}`), comments);
  });
}

test('a comment’s parent must be of the type it names', async () => {
  const { id: parentId } = await add(school, 'observations');
  await assertRefused(tryToAdd(school, 'comments', { parentType: 'walkthrough', parentId }), 404);
  assert.deepEqual(await itemsOf(coach, `/comments?parentId=${parentId}`), []);
});
