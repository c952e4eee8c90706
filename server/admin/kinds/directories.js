import { fold } from '@transom/domain/text';
import { sql } from '../../db/sql.js';
import { nameWords, phrase } from '../cells/text.js';
import { groupBy } from '../groupBy.js';
import { quoted, Unreadable } from '../refusal.js';

const NAMES_SUGGESTED = 12;
const REFORMATTED_NUMBER = /^(\d([.,]\d+)?e\+\d+|\d+[.,]0+|\d{1,3}(,\d{3})+)$/i;

const withoutZeros = (text) => fold(text).replace(/^'?0*(?=.)/, '');

/** Finds records by name, and knows when a new name is only a known one that a spreadsheet spoiled. */
export function directory(records, nameOf, keyOf) {
  const byKey = new Map(records.map((record) => [keyOf(nameOf(record)), record]));
  const lookalikes = new Map(records.map(nameOf).map((name) => [withoutZeros(name), name]));
  const find = (name) => byKey.get(keyOf(name));

  const lookalike = (name) => lookalikes.get(withoutZeros(name));

  function lookalikeFault(name) {
    const known = lookalike(name);
    if (known === undefined || keyOf(known) === keyOf(name)) return undefined;
    const difference =
      fold(known) === fold(name)
        ? 'case or accents. Write it the same way.'
        : 'leading zeros, which spreadsheets drop. Format the column as text and write it the same way.';
    return new Unreadable(`${quoted(name)} differs from ${quoted(known)} only by ${difference}`);
  }

  /** Reads a name that may be new, and from then on watches for lookalikes of that too. */
  function admit(text) {
    const name = phrase(text);
    if (name instanceof Unreadable || find(name)) return name;
    const fault = lookalikeFault(name);
    if (!fault) lookalikes.set(withoutZeros(name), name);
    return fault ?? name;
  }

  return { all: records, find, lookalike, lookalikeFault, admit };
}

export async function loadChildren(tx, environment) {
  const children = await tx.rows(sql`
    SELECT id, environment_id, student_number, name, grade, birth_date, withdrawn_on FROM students
    WHERE environment_id = ${environment.id} ORDER BY student_number`);
  const nameKey = (name) => nameWords(name).sort().join(' ');
  const byName = groupBy(children, (child) => nameKey(child.name));
  return {
    ...directory(children, (child) => child.studentNumber, String),
    named: (name) => byName.get(nameKey(name)) ?? [],
  };
}

export async function loadRooms(tx, environment) {
  const rooms = await tx.rows(sql`
    SELECT id, environment_id, year, name, grade, program_model, teacher_id, foi_level, strategies
    FROM classrooms WHERE environment_id = ${environment.id} AND year = ${environment.year}
    ORDER BY name`);
  return directory(rooms, (room) => room.name, fold);
}

export const childLabel = (child) => `${child.studentNumber} ${child.name}`;

/** Says that this year has no such room or period, and which it has. */
export function notInThisYear(what, name, records, { year }) {
  const names = records.slice(0, NAMES_SUGGESTED).map((record) => record.name);
  const more = records.length > NAMES_SUGGESTED ? ' and others' : '';
  const advice = names.length ? `It has ${names.join(', ')}${more}.` : `Import ${what}s first.`;
  return `${quoted(name)} is an unknown ${what} in ${year}. ${advice}`;
}

function studentIdColumn(readUnknown) {
  return {
    required: true,
    identifies: true,
    synonyms: ['id', 'student number', 'student no', 'child id', 'pupil id', 'id number'],
    read(text, { children }) {
      if (children.find(text)) return text;
      if (!REFORMATTED_NUMBER.test(text)) return readUnknown(text, children);
      return new Unreadable(
        `${quoted(text)} is an id that a spreadsheet turned into a number. Format the column as text and enter the ids again.`,
      );
    },
  };
}

export const ANY_STUDENT_ID = studentIdColumn((text, children) => children.admit(text));

export const KNOWN_STUDENT_ID = studentIdColumn(
  (text, children) =>
    children.lookalikeFault(text) ??
    new Unreadable(`${quoted(text)} is an unknown student id. Import the child in students first.`),
);

export const ROOM_SYNONYMS = ['homeroom', 'room', 'class', 'classroom'].flatMap((word) => [
  word,
  `${word} name`,
]);
