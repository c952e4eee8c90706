import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { PUSH_TEXT } from '@transom/domain/notifications';
import { databaseUrl } from '../../dev/postgres.js';
import { startMailListener } from '../../dev/standIns/mailListener.js';
import { startPushGateway } from '../../dev/standIns/pushGateway.js';
import { LOGINS } from '../../dev/workedExample.js';
import { openDatabase } from '../db/database.js';
import { raw, sql } from '../db/sql.js';
import { startPushWorker } from '../push/worker.js';
import { readServerSettings } from '../settings.js';
import { assertLike, eventually, pluck } from './support/checks.js';
import { settingsFor, SIGNED_OUT, spawnServer } from './support/processes.js';
import { add, fieldsFor } from './support/records.js';
import { addSchool, openServer } from './support/school.js';

const server = await openServer();
const school = await addSchool(server);
const { db } = server;

beforeEach(async () => {
  await db.rows(sql`UPDATE sessions SET push_token = NULL`);
  server.log.length = 0;
});

const jobs = () => db.rows(sql`SELECT id, attempts, locked_at FROM graphile_worker.jobs`);
const drained = () => eventually(async () => (await jobs()).length === 0);
const failedJob = () =>
  eventually(async () => (await jobs()).find((job) => job.attempts > 0 && !job.lockedAt));

/** Skips the wait before a job's next try. */
const retryNow = ({ id }, attempts = null) =>
  db.rows(sql`
    SELECT FROM graphile_worker.reschedule_jobs(${[id]}, run_at => now(), attempts => ${attempts})`);

async function phoneOf(role, { platform = 'ios', pushToken = randomUUID() } = {}) {
  const phone = await school.signIn(role);
  await phone.put('/me/push-token', { token: pushToken, platform });
  return { ...phone, pushToken };
}

/** Both local listeners, what reached them, and the settings that point a server at them. */
async function listen(t, { port, answer = () => {} } = {}) {
  const [pushes, codes] = [[], []];
  function onPush(push, sent) {
    pushes.push({ ...push, ...sent });
    return answer(push);
  }
  const gateway = await startPushGateway({ onPush, port });
  const mail = await startMailListener({ onCode: (mailed) => codes.push(mailed) });
  t.after(() => Promise.all([gateway.close(), mail.close()]));
  const settings = { ...settingsFor(server, mail), PUSH_GATEWAY_URL: gateway.url };
  return { gateway, pushes, codes, settings };
}

function startWorker(t, settings) {
  t.after(startPushWorker(readServerSettings(settings), server.app.log).stop);
}

/** A spawned server whose first push the gateway holds until `release`. */
async function holdPush(t) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const { pushes, settings } = await listen(t, { answer: () => released });
  const spawned = await spawnServer(t, { ...settings, PGAPPNAME: 'spawned' });
  const phone = await phoneOf('principal');
  await add(school, 'requests');
  await eventually(() => pushes.length);
  return { spawned, phone, pushes, release };
}

test('a principal signs in by mail, and a teacher’s request reaches their phone', async (t) => {
  const { pushes, codes, settings } = await listen(t);
  const { send } = await spawnServer(t, settings);
  await send(SIGNED_OUT, 'POST', '/auth/code', { email: LOGINS.principal });
  const { body } = await send(SIGNED_OUT, 'POST', '/auth/verify', await eventually(() => codes[0]));
  const phone = { headers: { authorization: `Bearer ${body.token}` } };
  await send(phone, 'PUT', '/me/push-token', { token: 'phone', platform: 'android' });

  const fields = await fieldsFor(school, 'requests');
  const request = await send(school.mapleTeacher, 'POST', '/requests', fields);
  await drained();
  assert.deepEqual(pluck(pushes, 'token'), ['phone']);
  assert.deepEqual(pushes[0].message, {
    kind: 'request',
    targetPath: `/requests/${request.body.id}`,
    body: PUSH_TEXT.request,
    environmentId: school.id,
  });
});

test('each phone gets a request of its own, shaped for its platform and naming no child', async (t) => {
  const { pushes, settings } = await listen(t);
  startWorker(t, {
    ...settings,
    PUSH_GATEWAY_URL: `${settings.PUSH_GATEWAY_URL}/api/push`,
    PUSH_GATEWAY_TOKEN: 'shared-secret',
  });
  await phoneOf('principal', { platform: 'ios', pushToken: 'ios' });
  await phoneOf('principal', { platform: 'android', pushToken: 'android' });
  const { studentName } = await add(school, 'requests');
  await drained();

  const { ios, android } = Object.fromEntries(pushes.map((one) => [one.token, one.notification]));
  assertLike(ios, { platform: 1, topic: 'org.transom.app', message: PUSH_TEXT.request });
  assertLike(android, { platform: 2, android: { notification: { channel_id: 'default' } } });
  assert.equal(android.topic, undefined);
  assert.deepEqual([ios.tokens, android.tokens], [['ios'], ['android']]);
  assert.equal(pushes[0].headers.authorization, 'Bearer shared-secret');
  assert.ok(!JSON.stringify(pushes).includes(studentName));
});

