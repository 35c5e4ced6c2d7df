import { attemptSchema } from '@/domain/attempt';
import { getAttemptKeyPrefix } from '@/domain/mediaKeys';
import { portfolioSchema } from '@/domain/portfolio';
import { userStatsSchema } from '@/domain/userStats';

import type { UserContext } from '../callables/context';
import { getCollections } from '../database/collections';
import { readDocument } from '../database/documents';
import { deleteDocuments } from '../database/queries';
import { deleteObjects } from '../mediaAccess/deleteObjects';
import { createItems, getAttemptIds } from '../portfolios/items';
import { readBestRemainingScore, removeResult } from '../userStats/results';

function deleteAttemptDocuments(
  { firestore, userId }: UserContext,
  attemptId: string,
): Promise<void> {
  const { attempts, feedback, portfolios, userStats } = getCollections(firestore);
  return firestore.runTransaction(async transaction => {
    const attempt = await readDocument(attemptSchema, attempts.doc(attemptId), transaction);
    if (attempt?.userId !== userId) {
      return;
    }
    const [portfolio, stats, bestRemainingScore] = await Promise.all([
      readDocument(portfolioSchema, portfolios.doc(userId), transaction),
      readDocument(userStatsSchema, userStats.doc(userId), transaction),
      readBestRemainingScore(firestore, transaction, attempt),
    ]);

    transaction.delete(attempts.doc(attemptId));
    transaction.delete(feedback.doc(attemptId));
    if (portfolio) {
      const items = createItems(getAttemptIds(portfolio).filter(id => id !== attemptId));
      transaction.update(portfolios.doc(userId), { items });
    }
    if (stats) {
      transaction.set(userStats.doc(userId), removeResult(stats, attempt, bestRemainingScore));
    }
  });
}

export async function purgeAttempt(context: UserContext, attemptId: string): Promise<void> {
  const { firestore, objectStore, userId } = context;
  const { reports } = getCollections(firestore);
  await deleteAttemptDocuments(context, attemptId);
  await deleteDocuments(
    reports.where('authorId', '==', userId).where('attemptId', '==', attemptId),
  );
  await deleteObjects(objectStore, getAttemptKeyPrefix(userId, attemptId));
}
