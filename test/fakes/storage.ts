/** In-memory KeyValueStorage. Set `isFull` to make every write reject. */
export function createFakeStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  const storage = {
    items,
    isFull: false,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      if (storage.isFull) throw new Error(`Write failed for key "${key}": the disk is full.`);
      items.set(key, value);
    },
    removeItem: async (key) => {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
  return storage;
}
