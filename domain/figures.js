export const AMBER_FROM = 40;
export const GREEN_FROM = 70;
export const NEEDS_IMPROVEMENT_BELOW = 50;
export const SHARP_FALL_POINTS = 10;
export const FEW_CHILDREN_BELOW = 10;

export const BANDS = ['red', 'amber', 'green'];
export const BAND_LABELS = {
  red: `below ${AMBER_FROM}`,
  amber: `${AMBER_FROM} to ${GREEN_FROM - 1}`,
  green: `${GREEN_FROM} and up`,
};

const SCORE_THRESHOLDS = [AMBER_FROM, NEEDS_IMPROVEMENT_BELOW, GREEN_FROM];

/** Removes float noise, so that a true mean of 70 is 70. Adding zero turns −0 into 0. */
export const settle = (value) => Math.round(value * 1e9) / 1e9 + 0;

export const isGiven = (value) => value !== null && value !== undefined;

export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const mean = (values) => (values.length ? settle(sum(values) / values.length) : null);

export function bandOf(score) {
  if (score >= GREEN_FROM) return 'green';
  return score >= AMBER_FROM ? 'amber' : 'red';
}

export const needsImprovement = (score) => isGiven(score) && score < NEEDS_IMPROVEMENT_BELOW;

export function directionOf(change) {
  if (change === 0) return 'held';
  return change > 0 ? 'rose' : 'fell';
}

/** A change of under one point. */
export const isSlight = (points) => Math.abs(points) < 1;

/** At most one decimal, and never up across a threshold: 49.96 becomes 49.9. */
export function rounded(value, thresholds = []) {
  const nearest = (Math.sign(value) * Math.round(settle(Math.abs(value) * 10))) / 10;
  const crosses = thresholds.some((threshold) => value < threshold && nearest >= threshold);
  return settle(crosses ? nearest - 0.1 : nearest);
}

export const showScore = (score) => String(rounded(score, SCORE_THRESHOLDS));

export function showChange(change) {
  const shown = rounded(change);
  if (shown === 0) return '0';
  return `${shown > 0 ? '+' : '−'}${Math.abs(shown)}`;
}

/** A change that stands beside its ends is their difference as shown. */
export const showChangeBetween = (from, to) =>
  showChange(rounded(to, SCORE_THRESHOLDS) - rounded(from, SCORE_THRESHOLDS));

export function showPointsBetween(from, to) {
  const change = showChangeBetween(from, to);
  return `${change} ${change.slice(1) === '1' ? 'point' : 'points'}`;
}

export const showRate = (rate) => `${showChange(rate)}%`;

export function showAge(months) {
  const whole = Math.round(months);
  return `${Math.floor(whole / 12)}y ${whole % 12}m`;
}

/** Each distinct value with its count, commonest first. Values with one `keyOf` count as one. */
export function tally(values, breakTie, keyOf = (value) => value) {
  const entries = new Map();
  for (const value of values) {
    const entry = entries.get(keyOf(value)) ?? { value, count: 0 };
    entry.count += 1;
    entries.set(keyOf(value), entry);
  }
  return [...entries.values()].sort((a, b) => b.count - a.count || breakTie(a.value, b.value));
}
