import { z } from 'zod';
import { pageOfList } from '../db/paging.js';
import { byId, day, listQuery, route } from '../http/schemas.js';
import {
  closePeriod,
  extendPeriod,
  readPeriod,
  readPeriodRooms,
  readPeriods,
  reopenPeriod,
} from './periods.js';

const ACTIONS = [
  ['extend', extendPeriod, 'Give a period a later end date', { body: z.object({ end: day }) }],
  ['reopen', reopenPeriod, 'Reopen a closed period'],
  ['close', closePeriod, 'Close a reopened period'],
];

export async function periodRoutes(app) {
  app.get(
    '/periods',
    route('readSchool', 'This year’s periods with their validation counts', {
      querystring: listQuery(),
    }),
    async ({ viewer, query }) => pageOfList(await readPeriods(app, viewer), query),
  );

  app.get(
    '/periods/:id',
    route('readSchool', 'A period, with each child’s status by room', { params: byId }),
    async ({ viewer, params }) => {
      const period = await readPeriod(app, viewer, params.id);
      return { ...period, rooms: await readPeriodRooms(app.db, viewer, period) };
    },
  );

  for (const [name, act, summary, schemas] of ACTIONS) {
    app.post(
      `/periods/:id/${name}`,
      route('lead', summary, { params: byId, ...schemas }),
      async ({ viewer, params, body }) => {
        await act(app.db, viewer, params.id, body);
        return readPeriod(app, viewer, params.id);
      },
    );
  }
}
