import { isGiven, mean, needsImprovement, SHARP_FALL_POINTS } from '../figures.js';
import { BRAIN, latestScore, NEURO_AGE, PERSONA, REGULATED } from '../scores.js';
import { compareText } from '../text.js';
import { missingScoreReason, periodLabel } from './growth.js';

const NO_PERSONA = 'No persona yet';
const NOT_RATED = 'Not yet rated';

export function regulationLabel(regulated) {
  if (!isGiven(regulated)) return NOT_RATED;
  return regulated ? 'Regulated' : 'Not Regulated';
}

/** The specification's Student, less its EF scores, from a child's latest results. */
export function describeChild(child, periods) {
  const brain = latestScore(child, BRAIN);
  return {
    id: child.id,
    studentNumber: child.studentNumber,
    displayName: child.displayName,
    grade: child.grade,
    consultationStatus: child.consultationStatus,
    brainScore: brain.value,
    previousBrainScore: brain.previous,
    change: brain.change,
    scorePeriod: periodLabel(periods[brain.periodIndex])?.name ?? null,
    neuroAge: latestScore(child, NEURO_AGE).value,
    persona: latestScore(child, PERSONA).value,
    regulated: latestScore(child, REGULATED).value,
  };
}

/** A roster row. `gap` says why the child has no brain score as recent as the room's picture. */
export function rosterRow(child, periods, { to }) {
  const behind = to !== null && latestScore(child, BRAIN).periodIndex < to;
  return Object.assign(describeChild(child, periods), {
    lowestSkill: child.latestSkills[0]?.name ?? null,
    gap: behind ? missingScoreReason(child, periods, to) : null,
  });
}

/** `rows` are in name order, which a stable sort keeps for ties. */
export function supportLists(rows) {
  const fellSharply = ({ brainScore, change }) =>
    isGiven(change) && change <= -SHARP_FALL_POINTS && !needsImprovement(brainScore);
  return {
    needsImprovement: rows
      .filter(({ brainScore }) => needsImprovement(brainScore))
      .sort((a, b) => a.brainScore - b.brainScore),
    fellSharply: rows.filter(fellSharply).sort((a, b) => a.change - b.change),
    noScore: rows.filter(({ brainScore }) => !isGiven(brainScore)),
  };
}

function lowestSkillOf(children) {
  const scores = new Map();
  for (const { name, value } of children.flatMap((child) => child.latestSkills)) {
    if (!scores.has(name)) scores.set(name, []);
    scores.get(name).push(value);
  }
  const means = [...scores].map(([name, values]) => ({ name, value: mean(values) }));
  return means.sort((a, b) => a.value - b.value || compareText(a.name, b.name))[0]?.name ?? null;
}

/** Regulation lists in an NM room, persona groups in the others. */
export function groupChildren(programModel, children, rows) {
  const byRegulation = programModel === 'NM';
  const labels = rows.map((row) =>
    byRegulation ? regulationLabel(row.regulated) : (row.persona ?? NO_PERSONA),
  );
  const unsorted = byRegulation ? NOT_RATED : NO_PERSONA;
  const names = byRegulation
    ? [false, true].map(regulationLabel)
    : [...new Set(labels)].filter((label) => label !== unsorted).sort(compareText);
  if (labels.includes(unsorted)) names.push(unsorted);

  return names.map((name) => {
    const inGroup = (item, index) => labels[index] === name;
    const members = rows.filter(inGroup);
    return {
      name,
      studentIds: members.map(({ id }) => id),
      meanScore: mean(members.map(({ brainScore }) => brainScore).filter(isGiven)),
      lowestSkill: lowestSkillOf(children.filter(inGroup)),
    };
  });
}
