import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { workedExamplePath } from '../../../../dev/workedExample.js';

const EXPECTED = JSON.parse(readFileSync(workedExamplePath('expected.json'), 'utf8'));

/** `actual` with only the fields that `expected` has, and numbers to its four decimals. */
function shapedLike(expected, actual) {
  if (typeof actual === 'number') return Number(actual.toFixed(4)) + 0;
  if (!actual || !expected || typeof actual !== 'object') return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => shapedLike(expected[index], item));
  const fields = Object.keys(expected).map((key) => [key, shapedLike(expected[key], actual[key])]);
  return Object.fromEntries(fields);
}

export async function assertExpectedFigures(school) {
  for (const [room, expected] of Object.entries(EXPECTED)) {
    assert.deepEqual(shapedLike(expected, await school.profile(room)), expected);
  }
}
