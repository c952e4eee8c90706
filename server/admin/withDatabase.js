import { openDatabase } from '../db/database.js';
import { migrate } from '../db/migrate.js';
import { loadVariables, readDatabaseSettings } from '../settings.js';
import { AdminRefusal } from './refusal.js';

/** Runs `work(db)` on the database at DATABASE_URL, after bringing it up to date. */
export async function withDatabase(work) {
  const db = openDatabase(readDatabaseSettings(loadVariables()).DATABASE_URL);
  try {
    await migrate(db).catch((error) => {
      const cause = error.message || error.code;
      throw new AdminRefusal(`The database at DATABASE_URL can’t be used: ${cause}`);
    });
    return await work(db);
  } finally {
    await db.close();
  }
}
