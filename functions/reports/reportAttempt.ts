import { Timestamp } from 'firebase-admin/firestore';

import { attemptSchema } from '@/domain/attempt';
import type { CallableRequest } from '@/domain/callables';
import { REPORT_COUNT_TO_HIDE } from '@/domain/limits';

import type { UserContext } from '../callables/context';
import { createCallableError } from '../callables/errors';
import { getCollections } from '../database/collections';
import { readDocument } from '../database/documents';
import { runLimitedTransaction } from '../rateLimits/rateLimits';

/** Does nothing if the caller has reported the attempt before, or if it is already hidden. */
export function reportAttempt(
  context: UserContext,
  { attemptId, reason }: CallableRequest<'reportAttempt'>,
): Promise<void> {
  const { firestore, clock, userId } = context;
  const { attempts, reports } = getCollections(firestore);
  const attemptReference = attempts.doc(attemptId);
  const reportReference = reports.doc(`${attemptId}:${userId}`);

  return runLimitedTransaction(context, async (transaction, readQuota) => {
    const attempt = await readDocument(attemptSchema, attemptReference, transaction);
    if (attempt?.userId === userId) {
      throw createCallableError('forbidden', `Attempt ${attemptId} is the caller's own`);
    }
    if (!attempt || attempt.visibility === 'private') {
      throw createCallableError('notFound', `No published attempt has the id ${attemptId}`);
    }
    if (attempt.visibility === 'hidden' || (await transaction.get(reportReference)).exists) {
      return;
    }

    const quota = await readQuota('reports', userId);
    quota.consume();
    transaction.create(reportReference, {
      attemptId,
      authorId: attempt.userId,
      reporterId: userId,
      reason,
      createdAt: Timestamp.fromMillis(clock.now()),
    });
    const reportCount = attempt.reportCount + 1;
    // The count restarts, so an answer that a moderator restores needs new reporters.
    transaction.update(
      attemptReference,
      reportCount < REPORT_COUNT_TO_HIDE
        ? { reportCount }
        : { visibility: 'hidden', reportCount: 0 },
    );
  });
}
