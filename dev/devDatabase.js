import { buildServer } from '@transom/server/app';
import { openDatabase } from '@transom/server/db/database';
import { migrate } from '@transom/server/db/migrate';
import { ensureDatabase, givenDatabaseUrl } from './postgres.js';

const givenName = () =>
  givenDatabaseUrl() && decodeURIComponent(new URL(givenDatabaseUrl()).pathname.slice(1));

/** Runs `work(app, databaseUrl)` with a server built in this process on the development database. */
export async function withDevDatabase(work) {
  const databaseUrl = await ensureDatabase(givenName() || 'transom_dev');
  const db = openDatabase(databaseUrl);
  await migrate(db);
  const app = await buildServer({ db, rateLimitPerMinute: 1_000_000 });
  try {
    return await work(app, databaseUrl);
  } finally {
    await app.close();
    await db.close();
  }
}
