import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { narrator } from './narrator';

// The library's JavaScript runs unchanged over a mock of its native module.
jest.mock('react-native-tts', () => {
  require('react-native').NativeModules.TextToSpeech = { addListener() {}, removeListeners() {} };
  return jest.requireActual('react-native-tts');
});

const engine = NativeModules.TextToSpeech;
const flushPromises = () => new Promise(setImmediate);

function emitEvents(...eventNames) {
  eventNames.forEach(eventName => DeviceEventEmitter.emit(eventName, { utteranceId: '1' }));
}

async function startSpeech(speechRate = 1) {
  const speech = narrator.speak('Tell me about yourself.', speechRate);
  await flushPromises();
  return { speech };
}

beforeEach(() => {
  for (const methodName of [
    'addListener',
    'getInitStatus',
    'setDefaultLanguage',
    'setDefaultRate',
    'setIgnoreSilentSwitch',
    'speak',
    'stop',
  ]) {
    engine[methodName] = jest.fn(async () => 'success');
  }
});

afterEach(async () => {
  narrator.stop();
  await flushPromises();
});

test.each([
  ['ios', 0.5, 0.25],
  ['ios', 1, 0.5],
  ['ios', 1.5, 0.75],
  ['android', 0.5, 0.5],
  ['android', 1, 1],
  ['android', 1.5, 1.5],
])('on %s converts speechRate %d to %d', async (platform, speechRate, expectedRate) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await startSpeech(speechRate);

  expect(engine.setDefaultRate).toHaveBeenCalledWith(expectedRate, true);
});

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test.each(['tts-finish', 'tts-cancel'])('resolves and unsubscribes on %s', async eventName => {
    const { speech } = await startSpeech();

    emitEvents('tts-start', eventName);

    await expect(speech).resolves.toBeUndefined();
    expect(DeviceEventEmitter.listenerCount(eventName)).toBe(0);
  });

  test('resolves on stop without a native event', async () => {
    const { speech } = await startSpeech();

    narrator.stop();

    await expect(speech).resolves.toBeUndefined();
    expect(engine.stop).toHaveBeenCalledTimes(1);
  });

  test('does not speak after a stop during engine initialization', async () => {
    const speech = narrator.speak('Tell me about yourself.', 1);

    narrator.stop();
    await speech;

    expect(engine.speak).not.toHaveBeenCalled();
  });

  test('ignores the late end event of a replaced utterance', async () => {
    await startSpeech();
    emitEvents('tts-start');
    const { speech } = await startSpeech();
    const onResolved = jest.fn();
    speech.then(onResolved);

    emitEvents('tts-cancel', 'tts-finish');
    await flushPromises();

    expect(onResolved).not.toHaveBeenCalled();
  });

  test('rejects if the engine refuses the utterance', async () => {
    engine.speak.mockRejectedValue(new Error('Failure of a TTS service'));

    await expect(narrator.speak('Why us?', 1)).rejects.toThrow('Failure of a TTS service');
  });

  test('speaks with the default voice if English is not installed', async () => {
    engine.setDefaultLanguage.mockRejectedValue(new Error('Language data is missing'));

    await startSpeech();

    expect(engine.speak).toHaveBeenCalledWith('Tell me about yourself.', {});
  });
});

describe('iOS engine', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await startSpeech();
  });

  test('speaks in silent mode', () => {
    expect(engine.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  });

  test('gets no subscription to the undeclared tts-error event', () => {
    expect(engine.addListener.mock.calls.flat()).toEqual(['tts-start', 'tts-finish', 'tts-cancel']);
  });

  test('receives the boolean argument that its stop method requires', () => {
    narrator.stop();

    expect(engine.stop).toHaveBeenCalledWith(false);
  });
});

describe('Android engine', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('rejects if it is not installed', async () => {
    const error = new Error('No TTS engine installed');
    engine.getInitStatus.mockRejectedValue(error);
    engine.stop.mockRejectedValue(error);

    await expect(narrator.speak('Why us?', 1)).rejects.toBe(error);
  });

  test('rejects on tts-error', async () => {
    const { speech } = await startSpeech();

    emitEvents('tts-error');

    await expect(speech).rejects.toThrow('Speech synthesis failed');
  });
});
