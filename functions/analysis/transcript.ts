import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import type { SpeechAnalysis } from './speech/types';

const profanityMatcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

// The matcher also finds its patterns inside ordinary words, such as "assortment" and "cockpit".
// A match counts only if the rest of the word is one of these affixes.
const PROFANITY_PREFIX = /^(bull|cluster|dip|dumb|horse|jack|mother)?$/;
const PROFANITY_SUFFIX = /^(e|e?d|er|head|hole|ie|in|in'|ing|load|o|sucker|t?y)?('?s)?$/;
const ACCEPTED_PHRASE = /^(cum laude|cummings|cummins|rapped|sex)\b/;

function isProfane(word: string): boolean {
  return profanityMatcher
    .getAllMatches(word)
    .some(
      ({ startIndex, endIndex }) =>
        PROFANITY_PREFIX.test(word.slice(0, startIndex)) &&
        PROFANITY_SUFFIX.test(word.slice(endIndex + 1)),
    );
}

/** Replaces all but the first letter of a profane `word` with asterisks. */
export function maskProfanity(word: string, nextWord = ''): string {
  const isMasked = isProfane(word) && !ACCEPTED_PHRASE.test(`${word} ${nextWord}`);
  return isMasked ? word.charAt(0).padEnd(word.length, '*') : word;
}

export function getWordsWithoutFillers({
  words,
  fillers,
}: Pick<SpeechAnalysis, 'words' | 'fillers'>): string[] {
  return words
    .filter(word => {
      const midpointSec = (word.startSec + word.endSec) / 2;
      return !fillers.some(
        filler => filler.startSec <= midpointSec && midpointSec <= filler.endSec,
      );
    })
    .map(word => word.text);
}
