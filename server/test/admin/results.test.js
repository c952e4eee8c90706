import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../db/sql.js';
import { assertExpectedFigures } from './support/expectedFigures.js';
import { counts, noted, openOffice, places } from './support/office.js';

const { db, addSchool } = await openOffice();

/** A results file of Fall rows for 0101, 0102 and so on. */
const fall = (headings, ...rows) => [
  `student_id,period,date,${headings}`,
  ...rows.map((cells, index) => `010${index + 1},Fall,2026-09-14,${cells}`),
];

async function columnAfter(heading, ...files) {
  const school = await addSchool({ upTo: 'results' });
  for (const file of files) await school.import('results', file);
  return (await school.records('results')).map((record) => record[heading]);
}

test('a new result is validated with no such column, and pending with a blank cell', async () => {
  assert.deepEqual(await columnAfter('validation', fall('brain_score', 62)), ['validated']);
  assert.deepEqual(await columnAfter('validation', fall('validation', '')), ['pending']);
});

test('defaults never touch a stored result', async () => {
  const files = [fall('validation', 'invalid'), fall('brain_score', 62), fall('validation', '')];
  assert.deepEqual(await columnAfter('validation', ...files), ['invalid']);
});

test('a blank cell or missing column keeps a score, CLEAR empties it, and 0 is a score', async () => {
  for (const heading of ['brain_score', 'skill: Memory']) {
    const files = [fall(heading, 62, 35, 41), fall(heading, '', 'CLEAR', 0), fall('ef: Focus', 9)];
    assert.deepEqual(await columnAfter(heading, ...files), ['62', '', '0']);
  }
});

test('another spelling of a skill or persona is the one the school already has', async () => {
  const files = [
    fall('skill: Self-control,persona', '40,Quiet helper'),
    fall('Skill - SELF  CONTROL,persona', '45,', '50,quiet HELPER'),
  ];
  assert.deepEqual(await columnAfter('skill: Self-control', ...files), ['45', '50']);
  assert.deepEqual(await columnAfter('persona', ...files), ['Quiet helper', 'Quiet helper']);
});

test('scores given as fractions are refused, and ages that look like years are pointed out', async () => {
  const school = await addSchool({ upTo: 'results' });
  const refusal = await school.refusal('results', fall('brain_score', 0.62, 0.35, 1));
  assert.deepEqual(places(refusal), [[2, 'brain_score']]);
  assert.ok(noted(await school.import('results', fall('neuro_age', 4.5, 3.9, 5)), /unit/));
});

test('Fall results that come after Winter’s give the same figures', async () => {
  const [header, ...rows] = (await (await addSchool()).export('results')).split('\n');
  const school = await addSchool({ upTo: 'results' });
  for (const period of ['Winter', 'Fall']) {
    await school.import('results', [header, ...rows.filter((row) => row.includes(period))]);
    // Has the server work the figures out in between, so that stale ones would show.
    await school.profile('Maple');
  }
  await assertExpectedFigures(school);
});

test('an extended or reopened period takes later results, also after its file comes again', async () => {
  for (const change of [sql`extended_to = '2026-10-09'`, sql`reopened = true`]) {
    const school = await addSchool({ upTo: 'results' });
    const periods = await school.export('periods');
    await db.rows(sql`UPDATE periods SET ${change} WHERE environment_id = ${school.id}`);
    await school.import('periods', periods);
    const on = (date) => ['student_id,period,date', `0101,Fall,${date}`];
    assert.deepEqual(counts(await school.import('results', on('2026-10-09'))), [1, 0, 0]);
    assert.deepEqual(places(await school.refusal('results', on('2026-09-07'))), [[2, 'date']]);
  }
});

test('principals are told the validation counts, unless nothing was stored', async () => {
  const school = await addSchool();
  await school.import('results', await school.export('results'));
  await school.import('results', fall('brain_score', 1), { dryRun: true });
  const told = await db.rows(sql`
    SELECT role, body FROM notifications JOIN users u ON u.id = user_id
    WHERE environment_id = ${school.id}`);
  const body =
    'Results imported for Fall and Winter. Of 26 children on the roster, ' +
    'Winter has 19 validated, 0 pending, 1 invalid and 6 not assessed.';
  assert.deepEqual(told, Array(2).fill({ role: 'principal', body }));
  await assertExpectedFigures(school);
});

test('two imports of one file at the same moment store it once', async () => {
  const school = await addSchool({ upTo: 'results' });
  const both = [1, 2].map(() => school.import('results', fall('brain_score', 62, 35)));
  assert.deepEqual((await Promise.all(both)).map(counts).sort(), [
    [0, 0, 2],
    [2, 0, 0],
  ]);
});

test('a BOM report keeps its values in the school’s order', async () => {
  const school = await addSchool({ upTo: 'results' });
  await school.import('bom', [
    'student_id,date,title,summary,value: Hearing,value: Grip,value: Balance',
    '0101,2026-09-14,Fall screen,Steady,refer,firm,3',
  ]);
  await school.import('bom', [
    'student_id,date,title,value: Sway,value: grip,value: HEARING',
    '0101,2026-09-14,fall screen,-2,CLEAR,clear',
  ]);
  assert.deepEqual((await school.export('bom')).split('\n'), [
    'student_id,date,title,summary,value: Hearing,value: Balance,value: Sway',
    `0101,2026-09-14,Fall screen,Steady,clear,3,"'-2"`,
  ]);
});
