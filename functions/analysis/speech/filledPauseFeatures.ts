// The inputs of the filled-pause network. After any change, refit it with dev/fitting.
import {
  computeWindowMean,
  FRAME_RATE_HZ,
  type FrameWindow,
  getFrameIndex,
  multiplyTracks,
  smoothTrack,
} from './acousticTracks';
import { clampValue, computeMedian, computeSum } from './statistics';
import type { RecognizedWord } from './types';
import type { VoiceTracks } from './voiceTracks';
import {
  computeLengthening,
  computeWordFeatures,
  GAP_FEATURES,
  isConfusableWord,
} from './wordFeatures';

/** One frame in this many is classified. */
export const FRAME_STRIDE = 3;
const MIN_CANDIDATE_VOICING = 0.3;

const CENTER_WINDOW: FrameWindow = [-3, 4];
const CONTEXT_WINDOWS: FrameWindow[] = [
  [-40, -22],
  [-22, -11],
  [-11, -3],
  CENTER_WINDOW,
  [4, 12],
  [12, 23],
  [23, 41],
];
const WINDOWS = {
  vowel: [-6, 7],
  smoothing: [-2, 3],
  changeBefore: [-3, 0],
  changeAfter: [1, 4],
  pitchBefore: [-10, 0],
  pitchAfter: [0, 10],
} as const;
const CONTEXT_CEPSTRUM_LENGTH = 3;
/** Features saturate at these values, so that silence and pitch errors do not dominate a mean. */
const LIMITS = { levelDb: -28, spectralChange: 8, pitchSemitones: 6, jitterSemitones: 1 };
/** Shrinks a voicing-weighted mean toward 0 where there is little voicing. */
const VOICING_PRIOR = 0.05;

/** A sound continues while its cepstrum and level stay this close to those of the center frame. */
const CONTINUITY_TOLERANCES = [
  { cepstralDistance: 2.5, levelDb: 6 },
  { cepstralDistance: 4.5, levelDb: 9 },
  { cepstralDistance: Infinity, levelDb: 12 },
];
const EXTENT = { maxFrameCount: 40, logOffset: 3 };

export interface CandidateFrame {
  index: number;
  features: Float64Array;
}

type FeatureExtractor = (frameIndex: number) => number[];

function computeCepstralDistance(
  left: Float32Array[],
  leftIndex: number,
  right: Float32Array[],
  rightIndex: number,
): number {
  return Math.sqrt(
    left.reduce(
      (sum, track, order) => sum + (track[leftIndex]! - right[order]![rightIndex]!) ** 2,
      0,
    ),
  );
}

function computeSpectralChange(voice: VoiceTracks): Float32Array {
  const before = voice.cepstra.map(track => smoothTrack(track, WINDOWS.changeBefore));
  const after = voice.cepstra.map(track => smoothTrack(track, WINDOWS.changeAfter));
  return voice.levelDb.map((_, index) =>
    Math.min(LIMITS.spectralChange, computeCepstralDistance(before, index, after, index)),
  );
}

/** Vowel quality, and the height, slope and steadiness of the pitch. */
function createVowelExtractor({ voicing, cepstra, pitchSemitones }: VoiceTracks): FeatureExtractor {
  const pitch = pitchSemitones.map(value =>
    clampValue(value, -LIMITS.pitchSemitones, LIMITS.pitchSemitones),
  );
  const jitter = pitch.map((value, index) =>
    Math.min(LIMITS.jitterSemitones, Math.abs(value - (pitch[index - 1] ?? 0))),
  );
  const weightedPitch = multiplyTracks(pitch, voicing);
  const weightedTracks = [...cepstra, pitch, jitter].map(track => multiplyTracks(track, voicing));
  return index => {
    const computeVoicedMean = (track: Float32Array, window: FrameWindow): number =>
      computeWindowMean(track, index, window) /
      (computeWindowMean(voicing, index, window) + VOICING_PRIOR);
    return [
      ...weightedTracks.map(track => computeVoicedMean(track, WINDOWS.vowel)),
      computeVoicedMean(weightedPitch, WINDOWS.pitchAfter) -
        computeVoicedMean(weightedPitch, WINDOWS.pitchBefore),
    ];
  };
}

