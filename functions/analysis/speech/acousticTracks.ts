import { setImmediate } from 'node:timers/promises';

import type { TimeSpan } from '@/domain/feedback';

import { CEPSTRUM_LENGTH, measureFrame } from './frameMeasurement';
import { clampValue } from './statistics';
import { SAMPLE_RATE_HZ } from './types';

export const FRAME_RATE_HZ = 100;
const FRAME_STEP_SAMPLE_COUNT = SAMPLE_RATE_HZ / FRAME_RATE_HZ;
/** Recognizers wait on this thread for their next chunk, so it yields every few milliseconds. */
const FRAMES_PER_YIELD = 100;

/** The fields of `FrameMeasurement` over time, at `FRAME_RATE_HZ`. */
export interface AcousticTracks {
  levelDb: Float32Array;
  periodicity: Float32Array;
  pitchSemitones: Float32Array;
  /** One track per coefficient. */
  cepstra: Float32Array[];
}

export async function computeAcousticTracks(samples: Float32Array): Promise<AcousticTracks> {
  const frameCount = Math.floor(samples.length / FRAME_STEP_SAMPLE_COUNT);
  const createTrack = (): Float32Array => new Float32Array(frameCount);
  const tracks = {
    levelDb: createTrack(),
    periodicity: createTrack(),
    pitchSemitones: createTrack(),
    cepstra: Array.from({ length: CEPSTRUM_LENGTH }, createTrack),
  };
  for (let index = 0; index < frameCount; index++) {
    if (index % FRAMES_PER_YIELD === 0) {
      await setImmediate();
    }
    const frame = measureFrame(samples, index * FRAME_STEP_SAMPLE_COUNT);
    tracks.levelDb[index] = frame.levelDb;
    tracks.periodicity[index] = frame.periodicity;
    tracks.pitchSemitones[index] = frame.pitchSemitones;
    tracks.cepstra.forEach((track, order) => {
      track[index] = frame.cepstrum[order]!;
    });
  }
  return tracks;
}

/** A view of the frames of `track` within `span`. */
export function sliceTrack(track: Float32Array, span: TimeSpan): Float32Array {
  return track.subarray(getFrameIndex(span.startSec), getFrameIndex(span.endSec));
}

export function getFrameIndex(timeSec: number): number {
  return Math.round(timeSec * FRAME_RATE_HZ);
}

/** The maximal spans in which `track` exceeds `threshold`. */
export function findSpansAbove(track: Float32Array, threshold: number): TimeSpan[] {
  const spans: TimeSpan[] = [];
  let startIndex = 0;
  for (let index = 0; index <= track.length; index++) {
    if (index === track.length || track[index]! <= threshold) {
      if (index > startIndex) {
        spans.push({ startSec: startIndex / FRAME_RATE_HZ, endSec: index / FRAME_RATE_HZ });
      }
      startIndex = index + 1;
    }
  }
  return spans;
}

/** Frame offsets from a center frame. The second is exclusive. */
export type FrameWindow = readonly [startOffset: number, endOffset: number];

/** The mean of `track` in a window around `centerIndex`. The edge frames repeat beyond the track. */
export function computeWindowMean(
  track: Float32Array,
  centerIndex: number,
  [startOffset, endOffset]: FrameWindow,
): number {
  let sum = 0;
  for (let offset = startOffset; offset < endOffset; offset++) {
    sum += track[clampValue(centerIndex + offset, 0, track.length - 1)]!;
  }
  return sum / (endOffset - startOffset);
}

export function smoothTrack(track: Float32Array, window: FrameWindow): Float32Array {
  return track.map((_, index) => computeWindowMean(track, index, window));
}

export function multiplyTracks(left: Float32Array, right: Float32Array): Float32Array {
  return left.map((value, index) => value * right[index]!);
}
