import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { SIGN_IN } from '@transom/domain/limits';
import { sql } from '../db/sql.js';
import { Refusal, tooMany } from '../http/refusals.js';
import { hashOf } from './sessions.js';

const findActiveUser = (db, email) =>
  db.row(sql`
    SELECT id AS uid FROM users u
    WHERE email = ${email} AND EXISTS (SELECT FROM memberships WHERE user_id = u.id AND active)`);

/** Holds the address until the transaction ends, so simultaneous tries can't outrun the limits. */
async function lockAddress(tx, email) {
  await tx.rows(sql`SELECT pg_advisory_xact_lock(hashtext(${email}))`);
  return tx.row(sql`
    SELECT count(*) FILTER (WHERE created_at > now() - interval '15 minutes') AS recent_codes,
      coalesce(sum(wrong_tries), 0) AS wrong_tries
    FROM sign_in_codes WHERE email = ${email} AND created_at > now() - interval '1 day'`);
}

/** Returns the code to mail, or null when the address has no account. */
export async function issueCode(db, email) {
  await db.rows(sql`DELETE FROM sign_in_codes WHERE created_at < now() - interval '1 day'`);
  return db.transaction(async (tx) => {
    const { recentCodes } = await lockAddress(tx, email);
    if (recentCodes >= SIGN_IN.codesPerQuarterHour) {
      throw tooMany('Too many codes were requested for this address. Try again in 15 minutes.');
    }
    const id = randomUUID();
    const code = String(randomInt(10 ** SIGN_IN.codeDigits)).padStart(SIGN_IN.codeDigits, '0');
    await tx.rows(sql`
      INSERT INTO sign_in_codes (id, email, code_hash) VALUES (${id}, ${email}, ${hashOf(id + code)})`);
    return (await findActiveUser(tx, email)) ? code : null;
  });
}

/** Uses up the address's newest code and returns its user's id. */
export async function redeemCode(db, email, code) {
  const user = await db.transaction(async (tx) => {
    const { wrongTries } = await lockAddress(tx, email);
    if (wrongTries >= SIGN_IN.wrongTriesPerDay) {
      throw tooMany('Too many wrong codes were tried for this address. Try again tomorrow.');
    }
    const newest = await tx.row(sql`
      SELECT id, code_hash, NOT used AND wrong_tries < ${SIGN_IN.triesPerCode}
        AND created_at > now() - make_interval(mins => ${SIGN_IN.codeMinutes}) AS live
      FROM sign_in_codes WHERE email = ${email} ORDER BY created_at DESC LIMIT 1`);
    if (!newest?.live) return null;

    const right = timingSafeEqual(newest.codeHash, hashOf(newest.id + code));
    await tx.rows(sql`
      UPDATE sign_in_codes SET used = ${right}, wrong_tries = wrong_tries + ${right ? 0 : 1}
      WHERE id = ${newest.id}`);
    return right ? findActiveUser(tx, email) : null;
  });
  // Thrown out here so that the wrong try stays counted.
  if (!user) throw new Refusal(401, 'code_not_valid', 'Code not valid');
  return user.uid;
}
