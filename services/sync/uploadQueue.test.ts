import { createFakeClock } from '@/dev/fakes/app/fakeClock';
import { createMemoryKeyValueStore } from '@/dev/fakes/app/memoryKeyValueStore';
import { MAX_VIDEO_BYTES } from '@/domain/limits';
import { flushPromises } from '@/tests/support/app/promises';

import { createAttempt, deleteAttempt, fetchAttempt, requestFeedback } from '../attemptService';
import { openRecordingStore } from '../local/recordingStore';
import { ServiceError } from '../serviceError';
import { createUploadQueue } from './uploadQueue';

jest.mock('../attemptService');

let fileSystem, mediaStore, queue, recordings, wakeLock;

beforeEach(async () => {
  jest.resetAllMocks();
  fetchAttempt.mockResolvedValue(null);
  fileSystem = {
    getDocumentPath: String,
    getFileSize: async () => 1000,
    deleteFile: async () => {},
  };
  mediaStore = { put: jest.fn() };
  recordings = await openRecordingStore(createMemoryKeyValueStore(), fileSystem);
  await recordings.put('attempt', {
    attemptId: 'attempt',
    fileName: 'attempt.mp4',
    state: 'recorded',
    failedRunId: null,
  });
  wakeLock = { acquire: jest.fn(() => jest.fn()) };
  queue = createUploadQueue(
    { userId: 'ada', clock: createFakeClock(0), fileSystem, mediaStore },
    { recordings, wakeLock, onRequested: async () => {} },
  );
});

async function sendRecording() {
  await queue.enqueue('attempt');
  await flushPromises();
}

test('a failed feedback request does not upload the file again', async () => {
  requestFeedback.mockRejectedValueOnce(new ServiceError('timeout', 'No response'));
  await sendRecording();

  await sendRecording();

  expect(mediaStore.put).toHaveBeenCalledTimes(1);
  expect(recordings.get('attempt').state).toBe('submitted');
});

test('a request whose response was lost is not repeated, even if its analysis failed', async () => {
  requestFeedback.mockRejectedValueOnce(new ServiceError('timeout', 'No response'));
  await sendRecording();
  fetchAttempt.mockResolvedValue({ status: 'failed', analysisRunId: 'firstRun' });

  await sendRecording();

  expect(requestFeedback).toHaveBeenCalledTimes(1);
});

test('an upload that the server has removed is sent again', async () => {
  requestFeedback.mockRejectedValueOnce(new ServiceError('uploadMissing', 'No object'));
  await sendRecording();

  await sendRecording();

  expect(mediaStore.put).toHaveBeenCalledTimes(2);
});

test('an oversized recording is rejected before any upload, and kept', async () => {
  fileSystem.getFileSize = async () => MAX_VIDEO_BYTES + 1;

  await sendRecording();

  expect(queue.failureReasons.getState().attempt).toBe('fileTooLarge');
  expect(mediaStore.put).not.toHaveBeenCalled();
  expect(recordings.get('attempt')).toBeDefined();
});

test('a recording deleted while its attempt is being created leaves no attempt', async () => {
  createAttempt.mockImplementation(() => recordings.remove('attempt'));

  await sendRecording();

  expect(deleteAttempt).toHaveBeenCalledWith(expect.anything(), 'attempt');
});

test('deleting a recording aborts its upload', async () => {
  mediaStore.put.mockReturnValue(new Promise(() => {}));
  await sendRecording();

  await recordings.remove('attempt');

  const [, , , signal] = mediaStore.put.mock.calls[0];
  expect(signal.aborted).toBe(true);
});

test('the wake lock of an upload is released when it fails', async () => {
  mediaStore.put.mockRejectedValue(new Error('Connection reset'));

  await sendRecording();

  expect(wakeLock.acquire.mock.results[0].value).toHaveBeenCalled();
});
