import { todayIn } from '@transom/domain/calendar';
import { LIMITS } from '@transom/domain/limits';
import { schoolDays } from '../db/schoolTime.js';
import { sql } from '../db/sql.js';
import { AdminRefusal, quoted } from './refusal.js';
import { readSchoolYear } from './schoolYear.js';

function readTimeZone(timeZone) {
  const refusal = new AdminRefusal(
    `${quoted(timeZone)} is not a time zone. Give a name such as America/Chicago.`,
  );
  // Intl also takes abbreviations, but EST has no summer time and BST is Bangladesh.
  if (!/\/|^UTC$/i.test(timeZone)) throw refusal;
  try {
    todayIn(timeZone);
  } catch {
    throw refusal;
  }
  return timeZone;
}

function readName(option, text) {
  const name = text.normalize().trim();
  if (name && name.length <= LIMITS.phrase) return name;
  throw new AdminRefusal(`${option} needs 1 to ${LIMITS.phrase} characters.`);
}

export async function addEnvironment(db, { id, name, schoolName, timeZone, year, startsOn }) {
  if (!/^[a-z0-9][\w-]{0,62}$/i.test(id)) {
    throw new AdminRefusal(
      `${quoted(id)} can’t be an environment’s id. Use letters, digits and hyphens, as in oak-hill.`,
    );
  }
  const first = readSchoolYear(year, startsOn);
  const added = await db.row(sql`
    INSERT INTO environments (id, name, school_name, time_zone, year, year_starts_on)
    VALUES (${id}, ${readName('--name', name)}, ${readName('--school', schoolName)},
      ${readTimeZone(timeZone)}, ${first.year}, ${first.startsOn})
    ON CONFLICT DO NOTHING RETURNING *`);
  if (!added) throw new AdminRefusal(`The environment ${quoted(id)} already exists.`);
  return added;
}

async function environmentFrom(tx, id, query) {
  const environment = await tx.row(query);
  if (!environment) {
    const { ids } = await tx.row(
      sql`SELECT string_agg(id, ', ' ORDER BY id) AS ids FROM environments`,
    );
    const advice = ids ? `This database has: ${ids}.` : 'Add one with add-environment.';
    throw new AdminRefusal(`There is no environment ${quoted(id)}. ${advice}`);
  }
  return { ...environment, ...schoolDays(environment) };
}

/** Runs `work(tx, environment)` on one snapshot, so an import under way is seen whole or not at all. */
export const readEnvironment = (db, id, work) =>
  db.transaction(async (tx) => {
    await tx.rows(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`);
    const select = sql`SELECT * FROM environments WHERE id = ${id}`;
    return work(tx, await environmentFrom(tx, id, select));
  });

/**
 * Runs `work(tx, environment)` as one transaction. Raising the revision makes other back-office
 * writes to the school wait their turn, and tells servers that their figures are stale.
 */
export const changeEnvironment = (db, id, work, { dryRun = false } = {}) =>
  db.transaction(async (tx) => {
    if (dryRun) await tx.rows(sql`SAVEPOINT dry_run`);
    const lock = sql`UPDATE environments SET revision = revision + 1 WHERE id = ${id} RETURNING *`;
    const result = await work(tx, await environmentFrom(tx, id, lock));
    if (dryRun) await tx.rows(sql`ROLLBACK TO dry_run`);
    return result;
  });
