import { isGiven, needsImprovement, sum } from '../figures.js';
import { ASSESSMENT_STATUSES } from '../periods.js';
import {
  assessmentStatus,
  BRAIN,
  byChildName,
  latestScore,
  NEURO_AGE,
  sortResults,
} from '../scores.js';
import { ageWhenAssessed } from './childProfile.js';
import { defaultComparison, matchedPairs } from './comparison.js';
import { growthFigures, growthState } from './growth.js';

function total(values) {
  const given = values.filter(isGiven);
  return { sum: sum(given), count: given.length };
}

function statusCounts(children, periodIndex) {
  const counts = Object.fromEntries(ASSESSMENT_STATUSES.map((status) => [status, 0]));
  for (const child of children) counts[assessmentStatus(child, periodIndex)] += 1;
  return counts;
}

/**
 * What the dashboard and the periods screen need from a room's results, worked out by the profile's
 * own functions. Totals, not means, so that any set of rooms can be averaged by child.
 */
export function roomFigures(roster, periods) {
  const children = roster.map((child) => sortResults(child, periods)).sort(byChildName);
  const comparison = defaultComparison(children, periods);
  const { matched, rate, points } = growthFigures(matchedPairs(children, comparison, BRAIN));
  const brainScores = children.map((child) => latestScore(child, BRAIN).value);
  return {
    growthState: growthState(children, comparison, matched),
    growthRate: rate,
    growthPoints: points,
    enrolled: children.length,
    belowCount: brainScores.filter(needsImprovement).length,
    brainScore: total(brainScores),
    neuroAge: total(children.map((child) => latestScore(child, NEURO_AGE).value)),
    actualAge: total(children.map(ageWhenAssessed)),
    statusesByPeriod: Object.fromEntries(
      periods.map(({ id }, index) => [id, statusCounts(children, index)]),
    ),
  };
}
