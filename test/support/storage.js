/** AsyncStorage on a Map. Each change is handed to `carryOut`, which may delay or refuse it. */
export function storageOn(rows, carryOut = async (change) => change()) {
  const multiRemove = (keys) => carryOut(() => keys.forEach((key) => rows.delete(key)));
  return {
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => rows.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    setItem: (key, text) => carryOut(() => void rows.set(key, text), { needsRoom: true }),
    removeItem: (key) => multiRemove([key]),
    multiRemove,
  };
}

/** What a killed app gets from anything that it was waiting for. */
export const never = () => new Promise(() => {});
