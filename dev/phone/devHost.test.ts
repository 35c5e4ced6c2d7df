import { getDevHost } from './devHost';

test.each([
  ['a simulator or adb reverse', 'http://localhost:8081/dev/index.bundle?dev=true', '127.0.0.1'],
  ['an Android emulator', 'http://10.0.2.2:8081/dev/index.bundle?dev=true', '10.0.2.2'],
  ['an iPhone on the local network', 'http://192.0.2.7:8081/dev/index.bundle', '192.0.2.7'],
  ['an embedded bundle', 'file:///var/containers/Rehearsa.app/main.jsbundle', '127.0.0.1'],
])('selects the emulator host for %s', (_device, bundleUrl, expectedHost) => {
  expect(getDevHost(bundleUrl)).toBe(expectedHost);
});
