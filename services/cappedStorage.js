const PREFIX = 'transom.cache.';

/**
 * The read cache's share of storage. Past `capacity` characters the rows written longest ago go
 * first, those that are `essential` last, so drafts and the outbox always have room.
 */
export function createCappedStorage(storage, { capacity, essential }) {
  // Row sizes, oldest write first. Read on the first write, not at start-up.
  let sizes;
  let lastTask = Promise.resolve();
  const inTurn = (task) => (lastTask = lastTask.catch(() => {}).then(task));
  const storedKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

  async function measure() {
    const rows = await storage.multiGet(await storedKeys());
    return new Map(rows.map(([key, text]) => [key, text?.length ?? 0]));
  }

  async function drop(keys) {
    keys.forEach((key) => sizes?.delete(key));
    if (keys.length) await storage.multiRemove(keys);
  }

  function toEvict(needed) {
    let over = [...sizes.values()].reduce((total, size) => total + size, needed) - capacity;
    const keys = [...sizes.keys()];
    return [...keys.filter((key) => !essential(key)), ...keys.filter(essential)].filter((key) => {
      const evicted = over > 0;
      over -= sizes.get(key);
      return evicted;
    });
  }

  async function write(key, text) {
    // Android can't read back a row of about 2 MB.
    if (text.length > capacity / 2) return drop([key]);
    sizes ??= await measure();
    sizes.delete(key);
    await drop(toEvict(text.length));
    sizes.set(key, text.length);
    return storage.setItem(key, text);
  }

  return {
    getItem: (key) => storage.getItem(PREFIX + key),
    setItem: (key, text) => inTurn(() => write(PREFIX + key, text)),
    removeItem: (key) => inTurn(() => drop([PREFIX + key])),
    clear: () => inTurn(async () => drop(await storedKeys())),
  };
}
