import { mean, rounded } from './figures.js';

export const FOI_DOMAINS = ['Time', 'Environment', 'Materials', 'Instruction', 'Interactions'];
export const FOI_LEVELS = ['Low', 'Moderate', 'High'];
export const RATING_LABELS = ['Not in place', 'Beginning', 'Mostly in place', 'Fully in place'];
export const TOP_RATING = RATING_LABELS.length - 1;

const MODERATE_FROM = 1.5;
const HIGH_FROM = 2.5;

export function foiLevelOf(meanRating) {
  if (meanRating >= HIGH_FROM) return 'High';
  return meanRating >= MODERATE_FROM ? 'Moderate' : 'Low';
}

export const showFoi = (meanRating) => String(rounded(meanRating, [MODERATE_FROM, HIGH_FROM]));

/** Stands in for a level that has not been given. */
export const NOT_RATED = 'Not rated';

export const foiLabel = (level) => (level ? `${level} Fidelity` : 'No walkthrough yet');

/** `ratings` holds one rating per domain, in the fixed order. */
export const partAOf = (ratings) =>
  FOI_DOMAINS.map((domain, index) => ({ domain, rating: ratings[index] }));

export const ratingsOf = (partA) =>
  FOI_DOMAINS.map((domain) => partA.find((entry) => entry.domain === domain)?.rating ?? null);

export function rateFidelity(ratings) {
  const meanRating = mean(ratings);
  return { level: foiLevelOf(meanRating), mean: meanRating, partA: partAOf(ratings) };
}

/** A room's FOI: from its latest walkthrough, else the stored level, else none. */
export function roomFidelity({ latestWalkthrough, storedFoiLevel }) {
  if (latestWalkthrough) {
    const { id, date, ratings } = latestWalkthrough;
    return { ...rateFidelity(ratings), walkthroughId: id, date };
  }
  const level = storedFoiLevel === 'None' ? 'Low' : storedFoiLevel;
  return { level, mean: null, partA: [], walkthroughId: null, date: null };
}
