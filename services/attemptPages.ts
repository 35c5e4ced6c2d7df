import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import { attemptSchema, type Attempt } from '@/domain/attempt';

import { fetchDocuments } from './requests';

export type AttemptOrder = 'newest' | 'best';

/** The sort values of a page's last attempt. Plain JSON, because pages are cached. */
export interface AttemptCursor {
  id: string;
  overall: number | null;
  seconds: number;
  nanoseconds: number;
}

export interface AttemptPage {
  attempts: Attempt[];
  nextCursor: AttemptCursor | null;
}

interface AttemptPageRequest {
  filters: QueryConstraint[];
  order: AttemptOrder;
  pageSize: number;
  cursor: AttemptCursor | null;
}

/** Keeps the full precision of `createdAt`: a cursor in milliseconds would skip attempts. */
const storedAttemptSchema = attemptSchema.extend({ createdAt: z.custom<Timestamp>() });

function createCursorConstraint(cursor: AttemptCursor, order: AttemptOrder): QueryConstraint {
  const createdAt = new Timestamp(cursor.seconds, cursor.nanoseconds);
  return order === 'best'
    ? startAfter(cursor.overall, createdAt, cursor.id)
    : startAfter(createdAt, cursor.id);
}

export async function fetchAttemptPage(
  firestore: Firestore,
  { filters, order, pageSize, cursor }: AttemptPageRequest,
): Promise<AttemptPage> {
  const storedAttempts = await fetchDocuments(
    storedAttemptSchema,
    query(
      collection(firestore, 'attempts'),
      ...filters,
      ...(order === 'best' ? [orderBy('overall', 'desc')] : []),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(cursor ? [createCursorConstraint(cursor, order)] : []),
      limit(pageSize),
    ),
  );
  const attempts = storedAttempts.map(attempt => ({
    ...attempt,
    createdAt: attempt.createdAt.toMillis(),
  }));
  const lastOfFullPage = storedAttempts[pageSize - 1];
  if (!lastOfFullPage) {
    return { attempts, nextCursor: null };
  }
  const { id, overall, createdAt } = lastOfFullPage;
  return {
    attempts,
    nextCursor: { id, overall, seconds: createdAt.seconds, nanoseconds: createdAt.nanoseconds },
  };
}
