import { z } from 'zod';
import { invalid } from '../http/refusals.js';
import { day, id, text } from '../http/schemas.js';
import { empty, raw, sql } from './sql.js';

const exactTime = z.iso
  .datetime({ precision: 6 })
  .refine((value) => day.safeParse(value.slice(0, 10)).success);

/** How a list is ordered: by its `sort_key` column, then by id. */
export const ORDER = {
  newestFirst: { type: 'timestamptz', key: exactTime, descending: true },
  oldestFirst: { type: 'timestamptz', key: exactTime },
  latestDayFirst: { type: 'date', key: day, descending: true },
  earliestDayFirst: { type: 'date', key: day },
  byName: { type: 'text', key: text },
};

// Microseconds matter: a rounded key would skip or repeat rows at the edge of a page.
const EXACT_TIME = `to_char(sort_key AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')`;

const badCursor = () => invalid({ cursor: 'This cursor is not one that the list gave out.' });

function afterCursor(cursor, { type, key, descending }) {
  try {
    const position = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const [lastKey, lastId] = z.tuple([key, id]).parse(position);
    return sql`WHERE (sort_key, id) ${raw(descending ? '<' : '>')}
      (${lastKey}::${raw(type)}, ${lastId}::uuid)`;
  } catch {
    throw badCursor();
  }
}

const withoutPosition = ({ sortKey, cursorKey, ...record }) => record;

/** One page of `query`, which selects `id` and `sort_key`. Any page costs what the first does. */
export async function readPage(db, query, order, { cursor, limit }) {
  const direction = raw(order.descending ? 'DESC' : 'ASC');
  const rows = await db.rows(sql`
    SELECT *, ${raw(order.type === 'timestamptz' ? EXACT_TIME : 'sort_key::text')} AS cursor_key
    FROM (${query}) listed
    ${cursor ? afterCursor(cursor, order) : empty}
    ORDER BY sort_key ${direction}, id ${direction}
    LIMIT ${limit + 1}`);
  const last = rows.length > limit && rows[limit - 1];
  return {
    items: rows.slice(0, limit).map(withoutPosition),
    next: last
      ? Buffer.from(JSON.stringify([last.cursorKey, last.id])).toString('base64url')
      : null,
  };
}

/** The record with this id from a list's `query`, shaped as the list shapes it. */
export async function readListed(db, query, recordId) {
  const row = await db.row(sql`SELECT * FROM (${query}) listed WHERE id = ${recordId}`);
  return row && withoutPosition(row);
}

/** One page of a short list that is already in memory. */
export function pageOfList(items, { cursor = '0', limit }) {
  if (!/^\d+$/.test(cursor)) throw badCursor();
  const end = Number(cursor) + limit;
  return { items: items.slice(Number(cursor), end), next: end < items.length ? String(end) : null };
}
