import { z } from 'zod';
import { sql } from '../db/sql.js';
import { AdminRefusal, quoted } from './refusal.js';

const storeLink = z.url({ protocol: /^(https?|itms-apps|itms-services|market)$/ }).optional();

/** For every school on this server. A store link that is not given stays as it is. */
export async function setMinVersion(db, { version, iosUrl, androidUrl }) {
  if (!/^\d{1,9}(\.\d{1,9}){1,2}$/.test(version)) {
    throw new AdminRefusal(`${quoted(version)} is not a version. Write it like 1.2.0.`);
  }
  const wrong = [iosUrl, androidUrl].find((url) => !storeLink.safeParse(url).success);
  if (wrong !== undefined) {
    throw new AdminRefusal(`${quoted(wrong)} is not a store link. Start it with https://.`);
  }
  return db.row(sql`
    UPDATE app_config SET min_version = ${version},
      ios_url = coalesce(${iosUrl ?? null}, ios_url),
      android_url = coalesce(${androidUrl ?? null}, android_url)
    RETURNING min_version, ios_url, android_url`);
}
