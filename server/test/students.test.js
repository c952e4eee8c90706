import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startYear } from '../admin/startYear.js';
import { assertLike, assertRefused, pluck, times } from './support/checks.js';
import { add } from './support/records.js';
import { addSchool, itemsOf, openServer } from './support/school.js';

const server = await openServer();

const childProfile = ({ principal, children }, number) =>
  principal.get(`/students/${children[number]}/profile`);

test('a child’s profile has scores by period, EF, and an activity for each EF domain', async () => {
  const domains = ['Inhibitory control', 'Working memory', 'Cognitive flexibility'];
  assertLike(await childProfile(await addSchool(server), '0106'), {
    student: { brainScore: 31, change: 7, neuroAge: 41, ageWhenAssessed: 52, regulated: false },
    periods: [{ brainScore: 24 }, { brainScore: 31 }, { status: 'notAssessed' }],
    ef: domains.map((name) => ({ name })),
    activities: domains.map((topic) => ({ topic, band: 'red', source: 'Starter library' })),
  });
});

test('a child’s profile has all their notes', async () => {
  const school = await addSchool(server);
  await times(7, () => add(school, 'notes', { studentId: school.children['0106'] }));
  assert.equal((await childProfile(school, '0106')).notes.length, 7);
});

test('a child who left is on no list, and keeps their profile', async () => {
  const school = await addSchool(server);
  const { classrooms } = await school.principal.get('/directory');
  const listed = await itemsOf(school.principal, `/students?classroomId=${school.rooms.Maple}`);
  for (const maple of [listed, classrooms.find(({ name }) => name === 'Maple').children]) {
    assert.equal(maple.length, 14);
    assert.ok(!pluck(maple, 'displayName').includes('Caleb Stone'));
  }
  const results = await itemsOf(school.principal, '/assessments');
  const { studentId } = results.find(({ brainScore }) => brainScore === 20);
  assertLike(await school.principal.get(`/students/${studentId}/profile`), {
    student: { displayName: 'Caleb Stone', classroomName: 'Maple', onRoster: false },
  });
});

test('a new year starts empty, and a child keeps their case and earlier scores', async () => {
  const school = await addSchool(server);
  const { principal, rooms, children } = school;
  await add(school, 'requests', { studentId: children['0106'] });
  await principal.get('/dashboard');
  await startYear(server.db, { environmentId: school.id, year: '2027-28' });

  assertLike(await principal.get('/dashboard'), { period: null, classrooms: [] });
  for (const list of ['/classrooms', '/students', '/periods'])
    assert.deepEqual(await itemsOf(principal, list), []);
  await assertRefused(principal.send('GET', `/classrooms/${rooms.Maple}/profile`), 404);
  assertLike(await childProfile(school, '0106'), {
    student: { brainScore: null, onRoster: false },
    request: { state: 'pending' },
    earlierYears: [{ year: '2026-27' }],
  });
});
