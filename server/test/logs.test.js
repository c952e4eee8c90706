import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../db/sql.js';
import { assertLike } from './support/checks.js';
import { NOTE_TEXT } from './support/records.js';
import { ROUTES } from './support/routes.js';
import { addSchool, openServer } from './support/school.js';

const server = await openServer();
const school = await addSchool(server);

test('a failure on any route is logged with no token, code, address, name or note text', async (t) => {
  const { rows } = server.db;
  for (const route of ROUTES.filter(({ path }) => path !== '/openapi.json')) {
    const caller = await school.signIn(route.roles[0]);
    const request = await route.prepare(school, caller);
    const { email = 'principal@example.org', code = '493817' } = request.body ?? {};
    const secrets = [caller.token, email, code, 'Mateo', NOTE_TEXT.split(' ').at(-1)];

    // PostgreSQL quotes the value that it fails on. The second line is shaped like a stack frame.
    const typed = `${secrets}\n    at snack, Mateo cried until 10:15:30\n`;
    const fail = () => rows(sql`SELECT ${typed}::integer`);
    for (const method of ['row', 'rows', 'transaction']) t.mock.method(server.db, method, fail);
    const { status, body } = await route.send(caller, request);
    t.mock.restoreAll();

    const written = server.log.splice(0).join('');
    assert.equal(status, 500);
    assertLike(JSON.parse(written), {
      req: { route: route.path },
      err: { code: '22P02', stack: /database\.js/ },
    });
    const { time, pid, ...entry } = JSON.parse(written);
    const leaked = secrets.filter((secret) => JSON.stringify([entry, body]).includes(secret));
    assert.deepEqual(leaked, []);
  }
});

test('answers and refusals are not logged at all', async () => {
  for (const route of ROUTES) {
    for (const role of ['principal', 'teacher']) {
      const caller = await school.signIn(role);
      await route.send(caller, await route.prepare(school, caller));
    }
  }
  assert.deepEqual(server.log, []);
});
