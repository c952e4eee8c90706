import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setMinVersion } from '../admin/minVersion.js';
import { assertLike, assertRefused, countStatuses, times } from './support/checks.js';
import { OPEN, ROUTES, SIGNED_IN } from './support/routes.js';
import { addSchool, openServer, setClock } from './support/school.js';

const RATE_LIMIT = 40;
const SCRIPT = `entry-${'0a'.repeat(16)}.js`;

const webRoot = await mkdtemp(join(tmpdir(), 'transom-web-'));
after(() => rm(webRoot, { recursive: true }));
for (const file of ['index.html', SCRIPT]) await writeFile(join(webRoot, file), file);

const server = await openServer({ rateLimitPerMinute: RATE_LIMIT, webRoot });
const { principal, coach, mapleTeacher } = await addSchool(server);
const signedOut = server.withHeaders({});

test('/openapi.json describes every route, its input and who may call it', async () => {
  const { openapi, paths } = await signedOut.get('/openapi.json');
  assert.match(openapi, /^3\./);
  for (const { method, path, roles } of ROUTES) {
    assertLike(paths[path.replace(':id', '{id}')][method.toLowerCase()], {
      summary: /\w/,
      security: roles === OPEN ? [] : [{ session: [] }],
      description: [OPEN, SIGNED_IN].includes(roles) ? undefined : `Roles: ${roles.join(', ')}`,
    });
  }
  assertLike(paths['/visits'].post.requestBody.content['application/json'].schema, {
    required: ['studentId', 'scheduledAt'],
    properties: { studentId: { type: 'string' }, scheduledAt: { format: 'date-time' } },
  });
});

test('/openapi.json describes a photo upload and the form of a refusal', async () => {
  const { paths, components } = await signedOut.get('/openapi.json');
  const { requestBody, responses } = paths['/attachments'].post;
  assertLike(requestBody.content['multipart/form-data'].schema, {
    required: ['file'],
    properties: { id: { type: 'string' }, file: { format: 'binary' } },
  });
  assertLike(responses, { 200: {}, default: { $ref: '#/components/responses/Refusal' } });
  assertLike(components.responses.Refusal.content['application/json'].schema, {
    required: ['code', 'message'],
  });
});

test('/config gives the minimum version that the back office set', async () => {
  assertLike(await signedOut.get('/config'), { minVersion: '0.0.0' });
  const iosUrl = 'https://example.org/store';
  await setMinVersion(server.db, { version: '1.10.0', iosUrl });
  assertLike(await signedOut.get('/config'), { minVersion: '1.10.0', iosUrl });
});

test('a request that can’t be read is refused in the usual form', async () => {
  const asJson = server.withHeaders({ ...principal.headers, 'content-type': 'application/json' });
  await assertRefused(asJson.send('POST', '/notes', '{"title":'), 422, /JSON/);
  await assertRefused(asJson.send('POST', '/notes', '{"__proto__":{}}'), 422);
  await assertRefused(asJson.send('POST', '/notes', { body: 'x'.repeat(262_144) }), 413, /256 kB/);
  await assertRefused(asJson.send('POST', '/requests', ''), 422, /^studentId/);
  await assertRefused(asJson.send('GET', `/notes?search=${'x'.repeat(201)}`), 422, /at most 200/);
  await assertRefused(asJson.send('GET', '/notes/%zz'), 422);
  await assertRefused(asJson.send('GET', '/nowhere'), 404);
  assert.deepEqual(await asJson.post('/notifications/read', ''), { unread: 0 });
});

test('a browser on another origin may call, and may not keep the answers', async () => {
  const asking = {
    origin: 'http://localhost:8081',
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'x-environment',
  };
  assertLike((await server.withHeaders(asking).send('OPTIONS', '/notes/any')).headers, {
    'access-control-allow-methods': /PATCH/,
    'access-control-allow-headers': 'x-environment',
  });
  assertLike((await principal.send('GET', '/students')).headers, { 'cache-control': 'no-store' });
});

test('the rate limit counts each user apart, their refused requests included', async (t) => {
  setClock(t);
  const flood = async (caller) =>
    countStatuses(await times(RATE_LIMIT + 2, () => caller.send('GET', '/colleagues')));
  assert.deepEqual(await flood(coach), { 200: RATE_LIMIT, 429: 2 });
  assert.deepEqual(await flood(mapleTeacher), { 403: RATE_LIMIT, 429: 2 });
  await assertRefused(coach.send('GET', '/me'), 429, /Try again in/);
  assert.equal((await principal.send('GET', '/me')).status, 200);
});

test('the web build is served under /app/, a screen’s address included', async () => {
  const browser = server.withHeaders({ accept: 'text/html' });
  for (const path of ['/', '/app']) {
    assertLike(await browser.send('GET', path), { headers: { location: '/app/' } });
  }
  assert.equal(String(await browser.get('/app/classrooms/maple')), 'index.html');
  assertLike(await browser.send('GET', '/app/'), { headers: { 'cache-control': 'no-cache' } });
  assertLike(await signedOut.send('GET', `/app/${SCRIPT}`), {
    headers: { 'cache-control': /immutable/ },
  });
  assertLike(await signedOut.send('GET', '/app/missing.js'), { status: 404 });
});
