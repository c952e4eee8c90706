import { ROOM_ORDERS } from '@transom/domain/dashboard';
import { ROUTES } from '@/config/routes';

// About as many profiles as the cache holds beside everything else.
const MOST_ROOMS = 50;
const FRESH_FOR_MS = 15 * 60 * 1000;
const LISTS = [ROUTES.notes.list(), ROUTES.pendingRequests, ROUTES.consultations.list()];

/** Reads, one at a time, what a principal needs in a room with no signal. */
export async function fetchAhead({ cache, connection, session }, rooms) {
  const scope = session.scope();
  const profiles = [...rooms]
    .sort(ROOM_ORDERS.attention.compare)
    .slice(0, MOST_ROOMS)
    .map(({ id }) => ROUTES.classrooms.one(id, 'profile'));
  const lasting = { staleTime: FRESH_FOR_MS, gcTime: FRESH_FOR_MS };

  await Promise.all(
    LISTS.map((path) =>
      cache.client.prefetchInfiniteQuery({ ...cache.pagedQuery(scope, path), ...lasting }),
    ),
  );
  for (const path of [ROUTES.questions, ROUTES.directory, ...profiles]) {
    if (!connection.isOnline() || session.scope() !== scope) return;
    await cache.client.prefetchQuery({ ...cache.query(scope, path), ...lasting });
  }
}
