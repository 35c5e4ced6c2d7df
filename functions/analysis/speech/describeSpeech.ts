import type { TimeSpan } from '@/domain/feedback';

import type { AcousticTracks } from './acousticTracks';
import { measureExpressiveness, measureFluency } from './delivery';
import { extractCandidateFrames } from './filledPauseFeatures';
import filledPauseNetwork from './filledPauseNetwork.json';
import { detectFilledPauses } from './filledPauses';
import { findFillerPhrases } from './fillerPhrases';
import { createClassifier } from './neuralNetwork';
import { isTranscriptMaskedByNoise } from './noise';
import {
  FILLED_PAUSE_TEXT,
  hasDetectableSpeech,
  mergeFilledPauses,
  removeOverlongWords,
  removeStrayWords,
} from './spokenWords';
import { clampValue } from './statistics';
import { shiftSpan, sortSpans } from './timeSpans';
import type { Filler, RecognizedWord, SpeechAnalysis } from './types';
import { computeVoiceTracks } from './voiceTracks';

const classifyFrame = createClassifier(filledPauseNetwork);

/**
 * Derives the analysis from the normalized audio's transcript and tracks. `recording` is the span
 * of the whole recording in their time; the result's times count from the start of the recording.
 */
export function describeSpeech(
  transcript: readonly RecognizedWord[],
  tracks: AcousticTracks,
  recording: TimeSpan,
): SpeechAnalysis | null {
  const recognizedWords = removeOverlongWords(transcript);
  if (!hasDetectableSpeech(recognizedWords)) {
    return null;
  }
  const voice = computeVoiceTracks(tracks, recognizedWords);
  const candidates = extractCandidateFrames(voice, recognizedWords);
  const detections = detectFilledPauses(candidates, voice.voicing.length, classifyFrame);
  const words = removeStrayWords(mergeFilledPauses(recognizedWords, detections), voice.voicing);
  if (words.length === 0) {
    return null;
  }
  const filledPauses = words
    .filter(word => word.text === FILLED_PAUSE_TEXT)
    .map((word): Filler => ({ type: 'filledPause', ...word }));
  const { longPauses, ...fluency } = measureFluency(voice.voicing, words, filledPauses, recording);

  const clampTime = (timeSec: number): number =>
    clampValue(timeSec, recording.startSec, recording.endSec);
  const convertToRecordingTime = <Span extends TimeSpan>(span: Span): Span =>
    shiftSpan(
      { ...span, startSec: clampTime(span.startSec), endSec: clampTime(span.endSec) },
      -recording.startSec,
    );
  return {
    words: words.map(convertToRecordingTime),
    wordCount: words.length - filledPauses.length,
    fillers: sortSpans([...filledPauses, ...findFillerPhrases(words)]).map(convertToRecordingTime),
    longPauses: longPauses.map(convertToRecordingTime),
    ...fluency,
    ...measureExpressiveness(voice, words),
    isNoisy: isTranscriptMaskedByNoise(voice, recognizedWords),
  };
}
