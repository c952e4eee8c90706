import assert from 'node:assert/strict';
import { test } from 'node:test';
import { growthTone } from '../palette.js';
import { growthHeadline, growthOutlook } from '../profile/wording.js';
import { assertLike, testCases } from './support/checks.js';
import { child, profileOf } from './support/rooms.js';

const MOVED_IN = { stays: [{ from: '2026-11-02', to: null }] };
const pairOf = ({ compared }) => [compared.from?.name, compared.to?.name].filter(Boolean).join();

test('growth is that of the matched mean, not a mean of children’s percentages', () => {
  const { growth, summary } = profileOf([
    child('Ann', { Fall: 10, Winter: 30 }),
    child('Bo', { Fall: 90, Winter: 85 }),
    child('Cy', { Fall: 50, Winter: 50 }),
  ]);
  assertLike(growth, { fromMean: 50, toMean: 55, points: 5, rate: 10, rose: 1, held: 1, fell: 1 });
  assert.deepEqual(growthHeadline(growth), {
    figure: '+10%',
    caption: '+5 points, same 3 children',
    caution: 'Only 3 children',
  });
  assert.equal(growthHeadline({ ...growth, matched: 10 }).caution, null);
  assert.equal(summary, 'Brain scores rose since Fall. 1 child is below 50.');
});

test('a change too small to show is not called a rise', () => {
  const { summary, growth } = profileOf([child('Ann', { Fall: 60, Winter: 60.04 })]);
  assertLike(growthHeadline(growth), { figure: '+0.1%', caption: 'under 0.1 points, one child' });
  assert.match(summary, /^Brain scores barely moved since Fall\./);
});

test('a rise of under a point is called slight, and is not green', () => {
  const { summary } = profileOf([child('Ann', { Fall: 60, Winter: 60.5 })]);
  assert.match(summary, /^Brain scores rose slightly since Fall\./);
  assert.deepEqual([-0.1, 0, 0.9, 1].map(growthTone), ['red', 'purple', 'purple', 'green']);
});

test('a baseline mean of 0 gives points only', () => {
  const { growth } = profileOf([child('Ann', { Fall: 0, Winter: 15 })]);
  assertLike(growth, { points: 15, rate: null });
  assert.equal(growthHeadline(growth).figure, '+15 points');
});

test('each child left out has a reason, and the line follows the others', () => {
  const { growth, line } = profileOf([
    child('Ann', { Fall: 40, Winter: 60 }),
    child('Bo', { Winter: 90 }),
    child('Cy', { Fall: 90, Winter: 90 }, MOVED_IN),
    child('Di', { Fall: 90, Winter: { brainScore: 90, validation: 'pending' } }),
    child('Ed', { Fall: 90, Winter: { neuroAge: 50 } }),
  ]);
  assertLike(growth.leftOut, [
    { id: 'Bo', reason: 'Not assessed in Fall' },
    { id: 'Cy', reason: 'Fall score is from another room' },
    { id: 'Di', reason: 'Winter result pending' },
    { id: 'Ed', reason: 'No brain score in Winter' },
  ]);
  assertLike(line, [{ mean: 40 }, { mean: 60 }, { mean: null }]);
});

testCases(
  'a period counts once half the roster has a brain score in it',
  (...roster) => pairOf(profileOf(roster.map((scores, index) => child(`${index}`, scores)))),
  [
    [{ Fall: 1, Winter: 1 }, { Fall: 1 }, 'Fall,Winter'],
    [{ Fall: 1, Winter: 1 }, { Fall: 1 }, { Fall: 1 }, 'Fall'],
    [{ Fall: 1, Winter: 1, Spring: 1 }, 'Fall,Spring'],
    [{ Fall: 1, Winter: 1 }, {}, {}, 'Fall,Winter'],
    [{ Winter: { skills: { Memory: 1 } } }, 'Winter'],
    [{ Fall: { brainScore: 1, validation: 'invalid' } }, ''],
  ],
);

testCases(
  'any pair can be chosen, but an empty period is never called the baseline',
  (choice) => pairOf(profileOf([child('Ann', { Fall: 40, Winter: 60 })], { choice })),
  [
    [{ from: 'Winter', to: 'Spring' }, 'Winter,Spring'],
    [{ to: 'Spring' }, 'Fall,Spring'],
    [{ to: 'Fall' }, 'Fall'],
    [{ from: 'Spring' }, 'Fall,Winter'],
  ],
);

test('with no matched child there is no figure, and the reason is given', () => {
  const profile = profileOf([child('Ann', { Fall: 40, Winter: 60 }, MOVED_IN)]);
  assertLike(profile, { growthState: 'unmatched', growth: null, unmatched: [{ id: 'Ann' }] });
  assert.match(growthOutlook(profile), /both a Fall and a Winter score from this room/);
});

test('a baseline says when growth will appear, and how many later results are in', () => {
  const roster = [child('Ann', { Fall: 60 }), child('Bo', { Fall: 70 })];
  const autumn = profileOf(roster, { today: '2026-10-14' });
  assert.equal(autumn.summary, 'Baseline recorded in Fall. No child is below 50.');
  assert.match(growthOutlook(autumn), /1 of 2 children\. Winter opens Nov 30\.$/);
  const early = profileOf([...roster, child('Cy', { Fall: 60, Winter: 65 })]);
  assert.match(growthOutlook(early), /Winter scores for 2 of 3 children\. 1 is in so far\.$/);
});

test('a room without scores never says that nobody needs help', () => {
  assert.match(profileOf([]).summary, /^No children/);
  assert.match(
    growthOutlook(profileOf([child('Ann')])),
    /first validated results set the baseline/,
  );
  for (const choice of [{}, { to: 'Winter' }, { from: 'Fall', to: 'Winter' }]) {
    assert.match(profileOf([child('Ann')], { choice }).summary, /^Nobody assessed yet/);
  }
});
