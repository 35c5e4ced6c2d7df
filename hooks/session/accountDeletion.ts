import type { Dependencies } from '@/dependencies';
import { deleteAccount, signOutAccount } from '@/services/authService';

import { openSession } from './openSession';
import type { Session } from './useSession';

const STORAGE_KEY = 'accountDeletion';

interface DeletionRequest {
  userId: string;
  requestedAt: number;
}

/** Stores the request first, because the server can delete the account without the app learning it. */
export async function deleteAccountAndLocalData(
  { clock, firebase, keyValueStore }: Dependencies,
  session: Session,
): Promise<void> {
  const request: DeletionRequest = { userId: session.userId, requestedAt: clock.now() };
  await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(request));
  await deleteAccount(firebase);
  await session.deleteLocalData();
  await keyValueStore.removeItem(STORAGE_KEY);
  await signOutAccount(firebase);
}

/** Call it while signed out. Removes the local data of a deletion whose response was lost. */
export async function finishAccountDeletion(dependencies: Dependencies): Promise<void> {
  const storedRequest = await dependencies.keyValueStore.getItem(STORAGE_KEY);
  if (!storedRequest) {
    return;
  }
  const { userId, requestedAt }: DeletionRequest = JSON.parse(storedRequest);
  const session = await openSession(dependencies, { userId, email: '' });
  // A later recording shows that the request failed and that the user kept the account.
  if (session.recordings.getAll().every(recording => recording.recordedAt <= requestedAt)) {
    await session.deleteLocalData();
  }
  session.close();
  await dependencies.keyValueStore.removeItem(STORAGE_KEY);
}
