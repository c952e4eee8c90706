import { daysBetween } from './calendar.js';
import { JOURNEY_STAGES } from './classrooms.js';
import { FOI_DOMAINS, FOI_LEVELS, foiLabel, foiLevelOf } from './fidelity.js';
import { isGiven, mean, NEEDS_IMPROVEMENT_BELOW, settle, showRate, sum, tally } from './figures.js';
import { isReviewDue } from './focus.js';
import { counted } from './text.js';

const WALKTHROUGH_DUE_DAYS = 30;
const MANY_BELOW_SHARE = 1 / 4;

function overdueWalkthrough({ walkedOn }, today) {
  if (!walkedOn) return foiLabel(null);
  const days = daysBetween(walkedOn, today);
  return days > WALKTHROUGH_DUE_DAYS && `No walkthrough in ${days} days`;
}

/** Why a room needs attention. The list's order rests on these and on nothing hidden. */
export function attentionReasons(room, today) {
  const { growthState, belowCount, brainScore, pendingRequests } = room;
  const reasons = {
    fidelity: room.foiLevel === 'Low' && foiLabel('Low'),
    growth: room.growthPoints < 0 && growthLabel(room),
    below: belowCount > 0 && belowCount >= brainScore.count * MANY_BELOW_SHARE && belowLabel(room),
    request: pendingRequests > 0 && counted(pendingRequests, 'pending request'),
    walkthrough: growthState !== 'noChildren' && overdueWalkthrough(room, today),
    focus: isReviewDue(room.focusReviewOn, today) && 'Focus review due',
  };
  return Object.entries(reasons).flatMap(([kind, text]) => (text ? [{ kind, text }] : []));
}

export const belowLabel = ({ belowCount }) => `${belowCount} below ${NEEDS_IMPROVEMENT_BELOW}`;

const NO_GROWTH_LABELS = {
  noChildren: 'No children yet',
  unassessed: 'Nobody assessed yet',
  baseline: 'Baseline only',
  unmatched: 'Growth not measured',
};

export function growthLabel({ growthState, growthRate, growthPoints }) {
  if (growthState !== 'measured') return NO_GROWTH_LABELS[growthState];
  if (growthRate === null) return growthPoints > 0 ? 'Rose from 0' : 'Held at 0';
  const rate = showRate(growthRate);
  return rate === '0%' && growthPoints < 0 ? 'Slightly falling' : `${rate} growth`;
}

export const ROOM_ORDERS = {
  attention: { label: 'Needs attention first', weight: ({ reasons }) => reasons.length },
  name: { label: 'By name', weight: () => 0 },
  growth: {
    label: 'Highest growth first',
    weight: ({ growthRate }) => growthRate ?? Number.MIN_SAFE_INTEGER,
  },
};

/** The dashboard gives its rooms by name, and ties stay that way. */
export function sortRooms(rooms, order) {
  const { weight } = ROOM_ORDERS[order];
  return [...rooms].sort((a, b) => weight(b) - weight(a));
}

function overallFidelity(rooms) {
  const walked = rooms.filter(({ foiRatings }) => foiRatings);
  const meanRating = mean(walked.flatMap(({ foiRatings }) => foiRatings));
  const levels = rooms.map(({ foiLevel }) => foiLevel).filter(isGiven);
  const [commonest] = tally(levels, (a, b) => FOI_LEVELS.indexOf(a) - FOI_LEVELS.indexOf(b));
  return {
    level: walked.length ? foiLevelOf(meanRating) : (commonest?.value ?? null),
    mean: meanRating,
    walkedRooms: walked.length,
    partA: FOI_DOMAINS.map((domain, index) => ({
      domain,
      rating: mean(walked.map(({ foiRatings }) => foiRatings[index])),
    })),
  };
}

/** The summary of any set of the dashboard's rooms. Scores and ages average children, not rooms. */
export function summarizeRooms(rooms) {
  const totalOf = (pick) => sum(rooms.map(pick));
  const countOf = (field) => totalOf((room) => room[field].count);
  const averageOf = (field) => {
    const count = countOf(field);
    return count ? settle(totalOf((room) => room[field].sum) / count) : null;
  };
  return {
    roomCount: rooms.length,
    foi: overallFidelity(rooms),
    brainScore: averageOf('brainScore'),
    neuroAge: averageOf('neuroAge'),
    // The two ages are read against each other, so a missing birth date leaves this one out.
    actualAge: countOf('actualAge') === countOf('neuroAge') ? averageOf('actualAge') : null,
    scored: countOf('brainScore'),
    belowCount: totalOf((room) => room.belowCount),
    assessed: totalOf((room) => room.assessed),
    enrolled: totalOf((room) => room.enrolled),
    stages: JOURNEY_STAGES.map((stage) => ({
      stage,
      count: rooms.filter(({ journeyStage }) => journeyStage === stage).length,
    })),
  };
}
