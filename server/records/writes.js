import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { join, raw, sql } from '../db/sql.js';
import { conflict, invalid } from '../http/refusals.js';
import { id as idSchema } from '../http/schemas.js';
import { recordChange } from './changes.js';
import { readRecord } from './reads.js';

/** The body of a create, which may bring its own id. */
export const createBody = (fields) => z.object({ id: idSchema.optional(), ...fields });

/** The body of an edit: any of the fields, and the version that the editor started from. */
export const editBody = (fields) => z.object({ version: z.int32(), ...fields }).partial();

/** When something was written, by its author's clock. A fast clock must not keep it the latest for days. */
export const writtenAt = (claimed = null) => sql`least(${claimed}::timestamptz, now())`;

/** Refuses another value for a field that this write can't set. `reasons` has a message by field. */
export function requireUnchanged(record, given, reasons) {
  for (const [field, reason] of Object.entries(reasons)) {
    if (given[field] !== undefined && given[field] !== record[field]) {
      throw invalid({ [field]: reason });
    }
  }
}

/**
 * Stores a record once, however often it is sent. `create(tx, insert, id)` runs only the first time
 * and calls `insert` with the record's own columns.
 */
export const createOnce = (db, viewer, collection, { id = randomUUID() }, create) =>
  db.transaction(async (tx) => {
    const table = raw(collection.table);
    const owner = { environment_id: viewer.environmentId, author_id: viewer.uid };
    function insert(columns) {
      const row = { id, ...owner, ...columns };
      return tx.rows(sql`
        INSERT INTO ${table} (${raw(Object.keys(row).join())}) VALUES (${join(Object.values(row))})`);
    }

    await tx.rows(sql`SELECT pg_advisory_xact_lock(hashtext(${id}))`);
    const stored = await tx.row(
      sql`SELECT environment_id, author_id FROM ${table} WHERE id = ${id}`,
    );
    if (!stored) await create(tx, insert, id);
    else if (stored.authorId !== viewer.uid || stored.environmentId !== viewer.environmentId) {
      throw conflict('This id is already in use.');
    }
    return readRecord(tx, viewer, collection, id);
  });

/** Runs `work(tx, stored)` with the record locked, and answers with the record as it ends up. */
export const withLockedRecord = (db, viewer, collection, id, work) =>
  db.transaction(async (tx) => {
    await tx.rows(sql`
      SELECT FROM ${raw(collection.table)}
      WHERE id = ${id} AND environment_id = ${viewer.environmentId} FOR NO KEY UPDATE`);
    await work(tx, await readRecord(tx, viewer, collection, id));
    return readRecord(tx, viewer, collection, id);
  });

/**
 * Applies an edit to a locked record and writes its ChangeEntry. `columnsFor(edited)` checks the
 * result and gives the columns to set. An edit that changes nothing succeeds whatever its version,
 * so one sent twice is not a conflict.
 */
export async function applyEdit(
  tx,
  viewer,
  { table, what },
  stored,
  { version, ...edit },
  columnsFor,
) {
  const fields = Object.keys(edit).filter(
    (field) => !isDeepStrictEqual(edit[field], stored[field]),
  );
  if (fields.length === 0) return;
  if (version !== undefined && version !== stored.version) {
    throw conflict(
      `This ${what} was changed elsewhere while you were editing it.`,
      'stale_version',
    );
  }
  const columns = Object.entries(await columnsFor({ ...stored, ...edit }));
  const assignments = columns.map(([column, value]) => sql`${raw(column)} = ${value}`);
  await tx.rows(sql`
    UPDATE ${raw(table)} SET ${join(assignments)}, version = version + 1 WHERE id = ${stored.id}`);
  const subject = table === 'notes' ? { noteId: stored.id } : { studentId: stored.studentId };
  await recordChange(tx, viewer, `/${table}/${stored.id}`, { fields, ...subject });
}
