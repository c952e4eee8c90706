import { z } from 'zod';
import { seesRecommendation } from '../access/records.js';
import { lockChild, notifyAbout } from '../consultations/cases.js';
import { ORDER } from '../db/paging.js';
import { empty, isoTime, matching, sql } from '../db/sql.js';
import { conflict } from '../http/refusals.js';
import { id as idSchema } from '../http/schemas.js';
import { PRINCIPALS } from '../notifications/notify.js';
import { recordChange } from '../records/changes.js';
import { nameOf } from '../records/reads.js';
import { applyEdit, createOnce, requireUnchanged, withLockedRecord } from '../records/writes.js';
import { inRoom, joinStay } from '../students/stays.js';

export const stateSchema = z.enum(['shared', 'draft']);
const sharedUnlessAsked = { state: stateSchema.default('shared') };

const SHARED_APART = 'A draft is shared by POST /recommendations/:id/share.';

export const RECOMMENDATIONS = {
  table: 'recommendations',
  what: 'recommendation',
  permission: 'readChildren',
  filters: { studentId: idSchema, classroomId: idSchema, ...sharedUnlessAsked },
  getFilters: sharedUnlessAsked,
  order: ORDER.newestFirst,
  select: (viewer, { studentId, classroomId, state, whole }) => sql`
    SELECT r.id, r.student_id AS "studentId", ${nameOf('r.author_id')} AS "coachName",
      (SELECT name FROM students WHERE id = r.student_id) AS "studentName",
      CASE WHEN r.shared_at IS NULL THEN 'draft' ELSE 'shared' END AS state,
      r.primary_functions AS "primaryFunctions", r.secondary_fields AS "secondaryFields",
      r.preferred_reinforcer AS "preferredReinforcer", r.strengths, r.areas_of_focus AS "areasOfFocus",
      r.interventions_attempted AS "interventionsAttempted", ${isoTime('r.shared_at')} AS "sharedAt",
      r.version, coalesce(r.shared_at, r.created_at) AS sort_key
    FROM recommendations r ${joinStay('r.student_id', viewer.rosterDay)}
    WHERE r.environment_id = ${viewer.environmentId} AND ${seesRecommendation(viewer)}
      ${whole && !state ? empty : sql`AND (r.shared_at IS NULL) = ${state === 'draft'}`}
      ${matching({ 'r.student_id': studentId })} ${inRoom('r.student_id', classroomId)}`,
  present: (row) => ({ ...row, secondaryFields: Object.fromEntries(row.secondaryFields) }),
};

const columnsOf = (recommendation) => ({
  primary_functions: recommendation.primaryFunctions ?? [],
  secondary_fields: JSON.stringify(Object.entries(recommendation.secondaryFields ?? {})),
  preferred_reinforcer: recommendation.preferredReinforcer ?? '',
  strengths: recommendation.strengths ?? '',
  areas_of_focus: recommendation.areasOfFocus ?? '',
  interventions_attempted: recommendation.interventionsAttempted ?? '',
});

export const draftRecommendation = (db, viewer, draft) =>
  createOnce(db, viewer, RECOMMENDATIONS, draft, async (tx, insert, id) => {
    const { studentId } = draft;
    requireUnchanged({ state: 'draft' }, draft, { state: SHARED_APART });
    await insert({ student_id: studentId, ...columnsOf(draft) });
    await recordChange(tx, viewer, `/recommendations/${id}`, { action: 'created', studentId });
  });

const whileDraft = (db, viewer, id, step) =>
  withLockedRecord(db, viewer, RECOMMENDATIONS, id, (tx, stored) => {
    if (stored.state === 'draft') return step(tx, stored);
    throw conflict('This recommendation is already shared. Start a new draft to revise it.');
  });

export const editDraft = (db, viewer, id, edit) =>
  whileDraft(db, viewer, id, (tx, stored) => {
    requireUnchanged(stored, edit, {
      studentId: 'A recommendation’s child can’t be changed. Start a new draft.',
      state: SHARED_APART,
    });
    return applyEdit(tx, viewer, RECOMMENDATIONS, stored, edit, columnsOf);
  });

export const shareDraft = (db, viewer, id) =>
  whileDraft(db, viewer, id, async (tx, stored) => {
    await applyEdit(tx, viewer, RECOMMENDATIONS, stored, { state: 'shared' }, () => ({
      shared_at: sql`now()`,
    }));
    const child = await lockChild(tx, viewer, stored.studentId);
    await notifyAbout(tx, viewer, child, {
      to: PRINCIPALS,
      kind: 'recommendation',
      targetPath: `/recommendations/${id}`,
      body: `${viewer.name} shared a recommendation for ${child.name}.`,
    });
  });
