import { readListed, readPage } from '../db/paging.js';
import { raw, sql } from '../db/sql.js';
import { found } from '../http/refusals.js';

/*
 * A collection describes one kind of record:
 *   table, what               'visits', 'visit'; its routes are under /visits
 *   permission                who may list and get it
 *   filters                   the list's query string, as schemas
 *   getFilters                optional: the same for getting one record
 *   select(viewer, filters)   the rows the viewer may see, with `id` and `sort_key`;
 *                             `filters.whole` is set when one record is read in full
 *   order                     one of ORDER
 *   listOrder(filters)        optional: another, for its own list
 *   present(row)              optional: the row as the API gives it
 */

const asItIs = (row) => row;

export async function readRecord(db, viewer, { select, present = asItIs, what }, id, filters) {
  const query = select(viewer, { ...filters, whole: true });
  return present(found(await readListed(db, query, id), what));
}

export async function listRecords(
  db,
  viewer,
  { select, order, listOrder, present = asItIs },
  query,
) {
  const { items, next } = await readPage(
    db,
    select(viewer, query),
    listOrder?.(query) ?? order,
    query,
  );
  return { items: items.map(present), next };
}

/** A collection's rows as a JSON array inside another statement, so a screen needs only that one. */
export function embedded({ select, order }, viewer, filters, limit = null) {
  const direction = raw(order.descending ? 'DESC' : 'ASC');
  return sql`(
    SELECT coalesce(jsonb_agg(to_jsonb(nested) - 'sort_key'), '[]') FROM (
      SELECT * FROM (${select(viewer, filters)}) listed
      ORDER BY sort_key ${direction}, id ${direction} LIMIT ${limit}) nested)`;
}

export const nameOf = (userColumn) => raw(`(SELECT name FROM users WHERE id = ${userColumn})`);
