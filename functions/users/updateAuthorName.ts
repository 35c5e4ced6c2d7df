import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { userSchema } from '@/domain/user';

import { getCollections } from '../database/collections';
import { readDocument } from '../database/documents';
import { readPages, WRITE_BATCH_SIZE } from '../database/queries';
import type { BackendDependencies } from '../dependencies';

/** Copies a changed display name to all of the user's scored attempts, where the feed reads it. */
export async function updateAuthorName(
  { firestore }: BackendDependencies,
  { before, after }: { before: DocumentSnapshot; after: DocumentSnapshot },
): Promise<void> {
  if (before.get('displayName') === after.get('displayName')) {
    return;
  }
  const { attempts, users } = getCollections(firestore);
  const query = attempts.where('userId', '==', after.id).where('status', '==', 'scored').select();

  for await (const page of readPages(query, WRITE_BATCH_SIZE)) {
    await firestore.runTransaction(async transaction => {
      // Events arrive in any order, so the name comes from the profile and not from the event.
      const user = await readDocument(userSchema, users.doc(after.id), transaction);
      const snapshots = await transaction.getAll(...page.map(snapshot => snapshot.ref));
      for (const snapshot of snapshots) {
        if (user && snapshot.exists && snapshot.get('authorName') !== user.displayName) {
          transaction.update(snapshot.ref, { authorName: user.displayName });
        }
      }
    });
  }
}
