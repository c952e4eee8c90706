// The sentences that the screen and the printed brief share.
import moment from 'moment';
import {
  directionOf,
  FEW_CHILDREN_BELOW,
  isSlight,
  NEEDS_IMPROVEMENT_BELOW,
  showChangeBetween,
  showPointsBetween,
  showRate,
} from '../figures.js';
import { countedChildren, isOrAre } from '../text.js';
import { scoresNeeded } from './comparison.js';

function movement({ points, fromMean, toMean }) {
  if (points === 0) return 'held steady';
  if (showChangeBetween(fromMean, toMean) === '0') return 'barely moved';
  return `${directionOf(points)}${isSlight(points) ? ' slightly' : ''}`;
}

function trendSentence({ growthState, growth, compared }) {
  if (growthState === 'baseline') return `Baseline recorded in ${compared.to.name}.`;
  if (growthState === 'unmatched') return 'Growth can’t be measured for these periods.';
  const span = compared.chosen
    ? `from ${growth.from.name} to ${growth.to.name}`
    : `since ${growth.from.name}`;
  return `Brain scores ${movement(growth)} ${span}.`;
}

function belowClause({ needsImprovement, scoredCount, children }) {
  const { length } = needsImprovement;
  if (scoredCount === 0) return 'no brain scores are in yet';
  const nobody = scoredCount < children.length ? 'no scored child is' : 'no child is';
  const who = length ? `${countedChildren(length)} ${isOrAre(length)}` : nobody;
  return `${who} below ${NEEDS_IMPROVEMENT_BELOW}`;
}

export function summarize(profile) {
  if (profile.growthState === 'noChildren') return 'No children are enrolled in this room yet.';
  if (profile.growthState === 'unassessed') {
    const { length } = profile.children;
    return `Nobody assessed yet. ${countedChildren(length)} ${isOrAre(length)} waiting for a first validated result.`;
  }
  const [lowest] = profile.skillScores;
  const below = belowClause(profile);
  const needs = lowest
    ? `${lowest.skill} is the lowest skill, and ${below}.`
    : `${below[0].toUpperCase()}${below.slice(1)}.`;
  return `${trendSentence(profile)} ${needs}`;
}

/** The growth figure and the words beside it. A baseline mean of 0 gives points only. */
export function growthHeadline({ rate, fromMean, toMean, matched }) {
  const tooSmallToShow = fromMean !== toMean && showChangeBetween(fromMean, toMean) === '0';
  const points = tooSmallToShow ? 'under 0.1 points' : showPointsBetween(fromMean, toMean);
  const same = matched === 1 ? 'one child' : `same ${matched} children`;
  return {
    figure: rate === null ? points : showRate(rate),
    caption: rate === null ? `from a mean of 0, ${same}` : `${points}, ${same}`,
    caution: matched < FEW_CHILDREN_BELOW ? `Only ${countedChildren(matched)}` : null,
  };
}

/** Why there is no growth figure, and when there will be one. */
export function growthOutlook({ growthState, compared, line, children, today }) {
  if (growthState === 'noChildren')
    return 'Growth appears once children are enrolled and assessed twice.';
  if (growthState === 'unmatched') {
    return `No child on the roster has both a ${compared.from.name} and a ${compared.to.name} score from this room.`;
  }
  if (growthState === 'unassessed') {
    return 'The first validated results set the baseline, and growth appears one period later. Your school office imports them.';
  }
  const later = line.slice(line.findIndex(({ id }) => id === compared.to.id) + 1);
  const next = later.filter(({ start }) => start <= today).pop() ?? later[0];
  if (!next) return 'Growth appears once a later period has results.';
  const needed = `${scoresNeeded(children.length)} of ${countedChildren(children.length)}`;
  const progress =
    next.start > today
      ? `${next.name} opens ${moment(next.start).format('MMM D')}.`
      : `${next.scored || 'None'} ${isOrAre(next.scored)} in so far.`;
  return `Growth appears once there are ${next.name} scores for ${needed}. ${progress}`;
}

export const NO_GROWTH_TITLES = {
  baseline: 'Baseline recorded',
  unassessed: 'Nobody assessed yet',
  unmatched: 'No growth figure',
  noChildren: 'No growth figure',
};

const firstName = ({ displayName }) => displayName.split(' ')[0];

/** "Mateo, Theo and 2 more". A child who shares a first name with another on the `roster` is named in full. */
export function firstNames(group, roster, most) {
  const isUnique = (name) => roster.filter((child) => firstName(child) === name).length === 1;
  const names = group
    .slice(0, most)
    .map((child) => (isUnique(firstName(child)) ? firstName(child) : child.displayName));
  return `${names.join(', ')}${group.length > most ? ` and ${group.length - most} more` : ''}`;
}

export const NO_SKILLS =
  'A bar for each skill appears with the first validated results that score skills.';

export const NO_STRATEGIES =
  'Strategies are chosen from this room’s skill scores and walkthroughs. There is nothing to go on yet.';

/** The growth line's points. `gap` says why one has no score, and `note` that it lacks some of the children. */
export const growthPoints = ({ line, growth, children, today }) =>
  line.map(({ name, start, mean, meanCount, scored }) => ({
    name,
    score: mean,
    gap:
      start > today
        ? `Opens ${moment(start).format('MMM D')}`
        : scored
          ? `${scored} of ${children.length} scored`
          : 'No scores',
    note: mean !== null && meanCount < growth?.matched && countedChildren(meanCount),
  }));
