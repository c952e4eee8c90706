import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { foiLabel, foiLevelOf, rateFidelity, roomFidelity, showFoi } from '../fidelity.js';
import * as figures from '../figures.js';
import { testCases } from './support/checks.js';
import { walked } from './support/rooms.js';

const { bandOf, mean, needsImprovement, showScore } = figures;

testCases('bands change at 40 and 70', bandOf, [
  [39.99, 'red'],
  [40, 'amber'],
  [69.99, 'amber'],
  [70, 'green'],
]);

testCases('needing improvement is strictly below 50, and takes a score', needsImprovement, [
  [0, true],
  [49.96, true],
  [50, false],
  [null, false],
]);

test('float noise moves no mean out of its band, and no scores have no mean', () => {
  const scores = [69.8, 70.1, 70.1];
  assert.ok(figures.sum(scores) / 3 < 70);
  assert.equal(bandOf(mean(scores)), 'green');
  assert.equal(mean([]), null);
});

testCases('a score shows one decimal at most, and never rounds over a threshold', showScore, [
  [56.296, '56.3'],
  [59.96, '60'],
  [1.15, '1.2'],
  [39.95, '39.9'],
  [49.96, '49.9'],
  [69.999, '69.9'],
  [50.04, '50'],
]);

test('any score is shown in its own band and on its own side of 50', () => {
  const nearThreshold = fc
    .tuple(fc.constantFrom(40, 50, 70), fc.integer({ min: -2000, max: 2000 }))
    .map(([threshold, offset]) => threshold + offset / 10_000);
  const standing = (score) => [bandOf(score), needsImprovement(score)];
  const holds = fc.property(nearThreshold, (score) => {
    assert.match(showScore(score), /^\d+(\.\d)?$/);
    assert.deepEqual(standing(Number(showScore(score))), standing(score));
  });
  fc.assert(holds, { seed: 1, numRuns: 1000 });
});

testCases('a change has its sign, and is never minus zero', figures.showChange, [
  [5.796, '+5.8'],
  [-1.25, '−1.3'],
  [-0.04, '0'],
  [-0, '0'],
]);

testCases('a change beside its ends is their difference as shown', figures.showPointsBetween, [
  [43, 49.96, '+6.9 points'],
  [10.04, 10.16, '+0.2 points'],
  [53, 52, '−1 point'],
  [10.01, 10.04, '0 points'],
]);

testCases('an age shows in years and months', figures.showAge, [
  [54.4, '4y 6m'],
  [59.6, '5y 0m'],
]);

testCases(
  'fidelity changes at 1.5 and 2.5, and shows on its own side of them',
  (rating) => `${foiLevelOf(rating)} ${showFoi(rating)}`,
  [
    [1.49, 'Low 1.4'],
    [1.5, 'Moderate 1.5'],
    [2.46, 'Moderate 2.4'],
    [2.5, 'High 2.5'],
  ],
);

testCases(
  'a walkthrough outranks the stored level, and None is Low',
  (room) => foiLabel(roomFidelity(room).level),
  [
    [{ storedFoiLevel: 'High', ...walked([1, 1, 2, 1, 1]) }, 'Low Fidelity'],
    [{ storedFoiLevel: 'High' }, 'High Fidelity'],
    [{ storedFoiLevel: 'None' }, 'Low Fidelity'],
    [{ storedFoiLevel: null }, 'No walkthrough yet'],
  ],
);

test('domains come in the fixed order', () => {
  const order = rateFidelity([0, 1, 2, 3, 3]).partA.map(({ domain }) => domain);
  assert.deepEqual(order, ['Time', 'Environment', 'Materials', 'Instruction', 'Interactions']);
});
