import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeIncidents, weeklyTrend } from '../behavior.js';
import { addDays } from '../calendar.js';
import { assertLike } from './support/checks.js';
import { TODAY } from './support/rooms.js';

test('the last 30 days stand against the 30 before, with their commonest words and hour', () => {
  const incidents = [
    ['Ann', 0, 9, 'Hitting', ''],
    ['Bo', 5, 13, 'hitting', ''],
    ['Bo', 29, 13, 'Biting', 'Clean-up'],
    ['Cy', 30, 9, 'Biting', 'Arrival'],
  ].map(([name, daysAgo, hour, type, antecedent]) => ({
    ...{ studentId: name, displayName: name, date: addDays(TODAY, -daysAgo) },
    ...{ hour, type, antecedent },
  }));
  assertLike(summarizeIncidents(incidents, TODAY), {
    count: 3,
    countBefore: 1,
    children: [{ id: 'Bo', count: 2 }, { id: 'Ann' }],
    type: { value: 'Hitting', count: 2, children: [{ id: 'Ann' }, { id: 'Bo' }] },
    antecedent: { value: 'Clean-up', count: 1 },
    hour: { value: 13, count: 2 },
  });
});

test('no incidents give no insight', () => {
  assertLike(summarizeIncidents([], TODAY), { count: 0, type: null, antecedent: null, hour: null });
});

test('the trend has eight weeks from Monday to Sunday, empty ones included', () => {
  const trend = weeklyTrend(['2026-11-22', '2026-11-23', '2027-01-10', '2027-01-11', TODAY], TODAY);
  assert.equal(trend[0].weekOf, '2026-11-23');
  assert.equal(trend.map(({ count }) => count).join(), '1,0,0,0,0,0,1,2');
});
