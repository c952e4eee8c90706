import { counted, countedChildren } from '@transom/domain/text';
import { ERASED_NAME } from './eraseMentions.js';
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
export function printProgress({ step, done, total, what }) {
  if (done % ROWS_PER_PROGRESS_LINE === 0) console.error(`${step} ${done} of ${total} ${what}…`);
}

export const describeEnvironment = ({ id, schoolName, year, yearStartsOn }) =>
  `Added ${id}: ${schoolName}, in the year ${year}, which starts on ${yearStartsOn}.\n` +
  'Next, import its staff, classrooms, periods, students and results, in that order.';

export const describeRenaming = ({ what, name, newName }) =>
  `Renamed the ${what} ${quoted(name)} to ${quoted(newName)}.\n` +
  `Change it in your files too: an import finds a ${what} by its name.`;

export const describeRemoval = ({ what, name }) =>
  `Removed the ${what} ${quoted(name)}.\n` +
  `Take it out of your ${what}s file too, or the next import adds it again.`;

export function describeNewYear({ year, startsOn, lastYear, endedEnrollments, dryRun }) {
  const ending = `the ${lastYear} rooms of ${countedChildren(endedEnrollments)}`;
  return dryRun
    ? `Dry run: ${year} would start on ${startsOn} and end ${ending}. Nothing was stored.`
    : `The year is now ${year}. It starts on ${startsOn}, which ends ${ending}.\n` +
        'Next, import the new year’s classrooms, periods and students.';
}

export const describeErasure = ({ studentNumber, mentions }) =>
  [
    `Erased ${studentNumber} and every record about them.`,
    mentions === null
      ? 'Their name could also mean someone else, so it was left wherever staff typed it in other records.'
      : `Their full name became ${ERASED_NAME} in ${counted(mentions, 'other record')}.`,
    'A first name, nickname or photo in a record that was not linked to them can’t be found this way.',
  ].join('\n');

export const describeMinVersion = ({ minVersion, iosUrl, androidUrl }) =>
  [
    `Apps older than ${minVersion} now ask for an update.`,
    `iOS link: ${iosUrl ?? 'none yet (--ios-url)'}`,
    `Android link: ${androidUrl ?? 'none yet (--android-url)'}`,
  ].join('\n');
