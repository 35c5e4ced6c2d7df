import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import type { FirebaseClientOptions } from '@/services/firebaseClients';

export const firebasePlatformOptions: Pick<
  FirebaseClientOptions,
  'authPersistence' | 'firestoreSettings'
> = {
  // A separate database keeps the sign-in token out of `KeyValueStore`.
  authPersistence: getReactNativePersistence(createAsyncStorage('auth')),
  // Firestore's streaming transport fails on some Android devices and behind buffering proxies.
  firestoreSettings: { experimentalForceLongPolling: true },
};
