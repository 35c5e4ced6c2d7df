jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The emulators close idle connections, which fails a request that is just reusing one.
const nodeFetch = global.fetch;
global.fetch = (input, options) => {
  const request = new Request(input, options);
  request.headers.set('Connection', 'close');
  return nodeFetch(request);
};

// React Query keeps unused data for minutes, and those timers must not keep Jest running.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});
