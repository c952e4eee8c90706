import { dayOf, wallClock } from '@transom/domain/calendar';
import moment from 'moment';
import { sql } from '../db/sql.js';
import { PRINCIPALS } from '../notifications/notify.js';
import { applyEdit, createOnce, requireUnchanged, withLockedRecord } from '../records/writes.js';
import { requireEnrolledBy } from '../students/firstDay.js';
import { lockChild, notifyAbout } from './cases.js';
import { VISITS } from './collections.js';

const NEWS = {
  scheduled: (child, when) => `scheduled a visit with ${child} for ${when}`,
  done: (child, when) => `visited ${child} on ${when}`,
  cancelled: (child, when) => `cancelled a visit with ${child} for ${when}`,
};

const checkDay = (tx, viewer, { studentId, scheduledAt }) =>
  requireEnrolledBy(tx, viewer, studentId, dayOf(scheduledAt, viewer.timeZone), 'scheduledAt');

export const scheduleVisit = (db, viewer, visit) =>
  createOnce(db, viewer, VISITS, visit, async (tx, insert) => {
    const child = await lockChild(tx, viewer, visit.studentId);
    await checkDay(tx, viewer, visit);
    await insert({ student_id: child.id, scheduled_at: visit.scheduledAt, status: visit.status });
    await tx.rows(sql`
      UPDATE consultations SET coach_id = ${viewer.uid}
      WHERE student_id = ${child.id} AND closed_at IS NULL AND coach_id IS NULL`);
    const when = moment.utc(wallClock(visit.scheduledAt, viewer.timeZone));
    await notifyAbout(tx, viewer, child, {
      to: PRINCIPALS,
      kind: 'visit',
      body: `${viewer.name} ${NEWS[visit.status](child.name, when.format('MMM D [at] h:mm A'))}.`,
    });
  });

export const updateVisit = (db, viewer, id, edit) =>
  withLockedRecord(db, viewer, VISITS, id, (tx, stored) => {
    requireUnchanged(stored, edit, {
      studentId: 'A visit’s child can’t be changed. Cancel it and schedule a new one.',
    });
    return applyEdit(tx, viewer, VISITS, stored, edit, async (visit) => {
      if (visit.scheduledAt !== stored.scheduledAt) await checkDay(tx, viewer, visit);
      return { scheduled_at: visit.scheduledAt, status: visit.status };
    });
  });
