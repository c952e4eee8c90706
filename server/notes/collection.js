import { LIMITS } from '@transom/domain/limits';
import { searchWords } from '@transom/domain/text';
import { z } from 'zod';
import { seesNote } from '../access/records.js';
import { ORDER } from '../db/paging.js';
import { empty, isoTime, matching, sql } from '../db/sql.js';
import { forbidden } from '../http/refusals.js';
import { id, textUpTo } from '../http/schemas.js';
import { attachmentIds } from '../photos/attachments.js';
import { nameOf } from '../records/reads.js';

const SCOPES = {
  mine: (viewer) => sql`AND n.author_id = ${viewer.uid}`,
  shared: (viewer) => sql`AND ${viewer.uid} = ANY (n.shared_with)`,
  public: () => sql`AND n.visibility = 'public'`,
};

function holdingWords(search) {
  const patterns = searchWords(search).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`AND n.search_text LIKE ALL (${patterns})`;
}

export const NOTES = {
  table: 'notes',
  what: 'note',
  permission: 'readSchool',
  filters: {
    classroomId: id,
    studentId: id,
    observationId: id,
    scope: z.enum(Object.keys(SCOPES)),
    search: textUpTo(LIMITS.phrase),
  },
  order: ORDER.newestFirst,
  // One note is read whether visible or not, because another user's private note is a 403.
  select: (viewer, { classroomId, studentId, observationId, scope, search, whole }) => sql`
    SELECT n.id, n.author_id AS "authorUid", ${nameOf('n.author_id')} AS "authorName",
      n.title, n.body, n.visibility, n.shared_with AS "sharedWith",
      ARRAY(SELECT ${nameOf('reader')} FROM unnest(n.shared_with) reader ORDER BY 1) AS "sharedWithNames",
      n.classroom_id AS "classroomId", (SELECT name FROM classrooms WHERE id = n.classroom_id) AS "classroomName",
      n.student_id AS "studentId", (SELECT name FROM students WHERE id = n.student_id) AS "studentName",
      n.observation_id AS "observationId", ${attachmentIds('note_id', 'n.id')} AS "attachmentIds",
      ${isoTime('n.updated_at')} AS "updatedAt", n.version, n.updated_at AS sort_key
      ${whole ? sql`, NOT ${seesNote(viewer)} AS hidden` : empty}
    FROM notes n
    WHERE n.environment_id = ${viewer.environmentId} ${whole ? empty : sql`AND ${seesNote(viewer)}`}
      ${matching({ 'n.classroom_id': classroomId, 'n.student_id': studentId })}
      ${matching({ 'n.observation_id': observationId })}
      ${scope ? SCOPES[scope](viewer) : empty} ${search ? holdingWords(search) : empty}`,
  present({ hidden, ...note }) {
    if (hidden) throw forbidden('This note is private.');
    return note;
  },
};
