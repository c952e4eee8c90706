import { assessmentStatus, BRAIN, takenInRoom, usableResult } from '../scores.js';

/** How many usable brain scores a period needs before it counts for a room. */
export const scoresNeeded = (rosterSize) => Math.max(1, Math.ceil(rosterSize / 2));

export const scoredIn = (children, periodIndex) =>
  children.filter((child) => usableResult(child, periodIndex, BRAIN)).length;

/** The first and last periods that count, as indexes. `from` is null with fewer than two. */
export function defaultComparison(children, periods) {
  const indexes = periods.map((period, index) => index);
  const full = indexes.filter(
    (index) => scoredIn(children, index) >= scoresNeeded(children.length),
  );
  const counting = full.length
    ? full
    : indexes.filter((index) =>
        children.some((child) => assessmentStatus(child, index) === 'validated'),
      );
  return {
    from: counting.length > 1 ? counting[0] : null,
    to: counting[counting.length - 1] ?? null,
  };
}

/** The default comparison with the principal's choice of period ids laid over it. */
export function chosenComparison(standard, periods, choice) {
  if (standard.to === null || (!choice.from && !choice.to)) return standard;
  const indexOf = (id) => periods.findIndex((period) => period.id === id);
  const baseline = standard.from ?? standard.to;
  const from = choice.from ? indexOf(choice.from) : baseline;
  const to = choice.to ? indexOf(choice.to) : Math.max(standard.to, from);
  if (from < to) return { from, to };
  // One period alone is shown as the baseline, which only the first that counts can be.
  return to === baseline ? { from: null, to } : standard;
}

/** Children with the score in both periods, both taken in this room. */
export function matchedPairs(children, { from, to }, pick) {
  const pairs = [];
  for (const child of children) {
    const before = usableResult(child, from, pick);
    const after = usableResult(child, to, pick);
    if (before && after && takenInRoom(child, before) && takenInRoom(child, after)) {
      pairs.push({ child, from: pick(before), to: pick(after) });
    }
  }
  return pairs;
}
