import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PUSH_TEXT } from '@transom/domain/notifications';
import { LOGINS } from '../../dev/workedExample.js';
import { assertLike, assertRefused, pluck, times } from './support/checks.js';
import { add } from './support/records.js';
import { addSchool, itemsOf, openServer } from './support/school.js';

const server = await openServer();

const PRINCIPALS = ['principal', 'secondPrincipal'];
const COACHES = ['coach', 'coachManager'];

/** Checks that exactly `recipients` have one unread notification, like `news`, and reads it. */
async function assertTold(school, recipients, news) {
  const [unread, expected] = [{}, {}];
  for (const who of Object.keys(LOGINS)) {
    unread[who] = (await itemsOf(school[who], '/notifications')).filter(({ read }) => !read);
    expected[who] = recipients.includes(who) ? [news] : [];
    await school[who].post('/notifications/read');
  }
  assertLike(unread, expected);
  assert.ok(PUSH_TEXT[news.kind]);
  for (const who of recipients) {
    assert.equal((await school[who].send('GET', news.targetPath)).status, 200);
  }
}

/** A school whose feeds are all read. */
async function quietSchool() {
  const school = await addSchool(server);
  for (const who of PRINCIPALS) await school[who].post('/notifications/read');
  const told = (recipients, kind, targetPath, body = /Mateo Ruiz/) =>
    assertTold(school, recipients, { kind, targetPath, body });
  return { ...school, school, told, studentId: school.children['0106'] };
}

test('principals hear of an import’s validation counts', async () => {
  await assertTold(await addSchool(server), PRINCIPALS, {
    kind: 'validation',
    targetPath: '/periods',
    body: /^Results imported for Fall and Winter\. Of 26 children/,
  });
});

test('an import’s counts are the periods screen’s, whatever retests and leavers it holds', async () => {
  const { school, told, principal } = await quietSchool();
  await school.import(
    'results',
    'student_id,period,date,validation',
    '0101,Spring,2027-04-13,invalid',
    '0101,Spring,2027-04-14,validated',
    '0101,Spring,2027-04-15,validated',
    '0102,Spring,2027-04-14,pending',
    '0114,Spring,2027-04-14,validated',
  );
  const { counts } = (await principal.get('/periods')).items.at(-1);
  assert.deepEqual(counts, { validated: 1, pending: 1, invalid: 0, notAssessed: 24 });
  await told(
    PRINCIPALS,
    'validation',
    '/periods',
    'Results imported for Spring. Of 26 children on the roster, Spring has 1 validated, 1 pending, 0 invalid and 24 not assessed.',
  );
});

test('a request, its reminder and its decision each reach the right people', async () => {
  const { school, told, principal, mapleTeacher, studentId } = await quietSchool();
  const first = await add(school, 'requests', { studentId });
  await told(PRINCIPALS, 'request', first.path);
  await mapleTeacher.post(`${first.path}/remind`);
  await told(PRINCIPALS, 'reminder', first.path);
  await principal.post(`${first.path}/decline`, { reason: 'Too soon' });
  await told(['mapleTeacher'], 'decline', first.path);

  const second = await add(school, 'requests', { studentId });
  await told(PRINCIPALS, 'request', second.path);
  await principal.post(`${second.path}/approve`);
  await told([...COACHES, 'mapleTeacher'], 'approval', second.path);
});

test('nobody hears of their own action', async () => {
  const { school, told, principal, studentId } = await quietSchool();
  const { path } = await add(school, 'requests', { studentId }, principal);
  await told(['secondPrincipal'], 'request', path);
  await principal.post(`${path}/approve`);
  await told(COACHES, 'approval', path);
});

test('principals follow a coach’s work, and coaches an enrolled child’s absences', async () => {
  const { school, told, coach, studentId } = await quietSchool();
  const child = `/students/${studentId}`;
  await add(school, 'absences', { studentId, date: '2026-12-01' });
  await told(PRINCIPALS, 'absence', child);
  await coach.post(`${child}/enroll`);
  await told(PRINCIPALS, 'enrollment', child);
  await add(school, 'absences', { studentId, date: '2026-12-02' });
  await told([...PRINCIPALS, ...COACHES], 'absence', child);
  await add(school, 'visits');
  await told(PRINCIPALS, 'visit', child);
  const { path } = await add(school, 'recommendations');
  await coach.post(`${path}/share`);
  await told(PRINCIPALS, 'recommendation', path);
});

test('a comment reaches the thread’s author, responders and earlier commenters', async () => {
  const { school, told, principal, secondPrincipal } = await quietSchool();
  const { id: parentId, path } = await add(school, 'observations');
  const thread = { parentType: 'observation', parentId };
  await add(school, 'comments', thread);
  await told(['principal'], 'comment', path, /Priya Raman.*Maple/);
  await secondPrincipal.post(`${path}/responses`, { text: 'Seen it too' });
  await add(school, 'comments', thread, principal);
  await told(['secondPrincipal', 'coach'], 'comment', path, /Dana Whitfield/);
  const { parentId: walkthroughId } = await add(school, 'comments');
  await told(['principal'], 'comment', `/walkthroughs/${walkthroughId}`, /walkthrough/);
});

test('a shared note reaches each new recipient', async () => {
  const { school, told, principal, coach, coachManager } = await quietSchool();
  const { path } = await add(school, 'notes', { visibility: 'shared', sharedWith: [coach.uid] });
  await told(['coach'], 'note', path, /Family call/);
  await principal.post(`${path}/share`, { uids: [coach.uid, coachManager.uid] });
  await told(['coachManager'], 'note', path, /Family call/);
});

test('a feed and its read state belong to one user in one school', async () => {
  const other = await addSchool(server);
  const { school, principal, secondPrincipal } = await quietSchool();
  await times(3, () => add(school, 'visits'));
  const [{ id }] = await itemsOf(principal, '/notifications');
  await assertRefused(secondPrincipal.send('GET', `/notifications/${id}`), 404);
  assert.deepEqual(await secondPrincipal.post('/notifications/read', { ids: [id] }), { unread: 3 });
  assert.deepEqual(await principal.post('/notifications/read', { ids: [] }), { unread: 3 });
  assert.deepEqual(await principal.post('/notifications/read', { ids: [id] }), { unread: 2 });
  assert.deepEqual(pluck(await itemsOf(principal, '/notifications?limit=2'), 'read'), [
    true,
    false,
  ]);
  assert.deepEqual(await principal.post('/notifications/read', {}), { unread: 0 });
  assertLike(await other.principal.get('/notifications'), { unread: 1 });
});
