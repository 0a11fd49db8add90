import * as idb from 'idb-keyval';
import type { KeyValueStorage } from '../../../src/types/device';

/** Backed by IndexedDB, because a large trip exceeds the 5 MB of localStorage. */
export function createStorage(databaseName: string): KeyValueStorage {
  const store = idb.createStore(databaseName, 'entries');
  return {
    getItem: async key => (await idb.get<string>(key, store)) ?? null,
    setItem: (key, value) => idb.set(key, value, store),
    removeItem: key => idb.del(key, store),
    async getMany(keys) {
      const values = await idb.getMany<string>(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: entries => idb.setMany(Object.entries(entries), store),
    removeMany: keys => idb.delMany(keys, store),
    getAllKeys: () => idb.keys<string>(store),
  };
}
