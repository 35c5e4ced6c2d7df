import type { KeyValueStore } from '@/dependencies/storage';

/** The keys of `storage` that start with `prefix`, as a store of their own. */
export function scopeStorage(storage: KeyValueStore, prefix: string): KeyValueStore {
  return {
    getItem: key => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: key => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },
  };
}

export interface UserStorage extends KeyValueStore {
  /** Removes every key and ignores later writes, which requests in flight can still make. */
  destroy(): Promise<void>;
}

export function createUserStorage(keyValueStore: KeyValueStore, userId: string): UserStorage {
  const storage = scopeStorage(keyValueStore, `${userId}/`);
  let isDestroyed = false;
  return {
    ...storage,
    async setItem(key, value) {
      if (!isDestroyed) {
        await storage.setItem(key, value);
      }
    },
    async destroy() {
      isDestroyed = true;
      const keys = await storage.getAllKeys();
      await Promise.all(keys.map(key => storage.removeItem(key)));
    },
  };
}
