import { type Auth, FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';

import { isAccountDeleted, writeTombstone } from '../deletion/tombstones';
import type { BackendDependencies } from '../dependencies';

/** Marks an account whose owner proved the address with an e-mailed code. */
const CODE_VERIFIED_CLAIM = 'codeVerified';

/** A rejection handler that turns `auth/user-not-found` into null. */
export function ignoreMissingAccount(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
    return null;
  }
  throw error;
}

export async function createVerifiedAccount(auth: Auth, email: string): Promise<UserRecord> {
  const account = await auth.createUser({ email, emailVerified: true });
  await auth.setCustomUserClaims(account.uid, { [CODE_VERIFIED_CLAIM]: true });
  return account;
}

/**
 * Replaces an account whose deletion has started, and one that lacks the claim: someone else may
 * have registered that one with `email`, and would know its password.
 */
export async function findOrCreateAccount(
  dependencies: BackendDependencies,
  email: string,
): Promise<UserRecord> {
  const { auth } = dependencies;
  const account = await auth.getUserByEmail(email).catch(ignoreMissingAccount);
  if (account) {
    const context = { ...dependencies, userId: account.uid };
    if (account.customClaims?.[CODE_VERIFIED_CLAIM] && !(await isAccountDeleted(context))) {
      return account;
    }
    await writeTombstone(context, 'account', account.uid);
    await auth.deleteUser(account.uid).catch(ignoreMissingAccount);
  }
  return createVerifiedAccount(auth, email);
}
