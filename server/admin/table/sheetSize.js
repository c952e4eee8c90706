import { LIMITS } from '@transom/domain/limits';
import { AdminRefusal } from '../refusal.js';
import { HEADER_SEARCH_ROWS, SHEET_ROWS, tooManyRows } from './limits.js';

const ROW_START = /<(?:\w+:)?row\b(?:[^<>]*? r="(\d+)")?/g;
const FILLED_CELL = /<(?:\w+:)?c\b[^<>]*? r="([A-Z]+)(\d+)"[^<>/]*>(?!<\/)/g;
const VALUE_END = /<\/(?:\w+:)?(?:v|is)>/g;

// As many as a CSV file within the size limit could hold.
const MOST_CELLS = LIMITS.importBytes;

function checkRows(xml) {
  const valueEnd = new RegExp(VALUE_END);
  let nextValue = valueEnd.exec(xml);
  let filledRows = 0;
  for (const { index, 1: number } of xml.matchAll(ROW_START)) {
    if (nextValue?.index < index) {
      filledRows += 1;
      valueEnd.lastIndex = index;
      nextValue = valueEnd.exec(xml);
    }
    if (number > SHEET_ROWS || filledRows > LIMITS.importRows + HEADER_SEARCH_ROWS) {
      throw tooManyRows();
    }
  }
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

/** The workbook reader builds every cell up to the furthest one, and can't be stopped on the way. */
export function checkSheetSize(xml) {
  checkRows(xml);
  checkSpread(xml);
}
