import { VALIDATIONS } from '@transom/domain/periods';
import { sql } from '../../db/sql.js';
import { DATE_COLUMN } from '../cells/dates.js';
import { keyword, writeYesOrNo, yesOrNo } from '../cells/keywords.js';
import { numberFrom, withUnit } from '../cells/numbers.js';
import { phrase } from '../cells/text.js';
import { updated } from '../changes.js';
import { childLabel, KNOWN_STUDENT_ID, loadChildren } from './directories.js';
import { checkNamedChild } from './names.js';
import { PERIOD_COLUMN } from './periods.js';
import { checkUnits, noteNewNames, noteUnreadScores } from './resultChecks.js';
import { notifyOfResults } from './resultNews.js';
import {
  checkNewResultDate,
  loadPeriods,
  namesakes,
  periodLabel,
  periodOf,
} from './resultPeriods.js';
import { families, loadSpellers, SCORE_COLUMN, scoreCells, scoreUpdater } from './resultScores.js';

const OLDEST_NEURO_AGE_MONTHS = 300;

const columns = {
  student_id: KNOWN_STUDENT_ID,
  period: { ...PERIOD_COLUMN, read: namesakes },
  date: {
    ...DATE_COLUMN,
    required: true,
    identifies: true,
    synonyms: ['assessment date', 'test date', 'date assessed', 'date tested', 'assessed on'],
  },
  validation: {
    // "No" could mean pending or invalid, so it is refused.
    read: keyword(VALIDATIONS, {
      validated: ['valid', 'yes', 'y', 'true'],
      invalid: ['not valid', 'invalidated'],
    }),
    synonyms: [
      'status',
      'validation status',
      'result status',
      'test status',
      'validated',
      'validity',
      'valid',
    ],
  },
  brain_score: { ...SCORE_COLUMN, synonyms: ['brain'] },
  neuro_age: {
    clearable: true,
    read: withUnit(/mo(nth)?s?\.?/, numberFrom(0, OLDEST_NEURO_AGE_MONTHS)),
    synonyms: ['neurocognitive age', 'neuro age months', 'neurocognitive age months'],
  },
  persona: { clearable: true, read: (text, { spellers }) => phrase(spellers.persona.spell(text)) },
  regulated: {
    clearable: true,
    read: yesOrNo(['regulated'], ['not regulated', 'unregulated', 'dysregulated']),
    synonyms: ['is regulated', 'regulation'],
  },
};

const load = async (tx, environment) => ({
  children: await loadChildren(tx, environment),
  periods: await loadPeriods(tx, environment),
  spellers: await loadSpellers(tx, environment),
});

const keyOf = ({ studentId, periodId, date }) => `${studentId} ${periodId} ${date}`;

async function loadStored({ tx, environment }, rows) {
  const dates = [...new Set(rows.map((row) => row.values.date))];
  const assessments = await tx.rows(sql`
    SELECT environment_id, student_id, period_id, date, validation, brain_score, neuro_age, persona,
      regulated, skills, ef, areas
    FROM assessments WHERE environment_id = ${environment.id} AND date = ANY (${dates})`);
  return new Map(assessments.map((assessment) => [keyOf(assessment), assessment]));
}

async function plan(run, rows, { children, periods, spellers }) {
  checkUnits(run, rows);
  noteUnreadScores(run, rows);
  for (const row of rows) checkNamedChild(run, row, children);
  const storedByKey = await loadStored(run, rows);
  const scoresAfter = scoreUpdater(run.columns, spellers);
  const defaults = {
    environmentId: run.environment.id,
    validation: run.column('validation') ? 'pending' : 'validated',
    brainScore: null,
    neuroAge: null,
    persona: null,
    regulated: null,
  };
  const changed = [];
  const counts = Object.fromEntries(VALIDATIONS.map((validation) => [validation, 0]));

  const recordOf = (values) => `${values.period[0].id} ${values.date} ${values.student_id}`;
  for (const row of run.merge(rows, recordOf)) {
    const { values } = row;
    const child = children.find(values.student_id);
    const period = periodOf(run, row, periods);
    if (!period) continue;
    const identity = { studentId: child.id, periodId: period.id, date: values.date };
    const stored = storedByKey.get(keyOf(identity));
    if (!stored) checkNewResultDate(run, row, period);

    const assessment = updated(stored ?? { ...identity, ...defaults }, {
      validation: values.validation,
      brainScore: values.brain_score,
      neuroAge: values.neuro_age,
      persona: values.persona,
      regulated: values.regulated,
      ...scoresAfter(stored, values),
    });
    const label = `${childLabel(child)}, ${values.date}`;
    if (run.count(label, stored, assessment)) changed.push(assessment);
    if (period.year !== run.environment.year) {
      run.note(`Filed under ${periodLabel(period, run.environment)}, by their dates`, label);
    }
    if (!stored && values.date > run.environment.today) run.note('Dated in the future', label);
    counts[assessment.validation] += 1;
  }

  noteNewNames(run, spellers);
  const tally = VALIDATIONS.map((validation) => `${counts[validation]} ${validation}`).join(', ');
  if (changed.length > 0) run.note('Only validated results count in the figures', tally);

  return async () => {
    await run.store('assessments', 'student_id, period_id, date', changed);
    const changedIn = new Set(changed.map(({ periodId }) => periodId));
    const withNews = periods.all.filter(({ id }) => changedIn.has(id));
    if (withNews.length > 0) await notifyOfResults(run, withNews);
  };
}

async function exportRows(tx, environment) {
  const assessments = await tx.rows(sql`
    SELECT s.student_number, p.name AS period, a.*
    FROM assessments a JOIN students s ON s.id = a.student_id JOIN periods p ON p.id = a.period_id
    WHERE a.environment_id = ${environment.id} AND p.year = ${environment.year}
    ORDER BY s.student_number, a.date, p.starts_on`);
  return assessments.map((assessment) => ({
    student_id: assessment.studentNumber,
    period: assessment.period,
    date: assessment.date,
    validation: assessment.validation,
    brain_score: assessment.brainScore,
    neuro_age: assessment.neuroAge,
    persona: assessment.persona,
    regulated: writeYesOrNo(assessment.regulated),
    ...scoreCells(assessment),
  }));
}

export const results = { columns, families, load, plan, exportRows };
