import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, pluck, times } from './support/checks.js';
import { add } from './support/records.js';
import { addSchool, hoursFromNow, itemsOf, openServer } from './support/school.js';

const server = await openServer();
const school = await addSchool(server);
const { principal, coach } = school;

/** Every item of a list, two at a time. */
async function walk(list, betweenPages = () => {}) {
  const items = [];
  let page = {};
  do {
    page = await principal.get(`${list}&limit=2${page.next ? `&cursor=${page.next}` : ''}`);
    assert.ok(page.items.length <= 2, `${list} ignores its limit.`);
    items.push(...page.items);
    await betweenPages();
  } while (page.next);
  return items;
}

test('every list gives each item once and in order, ties included', async (t) => {
  // Namesakes and a shared instant put ties on the edges of pages.
  const at = hoursFromNow(-1);
  const note = await add(school, 'notes');
  await times(2, () => addSchool(server));
  await times(5, async (n) => {
    const given = { studentId: await school.addChild(), at, observedAt: at, scheduledAt: at };
    for (const kind of ['walkthroughs', 'observations', 'comments', 'notes'])
      await add(school, kind, given);
    for (const kind of ['incidents', 'requests', 'absences', 'visits'])
      await add(school, kind, given);
    await coach.post(`/students/${given.studentId}/enroll`);
    await coach.post(`${(await add(school, 'recommendations')).path}/share`);
    await principal.patch(note.path, { title: `Title ${n}` });
  });

  const paged = Object.entries((await principal.get('/openapi.json')).paths)
    .filter(([, { get }]) => get?.parameters?.some(({ name }) => name === 'cursor'))
    .map(([path]) => path);
  for (const path of new Set([...paged, '/environments'])) {
    await t.test(path, async () => {
      const list = `${path}?recordPath=${note.path}`;
      const whole = await itemsOf(principal, `${list}&limit=200`);
      assert.ok(whole.length > 2);
      assert.deepEqual(await walk(list), whole);
    });
  }
});

test('records added between pages neither repeat nor hide the others', async () => {
  await times(5, () => add(school, 'notes'));
  const before = await itemsOf(principal, '/notes');
  const walked = await walk('/notes?', () => add(school, 'notes'));
  assert.deepEqual(pluck(walked, 'id'), pluck(before, 'id'));
});

test('a limit over 200 or a made-up cursor is refused', async () => {
  const { next: byName } = await principal.get('/students?limit=1');
  for (const list of ['/notes', '/absences', '/periods']) {
    await assertRefused(principal.send('GET', `${list}?limit=201`), 422, /200/);
    for (const query of ['limit=0', 'limit=1.5', 'cursor=nonsense', `cursor=${byName}`]) {
      await assertRefused(principal.send('GET', `${list}?${query}`), 422);
    }
  }
});

test('lists narrow by room and by child, and a case follows a child who moved', async () => {
  const own = await addSchool(server);
  const { rooms, children } = own;
  const [moved, stayed] = [children['0206'], children['0201']];
  for (const studentId of [moved, stayed]) {
    await own.coach.post(`/students/${studentId}/enroll`);
    await add(own, 'visits', { studentId, scheduledAt: '2026-10-05T15:00:00Z' });
    await own.coach.post(`${(await add(own, 'recommendations', { studentId })).path}/share`);
  }
  const listed = async (list, field) => pluck(await itemsOf(own.principal, list), field);
  for (const list of ['/consultations', '/visits', '/recommendations']) {
    assert.deepEqual(await listed(`${list}?classroomId=${rooms.Maple}`, 'studentId'), [moved]);
    assert.deepEqual(await listed(`${list}?classroomId=${rooms.Cedar}`, 'studentId'), [stayed]);
    assert.deepEqual(await listed(`${list}?studentId=${stayed}`, 'studentId'), [stayed]);
  }
  assert.deepEqual(await listed(`/notifications?studentId=${stayed}`, 'kind'), [
    'recommendation',
    'visit',
    'enrollment',
  ]);

  const { id: parentId } = await add(own, 'observations', { classroomId: rooms.Cedar });
  await add(own, 'comments', { parentType: 'observation', parentId, text: 'Cedar' });
  await add(own, 'comments', { text: 'Maple' });
  for (const room of ['Maple', 'Cedar']) {
    assert.deepEqual(await listed(`/comments?classroomId=${rooms[room]}`, 'text'), [room]);
  }
});
