import { computeMean, createRandomGenerator } from './statistics';
import { SAMPLE_RATE_HZ } from './types';

const BLOCK_SAMPLE_COUNT = 0.025 * SAMPLE_RATE_HZ;
/** The loudest half second may be a knock or a cough, so the block at this rank is the reference. */
const REFERENCE_BLOCK_RANK = 20;
/** Blocks within 20 dB of the reference block count as signal. */
const MIN_ACTIVE_POWER_RATIO = 0.01;
/** -29 dBFS. */
const TARGET_RMS = 1160;
const ONSET_AMPLITUDE = 0.3 * TARGET_RMS;
const MARGIN_SAMPLE_COUNT = 0.4 * SAMPLE_RATE_HZ;
/** Uniform noise 44 dB below the signal. It masks digital silence and codec artifacts. */
const DITHER_AMPLITUDE = 12;

export interface NormalizedAudio {
  samples: Float32Array;
  /** The time in the recording of `samples[0]`. It is negative if the start was padded. */
  offsetSec: number;
}

export function computeEnergy(
  samples: Int16Array | Float32Array,
  startIndex: number,
  endIndex: number,
): number {
  let energy = 0;
  for (let index = Math.max(0, startIndex); index < Math.min(endIndex, samples.length); index++) {
    energy += samples[index]! ** 2;
  }
  return energy;
}

function findPeakIndex(samples: Int16Array): number {
  let peakIndex = 0;
  for (let index = 1; index < samples.length; index++) {
    if (Math.abs(samples[index]!) > Math.abs(samples[peakIndex]!)) {
      peakIndex = index;
    }
  }
  return peakIndex;
}

/** The RMS without pauses. Blocks are aligned to the peak, so a delay does not change it. */
function measureActiveRms(samples: Int16Array): number {
  const powers: number[] = [];
  const firstIndex = (findPeakIndex(samples) % BLOCK_SAMPLE_COUNT) - BLOCK_SAMPLE_COUNT;
  for (let index = firstIndex; index < samples.length; index += BLOCK_SAMPLE_COUNT) {
    powers.push(computeEnergy(samples, index, index + BLOCK_SAMPLE_COUNT) / BLOCK_SAMPLE_COUNT);
  }
  const rankedPowers = powers.sort((left, right) => right - left).slice(REFERENCE_BLOCK_RANK);
  const minPower = MIN_ACTIVE_POWER_RATIO * (rankedPowers[0] ?? 0);
  return Math.sqrt(computeMean(rankedPowers.filter(power => power >= minPower)));
}

/**
 * Scales `samples` to a fixed level and trims them to a fixed margin around the signal, so that the
 * recording's gain and delay do not affect the analysis. Returns null for digital silence.
 */
export function normalizeAudio(samples: Int16Array): NormalizedAudio | null {
  const activeRms = measureActiveRms(samples);
  if (activeRms === 0) {
    return null;
  }
  const gain = TARGET_RMS / activeRms;
  const isSignal = (sample: number): boolean => Math.abs(sample) * gain > ONSET_AMPLITUDE;
  const startIndex = samples.findIndex(isSignal) - MARGIN_SAMPLE_COUNT;
  const endIndex = samples.findLastIndex(isSignal) + MARGIN_SAMPLE_COUNT;
  const getRandom = createRandomGenerator(1);
  const normalized = new Float32Array(endIndex - startIndex);
  for (let index = 0; index < normalized.length; index++) {
    const dither = DITHER_AMPLITUDE * (2 * getRandom() - 1);
    normalized[index] = gain * (samples[startIndex + index] ?? 0) + dither;
  }
  return { samples: normalized, offsetSec: startIndex / SAMPLE_RATE_HZ };
}
