import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { readDocument } from '../database/documents';
import { createCallableError } from './errors';

/** Resolves to null if the document is missing. Rejects with `forbidden` if it is another user's. */
export async function findOwnDocument<Output extends { userId: string }>(
  userId: string,
  schema: z.ZodType<Output>,
  reference: DocumentReference,
  transaction?: Transaction,
): Promise<Output | null> {
  const document = await readDocument(schema, reference, transaction);
  if (document && document.userId !== userId) {
    throw createCallableError('forbidden', `${reference.path} belongs to another user`);
  }
  return document;
}

/** Like `findOwnDocument`, but rejects with `notFound` if the document is missing. */
export async function requireOwnDocument<Output extends { userId: string }>(
  userId: string,
  schema: z.ZodType<Output>,
  reference: DocumentReference,
  transaction: Transaction,
): Promise<Output> {
  const document = await findOwnDocument(userId, schema, reference, transaction);
  if (!document) {
    throw createCallableError('notFound', `${reference.path} does not exist`);
  }
  return document;
}
