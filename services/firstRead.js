import { APP_ROLES } from '@transom/domain/roles';
import { ROUTES } from '@/config/routes';

const LONGEST_WAIT_MS = 400;

/** Asks for the dashboard and waits briefly, since one that is saved or quick then needs no skeleton. */
export function firstRead({ session, cache }) {
  const signedIn = session.current();
  if (!signedIn?.environmentId || !APP_ROLES.includes(signedIn.profile.role)) return null;
  return Promise.race([
    cache.client.prefetchQuery(cache.query(session.scope(), ROUTES.dashboard)),
    new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS)),
  ]);
}
