import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@transom/domain/limits';
import { counts, noted, openOffice, places } from './support/office.js';
import { errorCell, formulaCell, workbook, workbookParts, zipped } from './support/workbook.js';

const { addSchool } = await openOffice();
const school = await addSchool({ upTo: 'results' });

const HEADER = 'student_id,period,date,brain_score';
const GOOD_ROW = '0102,Fall,2026-09-14,35';
const SHEET = 'xl/worksheets/sheet1.xml';
const sheetWith = (score) => [HEADER.split(','), ['0101', 'Fall', '2026-09-14', score]];
const messageFor = async (...file) => (await school.refusal('results', ...file)).message;

for (const [fault, row, column, cause] of [
  [
    'a date that could be either way',
    '0101,Fall,09/10/2026,62',
    'date',
    /September 10 or October 9.*--date-order/,
  ],
  ['a score out of range', '0101,Fall,2026-09-14,162', 'brain_score', /range 0 to 100/],
  ['a score that is not a number', '0101,Fall,2026-09-14,absent', 'brain_score', /not a number/],
  [
    'two rows that disagree',
    '0102,fall,9/14/2026,53',
    'brain_score',
    /"53" disagrees with "35" in row 2/,
  ],
  ['an unknown child', '0999,Fall,2026-09-14,62', 'student_id', /unknown student/],
  ['an id that lost its zero', '101,Fall,2026-09-14,62', 'student_id', /"0101".*leading zeros/],
  ['an id turned into a number', '1.01E+11,Fall,2026-09-14,62', 'student_id', /as text/],
  ['an unknown period', '0101,Autumn,2026-09-14,62', 'period', /Fall, Winter, Spring/],
  ['a date outside its period', '0101,Fall,2026-10-03,62', 'date', /outside Fall.*extend/],
  ['CLEAR where a value is needed', '0101,Fall,CLEAR,62', 'date', /can’t be emptied/],
  ['a decimal comma that splits a cell', '0101,Fall,2026-09-14,49,96', null, /5 cells/],
  ['a quotation mark left open', '0101,"Fall,2026-09-14,62', null, /quotation mark/],
]) {
  test(`${fault} is refused by row, column and cause, and nothing is stored`, async () => {
    const refusal = await school.refusal('results', [HEADER, GOOD_ROW, row]);
    assert.deepEqual(places(refusal), [[3, column]]);
    assert.match(refusal.message, cause);
    assert.deepEqual(await school.records('results'), []);
  });
}

test('one run counts every problem, and gives the first 50 as the file numbers and heads them', async () => {
  const bad = Array.from({ length: 60 }, (_, index) => `9${index},Fall,2026-09-14,62`);
  const file = ['Fall results', '', 'ID,Term,Test date,Brain', '0101,Fall,2026-12-01,x', ...bad];
  const refusal = await school.refusal('results', file);
  assert.equal(refusal.problems.length, 50);
  assert.deepEqual(places(refusal).slice(0, 3), [
    [4, 'Brain'],
    [4, 'Test date'],
    [5, 'ID'],
  ]);
  assert.match(refusal.message, /62 problems[^]*12 more/);
});

test('a missing column is named, with the headings the file has', async () => {
  const message = await messageFor(['local_id,period,date', '0101,Fall,2026-09-14']);
  assert.match(message, /--column student_id=THEIRS.*"local_id"/);
});

test('two headings for one column are refused', async () => {
  assert.match(await messageFor([`${HEADER},Brain Score`]), /same as "brain_score"/);
  assert.match(await messageFor([`${HEADER},skill: Memory,Skill:memory`]), /same as/);
  assert.match(await messageFor(['ID,Student #,period,date']), /--column student_id/);
});

test('--column outranks our own heading, and the rest are named as ignored', async () => {
  const other = await addSchool({ upTo: 'results' });
  const file = ['student_id,local_id,period,date,read,', '77,0101,Fall,2026-09-14,62,x'];
  const columns = { student_id: 'Local ID', 'skill: Reading': 'read' };
  const { ignoredColumns } = await other.import('results', file, { columns });
  assert.deepEqual(ignoredColumns, ['student_id', 'column 6 (no heading)']);
  assert.equal((await other.recordsOf('results', '0101'))[0]['skill: Reading'], '62');
});

