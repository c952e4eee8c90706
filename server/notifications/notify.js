import { PUSH_TEXT } from '@transom/domain/notifications';
import { sessionIsLive } from '../account/sessions.js';
import { sql } from '../db/sql.js';

// With the worker's back-off, the last try comes about a day after the first.
const PUSH_ATTEMPTS = 14;

export const PRINCIPALS = { roles: ['principal'] };

/**
 * Adds a notification to the feeds of the active members named by `to` ({ roles, uids }), and a push
 * job for each of their phones, in the caller's transaction. The actor is never notified.
 */
export function notify(tx, actor, { to, kind, targetPath, body, studentId = null, noteId = null }) {
  const { environmentId, uid = null } = actor;
  const push = { kind, targetPath, body: PUSH_TEXT[kind], environmentId };
  return tx.rows(sql`
    WITH added AS (
      INSERT INTO notifications (environment_id, user_id, kind, target_path, body, student_id, note_id)
      SELECT m.environment_id, u.id, ${kind}, ${targetPath}, ${body}, ${studentId}, ${noteId}
      FROM memberships m JOIN users u ON u.id = m.user_id
      WHERE m.environment_id = ${environmentId} AND m.active AND u.id IS DISTINCT FROM ${uid}
        AND (u.role = ANY (${to.roles ?? []}) OR u.id = ANY (${to.uids ?? []}))
      RETURNING id, user_id
    )
    SELECT graphile_worker.add_job('push', max_attempts => ${PUSH_ATTEMPTS}, payload => json_build_object(
      'notificationId', added.id, 'token', s.push_token, 'message', ${JSON.stringify(push)}::json))
    FROM added JOIN sessions s USING (user_id)
    WHERE s.push_token IS NOT NULL AND ${sessionIsLive}`);
}
