import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeRooms } from '@transom/domain/dashboard';
import { partAOf } from '@transom/domain/fidelity';
import { isGiven, mean } from '@transom/domain/figures';
import { loadSamples, SAMPLE_ENVIRONMENT_IDS } from '../../dev/samples/loadSamples.js';
import { LOGINS } from '../../dev/workedExample.js';
import { assertLike, assertRefused, pluck } from './support/checks.js';
import { add } from './support/records.js';
import { addSchool, cardOf, openServer, profileOf, setClock } from './support/school.js';

const server = await openServer();

test('the dashboard and the profile give the same figures for every sample room', async () => {
  await loadSamples(server.db);
  let compared = 0;
  for (const environmentId of SAMPLE_ENVIRONMENT_IDS) {
    const principal = await server.as(LOGINS.principal, environmentId);
    for (const card of (await principal.get('/dashboard')).classrooms) {
      const profile = await principal.get(`/classrooms/${card.id}/profile`);
      const { classroom, growthState, growth, children, assessments } = profile;
      assertLike(card, { ...classroom, growthState, growthPoints: growth?.points ?? null });
      assertLike(await principal.get(`/classrooms/${card.id}`), classroom);
      assertLike(summarizeRooms([card]), {
        enrolled: children.length,
        assessed: assessments.statuses.filter((status) => status === 'validated').length,
        belowCount: profile.needsImprovement.length,
        brainScore: mean(pluck(children, 'brainScore').filter(isGiven)),
        neuroAge: mean(pluck(children, 'neuroAge').filter(isGiven)),
        foi: { level: profile.foi.level, mean: profile.foi.mean },
      });
      compared += 1;
    }
  }
  assert.ok(compared > 12);
});

test('a room’s reasons follow each write at once', async () => {
  const school = await addSchool(server);
  const reasons = async () => pluck((await cardOf(school, 'Maple')).reasons, 'text');
  assert.deepEqual(await reasons(), ['4 below 50', 'No walkthrough yet']);
  await add(school, 'walkthroughs', { partA: partAOf([1, 1, 2, 1, 1]) });
  await add(school, 'requests', { studentId: school.children['0106'] });
  await school.import('results', 'student_id,period,date,brain_score', '0105,Winter,2026-12-18,50');
  assert.deepEqual(await reasons(), ['Low Fidelity', '1 pending request']);
});

test('children count as assessed in the latest period that has started', async (t) => {
  const school = await addSchool(server);
  for (const [day, enrolled, assessed] of [
    ['2026-09-01', 14, 0],
    ['2026-11-10', 15, 13],
    ['2027-04-11', 14, 12],
    ['2027-04-12', 14, 0],
  ]) {
    setClock(t, `${day}T18:00Z`);
    assertLike(await cardOf(school, 'Maple'), { enrolled, assessed });
  }
});

test('a profile compares any two of the school’s own periods, earlier first', async () => {
  const [school, other] = [await addSchool(server), await addSchool(server)];
  const { Fall, Winter, Spring } = await school.idsBy('name', '/periods');
  assertLike(await profileOf(school, 'Willow', `?from=${Fall}&to=${Winter}`), {
    compared: { chosen: true },
    growth: { matched: 2, fromMean: 58.5, toMean: 53.5 },
  });
  const choose = (query) =>
    school.principal.send('GET', `/classrooms/${school.rooms.Maple}/profile?${query}`);
  await assertRefused(choose(`from=${Spring}&to=${Fall}`), 422);
  await assertRefused(choose(`from=${Fall}&to=${Fall}`), 422);
  await assertRefused(choose(`to=${(await other.idsBy('name', '/periods')).Winter}`), 404);
});

test('rooms come by name, with numbers and accents where a reader expects them', async () => {
  const school = await addSchool(server);
  const added = ['Room 10', 'Room 9', 'école'];
  await school.import(
    'classrooms',
    'classroom,grade,program_model',
    ...added.map((name) => `${name},K,NM`),
  );
  const { classrooms } = await school.principal.get('/dashboard');
  assert.equal(
    pluck(classrooms, 'name').join(),
    'Aspen,Birch,Cedar,école,Maple,Room 9,Room 10,Willow',
  );
});
