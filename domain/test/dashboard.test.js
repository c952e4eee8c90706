import { test } from 'node:test';
import { addDays } from '../calendar.js';
import { attentionReasons, sortRooms, summarizeRooms } from '../dashboard.js';
import { assertLike, testCases } from './support/checks.js';
import { TODAY } from './support/rooms.js';

const NONE = { sum: 0, count: 0 };
const room = (fields) => ({
  ...{ foiLevel: 'High', foiRatings: null, walkedOn: TODAY, journeyStage: 1 },
  ...{ growthState: 'measured', growthRate: 0, growthPoints: 0 },
  ...{ brainScore: { sum: 480, count: 8 }, neuroAge: NONE, actualAge: NONE },
  ...{ belowCount: 0, assessed: 8, enrolled: 9, pendingRequests: 0, focusReviewOn: null },
  ...fields,
});

testCases(
  'a room’s reasons for attention are all stated',
  (fields) => attentionReasons(room(fields), TODAY).map(({ text }) => text),
  [
    [{ belowCount: 1, walkedOn: addDays(TODAY, -30), focusReviewOn: addDays(TODAY, 1) }, []],
    [{ foiLevel: 'Low', pendingRequests: 2 }, ['Low Fidelity', '2 pending requests']],
    [{ growthPoints: -1, growthRate: -1.8868 }, ['−1.9% growth']],
    [{ growthPoints: -0.01, growthRate: -0.02 }, ['Slightly falling']],
    [{ belowCount: 2 }, ['2 below 50']],
    [{ brainScore: NONE, growthPoints: null }, []],
    [{ walkedOn: addDays(TODAY, -31) }, ['No walkthrough in 31 days']],
    [{ walkedOn: null }, ['No walkthrough yet']],
    [{ walkedOn: null, growthState: 'noChildren' }, []],
    [{ focusReviewOn: TODAY }, ['Focus review due']],
  ],
);

const LISTED = [
  { name: 'Ash', reasons: [], growthRate: null },
  { name: 'Elm', reasons: ['growth', 'below'], growthRate: -2 },
  { name: 'Oak', reasons: [], growthRate: 3 },
];

testCases(
  'rooms sort by reasons, name or growth',
  (order) => sortRooms(LISTED, order).map(({ name }) => name),
  [
    ['attention', ['Elm', 'Ash', 'Oak']],
    ['name', ['Ash', 'Elm', 'Oak']],
    ['growth', ['Oak', 'Elm', 'Ash']],
  ],
);

test('scores average children, and fidelity averages the walked rooms', () => {
  const summary = summarizeRooms([
    room({ brainScore: { sum: 720, count: 9 }, foiRatings: [3, 3, 3, 3, 3] }),
    room({ brainScore: { sum: 20, count: 1 }, foiRatings: [2, 2, 2, 2, 2] }),
    room({ brainScore: NONE, foiLevel: 'Low', journeyStage: 5 }),
  ]);
  assertLike(summary, {
    brainScore: 74,
    neuroAge: null,
    assessed: 24,
    enrolled: 27,
    foi: { level: 'High', mean: 2.5, walkedRooms: 2 },
    stages: [2, 0, 0, 0, 1].map((count) => ({ count })),
  });
});

testCases(
  'with no room walked, fidelity is the commonest stored level',
  (levels) => summarizeRooms(levels.map((foiLevel) => room({ foiLevel }))).foi.level,
  [
    [['High', 'Low', 'High', null, null, null], 'High'],
    [['High', 'Low'], 'Low'],
    [[], null],
  ],
);

testCases(
  'actual age is given only when it covers the same children as neurocognitive age',
  (actualAge) =>
    summarizeRooms([
      room({ neuroAge: { sum: 48, count: 1 }, actualAge: { sum: 50, count: 1 } }),
      room({ neuroAge: { sum: 168, count: 2 }, actualAge }),
    ]).actualAge,
  [
    [{ sum: 160, count: 2 }, 70],
    [{ sum: 80, count: 1 }, null],
    [NONE, null],
  ],
);
