import { todayIn } from '@transom/domain/calendar';
import { findSession } from '../account/sessions.js';
import { forbidden, invalid, unauthorized } from '../http/refusals.js';
import { ANYONE, OWN_ACCOUNT, PERMISSIONS } from './permissions.js';
import { requireLinks } from './records.js';

/** Admits or refuses every request, and leaves who is asking in `request.viewer`. */
export function guardRequests(app) {
  app.decorateRequest('viewer', null);

  app.addHook('onRequest', async (request) => {
    const { permission } = request.routeOptions.config;
    if (permission === ANYONE) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const environmentId = request.headers['x-environment'];
    const viewer = token && (await findSession(app.db, token, environmentId));
    if (!viewer) throw unauthorized('Your session has ended. Sign in again.');
    request.viewer = viewer;
    if (permission === OWN_ACCOUNT) return;

    if (!environmentId) throw invalid({ environment: 'Name the school in X-Environment.' });
    if (!viewer.environmentId) throw forbidden('You don’t have access to this school.');
    if (!PERMISSIONS[permission]?.includes(viewer.role)) {
      throw forbidden('Your role doesn’t allow this.');
    }
    viewer.today = todayIn(viewer.timeZone);
    // A year set up ahead of its first day already shows its rosters.
    viewer.rosterDay = viewer.today < viewer.yearStartsOn ? viewer.yearStartsOn : viewer.today;
  });

  app.addHook('preHandler', async ({ routeOptions: { schema }, viewer, query, body }) => {
    if (schema?.querystring) await requireLinks(app.db, viewer, query);
    if (schema?.body && body) await requireLinks(app.db, viewer, body);
  });
}
