import { sortRooms } from '@transom/domain/dashboard';
import { ROUTES } from '@/config/routes';

// About as many profiles as the cache holds beside everything else.
const MOST_ROOMS = 50;
const MOST_CASES = 30;
const FRESH_FOR_MS = 15 * 60 * 1000;
const LISTS = [ROUTES.pendingRequests, ROUTES.consultations.list(), ROUTES.notes.list()];

/** Reads, one at a time, what a principal needs in a room with no signal. */
export async function fetchAhead({ cache, connection, session }, rooms) {
  const scope = session.scope();
  const profiles = sortRooms(rooms, 'attention')
    .slice(0, MOST_ROOMS)
    .map(({ id }) => ROUTES.classrooms.one(id, 'profile'));
  const lasting = { staleTime: FRESH_FOR_MS, gcTime: FRESH_FOR_MS };

  const firstPageOf = (path) =>
    cache.client.fetchInfiniteQuery({ ...cache.pagedQuery(scope, path), ...lasting }).then(
      ({ pages }) => pages[0].items,
      () => [],
    );
  const [requests, consultations] = await Promise.all(LISTS.map(firstPageOf));
  const openCases = [
    ...requests.map(({ id }) => ROUTES.requests.one(id)),
    ...consultations.map(({ studentId }) => ROUTES.students.one(studentId, 'profile')),
  ].slice(0, MOST_CASES);

  for (const path of [ROUTES.questions, ROUTES.directory, ...profiles, ...openCases]) {
    if (!connection.isOnline() || session.scope() !== scope) return;
    await cache.client.prefetchQuery({ ...cache.query(scope, path), ...lasting });
  }
}
