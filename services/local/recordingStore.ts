import type { FileSystem, KeyValueStore } from '@/dependencies/storage';
import type { Recording } from '@/domain/recording';

import { openRecordStore, type RecordStore } from './recordStore';

/** Recordings and their files. `remove` deletes both. */
export interface RecordingStore extends RecordStore<Recording> {
  getFilePath(recording: Recording): string;
  /** Does nothing if the recording has been removed. */
  update(attemptId: string, changes: Partial<Recording>): Promise<void>;
  /** Keeps `recording` if the camera wrote anything, and resolves to whether it did. */
  finishCapture(recording: Recording): Promise<boolean>;
}

export async function openRecordingStore(
  storage: KeyValueStore,
  fileSystem: FileSystem,
): Promise<RecordingStore> {
  const store = await openRecordStore<Recording>(storage);

  function getFilePath(recording: Recording): string {
    return fileSystem.getDocumentPath(recording.fileName);
  }

  async function update(attemptId: string, changes: Partial<Recording>): Promise<void> {
    const recording = store.get(attemptId);
    if (recording) {
      await store.put(attemptId, { ...recording, ...changes });
    }
  }

  async function remove(attemptId: string): Promise<void> {
    const recording = store.get(attemptId);
    if (recording) {
      // In this order, an interruption never leaves a video that no record refers to.
      await fileSystem.deleteFile(getFilePath(recording));
      await store.remove(attemptId);
    }
  }

  async function finishCapture(recording: Recording): Promise<boolean> {
    if (!(await fileSystem.getFileSize(getFilePath(recording)))) {
      await remove(recording.attemptId);
      return false;
    }
    // The camera can report late, after the user has already sent the recording.
    const currentState = store.get(recording.attemptId)?.state ?? 'capturing';
    if (currentState === 'capturing') {
      await store.put(recording.attemptId, { ...recording, state: 'recorded' });
    }
    return true;
  }

  const interruptedCaptures = store.getAll().filter(({ state }) => state === 'capturing');
  await Promise.all(interruptedCaptures.map(finishCapture));

  return { ...store, getFilePath, update, remove, finishCapture };
}
