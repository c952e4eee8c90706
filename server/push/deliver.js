import { sessionIsLive } from '../account/sessions.js';
import { sql } from '../db/sql.js';

/** Asked at every try: since the job was queued, the phone may have changed hands. */
const findPhone = (db, { notificationId, token }) =>
  db.row(sql`
    SELECT s.push_platform AS platform
    FROM notifications n
    JOIN memberships m USING (environment_id, user_id)
    JOIN sessions s USING (user_id)
    WHERE n.id = ${notificationId} AND m.active AND s.push_token = ${token} AND ${sessionIsLive}`);

const dropToken = (db, token) =>
  db.rows(sql`UPDATE sessions SET push_token = NULL WHERE push_token = ${token}`);

/** The task that runs a `push` job. It throws to be tried again later. */
export const pushTask =
  ({ db, gateway, log }) =>
  async (push, { job }) => {
    const phone = gateway && (await findPhone(db, push));
    if (!phone) return;

    const { outcome, reason } = await gateway.send({ ...push, ...phone });
    if (outcome === 'deadToken') await dropToken(db, push.token);
    if (outcome === 'sent' || outcome === 'deadToken') return;

    // A job that failed its last try would be kept for good, token and all.
    const willRetry = outcome === 'failed' && job.attempts < job.max_attempts;
    log.error({ reason, willRetry }, 'A push could not be sent. Check PUSH_GATEWAY_URL.');
    if (willRetry) throw new Error(reason);
  };
