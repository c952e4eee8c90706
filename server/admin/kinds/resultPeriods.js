// Which period a result belongs to.
import { acceptsResultOn } from '@transom/domain/periods';
import { fold } from '@transom/domain/text';
import { sql } from '../../db/sql.js';
import { periodsJson } from '../../periods/queries.js';
import { groupBy } from '../groupBy.js';
import { Unreadable } from '../refusal.js';
import { notInThisYear } from './directories.js';

export async function loadPeriods(tx, environment) {
  const everyYear = periodsJson({ environmentId: environment.id }, {});
  const { periods: all } = await tx.row(sql`SELECT ${everyYear} AS periods`);
  const current = all.filter(({ year }) => year === environment.year);
  return {
    all,
    byName: groupBy(all, (period) => fold(period.name)),
    unknown: (name) => notInThisYear('period', name, current, environment),
  };
}

/** Reads a period's name as every year's period of that name. The row's date chooses among them. */
export const namesakes = (text, { periods }) =>
  periods.byName.get(fold(text)) ?? new Unreadable(periods.unknown(text));

/** This year's period, unless the result is dated in an earlier year that had one of that name. */
export function periodOf(run, row, periods) {
  const { period: candidates, date } = row.values;
  const { year, yearStartsOn } = run.environment;
  const earlier = date < yearStartsOn && candidates.findLast(({ start }) => start <= date);
  const period = earlier || candidates.find((candidate) => candidate.year === year);
  if (!period) run.problem(row, 'period', periods.unknown(candidates[0].name));
  return period;
}

export const periodLabel = (period, { year }) =>
  period.year === year ? period.name : `${period.name} ${period.year}`;

export function checkNewResultDate(run, row, period) {
  const { date } = row.values;
  if (acceptsResultOn(period, date)) return;
  const canExtend = date > period.end && period.year === run.environment.year;
  const advice = canExtend ? ' A principal can extend or reopen the period in the app.' : '';
  const label = periodLabel(period, run.environment);
  const cause = `${date} is outside ${label}, which runs from ${period.start} to ${period.end}.`;
  run.problem(row, 'date', cause + advice);
}
