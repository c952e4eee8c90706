import { join, raw, sql } from '../db/sql.js';
import { changeEnvironment } from './environments.js';
import { childLabel, loadChildren } from './kinds/directories.js';
import { AdminRefusal, quoted } from './refusal.js';

// Where staff write freely, and may name a child that the record is not linked to.
const FREE_TEXT = {
  notes: 'title, body',
  comments: 'text',
  observations: 'request',
  observation_responses: 'text',
  walkthroughs: 'part_b',
  incidents: 'antecedent, behavior, consequence',
  requests: 'reason, decline_reason',
};

async function findMentions(tx, { environmentId, name }) {
  const searches = Object.entries(FREE_TEXT).map(
    ([table, columns]) => sql`
      SELECT ${table.replaceAll('_', ' ')} AS place, count(*) FROM ${raw(table)}
      WHERE environment_id = ${environmentId}
        AND strpos(lower(concat_ws(' ', ${raw(columns)})), lower(${name})) > 0`,
  );
  const places = await tx.rows(join(searches, ' UNION ALL '));
  return places.filter(({ count }) => count > 0);
}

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
    return { studentNumber, mentions: await findMentions(tx, child) };
  });
