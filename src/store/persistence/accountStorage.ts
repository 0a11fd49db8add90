import type { KeyValueStorage } from '../../types/device';
import type { StoredTexts } from './parseRecords';
import { getAccountPrefix } from './storageKeys';
import type { Records } from './toRecords';

/** One account's part of the storage. Its keys are relative to the account's prefix. */
export function createAccountStorage(storage: KeyValueStorage, userId: string) {
  const prefix = getAccountPrefix(userId);
  return {
    async listKeys(): Promise<string[]> {
      const allKeys = await storage.getAllKeys();
      return allKeys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },

    async readTexts(keys: string[]): Promise<StoredTexts> {
      const texts = await storage.getMany(keys.map(key => prefix + key));
      return new Map(keys.map(key => [key, texts[prefix + key] ?? null]));
    },

    /** Writes, in one transaction, the records of `next` that differ from `previous`. */
    async writeChangedRecords(previous: Records, next: Records): Promise<void> {
      const entries = [...next]
        .filter(([key, value]) => previous.get(key) !== value)
        .map(([key, value]) => [prefix + key, JSON.stringify(value)]);
      if (entries.length > 0) {
        await storage.setMany(Object.fromEntries(entries));
      }
    },

    async removeKeys(keys: string[]): Promise<void> {
      if (keys.length > 0) {
        await storage.removeMany(keys.map(key => prefix + key));
      }
    },
  };
}

export type AccountStorage = ReturnType<typeof createAccountStorage>;
