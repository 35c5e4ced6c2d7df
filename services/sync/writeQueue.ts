import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/dependencies/storage';
import type { Clock } from '@/dependencies/system';

import { openRecordStore } from '../local/recordStore';
import { createRetryQueue, type RetryQueue } from './retryQueue';

/** Document writes that are stored on the phone until the server has confirmed them. */
export interface WriteQueue<Fields> extends RetryQueue {
  /** The unconfirmed fields, by document id. */
  pendingWrites: StoreApi<Record<string, Fields>>;
  /** Merges `fields` into the document's pending write. Resolves once it is stored locally. */
  enqueue(documentId: string, fields: Fields): Promise<void>;
}

export async function openWriteQueue<Fields extends object>(
  storage: KeyValueStore,
  clock: Clock,
  writeFields: (fields: Fields) => Promise<void>,
): Promise<WriteQueue<Fields>> {
  const store = await openRecordStore<Fields>(storage);

  const queue = createRetryQueue({
    clock,
    getPendingIds: () => Object.keys(store.records.getState()),
    async processItem(documentId) {
      const fields = store.get(documentId);
      if (fields) {
        await writeFields(fields);
      }
      // An edit made during the write stays pending.
      if (store.get(documentId) === fields) {
        await store.remove(documentId);
      }
    },
  });

  return {
    ...queue,
    pendingWrites: store.records,
    async enqueue(documentId, fields) {
      await store.put(documentId, { ...store.get(documentId), ...fields });
      queue.runItem(documentId);
    },
  };
}
