import { trendSince } from '@transom/domain/behavior';
import { buildChildProfile } from '@transom/domain/profile/childProfile';
import { ABSENCES } from '../absences/absences.js';
import { ALL_SCORES } from '../classrooms/queries.js';
import { CONSULTATIONS, REQUESTS, VISITS } from '../consultations/collections.js';
import { schoolDate, startOfDay } from '../db/schoolTime.js';
import { jsonRows, sql } from '../db/sql.js';
import { found } from '../http/refusals.js';
import { INCIDENTS } from '../incidents/incidents.js';
import { activityFinder, schoolEntries } from '../library/shelves.js';
import { NOTES } from '../notes/collection.js';
import { periodsJson } from '../periods/queries.js';
import { RECOMMENDATIONS } from '../recommendations/recommendations.js';
import { embedded } from '../records/reads.js';
import { joinStay } from './stays.js';
import { STUDENT_COLUMNS } from './students.js';

// The full list has a screen of its own.
const INCIDENTS_SHOWN = 5;

/** The latest shared recommendation. A revision that names no reinforcer keeps the last one named. */
function currentRecommendation(shared) {
  if (shared.length === 0) return null;
  const { preferredReinforcer } = shared.find((one) => one.preferredReinforcer) ?? shared[0];
  return RECOMMENDATIONS.present({ ...shared[0], preferredReinforcer });
}

export async function readChildProfile(db, viewer, studentId) {
  const theirs = (collection, limit) => embedded(collection, viewer, { studentId }, limit);
  const row = await db.row(sql`
    SELECT ${STUDENT_COLUMNS}, ${periodsJson(viewer, {})} AS periods,
      ${jsonRows(sql`SELECT ${ALL_SCORES} FROM assessments WHERE student_id = s.id`)} AS results,
      ${schoolEntries(viewer, 'activities')} AS library,
      ${jsonRows(sql`
        SELECT id, date, title, summary, entries FROM bom_reports WHERE student_id = s.id
        ORDER BY date DESC, title DESC`)} AS bom_reports,
      ARRAY(SELECT ${schoolDate(viewer, 'at')}::text FROM incidents WHERE student_id = s.id
        AND NOT withdrawn AND at >= ${startOfDay(viewer, trendSince(viewer.today))}) AS incident_dates,
      ${theirs(INCIDENTS, INCIDENTS_SHOWN)} AS incidents, ${theirs(NOTES)} AS notes,
      ${theirs(REQUESTS)} AS requests, ${theirs(CONSULTATIONS)} AS consultations,
      ${theirs(VISITS)} AS visits, ${theirs(ABSENCES)} AS absences,
      ${theirs(RECOMMENDATIONS)} AS recommendations
    FROM students s ${joinStay('s.id', viewer.rosterDay)}
    WHERE s.id = ${studentId} AND s.environment_id = ${viewer.environmentId}`);

  const { periods, bomReports, incidents, notes, visits, absences } = found(row, 'child');
  const { year, today } = viewer;
  return {
    ...buildChildProfile({
      student: row,
      periods,
      year,
      today,
      findActivities: activityFinder(row.library),
    }),
    bomReports,
    incidents,
    notes,
    visits,
    absences,
    request: row.requests.at(-1) ?? null,
    consultation: row.consultations[0] ?? null,
    recommendation: currentRecommendation(row.recommendations),
  };
}
