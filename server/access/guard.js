import { findSession } from '../account/sessions.js';
import { schoolDays } from '../db/schoolTime.js';
import { forbidden, invalid, unauthorized } from '../http/refusals.js';
import { ANYONE, OWN_ACCOUNT, PERMISSIONS } from './permissions.js';
import { requireLinks } from './records.js';

/** Admits or refuses every request, and leaves who is asking in `request.viewer`. */
export function guardRequests(app) {
  app.decorateRequest('viewer', null);

  app.addHook('onRequest', async (request) => {
    const { routeOptions, headers } = request;
    const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
    if (!token || routeOptions.config.permission === ANYONE) return;
    request.viewer = await findSession(app.db, token, headers['x-environment']);
  });

  // After the rate limit, so that it counts refused requests too, and before any body is read.
  app.addHook('preParsing', async ({ routeOptions, headers, viewer }) => {
    const { permission } = routeOptions.config;
    if (permission === ANYONE) return;
    if (!viewer) throw unauthorized('Your session has ended. Sign in again.');
    if (permission === OWN_ACCOUNT) return;

    if (!headers['x-environment']) {
      throw invalid({ environment: 'Name the school in X-Environment.' });
    }
    if (!viewer.environmentId) throw forbidden('You don’t have access to this school.');
    if (!PERMISSIONS[permission]?.includes(viewer.role)) {
      throw forbidden('Your role doesn’t allow this.');
    }
    Object.assign(viewer, schoolDays(viewer));
  });

  app.addHook('preHandler', async ({ routeOptions: { schema }, viewer, query, body }) => {
    if (schema?.querystring) await requireLinks(app.db, viewer, query);
    if (schema?.body && body) await requireLinks(app.db, viewer, body);
  });
}
