import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BANDS } from '../figures.js';
import { buildChildProfile } from '../profile/childProfile.js';
import { assertLike, testCases } from './support/checks.js';
import { child, PERIODS, TODAY } from './support/rooms.js';

const LAST_SPRING = { id: 'Last', name: 'Spring', start: '2026-04-13', year: '2025-26' };

/** Three activities for each band of a domain, but only one for the domain Sparse. */
const findActivities = (topic, fits) =>
  BANDS.flatMap((band) =>
    (topic === 'Sparse' ? [1] : [1, 2, 3]).map((number) => ({ band, title: topic + number })),
  ).filter(fits);

const profileFor = (results, today = TODAY) =>
  buildChildProfile({
    student: child('Ann', results, { birthDate: '2022-02-11', incidentDates: [] }),
    periods: [LAST_SPRING, ...PERIODS],
    year: '2026-27',
    today,
    findActivities,
  });

testCases(
  'three activities come from the lowest EF domains, in their bands',
  (ef) => profileFor({ Fall: { ef } }).activities.map(({ topic, band }) => `${topic} ${band}`),
  [
    [{ A: 90, B: 70, C: 39, D: 40 }, ['C red', 'D amber', 'B green']],
    [{ A: 90, B: 10 }, ['B red', 'A green', 'B red']],
    [{ A: 90, Sparse: 10 }, ['Sparse red', 'A green', 'A green']],
    [{}, []],
  ],
);

test('activities hold from Monday to Sunday, then change', () => {
  const on = (day) => profileFor({ Fall: { ef: { A: 10, B: 50, C: 90 } } }, day).activities;
  assert.deepEqual(on('2027-01-17'), on('2027-01-11'));
  assert.notDeepEqual(on('2027-01-18'), on('2027-01-17'));
});

test('neurocognitive age stands beside the age on the day it was measured', () => {
  const { student } = profileFor({ Fall: { neuroAge: 50 }, Winter: 60 });
  assertLike(student, { neuroAge: 50, ageWhenAssessed: 54 });
});

test('last year’s scores are kept apart from this year’s', () => {
  assertLike(profileFor({ Last: 30, Fall: 60 }), {
    student: { brainScore: 60, change: null },
    periods: [{ brainScore: 60 }, { status: 'notAssessed' }, { brainScore: null }],
    earlierYears: [{ year: '2025-26', periods: [{ brainScore: 30 }] }],
  });
});
