import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@transom/domain/calendar';
import { startYear } from '../../admin/startYear.js';
import { assertExpectedFigures } from './support/expectedFigures.js';
import { counts, noted, openOffice, places, today } from './support/office.js';

const { db, addSchool } = await openOffice();

const HEADER = 'student_id,name,classroom,since,left_on';

async function roster() {
  const school = await addSchool({ upTo: 'results' });
  return {
    ...school,
    enroll: (...rows) => school.import('students', [HEADER, ...rows]),
    staysOf: async (id) =>
      (await school.recordsOf('students', id)).map(
        (stay) => `${stay.classroom} ${stay.since}..${stay.left_on}`,
      ),
  };
}

test('one bad row makes nobody vanish, even with --withdraw-absent', async () => {
  const school = await roster();
  const before = await school.export('students');
  const file = [HEADER, '0101,Amara Okafor,Cedar,,', '0102,José Pérez,Mapel,,'];
  const refusal = await school.refusal('students', file, { withdrawAbsent: true });
  assert.match(refusal.message, /Row 3, column "classroom": "Mapel" is an unknown classroom/);
  assert.equal(await school.export('students'), before);
});

test('absent children are reported, and withdrawn only on request', async () => {
  const school = await roster();
  const file = (await school.export('students')).replace(/\n0113.*\n0114.*/, '');
  const report = await school.import('students', file);
  assert.deepEqual(noted(report, /not in this file/), ['0113 Nia Fontaine (Maple)']);
  assert.deepEqual(await school.staysOf('0113'), ['Maple ..']);

  const withdrawal = await school.import('students', file, { withdrawAbsent: true });
  assert.deepEqual(counts(withdrawal), [0, 1, 25]);
  assert.deepEqual(await school.staysOf('0113'), [`Maple ..${today()}`]);
  assert.deepEqual(await school.staysOf('0114'), ['Maple ..2026-11-20']);
  const { message } = await school.refusal('students', [HEADER], { withdrawAbsent: true });
  assert.match(message, /lists nobody/);
});

test('a move is noticed when only the room changed, and an old file does not undo it', async () => {
  const { enroll, staysOf } = await roster();
  const moved = ['Maple 2026-07-01..', `Cedar ${today()}..`];
  assert.deepEqual(counts(await enroll('0101,Amara Okafor,Cedar,,')), [0, 1, 0]);
  assert.deepEqual(await staysOf('0101'), moved);

  const again = await enroll('0101,Amara Okafor,Maple,,');
  assert.deepEqual(noted(again, /Not moved back/), ['0101 Amara Okafor: Maple']);
  assert.deepEqual(await staysOf('0101'), moved);
});

test('after two moves on one day, going back to the room in between needs a date', async () => {
  const { enroll, staysOf } = await roster();
  for (const room of ['Cedar', 'Willow']) await enroll(`0101,,${room},,`);
  const again = await enroll('0101,,Cedar,,');
  assert.deepEqual(noted(again, /Not moved back/), ['0101 Amara Okafor: Cedar']);
  assert.deepEqual(await staysOf('0101'), ['Maple 2026-07-01..', `Willow ${today()}..`]);

  await enroll(`0101,,Cedar,${today()},`);
  assert.deepEqual(counts(await enroll('0101,,Willow,,')), [0, 0, 1]);
  assert.deepEqual(await staysOf('0101'), ['Maple 2026-07-01..', `Cedar ${today()}..`]);
});

test('a child who left comes back to another room only with a date', async () => {
  const { enroll, staysOf } = await roster();
  const undated = await enroll('0114,,Cedar,,');
  assert.deepEqual(noted(undated, /Not put back.*since/), ['0114 Caleb Stone: Cedar']);
  assert.deepEqual(await staysOf('0114'), ['Maple ..2026-11-20']);

  await enroll('0114,,Cedar,2026-12-01,');
  assert.deepEqual(await staysOf('0114'), ['Maple 2026-07-01..2026-11-20', 'Cedar 2026-12-01..']);
});

test('dated files give the same history in whatever order they come', async () => {
  const { enroll, staysOf } = await roster();
  const moves = ['Cedar,2026-10-05', 'Willow,2026-11-02', 'Maple,2026-12-01'];
  for (const [index, order] of ['012', '021', '102', '120', '201', '210'].entries()) {
    const id = `010${index + 1}`;
    for (const move of order) await enroll(`${id},,${moves[move]},`);
    assert.deepEqual(await staysOf(id), [
      'Maple 2026-07-01..',
      'Cedar 2026-10-05..',
      'Willow 2026-11-02..',
      'Maple 2026-12-01..',
    ]);
  }
});

