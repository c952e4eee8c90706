import { sql } from '../db/sql.js';
import { changeEnvironment } from './environments.js';
import { AdminRefusal } from './refusal.js';
import { readSchoolYear } from './schoolYear.js';

async function checkFollows(tx, environment, { year, startsOn }) {
  if (year === environment.year) {
    throw new AdminRefusal(`${environment.id} is already in ${year}.`);
  }
  if (year < environment.year || startsOn <= environment.yearStartsOn) {
    throw new AdminRefusal(
      `A new year must come after ${environment.year}, which starts on ${environment.yearStartsOn}.`,
    );
  }
  const { latest } = await tx.row(sql`
    SELECT max(date) AS latest FROM assessments WHERE environment_id = ${environment.id}`);
  if (latest && latest >= startsOn) {
    throw new AdminRefusal(
      `${environment.year} has a result dated ${latest}, so ${year} can’t start on ${startsOn}. Give a later day with --starts.`,
    );
  }
}

/** Begins a year with no rooms, periods or roster. Children, staff and consultations carry over. */
export async function startYear(db, { environmentId: id, year: name, startsOn: firstDay, dryRun }) {
  const { year, startsOn } = readSchoolYear(name, firstDay);

  async function begin(tx, environment) {
    await checkFollows(tx, environment, { year, startsOn });
    await tx.rows(sql`
      DELETE FROM enrollments WHERE environment_id = ${id} AND starts_on >= ${startsOn}`);
    const ended = await tx.rows(sql`
      UPDATE enrollments SET ends_on = ${startsOn}
      WHERE environment_id = ${id} AND during @> ${startsOn}::date RETURNING student_id`);
    // Last year's grade would otherwise outrank the new room's, and its withdrawal bar the new roster.
    await tx.rows(
      sql`UPDATE students SET grade = NULL, withdrawn_on = NULL WHERE environment_id = ${id}`,
    );
    await tx.rows(sql`
      UPDATE environments SET year = ${year}, year_starts_on = ${startsOn} WHERE id = ${id}`);
    return { year, startsOn, lastYear: environment.year, endedEnrollments: ended.length, dryRun };
  }
  return changeEnvironment(db, id, begin, { dryRun });
}
