import { ROUTES } from '@/config/routes';
import { createSavedRecords } from './savedRecords';
import { isConfig } from './storedShapes';

/** The server's minimum app version. Offline, the last one known holds. */
export function createMinimumVersion({ storage, request }) {
  const saved = createSavedRecords(storage, 'transom.config.', isConfig);
  return {
    store: saved.store,
    load: saved.load,
    check: async () => saved.put('current', await request(ROUTES.config)),
  };
}
