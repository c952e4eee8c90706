import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { databaseUrl } from '../../dev/postgres.js';
import { LOGINS } from '../../dev/workedExample.js';
import { openDatabase } from '../db/database.js';
import { raw, sql } from '../db/sql.js';
import {
  assertLike,
  assertRefused,
  countStatuses,
  eventually,
  pluck,
  times,
} from './support/checks.js';
import { codeIn, openMailbox } from './support/mailbox.js';
import { photoForm } from './support/photos.js';
import { settingsFor, SIGNED_OUT, spawnServer } from './support/processes.js';
import { add } from './support/records.js';
import { addSchool, openServer } from './support/school.js';

const mailbox = await openMailbox();
const inProcess = await openServer();
const { db } = inProcess;
const school = await addSchool(inProcess);
const { principal, coach } = school;

const start = (t) => spawnServer(t, { ...settingsFor(inProcess, mailbox), PGAPPNAME: 'spawned' });

// A shared note is three rows: itself, a notification and, last, a history entry.
const newNote = () => ({
  id: randomUUID(),
  title: 'Family call',
  visibility: 'shared',
  sharedWith: [coach.uid],
});
const write = (server, note) => server.send(principal, 'POST', '/notes', note);
const [WHOLE, NOTHING] = [1, 0].map((count) => ({
  notes: count,
  notifications: count,
  changes: count,
}));
const rowsOf = ({ id }) =>
  db.row(sql`
    SELECT (SELECT count(*) FROM notes WHERE id = ${id}) AS notes,
      (SELECT count(*) FROM notifications WHERE note_id = ${id}) AS notifications,
      (SELECT count(*) FROM changes WHERE note_id = ${id}) AS changes`);

const OWN_CONNECTIONS = sql`pg_stat_activity WHERE datname = current_database()`;

/** Holds `request` at a lock in the middle of its transaction while `fault` strikes. */
async function interrupt(request, fault, lock = sql`LOCK TABLE changes`) {
  let answer;
  await db.transaction(async (tx) => {
    await tx.rows(lock);
    answer = request().catch(() => ({ status: 'no answer' }));
    await eventually(() =>
      db.row(sql`SELECT FROM ${OWN_CONNECTIONS} AND wait_event_type = 'Lock'`),
    );
    await fault?.(tx);
  });
  return answer;
}

test('a server killed in the middle of writes loses none it answered and halves none', async (t) => {
  const server = await start(t);
  const [answered, cutOff] = [await times(10, newNote), await times(10, newNote)];
  const writeAll = (to, notes) => Promise.all(notes.map((note) => write(to, note)));
  assert.deepEqual(countStatuses(await writeAll(server, answered)), { 200: 10 });
  const kill = () => server.child.kill('SIGKILL') && server.ended;
  assertLike(await interrupt(() => writeAll(server, cutOff), kill), { status: 'no answer' });
  for (const note of answered) assert.deepEqual(await rowsOf(note), WHOLE);
  for (const note of cutOff) assert.deepEqual(await rowsOf(note), NOTHING);

  const all = [...answered, ...cutOff];
  assert.deepEqual(countStatuses(await writeAll(await start(t), all)), { 200: 20 });
  for (const note of all) assert.deepEqual(await rowsOf(note), WHOLE);
});

test('a server cut off from its database says so, and recovers by itself', async (t) => {
  const server = await start(t);
  const { name } = await db.row(sql`SELECT current_database() AS name`);
  const outside = openDatabase(databaseUrl('postgres'));
  t.after(outside.close);
  const allowConnections = (allowed) =>
    outside.rows(sql`ALTER DATABASE ${raw(`${name} ALLOW_CONNECTIONS ${allowed}`)}`);

  const note = newNote();
  const outage = async (tx) => {
    await allowConnections(false);
    try {
      const spawned = sql`${OWN_CONNECTIONS} AND application_name = 'spawned'`;
      await tx.rows(sql`SELECT pg_terminate_backend(pid) FROM ${spawned}`);
      await eventually(async () => !(await db.row(sql`SELECT FROM ${spawned}`)));
      for (const path of ['/health', '/dashboard', '/health']) {
        await assertRefused(server.send(principal, 'GET', path), 503, /database/);
      }
    } finally {
      await allowConnections(true);
    }
  };
  await assertRefused(
    interrupt(() => write(server, note), outage),
    503,
    /database/,
  );
  assert.deepEqual(await rowsOf(note), NOTHING);
  await eventually(() => server.output().includes('can’t reach its database'));

  assertLike(await write(server, note), { status: 200 });
  assertLike(await server.send(principal, 'GET', '/dashboard'), { status: 200 });
  assert.deepEqual(await rowsOf(note), WHOLE);
});

