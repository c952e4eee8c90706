import { declineProblems, requestProblems } from '@transom/domain/forms';
import { COACH_ROLES } from '@transom/domain/roles';
import { sql } from '../db/sql.js';
import { conflict, refuseProblems } from '../http/refusals.js';
import { PRINCIPALS } from '../notifications/notify.js';
import { recordChange } from '../records/changes.js';
import { readRecord } from '../records/reads.js';
import { createOnce } from '../records/writes.js';
import {
  lockChild,
  notifyAbout,
  openConsultation,
  refuseIfEnrolled,
  setStatus,
  settleRequest,
} from './cases.js';
import { REQUESTS } from './collections.js';

export const submitRequest = (db, viewer, request) =>
  createOnce(db, viewer, REQUESTS, request, async (tx, insert, id) => {
    refuseProblems(requestProblems(request));
    const child = await lockChild(tx, viewer, request.studentId);
    refuseIfEnrolled(child);
    if (child.consultationStatus === 'requested') {
      throw conflict(`${child.name} already has a request waiting for a decision.`);
    }
    await insert({ student_id: child.id, reason: request.reason });
    await setStatus(tx, viewer, child, 'requested');
    await notifyAbout(tx, viewer, child, {
      to: PRINCIPALS,
      kind: 'request',
      targetPath: `/requests/${id}`,
      body: `${viewer.name} requested a consultation for ${child.name}.`,
    });
  });

const whilePending = (db, viewer, id, step) =>
  db.transaction(async (tx) => {
    const read = () => readRecord(tx, viewer, REQUESTS, id);
    const child = await lockChild(tx, viewer, (await read()).studentId);
    // Read again: another decision may have held the lock.
    const { state, decidedByName } = await read();
    if (state !== 'pending') throw conflict(`${decidedByName} already ${state} this request.`);
    await step(tx, child);
    return read();
  });

export const approveRequest = (db, viewer, id) =>
  whilePending(db, viewer, id, async (tx, child) => {
    await settleRequest(tx, viewer, child, { state: 'approved', roles: COACH_ROLES });
    await openConsultation(tx, viewer, child);
  });

export const declineRequest = (db, viewer, id, { reason }) =>
  whilePending(db, viewer, id, async (tx, child) => {
    refuseProblems(declineProblems({ reason }));
    await settleRequest(tx, viewer, child, { state: 'declined', declineReason: reason });
    await setStatus(tx, viewer, child, 'declined');
  });

export const remindPrincipals = (db, viewer, id) =>
  whilePending(db, viewer, id, async (tx, child) => {
    await tx.rows(sql`UPDATE requests SET reminder_at = now() WHERE id = ${id}`);
    await recordChange(tx, viewer, `/requests/${id}`, {
      fields: ['reminderAt'],
      studentId: child.id,
    });
    await notifyAbout(tx, viewer, child, {
      to: PRINCIPALS,
      kind: 'reminder',
      targetPath: `/requests/${id}`,
      body: `${viewer.name} sent a reminder about the request for ${child.name}.`,
    });
  });
