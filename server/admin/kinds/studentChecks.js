// Rows that are valid, and yet likely to leave the roster other than the office expects.
import { monthsBetween } from '@transom/domain/calendar';
import { childLabel } from './directories.js';

const OLDEST_STUDENT_YEARS = 22;
const STATUS_HEADINGS = ['status', 'enrollment status', 'student status', 'active', 'enrolled'];
const HAS_LEFT = /^(withdr[ae]w|inactive|transfer|graduated|left|exited|dropped|(n|no|false)$)/i;

export function checkBirthDate(run, row, child) {
  const { birth_date: birthDate } = row.values;
  const { today } = run.environment;
  if (birthDate > today) {
    run.problem(row, 'birth_date', `${birthDate} is in the future.`);
  } else if (birthDate && monthsBetween(birthDate, today) > OLDEST_STUDENT_YEARS * 12) {
    run.note('Check these birth dates', `${childLabel(child)}: ${birthDate}`);
  }
}

/** An id that has passed to another child, half a name, or a child back under another id. */
export function checkIdentity(run, stored, child, children) {
  if (stored && child.name !== stored.name) {
    const line = `${childLabel(stored)} is now ${child.name}`;
    run.note('Renamed (check that it is the same child)', line);
  }
  if (stored || !child.name) return;
  if (!child.name.includes(' '))
    run.note('Added with only a first or last name', childLabel(child));
  const double = children
    .named(child.name)
    .find(({ birthDate }) => !birthDate || !child.birthDate || birthDate === child.birthDate);
  if (double) {
    const heading = 'Added under a name that another id has (check that these are two children)';
    run.note(heading, `${childLabel(child)}: also ${double.studentNumber}`);
  }
}

/** A status has no date, so it withdraws nobody. */
export function checkStatus(run, row, child, history) {
  const status = run.ignoredCell(row, STATUS_HEADINGS);
  if (HAS_LEFT.test(status) && history.roomOn(run.environment.rosterDay)) {
    const heading = 'On the roster whatever their status says (give the date in a left_on column)';
    run.note(heading, childLabel(child));
  }
}
