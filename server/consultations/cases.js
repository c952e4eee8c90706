import { COACH_ROLES } from '@transom/domain/roles';
import { sql } from '../db/sql.js';
import { conflict, found } from '../http/refusals.js';
import { notify, PRINCIPALS } from '../notifications/notify.js';
import { recordChange } from '../records/changes.js';
import { readRecord } from '../records/reads.js';
import { STUDENTS } from '../students/students.js';

/** Every step of a child's case takes this lock first, so simultaneous steps happen in turn. */
export async function lockChild(tx, viewer, id) {
  const child = await tx.row(sql`
    SELECT id, name, consultation_status FROM students
    WHERE id = ${id} AND environment_id = ${viewer.environmentId} FOR NO KEY UPDATE`);
  return found(child, 'child');
}

export async function setStatus(tx, viewer, child, status) {
  await tx.rows(sql`UPDATE students SET consultation_status = ${status} WHERE id = ${child.id}`);
  await recordChange(tx, viewer, `/students/${child.id}`, {
    fields: ['consultationStatus'],
    studentId: child.id,
  });
}

/** A notification about a child. It opens their profile unless it names another target. */
export const notifyAbout = (tx, viewer, child, news) =>
  notify(tx, viewer, { targetPath: `/students/${child.id}`, studentId: child.id, ...news });

/** Decides the child's pending request, if there is one, and tells its requester and `roles`. */
export async function settleRequest(tx, viewer, child, { state, declineReason = null, roles }) {
  const request = await tx.row(sql`
    UPDATE requests SET state = ${state}, decline_reason = ${declineReason},
      decided_by = ${viewer.uid}, decided_at = now()
    WHERE student_id = ${child.id} AND state = 'pending' RETURNING id, author_id`);
  if (!request) return;
  const targetPath = `/requests/${request.id}`;
  const fields = declineReason ? ['state', 'declineReason'] : ['state'];
  await recordChange(tx, viewer, targetPath, { fields, studentId: child.id });
  await notifyAbout(tx, viewer, child, {
    to: { uids: [request.authorId], roles },
    kind: state === 'approved' ? 'approval' : 'decline',
    targetPath,
    body: `${viewer.name} ${state} the consultation request for ${child.name}.`,
  });
}

export async function openConsultation(tx, viewer, child) {
  const coachId = COACH_ROLES.includes(viewer.role) ? viewer.uid : null;
  await tx.rows(sql`
    INSERT INTO consultations (environment_id, student_id, coach_id)
    VALUES (${viewer.environmentId}, ${child.id}, ${coachId})`);
  await setStatus(tx, viewer, child, 'enrolled');
}

export function refuseIfEnrolled(child) {
  if (child.consultationStatus === 'enrolled') {
    throw conflict(`${child.name} is already enrolled in behavior consultation.`);
  }
}

export const enrollChild = (db, viewer, studentId) =>
  db.transaction(async (tx) => {
    const child = await lockChild(tx, viewer, studentId);
    refuseIfEnrolled(child);
    await settleRequest(tx, viewer, child, { state: 'approved' });
    await openConsultation(tx, viewer, child);
    await notifyAbout(tx, viewer, child, {
      to: PRINCIPALS,
      kind: 'enrollment',
      body: `${viewer.name} enrolled ${child.name} in behavior consultation.`,
    });
    return readRecord(tx, viewer, STUDENTS, studentId);
  });

export const closeConsultation = (db, viewer, studentId) =>
  db.transaction(async (tx) => {
    const child = await lockChild(tx, viewer, studentId);
    if (child.consultationStatus !== 'enrolled') throw conflict(`${child.name} is not enrolled.`);
    await tx.rows(sql`
      UPDATE consultations SET closed_at = now() WHERE student_id = ${studentId} AND closed_at IS NULL`);
    const cancelled = await tx.rows(sql`
      UPDATE visits SET status = 'cancelled', version = version + 1
      WHERE student_id = ${studentId} AND status = 'scheduled' AND scheduled_at > now() RETURNING id`);
    for (const { id } of cancelled) {
      await recordChange(tx, viewer, `/visits/${id}`, { fields: ['status'], studentId });
    }
    await setStatus(tx, viewer, child, 'closed');
    return readRecord(tx, viewer, STUDENTS, studentId);
  });
