import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WakeLock } from '@/dependencies/system';
import { MAX_VIDEO_BYTES } from '@/domain/limits';
import { getUploadKey, RECORDING_CONTENT_TYPE } from '@/domain/mediaKeys';
import { isAwaitingSubmission, type Recording } from '@/domain/recording';

import { createAttempt, deleteAttempt, fetchAttempt, requestFeedback } from '../attemptService';
import type { RecordingStore } from '../local/recordingStore';
import type { UserContext } from '../requests';
import { ServiceError, toServiceError } from '../serviceError';
import { createRetryQueue, type RetryQueue } from './retryQueue';

/** Takes each recording from `queued` to `submitted`. Every step is stored and safe to repeat. */
export interface UploadQueue extends RetryQueue {
  /** The transferred share of each file, by attempt id. */
  progress: StoreApi<Record<string, number | undefined>>;
  enqueue(attemptId: string): Promise<void>;
  /** Requests a new analysis of a submitted recording whose run `failedRunId` has failed. */
  resubmit(attemptId: string, failedRunId: string | null): Promise<void>;
}

interface UploadQueueOptions {
  recordings: RecordingStore;
  wakeLock: WakeLock;
  /** Awaited after the server has accepted a request, before the recording is `submitted`. */
  onRequested(attemptId: string): Promise<void>;
}

export function createUploadQueue(
  context: UserContext,
  { recordings, wakeLock, onRequested }: UploadQueueOptions,
): UploadQueue {
  const progress = createStore<Record<string, number | undefined>>(() => ({}));

  async function uploadRecording(recording: Recording): Promise<void> {
    const { attemptId } = recording;
    await recordings.update(attemptId, { state: 'uploading' });
    progress.setState({ [attemptId]: 0 });

    const path = recordings.getFilePath(recording);
    const sizeBytes = await context.fileSystem.getFileSize(path);
    if (!sizeBytes) {
      throw new ServiceError('fileEmpty', `${recording.fileName} is missing or has 0 bytes`);
    }
    if (sizeBytes > MAX_VIDEO_BYTES) {
      throw new ServiceError('fileTooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_VIDEO_BYTES}`);
    }

    const controller = new AbortController();
    const unsubscribe = recordings.records.subscribe(records => {
      if (!records[attemptId]) {
        controller.abort();
      }
    });
    // iOS suspends the transfer when the display locks.
    const releaseWakeLock = wakeLock.acquire();
    try {
      await context.mediaStore.put(
        getUploadKey(context.userId, attemptId),
        { path, sizeBytes, contentType: RECORDING_CONTENT_TYPE },
        share => progress.setState({ [attemptId]: share }),
        controller.signal,
      );
    } finally {
      releaseWakeLock();
      unsubscribe();
    }
    await recordings.update(attemptId, { state: 'uploaded' });
  }

  async function requestAnalysis(attemptId: string): Promise<void> {
    try {
      await requestFeedback(context, attemptId);
    } catch (error) {
      // The server removes an unscored upload after some days. The retry sends the file again.
      if (toServiceError(error).reason === 'uploadMissing') {
        await recordings.update(attemptId, { state: 'uploading' });
      }
      throw error;
    }
  }

  async function submitRecording(attemptId: string): Promise<void> {
    const attempt = await fetchAttempt(context, attemptId);
    const recording = recordings.get(attemptId);
    if (!recording) {
      return;
    }
    if (!attempt) {
      await createAttempt(context, recording);
      if (!recordings.get(attemptId)) {
        // The user deleted the recording while its attempt was being created.
        return deleteAttempt(context, attemptId);
      }
    }
    // A new run id means that an earlier request arrived, although its response did not.
    const isAlreadyRequested = (attempt?.analysisRunId ?? null) !== recording.failedRunId;
    if (!isAlreadyRequested) {
      if (recording.state !== 'uploaded') {
        await uploadRecording(recording);
      }
      await requestAnalysis(attemptId);
    }
    await onRequested(attemptId);
    await recordings.update(attemptId, { state: 'submitted' });
  }

  const queue = createRetryQueue({
    clock: context.clock,
    getPendingIds: () =>
      recordings
        .getAll()
        .filter(isAwaitingSubmission)
        .sort((first, second) => first.recordedAt - second.recordedAt)
        .map(recording => recording.attemptId),
    processItem: submitRecording,
  });

  return {
    ...queue,
    progress,
    async enqueue(attemptId) {
      if (recordings.get(attemptId)?.state === 'recorded') {
        await recordings.update(attemptId, { state: 'queued' });
      }
      queue.runItem(attemptId);
    },
    async resubmit(attemptId, failedRunId) {
      await recordings.update(attemptId, { state: 'uploaded', failedRunId });
      queue.runItem(attemptId);
    },
  };
}
