import { oneLine, personName, phrase } from '../cells/text.js';

/** A person's name, whole or in two columns. */
export const nameColumns = (synonyms) => ({
  name: {
    required: true,
    orElse: ['first_name', 'last_name'],
    verbatim: true,
    read: personName,
    synonyms: ['full name', 'display name', ...synonyms],
  },
  first_name: nameHalf(['first', 'given name', 'forename', 'student first name']),
  last_name: nameHalf(['last', 'family name', 'surname', 'student last name']),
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
  if (name || (first && last)) return name ?? joined;
  if (!isNew) return undefined;
  if (joined) run.note('Added with only a first or last name', `Row ${row.number}: ${joined}`);
  else run.requireForNew(row, what, [run.column('name') ? 'name' : 'first_name']);
  return joined;
}
