import type { ComponentType, Ref } from 'react';

export type CameraFailure = 'noCamera' | 'diskFull' | 'interrupted' | 'unknown';

export interface RecordingOptions {
  /** An absolute path, not a `file://` URL. */
  filePath: string;
  maxDurationSec: number;
  /** The file is complete. Also called when the camera ends the recording by itself. */
  onFinished(): void;
  /** The recording ended with an error. A partial file may exist. */
  onError(failure: CameraFailure): void;
}

export interface CameraHandle {
  /** Rejects if capture cannot start. Otherwise exactly one of the callbacks in `options` follows. */
  startRecording(options: RecordingOptions): Promise<void>;
  /** Requests the end of the recording. The file is complete only at `onFinished`. */
  stopRecording(): Promise<void>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  /** Shows the picture without opening the microphone, so that narration can play. */
  isPreviewOnly: boolean;
  /** Video and audio are configured, so `startRecording` can be called. */
  onReady(): void;
  onError(failure: CameraFailure): void;
}

/** The front camera preview, which fills its parent. Mount it only after permission is granted. */
export type Camera = ComponentType<CameraProps>;

export interface Permissions {
  /** Whether both camera and microphone are granted. Shows no prompt. */
  checkRecordingAccess(): Promise<boolean>;
  /** Prompts where the system still allows it, and resolves to whether both are granted. */
  requestRecordingAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface VideoPlayerHandle {
  /** Seeks to `positionSec` and plays. */
  playFrom(positionSec: number): void;
}

export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  uri: string;
  /** Starts playback at this position once the video has loaded. Without it, starts paused. */
  autoPlayFromSec?: number;
  accessibilityLabel: string;
  onError(): void;
}

/** A player with the platform's controls, which fills its parent. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;

export interface Narrator {
  /**
   * Resolves when speech finishes or is cancelled, and rejects if it cannot start. The platform
   * can lose the finish event, so callers that wait need a timeout. `speechRate` 1 is normal.
   */
  speak(text: string, speechRate: number): Promise<void>;
  /** Cancels current and pending speech. Never throws. */
  stop(): void;
}
