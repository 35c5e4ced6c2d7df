import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { applyAnalysisDeadline, attemptSchema, isRetryableFailure } from '@/domain/attempt';
import type { CallableRequest, CallableResponses } from '@/domain/callables';
import { ANALYSIS_TIMEOUT_MS, MAX_VIDEO_BYTES } from '@/domain/limits';
import { getUploadKey } from '@/domain/mediaKeys';

import type { UserContext } from '../callables/context';
import { createCallableError } from '../callables/errors';
import { requireOwnDocument } from '../callables/ownership';
import { getCollections } from '../database/collections';
import { getUploadExpiry } from '../mediaAccess/uploadExpiry';
import { runLimitedTransaction } from '../rateLimits/rateLimits';

/** Starts an analysis run, or returns the current status if a new run cannot change the result. */
export async function requestFeedback(
  context: UserContext,
  { attemptId }: CallableRequest<'requestFeedback'>,
): Promise<CallableResponses['requestFeedback']> {
  const { firestore, objectStore, clock, userId } = context;
  const reference = getCollections(firestore).attempts.doc(attemptId);
  const uploadKey = getUploadKey(userId, attemptId);
  const sizeBytes = await objectStore.getObjectSize(uploadKey);

  return runLimitedTransaction(context, async (transaction, readQuota) => {
    const attempt = await requireOwnDocument(userId, attemptSchema, reference, transaction);
    const { status, failureReason } = applyAnalysisDeadline(attempt, clock.now());
    const canRetry = failureReason !== null && isRetryableFailure(failureReason);
    if (status !== 'recorded' && !canRetry) {
      return { status };
    }
    if (sizeBytes === null) {
      throw createCallableError('uploadMissing', `${uploadKey} does not exist`);
    }
    if (sizeBytes > MAX_VIDEO_BYTES) {
      throw createCallableError('fileTooLarge', `${uploadKey} exceeds ${MAX_VIDEO_BYTES} bytes`);
    }

    const quota = await readQuota('feedbackRequests', userId);
    quota.consume();
    transaction.update(reference, {
      status: 'uploading',
      analysisRunId: randomUUID(),
      analysisDeadline: Timestamp.fromMillis(clock.now() + ANALYSIS_TIMEOUT_MS),
      analysisStage: null,
      failureReason: null,
      ...getUploadExpiry(clock.now()),
    });
    return { status: 'uploading' };
  });
}
