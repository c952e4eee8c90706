import { recentSince } from '@transom/domain/behavior';
import { dayOf } from '@transom/domain/calendar';
import { incidentProblems } from '@transom/domain/forms';
import { requireAuthor } from '../access/records.js';
import { ORDER } from '../db/paging.js';
import { schoolDate, startOfDay } from '../db/schoolTime.js';
import { empty, isoTime, matching, raw, sql } from '../db/sql.js';
import { conflict, refuseProblems } from '../http/refusals.js';
import { id as idSchema } from '../http/schemas.js';
import { nameOf } from '../records/reads.js';
import { applyEdit, createOnce, requireUnchanged, withLockedRecord } from '../records/writes.js';
import { requireEnrolledBy } from '../students/firstDay.js';
import { inRoom, joinStay } from '../students/stays.js';

export const INCIDENTS = {
  table: 'incidents',
  what: 'incident',
  permission: 'readSchool',
  filters: { studentId: idSchema, classroomId: idSchema },
  order: ORDER.newestFirst,
  select: (viewer, { studentId, classroomId, whole }) => sql`
    SELECT i.id, i.student_id AS "studentId", (SELECT name FROM students WHERE id = i.student_id) AS "studentName",
      stay.classroom_name AS "classroomName", ${isoTime('i.at')} AS at,
      i.type, i.antecedent, i.behavior, i.consequence,
      i.author_id AS "recordedBy", ${nameOf('i.author_id')} AS "recordedByName",
      i.withdrawn, i.version, i.at AS sort_key
    FROM incidents i ${joinStay('i.student_id', schoolDate(viewer, 'i.at'))}
    WHERE i.environment_id = ${viewer.environmentId} ${whole ? empty : sql`AND NOT i.withdrawn`}
      ${matching({ 'i.student_id': studentId })} ${inRoom('i.student_id', classroomId)}`,
};

export const recentIncidentCount = (viewer, studentColumn) => sql`(
  SELECT count(*) FROM incidents WHERE student_id = ${raw(studentColumn)} AND NOT withdrawn
    AND at >= ${startOfDay(viewer, recentSince(viewer.today))})`;

function columnsOf(incident) {
  refuseProblems(incidentProblems(incident));
  const { at = sql`now()`, type, antecedent = '', behavior, consequence = '' } = incident;
  return { at, type, antecedent, behavior, consequence };
}

const checkDay = (tx, viewer, { studentId, at = Date.now() }) =>
  requireEnrolledBy(tx, viewer, studentId, dayOf(at, viewer.timeZone), 'at');

export const recordIncident = (db, viewer, incident) =>
  createOnce(db, viewer, INCIDENTS, incident, async (tx, insert) => {
    const columns = columnsOf(incident);
    await checkDay(tx, viewer, incident);
    await insert({ student_id: incident.studentId, ...columns });
  });

const changeOwn = (db, viewer, id, edit, columnsFor) =>
  withLockedRecord(db, viewer, INCIDENTS, id, (tx, stored) => {
    requireAuthor(viewer, stored.recordedBy, 'incident');
    requireUnchanged(stored, edit, {
      studentId: 'An incident’s child can’t be changed. Withdraw it and record a new one.',
    });
    return applyEdit(tx, viewer, INCIDENTS, stored, edit, async (incident) => {
      const columns = columnsFor(incident);
      if (incident.at !== stored.at) await checkDay(tx, viewer, incident);
      return columns;
    });
  });

export const correctIncident = (db, viewer, id, edit) =>
  changeOwn(db, viewer, id, edit, (incident) => {
    if (incident.withdrawn) throw conflict('This incident was withdrawn.');
    return columnsOf(incident);
  });

export const withdrawIncident = (db, viewer, id) =>
  changeOwn(db, viewer, id, { withdrawn: true }, ({ withdrawn }) => ({ withdrawn }));
