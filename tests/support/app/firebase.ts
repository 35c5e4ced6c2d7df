import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel as setRealtimeLogLevel } from 'firebase/firestore';
import { setLogLevel } from 'firebase/firestore/lite';

import { LOOPBACK_HOST } from '@/dev/environment';
import { createMemoryKeyValueStore } from '@/dev/fakes/app/memoryKeyValueStore';
import { createEmulatorClients } from '@/dev/phone/emulatorClients';

import { PASSWORD, ports } from './backend';

// Tests cut the network on purpose, and both clients log each failed request.
setLogLevel('silent');
setRealtimeLogLevel('silent');

/** Signs in as `account`, or else restores the user in `authStorage`. */
export async function openFirebaseClients(account, authStorage = createMemoryKeyValueStore()) {
  const clients = createEmulatorClients(LOOPBACK_HOST, ports, {
    authPersistence: getReactNativePersistence(authStorage),
    // Jest has no XMLHttpRequest.
    firestoreSettings: { useFetchStreams: true },
  });
  if (account) {
    await signInWithEmailAndPassword(clients.auth, account.email, PASSWORD);
  }
  return clients;
}

export function closeFirebaseClients(clients) {
  return deleteApp(clients.auth.app);
}
