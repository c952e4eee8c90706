import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { databaseUrl } from '../../dev/postgres.js';
import { readServerSettings } from '../settings.js';
import { assertLike } from './support/checks.js';
import { openMailbox } from './support/mailbox.js';
import { runServer, settingsFor } from './support/processes.js';

const missingDatabase = databaseUrl(`transom_test_${randomUUID()}`);
const NEEDED = settingsFor({ databaseUrl: missingDatabase }, await openMailbox());

async function complaintOf(settings) {
  const { code, stderr } = await runServer(settings).catch((failure) => failure);
  assert.equal(code, 1);
  assert.doesNotMatch(stderr, /^\s+at /m);
  return stderr;
}

test('the server names each missing setting, and no other', async () => {
  const missing = async (settings) => (await complaintOf(settings)).match(/\w+(?= is missing)/g);
  assert.deepEqual(await missing({}), ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM']);
  assert.deepEqual(await missing({ ...NEEDED, MAIL_FROM: '' }), ['MAIL_FROM']);
});

test('the server says when its database can’t be used', async () => {
  assert.match(await complaintOf(NEEDED), /DATABASE_URL can’t be used: \S/);
});

test('a wrong setting is named', () => {
  const wrong = {
    SMTP_URL: 'mail.example.org',
    PORT: 'eighty',
    PUSH_GATEWAY_URL: 'gateway',
    RATE_LIMIT_PER_MINUTE: '0',
  };
  for (const [name, value] of Object.entries(wrong)) {
    assert.throws(
      () => readServerSettings({ ...NEEDED, [name]: value }),
      new RegExp(`${name} must`),
    );
  }
});

test('optional settings have safe defaults', () => {
  assertLike(readServerSettings({ ...NEEDED, PORT: '', TRUST_PROXY: 'false' }), {
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: false,
    RATE_LIMIT_PER_MINUTE: 1200,
  });
});

test('proxies are trusted by address, and a hop count is refused', () => {
  const read = (TRUST_PROXY) => readServerSettings({ ...NEEDED, TRUST_PROXY }).TRUST_PROXY;
  assert.equal(read('true'), true);
  for (const list of ['10.0.0.7', 'loopback, 10.0.0.0/8,::1']) assert.equal(read(list), list);
  for (const wrong of ['1', '0', 'yes', 'localhost', 'loopback,2']) {
    assert.throws(() => read(wrong), /TRUST_PROXY must .* not a hop count/);
  }
});
