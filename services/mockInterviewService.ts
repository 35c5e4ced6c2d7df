import {
  collection,
  deleteDoc,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  startAfter,
  Timestamp,
  where,
  type CollectionReference,
} from 'firebase/firestore/lite';

import { attemptSchema, type Attempt } from '@/domain/attempt';
import { mockInterviewSchema, type MockInterview } from '@/domain/mockInterview';

import { fetchDocuments, sendRequest, type UserContext } from './requests';

const PAGE_SIZE = 20;

export interface MockInterviewPage {
  interviews: MockInterview[];
  /** The `createdAt` of the last interview, if more can follow. */
  nextCursor: number | null;
}

function getInterviewCollection({ firebase }: UserContext): CollectionReference {
  return collection(firebase.firestore, 'mockInterviews');
}

/** Needs no network. */
export function createMockInterviewId(context: UserContext): string {
  return doc(getInterviewCollection(context)).id;
}

/** Safe to repeat. */
export function saveMockInterview(
  context: UserContext,
  { id, createdAt, ...fields }: MockInterview,
): Promise<void> {
  return sendRequest(() =>
    setDoc(doc(getInterviewCollection(context), id), {
      ...fields,
      createdAt: Timestamp.fromMillis(createdAt),
    }),
  );
}

export async function fetchMockInterviews(
  context: UserContext,
  cursor: number | null,
): Promise<MockInterviewPage> {
  const interviews = await fetchDocuments(
    mockInterviewSchema,
    query(
      getInterviewCollection(context),
      where('userId', '==', context.userId),
      orderBy('createdAt', 'desc'),
      ...(cursor === null ? [] : [startAfter(Timestamp.fromMillis(cursor))]),
      limit(PAGE_SIZE),
    ),
  );
  return { interviews, nextCursor: interviews[PAGE_SIZE - 1]?.createdAt ?? null };
}

export function fetchMockInterviewAttempts(
  { firebase, userId }: UserContext,
  mockInterviewId: string,
): Promise<Attempt[]> {
  return fetchDocuments(
    attemptSchema,
    query(
      collection(firebase.firestore, 'attempts'),
      where('userId', '==', userId),
      where('mockInterviewId', '==', mockInterviewId),
    ),
  );
}

/** Its attempts stay. */
export function deleteMockInterview(context: UserContext, mockInterviewId: string): Promise<void> {
  return sendRequest(() => deleteDoc(doc(getInterviewCollection(context), mockInterviewId)));
}
