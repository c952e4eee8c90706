import { KINDS } from './kinds/index.js';
import { columnNames } from './table/header.js';

const EXAMPLES = {
  'add-environment': [
    'riverbend --name "Riverbend" \\\n      --school "Riverbend Early Learning" --time-zone America/Chicago --year 2026-27',
  ],
  import: [
    'staff staff.csv --environment riverbend',
    'students roster.xlsx --environment riverbend --column student_id=local_id --dry-run',
    'results fall.csv --environment riverbend --column "skill: Reading=read" --date-order mdy',
  ],
  export: ['students --environment riverbend > students.csv'],
  'rename-classroom': ['Mapel Maple --environment riverbend'],
  'remove-classroom': ['"Room 12" --environment riverbend'],
  'rename-period': ['Wnter Winter --environment riverbend'],
  'remove-period': ['"Fall 2026" --environment riverbend'],
  'start-year': ['2027-28 --environment riverbend --starts 2027-08-01'],
  'erase-student': ['0114 --environment riverbend --yes'],
  'set-min-version': ['1.2.0 --ios-url https://apps.apple.com/app/id000000000'],
};

// Without --silent, npm writes its own two lines at the top of an export.
const example = (command, rest) =>
  `  npm run ${command === 'export' ? '--silent ' : ''}admin -- ${command} ${rest}`;

const underHeading = (heading, lines) => `\n${heading}\n${lines.join('\n')}`;

export const examplesOf = (command) =>
  underHeading(
    'Examples:',
    EXAMPLES[command].map((rest) => example(command, rest)),
  );

export const OVERVIEW = underHeading('Examples:', [
  ...Object.entries(EXAMPLES).map(([command, [first]]) => example(command, first)),
  '',
  'DATABASE_URL says which PostgreSQL database to use. The guide is docs/back-office.md.',
]);

function describeKind([name, kind]) {
  const columns = columnNames(kind).flatMap((column) => {
    const { required, orElse, importOnly } = kind.columns[column] ?? {};
    if (importOnly) return [];
    if (orElse) return `${column} (or ${orElse.join(' and ')})`;
    return required ? column : `[${column}]`;
  });
  return `  ${name.padEnd(12)}${columns.join(', ')}`;
}

export const KINDS_AND_COLUMNS = underHeading(
  'Kinds, in the order to import them, and their columns ([optional]):',
  Object.entries(KINDS).map(describeKind),
);
