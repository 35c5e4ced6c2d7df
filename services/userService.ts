import {
  arrayRemove,
  arrayUnion,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
  type DocumentReference,
} from 'firebase/firestore/lite';

import { userSchema, type ProfileChanges, type ProfileDetails, type User } from '@/domain/user';
import { EMPTY_USER_STATS, userStatsSchema, type UserStats } from '@/domain/userStats';

import { fetchDocument, sendRequest, type UserContext } from './requests';

function getUserReference({ firebase, userId }: UserContext): DocumentReference {
  return doc(firebase.firestore, 'users', userId);
}

/** Resolves to null before Onboarding. */
export function fetchUser(context: UserContext): Promise<User | null> {
  return fetchDocument(userSchema, getUserReference(context));
}

export function createUser(context: UserContext, details: ProfileDetails): Promise<void> {
  return sendRequest(() =>
    setDoc(getUserReference(context), {
      ...details,
      authId: context.userId,
      narrationOn: true,
      speechRate: 1,
      blockedUserIds: [],
      hasAcceptedGuidelines: false,
      createdAt: serverTimestamp(),
    }),
  );
}

export function updateUser(context: UserContext, changes: ProfileChanges): Promise<void> {
  return sendRequest(() => updateDoc(getUserReference(context), changes));
}

export function setUserBlocked(
  context: UserContext,
  otherUserId: string,
  isBlocked: boolean,
): Promise<void> {
  const blockedUserIds = isBlocked ? arrayUnion(otherUserId) : arrayRemove(otherUserId);
  return sendRequest(() => updateDoc(getUserReference(context), { blockedUserIds }));
}

export async function fetchUserStats({ firebase, userId }: UserContext): Promise<UserStats> {
  const stats = await fetchDocument(userStatsSchema, doc(firebase.firestore, 'userStats', userId));
  return stats ?? EMPTY_USER_STATS;
}
