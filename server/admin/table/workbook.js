import { fold, listed } from '@transom/domain/text';
import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { AdminRefusal, quoted } from '../refusal.js';
import { rowsWithinLimits } from './sheetSize.js';
import { readFormatters, shownNumber, withShownCells } from './shownCells.js';
import { unpackWorkbook } from './workbookParts.js';

function cellText(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '###';
  return typeof value === 'number' ? shownNumber(value) : String(value ?? '');
}

const filledRows = (data) =>
  data.flatMap((values, index) =>
    values.some((value) => value !== null)
      ? [{ number: index + 1, cells: values.map(cellText) }]
      : [],
  );

async function checkedWorkbook(bytes) {
  const parts = await unpackWorkbook(bytes);
  const formatters = readFormatters(parts['xl/styles.xml']?.toString());
  for (const [path, part] of Object.entries(parts)) {
    if (!part.includes('sheetData')) continue;
    // Row by row, because one replace over a long sheet holds all its matches in memory at once.
    const rows = rowsWithinLimits(part.toString()).map((row) => withShownCells(row, formatters));
    parts[path] = Buffer.from(rows.join(''));
  }
  return zipSync(parts, { level: 0 });
}

async function readSheets(bytes) {
  try {
    const sheets = await readExcelFile(await checkedWorkbook(bytes));
    // A tab that holds only a chart has no data.
    return sheets.map(({ sheet, data = [] }) => ({ name: sheet, rows: filledRows(data) }));
  } catch (error) {
    if (error instanceof AdminRefusal) throw error;
    throw new AdminRefusal(
      'The file is damaged, or is not an .xlsx workbook. Open it in your spreadsheet, choose ' +
        'Save As, then "Excel Workbook (.xlsx)" or "CSV UTF-8", and import that file.',
    );
  }
}

const namesOf = (sheets) => listed(sheets.map(({ name }) => quoted(name)));

function sheetNamed(sheets, wanted) {
  const sheet = sheets.find(({ name }) => fold(name) === fold(wanted));
  if (sheet) return sheet;
  throw new AdminRefusal(`There is no sheet ${quoted(wanted)}. The file has ${namesOf(sheets)}.`);
}

function sheetWithHeader(sheets, headerIn) {
  const fitting = sheets.filter(({ rows }) => headerIn(rows).isComplete);
  if (fitting.length > 1) {
    throw new AdminRefusal(
      `The sheets ${namesOf(fitting)} could each be meant. Import one at a time with --sheet NAME.`,
    );
  }
  // With no whole header, the nearest one gives the most useful message.
  return fitting[0] ?? sheets.toSorted((a, b) => headerIn(b.rows).fit - headerIn(a.rows).fit)[0];
}

/** The rows of the sheet called `wanted`, or else of the only one with the kind's header. */
export async function readWorkbook(bytes, { wanted, headerIn }) {
  const sheets = await readSheets(bytes);
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  const sheet = wanted ? sheetNamed(sheets, wanted) : sheetWithHeader(filled, headerIn);
  const otherSheets = filled.filter((other) => other !== sheet).map(({ name }) => name);
  return { rows: sheet?.rows ?? [], otherSheets };
}
