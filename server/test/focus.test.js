import assert from 'node:assert/strict';
import { test } from 'node:test';
import { partAOf } from '@transom/domain/fidelity';
import { startYear } from '../admin/startYear.js';
import { assertLike, assertRefused, pluck, times } from './support/checks.js';
import { add, tryToAdd } from './support/records.js';
import {
  addSchool,
  cardOf,
  dayFromToday,
  historyOf,
  openServer,
  profileOf,
  setClock,
} from './support/school.js';

const server = await openServer();

const focusOf = async (school, query) => (await profileOf(school, 'Maple', query)).focus;

const timelineOf = async ({ coach, rooms }) =>
  (await coach.get(`/classrooms/${rooms.Maple}/details`)).focuses;

test('a focus keeps its wording and first figure, and gains the next period’s', async (t) => {
  const school = await addSchool(server);
  const { strategies, skillScores, children } = await profileOf(school, 'Maple');
  const { title, why, lookFor } = strategies[0];
  const start = {
    strategy: { title, why, lookFor },
    baseline: { period: 'Winter', value: skillScores[0].value },
  };
  await add(school, 'focuses');
  assertLike(await focusOf(school), { ...start, after: null });

  setClock(t, '2027-04-20T18:00Z');
  const rows = children.map(({ studentNumber }) => `${studentNumber},Spring,2027-04-14,70,75`);
  await school.import('results', 'student_id,period,date,brain_score,skill: Memory', ...rows);
  const { Fall, Winter } = await school.idsBy('name', '/periods');
  for (const query of ['', `?from=${Fall}&to=${Winter}`]) {
    assertLike(await focusOf(school, query), { ...start, after: { period: 'Spring', value: 75 } });
  }
});

test('later walkthroughs give a practice its rating after, and its sightings', async () => {
  const school = await addSchool(server);
  await add(school, 'walkthroughs', { partA: partAOf([0, 1, 1, 1, 1]) });
  const { id: focusId } = await add(school, 'focuses');
  assertLike(await focusOf(school), { strategy: { topic: 'Time' }, after: null, sightings: [] });
  for (const focusSeen of ['notYet', null, 'seen'])
    await add(school, 'walkthroughs', { focusId, focusSeen });
  assertLike(await focusOf(school), {
    baseline: { value: 0 },
    after: { value: 2 },
    sightings: ['notYet', 'seen'],
  });
  await assertRefused(
    tryToAdd(school, 'walkthroughs', { classroomId: school.rooms.Cedar, focusId }),
    404,
  );
});

test('an ended focus keeps the rating after that it ended with', async () => {
  const school = await addSchool(server);
  const rateTime = (rating) =>
    add(school, 'walkthroughs', { partA: partAOf([rating, 1, 1, 1, 1]) });
  const figures = { baseline: { value: 0 }, after: { value: 2 } };
  await rateTime(0);
  const { path } = await add(school, 'focuses');
  await rateTime(2);
  assertLike(await timelineOf(school), [{ ...figures, endedOn: null }]);
  assertLike(await school.principal.post(`${path}/end`), figures);

  await rateTime(3);
  await school.principal.post(`${path}/end`);
  assertLike(await timelineOf(school), [figures]);
});

test('a replaced focus keeps its figure after, and gains none from later results', async (t) => {
  const school = await addSchool(server);
  const { children } = await profileOf(school, 'Maple');
  const scoreSpring = (memory) =>
    school.import(
      'results',
      'student_id,period,date,brain_score,skill: Memory',
      ...children.map(({ studentNumber }) => `${studentNumber},Spring,2027-04-14,70,${memory}`),
    );
  setClock(t, '2027-04-20T18:00Z');
  await times(2, () => add(school, 'focuses'));
  await scoreSpring(65);
  await add(school, 'focuses');
  await scoreSpring(30);
  assertLike(pluck(await timelineOf(school), 'after'), [
    null,
    { period: 'Spring', value: 65 },
    null,
  ]);
});

test('a focus left over from last year can still be ended', async () => {
  const school = await addSchool(server);
  const { path } = await add(school, 'focuses');
  await startYear(server.db, { environmentId: school.id, year: '2027-28' });
  assertLike(await school.principal.post(`${path}/end`), { endedOn: /^\d{4}-/, after: null });
});

test('a review is a reason for attention from its day until the focus ends', async (t) => {
  const school = await addSchool(server);
  const isDue = async () =>
    pluck((await cardOf(school, 'Maple')).reasons, 'kind').includes('focus');
  const { path, reviewOn } = await add(school, 'focuses');
  assert.equal(await isDue(), false);
  setClock(t, `${reviewOn}T18:00Z`);
  assert.equal(await isDue(), true);
  await times(2, () => school.principal.post(`${path}/end`));
  assert.equal(await isDue(), false);
  assert.equal(await focusOf(school), null);
  assertLike(await historyOf(school.coach, path), [{ fields: ['endedOn'] }]);
});

test('a room has one focus at a time, and coaches read the past ones on its timeline', async () => {
  const school = await addSchool(server);
  await times(8, () => add(school, 'focuses'));
  const focuses = await timelineOf(school);
  const { id } = await focusOf(school);
  assertLike(focuses, [{ id, endedOn: null }, ...Array(7).fill({ endedOn: /^\d{4}-/ })]);
  assertLike(await historyOf(school.coach, `/focuses/${focuses[1].id}`), [{ fields: ['endedOn'] }]);
});

test('any strategy that the profile offers can be the focus, and it names no child', async () => {
  const school = await addSchool(server);
  const { strategies, skillScores } = await profileOf(school, 'Cedar');
  for (const { title, topic } of [...strategies, ...pluck(skillScores, 'strategies').flat()]) {
    const focus = await add(school, 'focuses', { classroomId: school.rooms.Cedar, title, topic });
    assertLike(focus.strategy, { title, topic, studentIds: undefined });
  }
  await assertRefused(tryToAdd(school, 'focuses', { title: 'Made up' }), 409);
  await assertRefused(tryToAdd(school, 'focuses', { reviewOn: dayFromToday(-1) }), 422, /past/);
});
