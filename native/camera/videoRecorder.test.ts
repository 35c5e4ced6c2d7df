import { createVideoRecorder } from './videoRecorder';

let nativeRecorder;
let videoOutput;
let recorder;
let options;

const emitFinished = reason =>
  nativeRecorder.startRecording.mock.calls[0][0](options.filePath, reason);
const emitError = message => nativeRecorder.startRecording.mock.calls[0][1](new Error(message));
const describeIosError = (code, isComplete) =>
  `Error Domain=AVFoundationErrorDomain Code=${code} "Recording Stopped" ` +
  `UserInfo={AVErrorRecordingSuccessfullyFinishedKey=${isComplete}}`;

beforeEach(() => {
  nativeRecorder = { isRecording: true, startRecording: jest.fn(), stopRecording: jest.fn() };
  videoOutput = { createRecorder: jest.fn(async () => nativeRecorder) };
  recorder = createVideoRecorder(videoOutput);
  options = {
    filePath: '/documents/answer.mp4',
    maxDurationSec: 60,
    onFinished: jest.fn(),
    onError: jest.fn(),
  };
});

test('records to the given path with a native duration limit', async () => {
  await recorder.startRecording(options);

  expect(videoOutput.createRecorder).toHaveBeenCalledWith({
    filePath: '/documents/answer.mp4',
    maxDuration: 60,
  });
});

test('finishes when the file is complete, not when the stop request resolves', async () => {
  await recorder.startRecording(options);

  await recorder.stopRecording();
  expect(options.onFinished).not.toHaveBeenCalled();
  emitFinished('stopped');
  expect(options.onFinished).toHaveBeenCalledTimes(1);
});

test('defers a stop request until capture has started', async () => {
  let resolveStart;
  nativeRecorder.startRecording.mockReturnValue(new Promise(resolve => (resolveStart = resolve)));
  const requests = [recorder.startRecording(options), recorder.stopRecording()];

  await new Promise(setImmediate);
  expect(nativeRecorder.stopRecording).not.toHaveBeenCalled();
  resolveStart();
  await Promise.all(requests);
  expect(nativeRecorder.stopRecording).toHaveBeenCalledTimes(1);
});

test('ignores a stop request after the duration limit', async () => {
  await recorder.startRecording(options);
  emitFinished('max-duration-reached');

  await recorder.stopRecording();

  expect(nativeRecorder.stopRecording).not.toHaveBeenCalled();
});

test('ignores the Android rejection of a stop request that races with the limit', async () => {
  await recorder.startRecording(options);
  nativeRecorder.isRecording = false;
  nativeRecorder.stopRecording.mockRejectedValue(new Error('Not currently recording!'));

  await expect(recorder.stopRecording()).resolves.toBeUndefined();
});

test('rejects a failed stop request while the recording continues', async () => {
  await recorder.startRecording(options);
  nativeRecorder.stopRecording.mockRejectedValue(new Error('Encoder is busy'));

  await expect(recorder.stopRecording()).rejects.toThrow('Encoder is busy');
});

test('rejects and is not recording if capture cannot start', async () => {
  nativeRecorder.startRecording.mockRejectedValue(new Error('ERROR_RECORDER_ERROR'));

  await expect(recorder.startRecording(options)).rejects.toThrow('ERROR_RECORDER_ERROR');
  expect(recorder.isRecording()).toBe(false);
});

test('keeps a recording that iOS interrupted but finalized', async () => {
  await recorder.startRecording(options);

  emitError(describeIosError(-11818, true));

  expect(options.onFinished).toHaveBeenCalledTimes(1);
  expect(options.onError).not.toHaveBeenCalled();
});

test.each([
  ['diskFull', 'iOS', describeIosError(-11807, false)],
  ['interrupted', 'iOS', describeIosError(-11818, false)],
  ['diskFull', 'Android', 'VideoRecorderError: ERROR_INSUFFICIENT_STORAGE'],
  ['unknown', 'Android', 'VideoRecorderError: ERROR_NO_VALID_DATA'],
])('reports the failure %s on %s', async (expectedFailure, _platform, message) => {
  await recorder.startRecording(options);

  emitError(message);

  expect(options.onError.mock.calls).toEqual([[expectedFailure]]);
  expect(options.onFinished).not.toHaveBeenCalled();
});
