import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useDependencies } from '@/dependencies';
import type { CallableRequest } from '@/domain/callables';
import {
  requestCode,
  signInWithCode,
  signInWithPassword,
  signOutAccount,
  type PasswordCredentials,
} from '@/services/authService';

import { deleteAccountAndLocalData } from '../session/accountDeletion';
import { useSession } from '../session/useSession';
import type { Mutation } from './types';

export function useRequestCode(): Mutation<string> {
  const { firebase } = useDependencies();
  return useMutation({ mutationFn: email => requestCode(firebase, email) });
}

export function useSignInWithCode(): Mutation<CallableRequest<'verifyCode'>> {
  const { firebase } = useDependencies();
  return useMutation({ mutationFn: request => signInWithCode(firebase, request) });
}

export function useSignInWithPassword(): Mutation<PasswordCredentials> {
  const { firebase } = useDependencies();
  return useMutation({ mutationFn: credentials => signInWithPassword(firebase, credentials) });
}

export function useSignOut(): Mutation {
  const session = useSession();
  return useMutation({
    async mutationFn() {
      await session.deleteLocalData();
      await signOutAccount(session.firebase);
    },
  });
}

export function useDeleteAccount(): Mutation {
  const dependencies = useDependencies();
  const session = useSession();
  return useMutation({ mutationFn: () => deleteAccountAndLocalData(dependencies, session) });
}

/** Whether signing out now would lose a profile or portfolio edit. */
export function useHasUnsentEdits(): boolean {
  const { portfolioWrites, profileWrites, userId } = useSession();
  const hasProfileEdit = useStore(profileWrites.pendingWrites, writes => userId in writes);
  const hasPortfolioEdit = useStore(portfolioWrites.pendingWrites, writes => userId in writes);
  return hasProfileEdit || hasPortfolioEdit;
}
