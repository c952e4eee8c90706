import { readEnvironment } from './environments.js';
import { kindNamed } from './kinds/index.js';
import { writeCsv } from './table/csv.js';

/** The school's records of one kind, as CSV that imports back unchanged. */
export async function exportCsv(db, { environmentId, kind }) {
  const { columns, families = {}, exportRows } = kindNamed(kind);
  const rows = await readEnvironment(db, environmentId, exportRows);

  const used = [...new Set(rows.flatMap(Object.keys))];
  const headings = [
    ...Object.keys(columns).filter((name) => !columns[name].importOnly),
    ...Object.keys(families).flatMap((family) =>
      used.filter((one) => one.startsWith(`${family}:`)),
    ),
  ];
  return writeCsv([headings, ...rows.map((row) => headings.map((heading) => row[heading]))]);
}
