import { sql } from '../db/sql.js';
import { changeEnvironment } from './environments.js';
import { eraseMentions } from './eraseMentions.js';
import { childLabel, loadChildren } from './kinds/directories.js';
import { AdminRefusal, quoted } from './refusal.js';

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
    await tx.rows(sql`DELETE FROM students WHERE id = ${child.id}`);
    return { studentNumber, mentions: await eraseMentions(tx, child) };
  });
