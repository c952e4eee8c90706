import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from '../db/sql.js';
import { assertLike, assertRefused, countStatuses, times } from './support/checks.js';
import { codeIn } from './support/mailbox.js';
import { addSchool, openServer } from './support/school.js';

const server = await openServer();
const { db, mail } = server;
const school = await addSchool(server);

const ask = (email) => server.withHeaders({}).send('POST', '/auth/code', { email });
const verify = (email, code) =>
  server.withHeaders({}).send('POST', '/auth/verify', { email, code });
const guessWrong = (email, count) => times(count, () => verify(email, 'wrong'));

const listStaff = (email, active) =>
  school.import('staff', 'email,name,role,active', `${email},<b>Kit</b>,principal,${active}`);

async function newPrincipal() {
  const email = `${randomUUID()}@example.org`;
  await listStaff(email, 'yes');
  return email;
}

async function mailedCode(email) {
  assert.equal((await ask(email)).status, 200);
  return codeIn(mail.at(-1));
}

async function signIn(email) {
  const { token } = (await verify(email, await mailedCode(email))).body;
  return { token, ...server.withHeaders({ authorization: `Bearer ${token}` }) };
}

const ageCodes = (email, by) =>
  db.rows(
    sql`UPDATE sign_in_codes SET created_at = created_at - ${by}::interval WHERE email = ${email}`,
  );

test('a code signs in once, whatever the case of the address', async () => {
  const email = await newPrincipal();
  const code = await mailedCode(` ${email.toUpperCase()} `);
  const answers = await times(5, () => verify(email, code));
  assert.deepEqual(countStatuses(answers), { 200: 1, 401: 4 });
  assertLike(answers.find(({ status }) => status === 200).body, {
    token: /^\S{40,}$/,
    profile: { email, role: 'principal', environmentIds: [school.id] },
  });
});

test('an unknown address gets the same answers as a known one, and no mail', async () => {
  async function answersTo(email) {
    const answers = [];
    for (let round = 0; round < 6; round += 1)
      answers.push(await ask(email), ...(await guessWrong(email, 5)));
    return answers.map(({ status, body }) => ({ status, body }));
  }
  assert.deepEqual(await answersTo('nobody@example.org'), await answersTo(await newPrincipal()));
  assert.ok(mail.every(({ to }) => to !== 'nobody@example.org'));
});

for (const [what, meanwhile, status] of [
  ['nine minutes', (email) => ageCodes(email, '9 minutes'), 200],
  ['ten minutes', (email) => ageCodes(email, '10 minutes'), 401],
  ['four wrong tries', (email) => guessWrong(email, 4), 200],
  ['five wrong tries', (email) => guessWrong(email, 5), 401],
  ['a newer code', ask, 401],
  ['deactivation', (email) => listStaff(email, 'no'), 401],
]) {
  test(`after ${what}, the right code gets ${status}`, async () => {
    const email = await newPrincipal();
    const code = await mailedCode(email);
    await meanwhile(email);
    const message = status === 401 ? 'Code not valid' : undefined;
    assertLike(await verify(email, code), { status, body: { message } });
  });
}

test('an address gets five codes in a quarter of an hour, even when asked at once', async () => {
  const email = await newPrincipal();
  assert.deepEqual(countStatuses(await times(8, () => ask(email))), { 200: 5, 429: 3 });
  await ageCodes(email, '15 minutes');
  assert.equal((await ask(email)).status, 200);
});

test('twenty wrong tries lock an address for a day', async () => {
  const email = await newPrincipal();
  for (let round = 0; round < 4; round += 1) {
    await ask(email);
    await guessWrong(email, 5);
  }
  await assertRefused(verify(email, await mailedCode(email)), 429, /tomorrow/);
  await ageCodes(email, '25 hours');
  assert.equal((await verify(email, await mailedCode(email))).status, 200);
});

test('neither a code nor a token is stored as it is', async () => {
  const { token } = await signIn(await newPrincipal());
  const stored = await db.rows(sql`
    SELECT code_hash AS hash FROM sign_in_codes UNION ALL SELECT token_hash FROM sessions`);
  const secrets = [codeIn(mail.at(-1)), token, Buffer.from(token, 'base64url')];
  assert.ok(stored.length >= 2);
  assert.ok(stored.every(({ hash }) => secrets.every((secret) => !hash.includes(secret))));
});

test('a session ends after 30 idle days, counted from its last use', async () => {
  const phone = await signIn(await newPrincipal());
  const { uid } = await phone.get('/me');
  for (const [idle, status] of [
    ['29 days', 200],
    ['29 days', 200],
    ['30 days 2 hours', 401],
  ]) {
    await db.rows(
      sql`UPDATE sessions SET last_used_at = last_used_at - ${idle}::interval WHERE user_id = ${uid}`,
    );
    assert.equal((await phone.send('GET', '/me')).status, status);
  }
});

for (const [what, end] of [
  ['sign-out', (phone) => phone.post('/auth/sign-out')],
  ['deactivation', (phone, email) => listStaff(email, 'no')],
]) {
  test(`${what} ends the session and drops its push token`, async () => {
    const email = await newPrincipal();
    const phone = await signIn(email);
    assertLike(await phone.put('/me/push-token', { token: what, platform: 'ios' }), {
      pushToken: what,
    });
    await end(phone, email);
    await assertRefused(phone.send('GET', '/me'), 401);
    assert.deepEqual(await db.rows(sql`SELECT FROM sessions WHERE push_token = ${what}`), []);
  });
}

test('a phone’s push token moves to whoever registered it last', async () => {
  const push = { token: 'shared-phone', platform: 'android' };
  await school.principal.put('/me/push-token', push);
  assertLike(await school.coach.put('/me/push-token', push), { pushToken: 'shared-phone' });
  assertLike(await school.principal.get('/me'), { pushToken: null });
});

test('nothing that a user typed becomes a header or markup in the mail', async () => {
  const email = await newPrincipal();
  const sentBefore = mail.length;
  for (const typed of [
    `${email}\r\nBcc: b@example.org`,
    `${email}, b@example.org`,
    `B <${email}>`,
  ]) {
    await assertRefused(ask(typed), 422, /email address/);
  }
  await ask(email);
  assertLike(mail.slice(sentBefore), [{ to: email, html: undefined, text: /^[^<]+$/ }]);
});
