import type { Word } from '@/domain/feedback';

import { clampValue } from './statistics';
import { getDurationSec } from './timeSpans';
import type { RecognizedWord } from './types';
import { createWordSet, FILLED_PAUSE_WORDS } from './vocabulary';

/** What the recognizer writes for a filled pause, grouped by sound. */
const CONFUSABLE_WORD_GROUPS = [
  new Set([...FILLED_PAUSE_WORDS, ...createWordSet('huh ha hum hm hmm oh aw')]),
  createWordSet('a'),
  createWordSet('i'),
  createWordSet('the'),
  createWordSet("i'm am on an arm him them"),
  createWordSet('and in'),
  createWordSet('of or are our up us at all as have off her'),
];
const EXPECTED_DURATION = { baseSec: 0.06, perLetterSec: 0.055 };
/** Features saturate at these values, beyond which training examples are rare. */
const LIMITS = { durationSec: 1, edgeDistanceSec: 0.3, excessSec: 0.5, letterCount: 7 };
const RECOGNIZER_FRAME_SEC = 0.03;

function getExpectedDurationSec(word: RecognizedWord): number {
  return EXPECTED_DURATION.baseSec + EXPECTED_DURATION.perLetterSec * word.text.length;
}

export function isConfusableWord(word: Word): boolean {
  return CONFUSABLE_WORD_GROUPS.some(group => group.has(word.text));
}

/** The log ratio of the word's duration to the duration that its spelling predicts. */
export function computeLengthening(word: RecognizedWord): number {
  return Math.log(
    Math.max(RECOGNIZER_FRAME_SEC, getDurationSec(word)) / getExpectedDurationSec(word),
  );
}

/** Describes `word` and the position of `timeSec` within it. */
export function computeWordFeatures(word: RecognizedWord, timeSec: number): number[] {
  const durationSec = getDurationSec(word);
  const position = clampValue((timeSec - word.startSec) / durationSec, 0, 1);
  const excessSec = clampValue(durationSec - getExpectedDurationSec(word), 0, LIMITS.excessSec);
  return [
    ...CONFUSABLE_WORD_GROUPS.map(group => Number(group.has(word.text))),
    word.confidence,
    computeLengthening(word),
    Math.min(durationSec, LIMITS.durationSec),
    Math.min(timeSec - word.startSec, LIMITS.edgeDistanceSec),
    Math.min(word.endSec - timeSec, LIMITS.edgeDistanceSec),
    Math.min(word.text.length, LIMITS.letterCount),
    // A word that starts or ends with a vowel can absorb an adjacent filled pause.
    /^[aeiouh]/.test(word.text) ? 1 - position : 0,
    /[aeiouhrwy]$/.test(word.text) ? position : 0,
    position <= 0.5 ? excessSec : 0,
    position > 0.5 ? excessSec : 0,
  ];
}

/** The features of a frame that lies outside all words. */
export const GAP_FEATURES = computeWordFeatures(
  { text: '', startSec: 0, endSec: 1, confidence: 0 },
  0,
).fill(0);
