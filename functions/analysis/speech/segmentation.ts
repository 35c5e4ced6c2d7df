import { computeEnergy } from './normalizeAudio';
import { SAMPLE_RATE_HZ } from './types';

/**
 * The segment count doubles at each of these durations, so it divides evenly among 2 or 4 threads.
 * Each segment restarts the speaker adaptation, which costs accuracy, so there are few.
 */
const DOUBLING_DURATIONS_SEC = [8, 50, 160];
const PAUSE_SAMPLE_COUNT = 0.25 * SAMPLE_RATE_HZ;
const SEARCH_STEP_SAMPLE_COUNT = 0.03 * SAMPLE_RATE_HZ;
/** How far a boundary may move from an even split, as a share of the segment length. */
const SEARCH_RADIUS_SHARE = 0.2;
const MAX_SEARCH_RADIUS_SAMPLE_COUNT = 2.5 * SAMPLE_RATE_HZ;
/**
 * 1/64 s. Vosk adds a recognizer's earlier audio to word times, and prints six decimals. Multiples
 * of this length add exactly, so the times do not depend on which recognizer decodes a segment.
 */
const ALIGNMENT_SAMPLE_COUNT = SAMPLE_RATE_HZ / 64;

/** `endIndex` is exclusive. */
interface IndexRange {
  startIndex: number;
  endIndex: number;
}

function alignIndex(index: number): number {
  return index - (index % ALIGNMENT_SAMPLE_COUNT);
}

/** The center of the quietest window within `radius` of `targetIndex`, favoring nearer windows. */
function findPauseIndex(samples: Float32Array, targetIndex: number, radius: number): number {
  let best = { index: targetIndex, cost: Infinity };
  for (let offset = -radius; offset <= radius; offset += SEARCH_STEP_SAMPLE_COUNT) {
    const index = Math.round(targetIndex + offset);
    const energy = computeEnergy(
      samples,
      index - PAUSE_SAMPLE_COUNT / 2,
      index + PAUSE_SAMPLE_COUNT / 2,
    );
    const cost = energy * (1 + Math.abs(offset) / radius) ** 2;
    if (cost < best.cost) {
      best = { index, cost };
    }
  }
  return best.index;
}

/** Splits `samples` at pauses into contiguous segments of similar length. */
export function splitAtPauses(samples: Float32Array): IndexRange[] {
  const durationSec = samples.length / SAMPLE_RATE_HZ;
  const segmentCount = 2 ** DOUBLING_DURATIONS_SEC.filter(limit => durationSec >= limit).length;
  const segmentLength = samples.length / segmentCount;
  const radius = Math.min(SEARCH_RADIUS_SHARE * segmentLength, MAX_SEARCH_RADIUS_SAMPLE_COUNT);
  const startIndices = Array.from({ length: segmentCount }, (_, index) =>
    index === 0 ? 0 : findPauseIndex(samples, index * segmentLength, radius),
  );
  return startIndices.map((startIndex, index) => ({
    startIndex: alignIndex(startIndex),
    endIndex: alignIndex(startIndices[index + 1] ?? samples.length),
  }));
}
