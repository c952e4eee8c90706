import { RATING_LABELS, TOP_RATING } from '../fidelity.js';
import {
  AMBER_FROM,
  bandOf,
  GREEN_FROM,
  isGiven,
  NEEDS_IMPROVEMENT_BELOW,
  needsImprovement,
  showScore,
  tally,
} from '../figures.js';
import { SCHOOL_SOURCE } from '../library.js';
import { compareText, countedChildren, isOrAre } from '../text.js';
import { childrenByMeasure } from './measures.js';

export const STRATEGY_KIND_LABELS = {
  school: 'School’s own',
  wholeClass: 'Whole class',
  smallGroup: 'Small group',
  extension: 'Extension',
  practice: 'Teaching practice',
};

const ofKind = (kind) => (entry) => entry.kind === kind;

function fromLibrary(entry, topic, why, studentIds = []) {
  const general = entry.topic
    ? ''
    : ` The library has nothing on ${topic}, so this is a general strategy.`;
  return { ...entry, topic, why: why + general, studentIds };
}

const fromSchool = (title) => ({
  kind: 'school',
  topic: null,
  title,
  why: 'Your school set this for the room.',
  steps: [],
  minutes: null,
  frequency: null,
  lookFor: null,
  source: SCHOOL_SOURCE,
  studentIds: [],
});

/** Strategies for the whole room in one skill, the best fit first. */
function forRoom(find, { name, value, count, scores }) {
  const average = `${name} averages ${showScore(value)}`;
  if (bandOf(value) === 'green') {
    const why = `${average}, so the room is ready for a stretch.`;
    return find(name, ofKind('extension')).map((entry) => fromLibrary(entry, name, why));
  }
  const line = bandOf(value) === 'red' ? AMBER_FROM : GREEN_FROM;
  const below = scores.filter((score) => isGiven(score) && score < line).length;
  const why = `${average}, and ${below} of ${count} ${isOrAre(below)} below ${line}.`;
  // A topic's first entry is its gentlest, which suits a room in the red band.
  const [gentlest, ...others] = find(name, ofKind('wholeClass'));
  const entries = bandOf(value) === 'red' ? [gentlest, ...others] : [...others, gentlest];
  return entries.filter(Boolean).map((entry) => fromLibrary(entry, name, why));
}

function forGroup(find, skill, members, why) {
  const [entry] = members.length ? find(skill, ofKind('smallGroup')) : [];
  return (
    entry &&
    fromLibrary(
      entry,
      skill,
      why,
      members.map(({ id }) => id),
    )
  );
}

function shareOf(count, total) {
  if (count < total) return `${count} of the ${total} children`;
  return { 1: 'the one child', 2: 'both children' }[total] ?? `all ${total} children`;
}

/** For the skill that is most often the lowest among the children who need improvement. */
function forStrugglingChildren(find, struggling, skills) {
  const roomMean = (name) => skills.find((skill) => skill.name === name)?.value ?? Infinity;
  const lowest = struggling.flatMap(({ latestSkills }) =>
    latestSkills.filter(({ value }) => value === latestSkills[0].value).map(({ name }) => name),
  );
  const [commonest] = tally(lowest, (a, b) => roomMean(a) - roomMean(b) || compareText(a, b));
  if (!commonest) return null;

  const { value: skill, count } = commonest;
  const members = struggling.filter(({ latestSkills }) =>
    needsImprovement(latestSkills.find(({ name }) => name === skill)?.value),
  );
  const why =
    `${skill} is the lowest skill for ${shareOf(count, struggling.length)} with a brain score below ${NEEDS_IMPROVEMENT_BELOW}, ` +
    `and ${members.length} ${isOrAre(members.length)} below ${NEEDS_IMPROVEMENT_BELOW} in it.`;
  return forGroup(find, skill, members, why);
}

function forPractice(find, { partA }) {
  const [lowest] = partA
    .filter(({ rating }) => rating <= 1)
    .sort((a, b) => a.rating - b.rating || compareText(a.domain, b.domain));
  if (!lowest) return null;
  const { domain, rating } = lowest;
  const entries = find(domain, ofKind('practice'));
  const entry = entries[rating] ?? entries[0];
  const label = RATING_LABELS[rating].toLowerCase();
  const why = `${domain} was rated ${rating} of ${TOP_RATING} (${label}) on the latest walkthrough.`;
  return entry && fromLibrary(entry, domain, why);
}

const withoutRepeats = (strategies) =>
  strategies
    .filter(Boolean)
    .filter(({ title }, index, all) => all.findIndex((other) => other.title === title) === index);

/** The room's own strategies, then up to three from the library. `skills` are lowest first. */
export function recommendStrategies(find, { own, skills, struggling, foi }) {
  const forSkills = [
    skills[0] && forRoom(find, skills[0])[0],
    forStrugglingChildren(find, struggling, skills),
  ];
  const practice = forPractice(find, foi);
  const chosen = foi.level === 'Low' ? [practice, ...forSkills] : [...forSkills, practice];
  return withoutRepeats([...own.map(fromSchool), ...chosen]);
}

const MOST_PER_SKILL = 3;
const LARGEST_SMALL_GROUP = 5;

/** What a tap on a skill's bar offers. */
export function strategiesForSkill(find, skill, children) {
  const below = childrenByMeasure(children, skill)
    .filter(({ score }) => needsImprovement(score))
    .map(({ child }) => child);
  const members = below.slice(0, LARGEST_SMALL_GROUP);
  const why =
    `${countedChildren(below.length)} ${isOrAre(below.length)} below ${NEEDS_IMPROVEMENT_BELOW} in ${skill.name}.` +
    (members.length < below.length ? ` Start with the lowest ${members.length}.` : '');
  return withoutRepeats([
    ...forRoom(find, skill).slice(0, MOST_PER_SKILL),
    forGroup(find, skill.name, members, why),
  ]);
}
