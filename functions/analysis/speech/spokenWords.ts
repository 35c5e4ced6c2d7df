import type { TimeSpan, Word } from '@/domain/feedback';

import { sliceTrack } from './acousticTracks';
import { MIN_LONG_PAUSE_SEC } from './delivery';
import { computeMean } from './statistics';
import { getDurationSec, getOverlapSec, sortSpans } from './timeSpans';
import type { RecognizedWord } from './types';
import { FILLED_PAUSE_WORDS } from './vocabulary';
import { isConfusableWord } from './wordFeatures';

export const FILLED_PAUSE_TEXT = 'um';

/** Steady noise is often decoded as one very long word. */
const MAX_WORD_DURATION_SEC = 2;
const MIN_CLEAR_WORD_CONFIDENCE = 0.9;
const MIN_DISTINCT_CLEAR_WORD_COUNT = 3;
const MIN_UTTERANCE_VOICING = 0.15;
/** A confusable word that a filled pause covers by more than this share was that filled pause. */
const MIN_REPLACED_SHARE = 0.6;

export function removeOverlongWords(words: readonly RecognizedWord[]): RecognizedWord[] {
  return words.filter(word => getDurationSec(word) <= MAX_WORD_DURATION_SEC);
}

/**
 * Noise and music are decoded as the same few words, while the vocabulary of speech grows faster
 * than the square root of its length.
 */
export function hasDetectableSpeech(words: readonly RecognizedWord[]): boolean {
  const clearWords = words.filter(word => word.confidence >= MIN_CLEAR_WORD_CONFIDENCE);
  const distinctCount = new Set(clearWords.map(word => word.text)).size;
  return distinctCount >= Math.max(MIN_DISTINCT_CLEAR_WORD_COUNT, Math.sqrt(words.length) / 2);
}

/**
 * Removes words that noise produced: unvoiced groups between long pauses, and single words that a
 * long pause separates from the start or end of the answer. An opening um is kept.
 */
export function removeStrayWords(words: readonly Word[], voicing: Float32Array): Word[] {
  const utterances: Word[][] = [];
  words.forEach((word, index) => {
    if (word.startSec - (words[index - 1]?.endSec ?? -Infinity) >= MIN_LONG_PAUSE_SEC) {
      utterances.push([]);
    }
    utterances.at(-1)!.push(word);
  });
  const voicedUtterances = utterances.filter(
    utterance =>
      computeMean(utterance.flatMap(word => [...sliceTrack(voicing, word)])) >=
      MIN_UTTERANCE_VOICING,
  );
  const isPhrase = (utterance: Word[]): boolean =>
    new Set(utterance.map(word => word.text)).size > 1;
  const firstIndex = voicedUtterances.findIndex(
    utterance => isPhrase(utterance) || utterance[0]!.text === FILLED_PAUSE_TEXT,
  );
  return voicedUtterances.slice(firstIndex, voicedUtterances.findLastIndex(isPhrase) + 1).flat();
}

/** Shortens `word` to its longer part outside `pause`. A word wholly inside it is unchanged. */
function trimWord(word: Word, pause: TimeSpan): Word {
  const [beforeSec, afterSec] = [pause.startSec - word.startSec, word.endSec - pause.endSec];
  if (getOverlapSec(word, pause) === 0 || Math.max(beforeSec, afterSec) <= 0) {
    return word;
  }
  return beforeSec > afterSec
    ? { ...word, endSec: pause.startSec }
    : { ...word, startSec: pause.endSec };
}

/** Inserts each filled pause as "um", in place of any word that the recognizer mistook it for. */
export function mergeFilledPauses(
  words: readonly Word[],
  filledPauses: readonly TimeSpan[],
): Word[] {
  const isReplaced = (word: Word): boolean =>
    isConfusableWord(word) &&
    filledPauses.some(
      pause => getOverlapSec(word, pause) > MIN_REPLACED_SHARE * getDurationSec(word),
    );
  const keptWords = words
    .filter(word => !FILLED_PAUSE_WORDS.has(word.text) && !isReplaced(word))
    .map(({ text, startSec, endSec }) =>
      filledPauses.reduce<Word>(trimWord, { text, startSec, endSec }),
    );
  return sortSpans([
    ...keptWords,
    ...filledPauses.map(pause => ({ text: FILLED_PAUSE_TEXT, ...pause })),
  ]);
}
