import type { RefObject } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Dependencies } from '@/dependencies';
import type { CameraHandle } from '@/dependencies/media';
import { MEGABYTE, SECOND_MS } from '@/domain/limits';
import type { Question } from '@/domain/question';
import type { Recording } from '@/domain/recording';
import type { RecordingStore } from '@/services/local/recordingStore';

import { startCapture, type Capture } from './capture';
import { reduceRecorder, type RecorderEvent, type RecorderState } from './recorderMachine';

export const CAMERA_TIMEOUT_MS = 15 * SECOND_MS;
const MIN_FREE_BYTES = 300 * MEGABYTE;
const MIN_NARRATION_TIMEOUT_MS = 15 * SECOND_MS;
const NARRATION_TIMEOUT_MS_PER_CHARACTER = 150;

interface RecorderOptions extends Pick<
  Dependencies,
  'clock' | 'fileSystem' | 'narrator' | 'permissions'
> {
  question: Question;
  narrationOn: boolean;
  speechRate: number;
  recordings: RecordingStore;
  createRecording(): Recording;
}

/** Runs the effect and the timer of each phase of `reduceRecorder`. One instance per take. */
export interface Recorder {
  store: StoreApi<RecorderState>;
  cameraRef: RefObject<CameraHandle | null>;
  dispatch(event: RecorderEvent): void;
  /** Prompts for permission if needed. */
  start(): Promise<void>;
  /** Continues if the user has granted permission in Settings. */
  recheckPermission(): Promise<void>;
  /** Ends all activity, and keeps a recording in progress. */
  dispose(): void;
  /** Ends all activity, and deletes a recording in progress. */
  discard(): void;
}

export function createRecorder(options: RecorderOptions): Recorder {
  const { clock, fileSystem, narrator, permissions, question, recordings, speechRate } = options;
  const settings = { ...question, narrationOn: options.narrationOn };
  const store = createStore<RecorderState>(() => ({ phase: 'checkingPermission' }));
  const cameraRef: Recorder['cameraRef'] = { current: null };
  let capture: Capture | undefined;
  let cancelPhaseTimer: (() => void) | undefined;
  let isDisposed = false;

  function dispatch(event: RecorderEvent): void {
    const previousState = store.getState();
    const state = isDisposed
      ? previousState
      : reduceRecorder(previousState, event, settings, clock.now());
    store.setState(state, true);
    if (state.phase !== previousState.phase) {
      exitPhase(previousState);
      enterPhase(state);
    }
  }

  function dispatchAfter(delayMs: number, event: RecorderEvent): void {
    cancelPhaseTimer = clock.setTimeout(() => dispatch(event), delayMs);
  }

  function narrateQuestion(): void {
    const speechMs = (question.text.length * NARRATION_TIMEOUT_MS_PER_CHARACTER) / speechRate;
    dispatchAfter(Math.max(MIN_NARRATION_TIMEOUT_MS, speechMs), { type: 'narrationEnded' });
    // The question is on screen, so a phone that cannot speak continues without narration.
    const endNarration = (): void => dispatch({ type: 'narrationEnded' });
    narrator.speak(question.text, speechRate).then(endNarration, endNarration);
  }

  function enterPhase(state: RecorderState): void {
    switch (state.phase) {
      case 'narrating':
        narrateQuestion();
        break;
      case 'preparing':
        dispatchAfter(state.deadlineMs - clock.now(), { type: 'preparationEnded' });
        break;
      case 'waitingForCamera':
        dispatchAfter(CAMERA_TIMEOUT_MS, { type: 'interrupted', failure: 'unknown' });
        break;
      case 'starting':
        dispatchAfter(CAMERA_TIMEOUT_MS, { type: 'captureLost', failure: 'unknown' });
        if (cameraRef.current) {
          const recording = options.createRecording();
          capture = startCapture({
            camera: cameraRef.current,
            clock,
            recordings,
            recording,
            maxDurationSec: question.maxAnswerSeconds,
            dispatch,
          });
        }
        break;
      case 'recording':
        dispatchAfter(state.deadlineMs - clock.now(), { type: 'stopRequested' });
        break;
      case 'saving':
        cancelPhaseTimer = clock.setTimeout(() => capture?.salvage(), CAMERA_TIMEOUT_MS);
        capture?.stop();
        break;
      case 'failed':
        capture?.stop();
        break;
    }
  }

  function exitPhase(state: RecorderState): void {
    cancelPhaseTimer?.();
    if (state.phase === 'narrating') {
      narrator.stop();
    }
  }

  async function applyPermission(permissionResult: Promise<boolean>): Promise<void> {
    const isGranted = await permissionResult.catch(() => false);
    dispatch({ type: isGranted ? 'permissionGranted' : 'permissionDenied' });
    // If the free space is unknown, the camera reports a full disk by itself.
    const freeBytes = await fileSystem.getFreeBytes().catch(() => Infinity);
    if (freeBytes < MIN_FREE_BYTES) {
      dispatch({ type: 'interrupted', failure: 'diskFull' });
    }
  }

  function dispose(): void {
    isDisposed = true;
    exitPhase(store.getState());
    capture?.stop();
  }

  return {
    store,
    cameraRef,
    dispatch,
    dispose,
    start: () => applyPermission(permissions.requestRecordingAccess()),
    async recheckPermission() {
      if (store.getState().phase === 'permissionDenied') {
        await applyPermission(permissions.checkRecordingAccess());
      }
    },
    discard() {
      capture?.discard();
      dispose();
    },
  };
}
