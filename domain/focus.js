import { addDays } from './calendar.js';
import { TOP_RATING } from './fidelity.js';
import { showScore } from './figures.js';
import { counted, listed } from './text.js';

export const SIGHTING_LABELS = { seen: 'Seen', partly: 'Partly', notYet: 'Not yet' };

export const suggestedReviewDate = (today) => addDays(today, 28);

export const isReviewDue = (reviewOn, today) => Boolean(reviewOn) && reviewOn <= today;

export const reviewDateProblems = (reviewOn, today) =>
  reviewOn < today ? { reviewOn: 'The review date can’t be in the past.' } : null;

/** The figure a strategy aims at, as the profile has it now: a skill's mean or a domain's rating. */
export function figureFor({ kind, topic }, { foi, skillScores, compared }) {
  if (kind === 'practice') {
    const rated = foi.partA.find(({ domain }) => domain === topic);
    return rated ? { value: rated.rating, sourceId: foi.walkthroughId, date: foi.date } : null;
  }
  const skill = skillScores.find((score) => score.skill === topic);
  return skill ? { value: skill.value, sourceId: compared.to.id, period: compared.to.name } : null;
}

/** The same figure from a later period or walkthrough than the focus started from, if there is one. */
export function figureAfter({ strategy, baseline }, profile) {
  const current = baseline && figureFor(strategy, profile);
  if (!current || current.sourceId === baseline.sourceId) return null;
  const place = ({ sourceId }) => profile.line.findIndex(({ id }) => id === sourceId);
  return strategy.kind === 'practice' || place(current) > place(baseline) ? current : null;
}

export const showFocusFigure = ({ kind }, { value }) =>
  kind === 'practice' ? `${value} of ${TOP_RATING}` : showScore(value);

export const focusMeasure = ({ kind, topic }) =>
  `The ${topic} ${kind === 'practice' ? 'rating' : 'mean'}`;

/** A focus's figures in one sentence. `showDay` writes the date of a walkthrough. */
export function describeBeforeAndAfter({ strategy, baseline, after }, showDay) {
  const shown = (figure) =>
    `${showFocusFigure(strategy, figure)} (${figure.period ?? showDay(figure.date)})`;
  return after
    ? `${focusMeasure(strategy)} was ${shown(baseline)} before and ${shown(after)} after.`
    : `${focusMeasure(strategy)} started at ${shown(baseline)}.`;
}

/** How often walkthroughs found the focus in use. */
export function describeSightings(sightings) {
  if (sightings.length === 0) return 'Not checked on a walkthrough yet.';
  const counts = Object.entries(SIGHTING_LABELS).flatMap(([answer, label]) => {
    const { length } = sightings.filter((sighting) => sighting === answer);
    return length ? [`${label.toLowerCase()} on ${length}`] : [];
  });
  return `Checked on ${counted(sightings.length, 'walkthrough')}: ${listed(counts)}.`;
}

/** What to make of a focus's figures. It never claims that the focus caused a change. */
export function focusCaution({ strategy, after }) {
  if (after) return 'Many things besides the focus can move it.';
  return `The next ${strategy.kind === 'practice' ? 'walkthrough' : 'period’s results'} will show the change.`;
}
