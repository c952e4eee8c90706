import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { ROUTES, withQuery } from '@/config/routes';
import { createCappedStorage } from './cappedStorage';

// Browsers hold about 5 million characters and Android 6 MB.
const CAPACITY = 3_000_000;
// With these three, any room can be walked and any child chosen.
const ESSENTIAL = [ROUTES.dashboard, ROUTES.questions, ROUTES.directory];

/** The record is gone or no longer ours to read, so a saved copy must not be shown either. */
export const isGone = (error) => [403, 404, 422].includes(error?.status);

/** Everything read from the server, kept per user and environment. */
export function createReadCache({ storage, version, currentScope, call }) {
  const capped = createCappedStorage(storage, {
    capacity: CAPACITY,
    essential: (key) => ESSENTIAL.some((path) => key.includes(`"${path}"`)),
  });
  const persister = experimental_createQueryPersister({
    storage: {
      ...capped,
      // An answer can arrive after its reader has signed out.
      setItem: (key, text) => key.includes(`"${currentScope()}"`) && capped.setItem(key, text),
    },
    prefix: 'read',
    buster: version,
    maxAge: Infinity,
    refetchOnRestore: 'always',
  });
  const client = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryHash }) =>
        isGone(error) && capped.removeWhere((key) => key.includes(queryHash)),
    }),
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });

  // A screen on its way out must not read another school's records under its own key.
  const readAs = (scope, path) =>
    scope === currentScope()
      ? call(path)
      : Promise.reject(new Error('This school is no longer open.'));

  const query = (scope, path) => ({ queryKey: [scope, path], queryFn: () => readAs(scope, path) });
  const pagedQuery = (scope, path) => ({
    queryKey: [scope, path, 'pages'],
    queryFn: ({ pageParam }) => readAs(scope, withQuery(path, { cursor: pageParam })),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
  });

  /** Waits for the server, where a plain prefetch would settle for a saved copy. Gives the latest data there is. */
  async function readAhead({ queryKey, queryFn, ...options }) {
    let settled = client.getQueryData(queryKey) !== undefined;
    function ask(context) {
      settled = true;
      return queryFn(context);
    }
    const read = { ...options, queryKey, queryFn: ask };
    await (read.getNextPageParam ? client.prefetchInfiniteQuery(read) : client.prefetchQuery(read));
    if (!settled) await client.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false });
    return client.getQueryData(queryKey);
  }

  return {
    client,
    query,
    pagedQuery,
    readAhead,
    /** A record as it stands in any list of its collection that has been read. */
    listed: (collection, id) =>
      client
        .getQueriesData({ queryKey: [currentScope()] })
        .filter(([[, path], data]) => path.startsWith(collection) && data?.pages)
        .flatMap(([, { pages }]) => pages.flatMap((page) => page.items))
        .filter((record) => record.id === id)
        .sort((a, b) => b.version - a.version)[0],
    /** Reads again whatever is on screen, or one path. */
    refresh: (path) =>
      client.refetchQueries({
        queryKey: path ? [currentScope(), path] : [currentScope()],
        type: 'active',
      }),
    clear() {
      client.clear();
      return capped.removeWhere(() => true);
    },
  };
}
