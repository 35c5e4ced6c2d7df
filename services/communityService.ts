import { collection, limit, query, where } from 'firebase/firestore/lite';

import { attemptSchema } from '@/domain/attempt';
import type { CallableRequest } from '@/domain/callables';

import {
  fetchAttemptPage,
  type AttemptCursor,
  type AttemptOrder,
  type AttemptPage,
} from './attemptPages';
import { callFunction, fetchDocuments, type UserContext } from './requests';

const FEED_PAGE_SIZE = 10;
const PUBLISHED_FILTERS = [where('status', '==', 'scored'), where('visibility', '==', 'public')];

export function fetchFeedPage(
  { firebase }: UserContext,
  questionId: string,
  order: AttemptOrder,
  cursor: AttemptCursor | null,
): Promise<AttemptPage> {
  return fetchAttemptPage(firebase.firestore, {
    filters: [where('questionId', '==', questionId), ...PUBLISHED_FILTERS],
    order,
    pageSize: FEED_PAGE_SIZE,
    cursor,
  });
}

/** Profiles are private, so a name is known only while its owner has a published answer. */
export async function fetchAuthorName(
  { firebase }: UserContext,
  authorId: string,
): Promise<string | null> {
  const [attempt] = await fetchDocuments(
    attemptSchema,
    query(
      collection(firebase.firestore, 'attempts'),
      where('userId', '==', authorId),
      ...PUBLISHED_FILTERS,
      limit(1),
    ),
  );
  return attempt?.authorName ?? null;
}

export async function reportAttempt(
  { firebase }: UserContext,
  report: CallableRequest<'reportAttempt'>,
): Promise<void> {
  await callFunction(firebase.functions, 'reportAttempt', report);
}
