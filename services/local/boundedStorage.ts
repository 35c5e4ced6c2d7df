import type { KeyValueStore } from '@/dependencies/storage';

const INDEX_KEY = 'index';

type IndexEntry = [key: string, length: number];

/**
 * A store that evicts its least recently written values beyond `maxTotalLength` characters.
 * Android limits the whole database, and a cache must never crowd out a recording's record.
 */
export async function openBoundedStorage(
  storage: KeyValueStore,
  maxTotalLength: number,
): Promise<KeyValueStore> {
  const storedIndex: IndexEntry[] = JSON.parse((await storage.getItem(INDEX_KEY)) ?? '[]');
  const lengthsByKey = new Map(storedIndex);

  function saveIndex(): Promise<void> {
    return storage.setItem(INDEX_KEY, JSON.stringify([...lengthsByKey]));
  }

  async function evictOldestValues(): Promise<void> {
    let totalLength = [...lengthsByKey.values()].reduce((sum, length) => sum + length, 0);
    const removals: Promise<void>[] = [];
    for (const [key, length] of lengthsByKey) {
      if (totalLength <= maxTotalLength) {
        break;
      }
      totalLength -= length;
      lengthsByKey.delete(key);
      removals.push(storage.removeItem(key));
    }
    await Promise.all(removals);
  }

  return {
    getItem: storage.getItem,
    getAllKeys: async () => [...lengthsByKey.keys()],
    async setItem(key, value) {
      lengthsByKey.delete(key);
      lengthsByKey.set(key, key.length + value.length);
      await evictOldestValues();
      await saveIndex();
      // The key can be evicted or removed while the index is being saved.
      if (lengthsByKey.has(key)) {
        await storage.setItem(key, value);
      }
    },
    async removeItem(key) {
      lengthsByKey.delete(key);
      await storage.removeItem(key);
      await saveIndex();
    },
  };
}
