import type { KeyValueStore } from '@/dependencies/storage';
import { MEGABYTE } from '@/domain/limits';

const MAX_VALUE_LENGTH = 2 * MEGABYTE;
const MAX_TOTAL_LENGTH = 6 * MEGABYTE;

/** Enforces the size limits that AsyncStorage can have on Android. */
export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      const otherEntries = [...values].filter(([storedKey]) => storedKey !== key);
      const totalLength = otherEntries.reduce(
        (sum, [, storedValue]) => sum + storedValue.length,
        value.length,
      );
      if (value.length > MAX_VALUE_LENGTH || totalLength > MAX_TOTAL_LENGTH) {
        throw new Error(`No room for ${value.length} characters under key ${key}`);
      }
      values.set(key, value);
    },
    removeItem: async key => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}
