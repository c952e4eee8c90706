/*
 * A kind of file has:
 *   columns   by name, each with `read(text, context)`, its `synonyms`, and any of these marks:
 *               required      the header must have it, or all the columns in `orElse`
 *               identifies    it says which record the row is about, so it is never blank
 *               datesHistory  rows about one record may differ when this date does
 *               clearable     CLEAR empties it
 *               verbatim      NA, NULL and CLEAR count only in capitals
 *               importOnly    an export leaves it out
 *   families  columns that the school names itself, such as "skill: Memory"
 *   load      reads what the school has now
 *   plan      checks the rows against that, and returns the function that stores them
 *   exportRows  gives the school's records as rows, by heading
 */
import { AdminRefusal, quoted } from '../refusal.js';
import { bom } from './bom.js';
import { classrooms } from './classrooms.js';
import { activities, questions, strategies } from './library.js';
import { periods } from './periods.js';
import { results } from './results.js';
import { staff } from './staff.js';
import { students } from './students.js';

/** In the order a new school imports them. */
export const KINDS = {
  staff,
  classrooms,
  periods,
  students,
  results,
  bom,
  strategies,
  activities,
  questions,
};

export function kindNamed(name) {
  if (Object.hasOwn(KINDS, name)) return KINDS[name];
  const known = Object.keys(KINDS).join(', ');
  throw new AdminRefusal(`${quoted(name)} is not a kind of file. The kinds are: ${known}.`);
}
