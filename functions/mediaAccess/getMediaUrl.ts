import type { Firestore } from 'firebase-admin/firestore';

import { attemptSchema } from '@/domain/attempt';
import type { CallableRequest, CallableResponses } from '@/domain/callables';

import type { UserContext } from '../callables/context';
import { createCallableError } from '../callables/errors';
import { getCollections } from '../database/collections';
import { readDocument } from '../database/documents';
import { type MediaKey, parseMediaKey } from './parseMediaKey';

async function isPublicMedia(
  firestore: Firestore,
  { kind, ownerId, documentId }: MediaKey,
): Promise<boolean> {
  if (kind !== 'video' && kind !== 'poster') {
    return false;
  }
  const { attempts } = getCollections(firestore);
  const attempt = await readDocument(attemptSchema, attempts.doc(documentId));
  return (
    attempt?.userId === ownerId && attempt.status === 'scored' && attempt.visibility === 'public'
  );
}

export async function getMediaUrl(
  { firestore, objectStore, userId }: UserContext,
  { key }: CallableRequest<'getMediaUrl'>,
): Promise<CallableResponses['getMediaUrl']> {
  const mediaKey = parseMediaKey(key);
  if (mediaKey.ownerId !== userId && !(await isPublicMedia(firestore, mediaKey))) {
    throw createCallableError('forbidden', `${key} is not public`);
  }
  if ((await objectStore.getObjectSize(key)) === null) {
    throw createCallableError('notFound', `${key} does not exist`);
  }
  return { url: await objectStore.createDownloadUrl(key) };
}
