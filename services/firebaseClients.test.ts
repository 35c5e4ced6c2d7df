import { inMemoryPersistence } from 'firebase/auth';
// eslint-disable-next-line @react-native/no-deep-imports -- Jest has Node's URL, which differs.
import { URL as ReactNativeUrl } from 'react-native/Libraries/Blob/URL';

import { createFirebaseClients } from './firebaseClients';
import { callFunction } from './requests';

test("callable functions get an absolute URL with React Native's URL class", async () => {
  global.URL = ReactNativeUrl;
  global.fetch = jest.fn(async () => Response.json({ result: null }));
  const { functions } = createFirebaseClients({
    firebaseOptions: { projectId: 'demo-rehearsa', apiKey: 'demo-api-key' },
    functionsRegion: 'europe-west2',
    authPersistence: inMemoryPersistence,
    firestoreSettings: {},
  });

  await callFunction(functions, 'revokeShare', {});

  expect(fetch.mock.calls[0][0]).toBe(
    'https://europe-west2-demo-rehearsa.cloudfunctions.net/revokeShare',
  );
});
