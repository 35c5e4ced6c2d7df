import type { CallableRequest } from 'firebase-functions/v2/https';

import { isAccountDeleted } from '../deletion/tombstones';
import type { BackendDependencies } from '../dependencies';
import type { AnonymousContext, UserContext } from './context';
import { createCallableError } from './errors';

export function identifyAnonymousCaller(
  dependencies: BackendDependencies,
  { rawRequest }: CallableRequest<unknown>,
): AnonymousContext {
  // Google's front end appends the peer's address. The client controls every earlier entry.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return { ...dependencies, ipAddress: forwardedAddress ?? 'direct' };
}

/** Accepts a deleted account too, whose ID token stays valid for up to an hour. */
export function identifyVerifiedUser(
  dependencies: BackendDependencies,
  { auth }: CallableRequest<unknown>,
): UserContext {
  if (auth?.token.email_verified !== true) {
    throw createCallableError('unauthenticated', 'An ID token with email_verified is required');
  }
  return { ...dependencies, userId: auth.uid };
}

export async function identifyActiveUser(
  dependencies: BackendDependencies,
  request: CallableRequest<unknown>,
): Promise<UserContext> {
  const context = identifyVerifiedUser(dependencies, request);
  if (await isAccountDeleted(context)) {
    throw createCallableError('unauthenticated', `Account ${context.userId} is deleted`);
  }
  return context;
}
