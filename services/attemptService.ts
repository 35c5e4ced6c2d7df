import { doc as realtimeDoc, onSnapshot } from 'firebase/firestore';
import {
  collection,
  doc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  type DocumentReference,
} from 'firebase/firestore/lite';

import type { Unsubscribe } from '@/dependencies/system';
import { attemptSchema, type Attempt } from '@/domain/attempt';
import { getVideoKey } from '@/domain/mediaKeys';
import { parseDocument } from '@/domain/primitives';
import type { Recording } from '@/domain/recording';

import { fetchAttemptPage, type AttemptCursor, type AttemptPage } from './attemptPages';
import { callFunction, fetchDocument, sendRequest, type UserContext } from './requests';

const ATTEMPT_PAGE_SIZE = 20;

/** Which of the user's own attempts a list shows. `isScored` also sorts best first. */
export type AttemptFilter =
  { questionId?: string; isScored?: never } | { questionId?: never; isScored: true };

function getAttemptReference({ firebase }: UserContext, attemptId: string): DocumentReference {
  return doc(firebase.firestore, 'attempts', attemptId);
}

/** Needs no network. */
export function createAttemptId({ firebase }: UserContext): string {
  return doc(collection(firebase.firestore, 'attempts')).id;
}

export function fetchAttempt(context: UserContext, attemptId: string): Promise<Attempt | null> {
  return fetchDocument(attemptSchema, getAttemptReference(context, attemptId));
}

export function fetchOwnAttempts(
  { firebase, userId }: UserContext,
  { questionId, isScored }: AttemptFilter,
  cursor: AttemptCursor | null,
): Promise<AttemptPage> {
  return fetchAttemptPage(firebase.firestore, {
    filters: [
      where('userId', '==', userId),
      ...(questionId ? [where('questionId', '==', questionId)] : []),
      ...(isScored ? [where('status', '==', 'scored')] : []),
    ],
    order: isScored ? 'best' : 'newest',
    pageSize: ATTEMPT_PAGE_SIZE,
    cursor,
  });
}

/** The last scored attempt at the same question before `attempt`. */
export async function fetchPreviousAttempt(
  { firebase, userId }: UserContext,
  attempt: Attempt,
): Promise<Attempt | null> {
  const { attempts } = await fetchAttemptPage(firebase.firestore, {
    filters: [
      where('userId', '==', userId),
      where('questionId', '==', attempt.questionId),
      where('status', '==', 'scored'),
      where('createdAt', '<', Timestamp.fromMillis(Math.floor(attempt.createdAt))),
    ],
    order: 'newest',
    pageSize: 1,
    cursor: null,
  });
  return attempts[0] ?? null;
}

export function createAttempt(context: UserContext, recording: Recording): Promise<void> {
  return sendRequest(() =>
    setDoc(getAttemptReference(context, recording.attemptId), {
      userId: context.userId,
      questionId: recording.questionId,
      mockInterviewId: recording.mockInterviewId,
      videoKey: getVideoKey(context.userId, recording.attemptId),
      durationSec: recording.durationSec,
      status: 'recorded',
      visibility: 'private',
      practiceDate: recording.practiceDate,
      createdAt: serverTimestamp(),
    }),
  );
}

export interface AttemptObserver {
  /** Receives null if the attempt does not exist on the server. */
  onChange(attempt: Attempt | null): void;
  /** The subscription has ended. */
  onError(): void;
}

export function subscribeToAttempt(
  { firebase }: UserContext,
  attemptId: string,
  observer: AttemptObserver,
): Unsubscribe {
  return onSnapshot(
    realtimeDoc(firebase.realtimeFirestore, 'attempts', attemptId),
    { includeMetadataChanges: true },
    snapshot => {
      // Offline, the client reports an existing attempt as missing from its empty cache.
      if (!snapshot.metadata.fromCache) {
        observer.onChange(snapshot.exists() ? parseDocument(attemptSchema, snapshot) : null);
      }
    },
    observer.onError,
  );
}

export async function requestFeedback({ firebase }: UserContext, attemptId: string): Promise<void> {
  await callFunction(firebase.functions, 'requestFeedback', { attemptId });
}

export function setAttemptPublished(
  context: UserContext,
  attemptId: string,
  isPublished: boolean,
): Promise<void> {
  const visibility = isPublished ? 'public' : 'private';
  return sendRequest(() => updateDoc(getAttemptReference(context, attemptId), { visibility }));
}

export async function deleteAttempt({ firebase }: UserContext, attemptId: string): Promise<void> {
  await callFunction(firebase.functions, 'deleteAttempt', { attemptId });
}
