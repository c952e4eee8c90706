import { z } from 'zod';
import { requireLinks } from '../access/records.js';
import { REQUESTS, VISITS } from '../consultations/collections.js';
import { ORDER, readPage } from '../db/paging.js';
import { isoTime, sql } from '../db/sql.js';
import { FOCUSES } from '../focus/focus.js';
import { listQuery, route } from '../http/schemas.js';
import { INCIDENTS } from '../incidents/incidents.js';
import { NOTES } from '../notes/collection.js';
import { OBSERVATIONS } from '../observations/observations.js';
import { RECOMMENDATIONS } from '../recommendations/recommendations.js';
import { nameOf, readRecord } from '../records/reads.js';
import { STUDENTS } from '../students/students.js';
import { WALKTHROUGHS } from '../walkthroughs/walkthroughs.js';

const WITH_HISTORY = [
  NOTES,
  WALKTHROUGHS,
  OBSERVATIONS,
  INCIDENTS,
  RECOMMENDATIONS,
  REQUESTS,
  VISITS,
  STUDENTS,
  FOCUSES,
];
const TABLES = ['periods', ...WITH_HISTORY.map(({ table }) => table)];

const recordPath = z
  .string()
  .toLowerCase()
  .regex(new RegExp(`^/(${TABLES.join('|')})/${z.regexes.guid.source.slice(1)}`), {
    error: 'must be a record’s path, such as /notes/ID',
  });

export async function historyRoutes(app) {
  app.get(
    '/changes',
    route('readSchool', 'A record’s version history', {
      querystring: listQuery().extend({ recordPath }),
    }),
    async ({ viewer, query }) => {
      // History is for those who may read the record itself.
      const [, table, id] = query.recordPath.split('/');
      const collection = WITH_HISTORY.find((one) => one.table === table);
      if (collection) await readRecord(app.db, viewer, collection, id);
      else await requireLinks(app.db, viewer, { periodId: id });

      const changes = sql`
        SELECT c.id, c.record_path, c.author_id AS uid, ${nameOf('c.author_id')} AS actor_name,
          c.action, c.fields, ${isoTime('c.at')} AS at, c.at AS sort_key
        FROM changes c
        WHERE c.record_path = ${query.recordPath} AND c.environment_id = ${viewer.environmentId}`;
      return readPage(app.db, changes, ORDER.newestFirst, query);
    },
  );
}
