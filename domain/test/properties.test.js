import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../calendar.js';
import { roomFigures } from '../profile/roomFigures.js';
import { assertLike } from './support/checks.js';
import { child, PERIODS, profileOf, result } from './support/rooms.js';

const score = fc.oneof(
  fc.constantFrom(0, 40, 49.96, 50, 70),
  fc.nat(10_000).map((hundredths) => hundredths / 100),
);
const scoresByName = fc.dictionary(fc.constantFrom('Memory', 'Motor', 'Step 1', 'Step 01'), score);

const anyResult = fc
  .record({
    period: fc.constantFrom(...PERIODS),
    day: fc.nat(9),
    validation: fc.constantFrom('validated', 'validated', 'validated', 'pending', 'invalid'),
    brainScore: fc.option(score),
    regulated: fc.option(fc.boolean()),
    skills: scoresByName,
    ef: scoresByName,
  })
  .map(({ period, day, ...rest }) =>
    result(period.id, { date: addDays(period.start, day), ...rest }),
  );

const anyChild = fc.record({
  displayName: fc.constantFrom('Ann Lee', 'Bo Park', 'Émile Roy'),
  stays: fc
    .constantFrom('2026-07-01', '2026-07-01', '2026-11-02')
    .map((from) => [{ from, to: null }]),
  results: fc.uniqueArray(anyResult, { selector: ({ date }) => date }),
});

const anyRoster = fc
  .array(anyChild, { maxLength: 12 })
  .map((children) => children.map((fields, index) => child(`${index}`, {}, fields)));

const forAnyRoster = (name, check) =>
  test(name, () =>
    fc.assert(fc.property(anyRoster, fc.gen(), check), { seed: 2026, numRuns: 300 }),
  );

const withResults = (roster, change) =>
  roster.map((one) => ({ ...one, results: change(one.results) }));

forAnyRoster('the order of children and of results changes nothing', (roster, draw) => {
  const shuffled = (items) => draw(fc.shuffledSubarray, items, { minLength: items.length });
  const mixed = shuffled(withResults(roster, shuffled));
  assert.deepEqual(profileOf(mixed), profileOf(roster));
  assert.deepEqual(roomFigures(mixed, PERIODS), roomFigures(roster, PERIODS));
});

forAnyRoster('pending and invalid results change no figure', (roster) => {
  // These three say that a result is pending or invalid, so they may differ.
  const figuresOnly = (key, value) => (['statuses', 'reason', 'gap'].includes(key) ? null : value);
  const figures = (children) => JSON.parse(JSON.stringify(profileOf(children), figuresOnly));
  const validated = (results) => results.filter(({ validation }) => validation === 'validated');
  assert.deepEqual(figures(roster), figures(withResults(roster, validated)));
});

forAnyRoster('the dashboard’s figures are the profile’s', (roster) => {
  const { growthState, growth, needsImprovement, scoredCount } = profileOf(roster);
  assertLike(roomFigures(roster, PERIODS), {
    growthState,
    growthRate: growth?.rate ?? null,
    growthPoints: growth?.points ?? null,
    belowCount: needsImprovement.length,
    brainScore: { count: scoredCount },
  });
});

forAnyRoster('growth accounts for every child, and every sentence is whole', (roster) => {
  const { growth, summary, strategies } = profileOf(roster);
  assert.doesNotMatch([summary, ...strategies.map(({ why }) => why)].join(), /NaN|undefined|null/);
  if (!growth) return;
  assert.equal(growth.rose + growth.held + growth.fell + growth.leftOut.length, roster.length);
  assert.ok(Math.abs(growth.toMean - growth.fromMean - growth.points) < 1e-8);
});
