import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type FirestoreSettings } from 'firebase/firestore';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClients } from '@/dependencies';

export interface FirebaseClientOptions {
  firebaseOptions: FirebaseOptions;
  functionsRegion: string;
  authPersistence: Persistence;
  firestoreSettings: FirestoreSettings;
  /** Required only where one process creates several sets of clients. */
  appName?: string;
}

export function createFirebaseClients(options: FirebaseClientOptions): FirebaseClients {
  const app = initializeApp(options.firebaseOptions, options.appName);
  return {
    auth: initializeAuth(app, { persistence: options.authPersistence }),
    firestore: getFirestore(app),
    realtimeFirestore: initializeFirestore(app, options.firestoreSettings),
    functions: getFunctions(app, options.functionsRegion),
  };
}
