import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertLike, assertRefused, pluck } from './support/checks.js';
import { add, tryToAdd } from './support/records.js';
import { addSchool, itemsOf, openServer } from './support/school.js';

const server = await openServer();

const READS = { note: 200, photo: 200, thumbnail: 200, history: 200, listed: 1, onChild: 1 };
const BARRED = { note: 403, photo: 403, thumbnail: 403, history: 403, listed: 0, onChild: 0 };
const GONE = { note: 404, photo: 404, thumbnail: 404, history: 404, listed: 0, onChild: 0 };

/** A school with one note, which has a photo. `reach` tries every way to it. */
async function schoolWithNote(given) {
  const school = await addSchool(server);
  const studentId = school.children['0106'];
  const photo = await add(school, 'attachments');
  const note = await add(school, 'notes', { studentId, attachmentIds: [photo.id], ...given });
  async function reach(caller) {
    const status = async (path) => (await caller.send('GET', path)).status;
    const feed = await itemsOf(caller, '/notifications');
    return {
      note: await status(note.path),
      photo: await status(photo.path),
      thumbnail: await status(`${photo.path}?size=thumbnail`),
      history: await status(`/changes?recordPath=${note.path}`),
      listed: (await itemsOf(caller, '/notes?search=bedtime')).length,
      onChild: (await caller.get(`/students/${studentId}/profile`)).notes.length,
      told: feed.filter(({ targetPath }) => targetPath === note.path).length,
    };
  }
  return { ...school, note, reach };
}

test('a note is private unless it says otherwise, with its photo and history', async () => {
  const { principal, secondPrincipal, coach, note, reach } = await schoolWithNote();
  assertLike(note, { visibility: 'private', sharedWith: [], studentName: 'Mateo Ruiz' });
  assertLike(await reach(principal), READS);
  assertLike(await reach(secondPrincipal), BARRED);
  assertLike(await reach(coach), BARRED);
});

test('sharing opens a note to the chosen only, and making it private takes all back', async () => {
  const { principal, secondPrincipal, coach, note, reach } = await schoolWithNote();
  const share = () => principal.post(`${note.path}/share`, { uids: [coach.uid] });
  await share();
  assertLike(await share(), { visibility: 'shared', sharedWithNames: ['Priya Raman'] });
  assertLike(await reach(coach), { ...READS, told: 1 });
  assertLike(await reach(secondPrincipal), { ...BARRED, told: 0 });
  assertLike(await principal.patch(note.path, { visibility: 'private' }), { sharedWith: [] });
  assertLike(await reach(coach), { ...BARRED, told: 0 });
});

test('all colleagues read a public note, and only its author changes it', async () => {
  const { principal, secondPrincipal, coach, note, reach } = await schoolWithNote({
    visibility: 'public',
  });
  const uids = [coach.uid];
  await assertRefused(secondPrincipal.send('PATCH', note.path, { title: 'Mine now' }), 403);
  await assertRefused(secondPrincipal.send('POST', `${note.path}/share`, { uids }), 403);
  await assertRefused(secondPrincipal.send('DELETE', note.path), 403);
  assertLike(await principal.post(`${note.path}/share`, { uids }), { visibility: 'public' });
  assertLike(await reach(coach), { ...READS, told: 1 });
  assertLike(await reach(secondPrincipal), { ...READS, told: 0 });
});

test('a deleted note takes its photo, history and notifications with it', async () => {
  const { principal, coach, note, reach } = await schoolWithNote();
  await principal.post(`${note.path}/share`, { uids: [coach.uid] });
  await principal.delete(note.path);
  for (const caller of [principal, coach]) assertLike(await reach(caller), { ...GONE, told: 0 });
});

test('a note is shared with active principals and coaches only', async () => {
  const school = await addSchool(server);
  const { coach, coachManager, mapleTeacher } = school;
  await school.import('staff', 'email,name,role,active', 'coach.manager@example.org,,,no');
  for (const [visibility, sharedWith, status] of [
    ['private', [coach.uid], 422],
    ['shared', [], 422],
    ['shared', [coach.uid, mapleTeacher.uid], 404],
    ['shared', [coachManager.uid], 404],
    ['shared', [randomUUID()], 404],
  ]) {
    await assertRefused(tryToAdd(school, 'notes', { visibility, sharedWith }), status);
  }
  assert.deepEqual(await itemsOf(school.principal, '/notes'), []);
});

