import { applyAnalysisDeadline, type Attempt, attemptSchema } from '@/domain/attempt';
import type { CallableRequest, CallableResponses } from '@/domain/callables';
import { MAX_RESUME_BYTES, MAX_VIDEO_BYTES } from '@/domain/limits';
import { RECORDING_CONTENT_TYPE } from '@/domain/mediaKeys';
import { RESUME_CONTENT_TYPES, resumeSchema } from '@/domain/resume';

import type { UserContext } from '../callables/context';
import { createCallableError } from '../callables/errors';
import { findOwnDocument, requireOwnDocument } from '../callables/ownership';
import { getCollections } from '../database/collections';
import { runLimitedTransaction } from '../rateLimits/rateLimits';
import { parseMediaKey } from './parseMediaKey';
import { getUploadExpiry } from './uploadExpiry';

type WritableKind = 'upload' | 'resume';

const FILE_LIMITS: Record<WritableKind, { maxBytes: number; contentTypes: string[] }> = {
  upload: { maxBytes: MAX_VIDEO_BYTES, contentTypes: [RECORDING_CONTENT_TYPE] },
  resume: { maxBytes: MAX_RESUME_BYTES, contentTypes: Object.values(RESUME_CONTENT_TYPES) },
};

function parseWritableKey(userId: string, key: string): { kind: WritableKind; documentId: string } {
  const { kind, ownerId, documentId } = parseMediaKey(key);
  if (ownerId !== userId || (kind !== 'upload' && kind !== 'resume')) {
    throw createCallableError('forbidden', `${key} is not the caller's upload or resume`);
  }
  return { kind, documentId };
}

function assertUploadIsWritable(attempt: Attempt, nowMs: number): void {
  const { status } = applyAnalysisDeadline(attempt, nowMs);
  if (status !== 'recorded' && status !== 'failed') {
    throw createCallableError('forbidden', `Attempt ${attempt.id} is ${status}`);
  }
}

export async function createUploadTarget(
  context: UserContext,
  { key, contentType, sizeBytes }: CallableRequest<'createUploadTarget'>,
): Promise<CallableResponses['createUploadTarget']> {
  const { firestore, objectStore, clock, userId } = context;
  const { kind, documentId } = parseWritableKey(userId, key);
  const { maxBytes, contentTypes } = FILE_LIMITS[kind];
  if (sizeBytes > maxBytes) {
    throw createCallableError('fileTooLarge', `sizeBytes ${sizeBytes} exceeds ${maxBytes}`);
  }
  if (!contentTypes.includes(contentType)) {
    throw createCallableError('unsupportedFileType', `contentType must be one of ${contentTypes}`);
  }

  const { attempts, resumes } = getCollections(firestore);
  await runLimitedTransaction(context, async (transaction, readQuota) => {
    const quota = await readQuota('uploads', userId);
    if (kind === 'upload') {
      const reference = attempts.doc(documentId);
      const attempt = await requireOwnDocument(userId, attemptSchema, reference, transaction);
      assertUploadIsWritable(attempt, clock.now());
      transaction.update(reference, getUploadExpiry(clock.now()));
    } else {
      const reference = resumes.doc(documentId);
      const { status } = await requireOwnDocument(userId, resumeSchema, reference, transaction);
      if (status !== 'uploaded') {
        throw createCallableError('forbidden', `Resume ${documentId} is ${status}`);
      }
    }
    quota.consume();
  });
  return objectStore.createUploadTarget(key, contentType, sizeBytes);
}

export async function deleteMedia(
  { firestore, objectStore, clock, userId }: UserContext,
  { key }: CallableRequest<'deleteMedia'>,
): Promise<void> {
  const { kind, documentId } = parseWritableKey(userId, key);
  if (kind === 'upload') {
    const reference = getCollections(firestore).attempts.doc(documentId);
    const attempt = await findOwnDocument(userId, attemptSchema, reference);
    if (attempt) {
      assertUploadIsWritable(attempt, clock.now());
    }
  }
  await objectStore.deleteObject(key);
}
