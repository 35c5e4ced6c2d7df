import { deleteApp, getApp } from 'firebase/app';
import { AppRegistry, NativeModules } from 'react-native';

import { Camera } from './camera/Camera';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-tts', () => ({}));
jest.mock('react-native-video', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('@/App', () => 'App');
jest.mock('@/release-settings.json', () => ({
  firebaseOptions: { apiKey: 'web-api-key', projectId: 'demo-release' },
  functionsRegion: 'europe-west2',
  supportLinks: { supportEmail: 'help@rehearsa.test' },
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();

function getInjectedDependencies() {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent()().props.dependencies;
}

afterEach(() => deleteApp(getApp()));

test('the release entry point injects the adapters and the configured project', () => {
  require('@/index');

  const { firebase, ...dependencies } = getInjectedDependencies();

  expect(dependencies.Camera).toBe(Camera);
  expect(dependencies.supportLinks.supportEmail).toBe('help@rehearsa.test');
  expect(firebase.auth.app.options.projectId).toBe('demo-release');
  expect(firebase.auth.emulatorConfig).toBeNull();
  expect(firebase.functions.customDomain).toBe(
    'https://europe-west2-demo-release.cloudfunctions.net',
  );
});

test("the development entry point injects the adapters and the emulators on Metro's host", () => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: 'http://127.0.0.2:8081/dev/index.bundle' });
  require('@/dev/index');

  const { firebase, ...dependencies } = getInjectedDependencies();

  expect(dependencies.Camera).toBe(Camera);
  expect(firebase.auth.emulatorConfig).toMatchObject({ host: '127.0.0.2', port: 9099 });
});
