import { quoted } from './refusal.js';

const LINES_PER_NOTE = 50;
const ROWS_PER_PROGRESS_LINE = 5000;

function describeNote([heading, lines]) {
  const shown = lines.slice(0, LINES_PER_NOTE);
  if (lines.length > shown.length) shown.push(`…and ${lines.length - shown.length} more.`);
  return [`${heading}:`, ...shown.map((line) => `  ${line}`)].join('\n');
}

/** An import's report as the office reads it. */
export function describeImport({ kind, dryRun, added, changed, unchanged, ignoredColumns, notes }) {
  const counts = `${added} added, ${changed} changed, ${unchanged} left alone`;
  return [
    dryRun ? `Dry run of ${kind}: ${counts}.` : `Imported ${kind}: ${counts}.`,
    ignoredColumns.length > 0 && `Ignored columns: ${ignoredColumns.map(quoted).join(', ')}.`,
    ...Object.entries(notes).map(describeNote),
    dryRun && 'Nothing was stored. Run it again without --dry-run to import.',
  ]
    .filter(Boolean)
    .join('\n');
}

/** Short files print nothing. Progress goes to standard error, apart from the report. */
export function printProgress({ step, done, total }) {
  if (done % ROWS_PER_PROGRESS_LINE === 0) console.error(`${step} ${done} of ${total} rows…`);
}
