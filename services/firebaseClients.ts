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
  // The SDK tells a region from a URL by whether `new URL` throws, and React Native's does not.
  const functionsUrl = `https://${options.functionsRegion}-${app.options.projectId}.cloudfunctions.net`;
  return {
    auth: initializeAuth(app, { persistence: options.authPersistence }),
    firestore: getFirestore(app),
    realtimeFirestore: initializeFirestore(app, options.firestoreSettings),
    functions: getFunctions(app, functionsUrl),
  };
}
