import { isGiven, settle } from './figures.js';
import { VALIDATIONS } from './periods.js';
import { compareText } from './text.js';

// A "pick" reads one score from a result, and gives null or undefined where it has none.
export const BRAIN = (result) => result.brainScore;
export const NEURO_AGE = (result) => result.neuroAge;
export const PERSONA = (result) => result.persona;
export const REGULATED = (result) => result.regulated;

/** `group` is 'skills', 'ef' or 'areas'. The type check skips names such as "constructor". */
export const named = (group, name) => (result) => {
  const score = result[group][name];
  return typeof score === 'number' ? score : null;
};

export const byChildName = (a, b) =>
  compareText(a.displayName, b.displayName) || compareText(a.studentNumber, b.studentNumber);

/** The child with `byPeriod`: for each of `periods`, their results in it, latest first. */
export function sortResults(child, periods) {
  const byPeriod = periods.map(({ id }) =>
    child.results
      .filter(({ periodId }) => periodId === id)
      .sort((a, b) => (a.date < b.date ? 1 : -1)),
  );
  // A spread would give every child a shape of its own, and slow down each later read of it.
  return Object.assign({}, child, { byPeriod });
}

/** Null and −1 both mean no period. Used as an index, either would slow down every lookup. */
const resultsIn = (child, periodIndex) =>
  (periodIndex ?? -1) < 0 ? [] : child.byPeriod[periodIndex];

/** The period's latest validated result that has the score. A partial retest hides nothing. */
export function usableResult(child, periodIndex, pick) {
  for (const result of resultsIn(child, periodIndex)) {
    if (result.validation === 'validated' && isGiven(pick(result))) return result;
  }
  return undefined;
}

export function usableScore(child, periodIndex, pick) {
  const result = usableResult(child, periodIndex, pick);
  return result ? pick(result) : null;
}

function lastScoredPeriod(child, pick, before) {
  let index = before - 1;
  while (index >= 0 && !usableResult(child, index, pick)) index -= 1;
  return index;
}

/** The score from the last period that has one, and its change since the scored period before. */
export function latestScore(child, pick) {
  const periodIndex = lastScoredPeriod(child, pick, child.byPeriod.length);
  const result = usableResult(child, periodIndex, pick);
  const value = result ? pick(result) : null;
  const previous = usableScore(child, lastScoredPeriod(child, pick, periodIndex), pick);
  const change = typeof previous === 'number' ? settle(value - previous) : null;
  return { value, previous, change, periodIndex, date: result?.date ?? null };
}

/** Every name that any of the children's results has in `group`. */
export function scoreNames(children, group) {
  const names = new Set();
  for (const { results } of children) {
    for (const result of results) Object.keys(result[group]).forEach((name) => names.add(name));
  }
  return [...names];
}

/** A child's latest score for each name in `group`, lowest first. */
export const latestScores = (child, group) =>
  scoreNames([child], group)
    .map((name) => ({ name, ...latestScore(child, named(group, name)) }))
    .filter(({ value }) => isGiven(value))
    .sort((a, b) => a.value - b.value || compareText(a.name, b.name));

/** Where a child stands in a period. Their best result counts, so a pending retest undoes nothing. */
export const bestStatus = (validations) =>
  VALIDATIONS.find((validation) => validations.includes(validation)) ?? 'notAssessed';

export const assessmentStatus = (child, periodIndex) =>
  bestStatus(resultsIn(child, periodIndex).map(({ validation }) => validation));

/** `child.stays` are their times in the room being read. */
export const takenInRoom = (child, { date }) =>
  child.stays.some(({ from, to }) => from <= date && (to === null || date < to));
