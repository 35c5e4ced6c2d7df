import { computeMean, scaleToUnit } from '../speech/statistics';
import type { AnswerProfile } from './answerProfile';
import baselines from './baselines.json';
import { countCues } from './cues';
import type { QuestionTopic, Topic } from './questionProfile';
import { computeCentroid, computeDotProduct, computeMaxSimilarity, type Vector } from './vectors';

/** Every answer resembles a broad question somewhat. This removes most of that advantage. */
const ANSWER_BASELINE_WEIGHT = 0.6;
/** The norm of the centroid of about 80 words. Normalizing further would reward length alone. */
const MIN_CENTROID_NORM = 0.62;
const DISTRACTOR_WEIGHT = 0.45;
const STEM_COVERAGE_WEIGHT = 0.6;
/** Longer speech matches more stems by chance, so its stem coverage is discounted. */
const MAX_UNDISCOUNTED_WORD_COUNT = 80;
const CUE_WEIGHT = 0.05;
const MAX_CUE_COUNT = 3;
/** A detail is judged together with this many windows on each side of it. */
const CONTEXT_WINDOW_COUNT = 2;
const ON_TOPIC_PASSAGE_RANGE = [0.03, 0.18] as const;

function measureStemCoverage(answer: AnswerProfile, topic: Topic): number {
  return computeMean(topic.stems.map(stem => Number(answer.stems.includes(stem))));
}

function measurePassageSimilarity(embeddings: readonly Vector[], topic: QuestionTopic): number {
  const centroid = computeCentroid(embeddings);
  const similarity =
    computeDotProduct(centroid, topic.direction) -
    DISTRACTOR_WEIGHT * computeMaxSimilarity(topic.distractorOffsets, centroid);
  return (
    similarity / Math.max(MIN_CENTROID_NORM, Math.hypot(...centroid)) -
    ANSWER_BASELINE_WEIGHT * computeDotProduct(baselines.answer, topic.direction)
  );
}

function measureCueEvidence(answer: AnswerProfile, { cuePattern }: QuestionTopic): number {
  const cueCount = cuePattern ? countCues(answer.originalWords, cuePattern) : 0;
  return CUE_WEIGHT * Math.min(MAX_CUE_COUNT, cueCount);
}

/** About 0 for unrelated speech and 0.4 for a typical answer on `topic`. */
export function measureTopicSimilarity(answer: AnswerProfile, topic: QuestionTopic): number {
  const lengthDiscount = Math.sqrt(
    Math.max(1, answer.originalWords.length / MAX_UNDISCOUNTED_WORD_COUNT),
  );
  return (
    measurePassageSimilarity(answer.embeddings, topic) +
    (STEM_COVERAGE_WEIGHT * measureStemCoverage(answer, topic)) / lengthDiscount +
    measureCueEvidence(answer, topic)
  );
}

/** The similarity of the best window, for a `topic` that one sentence can cover. */
export function measurePeakSimilarity(answer: AnswerProfile, topic: Topic): number {
  return (
    computeMaxSimilarity(answer.embeddings, topic.direction) +
    STEM_COVERAGE_WEIGHT * measureStemCoverage(answer, topic)
  );
}

export function measureOnTopicShare({ embeddings }: AnswerProfile, topic: QuestionTopic): number {
  return computeMean(
    embeddings.map((_, index) => {
      const passage = embeddings.slice(
        Math.max(0, index - CONTEXT_WINDOW_COUNT),
        index + CONTEXT_WINDOW_COUNT + 1,
      );
      return scaleToUnit(measurePassageSimilarity(passage, topic), ...ON_TOPIC_PASSAGE_RANGE);
    }),
  );
}
