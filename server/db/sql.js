import sql, { empty, join, raw } from 'sql-template-tag';

export { empty, join, raw, sql };

/** A subquery's rows as one JSON array, so that a screen's data comes in one statement. */
export const jsonRows = (query) =>
  sql`(SELECT coalesce(json_agg(nested), '[]') FROM (${query}) nested)`;

/** A subquery's only row as a JSON object, or null. */
export const jsonRow = (query) => sql`(SELECT to_json(nested) FROM (${query}) nested)`;

/** A timestamp in the API's form. Inside JSON, PostgreSQL would use the connection's time zone. */
export const isoTime = (column) =>
  raw(`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

/** `AND column = value` for each filter that has a value. */
export function matching(filters) {
  const given = Object.entries(filters).filter(([, value]) => value !== undefined);
  return join([empty, ...given.map(([column, value]) => sql`AND ${raw(column)} = ${value}`)], ' ');
}
