import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { ROLES } from '@transom/domain/roles';
import { RIVERBEND } from '../../dev/workedExample.js';
import { addEnvironment } from '../admin/environments.js';
import { assertRefused, pluck } from './support/checks.js';
import { add } from './support/records.js';
import { fieldsOf, OPEN, ROUTES, SIGNED_IN } from './support/routes.js';
import { addSchool, itemsOf, openServer } from './support/school.js';

const registered = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => void registered.push(`${method} ${url}`)),
);

const server = await openServer();
// The staff belong to the first two schools, and not to the third.
const [school, sibling] = [await addSchool(server), await addSchool(server)];
await addEnvironment(server.db, { id: 'foreign', ...RIVERBEND });
const description = await school.principal.get('/openapi.json');

const within = (environmentId, { headers }) =>
  server.withHeaders({ ...headers, 'x-environment': environmentId });

test('every route has a row in the table of routes', () => {
  const routes = registered.filter((name) => !/^(HEAD|OPTIONS) /.test(name));
  assert.deepEqual(routes.sort(), pluck(ROUTES, 'name').sort());
});

function expectedStatuses({ roles }, role, request) {
  if (roles === OPEN) return { signedOut: 200 };
  if (roles === SIGNED_IN) return { signedOut: 401, madeUpToken: 401, noSchool: 200 };
  const refused = { signedOut: 401, madeUpToken: 401, noSchool: 422, foreign: 403 };
  if (!roles.includes(role)) return { ...refused, sibling: 403, own: 403 };
  const namesARecord = /[\da-f-]{36}/.test(JSON.stringify(request));
  return { ...refused, sibling: namesARecord ? 404 : 200, own: 200 };
}

for (const route of ROUTES) {
  test(`${route.name} as every role, signed out and from other schools`, async () => {
    for (const role of ROLES) {
      const own = await school.signIn(role);
      const callers = {
        signedOut: server.withHeaders({ 'x-environment': school.id }),
        madeUpToken: server.withHeaders({ ...own.headers, authorization: 'Bearer made-up' }),
        noSchool: server.withHeaders({ authorization: own.headers.authorization }),
        foreign: within('foreign', own),
        sibling: within(sibling.id, own),
        own,
      };
      const request = await route.prepare(school, own);
      for (const [from, status] of Object.entries(expectedStatuses(route, role, request))) {
        const answer = await route.send(callers[from], request);
        assert.deepEqual({ role, from, status: answer.status }, { role, from, status });
      }
    }
  });
}

test('another school’s id in any filter or field is not found', async () => {
  const { id: observationId } = await add(sibling, 'observations');
  const { Fall: periodId } = await sibling.idsBy('name', '/periods');
  const attachmentIds = [(await add(sibling, 'attachments')).id];
  const theirs = {
    ...{ classroomId: sibling.rooms.Maple, studentId: sibling.children['0106'] },
    ...{ periodId, from: periodId, to: periodId, observationId, parentId: observationId },
    ...{
      attachmentIds,
      addAttachmentIds: attachmentIds,
      focusId: (await add(sibling, 'focuses')).id,
    },
  };
  const answers = [];
  for (const route of ROUTES) {
    const caller = await school.signIn(route.roles[0]);
    for (const [part, names] of Object.entries(fieldsOf(route, description))) {
      for (const name of names.filter((one) => one in theirs || /Ids?$/.test(one))) {
        const request = await route.prepare(school, caller);
        const { status } = await route.send(caller, {
          ...request,
          [part]: { ...request[part], [name]: theirs[name] },
        });
        answers.push({ route: route.name, name, status });
      }
    }
  }
  assert.ok(answers.length > 30);
  assert.deepEqual(
    answers.filter(({ status }) => status !== 404),
    [],
  );
});

test('no list shows the records of another school', async () => {
  for (const route of ROUTES) await route.prepare(school, school.principal);
  const lists = ROUTES.filter(({ name }) => registered.includes(`${name}/:id`));
  for (const { path } of lists.filter((list) => list.path !== '/questions')) {
    const idsIn = async ({ principal }) =>
      pluck(await itemsOf(principal, `${path}?limit=200`), 'id');
    const [ours, theirs] = [await idsIn(school), await idsIn(sibling)];
    assert.ok(ours.length > 0 && !ours.some((id) => theirs.includes(id)), path);
  }
});

test('a teacher reaches only the children who are in their own rooms today', async () => {
  const { cedarTeacher, mapleTeacher, children } = school;
  const aboutMaple = ROUTES.filter(
    ({ name, roles }) => roles.includes('teacher') && /:id|POST \/(requests|absences)/.test(name),
  );
  for (const route of aboutMaple) {
    await assertRefused(route.send(cedarTeacher, await route.prepare(school, mapleTeacher)), 404);
  }
  for (const list of ['/requests', '/absences', '/recommendations']) {
    assert.deepEqual(await itemsOf(cedarTeacher, list), []);
  }
  assert.deepEqual(
    pluck(await itemsOf(cedarTeacher, '/students'), 'classroomName'),
    Array(5).fill('Cedar'),
  );
  await assertRefused(cedarTeacher.send('GET', `/students/${children['0206']}`), 404);
});
