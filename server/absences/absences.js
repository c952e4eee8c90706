import { APP_ROLES } from '@transom/domain/roles';
import moment from 'moment';
import { seesChild } from '../access/records.js';
import { lockChild, notifyAbout } from '../consultations/cases.js';
import { ORDER } from '../db/paging.js';
import { matching, raw, sql } from '../db/sql.js';
import { conflict } from '../http/refusals.js';
import { id } from '../http/schemas.js';
import { PRINCIPALS } from '../notifications/notify.js';
import { createOnce } from '../records/writes.js';
import { requireEnrolledBy } from '../students/firstDay.js';
import { inRoom, joinStay } from '../students/stays.js';

export const ABSENCES = {
  table: 'absences',
  what: 'absence',
  permission: 'readChildren',
  filters: { studentId: id, classroomId: id },
  order: ORDER.latestDayFirst,
  select: (viewer, { studentId, classroomId }) => sql`
    SELECT a.id, a.student_id AS "studentId", a.date, a.note, a.date AS sort_key
    FROM absences a ${joinStay('a.student_id', raw('a.date'))}
    WHERE a.environment_id = ${viewer.environmentId} AND ${seesChild(viewer, 'a.student_id')}
      ${matching({ 'a.student_id': studentId })} ${inRoom('a.student_id', classroomId)}`,
};

export const recordAbsence = (db, viewer, absence) =>
  createOnce(db, viewer, ABSENCES, absence, async (tx, insert) => {
    const { studentId, date, note } = absence;
    const child = await lockChild(tx, viewer, studentId);
    await requireEnrolledBy(tx, viewer, studentId, date, 'date');
    const day = moment(date).format('MMM D');
    if (
      await tx.row(sql`SELECT id FROM absences WHERE student_id = ${studentId} AND date = ${date}`)
    ) {
      throw conflict(`${child.name} is already marked absent on ${day}.`);
    }
    await insert({ student_id: studentId, date, note });
    await notifyAbout(tx, viewer, child, {
      to: child.consultationStatus === 'enrolled' ? { roles: APP_ROLES } : PRINCIPALS,
      kind: 'absence',
      body: `${viewer.name} marked ${child.name} absent on ${day}.`,
    });
  });
