import {
  getDefaultCameraDevice,
  VisionCamera,
  type CameraDevice,
  type CameraOutputConfiguration,
  type CameraPreviewOutput,
  type CameraSession,
  type CameraSessionConnection,
  type CameraVideoOutput,
} from 'react-native-vision-camera';

import type { CameraFailure } from '@/dependencies/media';

import { getCameraFailure } from './cameraErrors';

const FRAMES_PER_SECOND = 30;

interface SessionOptions {
  previewOutput: CameraPreviewOutput;
  /** With null, the session has no microphone input and leaves the iOS audio session unchanged. */
  videoOutput: CameraVideoOutput | null;
  /** Closes the session, also while it is still opening. */
  signal: AbortSignal;
  onFailure(failure: CameraFailure): void;
}

/**
 * The library's `Camera` view applies one `mirrorMode` to all outputs and gives the preview's
 * resolution priority. This connection mirrors only the preview and gives the video priority.
 */
function createConnection(device: CameraDevice, options: SessionOptions): CameraSessionConnection {
  const { previewOutput, videoOutput } = options;
  const outputs: CameraOutputConfiguration[] = [{ output: previewOutput, mirrorMode: 'auto' }];
  if (videoOutput) {
    outputs.push({ output: videoOutput, mirrorMode: 'off' });
  }
  return {
    input: device,
    outputs,
    constraints: [{ resolutionBias: videoOutput ?? previewOutput }, { fps: FRAMES_PER_SECOND }],
  };
}

/** Subscribes to `session` until `options.signal` aborts, and then releases the camera. */
function observeSession(
  session: CameraSession,
  options: SessionOptions,
  onStarted: () => void,
): void {
  const subscriptions = [
    session.addOnStartedListener(onStarted),
    session.addOnErrorListener(error => options.onFailure(getCameraFailure(error))),
    session.addOnInterruptionStartedListener(() => options.onFailure('interrupted')),
  ];
  options.signal.addEventListener('abort', () => {
    subscriptions.forEach(subscription => subscription.remove());
    // Both calls are queued at once: on Android, a later `configure` would unbind the next session.
    void Promise.allSettled([session.stop(), session.configure([])]);
  });
}

async function startSession(options: SessionOptions, onStarted: () => void): Promise<void> {
  const { signal, videoOutput } = options;
  const [device, session] = await Promise.all([
    getDefaultCameraDevice('front'),
    VisionCamera.createCameraSession(false),
  ]);
  if (signal.aborted) {
    return;
  }
  if (!device) {
    options.onFailure('noCamera');
    return;
  }

  observeSession(session, options, onStarted);
  await session.configure([createConnection(device, options)]);
  // iOS defaults to HEVC, and accepts a codec only for a connected output.
  await videoOutput?.setOutputSettings({ codec: 'h264' });
  if (signal.aborted) {
    return;
  }

  await session.start();
  // Android emits no start event if the camera is still open from the previous session.
  if (session.isRunning) {
    onStarted();
  }
}

/** Resolves once the front camera is running. Stays pending if the session fails to start. */
export function openCameraSession(options: SessionOptions): Promise<void> {
  return new Promise(resolve => {
    startSession(options, resolve).catch((error: Error) => {
      if (!options.signal.aborted) {
        options.onFailure(getCameraFailure(error));
      }
    });
  });
}
