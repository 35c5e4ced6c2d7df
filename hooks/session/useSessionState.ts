import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/dependencies';
import { subscribeToAccount, type Account } from '@/services/authService';

import { finishAccountDeletion } from './accountDeletion';
import { openSession } from './openSession';
import type { Session } from './useSession';

type SessionState = { status: 'loading' | 'signedOut' } | { status: 'signedIn'; session: Session };

/** Refetches queries and sends pending work at start, on reconnection and on foreground. */
function useSyncTriggers(session: Session | null): void {
  const { networkMonitor } = useDependencies();

  useEffect(() => {
    const unsubscribeFromNetwork = networkMonitor.subscribe(isOnline => {
      onlineManager.setOnline(isOnline);
      session?.resumeSync();
    });
    const appStateSubscription = AppState.addEventListener('change', appState => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') {
        session?.resumeSync();
      }
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [networkMonitor, session]);
}

/** Opens a session for the signed-in account. Throws if the phone's storage cannot be read. */
export function useSessionState(): SessionState {
  const dependencies = useDependencies();
  const [account, setAccount] = useState<Account | null>();
  const [session, setSession] = useState<Session | null>(null);
  const [openError, setOpenError] = useState<Error>();
  const { userId, email = '' } = account ?? {};

  useEffect(
    () => subscribeToAccount(dependencies.firebase, dependencies.keyValueStore, setAccount),
    [dependencies],
  );

  useEffect(() => {
    if (!userId) {
      return undefined;
    }
    let isCurrent = true;
    const sessionPromise = openSession(dependencies, { userId, email });
    sessionPromise.then(openedSession => isCurrent && setSession(openedSession), setOpenError);
    return () => {
      isCurrent = false;
      setSession(null);
      sessionPromise.then(openedSession => openedSession.close(), console.warn);
    };
  }, [dependencies, userId, email]);

  useEffect(() => {
    if (account === null) {
      finishAccountDeletion(dependencies).catch(console.warn);
    }
  }, [account, dependencies]);

  useSyncTriggers(session);

  if (openError) {
    throw openError;
  }
  if (account === null) {
    return { status: 'signedOut' };
  }
  return session && session.userId === userId
    ? { status: 'signedIn', session }
    : { status: 'loading' };
}
