// Every score derives from the brain score and the child's lasting leanings, so they hang together.

const SKILLS = ['Attention', 'Memory', 'Self-control', 'Language', 'Motor', 'Early math'];

const SKILL_BEHIND = {
  'ef: Working memory': 'Memory',
  'ef: Inhibitory control': 'Self-control',
  'ef: Cognitive flexibility': 'Attention',
  'area: Verbal': 'Language',
  'area: Logical': 'Early math',
  'area: Spatial': 'Attention',
  'area: Kinesthetic': 'Motor',
  'area: Interpersonal': 'Self-control',
};

const PERSONA_LEANINGS = {
  Explorer: { Motor: 5, Attention: -5 },
  Observer: { Attention: 5, Motor: -5 },
  Helper: { Language: 5, 'Early math': -5 },
  Builder: { 'Early math': 5, Language: -5 },
};

// Points above the brain score for a room's other skills, far enough apart to shape its chart.
const OTHER_SKILL_LEANINGS = [-5, -1, 3, 7, 12];
const REGULATED_FROM_SELF_CONTROL = 45;

export const PERSONAS = Object.keys(PERSONA_LEANINGS);

const bySkill = (valueOf) => Object.fromEntries(SKILLS.map((skill) => [skill, valueOf(skill)]));

/** Moves a score by `points`, and by less near the ends of the scale so none pile up there. */
export function shifted(score, points) {
  const headroom = points > 0 ? 100 - score : score;
  return Math.round(score + headroom * Math.tanh(points / Math.max(headroom, 1)));
}

export function roomLeanings({ weakest, gap }, random) {
  const nextLeaning = random.dealer(OTHER_SKILL_LEANINGS);
  return bySkill((skill) => (skill === weakest ? -gap : nextLeaning()));
}

export const childLeanings = (ofRoom, persona, random) =>
  bySkill(
    (skill) => ofRoom[skill] + (PERSONA_LEANINGS[persona][skill] ?? 0) + random.plusOrMinus(7),
  );

export const skillScores = (brainScore, leanings, random) =>
  bySkill((skill) => shifted(brainScore, leanings[skill] + random.plusOrMinus(3)));

export const isRegulated = (skills) => skills['Self-control'] >= REGULATED_FROM_SELF_CONTROL;

/** A result's skill, EF and intelligence-area columns. */
export const scoreColumns = ({ brainScore, skills }, random) =>
  Object.fromEntries([
    ...SKILLS.map((skill) => [`skill: ${skill}`, skills[skill]]),
    ...Object.entries(SKILL_BEHIND).map(([column, skill]) => [
      column,
      shifted((brainScore + 2 * skills[skill]) / 3, random.plusOrMinus(3)),
    ]),
  ]);
