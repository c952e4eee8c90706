import { jsonRows, matching, sql } from '../db/sql.js';

/** Periods in date order, as one JSON array. `filters` narrows them by column. */
export const periodsJson = (viewer, filters = { year: viewer.year }) =>
  jsonRows(sql`
    SELECT id, name, year, starts_on AS start, greatest(ends_on, extended_to) AS end,
      coalesce(extended_to > ends_on, false) AS extended, reopened
    FROM periods WHERE environment_id = ${viewer.environmentId} ${matching(filters)}
    ORDER BY starts_on, name`);
