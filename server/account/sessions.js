import { createHash, randomBytes } from 'node:crypto';
import { SIGN_IN } from '@transom/domain/limits';
import { sql } from '../db/sql.js';

export const hashOf = (secret) => createHash('sha256').update(secret).digest();

const idleSince = sql`now() - make_interval(days => ${SIGN_IN.idleDays})`;

export async function startSession(db, uid) {
  const token = randomBytes(32).toString('base64url');
  await db.rows(sql`DELETE FROM sessions WHERE user_id = ${uid} AND last_used_at < ${idleSince}`);
  await db.rows(sql`INSERT INTO sessions (token_hash, user_id) VALUES (${hashOf(token)}, ${uid})`);
  return token;
}

/** For `sessions s`. */
export const sessionIsLive = sql`s.last_used_at > ${idleSince}`;

/** The token's user, with the named environment's settings if they are active in it. */
export async function findSession(db, token, environmentId = null) {
  const tokenHash = hashOf(token);
  const session = await db.row(sql`
    SELECT u.id AS uid, u.name, u.role, e.id AS environment_id, e.school_name, e.time_zone,
      e.year, e.year_starts_on, e.revision,
      s.last_used_at < now() - interval '1 minute' AS needs_touch
    FROM sessions s
    JOIN users u ON u.id = s.user_id
    LEFT JOIN memberships m ON m.user_id = u.id AND m.environment_id = ${environmentId} AND m.active
    LEFT JOIN environments e ON e.id = m.environment_id
    WHERE s.token_hash = ${tokenHash} AND ${sessionIsLive}`);
  if (session?.needsTouch) {
    await db.rows(sql`UPDATE sessions SET last_used_at = now() WHERE token_hash = ${tokenHash}`);
  }
  return session && { ...session, tokenHash };
}

export const endSession = (db, { tokenHash }) =>
  db.rows(sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`);

/** A phone has one push token, so it moves to whoever signed in there last. */
export const savePushToken = (db, { tokenHash }, { token, platform }) =>
  db.transaction(async (tx) => {
    await tx.rows(sql`SELECT pg_advisory_xact_lock(hashtext(${token}))`);
    await tx.rows(sql`UPDATE sessions SET push_token = NULL WHERE push_token = ${token}`);
    await tx.rows(sql`
      UPDATE sessions SET push_token = ${token}, push_platform = ${platform}
      WHERE token_hash = ${tokenHash}`);
  });
