import type { CameraFailure } from '@/dependencies/media';
import { SECOND_MS } from '@/domain/limits';

export type RecorderState =
  | { phase: 'checkingPermission' }
  | { phase: 'permissionDenied' }
  | { phase: 'narrating' }
  | { phase: 'preparing'; deadlineMs: number; isCameraReady: boolean }
  | { phase: 'waitingForCamera' }
  | { phase: 'starting' }
  | { phase: 'recording'; deadlineMs: number }
  | { phase: 'saving' }
  | { phase: 'saved'; attemptId: string }
  | { phase: 'failed'; failure: CameraFailure };

export type RecorderEvent =
  | { type: 'permissionGranted' }
  | { type: 'permissionDenied' }
  | { type: 'narrationEnded' }
  | { type: 'preparationEnded' }
  | { type: 'cameraReady' }
  | { type: 'captureStarted' }
  | { type: 'stopRequested' }
  /** The app left the foreground, or the camera or the disk failed. */
  | { type: 'interrupted'; failure: CameraFailure }
  | { type: 'captureSaved'; attemptId: string }
  | { type: 'captureLost'; failure: CameraFailure };

export interface RecorderSettings {
  narrationOn: boolean;
  prepSeconds: number;
  maxAnswerSeconds: number;
}

/** Whether the camera may be writing a file. */
export function isCapturing({ phase }: RecorderState): boolean {
  return phase === 'starting' || phase === 'recording' || phase === 'saving';
}

function isBeforeCapture({ phase }: RecorderState): boolean {
  return phase === 'narrating' || phase === 'preparing' || phase === 'waitingForCamera';
}

/** Returns `state` itself for an event that does not apply, such as a second Stop. */
export function reduceRecorder(
  state: RecorderState,
  event: RecorderEvent,
  settings: RecorderSettings,
  nowMs: number,
): RecorderState {
  const preparing: RecorderState = {
    phase: 'preparing',
    deadlineMs: nowMs + settings.prepSeconds * SECOND_MS,
    isCameraReady: false,
  };
  const isAwaitingPermission =
    state.phase === 'checkingPermission' || state.phase === 'permissionDenied';

  switch (event.type) {
    case 'permissionGranted':
      if (!isAwaitingPermission) {
        return state;
      }
      return settings.narrationOn ? { phase: 'narrating' } : preparing;
    case 'permissionDenied':
      return state.phase === 'checkingPermission' ? { phase: 'permissionDenied' } : state;
    case 'narrationEnded':
      return state.phase === 'narrating' ? preparing : state;
    case 'preparationEnded':
      if (state.phase !== 'preparing') {
        return state;
      }
      return { phase: state.isCameraReady ? 'starting' : 'waitingForCamera' };
    case 'cameraReady':
      if (state.phase === 'preparing') {
        return { ...state, isCameraReady: true };
      }
      return state.phase === 'waitingForCamera' ? { phase: 'starting' } : state;
    case 'captureStarted':
      return state.phase === 'starting'
        ? { phase: 'recording', deadlineMs: nowMs + settings.maxAnswerSeconds * SECOND_MS }
        : state;
    case 'stopRequested':
      return state.phase === 'recording' ? { phase: 'saving' } : state;
    case 'interrupted':
      if (state.phase === 'starting' || state.phase === 'recording') {
        return { phase: 'saving' };
      }
      return isBeforeCapture(state) ? { phase: 'failed', failure: event.failure } : state;
    case 'captureSaved':
      return isCapturing(state) ? { phase: 'saved', attemptId: event.attemptId } : state;
    case 'captureLost':
      return isCapturing(state) ? { phase: 'failed', failure: event.failure } : state;
  }
}
