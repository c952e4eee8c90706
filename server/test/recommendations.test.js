import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertLike, assertRefused } from './support/checks.js';
import { add } from './support/records.js';
import { addSchool, historyOf, itemsOf, openServer, setClock } from './support/school.js';

const school = await addSchool(await openServer());
const { principal, mapleTeacher, coach, coachManager, children } = school;

const ADVICE = {
  primaryFunctions: ['Escape', 'Attention'],
  secondaryFields: { 'Hardest time': 'Clean-up', Cue: 'Timer' },
  preferredReinforcer: 'Trains',
  strengths: 'Builds well',
  areasOfFocus: 'Waiting',
  interventionsAttempted: 'First-then board',
};

test('no answer to a principal or teacher changes when a draft is written', async (t) => {
  setClock(t);
  const [id, studentId] = [randomUUID(), children['0101']];
  const { paths } = await principal.get('/openapi.json');
  const addresses = [
    ...Object.keys(paths)
      .filter((path) => paths[path].get)
      .flatMap((path) => [id, studentId].map((one) => path.replace('{id}', one))),
    `/classrooms/${school.rooms.Maple}/profile`,
    '/recommendations?state=draft',
    `/changes?recordPath=/recommendations/${id}`,
    `/changes?recordPath=/students/${studentId}`,
  ];
  async function allTheySee() {
    const answers = [];
    for (const caller of [principal, mapleTeacher]) {
      for (const address of new Set(addresses)) {
        const { status, body } = await caller.send('GET', address);
        answers.push({ address, status, body });
      }
    }
    return answers;
  }

  const before = await allTheySee();
  const { path } = await add(school, 'recommendations', { id, studentId });
  await coachManager.patch(path, ADVICE);
  assert.deepEqual(await allTheySee(), before);

  const list = `/recommendations?studentId=${studentId}`;
  assert.deepEqual(await itemsOf(coach, list), []);
  assertLike(await itemsOf(coach, `${list}&state=draft`), [{ id, state: 'draft', ...ADVICE }]);
});

test('a coach gets a draft only by asking for one', async () => {
  const { path } = await add(school, 'recommendations');
  await assertRefused(coach.send('GET', path), 404);
  assertLike(await coach.get(`${path}?state=draft`), { state: 'draft' });
  for (const caller of [principal, mapleTeacher]) {
    await assertRefused(caller.send('GET', `${path}?state=draft`), 404);
  }
});

test('once shared, both read it and nobody edits it', async () => {
  const studentId = children['0102'];
  const { path } = await add(school, 'recommendations', { studentId, ...ADVICE });
  const edit = (caller) => caller.send('PATCH', path, { strengths: 'Changed' });
  await assertRefused(edit(principal), 403);
  await coach.post(`${path}/share`);
  await assertRefused(edit(principal), 403);
  await assertRefused(edit(coach), 409, /new draft/);
  await assertRefused(coach.send('POST', `${path}/share`), 409);

  const shared = { ...ADVICE, state: 'shared', sharedAt: /Z$/ };
  for (const reader of [principal, mapleTeacher]) assertLike(await reader.get(path), shared);
  const { recommendation } = await principal.get(`/students/${studentId}/profile`);
  assertLike(recommendation, shared);
  assert.deepEqual(Object.keys(recommendation.secondaryFields), ['Hardest time', 'Cue']);
  assertLike(await historyOf(principal, path), [{ fields: ['state'] }, { action: 'created' }]);
});

test('the last shared one stays while it is revised, and so does its reinforcer', async () => {
  const studentId = children['0103'];
  const shownTo = async (caller) =>
    (await caller.get(`/students/${studentId}/profile`)).recommendation;
  const first = await add(school, 'recommendations', { studentId, ...ADVICE });
  await coach.post(`${first.path}/share`);
  const revision = await add(school, 'recommendations', { studentId, strengths: 'Takes turns' });
  for (const caller of [principal, coach]) assertLike(await shownTo(caller), { id: first.id });
  await coach.post(`${revision.path}/share`);
  assertLike(await shownTo(principal), { strengths: 'Takes turns', preferredReinforcer: 'Trains' });
});

test('an enrolled child’s row has the request’s reason, and a recommendation once it is shared', async () => {
  const studentId = children['0109'];
  const request = await add(school, 'requests', { studentId, reason: 'Hard mornings' });
  await principal.post(`${request.path}/approve`);
  const { id, path } = await add(school, 'recommendations', { studentId });
  const enrolled = () => itemsOf(principal, `/consultations?studentId=${studentId}`);
  assertLike(await enrolled(), [{ reason: 'Hard mornings', recommendationId: null }]);
  await coach.post(`${path}/share`);
  assertLike(await enrolled(), [{ recommendationId: id }]);
});
