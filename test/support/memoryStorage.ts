import type { KeyValueStorage } from '../../src/types/device';

/** A KeyValueStorage whose content a test can read and change through `values`. */
export function createMemoryStorage(
  values = new Map<string, string>(),
): KeyValueStorage & { values: Map<string, string> } {
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeItem(key) {
      values.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}
