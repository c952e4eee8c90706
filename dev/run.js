// `npm run dev`: the database, the API, the mail and push stand-ins, and Expo.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as wait } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { sql } from '@transom/server/db/sql';
import getPort, { portNumbers } from 'get-port';
import { ROOT, startExpo } from '../scripts/expo.js';
import { withDevDatabase } from './devDatabase.js';
import { exitOnSetupProblem } from './postgres.js';
import { loadSampleActivity } from './samples/activity/index.js';
import { loadSamples, SAMPLE_ENVIRONMENT_IDS } from './samples/loadSamples.js';
import { SAMPLE_LOGINS } from './samples/logins.js';
import { startDesk } from './standIns/desk.js';
import { startMailListener } from './standIns/mailListener.js';
import { startPushGateway } from './standIns/pushGateway.js';

async function loadSamplesOnce(app, databaseUrl) {
  const schools = await app.db.rows(sql`SELECT id FROM environments`);
  if (schools.length > 0)
    return {
      databaseUrl,
      hasSamples: schools.some(({ id }) => SAMPLE_ENVIRONMENT_IDS.includes(id)),
    };
  console.log('Loading the sample schools…');
  // Stopping halfway would leave half the samples for good.
  const holdOn = () => console.log('One moment: the samples are nearly in.');
  process.on('SIGINT', holdOn);
  await loadSamples(app.db);
  await loadSampleActivity(app);
  process.off('SIGINT', holdOn);
  return { databaseUrl, hasSamples: true };
}

/** When this process or any of `children` ends, they all do. */
function stopTogether(children) {
  process.on('exit', () => children.forEach((child) => child.kill()));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
  for (const child of children) child.on('exit', (status) => process.exit(status ?? 0));
}

async function untilAnswering(url) {
  while (
    !(await fetch(url).then(
      ({ ok }) => ok,
      () => false,
    ))
  )
    await wait(250);
}

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const host = lan ? '0.0.0.0' : '127.0.0.1';
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
const publicHost = (lan && lanAddress) || '127.0.0.1';
const { databaseUrl, hasSamples } =
  await withDevDatabase(loadSamplesOnce).catch(exitOnSetupProblem);

const apiPort = Number(process.env.PORT) || (await getPort({ port: portNumbers(3000, 3099) }));
const appPort = await getPort({ port: portNumbers(8081, 8180) });
const apiUrl = `http://${publicHost}:${apiPort}`;
const appUrl = `http://${lan ? publicHost : 'localhost'}:${appPort}`;

const desk = await startDesk({ host, appPort });
const gateway = await startPushGateway({ onPush: desk.post });
const mail = await startMailListener({
  onCode({ email, code }) {
    console.log(`Code for ${email}: ${code}`);
    // A real person's code stays in this terminal.
    if (email.endsWith('@example.org')) desk.post({ email, code });
  },
});

const serverSettings = {
  DATABASE_URL: databaseUrl,
  SMTP_URL: mail.url,
  MAIL_FROM: 'Transom <transom@example.org>',
  PUSH_GATEWAY_URL: gateway.url,
  HOST: host,
  PORT: apiPort,
};
const stdio = ['ignore', 'inherit', 'inherit'];
stopTogether([
  spawn(process.execPath, ['server/main.js'], {
    cwd: ROOT,
    stdio,
    env: { ...process.env, ...serverSettings },
  }),
  startExpo(['start', lan ? '--lan' : '--localhost', '--port', appPort, 'dev'], {
    stdio,
    env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_DESK_URL: `http://${publicHost}:${desk.port}` },
  }),
]);

await Promise.all([untilAnswering(`${apiUrl}/health`), untilAnswering(`${appUrl}/status`)]);
console.log(`\nOpen Transom at ${appUrl}`);
if (lan) console.log(`In Expo Go, open exp://${publicHost}:${appPort}`);
if (hasSamples) {
  console.log('\nSample logins (all made up). Codes appear here and under the sign-in screen.');
  for (const { email, about } of SAMPLE_LOGINS) console.log(`  ${email.padEnd(30)} ${about}`);
  console.log('\nTo act as a teacher or a coach: npm run act');
} else {
  console.log('\nThis database holds a real school, so no samples were loaded. Codes appear here.');
}
console.log('Ctrl-C stops everything.\n');
