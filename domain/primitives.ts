import { z } from 'zod';

/** A document id or uid. It is safe as one segment of a Firestore path or of a media key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

interface FirestoreTimestamp {
  toMillis(): number;
}

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Parses a stored Firestore `Timestamp` into epoch milliseconds. */
export const timestampSchema = z
  .custom<FirestoreTimestamp>(isFirestoreTimestamp)
  .transform(timestamp => timestamp.toMillis());

/** A calendar date in the user's time zone, as `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date();

interface DocumentSnapshot {
  id: string;
  data(): object | undefined;
}

/** Parses a snapshot of any Firestore SDK. `id` is the document id and is not stored as a field. */
export function parseDocument<Output>(
  schema: z.ZodType<Output>,
  snapshot: DocumentSnapshot,
): Output {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}