test('a move and a leaver told of after the results give the same figures', async () => {
  const timely = await addSchool();
  const late = await addSchool({ upTo: 'students' });
  const students = await timely.export('students');
  await late.import('students', students.replace(/\n0206.*Maple.*/, '').replace('2026-11-20', ''));
  await late.import('results', await timely.export('results'));
  await late.import('students', [HEADER, '0206,,Maple,,']);
  await late.import('students', [HEADER, '0206,,Maple,2026-11-02,', '0114,,,,2026-11-20']);
  await assertExpectedFigures(late);
});

test('a leaving day can be corrected or cleared, and coming back needs a date', async () => {
  const { enroll, staysOf } = await roster();
  for (const [row, stays] of [
    ['Maple,,', ['Maple ..2026-11-20']],
    ['Maple,,2026-11-25', ['Maple ..2026-11-25']],
    ['Maple,,CLEAR', ['Maple ..']],
    ['Maple,,2026-11-10', ['Maple ..2026-11-10']],
    ['Maple,2026-12-01,', ['Maple 2026-07-01..2026-11-10', 'Maple 2026-12-01..']],
    ['Maple,,2026-11-10', ['Maple 2026-07-01..2026-11-10', 'Maple 2026-12-01..']],
  ]) {
    await enroll(`0114,,${row}`);
    assert.deepEqual(await staysOf('0114'), stays);
  }
});

test('a first room holds from the year’s start, unless the child has yet to come', async () => {
  const { enroll, staysOf } = await roster();
  const nextWeek = addDays(today(), 7);
  await enroll('0501,Pia Lund,Birch,2026-10-05,', `0502,Rex Hale,Birch,${nextWeek},`);
  assert.deepEqual(await staysOf('0501'), ['Birch ..']);
  assert.deepEqual(await staysOf('0502'), [`Birch ${nextWeek}..`]);
});

for (const [fault, rows, column] of [
  ['an id that lost its zero', ['101,Amara Okafor,Maple,,'], 'student_id'],
  ['new ids that differ by a zero', ['07,Pia Lund,Birch,,', '7,Rex Hale,Birch,,'], 'student_id'],
  ['one child in two rooms', ['0101,,Maple,,', '0101,,Cedar,,'], 'classroom'],
  ['two children with one id', ['07,Pia Lund,Birch,,', '07,Rex Hale,Birch,2026-10-05,'], 'name'],
  ['a new child with no room', ['07,Pia Lund,,,'], 'classroom'],
  ['a move dated before the year', ['0101,,Cedar,2025-11-02,'], 'since'],
  ['an undated move of a child who left', ['0114,,Cedar,,2026-11-20'], 'since'],
  ['an undated return with a new leaving day', [`0114,,Cedar,,${addDays(today(), 7)}`], 'since'],
  ['a leaving day in the wrong year', ['0101,,Maple,,2025-11-20'], 'left_on'],
  ['leaving before arriving', ['0101,,Cedar,2026-11-02,2026-10-01'], 'left_on'],
]) {
  test(`${fault} is refused`, async () => {
    const refusal = await (await roster()).refusal('students', [HEADER, ...rows]);
    assert.deepEqual(places(refusal), [[rows.length + 1, column]]);
  });
}

test('first and last names are joined, and Na and Null are names', async () => {
  const school = await addSchool({ upTo: 'students' });
  const header = 'student_id,Last Name,First Name,classroom';
  await school.import('students', [header, '1,Li,Na,Birch', '2,Null,Ada,Birch']);
  await school.import('students', [header, '1,Li,,Birch']);
  const names = (await school.records('students')).map(({ name }) => name);
  assert.deepEqual(names, ['Na Li', 'Ada Null']);
});

test('"Name" beside "Surname" is the first name, unless it holds the surname', async () => {
  const school = await addSchool({ upTo: 'students' });
  await school.import('students', [
    'id,Name,Surname,room',
    '1,Pia,Lund,Birch',
    '2,Rex Hale,Hale,Birch',
  ]);
  const names = (await school.records('students')).map(({ name }) => name);
  assert.deepEqual(names, ['Pia Lund', 'Rex Hale']);
});

