import { readdirSync } from 'node:fs';

import { act, configure, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import App from '@/App';
import { LOOPBACK_HOST } from '@/dev/environment';
import { createDirectoryMediaStore } from '@/dev/fakes/app/directoryMediaStore';
import { createFakeCamera } from '@/dev/fakes/app/fakeCamera';
import { createFakeClock } from '@/dev/fakes/app/fakeClock';
import { createFakeNetworkMonitor } from '@/dev/fakes/app/fakeNetworkMonitor';
import { FakeVideoPlayer } from '@/dev/fakes/app/FakeVideoPlayer';
import { createMemoryKeyValueStore } from '@/dev/fakes/app/memoryKeyValueStore';
import { createNodeFileSystem } from '@/dev/fakes/app/nodeFileSystem';
import { getDevSupportLinks } from '@/dev/phone/emulatorClients';
import { SHORT_ANSWER_PATH } from '@/tests/fixtures/media';

import { createAccount, objectStoreDirectory, ports } from './backend';
import { closeFirebaseClients, openFirebaseClients } from './firebase';
import { createDocumentDirectory } from './temporaryFiles';

// A cold function and a queued analysis can take this long on a busy machine.
configure({ asyncUtilTimeout: 90_000 });

const nodeFetch = global.fetch;
const appStateListeners = new Set();
let runningApp = null;

AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

async function quitApp() {
  if (runningApp) {
    runningApp.view.unmount();
    await closeFirebaseClients(runningApp.firebase);
    runningApp = null;
  }
}

beforeEach(() => {
  // Server responses update the app at any time, not only inside `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await quitApp();
  global.fetch = nodeFetch;
});

/** A phone whose storage and files outlast each launch of the app. */
export function createPhone() {
  const documentDirectory = createDocumentDirectory();
  const authStorage = createMemoryKeyValueStore();
  const camera = createFakeCamera(SHORT_ANSWER_PATH);
  const dependencies = {
    Camera: camera.Component,
    VideoPlayer: FakeVideoPlayer,
    permissions: {
      checkRecordingAccess: jest.fn(async () => true),
      requestRecordingAccess: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
    },
    narrator: { speak: jest.fn(async () => {}), stop: jest.fn() },
    documentPicker: { pickResume: jest.fn(async () => null) },
    fileSystem: createNodeFileSystem(documentDirectory),
    keyValueStore: createMemoryKeyValueStore(),
    mediaStore: createDirectoryMediaStore(objectStoreDirectory),
    networkMonitor: createFakeNetworkMonitor(),
    splashScreen: { hide: jest.fn() },
    wakeLock: { acquire: jest.fn(() => jest.fn()) },
    clock: createFakeClock(Date.now()),
    supportLinks: getDevSupportLinks(LOOPBACK_HOST, ports),
  };

  const phone = {
    ...dependencies,
    camera,
    /** Requests whose URL matches this pattern fail, although the phone is online. */
    unreachableUrlPattern: null,
    listFiles: () => readdirSync(documentDirectory),
    async dumpStorage() {
      const keys = await dependencies.keyValueStore.getAllKeys();
      return [...keys, ...(await Promise.all(keys.map(dependencies.keyValueStore.getItem)))].join(
        '\n',
      );
    },
    advanceSeconds: seconds => act(async () => dependencies.clock.advance(seconds * 1000)),
    setOnline: isOnline => act(async () => dependencies.networkMonitor.setOnline(isOnline)),
    setAppState: appState =>
      act(async () => appStateListeners.forEach(listener => listener(appState))),

    /** Starts the app afresh, signed in as `account` or as the user of the last launch. */
    async launchApp(account) {
      await quitApp();
      global.fetch = jest.fn((url, options) => {
        const isReachable =
          dependencies.networkMonitor.isOnline() && !phone.unreachableUrlPattern?.test(url);
        return isReachable
          ? nodeFetch(url, options)
          : Promise.reject(new TypeError('Network request failed'));
      });
      const firebase = await openFirebaseClients(account, authStorage);
      runningApp = { firebase, view: render(<App dependencies={{ ...dependencies, firebase }} />) };
    },
  };
  return phone;
}

/** Launches the app on a new phone and waits for Home. */
export async function launchSignedIn(account) {
  const phone = createPhone();
  await phone.launchApp(account ?? (await createAccount()));
  await screen.findByText('Practise a random question');
  return phone;
}
