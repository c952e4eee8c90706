import { LIMITS } from '@transom/domain/limits';
import { AdminRefusal } from '../refusal.js';
import { MOST_FILLED_ROWS, SHEET_ROWS, tooManyRows } from './limits.js';

const ROW_START = /(?=<(?:\w+:)?row\b)/;
const ROW_NUMBER = /^<[^<>]*? r="(\d+)"/;
const FILLED_CELL = /<(?:\w+:)?c\b[^<>]*? r="([A-Z]+)(\d+)"[^<>/]*>(?!<\/)/g;
const VALUE_END = /<\/(?:\w+:)?(?:v|is)>/;

// As many as a CSV file within the size limit could hold.
const MOST_CELLS = LIMITS.importBytes;

function checkRows(rows) {
  const filled = rows.filter((row) => VALUE_END.test(row));
  const isPastTheSheet = rows.some((row) => row.match(ROW_NUMBER)?.[1] > SHEET_ROWS);
  if (isPastTheSheet || filled.length > MOST_FILLED_ROWS) throw tooManyRows();
}

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

function checkSpread(xml) {
  let [lastColumn, lastRow] = ['', 0];
  for (const [, column, row] of xml.matchAll(FILLED_CELL)) {
    const lead = column.length - lastColumn.length;
    if (lead > 0 || (lead === 0 && column > lastColumn)) lastColumn = column;
    lastRow = Math.max(lastRow, row);
  }
  if (columnNumber(lastColumn) * lastRow > MOST_CELLS) {
    throw new AdminRefusal(
      `A sheet reaches to column ${lastColumn} and row ${lastRow}, which is past the limit of what can be read. Delete the stray cells outside its table.`,
    );
  }
}

/**
 * A sheet's XML cut before each row, if it is within the limits. The workbook reader builds every
 * cell up to the furthest one, and can't be stopped on the way.
 */
export function rowsWithinLimits(xml) {
  const rows = xml.split(ROW_START, SHEET_ROWS + 2);
  if (rows.length > SHEET_ROWS + 1) throw tooManyRows();
  checkRows(rows);
  checkSpread(xml);
  return rows;
}
