import { computeMean, scaleToUnit } from '../speech/statistics';
import type { AnswerProfile } from './answerProfile';
import type { Topic } from './questionProfile';
import { computeDotProduct, computeMaxSimilarity, computeMeanDirection } from './vectors';

const STEM_COVERAGE_WEIGHT = 0.6;
/** Longer speech matches more stems by chance, so its stem coverage is discounted. */
const MAX_UNDISCOUNTED_WORD_COUNT = 100;
/** A detail is judged together with this many windows on each side of it. */
const CONTEXT_WINDOW_COUNT = 2;
const ON_TOPIC_PASSAGE_RANGE = [0.1, 0.28] as const;

function measureStemCoverage(answer: AnswerProfile, topic: Topic): number {
  return computeMean(topic.stems.map(stem => Number(answer.stems.includes(stem))));
}

/** About 0.1 for unrelated speech and 0.5 for a typical answer on `topic`. */
export function measureTopicSimilarity(answer: AnswerProfile, topic: Topic): number {
  const lengthDiscount = Math.sqrt(
    Math.max(1, answer.originalWords.length / MAX_UNDISCOUNTED_WORD_COUNT),
  );
  return (
    computeDotProduct(computeMeanDirection(answer.embeddings), topic.direction) +
    (STEM_COVERAGE_WEIGHT * measureStemCoverage(answer, topic)) / lengthDiscount
  );
}

/** Like `measureTopicSimilarity`, for a `topic` that one sentence can cover. */
export function measurePeakSimilarity(answer: AnswerProfile, topic: Topic): number {
  return (
    computeMaxSimilarity(answer.embeddings, topic.direction) +
    STEM_COVERAGE_WEIGHT * measureStemCoverage(answer, topic)
  );
}

export function measureOnTopicShare({ embeddings }: AnswerProfile, topic: Topic): number {
  return computeMean(
    embeddings.map((_, index) => {
      const passage = embeddings.slice(
        Math.max(0, index - CONTEXT_WINDOW_COUNT),
        index + CONTEXT_WINDOW_COUNT + 1,
      );
      return scaleToUnit(
        computeDotProduct(computeMeanDirection(passage), topic.direction),
        ...ON_TOPIC_PASSAGE_RANGE,
      );
    }),
  );
}
