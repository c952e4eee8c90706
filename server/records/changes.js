import { sql } from '../db/sql.js';

/** Writes a ChangeEntry: field names, never values. `studentId` and `noteId` tie it to its subject. */
export function recordChange(tx, viewer, recordPath, options) {
  const { action = 'edited', fields = [], studentId = null, noteId = null } = options;
  return tx.rows(sql`
    INSERT INTO changes (environment_id, record_path, author_id, action, fields, student_id, note_id)
    VALUES (${viewer.environmentId}, ${recordPath}, ${viewer.uid}, ${action}, ${fields},
      ${studentId}, ${noteId})`);
}
