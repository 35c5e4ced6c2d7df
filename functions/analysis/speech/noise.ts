import { sliceTrack } from './acousticTracks';
import { computeSum } from './statistics';
import type { RecognizedWord } from './types';
import type { VoiceTracks } from './voiceTracks';

const MIN_CLEAN_SIGNAL_TO_NOISE_DB = 28;
/** Of the voiced sound, weighted by the recognizer's confidence. */
const MIN_TRANSCRIBED_SHARE = 0.72;

/** Both measures must be low: an accent lowers only the share, and harmless hum only the ratio. */
export function isTranscriptMaskedByNoise(
  { voicing, signalToNoiseDb }: VoiceTracks,
  words: readonly RecognizedWord[],
): boolean {
  const transcribedVoicing = computeSum(
    words.map(word => word.confidence * computeSum(sliceTrack(voicing, word))),
  );
  return (
    signalToNoiseDb < MIN_CLEAN_SIGNAL_TO_NOISE_DB &&
    transcribedVoicing < MIN_TRANSCRIBED_SHARE * computeSum(voicing)
  );
}
