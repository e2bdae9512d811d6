/** What the preferences use of AsyncStorage, starting with these texts by key. */
export function memoryStorage(texts = {}) {
  const items = new Map(Object.entries(texts));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, text) => void items.set(key, text),
  };
}
