import { LIMITS } from '@transom/domain/limits';
import Papa from 'papaparse';
import { AdminRefusal } from '../refusal.js';
import {
  HEADER_SEARCH_ROWS,
  SHEET_COLUMNS,
  SHEET_ROWS,
  tooManyColumns,
  tooManyRows,
} from './limits.js';

const SEPARATORS = [',', ';', '\t'];
const OPENING_CHARACTERS = 64 * 1024;

// A spreadsheet would run such a cell as a formula, unless an apostrophe comes first.
const FORMULA = /^'*[=+\-@]/;

export const withoutFormulaGuard = (text) =>
  text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text;

export const writeCsv = (rows) =>
  `${Papa.unparse(rows, { newline: '\n', escapeFormulae: FORMULA })}\n`;

function decode(bytes) {
  const refusal = new AdminRefusal(
    'The file is not UTF-8 text. In your spreadsheet choose Save As, then "CSV UTF-8" or ' +
      '"Excel Workbook (.xlsx)" without a password, and import that file.',
  );
  if (bytes.includes(0)) throw refusal;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal;
  }
}

/** The rows that hold something, numbered as a spreadsheet would show them. */
function parseRows(text, delimiter) {
  const rows = [];
  let number = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, so it could not stop at the limit.
    fastMode: false,
    step({ data: cells, errors }) {
      number += 1;
      if (cells.length > SHEET_COLUMNS) throw tooManyColumns();
      if (number > SHEET_ROWS + 1) throw tooManyRows();
      if (rows.length > LIMITS.importRows + HEADER_SEARCH_ROWS) throw tooManyRows();
      if (cells.some((cell) => cell.trim())) {
        rows.push({ number, cells, hasStrayQuote: errors.length > 0 });
      }
    },
  });
  return rows;
}

/** The separator is the one under which `fit(rows)` is best: a title or decimal commas mislead a guess. */
export function readCsv(bytes, fit) {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const opening = text.slice(0, OPENING_CHARACTERS);
  const fits = SEPARATORS.map((separator) => fit(parseRows(opening, separator)));
  return parseRows(text, SEPARATORS[fits.indexOf(Math.max(...fits))]);
}
