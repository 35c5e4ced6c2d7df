import { roundScore } from '@/domain/scores';

import { computeMean, scaleToUnit } from '../speech/statistics';

const MIN_ON_TOPIC_SIMILARITY = 0.13;
const MAX_ON_TOPIC_RECITED_SHARE = 0.7;

const RELEVANCE_SIMILARITY_RANGE = [0.08, 0.52] as const;
const RELEVANCE_WEIGHTS = { base: 0.45, specificity: 0.3, keyPoints: 0.25 };

const FOCUS_SIMILARITY_RANGE = [0.08, 0.28] as const;
/** The share of its clarity that a wholly off-topic answer keeps. */
const MIN_FOCUS = 0.15;
const CLARITY_WEIGHTS = { base: 0.25, specificity: 0.2, structure: 0.55 };
/** Fluent spontaneous speech repeats about 3% of its words. */
const REPETITION_SHARE_RANGE = [0.7, 0.03] as const;

/** All but `topicSimilarity` are between 0 and 1. */
export interface ContentMeasures {
  topicSimilarity: number;
  onTopicShare: number;
  recitedShare: number;
  repetitionShare: number;
  specificity: number;
  substance: number;
  keyPointStrengths: number[];
  partStrengths: number[];
}

export function isOffTopicAnswer({ topicSimilarity, recitedShare }: ContentMeasures): boolean {
  return topicSimilarity < MIN_ON_TOPIC_SIMILARITY || recitedShare > MAX_ON_TOPIC_RECITED_SHARE;
}

export function computeRelevanceScore(measures: ContentMeasures): number {
  // The curve is concave, because similarity matters less once an answer is clearly on the topic.
  const topicMatch =
    1 - (1 - scaleToUnit(measures.topicSimilarity, ...RELEVANCE_SIMILARITY_RANGE)) ** 2;
  const completeness =
    RELEVANCE_WEIGHTS.base +
    RELEVANCE_WEIGHTS.specificity * measures.specificity +
    RELEVANCE_WEIGHTS.keyPoints * computeMean(measures.keyPointStrengths);
  return roundScore(100 * measures.substance * topicMatch * completeness);
}

export function computeClarityScore(measures: ContentMeasures): number {
  const focus = Math.max(
    MIN_FOCUS,
    computeMean([
      scaleToUnit(measures.topicSimilarity, ...FOCUS_SIMILARITY_RANGE),
      measures.onTopicShare,
    ]),
  );
  const organization =
    CLARITY_WEIGHTS.base +
    CLARITY_WEIGHTS.specificity * measures.specificity +
    CLARITY_WEIGHTS.structure * computeMean(measures.partStrengths);
  const concision = scaleToUnit(measures.repetitionShare, ...REPETITION_SHARE_RANGE);
  return roundScore(100 * measures.substance * focus * organization * concision);
}
