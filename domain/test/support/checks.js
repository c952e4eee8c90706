import assert from 'node:assert/strict';
import { test } from 'node:test';

/** One test of a function. Each row holds its arguments, then the right answer. */
export const testCases = (name, work, rows) =>
  test(name, () => {
    const answered = rows.map((row) => [...row.slice(0, -1), work(...row.slice(0, -1))]);
    assert.deepEqual(answered, rows);
  });

function shapedLike(expected, actual) {
  if (expected instanceof RegExp) return expected.test(actual ?? '') ? expected : actual;
  if (!actual || !expected || typeof actual !== 'object') return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => shapedLike(expected[index], item));
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, shapedLike(expected[key], actual[key])]),
  );
}

/** Compares only the fields that `expected` names. Lists match whole, and a RegExp matches text. */
export const assertLike = (actual, expected) =>
  assert.deepEqual(shapedLike(expected, actual), expected);
