import { buildServer } from '@transom/server/app';
import { callerFor } from '../apiCaller.js';
import { throwAwayDatabase } from './throwAwayDatabase.js';

/** The real server on a throw-away database, with its mail and log held in memory. */
export async function startTestServer(options = {}) {
  const database = await throwAwayDatabase();
  const mail = [];
  const log = [];
  const app = await buildServer({
    db: database.db,
    mailer: { send: async (message) => mail.push(message) },
    logStream: { write: (line) => log.push(line) },
    rateLimitPerMinute: 1_000_000,
    ...options,
  });
  return {
    app,
    db: database.db,
    databaseUrl: database.url,
    mail,
    log,
    as: (email, environmentId = 'riverbend') => callerFor(app, email, environmentId),
    async stop() {
      await app.close();
      await database.drop();
    },
  };
}
