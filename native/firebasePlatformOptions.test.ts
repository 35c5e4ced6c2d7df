import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { firebasePlatformOptions } from './firebasePlatformOptions';
import { keyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('firebase/auth', () => ({ getReactNativePersistence: storage => ({ storage }) }));

const authStorage = firebasePlatformOptions.authPersistence.storage;

test('persists the signed-in user in a named database', async () => {
  await authStorage.setItem('firebase:authUser', '{"uid":"ada"}');

  const reopenedStorage = createAsyncStorage('auth');

  await expect(reopenedStorage.getItem('firebase:authUser')).resolves.toBe('{"uid":"ada"}');
});

test('keeps the signed-in user out of the key-value store', async () => {
  await authStorage.setItem('firebase:authUser', '{"uid":"ada"}');
  await keyValueStore.setItem('ada/profile', '{}');

  await expect(keyValueStore.getAllKeys()).resolves.toEqual(['ada/profile']);
});

test('forces Firestore long polling', () => {
  expect(firebasePlatformOptions.firestoreSettings.experimentalForceLongPolling).toBe(true);
});
