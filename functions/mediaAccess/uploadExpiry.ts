import {
  type CollectionReference,
  FieldValue,
  type QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import { attemptSchema } from '@/domain/attempt';
import { DAY_MS } from '@/domain/limits';
import { getAttemptKeyPrefix, getResumeKey, getUploadKey } from '@/domain/mediaKeys';
import { parseDocument } from '@/domain/primitives';
import { resumeSchema } from '@/domain/resume';

import { getCollections } from '../database/collections';
import { processDocuments } from '../database/queries';
import type { BackendDependencies } from '../dependencies';
import { deleteObjects } from './deleteObjects';

export const UPLOAD_LIFETIME_MS = 7 * DAY_MS;

/** The field that makes `deleteExpiredUploads` delete the file of an attempt or a resume. */
export function getUploadExpiry(nowMs: number): { uploadExpiresAt: Timestamp } {
  return { uploadExpiresAt: Timestamp.fromMillis(nowMs + UPLOAD_LIFETIME_MS) };
}

/**
 * Deletes the files of attempts that were never scored. For a scored attempt's upload and a
 * failed resume it repeats a deletion, which may have failed or preceded a late PUT.
 */
export async function deleteExpiredUploads({
  firestore,
  objectStore,
  clock,
}: BackendDependencies): Promise<void> {
  function sweepCollection(
    collection: CollectionReference,
    deleteFiles: (snapshot: QueryDocumentSnapshot) => Promise<void>,
  ): Promise<void> {
    const query = collection.where('uploadExpiresAt', '<=', Timestamp.fromMillis(clock.now()));
    return processDocuments(query, async snapshot => {
      await deleteFiles(snapshot);
      // The precondition keeps the expiry of an upload that started in the meantime.
      const precondition = { lastUpdateTime: snapshot.updateTime };
      await snapshot.ref.update({ uploadExpiresAt: FieldValue.delete() }, precondition);
    });
  }

  const { attempts, resumes } = getCollections(firestore);
  await sweepCollection(attempts, snapshot => {
    const { id, userId, status } = parseDocument(attemptSchema, snapshot);
    return status === 'scored'
      ? objectStore.deleteObject(getUploadKey(userId, id))
      : deleteObjects(objectStore, getAttemptKeyPrefix(userId, id));
  });
  await sweepCollection(resumes, snapshot => {
    const { id, userId } = parseDocument(resumeSchema, snapshot);
    return objectStore.deleteObject(getResumeKey(userId, id));
  });
}