test('with the gateway down the action still succeeds, and the push goes out when it returns', async (t) => {
  const { gateway, settings } = await listen(t);
  await gateway.close();
  startWorker(t, settings);
  const { pushToken } = await phoneOf('principal');
  assert.equal((await add(school, 'requests')).state, 'pending');
  await failedJob();
  assert.match(server.log.join(), /ECONNREFUSED.*A push could not be sent/);

  const { pushes } = await listen(t, { port: Number(new URL(gateway.url).port) });
  await drained();
  assert.deepEqual(pluck(pushes, 'token'), [pushToken]);
});

test('a failed send is tried again and at last given up, with its token kept out of the log', async (t) => {
  const answer = ({ token }) => Promise.reject(new Error(`Post "/3/device/${token}": timeout`));
  const { pushes, settings } = await listen(t, { answer });
  startWorker(t, settings);
  const phone = await phoneOf('principal');
  await add(school, 'requests');
  const job = await failedJob();
  const { maxAttempts } = await db.row(sql`SELECT max_attempts FROM graphile_worker.jobs`);
  await retryNow(job, maxAttempts - 1);
  await drained();

  assert.ok(pushes.length >= 2);
  assertLike(JSON.parse(server.log.at(-1)), { reason: /timeout/, willRetry: false });
  assert.ok(!server.log.join().includes(phone.pushToken));
  assert.equal((await phone.get('/me')).pushToken, phone.pushToken);
});

test('a token that Apple or Google calls dead is dropped, and its session goes on', async (t) => {
  const reasons = ['Unregistered', 'BadDeviceToken', 'Requested entity was not found.'];
  const answer = ({ token }) => Promise.reject(new Error(reasons[token]));
  const { pushes, settings } = await listen(t, { answer });
  startWorker(t, settings);
  const phones = await Promise.all(
    Object.keys(reasons).map((pushToken) => phoneOf('principal', { pushToken })),
  );
  await add(school, 'requests');
  await drained();
  assert.equal(pushes.length, reasons.length);
  for (const phone of phones) assert.equal((await phone.get('/me')).pushToken, null);
});

const setCoachActive = (active) =>
  db.rows(sql`UPDATE memberships SET active = ${active} WHERE user_id = ${school.coach.uid}`);

const OVERTAKEN = {
  'its notification is gone': ({ note }) => school.principal.delete(note.path),
  'its user signed out': ({ phone }) => phone.post('/auth/sign-out'),
  'its session sat idle too long': ({ phone }) =>
    db.rows(sql`
      UPDATE sessions SET last_used_at = now() - interval '31 days'
      WHERE push_token = ${phone.pushToken}`),
  'someone else signed in on the phone': ({ phone }) => phoneOf('secondPrincipal', phone),
  'its user left the school': ({ t }) => {
    t.after(() => setCoachActive(true));
    return setCoachActive(false);
  },
};

for (const [what, overtake] of Object.entries(OVERTAKEN)) {
  test(`a queued push is not sent once ${what}`, async (t) => {
    const phone = await phoneOf('coach');
    const note = await add(school, 'notes', { visibility: 'shared', sharedWith: [phone.uid] });
    await overtake({ t, phone, note });
    assert.equal((await jobs()).length, 1);
    const { pushes, settings } = await listen(t);
    startWorker(t, settings);
    await drained();
    assert.deepEqual(pushes, []);
  });
}

test('with no gateway set, jobs are drained and the feed still has the news', async (t) => {
  const phone = await phoneOf('principal');
  const { path } = await add(school, 'requests');
  assert.equal((await jobs()).length, 1);
  startWorker(t, { ...(await listen(t)).settings, PUSH_GATEWAY_URL: '' });
  await drained();
  assert.equal((await phone.get('/notifications')).items[0].targetPath, path);
  assert.deepEqual(server.log, []);
});

test('the database going away in the middle of a push stops neither server nor delivery', async (t) => {
  const { spawned, phone, pushes, release } = await holdPush(t);
  const outside = openDatabase(databaseUrl('postgres'));
  t.after(outside.close);
  const { name } = await db.row(sql`SELECT current_database() AS name`);
  const allowConnections = (allowed) =>
    outside.rows(sql`ALTER DATABASE ${raw(`${name} ALLOW_CONNECTIONS ${allowed}`)}`);

  await allowConnections(false);
  try {
    await outside.rows(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = ${name} AND application_name = 'spawned'`);
    release();
    await eventually(() => spawned.output().includes('Push delivery lost its database'));
  } finally {
    await allowConnections(true);
  }

  const { path } = await add(school, 'requests');
  await drained();
  assert.ok(pushes.some(({ message }) => message.targetPath === path));
  assert.equal(spawned.child.exitCode, null);
  assert.ok(!spawned.output().includes(phone.pushToken));
});

test('SIGTERM lets the push under way finish, then ends the server', async (t) => {
  const { spawned, pushes, release } = await holdPush(t);
  spawned.child.kill('SIGTERM');
  const isClosed = () => spawned.send(SIGNED_OUT, 'GET', '/health').then(() => false, Boolean);
  await eventually(isClosed);
  release();
  assert.deepEqual(await spawned.ended, [0, null]);
  assert.deepEqual(await jobs(), []);
  assert.equal(pushes.length, 1);
});
