import { randomBytes } from 'node:crypto';
import { openDatabase } from '@transom/server/db/database';
import { migrate } from '@transom/server/db/migrate';
import { raw, sql } from '@transom/server/db/sql';
import { dropDatabase, ensureDatabase } from '../postgres.js';

// On a connection of its own, since a database's settings reach only later ones.
async function configure(url, name, settings) {
  const db = openDatabase(url);
  for (const [setting, value] of Object.entries(settings)) {
    await db.rows(sql`ALTER DATABASE ${raw(`${name} SET ${setting} = '${value}'`)}`);
  }
  await db.close();
}

/**
 * A new, migrated database. `drop` closes and removes it. `settings` are PostgreSQL's own, and
 * `beforeMigrating(db)` gets the database while it is still empty.
 */
export async function throwAwayDatabase({ settings = {}, beforeMigrating } = {}) {
  const name = `transom_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name);
  await configure(url, name, settings);
  const db = openDatabase(url);
  async function drop() {
    await db.close();
    await dropDatabase(name);
  }
  try {
    await beforeMigrating?.(db);
    await migrate(db);
  } catch (error) {
    await drop();
    throw error;
  }
  return { db, url, name, drop };
}
