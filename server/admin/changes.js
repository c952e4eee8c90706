import { isDeepStrictEqual } from 'node:util';
import { shortened } from './refusal.js';

export const snakeCase = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** `stored` with what a row says. A blank cell is undefined, and changes nothing. */
export function updated(stored, given) {
  const record = { ...stored };
  for (const field in given) if (given[field] !== undefined) record[field] = given[field];
  return record;
}

const differingKeys = (before, after) =>
  Object.keys({ ...before, ...after }).filter((key) => !isDeepStrictEqual(before[key], after[key]));

function shown(value) {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return [value ?? []].flat().map(String).map(shortened).join(', ') || 'blank';
}

function describe(what, before, after) {
  if (before?.constructor !== Object) return `${what} ${shown(before)} → ${shown(after)}`;
  return differingKeys(before, after).map((key) => describe(key, before[key], after[key]));
}

/** Each difference between two states of a record, as "brain score 71 → 17". */
export const describeChanges = (before, after) =>
  differingKeys(before, after).flatMap((field) =>
    describe(snakeCase(field).replaceAll('_', ' '), before[field], after[field]),
  );
