import { messageProblems } from '@transom/domain/forms';
import { ORDER } from '../db/paging.js';
import { empty, isoTime, matching, raw, sql } from '../db/sql.js';
import { found, refuseProblems } from '../http/refusals.js';
import { id } from '../http/schemas.js';
import { notify } from '../notifications/notify.js';
import { nameOf } from '../records/reads.js';
import { createOnce, writtenAt } from '../records/writes.js';

const aboutRoom = (classroomId) => sql`AND m.parent_id IN (
  SELECT id FROM walkthroughs WHERE classroom_id = ${classroomId}
  UNION ALL SELECT id FROM observations WHERE classroom_id = ${classroomId})`;

export const COMMENTS = {
  table: 'comments',
  what: 'comment',
  permission: 'readSchool',
  filters: { parentId: id, classroomId: id },
  order: ORDER.oldestFirst,
  select: (viewer, { parentId, classroomId }) => sql`
    SELECT m.id, m.parent_id AS "parentId",
      CASE WHEN m.walkthrough_id IS NULL THEN 'observation' ELSE 'walkthrough' END AS "parentType",
      m.author_id AS uid, ${nameOf('m.author_id')} AS "authorName", m.text, ${isoTime('m.at')} AS at,
      m.at AS sort_key
    FROM comments m
    WHERE m.environment_id = ${viewer.environmentId} ${matching({ 'm.parent_id': parentId })}
      ${classroomId ? aboutRoom(classroomId) : empty}`,
};

export const commentCount = (parentColumn) =>
  raw(`(SELECT count(*) FROM comments WHERE parent_id = ${parentColumn})`);

const readThread = (tx, viewer, { parentType, parentId }) =>
  tx.row(sql`
    SELECT c.name AS room_name, ARRAY(
      SELECT p.author_id
      UNION SELECT author_id FROM comments WHERE parent_id = p.id
      UNION SELECT author_id FROM observation_responses WHERE observation_id = p.id) AS participants
    FROM ${raw(`${parentType}s`)} p JOIN classrooms c ON c.id = p.classroom_id
    WHERE p.id = ${parentId} AND p.environment_id = ${viewer.environmentId}`);

export const addComment = (db, viewer, comment) =>
  createOnce(db, viewer, COMMENTS, comment, async (tx, insert) => {
    const { parentType, parentId, text } = comment;
    const { roomName, participants } = found(await readThread(tx, viewer, comment), parentType);
    refuseProblems(messageProblems(comment));
    await insert({ [`${parentType}_id`]: parentId, text, at: writtenAt(comment.at) });
    await notify(tx, viewer, {
      to: { uids: participants },
      kind: 'comment',
      targetPath: `/${parentType}s/${parentId}`,
      body: `${viewer.name} commented on the ${parentType} of ${roomName}.`,
    });
  });
