import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ProfileChanges, ProfileDetails, User } from '@/domain/user';
import type { UserStats } from '@/domain/userStats';
import type { UserContext } from '@/services/requests';
import {
  createUser,
  fetchUser,
  fetchUserStats,
  setUserBlocked,
  updateUser,
} from '@/services/userService';

import { PINNED } from '../session/queryClient';
import { useSession } from '../session/useSession';
import type { Mutation } from './types';

export const userKeys = {
  profile: [PINNED, 'user'],
  stats: [PINNED, 'userStats'],
};

/** `data` is null before Onboarding. */
export function useUserQuery(): UseQueryResult<User | null> {
  const session = useSession();
  return useQuery({ queryKey: userKeys.profile, queryFn: () => fetchUser(session) });
}

/** The profile with its unsent edits applied. Only for screens after Onboarding. */
export function useUser(): User {
  const { profileWrites, userId } = useSession();
  const { data: user } = useUserQuery();
  const pendingChanges = useStore(profileWrites.pendingWrites, writes => writes[userId]);
  return useMemo(() => {
    if (!user) {
      throw new Error(`User ${userId} has no profile`);
    }
    return { ...user, ...pendingChanges };
  }, [user, pendingChanges, userId]);
}

export function useUserStats(): UseQueryResult<UserStats> {
  const session = useSession();
  return useQuery({ queryKey: userKeys.stats, queryFn: () => fetchUserStats(session) });
}

export function useCreateUser(): Mutation<ProfileDetails> {
  const session = useSession();
  return useMutation({
    mutationFn: details => createUser(session, details),
    onSettled: () => session.queryClient.invalidateQueries({ queryKey: userKeys.profile }),
  });
}

/** Succeeds offline: the edit is queued. */
export function useUpdateProfile(): Mutation<ProfileChanges> {
  const { profileWrites, userId } = useSession();
  return useMutation({ mutationFn: changes => profileWrites.enqueue(userId, changes) });
}

export async function writeProfileChanges(
  context: UserContext,
  queryClient: QueryClient,
  changes: ProfileChanges,
): Promise<void> {
  await updateUser(context, changes);
  // A read that started before the write would restore the old values.
  await queryClient.invalidateQueries({ queryKey: userKeys.profile });
  queryClient.setQueryData<User | null>(userKeys.profile, user => user && { ...user, ...changes });
}

export function useSetUserBlocked(): Mutation<{ userId: string; isBlocked: boolean }> {
  const session = useSession();
  return useMutation({
    mutationFn: ({ userId, isBlocked }) => setUserBlocked(session, userId, isBlocked),
    onSuccess: () => session.queryClient.invalidateQueries({ queryKey: userKeys.profile }),
  });
}
