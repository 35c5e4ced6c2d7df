import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { parseDocument } from '@/domain/primitives';

/** Resolves to null if the document does not exist. */
export async function readDocument<Output>(
  schema: z.ZodType<Output>,
  reference: DocumentReference,
  transaction?: Transaction,
): Promise<Output | null> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? parseDocument(schema, snapshot) : null;
}
