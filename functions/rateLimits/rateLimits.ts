import {
  FieldValue,
  type Firestore,
  GrpcStatus,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  DAY_MS,
  HOUR_MS,
  MAX_FEEDBACK_REQUESTS_PER_HOUR,
  MAX_UPLOADS_PER_HOUR,
  SECOND_MS,
} from '@/domain/limits';
import { parseDocument, timestampSchema } from '@/domain/primitives';

import { createCallableError } from '../callables/errors';
import { getCollections } from '../database/collections';
import { deleteDocuments } from '../database/queries';
import type { BackendDependencies } from '../dependencies';

/** Each allows `maxCount` events in any period of `windowMs`. */
export const RATE_LIMITS = {
  feedbackRequests: { maxCount: MAX_FEEDBACK_REQUESTS_PER_HOUR, windowMs: HOUR_MS },
  uploads: { maxCount: MAX_UPLOADS_PER_HOUR, windowMs: HOUR_MS },
  resumeParses: { maxCount: 20, windowMs: HOUR_MS },
  reports: { maxCount: 20, windowMs: HOUR_MS },
  codesPerEmail: { maxCount: 5, windowMs: HOUR_MS },
  // A whole campus can share one IP address.
  codesPerIpAddress: { maxCount: 200, windowMs: HOUR_MS },
  codeFailures: { maxCount: 10, windowMs: DAY_MS },
};

interface Quota {
  /** 0 if the limit allows another event now. */
  retryAfterSec: number;
  /** Counts one event, or throws `rateLimited`. It writes, so call it after the last read. */
  consume(): void;
  /** Removes the event that `consume` counted. Call it after the transaction has committed. */
  refund(): Promise<void>;
}

/** `subject` is a uid, or the HMAC of an e-mail or IP address. */
type QuotaReader = (name: keyof typeof RATE_LIMITS, subject: string) => Promise<Quota>;

const MAX_CONFLICT_COUNT = 50;
const conflictErrorSchema = z.object({
  code: z.literal([GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION]),
});
const rateLimitSchema = z.object({ eventTimes: z.array(timestampSchema).default([]) });

async function readQuota(
  { firestore, clock }: BackendDependencies,
  transaction: Transaction,
  name: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<Quota> {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const reference = getCollections(firestore).rateLimits.doc(`${name}:${subject}`);
  const snapshot = await reference.get();
  const { eventTimes } = parseDocument(rateLimitSchema, snapshot);
  const nowMs = clock.now();
  const eventTimesMs = eventTimes.filter(timeMs => timeMs > nowMs - windowMs);
  const retryAfterSec =
    eventTimesMs.length < maxCount
      ? 0
      : Math.ceil((Math.min(...eventTimesMs) + windowMs - nowMs) / SECOND_MS);

  return {
    retryAfterSec,
    consume() {
      if (retryAfterSec > 0) {
        throw createCallableError('rateLimited', `${name} is at its limit of ${maxCount}`, {
          retryAfterSec,
        });
      }
      const rateLimit = {
        subject,
        eventTimes: [...eventTimesMs, nowMs].map(timeMs => Timestamp.fromMillis(timeMs)),
        expiresAt: Timestamp.fromMillis(nowMs + windowMs),
      };
      if (snapshot.exists) {
        transaction.update(reference, rateLimit, { lastUpdateTime: snapshot.updateTime });
      } else {
        transaction.create(reference, rateLimit);
      }
    },
    async refund() {
      await reference.update({ eventTimes: FieldValue.arrayRemove(Timestamp.fromMillis(nowMs)) });
    },
  };
}

/**
 * Runs a transaction that counts events together with its other writes. A quota is read without a
 * lock and written with a precondition, and a conflict repeats the transaction. Concurrent callers
 * that each held a read lock on the quota would deadlock until they ran out of retries.
 */
export async function runLimitedTransaction<Result>(
  dependencies: BackendDependencies,
  update: (transaction: Transaction, readQuota: QuotaReader) => Promise<Result>,
): Promise<Result> {
  for (let conflictCount = 0; ; conflictCount++) {
    try {
      return await dependencies.firestore.runTransaction(transaction =>
        update(transaction, (name, subject) => readQuota(dependencies, transaction, name, subject)),
      );
    } catch (error) {
      if (conflictCount === MAX_CONFLICT_COUNT || !conflictErrorSchema.safeParse(error).success) {
        throw error;
      }
    }
  }
}

export function deleteRateLimits(firestore: Firestore, subject: string): Promise<void> {
  return deleteDocuments(getCollections(firestore).rateLimits.where('subject', '==', subject));
}
