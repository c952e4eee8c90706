import { takingTurns } from './inTurn';

const PREFIX = 'transom.cache.';

const bytesOf = (text) => new TextEncoder().encode(text).length;

/**
 * The read cache's share of storage. Past `capacity` bytes the rows written longest ago go
 * first, those that are `essential` last, so drafts and the outbox always have room.
 */
export function createCappedStorage(storage, { capacity, essential }) {
  // Row sizes, oldest write first. Read on the first write, not at start-up.
  let sizes;
  const inTurn = takingTurns();
  const storedKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

  async function measure() {
    const rows = await storage.multiGet(await storedKeys());
    return new Map(rows.map(([key, text]) => [key, bytesOf(text)]));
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
    const size = bytesOf(text);
    // Android can't read back a row of about 2 MB.
    if (size > capacity / 2) return drop([key]);
    sizes ??= await measure();
    sizes.delete(key);
    await drop(toEvict(size));
    sizes.set(key, size);
    return storage.setItem(key, text);
  }

  return {
    getItem: (key) => storage.getItem(PREFIX + key),
    setItem: (key, text) => inTurn(() => write(PREFIX + key, text)),
    removeItem: (key) => inTurn(() => drop([PREFIX + key])),
    removeWhere: (matches) => inTurn(async () => drop((await storedKeys()).filter(matches))),
  };
}