/** The log lengths of the run of frames that satisfy `isInRun`: before, after and in total. */
function measureExtents(centerIndex: number, isInRun: (index: number) => boolean): number[] {
  const measureExtent = (step: number): number => {
    let frameCount = 0;
    while (frameCount < EXTENT.maxFrameCount && isInRun(centerIndex + step * (frameCount + 1))) {
      frameCount++;
    }
    return frameCount + EXTENT.logOffset;
  };
  const [before, after] = [measureExtent(-1), measureExtent(1)];
  return [before, after, before + after].map(Math.log);
}

/** How long the sound at a frame lasts, and how long it stays outside recognized words. */
function createExtentExtractor(voice: VoiceTracks, gapMask: Float32Array): FeatureExtractor {
  const cepstra = voice.cepstra.map(track => smoothTrack(track, WINDOWS.smoothing));
  const levelDb = smoothTrack(voice.levelDb, WINDOWS.smoothing);
  return centerIndex => {
    const continuityTests = CONTINUITY_TOLERANCES.map(
      tolerance => (index: number) =>
        Math.abs((levelDb[index] ?? -Infinity) - levelDb[centerIndex]!) < tolerance.levelDb &&
        computeCepstralDistance(cepstra, index, cepstra, centerIndex) < tolerance.cepstralDistance,
    );
    const isSoundInGap = (index: number): boolean =>
      gapMask[index] === 1 && continuityTests.at(-1)!(index);
    return [...continuityTests, isSoundInGap].flatMap(isInRun =>
      measureExtents(centerIndex, isInRun),
    );
  };
}

/** The voiced frames, at `FRAME_STRIDE`, with their features. */
export function extractCandidateFrames(
  voice: VoiceTracks,
  words: readonly RecognizedWord[],
): CandidateFrame[] {
  const wordsByFrame = Array.from<RecognizedWord | undefined>({ length: voice.voicing.length });
  words.forEach(word =>
    wordsByFrame.fill(word, getFrameIndex(word.startSec), getFrameIndex(word.endSec)),
  );
  const gapMask = Float32Array.from(wordsByFrame, word => (word ? 0 : 1));
  const unrecognizedVoicing = multiplyTracks(gapMask, voice.voicing);
  const spectralChange = computeSpectralChange(voice);

  const contextTracks = [
    voice.levelDb.map(level => Math.max(LIMITS.levelDb, level)),
    spectralChange,
    unrecognizedVoicing,
    Float32Array.from(wordsByFrame, word => (word && isConfusableWord(word) ? 1 : 0)),
    Float32Array.from(wordsByFrame, word =>
      word && !isConfusableWord(word) ? word.confidence : 0,
    ),
    ...[voice.periodicity, ...voice.cepstra.slice(0, CONTEXT_CEPSTRUM_LENGTH)].map(track =>
      multiplyTracks(track, voice.audibility),
    ),
  ];
  // A long vowel is weaker evidence from a speaker who draws out every word.
  const speakerFeatures = [
    computeMedian(words.map(computeLengthening)),
    computeMedian(voice.vowelIndices.map(index => spectralChange[index]!)),
    Math.sqrt(computeSum(unrecognizedVoicing) / computeSum(voice.voicing)),
  ];
  const extractVowelFeatures = createVowelExtractor(voice);
  const extractExtentFeatures = createExtentExtractor(voice, gapMask);

  return [...wordsByFrame.entries()]
    .filter(
      ([index]) =>
        index % FRAME_STRIDE === 0 &&
        computeWindowMean(voice.voicing, index, CENTER_WINDOW) > MIN_CANDIDATE_VOICING,
    )
    .map(([index, word]) => ({
      index,
      features: new Float64Array(
        speakerFeatures.concat(
          ...contextTracks.map(track =>
            CONTEXT_WINDOWS.map(window => computeWindowMean(track, index, window)),
          ),
          extractVowelFeatures(index),
          extractExtentFeatures(index),
          word ? computeWordFeatures(word, index / FRAME_RATE_HZ) : GAP_FEATURES,
        ),
      ),
    }));
}
