import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertLike, assertRefused, countStatuses, pluck, times } from './support/checks.js';
import { add, tryToAdd } from './support/records.js';
import { addSchool, historyOf, hoursFromNow, itemsOf, openServer } from './support/school.js';

const server = await openServer();

/** A school where Maple's teacher has asked for help with Mateo. */
async function schoolWithRequest() {
  const school = await addSchool(server);
  const studentId = school.children['0106'];
  const { path } = await add(school, 'requests', { studentId });
  return { ...school, school, studentId, child: `/students/${studentId}`, request: path };
}

test('a principal sees who asked and the child’s background, which a teacher doesn’t', async () => {
  const { school, principal, mapleTeacher, request } = await schoolWithRequest();
  await add(school, 'incidents');
  assertLike(await mapleTeacher.post(`${request}/remind`), {
    state: 'pending',
    incidents: undefined,
  });
  assertLike(await principal.get(request), {
    requesterUid: mapleTeacher.uid,
    reason: 'Hard mornings',
    reminderAt: /Z$/,
    student: { brainScore: 31, consultationStatus: 'requested' },
    incidents: [{ type: 'Hitting' }],
    recentIncidentCount: 1,
  });
  assertLike(await historyOf(principal, request), [
    { fields: ['reminderAt'], uid: mapleTeacher.uid },
  ]);
});

test('approval enrolls the child, and a second decision is told who made the first', async () => {
  const { principal, secondPrincipal, mapleTeacher, studentId, request } =
    await schoolWithRequest();
  assertLike(await principal.post(`${request}/approve`), { state: 'approved' });
  assertLike(await itemsOf(principal, '/consultations'), [{ studentId, status: 'enrolled' }]);
  assertLike(await itemsOf(principal, '/students?consultationStatus=enrolled'), [
    { id: studentId },
  ]);
  assert.deepEqual(await itemsOf(principal, '/requests?state=pending'), []);
  const decline = secondPrincipal.send('POST', `${request}/decline`, { reason: 'Too soon' });
  await assertRefused(decline, 409, /Dana Whitfield already approved/);
  await assertRefused(mapleTeacher.send('POST', `${request}/remind`), 409);
});

test('a decline needs five characters after trimming, and leaves room to ask again', async () => {
  const { school, principal, studentId, child, request } = await schoolWithRequest();
  for (const body of [undefined, {}, { reason: '' }, { reason: '  busy    ' }]) {
    await assertRefused(principal.send('POST', `${request}/decline`, body), 422, /at least 5/);
  }
  assertLike(await principal.post(`${request}/decline`, { reason: ' Moved ' }), {
    state: 'declined',
    declineReason: 'Moved',
  });
  assertLike(await principal.get(child), { consultationStatus: 'declined' });
  assertLike(await historyOf(principal, request), [{ fields: ['state', 'declineReason'] }]);
  await add(school, 'requests', { studentId }, principal);
  assertLike(await principal.get(`${child}/profile`), { request: { state: 'pending' } });
});

for (const actions of [
  ['approve', 'decline'],
  ['decline', 'approve'],
]) {
  test(`twenty at once, to ${actions.join(' or ')}, give one decision told once`, async () => {
    const { school, principal, secondPrincipal, child, request } = await schoolWithRequest();
    const answers = await times(20, (n) =>
      (n < 10 ? principal : secondPrincipal).send('POST', `${request}/${actions[n % 2]}`, {
        reason: 'Too soon',
      }),
    );
    assert.deepEqual(countStatuses(answers), { 200: 1, 409: 19 });

    const { state } = answers.find(({ status }) => status === 200).body;
    const told = async (who) => pluck(await itemsOf(school[who], '/notifications'), 'kind');
    const outcome = {
      status: (await principal.get(child)).consultationStatus,
      cases: (await itemsOf(principal, '/consultations')).length,
      teacher: await told('mapleTeacher'),
      coach: await told('coach'),
    };
    const outcomes = {
      approved: { status: 'enrolled', cases: 1, teacher: ['approval'], coach: ['approval'] },
      declined: { status: 'declined', cases: 0, teacher: ['decline'], coach: [] },
    };
    assert.deepEqual(outcome, outcomes[state]);
    assert.equal((await historyOf(principal, request)).length, 1);
  });
}

test('a child has one open case', async () => {
  const school = await addSchool(server);
  const studentId = school.children['0106'];
  const ask = () => tryToAdd(school, 'requests', { studentId });
  const enroll = () => school.coach.send('POST', `/students/${studentId}/enroll`);
  assert.deepEqual(countStatuses(await times(4, ask)), { 200: 1, 409: 3 });
  assert.deepEqual(countStatuses(await times(4, enroll)), { 200: 1, 409: 3 });
  await assertRefused(ask(), 409, /already enrolled/);
});

test('a coach’s own enrollment settles the pending request', async () => {
  const { principal, coach, child } = await schoolWithRequest();
  assertLike(await coach.post(`${child}/enroll`), { consultationStatus: 'enrolled' });
  assertLike(await principal.get(`${child}/profile`), {
    request: { state: 'approved', decidedByName: 'Priya Raman' },
    consultation: { coachUid: coach.uid },
  });
});

test('a case shows its coach and next visit, and closing it cancels those to come', async () => {
  const { school, principal, coach, child, request } = await schoolWithRequest();
  await principal.post(`${request}/approve`);
  const [past, cancelled, next] = await Promise.all(
    [-48, 24, 72].map((hours) => add(school, 'visits', { scheduledAt: hoursFromNow(hours) })),
  );
  await coach.patch(past.path, { status: 'done' });
  await coach.patch(cancelled.path, { status: 'cancelled' });
  assertLike(await itemsOf(principal, '/consultations'), [
    { coachName: 'Priya Raman', nextVisitAt: next.scheduledAt },
  ]);

  assertLike(await coach.post(`${child}/close-consultation`), { consultationStatus: 'closed' });
  await assertRefused(coach.send('POST', `${child}/close-consultation`), 409);
  assertLike(await principal.get(`${child}/profile`), {
    consultation: null,
    visits: [{ status: 'cancelled' }, { status: 'cancelled' }, { status: 'done' }],
  });
  assertLike(await historyOf(principal, next.path), [{ fields: ['status'], uid: coach.uid }]);
});

test('pending requests are listed by longest wait, and the history newest first', async () => {
  const fresh = await addSchool(server);
  const ids = [];
  for (const number of ['0101', '0102']) {
    ids.push((await add(fresh, 'requests', { studentId: fresh.children[number] })).id);
  }
  const listed = async (path) => (await itemsOf(fresh.principal, path)).map(({ id }) => id);
  assert.deepEqual(await listed('/requests?state=pending'), ids);
  assert.deepEqual(await listed('/requests'), ids.toReversed());
});
