import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { partAOf } from '@transom/domain/fidelity';
import { assertLike, assertRefused, pluck } from './support/checks.js';
import { add, answersFor, tryToAdd } from './support/records.js';
import {
  addSchool,
  historyOf,
  hoursFromNow,
  itemsOf,
  openServer,
  profileOf,
} from './support/school.js';

const server = await openServer();

const LOW = partAOf([1, 1, 2, 0, 2]);
const HIGH = partAOf([3, 3, 3, 3, 3]);

test('ratings that average 1.2 make the room Low, with domains in the fixed order', async () => {
  const school = await addSchool(server);
  const rated = { level: 'Low', mean: 1.2, partA: LOW };
  assertLike(await add(school, 'walkthroughs', { partA: LOW.toReversed() }), {
    ...rated,
    status: 'submitted',
    authorUid: school.principal.uid,
  });
  const { foi, strategies } = await profileOf(school, 'Maple');
  assertLike(foi, rated);
  assertLike(strategies[0], { kind: 'practice', topic: 'Instruction' });
});

test('an incomplete walkthrough is refused with its gaps, and not stored', async () => {
  const school = await addSchool(server);
  const [first, ...others] = await answersFor(school, school.rooms.Maple);
  for (const [given, field] of [
    [{ partA: LOW.slice(0, 4) }, 'Interactions'],
    [{ partA: partAOf([null, 1, 1, 1, 1]) }, 'Time'],
    [{ partA: partAOf([4, 1, 1, 1, 1]) }, 'partA.0.rating'],
    [{ partA: [...LOW, LOW[0]] }, 'partA'],
    [{ partB: others }, first.questionId],
    [{ partB: [{ ...first, answer: ' ' }, ...others] }, first.questionId],
    [{ partB: [first, ...others, { questionId: 'unasked', answer: 'Yes' }] }, 'partB'],
  ]) {
    const { fields } = await assertRefused(tryToAdd(school, 'walkthroughs', given), 422);
    assert.deepEqual(Object.keys(fields), [field]);
  }
  assert.deepEqual(await itemsOf(school.principal, '/walkthroughs'), []);
});

test('a draft keeps the questions it began with when the stage changes', async () => {
  const school = await addSchool(server);
  const partB = await answersFor(school, school.rooms.Maple);
  await school.import(
    'classrooms',
    'classroom,grade,program_model,journey_stage',
    'Maple,Pre-K,NM,3',
  );
  assertLike(await add(school, 'walkthroughs', { partB }), { stage: 2 });
  assertLike(await add(school, 'walkthroughs'), { stage: 3 });
});

test('a school’s own questions are asked, and a walkthrough outlives them', async () => {
  const school = await addSchool(server);
  await school.import('questions', 'stage,question,required', '2,What is on the easel?,yes');
  const { path } = await add(school, 'walkthroughs');
  await school.import('questions', 'stage,question,remove', '2,What is on the easel?,yes');
  assertLike(await school.principal.patch(path, { partA: HIGH }), {
    partB: [{ text: 'What is on the easel?', answer: 'Circle time' }],
  });
});

test('a draft keeps the school’s questions it began with when they are rewritten', async () => {
  const school = await addSchool(server);
  await school.import('questions', 'stage,question,required', '2,What is on the easel?,yes');
  const [asked] = await itemsOf(school.principal, '/questions?stage=2');
  await school.import(
    'questions',
    'stage,question,required,remove',
    '2,What is on the easel?,,yes',
    '2,Who is reading?,yes,',
  );
  const draft = (answer) => ({ stage: 2, partB: [{ ...asked, questionId: asked.id, answer }] });
  assertLike(await tryToAdd(school, 'walkthroughs', draft('')), { status: 422 });
  assertLike(await add(school, 'walkthroughs', draft('A poem')), {
    partB: [{ text: 'What is on the easel?', answer: 'A poem' }],
  });
});

test('a draft’s own wording counts only for a school’s own questions', async () => {
  const school = await addSchool(server);
  const [{ questionId: starter }] = await answersFor(school, school.rooms.Maple);
  for (const ids of [['made-up'], [starter], [randomUUID(), starter]]) {
    const partB = ids.map((questionId) => ({ questionId, text: 'Anything?', answer: '' }));
    await assertRefused(tryToAdd(school, 'walkthroughs', { stage: 2, partB }), 422, /required/);
  }
});

test('the room’s FOI is from the latest observed, not the latest sent', async () => {
  const school = await addSchool(server);
  await add(school, 'walkthroughs', { partA: HIGH, observedAt: hoursFromNow(-1) });
  await add(school, 'walkthroughs', { partA: LOW, observedAt: hoursFromNow(-30) });
  assertLike(await school.principal.get(`/classrooms/${school.rooms.Maple}/details`), {
    foi: { level: 'High' },
    foiHistory: [{ level: 'High' }, { level: 'Low' }],
  });
  await add(school, 'walkthroughs', { partA: LOW, observedAt: hoursFromNow(72) });
  await add(school, 'walkthroughs');
  assertLike(await profileOf(school, 'Maple'), { foi: { level: 'Moderate' } });
});

test('principals list their own across rooms, and correct only their own', async () => {
  const school = await addSchool(server);
  const { principal, secondPrincipal, rooms } = school;
  const own = await add(school, 'walkthroughs');
  await add(school, 'walkthroughs', { classroomId: rooms.Cedar });
  const theirs = await add(school, 'walkthroughs', {}, secondPrincipal);
  const listed = async (query) =>
    pluck(await itemsOf(principal, `/walkthroughs?${query}`), 'classroomName');
  assert.deepEqual(await listed('mine=true'), ['Cedar', 'Maple']);
  assert.deepEqual(await listed(`classroomId=${rooms.Maple}`), ['Maple', 'Maple']);

  await assertRefused(principal.send('PATCH', theirs.path, { partA: LOW }), 403);
  await assertRefused(principal.send('PATCH', own.path, { partB: [] }), 422);
  assertLike(await principal.patch(own.path, { partA: LOW, partB: own.partB }), { level: 'Low' });
  assertLike(await historyOf(principal, own.path), [{ fields: ['partA'] }, { action: 'created' }]);
});
