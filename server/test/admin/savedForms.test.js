import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import moment from 'moment';
import Papa from 'papaparse';
import { WORKED_EXAMPLE_FILES } from '../../../dev/workedExample.js';
import { assertExpectedFigures } from './support/expectedFigures.js';
import { openOffice } from './support/office.js';
import { dateCell, percentCell, serialOf, workbook, zeroPaddedCell } from './support/workbook.js';

const { addSchool } = await openOffice();
const clean = await addSchool();

const DAY = /^\d{4}-\d\d-\d\d$/;
const SCORE_HEADING = /^brain_score|:/;

const csv = (options) => (rows) => Papa.unparse(rows, { newline: '\n', ...options });
const xlsx = (rows) => workbook({ Sheet1: rows });

const headings =
  (change) =>
  ([header, ...rows]) => [header.map((heading) => change(heading) ?? heading), ...rows];

const cells =
  (change) =>
  ([header, ...rows]) => [
    header,
    ...rows.map((row) => row.map((cell, index) => change(cell, header[index]) ?? cell)),
  ];

const column = (pattern, change) =>
  cells((cell, heading) => (cell && pattern.test(heading) ? change(cell) : cell));
const dates = (change) => cells((cell) => (DAY.test(cell) ? change(cell) : cell));
const datesAs = (format) => dates((day) => moment(day).format(format));
const underTitle = (rows) => [
  ['Riverbend Early Learning; roster, by room'],
  ['Printed today'],
  [],
  ...rows,
];

const SYNONYMS = {
  student_id: 'Student #',
  classroom: 'Homeroom',
  name: 'Full Name',
  birth_date: 'DOB',
  email: 'E-mail address',
  validation: 'Status',
  period: 'Term',
  start: 'Start date',
  program_model: 'Program',
};

