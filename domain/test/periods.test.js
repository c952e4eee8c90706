import {
  acceptsResultOn,
  byRelevance,
  currentPeriod,
  extensionProblems,
  periodState,
} from '../periods.js';
import { testCases } from './support/checks.js';
import { PERIODS } from './support/rooms.js';

const [, WINTER] = PERIODS;

testCases(
  'the current period is listed first, and past ones last',
  (today) => byRelevance(PERIODS, today).map(({ name }) => name),
  [
    ['2026-08-01', ['Fall', 'Winter', 'Spring']],
    [WINTER.start, ['Winter', 'Spring', 'Fall']],
  ],
);

testCases('a period closes after its last day, unless it is reopened', periodState, [
  [WINTER, '2026-12-18', 'open'],
  [WINTER, '2026-12-19', 'closed'],
  [{ ...WINTER, extended: true }, '2026-12-18', 'extended'],
  [{ ...WINTER, extended: true }, '2026-12-19', 'closed'],
  [{ ...WINTER, reopened: true }, '2027-06-01', 'reopened'],
]);

testCases('a result falls inside its period, or after a reopened one', acceptsResultOn, [
  [WINTER, '2026-11-30', true],
  [WINTER, '2026-12-18', true],
  [WINTER, '2026-12-19', false],
  [{ ...WINTER, reopened: true }, '2026-12-19', true],
  [{ ...WINTER, reopened: true }, '2026-11-29', false],
]);

testCases(
  'the current period is the latest that has started',
  (today) => currentPeriod(PERIODS, today)?.name,
  [
    ['2026-09-07', undefined],
    ['2026-11-29', 'Fall'],
    ['2026-11-30', 'Winter'],
  ],
);

testCases(
  'a new end is later than the present one and not in the past',
  (end, today) => extensionProblems(WINTER, end, today)?.end,
  [
    ['2026-12-19', '2026-12-19', undefined],
    ['2026-12-19', '2026-12-20', 'The new end date can’t be in the past.'],
    [
      '2026-12-18',
      '2026-12-01',
      'The new end date must be later than the current one, Dec 18, 2026.',
    ],
  ],
);
