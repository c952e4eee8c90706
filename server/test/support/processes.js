import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { eventually } from './checks.js';

const pathOf = (file) => fileURLToPath(new URL(file, import.meta.url));

const START_FLAGS = JSON.parse(readFileSync(pathOf('../../../package.json'))).scripts.start.match(
  /--\S+/g,
);
const OPTIONAL = { HOST: '', PORT: '0', PUSH_GATEWAY_URL: '', RATE_LIMIT_PER_MINUTE: '' };

// Neither the developer's .env nor their shell may point a test at a real service.
const launchOptions = (settings) => ({
  cwd: pathOf('.'),
  env: { ...process.env, DATABASE_URL: '', SMTP_URL: '', MAIL_FROM: '', ...OPTIONAL, ...settings },
});

const run = (file, args, settings) =>
  promisify(execFile)(process.execPath, [pathOf(file), ...args], launchOptions(settings));

export const runAdmin = (args, settings) => run('../../admin/main.js', args, settings);

/** For a server that is expected to end by itself. */
export const runServer = (settings) => run('../../main.js', [], settings);

export const settingsFor = ({ databaseUrl }, mailbox) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'Transom <transom@example.org>',
});

/** The production server in a process of its own, until the test `t` ends. */
export async function spawnServer(t, settings) {
  const child = spawn(
    process.execPath,
    [...START_FLAGS, pathOf('../../main.js')],
    launchOptions(settings),
  );
  const ended = once(child, 'close');
  t.after(() => child.kill('SIGKILL') && ended);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const address = await eventually(() => {
    if (child.exitCode !== null) throw new Error(output);
    return /listening on (\S+)/.exec(output)?.[1];
  });

  async function send({ headers }, method, path, payload) {
    const isJson = payload && !(payload instanceof FormData);
    const reply = await fetch(address + path, {
      method,
      headers: { ...headers, ...(isJson && { 'content-type': 'application/json' }) },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    return { status: reply.status, headers: reply.headers, body: await reply.json() };
  }
  return { child, ended, send, output: () => output };
}

export const SIGNED_OUT = { headers: {} };