test('a child who left before the year is on no roster until they come back', async () => {
  const { enroll, staysOf } = await roster();
  const left = '0501,Pia Lund,Birch,2025-09-01,2026-05-29';
  const report = await enroll(left, '0101,,,,2026-07-01');
  assert.deepEqual(noted(report, /on no roster/), ['0501 Pia Lund', '0101 Amara Okafor']);

  await enroll(left, '0501,,Aspen,2026-11-02,');
  assert.deepEqual(counts(await enroll(left, '0501,,Aspen,2026-11-02,')), [0, 0, 1]);
  assert.deepEqual(await staysOf('0501'), ['Aspen 2026-11-02..']);
});

test('an old file does not enroll a child who was withdrawn before arriving', async () => {
  const { enroll, staysOf } = await roster();
  const nextWeek = addDays(today(), 7);
  for (const [id, since, leftOn] of [
    ['0501', '', '2026-07-01'],
    ['0502', '2026-07-01', '2026-07-01'],
    ['0503', '2025-09-01', '2026-07-01'],
    ['0504', nextWeek, nextWeek],
  ]) {
    const oldRow = `${id},Pia Lund,Birch,${since},`;
    await enroll(oldRow);
    await enroll(`${id},,,,${leftOn}`);
    const again = await enroll(oldRow);
    assert.deepEqual(counts(again), [0, 0, 1]);
    assert.deepEqual(noted(again, /Withdrawn before arriving/), [`${id} Pia Lund`]);
    assert.deepEqual(counts(await enroll(`${id},,Aspen,,`)), [0, 0, 1]);
    assert.deepEqual(await staysOf(id), []);
  }
});

test('a first-day withdrawal can be cleared, given another day, or followed by a return', async () => {
  const { enroll, staysOf } = await roster();
  for (const [id, cells, stay] of [
    ['0101', ',CLEAR', 'Maple ..'],
    ['0102', '2026-07-01,CLEAR', 'Maple ..'],
    ['0103', ',2026-11-20', 'Maple ..2026-11-20'],
    ['0104', '2026-11-02,', 'Maple 2026-11-02..'],
    ['0105', '2026-11-02,2026-11-20', 'Maple 2026-11-02..2026-11-20'],
    ['0106', '2026-07-01,2026-11-20', 'Maple ..2026-11-20'],
  ]) {
    await enroll(`${id},,,,2026-07-01`);
    await enroll(`${id},,Maple,${cells}`);
    assert.deepEqual(await staysOf(id), [stay]);
  }
});

test('a withdrawal on the day a child was due is safe to repeat, and clearing it restores that day', async () => {
  const { enroll, staysOf } = await roster();
  const due = addDays(today(), 7);
  await enroll(`0501,Pia Lund,Birch,${due},`);
  for (const cells of [`,,${due}`, `Birch,,${due}`, `Birch,${due},${due}`]) {
    await enroll(`0501,,${cells}`);
    assert.deepEqual(await staysOf('0501'), []);
  }
  await enroll('0501,,Birch,,CLEAR');
  assert.deepEqual(await staysOf('0501'), [`Birch ${due}..`]);
});

test('--withdraw-absent before a year begins holds for that year, and not for the next', async () => {
  const school = await roster();
  async function enrollBothIn(year) {
    await startYear(db, { environmentId: school.id, year });
    await school.import('classrooms', ['classroom,grade,program_model', 'Oak,K,NM']);
    await school.enroll('0101,,Oak,,', '0102,,Oak,,');
  }
  await enrollBothIn('2040-41');
  await school.import('students', [HEADER, '0102,,Oak,,'], { withdrawAbsent: true });
  await school.enroll('0101,,Oak,,');
  assert.deepEqual(await school.staysOf('0101'), []);

  await enrollBothIn('2041-42');
  assert.deepEqual(await school.staysOf('0101'), ['Oak ..']);
});

test('two schools can use the same room names and student ids', async () => {
  const [one, other] = [await addSchool(), await addSchool()];
  const report = await other.import('students', [HEADER, '0106,Pia Lund,Birch,,']);
  assert.deepEqual(noted(report, /Renamed/), ['0106 Mateo Ruiz is now Pia Lund']);
  await other.import('results', [
    'student_id,period,date,brain_score',
    '0102,Winter,2026-12-02,99',
  ]);
  await assertExpectedFigures(one);
  const { needsImprovement } = await other.profile('Maple');
  assert.deepEqual(
    needsImprovement.map((child) => child.displayName),
    ['Theo Marsh', 'Zoë Lindqvist'],
  );
});
