import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import type { FirebaseClients } from '@/dependencies';
import type { KeyValueStore } from '@/dependencies/storage';
import type { Unsubscribe } from '@/dependencies/system';
import type { CallableRequest } from '@/domain/callables';

import { callFunction, sendRequest } from './requests';

const LAST_ACCOUNT_KEY = 'lastAccount';

export interface Account {
  userId: string;
  email: string;
}

export interface PasswordCredentials {
  email: string;
  password: string;
}

/**
 * Firebase Authentication contacts its server before it reports the stored user, which takes up
 * to a minute on a poor connection. Until then, `listener` receives the last known account.
 */
export function subscribeToAccount(
  { auth }: FirebaseClients,
  keyValueStore: KeyValueStore,
  listener: (account: Account | null) => void,
): Unsubscribe {
  let isConfirmed = false;
  keyValueStore
    .getItem(LAST_ACCOUNT_KEY)
    .then(storedAccount => {
      if (storedAccount && !isConfirmed) {
        listener(JSON.parse(storedAccount));
      }
    })
    .catch(console.warn);

  return onAuthStateChanged(auth, user => {
    const account = user && { userId: user.uid, email: user.email ?? '' };
    isConfirmed = true;
    keyValueStore.setItem(LAST_ACCOUNT_KEY, JSON.stringify(account)).catch(console.warn);
    listener(account);
  });
}

export async function requestCode({ functions }: FirebaseClients, email: string): Promise<void> {
  await callFunction(functions, 'requestCode', { email });
}

/** Creates the account if there is none, and sets its password if `newPassword` is given. */
export async function signInWithCode(
  { auth, functions }: FirebaseClients,
  request: CallableRequest<'verifyCode'>,
): Promise<void> {
  const { token } = await callFunction(functions, 'verifyCode', request);
  await sendRequest(() => signInWithCustomToken(auth, token));
}

export async function signInWithPassword(
  { auth }: FirebaseClients,
  { email, password }: PasswordCredentials,
): Promise<void> {
  await sendRequest(() => signInWithEmailAndPassword(auth, email, password));
}

export function signOutAccount({ auth }: FirebaseClients): Promise<void> {
  return signOut(auth);
}

export async function deleteAccount({ functions }: FirebaseClients): Promise<void> {
  await callFunction(functions, 'deleteAccount', {});
}
