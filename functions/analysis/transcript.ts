import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import type { SpeechAnalysis } from './speech/types';

const profanityMatcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

/** Replaces all but the first letter of a profane `word` with asterisks. */
export function maskProfanity(word: string): string {
  return profanityMatcher.hasMatch(word) ? word.charAt(0).padEnd(word.length, '*') : word;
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
