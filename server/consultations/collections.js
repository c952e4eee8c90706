import { z } from 'zod';
import { seesChild } from '../access/records.js';
import { ORDER } from '../db/paging.js';
import { startOfDay } from '../db/schoolTime.js';
import { empty, isoTime, matching, raw, sql } from '../db/sql.js';
import { id } from '../http/schemas.js';
import { INCIDENTS, recentIncidentCount } from '../incidents/incidents.js';
import { embedded, nameOf } from '../records/reads.js';
import { inRoom, joinStay } from '../students/stays.js';
import { presentStudent, studentJson } from '../students/students.js';

const INCIDENTS_WITH_A_REQUEST = 5;

/** What a principal decides by. Teachers may not read incidents, so they get none of it. */
function backgroundColumns(viewer, whole) {
  if (viewer.role === 'teacher') return empty;
  const count = sql`, ${recentIncidentCount(viewer, 'r.student_id')} AS "recentIncidentCount"`;
  if (!whole) return count;
  return sql`${count}, ${studentJson(viewer, 'r.student_id')} AS student,
    ${embedded(INCIDENTS, viewer, { studentId: raw('r.student_id') }, INCIDENTS_WITH_A_REQUEST)} AS incidents`;
}

export const REQUESTS = {
  table: 'requests',
  what: 'request',
  permission: 'readChildren',
  filters: { studentId: id, classroomId: id, state: z.enum(['pending', 'approved', 'declined']) },
  order: ORDER.oldestFirst,
  listOrder: ({ state }) => (state === 'pending' ? ORDER.oldestFirst : ORDER.newestFirst),
  select: (viewer, { studentId, classroomId, state, whole }) => sql`
    SELECT r.id, r.student_id AS "studentId", (SELECT name FROM students WHERE id = r.student_id) AS "studentName",
      stay.classroom_name AS "classroomName",
      r.author_id AS "requesterUid", ${nameOf('r.author_id')} AS "requesterName",
      r.reason, r.state, r.decline_reason AS "declineReason",
      ${nameOf('r.decided_by')} AS "decidedByName", ${isoTime('r.decided_at')} AS "decidedAt",
      ${isoTime('r.reminder_at')} AS "reminderAt", ${isoTime('r.at')} AS at, r.at AS sort_key
      ${backgroundColumns(viewer, whole)}
    FROM requests r ${joinStay('r.student_id', viewer.rosterDay)}
    WHERE r.environment_id = ${viewer.environmentId} AND ${seesChild(viewer, 'r.student_id')}
      ${matching({ 'r.student_id': studentId, 'r.state': state })} ${inRoom('r.student_id', classroomId)}`,
  present: (request) =>
    request.student ? { ...request, student: presentStudent(request.student) } : request,
};

export const VISITS = {
  table: 'visits',
  what: 'visit',
  permission: 'readSchool',
  filters: { studentId: id, classroomId: id },
  order: ORDER.newestFirst,
  select: (viewer, { studentId, classroomId }) => sql`
    SELECT v.id, v.student_id AS "studentId", v.author_id AS "coachUid", ${nameOf('v.author_id')} AS "coachName",
      ${isoTime('v.scheduled_at')} AS "scheduledAt", v.status, v.version, v.scheduled_at AS sort_key
    FROM visits v ${joinStay('v.student_id', viewer.rosterDay)}
    WHERE v.environment_id = ${viewer.environmentId}
      ${matching({ 'v.student_id': studentId })} ${inRoom('v.student_id', classroomId)}`,
};

/** The children who are enrolled now. */
export const CONSULTATIONS = {
  table: 'consultations',
  what: 'consultation',
  permission: 'readSchool',
  filters: { studentId: id, classroomId: id },
  order: ORDER.newestFirst,
  select: (viewer, { studentId, classroomId }) => sql`
    SELECT k.id, k.student_id AS "studentId", s.name AS "studentName", stay.classroom_name AS "classroomName",
      s.consultation_status AS status, k.coach_id AS "coachUid", ${nameOf('k.coach_id')} AS "coachName",
      ${isoTime('k.enrolled_at')} AS "enrolledAt", k.enrolled_at AS sort_key,
      (SELECT ${isoTime('min(scheduled_at)')} FROM visits WHERE student_id = k.student_id AND status = 'scheduled'
        AND scheduled_at >= ${startOfDay(viewer, viewer.today)}) AS "nextVisitAt",
      (SELECT reason FROM requests WHERE student_id = k.student_id AND state = 'approved'
        AND decided_at >= k.enrolled_at LIMIT 1) AS reason,
      (SELECT id FROM recommendations WHERE student_id = k.student_id AND shared_at IS NOT NULL
        ORDER BY shared_at DESC LIMIT 1) AS "recommendationId",
      ${embedded(VISITS, viewer, { studentId: raw('k.student_id') })} AS visits
    FROM consultations k JOIN students s ON s.id = k.student_id ${joinStay('k.student_id', viewer.rosterDay)}
    WHERE k.environment_id = ${viewer.environmentId} AND k.closed_at IS NULL
      ${matching({ 'k.student_id': studentId })} ${inRoom('k.student_id', classroomId)}`,
};
