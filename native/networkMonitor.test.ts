import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { networkMonitor } from './networkMonitor';

// The library's JavaScript runs unchanged over a mock of its native module.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));

describe.each(['ios', 'android'])('on %s', platform => {
  let listener;
  let unsubscribe;

  /** Only Android reports `isInternetReachable` natively. */
  function setNativeState(type) {
    const isConnected = type !== 'none';
    const reachability = platform === 'android' ? { isInternetReachable: isConnected } : {};
    const state = { type, isConnected, ...reachability };
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
    return state;
  }

  function changeNetwork(type) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', setNativeState(type));
  }

  beforeEach(async () => {
    changeNetwork('wifi');
    listener = jest.fn();
    unsubscribe = networkMonitor.subscribe(listener);
    await new Promise(setImmediate);
  });

  afterEach(() => unsubscribe());

  test('reports the initial state once', () => {
    expect(listener.mock.calls).toEqual([[true]]);
  });

  test('sends no reachability request', () => {
    changeNetwork('cellular');

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('reports only changes between online and offline', () => {
    ['cellular', 'none', 'wifi'].forEach(changeNetwork);

    expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  });

  test('reads the state again when the app returns to the foreground', async () => {
    setNativeState('none');

    AppState.addEventListener.mock.lastCall[1]('active');
    await new Promise(setImmediate);

    expect(listener).toHaveBeenLastCalledWith(false);
  });

  test('reports nothing after unsubscribing', () => {
    unsubscribe();

    changeNetwork('none');

    expect(listener).not.toHaveBeenCalledWith(false);
  });
});
