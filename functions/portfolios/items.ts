import { attemptSchema } from '@/domain/attempt';
import type { CallableRequest } from '@/domain/callables';
import type { Portfolio } from '@/domain/portfolio';

import type { UserContext } from '../callables/context';
import { createCallableError } from '../callables/errors';
import { requireOwnDocument } from '../callables/ownership';
import { getCollections } from '../database/collections';

export function createItems(attemptIds: string[]): Portfolio['items'] {
  return attemptIds.map((attemptId, position) => ({ attemptId, position }));
}

export function getAttemptIds(portfolio: Portfolio): string[] {
  return portfolio.items.map(item => item.attemptId);
}

export async function setPortfolioItems(
  { firestore, userId }: UserContext,
  { attemptIds }: CallableRequest<'setPortfolioItems'>,
): Promise<void> {
  if (new Set(attemptIds).size < attemptIds.length) {
    throw createCallableError('invalidArgument', 'attemptIds contains a duplicate');
  }
  const { attempts, portfolios } = getCollections(firestore);

  await firestore.runTransaction(async transaction => {
    const ownAttempts = await Promise.all(
      attemptIds.map(id =>
        requireOwnDocument(userId, attemptSchema, attempts.doc(id), transaction),
      ),
    );
    const unscoredAttempt = ownAttempts.find(attempt => attempt.status !== 'scored');
    if (unscoredAttempt) {
      throw createCallableError('invalidArgument', `Attempt ${unscoredAttempt.id} is not scored`);
    }
    const items = createItems(attemptIds);
    transaction.set(portfolios.doc(userId), { userId, items }, { merge: true });
  });
}
