/** An in-memory keychain or cache, backed by `items`. */
export const createItemStore = (items = new Map()) => ({
  getItem: async (name) => items.get(name) ?? null,
  setItem: async (name, value) => void items.set(name, value),
  removeItem: async (name) => void items.delete(name),
});
