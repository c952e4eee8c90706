import { APP_ROLES } from '@transom/domain/roles';
import { jsonRows, sql } from '../db/sql.js';

/** The specification's UserProfile, with what the environment picker shows. */
export async function readUserProfile(db, { uid, tokenHash = null }) {
  const profile = await db.row(sql`
    SELECT u.id AS uid, u.email, u.name, u.role,
      (SELECT push_token FROM sessions WHERE token_hash = ${tokenHash}),
      ${jsonRows(sql`
        SELECT e.id, e.name, e.school_name AS "schoolName", e.time_zone AS "timeZone", e.year
        FROM memberships m JOIN environments e ON e.id = m.environment_id
        WHERE m.user_id = u.id AND m.active ORDER BY e.school_name, e.name`)} AS environments
    FROM users u WHERE u.id = ${uid}`);
  return { ...profile, environmentIds: profile.environments.map(({ id }) => id) };
}

/** The other principals and coaches: the people a note can be shared with. */
export const selectColleagues = (viewer) => sql`
  SELECT u.id, u.id AS uid, u.name, u.role, u.name AS sort_key
  FROM users u WHERE u.id = ANY (ARRAY(
      SELECT user_id FROM memberships m WHERE m.environment_id = ${viewer.environmentId} AND m.active))
    AND u.role = ANY (${APP_ROLES}) AND u.id <> ${viewer.uid}`;
