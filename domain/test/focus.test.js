import { describeBeforeAndAfter, describeSightings, figureAfter, figureFor } from '../focus.js';
import { testCases } from './support/checks.js';
import { child, profileOf } from './support/rooms.js';

const strategy = { kind: 'wholeClass', topic: 'Memory' };
const memory = (Memory) => ({ brainScore: 60, skills: { Memory } });
const roomWith = (results) => profileOf([child('Ann', results)]);
const baseline = figureFor(strategy, roomWith({ Winter: memory(40) }));

testCases(
  'only a later period gives a focus its figure after',
  (results) => figureAfter({ strategy, baseline }, roomWith(results))?.value,
  [
    [{ Winter: memory(40), Spring: memory(55) }, 55],
    [{ Winter: memory(45) }, undefined],
    [{ Fall: memory(30) }, undefined],
    [{ Winter: memory(40), Spring: 60 }, undefined],
  ],
);

testCases('sightings are counted in words', describeSightings, [
  [[], 'Not checked on a walkthrough yet.'],
  [['notYet', 'seen', 'seen'], 'Checked on 3 walkthroughs: seen on 2 and not yet on 1.'],
]);

testCases(
  'a focus’s figures say when each was taken',
  (focus) => describeBeforeAndAfter(focus, (day) => day.slice(5)),
  [
    [{ strategy, baseline, after: null }, 'The Memory mean started at 40 (Winter).'],
    [
      { strategy, baseline, after: { value: 55.25, period: 'Spring' } },
      'The Memory mean was 40 (Winter) before and 55.3 (Spring) after.',
    ],
    [
      {
        strategy: { kind: 'practice', topic: 'Time' },
        baseline: { value: 1, date: '2026-10-05' },
        after: { value: 0, date: '2026-11-02' },
      },
      'The Time rating was 1 of 3 (10-05) before and 0 of 3 (11-02) after.',
    ],
  ],
);
