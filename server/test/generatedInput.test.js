import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertLike } from './support/checks.js';
import { fieldsOf, ROUTES } from './support/routes.js';
import { addSchool, openServer } from './support/school.js';

const server = await openServer();
const school = await addSchool(server);
const description = await school.principal.get('/openapi.json');

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const cursorAt = (key) => Buffer.from(JSON.stringify([key, NIL_ID])).toString('base64url');

// Values that pass a loose check and then fail in PostgreSQL. Every field gets all of them.
const AWKWARD = [
  ...[null, '', -1, 2 ** 31, 'a\0b', '\ud800', 'x'.repeat(20_000), 'constructor', NIL_ID],
  ...[[], [NIL_ID], ['\0'], { '\0': '\0' }],
  ...['0000-01-01', '2027-02-30', '0000-01-01T00:00:00Z', '1900-01-01T00:00:00+23:59'],
  ...['\0', '0000-01-01T00:00:00Z', `2027-01-01T00:00:00.${'0'.repeat(300)}Z`].map(cursorAt),
];
const generated = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));

/** Every place in a request that can hold a value, as a path of keys. */
function placesIn(route, { id, body }) {
  const fields = fieldsOf(route, description);
  const insideList = (name) =>
    Array.isArray(body?.[name]) && typeof body[name][0] === 'object'
      ? Object.keys(body[name][0]).map((key) => ['body', name, 0, key])
      : [];
  return [
    ...(id ? [['id']] : []),
    ...(route.method === 'GET' ? [['query', 'unknown']] : [['body']]),
    ...fields.query.map((name) => ['query', name]),
    ...(body?.file ? ['id', 'file'] : fields.body).flatMap((name) => [
      ['body', name],
      ...insideList(name),
    ]),
  ];
}

function replaced(whole, [key, ...deeper], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [key]: replaced(whole?.[key], deeper, value) });
}

function spoiled(request, place, value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  if (place[0] === 'id') return { ...request, id: encodeURIComponent(text.toWellFormed()) };
  if (place.length === 1) return { ...request, body: typeof value === 'object' ? value : text };
  return replaced(request, place, place[0] === 'query' || request.body?.file ? text : value);
}

ROUTES.forEach((route, routeIndex) => {
  test(`${route.name} never fails on generated input`, async () => {
    let caller, request;
    async function prepare() {
      caller = await school.signIn(route.roles[0]);
      request = await route.prepare(school, caller);
    }
    await prepare();
    for (const [index, place] of placesIn(route, request).entries()) {
      const seed = routeIndex * 100 + index;
      for (const value of [...AWKWARD, ...fc.sample(generated, { seed, numRuns: 6 })]) {
        const { status, body } = await route.send(caller, spoiled(request, place, value));
        assert.ok(
          status < 500,
          `${place.join('.')} = ${JSON.stringify(value)}: ${server.log.at(-1)}`,
        );
        if (status !== 200)
          assertLike(
            { status, ...body },
            { status: /^(401|404|409|422)$/, code: /\w/, message: /\w/ },
          );
        // A write that went through may have used up its record or its session.
        else if (route.method !== 'GET') await prepare();
      }
    }
  });
});
