import type { TimeSpan } from '@/domain/feedback';

import type { GazeState } from './classifyGaze';
import type { GazeAnalysis } from './types';

/** One averted sample is a glance. It lowers the score but is not a timeline event. */
const MIN_AVERSION_FRAME_COUNT = 2;

/** A blink is shorter than the sampling interval, so it lowers the lids in an isolated sample. */
function resolveBlinks(states: GazeState[]): GazeState[] {
  return states.map((state, index) => {
    if (state !== 'lidsLowered') {
      return state;
    }
    const neighbors = [states[index - 1], states[index + 1]];
    const isBlink = neighbors.includes('eyeContact') && !neighbors.includes('lidsLowered');
    return isBlink ? 'eyeContact' : 'averted';
  });
}

function findAversions(states: GazeState[], intervalSec: number, durationSec: number): TimeSpan[] {
  const aversions: TimeSpan[] = [];
  let startIndex = 0;
  for (let index = 0; index <= states.length; index++) {
    if (states[index] !== 'averted') {
      if (index - startIndex >= MIN_AVERSION_FRAME_COUNT) {
        aversions.push({
          startSec: startIndex * intervalSec,
          endSec: Math.min(index * intervalSec, durationSec),
        });
      }
      startIndex = index + 1;
    }
  }
  return aversions;
}

/** Summarizes the `sampledStates` of frames that are `intervalSec` apart. */
export function summarizeGaze(
  sampledStates: GazeState[],
  intervalSec: number,
  durationSec: number,
): GazeAnalysis {
  const states = resolveBlinks(sampledStates);
  return {
    sampledFrameCount: states.length,
    faceFrameCount: states.filter(state => state !== 'noFace').length,
    eyeContactFrameCount: states.filter(state => state === 'eyeContact').length,
    aversions: findAversions(states, intervalSec, durationSec),
  };
}
