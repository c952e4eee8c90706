import { buildServer } from '@transom/server/app';
import { callerFor, callerWith } from '../apiCaller.js';
import { throwAwayDatabase } from './throwAwayDatabase.js';

/** The real server on a throw-away database, with its mail and log held in memory. */
export async function startTestServer({ databaseSettings, beforeMigrating, ...options } = {}) {
  const database = await throwAwayDatabase({ settings: databaseSettings, beforeMigrating });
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
    withHeaders: (headers) => callerWith(app, headers),
    async stop() {
      await app.close();
      await database.drop();
    },
  };
}
