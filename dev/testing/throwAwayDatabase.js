import { randomBytes } from 'node:crypto';
import { openDatabase } from '@transom/server/db/database';
import { migrate } from '@transom/server/db/migrate';
import { dropDatabase, ensureDatabase } from '../postgres.js';

/** A new, migrated database. `drop` closes and removes it. */
export async function throwAwayDatabase() {
  const name = `transom_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name);
  const db = openDatabase(url);
  await migrate(db);
  async function drop() {
    await db.close();
    await dropDatabase(name);
  }
  return { db, url, name, drop };
}
