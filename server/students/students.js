import { CONSULTATION_LABELS } from '@transom/domain/behavior';
import { describeStudent } from '@transom/domain/profile/childProfile';
import { z } from 'zod';
import { seesChild } from '../access/records.js';
import { ALL_SCORES, resultsJson } from '../classrooms/queries.js';
import { ORDER } from '../db/paging.js';
import { empty, jsonRow, matching, raw, sql } from '../db/sql.js';
import { id } from '../http/schemas.js';
import { periodsJson } from '../periods/queries.js';
import { inRoom, joinStay } from './stays.js';

/** For `students s` and its `stay`. */
export const STUDENT_COLUMNS = raw(`
  s.id, s.student_number AS "studentNumber", s.name AS "displayName",
  coalesce(s.grade, stay.grade) AS grade, s.birth_date AS "birthDate",
  s.consultation_status AS "consultationStatus", stay.classroom_id AS "classroomId",
  stay.classroom_name AS "classroomName", stay.program_model AS "programModel",
  coalesce(stay.current, false) AS "onRoster"`);

export const presentStudent = (row) => describeStudent(row, row.periods);

export const STUDENTS = {
  table: 'students',
  what: 'child',
  permission: 'readChildren',
  filters: { classroomId: id, consultationStatus: z.enum(Object.keys(CONSULTATION_LABELS)) },
  order: ORDER.byName,
  select: (viewer, { classroomId, consultationStatus, whole }) => sql`
    SELECT ${STUDENT_COLUMNS}, ${resultsJson(viewer, ALL_SCORES)} AS results,
      ${periodsJson(viewer)} AS periods, s.name AS sort_key
    FROM students s ${joinStay('s.id', viewer.rosterDay)}
    WHERE s.environment_id = ${viewer.environmentId} AND ${seesChild(viewer, 's.id')}
      ${whole ? empty : sql`AND stay.current`} ${matching({ 's.consultation_status': consultationStatus })}
      ${inRoom('s.id', classroomId)}`,
  present: presentStudent,
};

/** One child as JSON inside another statement, for `presentStudent`. */
export const studentJson = (viewer, studentColumn) =>
  jsonRow(sql`${STUDENTS.select(viewer, { whole: true })} AND s.id = ${raw(studentColumn)}`);

export const ASSESSMENTS = {
  table: 'assessments',
  what: 'assessment',
  permission: 'readSchool',
  filters: { studentId: id, periodId: id, classroomId: id },
  order: ORDER.latestDayFirst,
  select: (viewer, { studentId, periodId, classroomId }) => sql`
    SELECT a.id, a.student_id, ${ALL_SCORES}, a.date AS sort_key
    FROM assessments a ${joinStay('a.student_id', raw('a.date'))}
    WHERE a.environment_id = ${viewer.environmentId}
      ${matching({ 'a.student_id': studentId, 'a.period_id': periodId })} ${inRoom('a.student_id', classroomId)}`,
};
