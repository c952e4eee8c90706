import { listed } from '@transom/domain/text';
import { keyOf, oneLine, spellingKey } from '../cells/text.js';
import { groupBy } from '../groupBy.js';
import { AdminRefusal, quoted } from '../refusal.js';

// How surely a heading names a column. The surest takes it, and the others are ignored.
const [SYNONYM, OWN_NAME, CHOSEN] = [1, 2, 3];
const LONGEST_ACRONYM = 3;
const HEADER_SEARCH_ROWS = 30;

// Only hints on how to type a cell. Others, such as (percentile) or (Fall), change what it means.
const TYPING_HINT =
  / ?\((0 ?[-–] ?100|out of 100|%|y(es)?\/no?|[mdy]{1,4}([/.-][mdy]{1,4}){2}|last, first|optional|required)\)$/i;

/** A heading's case is its file's habit when it is all one case, so the label gets sentence case. */
function labelIn(heading, written) {
  const label = oneLine(written.replaceAll('_', ' '));
  const shouted = heading === heading.toUpperCase() && label.length > LONGEST_ACRONYM;
  if (!shouted && label !== label.toLowerCase()) return label;
  return label.toLowerCase().replace(/^./u, (letter) => letter.toUpperCase());
}

/** One of the columns a school names itself, such as "skill: Memory". */
function familyColumn({ families = {} }, heading) {
  const [, prefix = '', written] = heading.match(/^(.{1,40}?)(?::| [-–] )(.{1,200})$/) ?? [];
  for (const [family, spec] of Object.entries(families)) {
    if ([family, ...spec.synonyms].map(keyOf).includes(keyOf(prefix)) && spellingKey(written)) {
      const label = labelIn(heading, written);
      return { name: `${family}: ${spellingKey(label)}`, spec, family, label, rank: OWN_NAME };
    }
  }
}

/** Returns a function from a heading to the kind's column. `chosen` maps our names to the file's. */
export function columnMatcher(kind, chosen) {
  const known = new Map();
  for (const [name, spec] of Object.entries(kind.columns)) {
    for (const other of spec.synonyms ?? []) known.set(keyOf(other), { name, spec, rank: SYNONYM });
    known.set(keyOf(name), { name, spec, rank: OWN_NAME });
  }
  function byName(written) {
    const heading = written.replace(TYPING_HINT, '');
    return familyColumn(kind, heading) ?? known.get(keyOf(heading));
  }

  const choices = new Map();
  for (const [ours, theirs] of Object.entries(chosen)) {
    const column = byName(oneLine(ours));
    if (!column) {
      throw new AdminRefusal(
        `--column takes OURS=THEIRS, and ${quoted(ours)} is not one of ours: ${columnNames(kind).join(', ')}.`,
      );
    }
    if (choices.has(spellingKey(theirs))) {
      throw new AdminRefusal(`--column names the file’s ${quoted(theirs)} twice.`);
    }
    choices.set(spellingKey(theirs), { ...column, rank: CHOSEN });
  }
  return (heading) => choices.get(spellingKey(heading)) ?? byName(heading);
}

export const columnNames = ({ columns, families = {} }) => [
  ...Object.keys(columns),
  ...Object.keys(families).map((family) => `${family}: X`),
];

function missingColumns(kind, names) {
  const has = (name) => names.includes(name);
  return Object.entries(kind.columns)
    .filter(([name, { required, orElse }]) => required && !has(name) && !orElse?.every(has))
    .map(([name]) => name);
}

/** The first row that names every required column, or else the nearest. `fit` is how many it names. */
export function findHeader(rows, kind, match) {
  let nearest = { position: 0, fit: 0, isComplete: false };
  for (const [position, { cells }] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    const matches = cells.map((cell) => cell && match(oneLine(cell))?.name);
    const names = [...new Set(matches.filter(Boolean))];
    const isComplete = missingColumns(kind, names).length === 0;
    if (isComplete || names.length > nearest.fit)
      nearest = { position, fit: names.length, isComplete };
    if (isComplete) break;
  }
  return nearest;
}

/** The columns to read, each with its place in the row. */
export function readHeader({ number: row, cells }, { kind, match, chosen, problems }) {
  const headings = cells.map(oneLine);
  const matched = headings
    .map((heading, index) => ({ ...match(heading), heading, index }))
    .filter((column) => column.name);

  const columns = [...groupBy(matched, (column) => column.name).values()].map((rivals) => {
    const rank = Math.max(...rivals.map((rival) => rival.rank));
    const [column, twin] = rivals.filter((rival) => rival.rank === rank);
    if (twin) {
      const choose = rank === SYNONYM ? `, or choose with --column ${column.name}=THEIRS` : '';
      const cause = `it means the same as ${quoted(column.heading)}. Remove one${choose}.`;
      problems.add({ row, column: twin.heading, cause });
    }
    return column;
  });

  const present = `The file has ${listed(headings.filter(Boolean).slice(0, 40).map(quoted))}.`;
  for (const theirs of Object.values(chosen)) {
    if (!headings.some((heading) => spellingKey(heading) === spellingKey(theirs))) {
      const cause = `--column names it, but it is missing. ${present}`;
      problems.add({ row, column: theirs, cause });
    }
  }
  const names = columns.map((column) => column.name);
  missingColumns(kind, names).forEach((name, index) => {
    const cause = `this column is missing. If it has another heading, add --column ${name}=THEIRS.`;
    problems.add({ row, column: name, cause: index === 0 ? `${cause} ${present}` : cause });
  });
  return columns;
}
