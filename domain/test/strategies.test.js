import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertLike, testCases } from './support/checks.js';
import { child, profileOf, walked } from './support/rooms.js';

const scored = (name, brainScore, skills) => child(name, { Fall: { brainScore, skills } });
const titlesFor = (...room) => profileOf(...room).strategies.map(({ title }) => title);

testCases(
  'the whole class works on the lowest skill under 70, or else is stretched',
  (skills) => titlesFor([scored('Ann', 80, skills)]),
  [
    [{ Motor: 69.9, Memory: 80 }, ['wholeClass: Motor']],
    [{ Motor: 60, Memory: 60 }, ['wholeClass: Memory']],
    [{ Motor: 70, Memory: 80 }, ['extension: Motor']],
    [{}, []],
  ],
);

test('the small group takes the commonest lowest skill, and those under 50 in it', () => {
  const { strategies } = profileOf([
    scored('Ann', 45, { Memory: 45, Motor: 40 }),
    scored('Bo', 40, { Memory: 60, Motor: 50 }),
    scored('Cy', 30, { Memory: 5, Motor: 49 }),
    scored('Di', 50, { Memory: 10, Motor: 20 }),
  ]);
  assertLike(strategies, [
    { title: 'wholeClass: Memory', why: 'Memory averages 30, and 2 of 4 are below 40.' },
    { title: 'smallGroup: Motor', studentIds: ['Cy', 'Ann'], why: /2 of the 3 children/ },
  ]);
  assert.doesNotMatch(strategies[1].why, /Ann|Cy/);
});

test('a skill’s own small group is its lowest five at most', () => {
  const groupAmong = (scores) =>
    profileOf(
      scores.map((Motor) => scored(`At ${Motor}`, 60, { Motor })),
    ).skillScores[0].strategies.at(-1);
  const studentIds = ['At 10', 'At 20', 'At 30', 'At 40', 'At 45'];
  assertLike(groupAmong([49, 45, 40, 30, 20, 10]), {
    studentIds,
    why: '6 children are below 50 in Motor. Start with the lowest 5.',
  });
  assertLike(groupAmong([50, 45, 40, 30, 20, 10]), {
    studentIds,
    why: '5 children are below 50 in Motor.',
  });
});

test('a tie for the small group goes to the lower room mean', () => {
  const roster = [
    scored('Ann', 40, { Memory: 30, Motor: 35 }),
    scored('Bo', 40, { Memory: 45, Motor: 20 }),
  ];
  assert.equal(titlesFor(roster)[1], 'smallGroup: Motor');
});

testCases(
  'a domain rated 0 or 1 adds a practice, first when fidelity is Low',
  (ratings) => titlesFor([scored('Ann', 80, { Motor: 60 })], walked(ratings)),
  [
    [[2, 2, 2, 2, 2], ['wholeClass: Motor']],
    [
      [3, 3, 1, 3, 3],
      ['wholeClass: Motor', 'practice: Materials'],
    ],
    [
      [0, 1, 1, 2, 2],
      ['practice: Time', 'wholeClass: Motor'],
    ],
  ],
);

test('the room’s own strategies come first, and none comes twice', () => {
  const own = ['Greet at the door', 'wholeClass: Motor'];
  assertLike(profileOf([scored('Ann', 40, { Motor: 40 })], { strategies: own }).strategies, [
    ...own.map((title) => ({ title, source: 'Your school' })),
    { title: 'smallGroup: Motor' },
  ]);
});
