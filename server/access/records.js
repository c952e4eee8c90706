import { COACH_ROLES } from '@transom/domain/roles';
import { raw, sql } from '../db/sql.js';
import { forbidden, found } from '../http/refusals.js';

/** A teacher sees the children in their own rooms; everyone else sees the whole school's. */
export const seesChild = (viewer, studentColumn) =>
  viewer.role === 'teacher'
    ? sql`EXISTS (
        SELECT FROM enrollments taught JOIN classrooms own ON own.id = taught.classroom_id
        WHERE taught.student_id = ${raw(studentColumn)} AND own.teacher_id = ${viewer.uid}
          AND taught.during @> ${viewer.rosterDay}::date)`
    : sql`true`;

/** For `notes n`. A note's photos, history and notifications follow the same rule. */
export const seesNote = (viewer) =>
  sql`(n.author_id = ${viewer.uid} OR n.visibility = 'public' OR ${viewer.uid} = ANY (n.shared_with))`;

/** For `recommendations r`. Only coaches can tell that a draft exists. */
export const seesRecommendation = (viewer) =>
  COACH_ROLES.includes(viewer.role)
    ? sql`true`
    : sql`r.shared_at IS NOT NULL AND ${seesChild(viewer, 'r.student_id')}`;

export function requireAuthor(viewer, authorUid, what) {
  if (authorUid !== viewer.uid) throw forbidden(`Only its author can change this ${what}.`);
}

const THREADS = `(
  SELECT id, environment_id FROM walkthroughs UNION ALL SELECT id, environment_id FROM observations)`;

const LINKS = {
  classroomId: { table: 'classrooms', what: 'classroom' },
  studentId: { table: 'students', what: 'child' },
  periodId: { table: 'periods', what: 'period' },
  parentId: { table: THREADS, what: 'walkthrough or observation' },
  observationId: { table: 'observations', what: 'observation' },
};

/** Refuses a body or query that names a record outside what the viewer sees. */
export async function requireLinks(db, viewer, input) {
  for (const [field, { table, what }] of Object.entries(LINKS)) {
    if (!input[field]) continue;
    const linked = await db.row(sql`
      SELECT id FROM ${raw(table)} linked
      WHERE id = ${input[field]} AND environment_id = ${viewer.environmentId}
        AND ${table === 'students' ? seesChild(viewer, 'linked.id') : sql`true`}`);
    found(linked, what);
  }
}
