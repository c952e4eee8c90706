import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createMailer } from './account/mail.js';
import { buildServer } from './app.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { startPushWorker } from './push/worker.js';
import { loadVariables, readServerSettings } from './settings.js';

const WEB_BUILD = fileURLToPath(new URL('../dist/web', import.meta.url));

async function start() {
  const settings = readServerSettings(loadVariables());
  const db = openDatabase(settings.DATABASE_URL, {
    onError: (err) => app.log.error({ err }, 'A database connection was lost.'),
  });
  const app = await buildServer({
    db,
    mailer: createMailer(settings),
    webRoot: existsSync(WEB_BUILD) ? WEB_BUILD : undefined,
    trustProxy: settings.TRUST_PROXY,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
  });
  await migrate(db).catch((error) => {
    throw new Error(`The database at DATABASE_URL can’t be used: ${error.message || error.code}`);
  });
  const address = await app.listen({ host: settings.HOST, port: settings.PORT });
  const pushWorker = startPushWorker(settings, app.log);

  async function stop() {
    await Promise.all([app.close(), pushWorker.stop()]);
    await db.close();
  }
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
  console.log(`Transom is listening on ${address}`);
}

try {
  await start();
} catch (error) {
  console.error(`Transom could not start.\n${error.message}`);
  process.exit(1);
}
