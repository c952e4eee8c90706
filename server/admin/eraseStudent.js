import { sql } from '../db/sql.js';
import { changeEnvironment } from './environments.js';
import { eraseMentions } from './eraseMentions.js';
import { childLabel, loadChildren } from './kinds/directories.js';
import { AdminRefusal, quoted } from './refusal.js';

// The queue has no foreign keys to cascade by, and its public view leaves out the payload.
const dropQueuedPushes = (tx, child) =>
  tx.rows(sql`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(
      SELECT job.id FROM graphile_worker._private_jobs job
      JOIN notifications n ON n.id::text = job.payload ->> 'notificationId'
      WHERE n.student_id = ${child.id}
        OR n.note_id IN (SELECT id FROM notes WHERE student_id = ${child.id})))`);

/** Erases a child and, by the schema's cascades, every record about them. */
export const eraseStudent = (db, { environmentId, studentNumber, confirmed }) =>
  changeEnvironment(db, environmentId, async (tx, environment) => {
    const children = await loadChildren(tx, environment);
    const child = children.find(studentNumber);
    if (!child) {
      const lookalike = children.lookalike(studentNumber);
      const hint = lookalike ? ` Did you mean ${quoted(lookalike)}?` : '';
      throw new AdminRefusal(
        `No child in ${environmentId} has the id ${quoted(studentNumber)}.${hint}`,
      );
    }
    if (!confirmed) {
      throw new AdminRefusal(
        `This would erase ${childLabel(child)} and every record about them, for good. Add --yes to do it.`,
      );
    }
    await dropQueuedPushes(tx, child);
    await tx.rows(sql`DELETE FROM students WHERE id = ${child.id}`);
    return { studentNumber, mentions: await eraseMentions(tx, child) };
  });
