import { directionOf, isGiven, mean, settle } from '../figures.js';
import { assessmentStatus, BRAIN, takenInRoom, usableResult, usableScore } from '../scores.js';
import { matchedPairs, scoredIn, scoresNeeded } from './comparison.js';

export const periodLabel = (period) => (period ? { id: period.id, name: period.name } : null);

/** The growth of the matched mean, never a mean of children's percentages. */
export function growthFigures(pairs) {
  const fromMean = mean(pairs.map((pair) => pair.from));
  const toMean = mean(pairs.map((pair) => pair.to));
  const points = mean(pairs.map((pair) => pair.to - pair.from));
  const rate = fromMean ? settle((points / fromMean) * 100) : null;
  return { matched: pairs.length, fromMean, toMean, points, rate };
}

/** Which story the growth section tells. */
export function growthState(children, { from, to }, matched) {
  if (children.length === 0) return 'noChildren';
  if (to === null) return 'unassessed';
  if (from === null) return 'baseline';
  return matched ? 'measured' : 'unmatched';
}

/** Why a child has no usable brain score in a period. */
export function missingScoreReason(child, periods, index) {
  const { name } = periods[index];
  const status = child.byPeriod[index].find((result) => isGiven(BRAIN(result)))?.validation;
  if (status) return `${name} result ${status}`;
  return assessmentStatus(child, index) === 'notAssessed'
    ? `Not assessed in ${name}`
    : `No brain score in ${name}`;
}

function unmatchedReason(child, periods, index) {
  const result = usableResult(child, index, BRAIN);
  if (!result) return missingScoreReason(child, periods, index);
  return takenInRoom(child, result) ? null : `${periods[index].name} score is from another room`;
}

export function leftOutOfGrowth(children, periods, { from, to }) {
  if (from === null) return [];
  return children.flatMap((child) => {
    const reasons = [from, to].map((index) => unmatchedReason(child, periods, index));
    const reason = reasons.filter(Boolean).join(' · ');
    return reason ? [{ id: child.id, displayName: child.displayName, reason }] : [];
  });
}

export function measureGrowth(children, periods, comparison) {
  const pairs = matchedPairs(children, comparison, BRAIN);
  if (pairs.length === 0) return null;
  const moves = pairs.map(({ child, from, to }) => ({
    id: child.id,
    from,
    to,
    direction: directionOf(settle(to - from)),
  }));
  const count = (direction) => moves.filter((move) => move.direction === direction).length;
  return {
    from: periodLabel(periods[comparison.from]),
    to: periodLabel(periods[comparison.to]),
    ...growthFigures(pairs),
    rose: count('rose'),
    held: count('held'),
    fell: count('fell'),
    moves,
    leftOut: leftOutOfGrowth(children, periods, comparison),
  };
}

/**
 * One point per period. It follows the matched children, or the whole roster while there is only a
 * baseline. A period in which fewer than half of them have a score gets no point.
 */
export function growthLine(children, periods, comparison) {
  const followed =
    comparison.from === null
      ? children
      : matchedPairs(children, comparison, BRAIN).map(({ child }) => child);
  return periods.map((period, index) => {
    const scores = followed.map((child) => usableScore(child, index, BRAIN)).filter(isGiven);
    const shown =
      index === comparison.to ||
      (comparison.from !== null && scores.length >= scoresNeeded(followed.length));
    return {
      ...periodLabel(period),
      start: period.start,
      mean: shown ? mean(scores) : null,
      meanCount: scores.length,
      scored: scoredIn(children, index),
    };
  });
}
