import { quoted, Unreadable } from '../refusal.js';
import { bareText } from './csv.js';

const MARKERS = { blank: /^(|na|n\/a|null)$/i, clear: /^clear$/i };
// Na and Null are names, and "clear" is a finding, so in a `verbatim` column the case counts.
const VERBATIM_MARKERS = { blank: /^(|NA|[Nn]\/[Aa]|NULL|null)$/, clear: /^CLEAR$/ };

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const CONTROL = /[^\P{Cc}\s]/u;
const SPREADSHEET_ERROR = /^#(N\/A|DIV\/0!|[A-Z]+[!?]|##+)$/;

/** A cell's value: undefined when blank, null when it says CLEAR. */
export function readCell(cell, spec, context) {
  const text = bareText(cell.replace(INVISIBLE, '')).normalize();
  const { blank, clear } = spec.verbatim ? VERBATIM_MARKERS : MARKERS;
  if (blank.test(text)) {
    return spec.identifies ? new Unreadable('it is blank, and every row needs it.') : undefined;
  }
  if (clear.test(text)) {
    return spec.clearable ? null : new Unreadable('this column can’t be emptied with CLEAR.');
  }
  if (SPREADSHEET_ERROR.test(text)) {
    return new Unreadable(`${text} is a spreadsheet error. Fix it there and save the file again.`);
  }
  if (CONTROL.test(text) || !text.isWellFormed()) {
    return new Unreadable(`${quoted(text)} holds a character that can’t be stored.`);
  }
  return spec.read(text, context);
}

/** Why a row's cells may not stand under their headings, if there is a reason. */
function shapeFault(cells, width, evenlyPadded) {
  if (cells.length <= width) return null;
  if (evenlyPadded && cells.slice(width).every((cell) => !cell.trim())) return null;
  return `it has ${cells.length} cells and the header has ${width}. Put quotation marks around a value that holds a comma.`;
}

/**
 * Each row's `values` by column name, without its blank cells. A cell that can't be read becomes a
 * problem, and its row is still checked further unless nothing says which record it is about.
 */
export function readRows({ header, columns, rows }, context, run) {
  const { problems, onProgress } = run;
  const evenlyPadded = rows.every(({ cells }) => cells.length === rows[0].cells.length);
  const read = [];
  rows.forEach((row, position) => {
    onProgress({ step: 'Checked', done: position + 1, total: rows.length, what: 'rows' });
    const { number, cells } = row;
    const repeatsHeader = columns.every(({ index }) => cells[index] === header.cells[index]);
    if (repeatsHeader) return;
    const fault = row.fault ?? shapeFault(cells, header.cells.length, evenlyPadded);
    if (fault) return problems.add({ row: number, cause: fault });
    if (columns.some(({ index }) => index >= cells.length)) {
      run.note('Shorter than the header, so read as ending in blanks', `Row ${number}`);
    }

    const values = {};
    const unreadable = [];
    let identified = true;
    for (const { name, heading, index, spec } of columns) {
      const value = readCell(cells[index] ?? '', spec, context);
      if (value instanceof Unreadable) {
        problems.add({ row: number, column: heading, cause: value.cause });
        unreadable.push(name);
        if (spec.identifies || spec.datesHistory) identified = false;
      } else if (value !== undefined) {
        values[name] = value;
      }
    }
    if (identified) read.push({ number, cells, values, unreadable });
  });
  return read;
}
