import { z } from 'zod';
import { ORDER } from '../db/paging.js';
import { empty, isoTime, matching, sql } from '../db/sql.js';
import { id, ids, listQuery, route } from '../http/schemas.js';
import { listRecords } from '../records/reads.js';
import { getRoute, writeRoutes } from '../records/routes.js';

const ownFeed = (viewer) =>
  sql`user_id = ${viewer.uid} AND environment_id = ${viewer.environmentId}`;

const NOTIFICATIONS = {
  table: 'notifications',
  what: 'notification',
  permission: 'readNotifications',
  order: ORDER.newestFirst,
  select: (viewer, { studentId }) => sql`
    SELECT id, user_id AS uid, kind, target_path, body, read, ${isoTime('at')} AS at, at AS sort_key
    FROM notifications WHERE ${ownFeed(viewer)} ${matching({ student_id: studentId })}`,
};

const countUnread = (db, viewer) =>
  db.row(sql`SELECT count(*) AS unread FROM notifications WHERE ${ownFeed(viewer)} AND NOT read`);

async function markRead(db, viewer, chosen) {
  await db.rows(sql`
    UPDATE notifications SET read = true
    WHERE ${ownFeed(viewer)} AND NOT read ${chosen.ids ? sql`AND id = ANY (${chosen.ids})` : empty}`);
  return countUnread(db, viewer);
}

const chosenIds = z.object({ ids: ids.optional() });

export async function notificationRoutes(app) {
  app.get(
    '/notifications',
    route('readNotifications', 'Your feed, with the unread count', {
      querystring: listQuery({ studentId: id }),
    }),
    async ({ viewer, query }) => {
      const [page, count] = await Promise.all([
        listRecords(app.db, viewer, NOTIFICATIONS, query),
        countUnread(app.db, viewer),
      ]);
      return { ...page, ...count };
    },
  );
  getRoute(app, NOTIFICATIONS);
  writeRoutes(app, [
    ['POST /notifications/read', 'readNotifications', 'Mark some or all read', markRead, chosenIds],
  ]);
}
