import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { idSchema, timestampSchema } from '@/domain/primitives';

import type { UserContext } from '../callables/context';
import { getCollections } from '../database/collections';

export const tombstoneSchema = z.object({
  kind: z.enum(['account', 'attempt', 'resume']),
  userId: idSchema,
  /** The uid, attempt id or resume id. */
  targetId: idSchema,
  createdAt: timestampSchema,
});

export type TombstoneKind = z.infer<typeof tombstoneSchema>['kind'];

/** firestore.rules builds the same id. It contains the uid, so it blocks only its own user. */
function getTombstoneReference(
  { firestore, userId }: UserContext,
  kind: TombstoneKind,
  targetId: string,
): DocumentReference {
  return getCollections(firestore).tombstones.doc(`${kind}:${userId}:${targetId}`);
}

export async function writeTombstone(
  context: UserContext,
  kind: TombstoneKind,
  targetId: string,
  transaction?: Transaction,
): Promise<void> {
  const { userId, clock } = context;
  const reference = getTombstoneReference(context, kind, targetId);
  const tombstone = { kind, userId, targetId, createdAt: Timestamp.fromMillis(clock.now()) };
  await (transaction ? transaction.set(reference, tombstone) : reference.set(tombstone));
}

export async function isAccountDeleted(context: UserContext): Promise<boolean> {
  return (await getTombstoneReference(context, 'account', context.userId).get()).exists;
}
