import type { ObjectStore } from '../dependencies';

const MAX_CONCURRENT_DELETION_COUNT = 20;

export async function deleteObjects(objectStore: ObjectStore, keyPrefix: string): Promise<void> {
  const keys = await objectStore.listKeys(keyPrefix);
  for (let index = 0; index < keys.length; index += MAX_CONCURRENT_DELETION_COUNT) {
    const batch = keys.slice(index, index + MAX_CONCURRENT_DELETION_COUNT);
    await Promise.all(batch.map(key => objectStore.deleteObject(key)));
  }
}
