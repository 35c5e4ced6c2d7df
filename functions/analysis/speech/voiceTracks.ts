import type { TimeSpan } from '@/domain/feedback';

import { type AcousticTracks, sliceTrack } from './acousticTracks';
import { computeMean, computeMedian, computeQuantile, scaleToUnit } from './statistics';
import { getEnclosingSpan } from './timeSpans';

const SPEECH_LEVEL_QUANTILE = 0.9;
const NOISE_FLOOR_QUANTILE = 0.05;
/** Audibility rises from 0 to 1 over `rampDb`, starting at the higher of the other two levels. */
const AUDIBILITY = { minLevelDb: -24, aboveNoiseDb: 4, rampDb: 8 };
const PERIODICITY = { unvoiced: 0.2, voiced: 0.4 };
const CLEAR_VOICE = { minPeriodicity: 0.33, minLevelDb: -15 };

/** Acoustic tracks relative to the speaker's own level, median pitch and mean cepstrum. */
export interface VoiceTracks extends AcousticTracks {
  /** From 0 (background noise) to 1 (as loud as speech). */
  audibility: Float32Array;
  /** From 0 to 1 (audible and periodic). */
  voicing: Float32Array;
  /** The indices of the clearly voiced frames within words. */
  vowelIndices: number[];
  signalToNoiseDb: number;
}

/** `words` identifies the speaker's frames, and must not be empty. */
export function computeVoiceTracks(
  tracks: AcousticTracks,
  words: readonly TimeSpan[],
): VoiceTracks {
  const { periodicity } = tracks;
  const wordMask = new Float32Array(periodicity.length);
  words.forEach(word => sliceTrack(wordMask, word).fill(1));

  const speechLevelDb = computeQuantile(
    tracks.levelDb.filter((_, index) => wordMask[index]),
    SPEECH_LEVEL_QUANTILE,
  );
  const levelDb = tracks.levelDb.map(level => level - speechLevelDb);
  const noiseFloorDb = computeQuantile(
    sliceTrack(levelDb, getEnclosingSpan(words)),
    NOISE_FLOOR_QUANTILE,
  );
  const thresholdDb = Math.max(AUDIBILITY.minLevelDb, noiseFloorDb + AUDIBILITY.aboveNoiseDb);
  const audibility = levelDb.map(level =>
    scaleToUnit(level, thresholdDb, thresholdDb + AUDIBILITY.rampDb),
  );

  const vowelIndices = [...wordMask.keys()].filter(
    index =>
      wordMask[index] &&
      periodicity[index]! > CLEAR_VOICE.minPeriodicity &&
      levelDb[index]! > CLEAR_VOICE.minLevelDb,
  );
  const centerTrack = (
    track: Float32Array,
    computeCenter: (values: number[]) => number,
  ): Float32Array => {
    const center = computeCenter(vowelIndices.map(index => track[index]!));
    return track.map(value => value - center);
  };
  return {
    levelDb,
    periodicity,
    pitchSemitones: centerTrack(tracks.pitchSemitones, computeMedian),
    cepstra: tracks.cepstra.map(track => centerTrack(track, computeMean)),
    audibility,
    voicing: audibility.map(
      (value, index) =>
        value * scaleToUnit(periodicity[index]!, PERIODICITY.unvoiced, PERIODICITY.voiced),
    ),
    vowelIndices,
    signalToNoiseDb: -noiseFloorDb,
  };
}
