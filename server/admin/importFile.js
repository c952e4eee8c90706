import { dateReader } from './cells/dates.js';
import { changeEnvironment } from './environments.js';
import { ImportRun } from './importRun.js';
import { kindNamed } from './kinds/index.js';
import { AdminRefusal, Problems } from './refusal.js';
import { readRows } from './table/readRows.js';
import { readTable } from './table/readTable.js';

const datesIn = ({ columns, rows }) =>
  columns
    .filter(({ spec }) => spec.holdsDates)
    .flatMap(({ index }) => rows.map(({ cells }) => cells[index] ?? ''));

/**
 * Imports the whole file, or throws an AdminRefusal and stores nothing. `columns` maps our column
 * names to the file's headings. Returns the counts `added`, `changed` and `unchanged`, the
 * `ignoredColumns`, and `notes`: lines for the office to read, by heading.
 */
export async function importFile(db, options) {
  const { environmentId, file, dateOrder, sheet, dryRun = false, onProgress = () => {} } = options;
  const kind = kindNamed(options.kind);
  if (options.withdrawAbsent && options.kind !== 'students') {
    throw new AdminRefusal('--withdraw-absent goes with a students file only.');
  }
  const problems = new Problems();
  const table = await readTable(file, { kind, chosen: options.columns ?? {}, sheet, problems });

  async function apply(tx, environment) {
    const run = new ImportRun({ tx, environment, table, problems, options, onProgress });
    for (const name of table.otherSheets) run.note('Sheets that were not read', name);
    const school = await kind.load(tx, environment);
    const readDate = dateReader(datesIn(table), {
      dateOrder,
      timeZone: environment.timeZone,
      onOrderInferred: (line) => run.note('Date order', line),
    });
    const rows = readRows(table, { ...school, environment, readDate }, run);
    const save = await kind.plan(run, rows, school);
    problems.refuseIfAny();
    await save();
    const ignoredColumns = table.ignored.map(({ heading }) => heading);
    return { kind: options.kind, dryRun, ...run.report, ignoredColumns };
  }
  return changeEnvironment(db, environmentId, apply, { dryRun });
}
