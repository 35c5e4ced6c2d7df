import FFT from 'fft.js';

import { computeWeightedSum } from './statistics';
import { SAMPLE_RATE_HZ } from './types';

/** Frames use only the telephone band, so that the microphone's bandwidth does not matter. */
const FRAME_SAMPLE_RATE_HZ = SAMPLE_RATE_HZ / 2;
const WINDOW_LENGTH = 0.04 * FRAME_SAMPLE_RATE_HZ;
const FFT_LENGTH = 512;
const BIN_WIDTH_HZ = FRAME_SAMPLE_RATE_HZ / FFT_LENGTH;
const MEL_RANGE_HZ = { min: 200, max: 3400 };
const MEL_BAND_COUNT = 18;
const MEL_BREAK_FREQUENCY_HZ = 700;
const HARMONIC_RANGE_HZ = { min: 110, max: 1800 };
const PITCH_RANGE_HZ = { min: 62, max: 400 };
/** Favors the shortest of several equally good periods, which avoids octave errors. */
const COST_PER_LAG_SAMPLE = 0.0015;

export const CEPSTRUM_LENGTH = 8;

export interface FrameMeasurement {
  levelDb: number;
  /** The normalized autocorrelation at the pitch period: about 0.2 for noise, 0.7 for a clear vowel. */
  periodicity: number;
  /** Relative to 1 Hz. */
  pitchSemitones: number;
  /** Mel cepstral coefficients from c1, which describe the vowel quality. */
  cepstrum: number[];
}

const fft = new FFT(FFT_LENGTH);
const windowedSamples = new Float64Array(FFT_LENGTH);
const harmonicMagnitudes = new Float64Array(FFT_LENGTH);
const powers = new Float64Array(FFT_LENGTH / 2);
/** Interleaved real and imaginary parts. */
const fftOutput = new Float64Array(2 * FFT_LENGTH);

const HANN_WINDOW = Float64Array.from(
  { length: WINDOW_LENGTH },
  (_, index) => Math.sin((Math.PI * (index + 0.5)) / WINDOW_LENGTH) ** 2,
);

const WINDOW_AUTOCORRELATION = HANN_WINDOW.map(
  (_, lag) =>
    computeWeightedSum(HANN_WINDOW.subarray(lag), HANN_WINDOW) /
    computeWeightedSum(HANN_WINDOW, HANN_WINDOW),
);

function getMelEdgeBin(edgeIndex: number): number {
  const lowest = MEL_BREAK_FREQUENCY_HZ + MEL_RANGE_HZ.min;
  const ratio = (MEL_BREAK_FREQUENCY_HZ + MEL_RANGE_HZ.max) / lowest;
  const frequencyHz = lowest * ratio ** (edgeIndex / (MEL_BAND_COUNT + 1)) - MEL_BREAK_FREQUENCY_HZ;
  return Math.round(frequencyHz / BIN_WIDTH_HZ);
}

const MEL_FILTERS = Array.from({ length: MEL_BAND_COUNT }, (_, bandIndex) => {
  const firstBin = getMelEdgeBin(bandIndex);
  const riseWidth = getMelEdgeBin(bandIndex + 1) - firstBin;
  const width = getMelEdgeBin(bandIndex + 2) - firstBin;
  const weights = new Float64Array(width).map((_weight, offset) =>
    Math.min(offset / riseWidth, (width - offset) / (width - riseWidth)),
  );
  return { firstBin, weights };
});

const DCT_BASIS = Array.from({ length: CEPSTRUM_LENGTH }, (_, order) =>
  new Float64Array(MEL_BAND_COUNT).map(
    (_weight, bandIndex) =>
      Math.sqrt(2 / MEL_BAND_COUNT) *
      Math.cos((Math.PI * (order + 1) * (bandIndex + 0.5)) / MEL_BAND_COUNT),
  ),
);
const logBandPowers = new Float64Array(MEL_BAND_COUNT);

/** Halves the sample rate with a three-tap low-pass filter and writes the spectrum to `powers`. */
function updatePowers(samples: Float32Array, centerIndex: number): void {
  const firstIndex = Math.max(
    1,
    Math.min(centerIndex - WINDOW_LENGTH, samples.length - 2 * WINDOW_LENGTH),
  );
  for (let index = 0; index < WINDOW_LENGTH; index++) {
    const source = firstIndex + 2 * index;
    windowedSamples[index] =
      HANN_WINDOW[index]! * (samples[source - 1]! + 2 * samples[source]! + samples[source + 1]!);
  }
  fft.realTransform(fftOutput, windowedSamples);
  for (let bin = 0; bin < powers.length; bin++) {
    powers[bin] = fftOutput[2 * bin]! ** 2 + fftOutput[2 * bin + 1]! ** 2;
  }
}

/** Transforms magnitudes, not powers, so that one strong formant does not dominate the result. */
function measurePitch(): Pick<FrameMeasurement, 'periodicity' | 'pitchSemitones'> {
  const lastBin = HARMONIC_RANGE_HZ.max / BIN_WIDTH_HZ;
  for (let bin = Math.round(HARMONIC_RANGE_HZ.min / BIN_WIDTH_HZ); bin <= lastBin; bin++) {
    harmonicMagnitudes[bin] = Math.sqrt(powers[bin]!);
  }
  fft.realTransform(fftOutput, harmonicMagnitudes);
  const getCorrelation = (lag: number): number =>
    fftOutput[2 * lag]! / (fftOutput[0]! * WINDOW_AUTOCORRELATION[lag]!);
  let bestLag = FRAME_SAMPLE_RATE_HZ / PITCH_RANGE_HZ.max;
  for (let lag = bestLag + 1; lag <= FRAME_SAMPLE_RATE_HZ / PITCH_RANGE_HZ.min; lag++) {
    if (getCorrelation(lag) - getCorrelation(bestLag) > COST_PER_LAG_SAMPLE * (lag - bestLag)) {
      bestLag = lag;
    }
  }
  return {
    periodicity: getCorrelation(bestLag),
    pitchSemitones: 12 * Math.log2(FRAME_SAMPLE_RATE_HZ / bestLag),
  };
}

/** Measures the 40 ms around `centerIndex`. `samples` comes from `normalizeAudio`. */
export function measureFrame(samples: Float32Array, centerIndex: number): FrameMeasurement {
  updatePowers(samples, centerIndex);
  let totalPower = 0;
  MEL_FILTERS.forEach(({ firstBin, weights }, bandIndex) => {
    const bandPower = computeWeightedSum(weights, powers, firstBin);
    totalPower += bandPower;
    logBandPowers[bandIndex] = Math.log(bandPower);
  });
  const { periodicity, pitchSemitones } = measurePitch();
  return {
    levelDb: 10 * Math.log10(totalPower),
    periodicity,
    pitchSemitones,
    cepstrum: DCT_BASIS.map(basis => computeWeightedSum(basis, logBandPowers)),
  };
}
