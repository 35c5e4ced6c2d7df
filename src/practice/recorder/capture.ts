import type { CameraFailure, CameraHandle } from '@/dependencies/media';
import type { Clock } from '@/dependencies/system';
import { SECOND_MS } from '@/domain/limits';
import type { Recording } from '@/domain/recording';
import type { RecordingStore } from '@/services/local/recordingStore';

import type { RecorderEvent } from './recorderMachine';

interface CaptureOptions {
  camera: CameraHandle;
  clock: Clock;
  recordings: RecordingStore;
  recording: Recording;
  maxDurationSec: number;
  dispatch(event: RecorderEvent): void;
}

export interface Capture {
  /** Stops the camera at most once, as soon as it has started. */
  stop(): void;
  /** Keeps whatever the camera has written, without waiting for its callback. */
  salvage(): void;
  /** Stops, and deletes the file once the camera has released it. */
  discard(): void;
}

/** Records one file. It is saved whenever the camera reports, also after the screen has closed. */
export function startCapture({
  camera,
  clock,
  recordings,
  recording,
  maxDurationSec,
  dispatch,
}: CaptureOptions): Capture {
  const { attemptId } = recording;
  let startedAtMs = clock.now();
  let endedAtMs: number | undefined;
  let isDiscarded = false;

  async function saveFile(): Promise<boolean> {
    endedAtMs ??= clock.now();
    const elapsedSec = Math.max(0, endedAtMs - startedAtMs) / SECOND_MS;
    const isSaved = await recordings.finishCapture({
      ...recording,
      durationSec: Math.min(maxDurationSec, elapsedSec),
    });
    if (isDiscarded) {
      await recordings.remove(attemptId);
    }
    return isSaved;
  }

  /** `failure` applies only if there is no file to keep. */
  async function finishCapture(failure: CameraFailure): Promise<void> {
    try {
      dispatch(
        (await saveFile()) ? { type: 'captureSaved', attemptId } : { type: 'captureLost', failure },
      );
    } catch {
      dispatch({ type: 'captureLost', failure: 'diskFull' });
    }
  }

  async function startCamera(): Promise<boolean> {
    try {
      // The record comes first, so that the next launch finds the file if the app is killed.
      await recordings.put(attemptId, recording);
      await camera.startRecording({
        filePath: recordings.getFilePath(recording),
        maxDurationSec,
        onFinished: () => finishCapture('interrupted'),
        onError: finishCapture,
      });
    } catch {
      await finishCapture('unknown');
      return false;
    }
    startedAtMs = clock.now();
    dispatch({ type: 'captureStarted' });
    return true;
  }

  const startPromise = startCamera();

  async function stopCamera(): Promise<void> {
    if (endedAtMs !== undefined) {
      return;
    }
    endedAtMs = clock.now();
    if (await startPromise) {
      await camera.stopRecording().catch(() => finishCapture('unknown'));
    }
  }

  return {
    stop: stopCamera,
    salvage: () => finishCapture('unknown'),
    discard() {
      isDiscarded = true;
      void stopCamera();
    },
  };
}
