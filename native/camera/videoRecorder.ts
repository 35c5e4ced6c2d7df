import type { CameraVideoOutput, Recorder } from 'react-native-vision-camera';

import type { CameraHandle, RecordingOptions } from '@/dependencies/media';

import { getCameraFailure, isFileComplete } from './cameraErrors';

export interface VideoRecorder extends CameraHandle {
  /** True from the call of `startRecording` until it rejects or one of its callbacks runs. */
  isRecording(): boolean;
}

export function createVideoRecorder(videoOutput: CameraVideoOutput): VideoRecorder {
  let activeRecorder: Promise<Recorder> | null = null;

  async function startRecorder(options: RecordingOptions): Promise<Recorder> {
    function handleEnd(error?: Error): void {
      activeRecorder = null;
      if (!error || isFileComplete(error)) {
        options.onFinished();
      } else {
        options.onError(getCameraFailure(error));
      }
    }

    const recorder = await videoOutput.createRecorder({
      filePath: options.filePath,
      maxDuration: options.maxDurationSec,
    });
    await recorder.startRecording(() => handleEnd(), handleEnd);
    return recorder;
  }

  return {
    isRecording: () => activeRecorder !== null,

    async startRecording(options) {
      activeRecorder = startRecorder(options);
      try {
        await activeRecorder;
      } catch (error) {
        activeRecorder = null;
        throw error;
      }
    },

    async stopRecording() {
      // A stop request that precedes the first frame is lost, so wait for the start.
      const recorder = await activeRecorder?.catch(() => null);
      if (!recorder) {
        return;
      }
      try {
        await recorder.stopRecording();
      } catch (error) {
        // Android rejects if the recording is already ending, for example at `maxDuration`.
        if (recorder.isRecording) {
          throw error;
        }
      }
    },
  };
}
