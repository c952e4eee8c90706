import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firstNames } from '../profile/wording.js';
import { assertLike } from './support/checks.js';
import { child, idsOf, profileOf } from './support/rooms.js';

test('each score comes from the latest validated result that has it', () => {
  const Winter = [
    { date: '2026-12-05', brainScore: 60 },
    { date: '2026-12-01', brainScore: 20, skills: { Memory: 0, Motor: 10 } },
    { date: '2026-12-09', skills: { Motor: 80 } },
    { date: '2026-12-15', brainScore: 5, validation: 'pending' },
  ];
  assertLike(profileOf([child('Ann', { Winter })]), {
    children: [{ brainScore: 60, lowestSkill: 'Memory' }],
    skillScores: [{ value: 0 }, { value: 80 }],
    assessments: { statuses: ['validated'] },
  });
});

test('a missing skill is not a zero, whatever the skill is called', () => {
  const { skillScores } = profileOf([
    child('Ann', { Fall: { brainScore: 60, skills: { constructor: 80 } } }),
    child('Bo', { Fall: 60 }),
  ]);
  assertLike(skillScores, [{ skill: 'constructor', value: 80, count: 1, change: null }]);
});

test('children below 50 come lowest first, apart from sharp falls and the unscored', () => {
  const profile = profileOf([
    child('Zed', { Winter: 30 }),
    child('Émile', { Fall: 30 }),
    child('At 50', { Fall: 60, Winter: 50 }),
    child('Fell 10', { Fall: 70.1, Winter: 60.1 }),
    child('Fell 9.9', { Fall: 70, Winter: 60.1 }),
    child('Fell below', { Fall: 80, Winter: 0 }),
    child('New'),
  ]);
  assertLike(profile.needsImprovement, [
    { id: 'Fell below', change: -80, gap: null },
    { id: 'Émile', change: null, scorePeriod: 'Fall', gap: 'Not assessed in Winter' },
    { id: 'Zed' },
  ]);
  assert.deepEqual(idsOf(profile.fellSharply), ['At 50', 'Fell 10']);
  assert.deepEqual(idsOf(profile.noScore), ['New']);
});

test('a change skips a period without a score', () => {
  const [row] = profileOf([child('Ann', { Fall: 40, Spring: 55 })]).children;
  assertLike(row, { brainScore: 55, previousBrainScore: 40, change: 15 });
});

test('NM rooms group by regulation and the others by persona', () => {
  const helper = { persona: 'Helper', regulated: true };
  const roster = [
    child('Ann', { Fall: { ...helper, brainScore: 40, skills: { Memory: 30, Motor: 40 } } }),
    child('Bo', { Fall: { ...helper, brainScore: 60, skills: { Memory: 90, Motor: 50 } } }),
    child('Cy'),
  ];
  const both = { studentIds: ['Ann', 'Bo'], meanScore: 50, lowestSkill: 'Motor' };
  assertLike(profileOf(roster).groups, [
    { name: 'Not Regulated', studentIds: [] },
    { name: 'Regulated', ...both },
    { name: 'Not yet rated', studentIds: ['Cy'], meanScore: null },
  ]);
  assertLike(profileOf(roster, { programModel: 'RSG' }).groups, [
    { name: 'Helper', ...both },
    { name: 'No persona yet', studentIds: ['Cy'] },
  ]);
  assert.equal(profileOf(roster.slice(0, 2), { programModel: 'ECSE' }).groups.length, 1);
});

test('a few children go by first name, unless another on the roster shares it', () => {
  const roster = ['Ann Lee', 'Bo Diaz', 'Cy Park', 'Ann Roy'].map((displayName) => ({
    displayName,
  }));
  assert.equal(firstNames(roster.slice(0, 3), roster, 2), 'Ann Lee, Bo and 1 more');
});
