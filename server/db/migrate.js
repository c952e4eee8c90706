import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const silent = () => {};

/** Brings the database up to date, or `count` migrations on. Safe when servers start at once. */
export async function migrate(db, { count } = {}) {
  const client = await db.pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('../migrations', import.meta.url)),
      direction: 'up',
      count,
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: silent,
    });
  } finally {
    client.release();
  }
  await runMigrations({ pgPool: db.pool, logger: new Logger(() => silent) });
}
