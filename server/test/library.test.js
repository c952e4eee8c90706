import assert from 'node:assert/strict';
import { test } from 'node:test';
import { JOURNEY_STAGES } from '@transom/domain/classrooms';
import { FOI_DOMAINS } from '@transom/domain/fidelity';
import { BANDS } from '@transom/domain/figures';
import { RATING_GUIDE } from '@transom/domain/ratingGuide';
import { activityFinder, strategyFinder } from '../library/shelves.js';
import { STARTER_ACTIVITIES } from '../library/starter/activities/index.js';
import { STARTER_QUESTIONS } from '../library/starter/questions.js';
import { STARTER_STRATEGIES } from '../library/starter/strategies/index.js';
import { EF_SYNONYMS, SKILL_SYNONYMS } from '../library/starter/synonyms.js';
import { assertLike, pluck } from './support/checks.js';
import { addSchool, openServer, profileOf } from './support/school.js';

const server = await openServer();

const onTopic = (entries, topic) => entries.filter((entry) => entry.topic === topic);
const assertDistinct = (values) => assert.deepEqual([...new Set(values)], values);

test('each skill has two whole-class strategies, a small group and an extension', () => {
  const skills = Object.keys(SKILL_SYNONYMS);
  assert.ok(skills.length >= 6);
  for (const skill of [...skills, 'Attention', 'Memory', 'Self-control', 'Language', 'Motor']) {
    const kinds = pluck(onTopic(STARTER_STRATEGIES, skill), 'kind').sort();
    assert.deepEqual(kinds, ['extension', 'smallGroup', 'wholeClass', 'wholeClass'], skill);
  }
});

test('each FOI domain has two practices and four described ratings', () => {
  for (const domain of FOI_DOMAINS) {
    assert.deepEqual(pluck(onTopic(STARTER_STRATEGIES, domain), 'kind'), ['practice', 'practice']);
    assert.equal(new Set(RATING_GUIDE[domain].ratings).size, 4);
  }
});

test('each EF domain has three activities in each band, and so has an unknown one', () => {
  for (const domain of [...Object.keys(EF_SYNONYMS), null]) {
    const bands = pluck(onTopic(STARTER_ACTIVITIES, domain), 'band');
    assert.deepEqual(bands.sort(), [...BANDS, ...BANDS, ...BANDS].sort());
  }
});

test('each stage has five questions, some of them required', () => {
  for (const stage of JOURNEY_STAGES) {
    const asked = STARTER_QUESTIONS.filter((question) => question.stage === stage);
    assert.equal(asked.length, 5);
    assert.deepEqual(new Set(pluck(asked, 'required')), new Set([true, false]));
  }
  assertDistinct(pluck(STARTER_QUESTIONS, 'id'));
});

test('every entry says what to do, in words that no other uses', () => {
  for (const entries of [STARTER_STRATEGIES, STARTER_ACTIVITIES]) {
    assertDistinct(entries.flatMap(({ title, steps }) => [title, ...steps]));
    for (const { title, steps, minutes } of entries)
      assert.ok(steps.length >= 2 && minutes > 0, title);
  }
  for (const strategy of STARTER_STRATEGIES)
    assertLike(strategy, { frequency: /\w/, lookFor: /\w/ });
});

test('every synonym finds its own topic, whatever its case and punctuation', () => {
  for (const [finder, synonyms] of [
    [strategyFinder, SKILL_SYNONYMS],
    [activityFinder, EF_SYNONYMS],
  ]) {
    for (const [topic, others] of Object.entries(synonyms)) {
      for (const name of [topic, ...others]) {
        const [entry] = finder([])(name.toUpperCase().replaceAll(' ', '_'), () => true);
        assert.equal(entry.topic, topic, name);
      }
    }
  }
});

test('a school’s own strategy takes the starter’s place', async () => {
  const school = await addSchool(server);
  await school.import(
    'strategies',
    'topic,kind,title,steps',
    'Recall,wholeClass,Our game,Hide|Find',
  );
  assertLike((await profileOf(school, 'Maple')).strategies, [
    { topic: 'Memory', title: 'Our game', source: 'Your school' },
    { kind: 'smallGroup', source: 'Starter library' },
  ]);
});

test('a skill that the library doesn’t know gets general strategies that say so', async () => {
  const school = await addSchool(server);
  await school.import(
    'results',
    'student_id,period,date,brain_score,skill: Juggling',
    '0401,Fall,2026-09-14,30,20',
  );
  const general = { topic: 'Juggling', why: /nothing on Juggling, so this is a general strategy/ };
  assertLike((await profileOf(school, 'Aspen')).strategies, [general, general]);
});
