import { randomUUID } from 'node:crypto';
import { monthsBetween } from '@transom/domain/calendar';
import { fold } from '@transom/domain/text';
import { sql } from '../../db/sql.js';
import { DATE_COLUMN } from '../cells/dates.js';
import { phrase } from '../cells/text.js';
import { updated } from '../changes.js';

export const PERIOD_COLUMN = {
  required: true,
  identifies: true,
  read: phrase,
  synonyms: ['period name', 'assessment period', 'term', 'window', 'testing window', 'season'],
};

const columns = {
  period: { ...PERIOD_COLUMN, synonyms: [...PERIOD_COLUMN.synonyms, 'name'] },
  start: {
    ...DATE_COLUMN,
    required: true,
    synonyms: ['start date', 'starts', 'starts on', 'begin', 'begin date', 'from', 'first day'],
  },
  end: {
    ...DATE_COLUMN,
    required: true,
    synonyms: ['end date', 'ends', 'ends on', 'to', 'until', 'last day'],
  },
};

async function load(tx, environment) {
  const all = await tx.rows(sql`
    SELECT id, environment_id, year, name, starts_on, ends_on FROM periods
    WHERE environment_id = ${environment.id} ORDER BY starts_on, name`);
  const current = all.filter(({ year }) => year === environment.year);
  return { current, hasEarlierYear: current.length < all.length };
}

function checkDates(run, row, { name, startsOn, endsOn }, hasEarlierYear) {
  const { year, yearStartsOn } = run.environment;
  if (endsOn < startsOn) {
    run.problem(row, 'end', `${name} would end on ${endsOn}, before its start on ${startsOn}.`);
  } else if (startsOn < yearStartsOn && hasEarlierYear) {
    const cause = `${startsOn} is before ${year}, which starts on ${yearStartsOn}. Is this last year’s file?`;
    run.problem(row, 'start', cause);
  } else if (startsOn < yearStartsOn || monthsBetween(yearStartsOn, endsOn) >= 12) {
    const heading = `Check these dates, which are outside the year that starts on ${yearStartsOn}`;
    run.note(heading, `${name}: ${startsOn} to ${endsOn}`);
  }
}

/** Renaming Fall to "Fall 2026" in the file adds a second period over the same days. */
function noteOverlap(run, period, current) {
  const other = current.find(
    (one) => one.startsOn <= period.endsOn && period.startsOn <= one.endsOn,
  );
  if (other) run.note('Added over the days of another period', `${period.name}: ${other.name}`);
}

async function plan(run, rows, { current, hasEarlierYear }) {
  const { id: environmentId, year } = run.environment;
  const byName = new Map(current.map((period) => [fold(period.name), period]));
  const changed = run
    .merge(rows, (values) => fold(values.period))
    .flatMap((row) => {
      const { period: name, start, end } = row.values;
      const stored = byName.get(fold(name));
      if (!stored) run.requireForNew(row, 'period', ['start', 'end']);
      const blank = { id: randomUUID(), environmentId, year, name };
      const period = updated(stored ?? blank, { startsOn: start, endsOn: end });
      if (period.startsOn && period.endsOn) checkDates(run, row, period, hasEarlierYear);
      if (!stored) noteOverlap(run, period, current);
      return run.count(period.name, stored, period) ? [period] : [];
    });
  return () => run.store('periods', 'id', changed);
}

async function exportRows(tx, environment) {
  const { current } = await load(tx, environment);
  return current.map(({ name, startsOn, endsOn }) => ({
    period: name,
    start: startsOn,
    end: endsOn,
  }));
}

export const periods = { columns, load, plan, exportRows };
