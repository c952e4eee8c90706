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

  function forget(key) {
    const { [key]: removed, ...rest } = store.getState();
    store.setState(rest, true);
  }

  return {
    store,
    forget,
    get: (key) => store.getState()[key],
    all: () => Object.values(store.getState()),

    async load() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const rows = await storage.multiGet(keys);
      const records = rows.map(([key, text]) => [key.slice(prefix.length), parsed(text)]);
      store.setState(Object.fromEntries(records.filter(([, record]) => record && isWhole(record))));
    },

    /** The record is in memory at once. The promise says whether it was also saved. */
    async put(key, record) {
      store.setState({ [key]: record });
      await storage.setItem(prefix + key, JSON.stringify(record));
    },

    async remove(key) {
      forget(key);
      await storage.removeItem(prefix + key);
    },
  };
}
