import { sortRooms } from '@transom/domain/dashboard';
import { ROUTES } from '@/config/routes';

// About as many as the cache holds beside everything else.
const MOST_ROOMS = 50;
const MOST_CHILDREN = 80;
const FRESH_FOR_MS = 15 * 60 * 1000;
const LASTING = { staleTime: FRESH_FOR_MS, gcTime: FRESH_FOR_MS };
const LISTS = [ROUTES.pendingRequests, ROUTES.consultations.list(), ROUTES.notes.list()];

const childProfile = (id) => ROUTES.students.one(id, 'profile');

/** Reads what a principal needs in a room with no signal. */
export async function fetchAhead({ cache, connection, session }, rooms) {
  const scope = session.scope();

  async function firstPageOf(path) {
    const list = await cache.readAhead({ ...cache.pagedQuery(scope, path), ...LASTING });
    return list?.pages[0].items ?? [];
  }

  async function readInTurn(paths) {
    const answers = [];
    for (const path of paths) {
      if (!connection.isOnline() || session.scope() !== scope) break;
      answers.push(await cache.readAhead({ ...cache.query(scope, path), ...LASTING }));
    }
    return answers.filter(Boolean);
  }

  const [requests, consultations] = await Promise.all(LISTS.map(firstPageOf));
  await readInTurn([ROUTES.questions, ROUTES.directory]);
  const neediest = sortRooms(rooms, 'attention').slice(0, MOST_ROOMS);
  const profiles = await readInTurn(neediest.map(({ id }) => ROUTES.classrooms.one(id, 'profile')));
  const children = new Set([
    ...requests.map(({ id }) => ROUTES.requests.one(id)),
    ...consultations.map(({ studentId }) => childProfile(studentId)),
    ...profiles.flatMap(({ needsImprovement }) =>
      needsImprovement.map(({ id }) => childProfile(id)),
    ),
  ]);
  await readInTurn([...children].slice(0, MOST_CHILDREN));
}
