import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@transom/domain/calendar';
import { LOGINS } from '../../../dev/workedExample.js';
import { noted, openOffice, places, today } from './support/office.js';

const { addSchool } = await openOffice();
const school = await addSchool();

const nextWeek = addDays(today(), 7);
await school.import('periods', ['period,start,end', `Retest,${nextWeek},${nextWeek}`]);

const result = (headings, cells) => [
  'results',
  [`student_id,period,date,${headings}`, `0101,Winter,2026-12-02,${cells}`],
];
const student = (heading, row) => ['students', [`student_id,name,classroom,${heading}`, row]];

// Each is a kind, its file, the heading of a note and the one line under it.
const POINTED_OUT = {
  'a score before and after': [
    ...result('brain_score,skill: Memory', '17,CLEAR'),
    /Changed/,
    '0101 Amara Okafor, 2026-12-02: brain score 71 → 17; Memory 48 → blank',
  ],
  'the day of a move': [
    ...student('since', '0101,,Cedar,2026-11-16'),
    /Changed/,
    '0101 Amara Okafor: rooms Maple from 2026-07-01 → Maple from 2026-07-01, Cedar from 2026-11-16',
  ],
  'a room’s new teacher': [
    'classrooms',
    ['classroom,grade,program_model,teacher', 'Birch,,,Rosa Alvarez'],
    /Changed/,
    `Birch: teacher blank → ${LOGINS.mapleTeacher}`,
  ],
  'scores under a heading of no family': [
    ...result('Memory,Tester', '40,Ida'),
    /could be scores/,
    '"Memory"',
  ],
  'a misspelt skill': [...result('skill: Memroy,skill: motor', '4,5'), /spelling/, 'skill: Memroy'],
  'results that will not count': [
    ...result('Result status', 'Invalid'),
    /Only validated/,
    '0 validated, 0 pending, 1 invalid',
  ],
  'a result dated in the future': [
    'results',
    ['student_id,period,date', `0101,Retest,${nextWeek}`],
    /future/,
    `0101 Amara Okafor, ${nextWeek}`,
  ],
  'the date that settled the order of the others': [
    'periods',
    ['period,start,end', 'Fall,14/09/2026,02/10/2026'],
    /Date order/,
    'Read day first, because of "14/09/2026".',
  ],
  'a period added again under another name': [
    'periods',
    ['period,start,end', 'Fall 2026,2026-09-08,2026-10-02'],
    /another period/,
    'Fall 2026: Fall',
  ],
  'a withdrawn child with no leaving day': [
    ...student('Enrollment Status', '0101,,Maple,Withdrawn'),
    /left_on column/,
    '0101 Amara Okafor',
  ],
  'a known child under a new id': [
    ...student('DOB', '9101,"OKAFOR, AMARA",Maple,2022-02-11'),
    /two children/,
    '9101 AMARA OKAFOR: also 0101',
  ],
  'half a name': [...student('Notes', '0900,Lund,Maple,'), /only a first/, '0900 Lund'],
  'a birth date typed without its slashes': [
    ...student('DOB', '0101,,Maple,21122'),
    /birth dates/,
    '0101 Amara Okafor: 1957-10-29',
  ],
  'a blank room, as under a merged cell': [
    ...student('grade', '0101,,,'),
    /No room/,
    '0101 Amara Okafor',
  ],
  'a move that has yet to happen': [
    ...student('since', `0101,,Cedar,${nextWeek}`),
    /later day/,
    `0101 Amara Okafor: Cedar from ${nextWeek}`,
  ],
};

for (const [what, [kind, file, heading, line]] of Object.entries(POINTED_OUT)) {
  test(`the report points out ${what}`, async () => {
    assert.deepEqual(noted(await school.import(kind, file, { dryRun: true }), heading), [line]);
  });
}

test('a row whose id and name are two different children is refused', async () => {
  const results = await school.refusal(...result('Student name', '"PEREZ, Jose"'));
  assert.match(
    results.message,
    /0101 is Amara Okafor, but the row names "PEREZ, Jose", who is 0102/,
  );
  const bom = ['student_id,First,Last,date,title', '0101,Mateo,Ruiz,2026-09-14,Screen'];
  assert.deepEqual(places(await school.refusal('bom', bom)), [[2, 'student_id']]);

  for (const name of ['Amara Okafor', 'Mara O.', '']) {
    const report = await school.import(...result('Student name', name), { dryRun: true });
    assert.deepEqual([report.unchanged, report.ignoredColumns], [1, ['Student name']]);
  }
});
