import { waitFor } from '@testing-library/react-native';
import { ROUTES } from '@/config/routes';
import { createReadCache } from '@/services/readCache';
import { storageOn } from './support/storage';

const MB = 1024 * 1024;
const ANDROID = { store: 6 * MB, row: 2 * MB };
const DRAFT = ['transom.draft.note', 'Half written'];

const rows = new Map();
const sizes = () => [...rows.values()].map((text) => Buffer.byteLength(text));
const isCached = (path) => [...rows.keys()].some((key) => key.includes(`"${path}"`));

/** Reads a path in a launch of its own, so the cache must measure what earlier ones left. */
async function read(path, answer) {
  const cache = createReadCache({
    storage: storageOn(rows),
    currentScope: () => 'scope',
    call: async (asked) => (asked === path ? answer : 'Short'),
  });
  // Rows are written in order, so once this one is saved the other has had its turn.
  const marker = `${path}/after`;
  for (const asked of [path, marker]) await cache.client.fetchQuery(cache.query('scope', asked));
  await waitFor(() => expect(isCached(marker)).toBe(true), { timeout: 40_000, interval: 5 });
  cache.client.clear();
}

beforeEach(() => {
  rows.clear();
  rows.set(...DRAFT);
});

test.each(['a', '語'])(
  'a cache full of “%s” leaves half of Android’s store for drafts',
  async (letter) => {
    const rooms = Array.from({ length: 40 }, (_, id) => ROUTES.classrooms.one(id));
    for (const path of [ROUTES.dashboard, ...rooms]) await read(path, letter.repeat(200_000));

    expect(sizes().reduce((total, size) => total + size)).toBeLessThan(ANDROID.store / 2);
    expect([ROUTES.dashboard, rooms[0], rooms.at(-1)].map(isCached)).toEqual([true, false, true]);
    expect([...rows]).toContainEqual(DRAFT);
  },
);

test('an answer too long for Android to read back is not kept', async () => {
  await read(ROUTES.notes.list(), '語'.repeat(ANDROID.row / 3));
  expect(isCached(ROUTES.notes.list())).toBe(false);
});
