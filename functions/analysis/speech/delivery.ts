import type { TimeSpan } from '@/domain/feedback';

import { findSpansAbove, sliceTrack, smoothTrack } from './acousticTracks';
import { computeStandardDeviation, computeSum, scaleToUnit } from './statistics';
import { getDurationSec, getEnclosingSpan, getGaps, getOverlapSec, sortSpans } from './timeSpans';
import type { SpeechAnalysis } from './types';
import type { VoiceTracks } from './voiceTracks';

export const MIN_LONG_PAUSE_SEC = 2;
/** A pause counts as hesitation not at all at the first duration, and fully from the second. */
const HESITATION_RAMP_SEC = { zeroAt: 0.3, oneAt: 0.8 };
/** Voiced sound this long is speech that the recognizer missed, not a pause. */
const UNRECOGNIZED_SPEECH = { window: [-5, 6], minVoicing: 0.5, minDurationSec: 0.1 } as const;
/** Silence before and after the answer is free up to this or the speaking time, whichever is more. */
const MIN_EDGE_ALLOWANCE_SEC = 5;
const LONG_PAUSE_EXTRA_WEIGHT = 0.5;
/** The weighted share of hesitation at which fluency is 0. */
const MAX_HESITATION_SHARE = 0.6;

/** Pitch farther than this from the speaker's median is a tracking error. */
const MAX_PITCH_OFFSET_SEMITONES = 9;
const PITCH_VARIATION_SEMITONES = { zeroAt: 0.6, oneAt: 3.5 };
const LOUDNESS_VARIATION_DB = { zeroAt: 0.5, oneAt: 8 };
const PITCH_WEIGHT = 0.75;

/** `words` includes `filledPauses`, and `recording` spans the untrimmed audio. */
export function measureFluency(
  voicing: Float32Array,
  words: readonly TimeSpan[],
  filledPauses: readonly TimeSpan[],
  recording: TimeSpan,
): Pick<SpeechAnalysis, 'speakingSec' | 'longPauses' | 'pauseShare' | 'fluency'> {
  const answer = getEnclosingSpan(words);
  const speakingSec = getDurationSec(answer);
  const smoothedVoicing = smoothTrack(voicing, UNRECOGNIZED_SPEECH.window);
  const voicedSpans = findSpansAbove(smoothedVoicing, UNRECOGNIZED_SPEECH.minVoicing).filter(
    span => getOverlapSec(span, answer) >= UNRECOGNIZED_SPEECH.minDurationSec,
  );
  const pauses = getGaps(sortSpans([...words, ...voicedSpans]));
  const isLongPause = (pause: TimeSpan): boolean => getDurationSec(pause) >= MIN_LONG_PAUSE_SEC;
  const sumDurations = (spans: readonly TimeSpan[]): number =>
    computeSum(spans.map(getDurationSec));

  const edges = [
    { startSec: recording.startSec, endSec: answer.startSec },
    { startSec: answer.endSec, endSec: recording.endSec },
  ];
  const excessEdgeSec = Math.max(
    0,
    sumDurations(edges) - Math.max(MIN_EDGE_ALLOWANCE_SEC, speakingSec),
  );
  const hesitationSec = computeSum(
    pauses
      .map(getDurationSec)
      .map(
        pauseSec =>
          pauseSec * scaleToUnit(pauseSec, HESITATION_RAMP_SEC.zeroAt, HESITATION_RAMP_SEC.oneAt),
      ),
  );
  const assessedSec = speakingSec + excessEdgeSec;
  const pauseShare = (hesitationSec + excessEdgeSec) / assessedSec;
  const penaltySec =
    sumDurations(filledPauses) + LONG_PAUSE_EXTRA_WEIGHT * sumDurations(pauses.filter(isLongPause));
  return {
    speakingSec,
    longPauses: sortSpans(excessEdgeSec > 0 ? [...pauses, ...edges] : pauses).filter(isLongPause),
    pauseShare,
    fluency: scaleToUnit(pauseShare + penaltySec / assessedSec, MAX_HESITATION_SHARE, 0),
  };
}

/** Concave, because the step from monotone to ordinary matters more than further variation. */
function scoreVariation(variation: number, range: { zeroAt: number; oneAt: number }): number {
  return 1 - (1 - scaleToUnit(variation, range.zeroAt, range.oneAt)) ** 2;
}

export function measureExpressiveness(
  voice: VoiceTracks,
  words: readonly TimeSpan[],
): Pick<SpeechAnalysis, 'pitchVariationSemitones' | 'expressiveness'> {
  const pitchVariationSemitones = computeStandardDeviation(
    voice.vowelIndices
      .map(index => voice.pitchSemitones[index]!)
      .filter(offset => Math.abs(offset) < MAX_PITCH_OFFSET_SEMITONES),
  );
  const peakLevelsDb = words.map(word => Math.max(...sliceTrack(voice.levelDb, word)));
  const loudnessVariationDb = computeStandardDeviation(peakLevelsDb.filter(Number.isFinite));
  return {
    pitchVariationSemitones,
    expressiveness:
      PITCH_WEIGHT * scoreVariation(pitchVariationSemitones, PITCH_VARIATION_SEMITONES) +
      (1 - PITCH_WEIGHT) * scoreVariation(loudnessVariationDb, LOUDNESS_VARIATION_DB),
  };
}