test('the list narrows by scope, link and words', async () => {
  const school = await addSchool(server);
  const { principal, secondPrincipal, rooms } = school;
  await add(school, 'notes', { title: 'A', body: 'José’s café', classroomId: rooms.Cedar });
  await add(
    school,
    'notes',
    { title: 'B', body: '100% calm', visibility: 'public' },
    secondPrincipal,
  );
  await add(
    school,
    'notes',
    { title: 'C', visibility: 'shared', sharedWith: [principal.uid] },
    secondPrincipal,
  );
  for (const [query, titles] of [
    [{}, 'CBA'],
    [{ scope: 'mine' }, 'A'],
    [{ scope: 'public' }, 'B'],
    [{ scope: 'shared' }, 'C'],
    [{ classroomId: rooms.Cedar }, 'A'],
    [{ search: "CAFE jose's" }, 'A'],
    [{ search: '%' }, 'B'],
    [{ search: '_' }, ''],
    [{ search: '\\' }, ''],
  ]) {
    const notes = await itemsOf(principal, `/notes?${new URLSearchParams(query)}`);
    assert.deepEqual([query, pluck(notes, 'title').join('')], [query, titles]);
  }
});

test('a note can’t pair a room with a child who was never in it', async () => {
  const school = await addSchool(server);
  const { principal, rooms, children } = school;
  const inMaple = { classroomId: rooms.Maple, studentId: children['0106'] };
  const inCedar = { classroomId: rooms.Cedar, studentId: children['0201'] };
  const { path } = await add(school, 'notes', inMaple);
  for (const [wrong, message] of [
    [{ classroomId: rooms.Cedar }, /^Mateo Ruiz has never been in Cedar/],
    [{ studentId: children['0201'] }, /^Ava Delgado has never been in Maple/],
  ]) {
    const refusal = { status: 422, body: { fields: { studentId: message } } };
    assertLike(await tryToAdd(school, 'notes', { ...inMaple, ...wrong }), refusal);
    assertLike(await principal.send('PATCH', path, wrong), refusal);
  }
  assertLike(await itemsOf(principal, '/notes'), [{ ...inMaple, version: 1 }]);
  assertLike(await principal.patch(path, inCedar), inCedar);
});

test('a note that arrives after its child moved or left keeps the room it was written in', async () => {
  const school = await addSchool(server);
  const changes = ['0101,,Cedar,2026-12-01,', '0102,,,,2026-12-01'];
  await school.import('students', 'student_id,name,classroom,since,left_on', ...changes);
  for (const number of ['0101', '0102']) {
    const links = { classroomId: school.rooms.Maple, studentId: school.children[number] };
    assertLike(await add(school, 'notes', links), links);
  }
});

test('a note stays editable after the office corrects its child’s room', async () => {
  const school = await addSchool(server);
  const links = { classroomId: school.rooms.Maple, studentId: school.children['0106'] };
  const { id, path } = await add(school, 'notes', links);
  await school.import('students', 'student_id,name,classroom,since', '0106,,Cedar,2026-07-01');
  await assertRefused(tryToAdd(school, 'notes', links), 422, /never been in Maple/);

  assertLike(await add(school, 'notes', { id, ...links }), links);
  const edit = { ...links, body: 'Sleeping better' };
  assertLike(await school.principal.patch(path, edit), edit);
});

test('an observation’s note can’t name another room', async () => {
  const school = await addSchool(server);
  const { Maple, Cedar } = school.rooms;
  const { id: observationId } = await add(school, 'observations');
  const { path } = await add(school, 'notes', { observationId, classroomId: Maple });
  const refusal = { status: 422, body: { fields: { classroomId: /observation of Maple/ } } };
  assertLike(await tryToAdd(school, 'notes', { observationId, classroomId: Cedar }), refusal);
  assertLike(await school.principal.send('PATCH', path, { classroomId: Cedar }), refusal);
});
