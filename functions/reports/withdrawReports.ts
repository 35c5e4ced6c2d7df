import { attemptSchema } from '@/domain/attempt';

import type { UserContext } from '../callables/context';
import { getCollections } from '../database/collections';
import { readDocument } from '../database/documents';
import { processDocuments } from '../database/queries';

/** Deletes the user's reports with their counts, so that registering again adds no second one. */
export function withdrawReports({ firestore, userId }: UserContext): Promise<void> {
  const { attempts, reports } = getCollections(firestore);
  return processDocuments(reports.where('reporterId', '==', userId), report =>
    firestore.runTransaction(async transaction => {
      const attemptReference = attempts.doc(report.get('attemptId'));
      const attempt = await readDocument(attemptSchema, attemptReference, transaction);
      const isWithdrawn = !(await transaction.get(report.ref)).exists;
      if (attempt && attempt.reportCount > 0 && !isWithdrawn) {
        transaction.update(attemptReference, { reportCount: attempt.reportCount - 1 });
      }
      transaction.delete(report.ref);
    }),
  );
}
