import { useEffect, useEffectEvent, useImperativeHandle, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  CommonResolutions,
  NativePreviewView,
  useOrientation,
  usePreviewOutput,
  useVideoOutput,
} from 'react-native-vision-camera';

import type { CameraFailure, CameraProps } from '@/dependencies/media';

import { openCameraSession } from './cameraSession';
import { createVideoRecorder } from './videoRecorder';

const VIDEO_BITS_PER_SECOND = 1_500_000;
/**
 * iOS has no event for the end of an audio category change, and a recording that starts during
 * one has no audio. The delay covers the change from narration or playback to capture.
 */
const AUDIO_SESSION_DELAY_MS = 1500;

export function Camera({ ref, isPreviewOnly, onReady, onError }: CameraProps): ReactElement {
  const previewOutput = usePreviewOutput();
  const videoOutput = useVideoOutput({
    enableAudio: true,
    fileType: 'mp4',
    targetBitRate: VIDEO_BITS_PER_SECOND,
    targetResolution: CommonResolutions.HD_16_9,
  });
  const recorder = useMemo(() => createVideoRecorder(videoOutput), [videoOutput]);
  useImperativeHandle(ref, () => recorder, [recorder]);

  // Android ignores the portrait lock on tablets and unfolded phones.
  const orientation = useOrientation('interface');
  useEffect(() => {
    videoOutput.outputOrientation = orientation ?? 'up';
  }, [orientation, videoOutput]);

  const handleReady = useEffectEvent(onReady);
  const handleFailure = useEffectEvent((failure: CameraFailure) => {
    if (recorder.isRecording()) {
      // During a call, iOS continues the video without audio. Stopping keeps the part with audio.
      recorder.stopRecording().catch(() => onError(failure));
    } else {
      onError(failure);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    const sessionStarted = openCameraSession({
      previewOutput,
      videoOutput: isPreviewOnly ? null : videoOutput,
      signal: controller.signal,
      onFailure: failure => handleFailure(failure),
    });
    const timerId = setTimeout(async () => {
      await sessionStarted;
      if (!isPreviewOnly && !controller.signal.aborted) {
        handleReady();
      }
    }, AUDIO_SESSION_DELAY_MS);

    return () => {
      clearTimeout(timerId);
      controller.abort();
    };
  }, [isPreviewOnly, previewOutput, videoOutput]);

  // Android's default SurfaceView does not follow opacity or screen transitions.
  return (
    <NativePreviewView
      implementationMode="compatible"
      previewOutput={previewOutput}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
