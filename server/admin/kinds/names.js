import { nameWords, oneLine, personName, phrase } from '../cells/text.js';
import { quoted } from '../refusal.js';

export const CHILD_SYNONYMS = ['student name', 'child name', 'child’s name', 'student', 'child'];
const WHOLE_NAME = ['name', 'full name', ...CHILD_SYNONYMS];
const FIRST_NAME = ['first name', 'first', 'given name', 'forename', 'student first name'];
const LAST_NAME = ['last name', 'last', 'family name', 'surname', 'student last name'];

/** A person's name, whole or in two columns. */
export const nameColumns = (synonyms) => ({
  name: {
    required: true,
    orElse: ['first_name', 'last_name'],
    verbatim: true,
    read: personName,
    synonyms: ['full name', 'display name', 'last first', ...synonyms],
  },
  first_name: nameHalf(FIRST_NAME),
  last_name: nameHalf(LAST_NAME),
});

const nameHalf = (synonyms) => ({
  verbatim: true,
  importOnly: true,
  // A comma left in would have the joined name read as "Last, First" after an export.
  read: (text) => phrase(text.replaceAll(',', ' ')),
  synonyms,
});

/** The name a row gives, if it gives one. Half a name never replaces a whole one. */
export function nameIn(run, row, { isNew, what }) {
  const { name, first_name: first = '', last_name: last = '' } = row.values;
  const joined = oneLine(`${first} ${last}`);
  // Beside "Surname" alone, "Name" is the first name.
  const lacksLast = name && !nameWords(last).every((word) => nameWords(name).includes(word));
  if (lacksLast && !run.column('first_name')) return `${name} ${last}`;
  if (name || (first && last)) return name ?? joined;
  if (!isNew) return undefined;
  if (!joined) run.requireForNew(row, what, [run.column('name') ? 'name' : 'first_name']);
  return joined;
}

/** A mistyped id, or a column sorted apart from the rest, would file a row under the wrong child. */
export function checkNamedChild(run, row, children) {
  const cell = (headings) => run.ignoredCell(row, headings);
  const name = cell(WHOLE_NAME) || `${cell(FIRST_NAME)} ${cell(LAST_NAME)}`.trim();
  const named = name ? children.named(name) : [];
  const child = children.find(row.values.student_id);
  if (named.length === 0 || named.includes(child)) return;
  const cause = `${child.studentNumber} is ${child.name}, but the row names ${quoted(name)}, who is ${named[0].studentNumber}.`;
  run.problem(row, 'student_id', cause);
}
