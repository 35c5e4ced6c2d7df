import type { AnswerType } from '@/domain/question';

import { computeMean, scaleToUnit } from '../speech/statistics';
import type { AnswerProfile } from './answerProfile';
import type { SentenceEncoder } from './sentenceEncoder';
import { IMPERSONAL_ANSWER_TYPES } from './types';
import {
  computeCentroid,
  computeDotProduct,
  computeMeanDirection,
  subtractBaseline,
  type Vector,
} from './vectors';
import { getContentStems } from './words';

const VAGUE_EXAMPLES = [
  "it depends really, there are lots of different things and it's hard to say",
  'I just try to do my best and it usually works out fine',
  "I can't think of anything specific but that sort of thing happens all the time",
  'everybody is different and you just have to get on with it',
  "it's generally a good idea and it's important in many ways",
];
const ASSERTIVE_EXAMPLES = [
  'I made the decision and took responsibility for the result',
  'I built it, I led the work and I solved the problem',
  'I would choose this approach, and here is how it works',
];
const EVASIVE_EXAMPLES = [
  "I don't really know, I'm not sure, maybe, I guess",
  "it wasn't my fault and there was nothing I could do about it",
  'somebody else dealt with it and it just sort of happened',
];

const RARE_WORD_LOG_FREQUENCY = -9.5;
const FIRST_PERSON_PATTERN = /^(i|i'\w+|me|my|myself)$/;

// Each range gives the values of a measure that map to 0 and to 1.
const VAGUENESS_RANGE = [0.55, 0.37] as const;
const RARE_WORD_INDEX_RANGE = [0.5, 1.25] as const;
const ASSERTIVENESS_RANGE = [-0.3, -0.05] as const;
const FIRST_PERSON_SHARE_RANGE = [0, 0.04] as const;
const COPIED_SHARE_RANGE = [0.75, 0.4] as const;
const DISTINCT_STEM_COUNT_RANGE = [2, 11] as const;
const CONTENT_WORD_SHARE_RANGE = [0.8, 0.62] as const;

export interface WordingDirections {
  vague: Vector;
  assertive: Vector;
}

export async function embedWordingDirections(encoder: SentenceEncoder): Promise<WordingDirections> {
  const vague = computeMeanDirection(await encoder.embedTexts(VAGUE_EXAMPLES));
  const assertive = computeMeanDirection(await encoder.embedTexts(ASSERTIVE_EXAMPLES));
  const evasive = computeMeanDirection(await encoder.embedTexts(EVASIVE_EXAMPLES));
  return { vague, assertive: subtractBaseline(assertive, evasive, 1) };
}

/** From 0 (generalities) to 1 (concrete detail). */
export function measureSpecificity(
  { embeddings, originalWords }: AnswerProfile,
  directions: WordingDirections,
  encoder: SentenceEncoder,
): number {
  const rareWords = originalWords.filter(
    word => encoder.estimateLogFrequency(word) < RARE_WORD_LOG_FREQUENCY,
  );
  // Guiraud's index: distinct words grow with the square root of the length.
  const rareWordIndex =
    new Set(getContentStems(rareWords)).size / Math.sqrt(originalWords.length + 1);
  return computeMean([
    scaleToUnit(
      computeDotProduct(computeCentroid(embeddings), directions.vague),
      ...VAGUENESS_RANGE,
    ),
    scaleToUnit(rareWordIndex, ...RARE_WORD_INDEX_RANGE),
  ]);
}

/** From 0 (evasive) to 1 (the speaker claims their own actions and views). */
export function measureOwnership(
  { embeddings, originalWords }: AnswerProfile,
  directions: WordingDirections,
  answerType: AnswerType,
): number {
  const assertiveness = scaleToUnit(
    computeDotProduct(computeCentroid(embeddings), directions.assertive),
    ...ASSERTIVENESS_RANGE,
  );
  if (IMPERSONAL_ANSWER_TYPES.includes(answerType)) {
    return assertiveness;
  }
  const firstPersonShare = computeMean(
    originalWords.map(word => Number(FIRST_PERSON_PATTERN.test(word))),
  );
  return computeMean([assertiveness, scaleToUnit(firstPersonShare, ...FIRST_PERSON_SHARE_RANGE)]);
}

/** 1 for a few original sentences or more. Near 0 for a recitation, a loop or a keyword list. */
export function measureSubstance(answer: AnswerProfile): number {
  // "and" is not counted, because it does not turn a list into a sentence.
  const wordCount = answer.originalWords.filter(word => word !== 'and').length;
  return (
    scaleToUnit(answer.recitedShare + answer.repetitionShare, ...COPIED_SHARE_RANGE) *
    scaleToUnit(new Set(answer.stems).size, ...DISTINCT_STEM_COUNT_RANGE) *
    scaleToUnit(answer.stems.length / Math.max(1, wordCount), ...CONTENT_WORD_SHARE_RANGE)
  );
}
