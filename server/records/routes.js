import { z } from 'zod';
import { byId, listQuery, route } from '../http/schemas.js';
import { listRecords, readRecord } from './reads.js';

export function getRoute(app, collection) {
  const { table, what, permission, getFilters = {} } = collection;
  app.get(
    `/${table}/:id`,
    route(permission, `Get one ${what}`, { params: byId, querystring: z.object(getFilters) }),
    ({ viewer, params, query }) => readRecord(app.db, viewer, collection, params.id, query),
  );
}

/** Adds a collection's list and get routes. */
export function readRoutes(app, collection) {
  const { table, permission, filters } = collection;
  app.get(
    `/${table}`,
    route(permission, `List ${table}`, { querystring: listQuery(filters) }),
    ({ viewer, query }) => listRecords(app.db, viewer, collection, query),
  );
  getRoute(app, collection);
}

/**
 * Adds a feature's writes, each a row of [method and path, permission, summary, handler, body].
 * A handler takes `(db, viewer, body)`, or `(db, viewer, id, body)` where the path has an id.
 */
export function writeRoutes(app, rows) {
  for (const [address, permission, summary, handle, body] of rows) {
    const [method, url] = address.split(' ');
    const params = url.includes(':id') && byId;
    app.route({
      method,
      url,
      ...route(permission, summary, { ...(params && { params }), ...(body && { body }) }),
      handler: (request) =>
        params
          ? handle(app.db, request.viewer, request.params.id, request.body)
          : handle(app.db, request.viewer, request.body),
    });
  }
}
