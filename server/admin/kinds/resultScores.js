// The scores that a school names itself: skills, EF domains and intelligence areas.
import { compareText } from '@transom/domain/text';
import { sql } from '../../db/sql.js';
import { score } from '../cells/numbers.js';
import { speller } from '../cells/text.js';

export const SCORE_COLUMN = { clearable: true, read: score };

/** `field` is where an assessment keeps the family's scores. */
export const families = {
  skill: { ...SCORE_COLUMN, field: 'skills', synonyms: ['skills'] },
  ef: { ...SCORE_COLUMN, field: 'ef', synonyms: ['executive function', 'ef domain'] },
  area: {
    ...SCORE_COLUMN,
    field: 'areas',
    synonyms: ['areas', 'intelligence', 'intelligence area'],
  },
};

/** The school's spellings, by family and for personas: a second spelling would draw a second bar. */
export async function loadSpellers(tx, environment) {
  const namesIn = (expression) => sql`ARRAY(
    SELECT DISTINCT ${expression} FROM assessments WHERE environment_id = ${environment.id})`;
  const known = await tx.row(sql`
    SELECT ${namesIn(sql`jsonb_object_keys(skills)`)} AS skill,
      ${namesIn(sql`jsonb_object_keys(ef)`)} AS ef,
      ${namesIn(sql`jsonb_object_keys(areas)`)} AS area,
      array_remove(${namesIn(sql`persona`)}, NULL) AS persona`);
  return Object.fromEntries(Object.entries(known).map(([what, names]) => [what, speller(names)]));
}

/** Returns a function that gives an assessment's score maps after a row's values. */
export function scoreUpdater(columns, spellers) {
  const scoreColumns = columns
    .filter(({ family }) => family)
    .map(({ name, family, label, spec }) => [name, spec.field, spellers[family].spell(label)]);

  return ({ skills, ef, areas } = {}, values) => {
    const scores = { skills: { ...skills }, ef: { ...ef }, areas: { ...areas } };
    for (const [name, field, label] of scoreColumns) {
      if (values[name] === null) delete scores[field][label];
      else if (values[name] !== undefined) scores[field][label] = values[name];
    }
    return scores;
  };
}

/** An assessment's scores by heading. */
export const scoreCells = (assessment) =>
  Object.fromEntries(
    Object.entries(families).flatMap(([family, { field }]) =>
      Object.keys(assessment[field])
        .sort(compareText)
        .map((label) => [`${family}: ${label}`, assessment[field][label]]),
    ),
  );
