import { createStore } from 'zustand/vanilla';

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Records held in memory and saved under `prefix`, one storage row each, so that a damaged row
 * costs only itself. The store's state maps each key to its record.
 */
export function createSavedRecords(storage, prefix, isWhole) {
  const store = createStore(() => ({}));
  const write = (key, record) => storage.setItem(prefix + key, JSON.stringify(record));

  async function read() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const rows = await storage.multiGet(keys);
    const records = rows.map(([key, text]) => [key.slice(prefix.length), parsed(text)]);
    return Object.fromEntries(records.filter(([, record]) => record && isWhole(record)));
  }

  return {
    store,
    get: (key) => store.getState()[key],
    all: () => Object.values(store.getState()),

    load: async () => store.setState(await read()),

    /** With those that another tab of a browser has saved since this one loaded. */
    allAnywhere: async () => [...Object.values(await read()), ...Object.values(store.getState())],

    /** The record is in memory at once. The promise says whether it was also saved. */
    async put(key, record) {
      store.setState({ [key]: record });
      await write(key, record);
    },

    /** The record is in memory only once it is saved. */
    async commit(key, record) {
      await write(key, record);
      store.setState({ [key]: record });
    },

    async remove(...keys) {
      if (keys.length === 0) return;
      const rest = { ...store.getState() };
      keys.forEach((key) => delete rest[key]);
      store.setState(rest, true);
      await storage.multiRemove(keys.map((key) => prefix + key));
    },
  };
}
