import { timingSafeEqual } from 'node:crypto';

import { z } from 'zod';

import type { CallableErrorReason, CallableRequest, CallableResponses } from '@/domain/callables';
import { timestampSchema } from '@/domain/primitives';

import { createCallableError } from '../callables/errors';
import { getCollections } from '../database/collections';
import { readDocument } from '../database/documents';
import type { BackendDependencies } from '../dependencies';
import { runLimitedTransaction } from '../rateLimits/rateLimits';
import { findOrCreateAccount } from './accounts';
import { computeHmac } from './signInCodes';

export const MAX_TRIES_PER_CODE = 5;

const storedCodeSchema = z.object({
  codeHmac: z.string(),
  failureCount: z.int(),
  expiresAt: timestampSchema,
});

/**
 * Resolves to null if `code` is valid. A rejection reason is returned and not thrown, because
 * throwing would roll back the failure counts.
 */
function redeemCode(
  dependencies: BackendDependencies,
  email: string,
  code: string,
): Promise<CallableErrorReason | null> {
  const { firestore, clock, settings } = dependencies;
  const emailHmac = computeHmac(settings, email);
  const codeHmac = computeHmac(settings, email, code);
  const reference = getCollections(firestore).signInCodes.doc(emailHmac);

  return runLimitedTransaction(dependencies, async (transaction, readQuota) => {
    const storedCode = await readDocument(storedCodeSchema, reference, transaction);
    const failureQuota = await readQuota('codeFailures', emailHmac);
    if (failureQuota.retryAfterSec > 0) {
      return 'dailyTriesExceeded';
    }
    if (!storedCode || clock.now() >= storedCode.expiresAt) {
      return 'codeExpired';
    }
    if (storedCode.failureCount >= MAX_TRIES_PER_CODE) {
      return 'codeTriesExceeded';
    }
    if (timingSafeEqual(Buffer.from(codeHmac), Buffer.from(storedCode.codeHmac))) {
      transaction.delete(reference);
      return null;
    }
    const failureCount = storedCode.failureCount + 1;
    transaction.update(reference, { failureCount });
    failureQuota.consume();
    return failureCount < MAX_TRIES_PER_CODE ? 'codeIncorrect' : 'codeTriesExceeded';
  });
}

export async function verifyCode(
  dependencies: BackendDependencies,
  { email, code, newPassword }: CallableRequest<'verifyCode'>,
): Promise<CallableResponses['verifyCode']> {
  const rejectionReason = await redeemCode(dependencies, email, code);
  if (rejectionReason) {
    throw createCallableError(rejectionReason, `code was rejected: ${rejectionReason}`);
  }

  const { uid, disabled } = await findOrCreateAccount(dependencies, email);
  if (disabled) {
    throw createCallableError('forbidden', `Account ${uid} is disabled`);
  }
  if (newPassword) {
    await dependencies.auth.updateUser(uid, { password: newPassword });
  }
  return { token: await dependencies.auth.createCustomToken(uid) };
}