// Each is a list of steps from a clean file's rows. Rows that are left over are saved as plain CSV.
const FORMS = {
  'a byte-order mark': [csv(), (text) => `\ufeff${text}`],
  'Windows line ends': [csv({ newline: '\r\n' })],
  'old Mac line ends': [csv({ newline: '\r' })],
  'mixed line ends': [csv(), (text) => text.replace('\n', '\r\n')],
  'semicolons under a title': [underTitle, csv({ delimiter: ';' })],
  'a sep= line': [csv({ delimiter: ';' }), (text) => `sep=;\n${text}`],
  tabs: [csv({ delimiter: '\t' })],
  'every cell quoted': [csv({ quotes: true })],
  'a title above the header': [underTitle],
  'empty rows and columns': [(rows) => rows.flatMap((row) => [['', ...row, ''], [], ['', ' ']])],
  'the header again on each page': [([header, ...rows]) => rows.flatMap((row) => [header, row])],
  'every row twice': [(rows) => [...rows, ...rows.slice(1)]],
  'an extra column': [(rows) => rows.map((row, index) => [index ? '12' : 'Bus route', ...row])],
  'columns in reverse': [(rows) => rows.map((row) => row.toReversed())],
  'rows in reverse': [([header, ...rows]) => [header, ...rows.toReversed()]],
  'headings in capitals': [headings((heading) => heading.toUpperCase().replaceAll('_', ' '))],
  'headings in lower case': [headings((heading) => heading.toLowerCase().replace(': ', ':'))],
  'everyday headings': [headings((heading) => SYNONYMS[heading])],
  'typing hints in the headings': [
    headings((heading) => (SCORE_HEADING.test(heading) ? `${heading} (0-100)` : heading)),
    headings((heading) => ({ date: 'Date (yyyy-mm-dd)', regulated: 'Regulated (Y/N)' })[heading]),
  ],
  'ages with their unit': [column(/neuro_age/, (cell) => `${cell} months`)],
  'Y for validated': [column(/validation/, (cell) => (cell === 'validated' ? 'Y' : cell))],
  'teachers by name': [
    column(/^teacher/, (cell) => (cell.startsWith('maple') ? 'Alvarez, Rosa' : 'tom beckett')),
  ],
  'stray spaces': [
    (rows) => rows.map((row) => row.map((cell) => ` ${cell.replace(' ', '  ')}\u00a0`)),
  ],
  'keywords in capitals': [
    column(/role|email|teacher|program|foi|validation|regulated/, (cell) => cell.toUpperCase()),
  ],
  'Y and N': [column(/regulated/, (cell) => cell[0].toUpperCase())],
  'true and false': [column(/regulated/, (cell) => String(cell === 'yes'))],
  'PK, KG and 01': [column(/grade/, (cell) => ({ 'Pre-K': 'PK', K: 'KG', 1: '01' })[cell])],
  'grades in words': [
    column(/grade/, (cell) => ({ 'Pre-K': 'pre k', K: 'Kindergarten', 1: '1st' })[cell]),
  ],
  'decimal commas and semicolons': [
    column(SCORE_HEADING, (cell) => Number(cell).toFixed(2).replace('.', ',')),
    csv({ delimiter: ';' }),
  ],
  'quoted decimal commas': [column(SCORE_HEADING, (cell) => cell.replace('.', ','))],
  'dates with times': [datesAs('YYYY-MM-DD[T00:00:00Z]')],
  'month-name dates': [datesAs('dddd, MMMM Do, YYYY')],
  'short month-name dates': [datesAs('D-MMM-YY')],
  'spreadsheet day numbers': [dates(serialOf)],
  'NA for blank': [cells((cell) => cell || 'NA')],
  'N/A for blank': [cells((cell) => cell || 'n/a')],
  'NULL for blank': [cells((cell) => cell || 'NULL')],
  'separate accents': [cells((cell) => cell.normalize('NFD'))],
  '"Last, First" names': [column(/^name/, (cell) => cell.replace(/(.*) (.*)/, '$2, $1'))],
  'ids written as ="0101"': [column(/student_id/, (cell) => `="${cell}"`)],
  'a workbook of text under a title': [underTitle, xlsx],
  'a workbook of numbers, dates and booleans': [
    dates(dateCell),
    column(SCORE_HEADING, Number),
    column(/regulated/, (cell) => cell === 'yes'),
    xlsx,
  ],
  'a workbook that shows 101 as 0101 and 0.62 as 62%': [
    column(/student_id/, zeroPaddedCell),
    column(SCORE_HEADING, percentCell),
    xlsx,
  ],
};

async function assertSameAsClean(steps, options) {
  const school = await addSchool({ upTo: 'staff' });
  for (const { kind, file } of WORKED_EXAMPLE_FILES) {
    const { data } = Papa.parse(readFileSync(file, 'utf8'), { skipEmptyLines: true });
    const saved = steps.reduce((rows, step) => step(rows), data);
    await school.import(kind, Array.isArray(saved) ? csv()(saved) : saved, options);
  }
  await assertExpectedFigures(school);
  for (const { kind } of WORKED_EXAMPLE_FILES) {
    assert.equal(await school.export(kind), await clean.export(kind));
  }
}

for (const [form, steps] of Object.entries(FORMS)) {
  test(`the worked example gives its figures with ${form}`, () => assertSameAsClean(steps));
}

test('US dates give the same figures, once a file that can’t prove its order is told it', async () => {
  await assert.rejects(assertSameAsClean([datesAs('M/D/YYYY')]), /November 2 or February 11/);
  await assertSameAsClean([datesAs('M/D/YYYY')], { dateOrder: 'mdy' });
});

for (const [format, dateOrder] of [
  ['MM/DD/YY h:mm A', 'mdy'],
  ['DD.MM.YYYY', 'dmy'],
]) {
  test(`the worked example gives its figures with dates as ${format}`, () =>
    assertSameAsClean([datesAs(format)], { dateOrder }));
}
