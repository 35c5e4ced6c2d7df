import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  type AnalysisStage,
  attemptSchema,
  type AttemptStatus,
  type FailureReason,
} from '@/domain/attempt';
import type { FeedbackContent } from '@/domain/feedback';
import { parseDocument, timestampSchema } from '@/domain/primitives';
import type { Category } from '@/domain/question';
import { userSchema } from '@/domain/user';
import { EMPTY_USER_STATS, userStatsSchema } from '@/domain/userStats';

import { getCollections } from '../database/collections';
import { readDocument } from '../database/documents';
import { processDocuments } from '../database/queries';
import type { BackendDependencies } from '../dependencies';
import { addResult, createResult } from '../userStats/results';

/** An attempt as it was while one analysis run held it. */
export const analysisRunSchema = attemptSchema.extend({
  analysisRunId: z.string(),
  analysisDeadline: timestampSchema,
});

export type AnalysisRun = z.infer<typeof analysisRunSchema>;

const FINISHED_RUN_FIELDS = { analysisDeadline: null, analysisStage: null };

/**
 * Calls `write` in a transaction if the attempt still exists with this run's id and one of
 * `expectedStatuses`, and resolves to whether it did.
 */
function writeIfCurrent(
  { firestore }: BackendDependencies,
  run: AnalysisRun,
  expectedStatuses: AttemptStatus[],
  write: (transaction: Transaction, attemptReference: DocumentReference) => unknown,
): Promise<boolean> {
  const reference = getCollections(firestore).attempts.doc(run.id);
  return firestore.runTransaction(async transaction => {
    const attempt = await readDocument(attemptSchema, reference, transaction);
    if (
      attempt?.analysisRunId !== run.analysisRunId ||
      !expectedStatuses.includes(attempt.status)
    ) {
      return false;
    }
    await write(transaction, reference);
    return true;
  });
}

/** Succeeds once for each run, so a duplicate event does nothing. */
export function claimRun(dependencies: BackendDependencies, run: AnalysisRun): Promise<boolean> {
  return writeIfCurrent(dependencies, run, ['uploading'], (transaction, reference) =>
    transaction.update(reference, { status: 'analyzing', analysisStage: 'preparing' }),
  );
}

export function reportStage(
  dependencies: BackendDependencies,
  run: AnalysisRun,
  analysisStage: AnalysisStage,
): Promise<boolean> {
  return writeIfCurrent(dependencies, run, ['analyzing'], (transaction, reference) =>
    transaction.update(reference, { analysisStage }),
  );
}

export function failRun(
  dependencies: BackendDependencies,
  run: AnalysisRun,
  failureReason: FailureReason,
): Promise<boolean> {
  return writeIfCurrent(dependencies, run, ['uploading', 'analyzing'], (transaction, reference) =>
    transaction.update(reference, { ...FINISHED_RUN_FIELDS, status: 'failed', failureReason }),
  );
}

/** Writes the feedback, the user's statistics and `scored` together. */
export function commitRun(
  dependencies: BackendDependencies,
  run: AnalysisRun,
  category: Category,
  { feedback, durationSec }: { feedback: FeedbackContent; durationSec: number },
): Promise<boolean> {
  const { id: attemptId, userId } = run;
  const collections = getCollections(dependencies.firestore);
  const statsReference = collections.userStats.doc(userId);
  const result = createResult(run, category, feedback);

  return writeIfCurrent(dependencies, run, ['analyzing'], async (transaction, reference) => {
    const [user, stats] = await Promise.all([
      readDocument(userSchema, collections.users.doc(userId), transaction),
      readDocument(userStatsSchema, statsReference, transaction),
    ]);
    transaction.set(collections.feedback.doc(attemptId), { ...feedback, attemptId, userId });
    transaction.set(statsReference, addResult(stats ?? EMPTY_USER_STATS, result));
    transaction.update(reference, {
      ...FINISHED_RUN_FIELDS,
      status: 'scored',
      durationSec,
      overall: feedback.overall,
      authorName: user?.displayName ?? null,
    });
  });
}

/** Records the timeout of runs whose function was killed or never started. */
export function failExpiredAnalyses(dependencies: BackendDependencies): Promise<void> {
  const { attempts } = getCollections(dependencies.firestore);
  const now = Timestamp.fromMillis(dependencies.clock.now());
  return processDocuments(attempts.where('analysisDeadline', '<=', now), snapshot =>
    failRun(dependencies, parseDocument(analysisRunSchema, snapshot), 'timeout'),
  );
}
