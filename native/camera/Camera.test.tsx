import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { getDefaultCameraDevice, useVideoOutput, VisionCamera } from 'react-native-vision-camera';

import { Camera } from './Camera';

const mockPreviewOutput = {};
const mockVideoOutput = { setOutputSettings: jest.fn(), createRecorder: jest.fn() };

jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: { HD_16_9: { width: 720, height: 1280 } },
  NativePreviewView: 'PreviewView',
  VisionCamera: { createCameraSession: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  useOrientation: () => 'left',
  usePreviewOutput: () => mockPreviewOutput,
  useVideoOutput: jest.fn(() => mockVideoOutput),
}));

/** iOS is running when `start` resolves. Android opens the camera later and emits an event. */
function createSession(platform, openDelayMs = 300) {
  const listeners = new Map();
  const subscribe = eventName => listener => {
    listeners.set(eventName, listener);
    return { remove: () => listeners.delete(eventName) };
  };
  const session = {
    isRunning: false,
    emit: (eventName, value) => listeners.get(eventName)?.(value),
    addOnStartedListener: subscribe('started'),
    addOnErrorListener: subscribe('error'),
    addOnInterruptionStartedListener: subscribe('interruption'),
    configure: jest.fn(async () => []),
    stop: jest.fn(async () => {}),
    start: jest.fn(async () => {
      session.isRunning = platform === 'ios';
      setTimeout(() => session.emit('started'), openDelayMs);
    }),
  };
  VisionCamera.createCameraSession.mockResolvedValue(session);
  return session;
}

function renderCamera(isPreviewOnly = false) {
  const props = { ref: createRef(), isPreviewOnly, onReady: jest.fn(), onError: jest.fn() };
  return { props, view: render(<Camera {...props} />) };
}

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getConnection = session => session.configure.mock.calls[0][0][0];

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  getDefaultCameraDevice.mockResolvedValue({ position: 'front' });
});

describe.each(['ios', 'android'])('on %s', platform => {
  let session;

  beforeEach(() => {
    session = createSession(platform);
  });

  test('requests 720p MP4 at 1.5 Mbit/s with audio', () => {
    renderCamera();

    expect(useVideoOutput).toHaveBeenCalledWith({
      enableAudio: true,
      fileType: 'mp4',
      targetBitRate: 1_500_000,
      targetResolution: { width: 720, height: 1280 },
    });
  });

  test('selects H.264 after the output is connected', async () => {
    renderCamera();
    await advanceTime(0);

    expect(mockVideoOutput.setOutputSettings).toHaveBeenCalledWith({ codec: 'h264' });
    expect(mockVideoOutput.setOutputSettings.mock.invocationCallOrder[0]).toBeGreaterThan(
      session.configure.mock.invocationCallOrder[0],
    );
  });

  test('mirrors the preview but not the recording', async () => {
    renderCamera();
    await advanceTime(0);

    expect(getConnection(session).outputs).toEqual([
      { output: mockPreviewOutput, mirrorMode: 'auto' },
      { output: mockVideoOutput, mirrorMode: 'off' },
    ]);
  });

  test('records in the orientation of the interface', () => {
    renderCamera();

    expect(mockVideoOutput.outputOrientation).toBe('left');
  });

  test('is ready once, after the audio session delay', async () => {
    const { props } = renderCamera();

    await advanceTime(1499);
    expect(props.onReady).not.toHaveBeenCalled();
    await advanceTime(5000);
    expect(props.onReady).toHaveBeenCalledTimes(1);
  });

  test('keeps its session when the callbacks change', async () => {
    const { props, view } = renderCamera();
    const onReady = jest.fn();

    view.rerender(<Camera {...props} onReady={onReady} onError={jest.fn()} />);
    await advanceTime(1500);

    expect(VisionCamera.createCameraSession).toHaveBeenCalledTimes(1);
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('connects no microphone and is not ready while it is preview only', async () => {
    const { props } = renderCamera(true);
    await advanceTime(5000);

    expect(getConnection(session).outputs).toEqual([
      { output: mockPreviewOutput, mirrorMode: 'auto' },
    ]);
    expect(props.onReady).not.toHaveBeenCalled();
  });

  test('counts the audio session delay from the end of preview-only mode', async () => {
    const { props, view } = renderCamera(true);
    await advanceTime(5000);
    createSession(platform);

    view.rerender(<Camera {...props} isPreviewOnly={false} />);

    await advanceTime(1499);
    expect(props.onReady).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(props.onReady).toHaveBeenCalledTimes(1);
  });

  test('reports a missing front camera', async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);
    const { props } = renderCamera();
    await advanceTime(5000);

    expect(props.onError.mock.calls).toEqual([['noCamera']]);
    expect(props.onReady).not.toHaveBeenCalled();
  });

  test('reports a failed configuration', async () => {
    session.configure.mockRejectedValue(new Error('Audio Permission not yet granted!'));
    const { props } = renderCamera();
    await advanceTime(5000);

    expect(props.onError.mock.calls).toEqual([['unknown']]);
    expect(props.onReady).not.toHaveBeenCalled();
  });

  test('reports an interruption before the recording', async () => {
    const { props } = renderCamera();
    await advanceTime(1500);

    session.emit('interruption', 'unknown');

    expect(props.onError).toHaveBeenCalledWith('interrupted');
  });

  test.each([
    ['interruption', 'audio-device-in-use-by-another-client'],
    ['error', new Error('Media services were reset')],
  ])('finalizes the recording on a session %s', async (eventName, value) => {
    const recorder = { startRecording: jest.fn(), stopRecording: jest.fn() };
    mockVideoOutput.createRecorder.mockResolvedValue(recorder);
    const { props } = renderCamera();
    await advanceTime(1500);
    await props.ref.current.startRecording({ filePath: '/documents/a.mp4', maxDurationSec: 60 });

    session.emit(eventName, value);
    await advanceTime(0);

    expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
    expect(props.onError).not.toHaveBeenCalled();
  });

  test('releases the camera and microphone on unmount', async () => {
    const { view } = renderCamera();
    await advanceTime(1500);

    view.unmount();

    expect(session.stop).toHaveBeenCalledTimes(1);
    expect(session.configure).toHaveBeenLastCalledWith([]);
  });

  test('never starts if it unmounts during configuration', async () => {
    session.configure.mockImplementation(() => new Promise(resolve => setTimeout(resolve, 100)));
    const { props, view } = renderCamera();
    await advanceTime(50);

    view.unmount();
    await advanceTime(5000);

    expect(session.start).not.toHaveBeenCalled();
    expect(props.onReady).not.toHaveBeenCalled();
  });
});

test('waits for an Android camera that opens after the audio session delay', async () => {
  createSession('android', 4000);
  const { props } = renderCamera();

  await advanceTime(3999);
  expect(props.onReady).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(props.onReady).toHaveBeenCalledTimes(1);
});
