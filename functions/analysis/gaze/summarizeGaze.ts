import type { GazeState } from './classifyGaze';
import type { GazeAnalysis } from './types';

/** One averted sample is a glance. It lowers the score but is not a timeline event. */
const MIN_AVERSION_FRAME_COUNT = 2;
/** Lids that are lowered in more than this share of the samples are not only blinking. */
const MAX_BLINK_SHARE = 0.25;

interface Run {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

function findRuns(states: GazeState[], runState: GazeState): Run[] {
  const runs: Run[] = [];
  for (const [index, state] of states.entries()) {
    const lastRun = runs.at(-1);
    if (state === runState && lastRun?.endIndex === index) {
      lastRun.endIndex++;
    } else if (state === runState) {
      runs.push({ startIndex: index, endIndex: index + 1 });
    }
  }
  return runs;
}

/**
 * One frame cannot tell a blink from a look down, but a blink is shorter than the sampling interval.
 * Two samples in a row can each hit a blink; such pairs count as blinks only while they are rare.
 */
function resolveLoweredLids(states: GazeState[]): GazeState[] {
  const loweredShare = countState(states, 'lidsLowered') / states.length;
  const maxBlinkFrameCount = loweredShare <= MAX_BLINK_SHARE ? 2 : 1;
  const resolvedStates = [...states];
  for (const { startIndex, endIndex } of findRuns(states, 'lidsLowered')) {
    const isBlink =
      endIndex - startIndex <= maxBlinkFrameCount &&
      [states[startIndex - 1], states[endIndex]].includes('eyeContact');
    resolvedStates.fill(isBlink ? 'eyeContact' : 'averted', startIndex, endIndex);
  }
  return resolvedStates;
}

function countState(states: GazeState[], countedState: GazeState): number {
  return states.filter(state => state === countedState).length;
}

/** Summarizes the `sampledStates` of frames that are `intervalSec` apart. */
export function summarizeGaze(
  sampledStates: GazeState[],
  intervalSec: number,
  durationSec: number,
): GazeAnalysis {
  const states = resolveLoweredLids(sampledStates);
  return {
    sampledFrameCount: states.length,
    faceFrameCount: states.length - countState(states, 'noFace'),
    eyeContactFrameCount: countState(states, 'eyeContact'),
    aversions: findRuns(states, 'averted')
      .filter(run => run.endIndex - run.startIndex >= MIN_AVERSION_FRAME_COUNT)
      .map(run => ({
        startSec: run.startIndex * intervalSec,
        endSec: Math.min(run.endIndex * intervalSec, durationSec),
      })),
  };
}
