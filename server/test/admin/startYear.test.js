import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOGINS } from '../../../dev/workedExample.js';
import { startYear } from '../../admin/startYear.js';
import { assertExpectedFigures } from './support/expectedFigures.js';
import { noted, openOffice } from './support/office.js';

const { db, addSchool, admin } = await openOffice();

const RESULTS = 'student_id,period,date,brain_score';

const begin = (school, options) =>
  startYear(db, { environmentId: school.id, year: '2027-28', ...options });

async function setUpNextYear(school) {
  await begin(school);
  await school.import('classrooms', ['classroom,grade,program_model', 'Willow,K,RSG']);
  await school.import('periods', ['period,start,end', 'Fall,2027-09-07,2027-10-01']);
  await school.import('students', ['student_id,name,classroom', '0102,,Willow', '0106,,Willow']);
}

const brainScores = ({ periods }) => periods.map(({ brainScore }) => brainScore);

test('a new year has no rooms, periods, roster or results, and keeps its staff', async () => {
  const [school, other] = [await addSchool(), await addSchool()];
  const principal = await school.as();
  const args = ['start-year', '2027-28', '--environment', school.id];
  assert.match((await admin([...args, '--dry-run'])).stdout, /26 children.*Nothing was stored/);
  await assertExpectedFigures(school);

  assert.match((await admin(args)).stdout, /now 2027-28. It starts on 2027-07-01/);
  for (const kind of ['classrooms', 'periods', 'students']) {
    assert.deepEqual((await principal.get(`/${kind}`)).items, []);
    assert.deepEqual(await school.records(kind), []);
  }
  assert.deepEqual(await school.records('results'), []);
  assert.equal(await school.export('staff'), await other.export('staff'));
  await assertExpectedFigures(other);
});

test('last year’s records stay on the child’s profile, and out of the new room’s figures', async () => {
  const school = await addSchool();
  const [principal, studentId] = [await school.as(), await school.childId('0102')];
  await school.import('bom', ['student_id,date,title', '0102,2026-09-14,Screen']);
  await principal.post('/incidents', { studentId, type: 'Ran', behavior: 'Ran to the gate' });
  await principal.post('/notes', { studentId, title: 'Called home' });
  const before = await principal.get(`/students/${studentId}/profile`);

  await setUpNextYear(school);
  const after = await principal.get(`/students/${studentId}/profile`);
  const { periods, skills, ef, areas } = before;
  assert.deepEqual(brainScores(before), [35, 44, null]);
  assert.deepEqual(after.earlierYears, [{ year: '2026-27', periods, skills, ef, areas }]);
  assert.deepEqual(
    [after.bomReports[0].title, after.incidents[0].behavior, after.notes[0].title],
    ['Screen', 'Ran to the gate', 'Called home'],
  );
  const { classroomName, grade, brainScore } = after.student;
  assert.deepEqual([classroomName, grade, brainScore], ['Willow', 'K', null]);
  assert.deepEqual((await school.profile('Willow')).needsImprovement, []);

  await school.import('results', [RESULTS, '0102,Fall,2027-09-14,48']);
  const { growth, needsImprovement } = await school.profile('Willow');
  assert.deepEqual([growth, needsImprovement.map((child) => child.brainScore)], [null, [48]]);
});

test('last year’s records keep their room, and the new room counts none of them', async () => {
  const school = await addSchool();
  const [principal, studentId] = [await school.as(), await school.childId('0102')];
  const at = '2026-10-05T15:00:00Z';
  const { id } = await principal.post('/incidents', {
    studentId,
    at,
    type: 'Ran',
    behavior: 'Ran',
  });
  await school.import('bom', [
    'student_id,date,title',
    '0102,2027-06-30,Old',
    '0106,2027-07-01,New',
  ]);

  await setUpNextYear(school);
  assert.equal((await principal.get(`/incidents/${id}`)).classroomName, 'Maple');
  const { classroom, bomReports } = await school.profile('Willow');
  assert.deepEqual(
    bomReports.map(({ title }) => title),
    ['New'],
  );
  for (const list of ['/incidents', '/assessments']) {
    assert.deepEqual((await principal.get(`${list}?classroomId=${classroom.id}`)).items, []);
  }
});

test('an open consultation and a pending request carry over', async () => {
  const school = await addSchool();
  const [principal, coach] = [await school.as(), await school.as(LOGINS.coach)];
  await coach.post(`/students/${await school.childId('0102')}/enroll`);
  const studentId = await school.childId('0106');
  const request = await principal.post('/requests', { studentId, reason: 'Hard mornings' });

  await setUpNextYear(school);
  await principal.post(`/requests/${request.id}/approve`);
  const { items } = await principal.get('/consultations');
  assert.deepEqual(
    items.map(({ studentName, classroomName, status }) => [studentName, classroomName, status]),
    [
      ['Mateo Ruiz', 'Willow', 'enrolled'],
      ['José Pérez', 'Willow', 'enrolled'],
    ],
  );
});

test('a late result is filed under last year, whose periods file is refused', async () => {
  const school = await addSchool();
  const [lastPeriods, studentId] = [await school.export('periods'), await school.childId('0102')];
  await setUpNextYear(school);
  assert.match((await school.refusal('periods', lastPeriods)).message, /last year’s file/);

  const late = [RESULTS, '0102,Fall,2026-09-30,37', '0102,Spring,2027-04-14,52'];
  assert.ok(noted(await school.import('results', late), /Filed under Spring 2026-27/));
  const profile = await (await school.as()).get(`/students/${studentId}/profile`);
  assert.deepEqual([profile, ...profile.earlierYears].map(brainScores), [[null], [37, 44, 52]]);
  const { items } = await (await school.as()).get('/notifications');
  assert.equal(items[0].body, 'Results imported for Fall 2026-27 and Spring 2026-27.');
});

test('a new year must follow the current one and its results', async () => {
  const school = await addSchool();
  await school.import('results', [RESULTS, '0102,Spring,2027-04-14,52']);
  await assert.rejects(begin(school, { year: '2025-26' }), /must come after 2026-27/);
  await assert.rejects(begin(school, { startsOn: '2027-04-01' }), /result dated 2027-04-14/);
  assert.equal((await begin(school, { startsOn: '2027-08-15' })).startsOn, '2027-08-15');
});
