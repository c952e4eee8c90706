import { todayIn } from '@transom/domain/calendar';
import { raw, sql } from './sql.js';

/** Rosters are read as of today, or as of the first day of a year that was started ahead of time. */
export function schoolDays({ timeZone, yearStartsOn }) {
  const today = todayIn(timeZone);
  return { today, rosterDay: today < yearStartsOn ? yearStartsOn : today };
}

/** A timestamp column's date at the school. */
export const schoolDate = (viewer, column) =>
  sql`(${raw(column)} AT TIME ZONE ${viewer.timeZone})::date`;

/** The instant at which a day begins at the school. */
export const startOfDay = (viewer, day) => sql`(${day}::timestamp AT TIME ZONE ${viewer.timeZone})`;