test('a --column that fits neither side is refused', async () => {
  assert.match(await messageFor([HEADER], { columns: { pupil: 'date' } }), /not one of ours/);
  assert.match(await messageFor([HEADER], { columns: { persona: 'type' } }), /"type".*missing/);
});

test('text that is not UTF-8 gets told how to save it', async () => {
  for (const encoding of ['latin1', 'utf16le']) {
    assert.match(await messageFor(Buffer.from(`${HEADER},Pérez\n`, encoding)), /"CSV UTF-8"/);
  }
  assert.match(await messageFor(''), /empty/);
});

test('a file cut off inside a row is refused, and other short rows are pointed out', async () => {
  const file = `${HEADER},neuro_age\n${GOOD_ROW},43\n0101,Fall,2026-09-14,6`;
  assert.match(await messageFor(file), /Row 3: the file stops/);
  const report = await school.import('results', `${file}\n`, { dryRun: true });
  assert.deepEqual(noted(report, /Shorter/), ['Row 3']);
});

test('a workbook’s errors and uncalculated formulas are not taken for blanks', async () => {
  for (const cell of [errorCell('#DIV/0!'), formulaCell('60+2')]) {
    const refusal = await school.refusal('results', workbook({ Fall: sheetWith(cell) }));
    assert.deepEqual(places(refusal), [[2, 'brain_score']]);
  }
});

test('a formula that shows 50 is not below 50', async () => {
  const other = await addSchool({ upTo: 'results' });
  const mean = formulaCell('AVERAGE(E2:G2)', '49.999999999999993');
  await other.import('results', workbook({ Fall: sheetWith(mean) }));
  assert.equal((await other.records('results'))[0].brain_score, '50');
});

test('the sheet with the header is read, and of two that have it one must be chosen', async () => {
  const sheets = { Cover: [['Results']], Fall: sheetWith(62) };
  const report = await school.import('results', workbook(sheets), { dryRun: true });
  assert.deepEqual([report.added, noted(report, /Sheets/)], [1, ['Cover']]);

  const two = workbook({ ...sheets, Draft: sheetWith(999) });
  assert.match(await messageFor(two), /"Fall" and "Draft".*--sheet/);
  assert.match(await messageFor(two, { sheet: 'Spring' }), /no sheet "Spring"/);
  const chosen = await school.import('results', two, { sheet: 'fall', dryRun: true });
  assert.deepEqual(counts(chosen), [1, 0, 0]);
});

test('a tab that holds only a chart is passed over', async () => {
  const parts = workbookParts({ Fall: sheetWith(62), Chart: [] });
  const links = 'xl/_rels/workbook.xml.rels';
  parts[links] = parts[links].replace(/worksheet(?=" Target="worksheets\/sheet2)/, 'chartsheet');
  assert.deepEqual(
    counts(await school.import('results', zipped(parts), { dryRun: true })),
    [1, 0, 0],
  );
});

test('a file past a limit is refused by naming the limit', async () => {
  assert.match(await messageFor(Buffer.alloc(LIMITS.importBytes + 1, 'a')), /20 MB/);
  const rows = Array(LIMITS.importRows + 1).fill(GOOD_ROW);
  assert.match(await messageFor([HEADER, ...rows]), /100,000 rows/);
  const tall = workbook({ Fall: Array(LIMITS.importRows + 2).fill([1]) });
  assert.match(await messageFor(tall), /100,000 rows/);
});

test('a workbook is held to the unpacked size it declares', async () => {
  function declaring(size) {
    const bytes = workbook({ Fall: sheetWith(62) });
    const sizeInDirectory = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(size, sizeInDirectory);
    return bytes;
  }
  assert.match(await messageFor(declaring(LIMITS.importUnpackedBytes + 1)), /200 MB unpacked/);
  assert.match(await messageFor(declaring(10)), /damaged/);
});

test('a stray cell in a sheet’s far corner is refused before the sheet is built', async () => {
  const parts = workbookParts({ Fall: sheetWith(62) });
  const corner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  parts[SHEET] = parts[SHEET].replace('</sheetData>', `${corner}$&`);
  assert.match(await messageFor(zipped(parts)), /column XFD and row 1048576/);
});
