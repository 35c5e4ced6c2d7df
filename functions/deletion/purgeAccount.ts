import { FieldValue } from 'firebase-admin/firestore';

import { getUserKeyPrefix } from '@/domain/mediaKeys';

import type { UserContext } from '../callables/context';
import { getCollections } from '../database/collections';
import { deleteDocuments, processDocuments } from '../database/queries';
import { deleteObjects } from '../mediaAccess/deleteObjects';
import { deleteRateLimits } from '../rateLimits/rateLimits';
import { withdrawReports } from '../reports/withdrawReports';
import { ignoreMissingAccount } from '../signIn/accounts';
import { deleteSignInRecords } from '../signIn/signInCodes';

/** A repeated purge finds no account, so it spares the code of a new one with the same address. */
async function deleteCredentials(context: UserContext): Promise<void> {
  const { auth, userId } = context;
  const account = await auth.getUser(userId).catch(ignoreMissingAccount);
  if (account?.email) {
    await deleteSignInRecords(context, account.email);
  }
  await auth.deleteUser(userId).catch(ignoreMissingAccount);
}

export async function purgeAccount(context: UserContext): Promise<void> {
  const { firestore, objectStore, userId } = context;
  const collections = getCollections(firestore);

  // These go first: other people see them, or a running function needs them to commit its result.
  await Promise.all([
    deleteCredentials(context),
    collections.portfolios.doc(userId).delete(),
    deleteDocuments(collections.attempts.where('userId', '==', userId)),
    deleteDocuments(collections.resumes.where('userId', '==', userId)),
  ]);
  await Promise.all([
    collections.users.doc(userId).delete(),
    collections.userStats.doc(userId).delete(),
    deleteDocuments(collections.feedback.where('userId', '==', userId)),
    deleteDocuments(collections.mockInterviews.where('userId', '==', userId)),
    deleteDocuments(collections.questions.where('ownerId', '==', userId)),
    withdrawReports(context),
    deleteDocuments(collections.reports.where('authorId', '==', userId)),
    deleteRateLimits(firestore, userId),
  ]);
  await processDocuments(
    collections.users.where('blockedUserIds', 'array-contains', userId),
    snapshot => snapshot.ref.update({ blockedUserIds: FieldValue.arrayRemove(userId) }),
  );
  await deleteObjects(objectStore, getUserKeyPrefix(userId));
}
