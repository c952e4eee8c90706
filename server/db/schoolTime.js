import { raw, sql } from './sql.js';

/** A timestamp column's date at the school. */
export const schoolDate = (viewer, column) =>
  sql`(${raw(column)} AT TIME ZONE ${viewer.timeZone})::date`;

/** The instant at which a day begins at the school. */
export const startOfDay = (viewer, day) => sql`(${day}::timestamp AT TIME ZONE ${viewer.timeZone})`;
