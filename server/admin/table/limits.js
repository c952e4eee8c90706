import { LIMITS } from '@transom/domain/limits';
import { AdminRefusal } from '../refusal.js';

// A spreadsheet's own size. One may be saved whole, with every cell past the data empty.
export const SHEET_ROWS = 2 ** 20;
export const SHEET_COLUMNS = 2 ** 14;

/** The header and the rest. A title counts, so that the limit is known before anything is read. */
export const MOST_FILLED_ROWS = 1 + LIMITS.importRows;

const megabytes = (bytes) => `${bytes / 1024 / 1024} MB`;
const figure = (count) => count.toLocaleString('en-US');

const pastLimit = (limit) =>
  new AdminRefusal(`The file is past the limit of ${limit}. Split it and import each part.`);

export const tooManyBytes = () => pastLimit(megabytes(LIMITS.importBytes));
export const tooManyUnpackedBytes = () =>
  pastLimit(`${megabytes(LIMITS.importUnpackedBytes)} unpacked`);
export const tooManyRows = () => pastLimit(`${figure(LIMITS.importRows)} rows`);
export const tooManyColumns = () => pastLimit(`${figure(SHEET_COLUMNS)} columns`);
