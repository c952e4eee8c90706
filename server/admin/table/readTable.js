import { createReadStream } from 'node:fs';
import { LIMITS } from '@transom/domain/limits';
import { oneLine } from '../cells/text.js';
import { AdminRefusal } from '../refusal.js';
import { readCsv } from './csv.js';
import { columnMatcher, findHeader, readHeader } from './header.js';
import { tooManyBytes } from './limits.js';

const FILE_FAULTS = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'you may not open it',
};

async function readBytes(file) {
  // Reading stops one byte past the limit, which also holds for a pipe, whose size is unknown.
  const stream = createReadStream(file, { end: LIMITS.importBytes });
  const chunks = await stream.toArray().catch((error) => {
    throw new AdminRefusal(`${file} can’t be read: ${FILE_FAULTS[error.code] ?? error.message}.`);
  });
  const bytes = Buffer.concat(chunks);
  if (bytes.length > LIMITS.importBytes) throw tooManyBytes();
  return bytes;
}

const isZip = (bytes) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

function ignoredColumns(header, columns, rows) {
  const read = new Set(columns.map((column) => column.index));
  return header.cells.map(oneLine).flatMap((heading, index) => {
    if (read.has(index)) return [];
    if (heading) return { heading, index };
    const filled = rows.some(({ cells }) => cells[index]?.trim());
    return filled ? { heading: `column ${index + 1} (no heading)`, index } : [];
  });
}

/** A CSV or .xlsx file as the kind's columns and the rows of text under them. */
export async function readTable(file, { kind, chosen, sheet, problems }) {
  const match = columnMatcher(kind, chosen);
  const headerIn = (rows) => findHeader(rows, kind, match);
  const bytes = await readBytes(file);
  // The workbook libraries are loaded only for a workbook, to keep the command quick.
  const read = isZip(bytes) ? (await import('./workbook.js')).readWorkbook : readCsv;
  const { rows: allRows, otherSheets = [] } = await read(bytes, { wanted: sheet, headerIn });
  if (allRows.length === 0) throw new AdminRefusal('The file is empty.');

  const { position } = headerIn(allRows);
  const header = allRows[position];
  const rows = allRows.slice(position + 1);

  if (header.fault) problems.add({ row: header.number, cause: header.fault });
  const columns = readHeader(header, { kind, match, chosen, problems });
  problems.refuseIfAny();
  return { header, columns, rows, otherSheets, ignored: ignoredColumns(header, columns, rows) };
}
