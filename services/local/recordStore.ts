import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/dependencies/storage';

/** JSON records under one key each, mirrored in memory so that screens can subscribe. */
export interface RecordStore<Value> {
  records: StoreApi<Record<string, Value>>;
  get(id: string): Value | undefined;
  getAll(): Value[];
  put(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

export async function openRecordStore<Value>(storage: KeyValueStore): Promise<RecordStore<Value>> {
  const ids = await storage.getAllKeys();
  const entries = await Promise.all(
    ids.map(async id => [id, JSON.parse((await storage.getItem(id)) ?? 'null')]),
  );
  const records = createStore<Record<string, Value>>(() =>
    Object.fromEntries(entries.filter(([, value]) => value !== null)),
  );

  return {
    records,
    get: id => records.getState()[id],
    getAll: () => Object.values(records.getState()),
    put(id, value) {
      const write = storage.setItem(id, JSON.stringify(value));
      records.setState({ [id]: value });
      return write;
    },
    remove(id) {
      const remainingRecords = { ...records.getState() };
      delete remainingRecords[id];
      records.setState(remainingRecords, true);
      return storage.removeItem(id);
    },
  };
}
