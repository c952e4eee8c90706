import moment from 'moment';
import { sql } from '../db/sql.js';
import { found, invalid } from '../http/refusals.js';

/** Refuses a `day` before the child's first at the school, in any year, as a problem with `field`. */
export async function requireEnrolledBy(tx, viewer, studentId, day, field) {
  const child = await tx.row(sql`
    SELECT name, (SELECT min(starts_on) FROM enrollments WHERE student_id = s.id) AS first_day
    FROM students s WHERE id = ${studentId}`);
  const { name, firstDay } = found(child, 'child');
  if (!firstDay) throw invalid({ studentId: `${name} has never been on the school’s roster.` });
  // Before a year starts, its children are on the roster already.
  const shownEarly = viewer.today < firstDay && firstDay <= viewer.rosterDay;
  if (day < firstDay && !shownEarly) {
    const shown = moment(firstDay).format('MMM D, YYYY');
    throw invalid({
      [field]: `${name} was not on the roster before ${shown}. Choose that day or a later one.`,
    });
  }
}