test('with SMTP down only the log tells, and mail flows again when it is back', async (t) => {
  const server = await start(t);
  const ask = async (email) =>
    (await server.send(SIGNED_OUT, 'POST', '/auth/code', { email })).body;
  await mailbox.stop();
  const whileDown = [await ask(LOGINS.coach), await ask('nobody@example.org')];
  await eventually(() => server.output().includes('could not be mailed. Check SMTP_URL'));
  assert.doesNotMatch(server.output(), /@example\.org/);

  await mailbox.start();
  const whileUp = await ask(LOGINS.coach);
  assert.deepEqual(whileDown, [whileUp, whileUp]);
  assertLike(await mailbox.next(), { to: { text: LOGINS.coach } });
});

test('two servers on one database behave as one', async (t) => {
  const servers = await times(2, () => start(t));
  const onBoth = (count, ...request) => times(count, (n) => servers[n % 2].send(...request));
  const statuses = async (...sent) => countStatuses(await onBoth(...sent));

  const email = LOGINS.secondPrincipal;
  await onBoth(1, SIGNED_OUT, 'POST', '/auth/code', { email });
  const code = codeIn(await mailbox.next());
  assert.deepEqual(await statuses(2, SIGNED_OUT, 'POST', '/auth/verify', { email, code }), {
    200: 1,
    401: 1,
  });
  const stranger = { email: 'stranger@example.org' };
  assert.deepEqual(await statuses(8, SIGNED_OUT, 'POST', '/auth/code', stranger), {
    200: 5,
    429: 3,
  });

  const note = newNote();
  assert.deepEqual(await statuses(6, principal, 'POST', '/notes', note), { 200: 6 });
  assert.deepEqual(await rowsOf(note), WHOLE);
  const { path } = await add(school, 'requests');
  assert.deepEqual(await statuses(6, principal, 'POST', `${path}/approve`), { 200: 1, 409: 5 });

  const sizesOfMaple = async () =>
    pluck(await onBoth(2, principal, 'GET', '/dashboard'), 'body').map(
      ({ classrooms }) => classrooms.find(({ name }) => name === 'Maple').enrolled,
    );
  const [size] = await sizesOfMaple();
  await school.addChild();
  assert.deepEqual(await sizesOfMaple(), [size + 1, size + 1]);
});

test('SIGTERM finishes the request in flight, then ends the process', async (t) => {
  const server = await start(t);
  const note = newNote();
  async function terminate() {
    server.child.kill('SIGTERM');
    await eventually(() =>
      server.send(SIGNED_OUT, 'GET', '/config').then(
        () => false,
        () => true,
      ),
    );
  }
  const { status, headers } = await interrupt(() => write(server, note), terminate);
  assert.equal(status, 200);
  // A connection left open would keep the process waiting for the client to hang up.
  assert.equal(headers.get('connection'), 'close');
  assert.deepEqual(await server.ended, [0, null]);
  assert.deepEqual(await rowsOf(note), WHOLE);
});

test('an upload over the limit gets its answer on a real connection', async (t) => {
  const server = await start(t);
  const form = photoForm({ file: Buffer.alloc(11 * 1024 * 1024) });
  await assertRefused(server.send(principal, 'POST', '/attachments', form), 413, /10 MB/);
  assertLike(await write(server, newNote()), { status: 200 });
});

test('a write about a child who is erased at that moment is a 404', async () => {
  const studentId = await school.addChild();
  const request = () => principal.send('POST', '/notes', { ...newNote(), studentId });
  await assertRefused(
    interrupt(request, null, sql`DELETE FROM students WHERE id = ${studentId}`),
    404,
  );
});
