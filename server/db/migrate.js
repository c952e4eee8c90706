import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const silent = () => {};

/** Brings the database up to date. Safe when several servers start at once. */
export async function migrate(db) {
  const client = await db.pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: silent,
    });
  } finally {
    client.release();
  }
  await runMigrations({ pgPool: db.pool, logger: new Logger(() => silent) });
}
