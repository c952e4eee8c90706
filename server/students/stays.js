import { empty, raw, sql } from '../db/sql.js';

/** Joins `stay`: the child's room on `date`, or else the last they were in, or the first to come. */
export const joinStay = (studentColumn, date) => sql`
  LEFT JOIN LATERAL (
    SELECT c.id AS classroom_id, c.name AS classroom_name, c.grade, c.program_model,
      e.during @> ${date}::date AS current
    FROM enrollments e JOIN classrooms c ON c.id = e.classroom_id
    WHERE e.student_id = ${raw(studentColumn)}
    ORDER BY e.starts_on > ${date}::date, abs(e.starts_on - ${date}::date) LIMIT 1) stay ON true`;

/** Keeps the rows whose `stay` is this room. The second test lets an index find them. */
export const inRoom = (studentColumn, classroomId) =>
  classroomId
    ? sql`AND stay.classroom_id = ${classroomId} AND ${raw(studentColumn)} = ANY (
        ARRAY(SELECT student_id FROM enrollments WHERE classroom_id = ${classroomId}))`
    : empty;
