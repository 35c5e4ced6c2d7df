import { createFakeClock } from '@/dev/fakes/app/fakeClock';
import { createMemoryKeyValueStore } from '@/dev/fakes/app/memoryKeyValueStore';
import { MAX_VIDEO_BYTES } from '@/domain/limits';
import { flushPromises } from '@/tests/support/app/promises';

import { createAttempt, deleteAttempt, fetchAttempt, requestFeedback } from '../attemptService';
import { openRecordingStore } from '../local/recordingStore';
import { ServiceError } from '../serviceError';
import { createUploadQueue } from './uploadQueue';

jest.mock('../attemptService');

let fileSystem, mediaStore, queue, recordings;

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
  queue = createUploadQueue(
    { userId: 'ada', clock: createFakeClock(0), fileSystem, mediaStore },
    recordings,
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
