import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, instantOf, mondayOf, monthsBetween, wallClock } from '../calendar.js';
import { testCases } from './support/checks.js';

const CLOCKS = [
  ['2027-01-01T05:30:00.000Z', 'America/Chicago', '2026-12-31T23:30'],
  ['2027-01-01T06:00:00.000Z', 'America/Chicago', '2027-01-01T00:00'],
  ['2027-03-14T07:59:00.000Z', 'America/Chicago', '2027-03-14T01:59'],
  ['2027-03-14T08:00:00.000Z', 'America/Chicago', '2027-03-14T03:00'],
  ['2026-11-01T08:00:00.000Z', 'America/Chicago', '2026-11-01T02:00'],
  ['2027-01-01T10:00:00.000Z', 'Pacific/Kiritimati', '2027-01-02T00:00'],
  ['2027-01-01T00:00:00.000Z', 'Asia/Kathmandu', '2027-01-01T05:45'],
];

testCases('an instant reads as the school’s clock', wallClock, CLOCKS);

test('the school’s clock reads back as its instant', () => {
  for (const [instant, zone, clock] of CLOCKS) assert.equal(instantOf(clock, zone), instant);
});

testCases('days add across leap days and years', addDays, [
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
]);

testCases('a week runs from Monday to Sunday', mondayOf, [
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
]);

testCases('an age counts completed months', monthsBetween, [
  ['2022-02-11', '2027-02-10', 59],
  ['2022-02-11', '2027-02-11', 60],
]);
