import { describeSightings, figureAfter, figureFor } from '../focus.js';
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
