import Papa from 'papaparse';
import { AdminRefusal } from '../refusal.js';
import {
  MOST_FILLED_ROWS,
  SHEET_COLUMNS,
  SHEET_ROWS,
  tooManyColumns,
  tooManyRows,
} from './limits.js';

const SEPARATORS = [',', ';', '\t'];
const OPENING_CHARACTERS = 64 * 1024;

const STRAY_QUOTE = 'a quotation mark is not closed, or stands in the middle of a cell.';
const CUT_OFF = 'the file stops in the middle of this row. Save or copy it again.';

// A spreadsheet would run such a cell as a formula, unless an apostrophe comes first.
const FORMULA = /^'*[=+\-@]/;

// Some systems write ="0101" to keep the zero. After a space, quotation marks count as text.
const WRAPPED = /^(?:=|\s+)"([^"]*)"\s*$/;

/** A cell without what was put around it for a spreadsheet's sake. */
export function bareText(cell) {
  const text = cell.replace(WRAPPED, '$1').trim();
  return text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text;
}

export function writeCsv(rows) {
  const text = Papa.unparse(rows, { newline: '\n', escapeFormulae: FORMULA });
  // Without a byte-order mark, Excel shows José as JosÃ©.
  return /\P{ASCII}/u.test(text) ? Papa.BYTE_ORDER_MARK + text : text;
}

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AdminRefusal(
      'The file is not UTF-8 text. In your spreadsheet choose Save As, then "CSV UTF-8" or ' +
        '"Excel Workbook (.xlsx)" without a password, and import that file.',
    );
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
      if (cells.some((cell) => cell.trim())) {
        rows.push({ number, cells, fault: errors.length > 0 ? STRAY_QUOTE : undefined });
      }
      if (number > SHEET_ROWS + 1 || rows.length > MOST_FILLED_ROWS) throw tooManyRows();
    },
  });
  return rows;
}

const onlyLastIsShort = (rows) =>
  rows.length > 2 &&
  rows.findIndex(({ cells }) => cells.length < rows[0].cells.length) === rows.length - 1;

/** The separator is the one that gives the best header: a title or decimal commas mislead a guess. */
export function readCsv(bytes, { headerIn }) {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const opening = text.slice(0, OPENING_CHARACTERS);
  const fits = SEPARATORS.map((separator) => headerIn(parseRows(opening, separator)).fit);
  const rows = parseRows(text, SEPARATORS[fits.indexOf(Math.max(...fits))]);
  if (!text.endsWith('\n') && onlyLastIsShort(rows.slice(headerIn(rows).position))) {
    rows.at(-1).fault ??= CUT_OFF;
  }
  return { rows };
}
