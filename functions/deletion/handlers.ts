import { attemptSchema } from '@/domain/attempt';
import type { CallableRequest } from '@/domain/callables';
import { DAY_MS } from '@/domain/limits';
import { parseDocument } from '@/domain/primitives';
import { resumeSchema } from '@/domain/resume';

import type { UserContext } from '../callables/context';
import { findOwnDocument } from '../callables/ownership';
import { getCollections } from '../database/collections';
import { processDocuments } from '../database/queries';
import type { BackendDependencies } from '../dependencies';
import { purgeAccount } from './purgeAccount';
import { purgeAttempt } from './purgeAttempt';
import { purgeResume } from './purgeResume';
import { type TombstoneKind, tombstoneSchema, writeTombstone } from './tombstones';

export const TOMBSTONE_LIFETIME_MS = DAY_MS;

/** Each purge is idempotent, and touches only what belongs to `context.userId`. */
const PURGES: Record<TombstoneKind, (context: UserContext, targetId: string) => Promise<void>> = {
  account: purgeAccount,
  attempt: purgeAttempt,
  resume: purgeResume,
};

export async function deleteAttempt(
  context: UserContext,
  { attemptId }: CallableRequest<'deleteAttempt'>,
): Promise<void> {
  const { attempts } = getCollections(context.firestore);
  await findOwnDocument(context.userId, attemptSchema, attempts.doc(attemptId));
  await deleteTarget(context, 'attempt', attemptId);
}

export async function deleteResume(
  context: UserContext,
  { resumeId }: CallableRequest<'deleteResume'>,
): Promise<void> {
  const { resumes } = getCollections(context.firestore);
  await findOwnDocument(context.userId, resumeSchema, resumes.doc(resumeId));
  await deleteTarget(context, 'resume', resumeId);
}

export function deleteAccount(context: UserContext): Promise<void> {
  return deleteTarget(context, 'account', context.userId);
}

async function deleteTarget(
  context: UserContext,
  kind: TombstoneKind,
  targetId: string,
): Promise<void> {
  await writeTombstone(context, kind, targetId);
  await PURGES[kind](context, targetId);
}

/**
 * Catches an interrupted purge, a late upload and a write with an unexpired ID token. A tombstone
 * is removed only by a purge that succeeds after its lifetime, so it has no TTL policy.
 */
export function repeatPurges(dependencies: BackendDependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  return processDocuments(getCollections(firestore).tombstones, async snapshot => {
    const { kind, userId, targetId, createdAt } = parseDocument(tombstoneSchema, snapshot);
    await PURGES[kind]({ ...dependencies, userId }, targetId);
    if (clock.now() >= createdAt + TOMBSTONE_LIFETIME_MS) {
      await snapshot.ref.delete();
    }
  });
}
