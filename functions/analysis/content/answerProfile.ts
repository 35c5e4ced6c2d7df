import type { Question } from '@/domain/question';

import { computeMean } from '../speech/statistics';
import { flagRecitedWords, isWholeRecitation } from './recitation';
import { flagRepeatedWords } from './repetition';
import type { SentenceEncoder } from './sentenceEncoder';
import { IMPERSONAL_ANSWER_TYPES } from './types';
import type { Vector } from './vectors';
import { splitWindows } from './windows';
import { getContentStems } from './words';

export interface AnswerProfile {
  /** The words that neither recite the question or a key point nor repeat an earlier phrase. */
  originalWords: string[];
  /** The content stems of `originalWords`, in order. */
  stems: string[];
  /** One per sentence-sized window of `originalWords`, in order. */
  embeddings: Vector[];
  recitedShare: number;
  repetitionShare: number;
  /** For each key point, whether the answer says it almost word for word. */
  keyPointRecitedFlags: boolean[];
}

export async function createAnswerProfile(
  words: readonly string[],
  question: Question,
  encoder: SentenceEncoder,
): Promise<AnswerProfile> {
  const keyPointFlags = question.keyPoints.map(keyPoint => flagRecitedWords(words, keyPoint));
  const promptFlags = [
    ...keyPointFlags,
    flagRecitedWords(words, question.text),
    // A reading of the whole list still matches when one key point is badly misrecognized.
    flagRecitedWords(words, question.keyPoints.join(' ')),
  ];
  // A concise technical answer is rightly close to its key points, so it is exempt.
  const isRecitation =
    !IMPERSONAL_ANSWER_TYPES.includes(question.answerType) &&
    isWholeRecitation(words, [question.text, ...question.keyPoints].join(' '));
  const recitedFlags = words.map(
    (_, index) => isRecitation || promptFlags.some(flags => flags[index]),
  );
  const repeatedFlags = flagRepeatedWords(words);
  const originalWords = words.filter((_, index) => !recitedFlags[index] && !repeatedFlags[index]);
  // The encoder is case-sensitive.
  const texts = splitWindows(originalWords).map(window => window.join(' ').replace(/\bi\b/g, 'I'));
  return {
    originalWords,
    stems: getContentStems(originalWords),
    embeddings: await encoder.embedTexts(texts),
    recitedShare: computeMean(recitedFlags.map(Number)),
    repetitionShare: computeMean(repeatedFlags.map(Number)),
    keyPointRecitedFlags: keyPointFlags.map(flags => flags.includes(true)),
  };
}
