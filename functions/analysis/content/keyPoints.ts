import { scaleToUnit } from '../speech/statistics';
import type { AnswerProfile } from './answerProfile';
import type { Topic } from './questionProfile';
import { measurePeakSimilarity } from './topic';

const PART_WEIGHT = 0.25;
const SPECIFICITY_WEIGHT = 0.5;
const EVIDENCE_RANGE = [0.48, 1.18] as const;

/** How clearly `answer` covers each key point, from 0 to 1. */
export function measureKeyPointStrengths(
  answer: AnswerProfile,
  keyPointTopics: readonly Topic[],
  partStrengths: readonly number[],
  specificity: number,
): number[] {
  return keyPointTopics.map((topic, index) => {
    if (answer.keyPointRecitedFlags[index]) {
      return 1;
    }
    // "We came second" has little in common with "How it turned out". Key points and structure
    // parts are both in speaking order, so the part at the same position adds evidence.
    const partIndex = Math.round(
      (index * (partStrengths.length - 1)) / (keyPointTopics.length - 1),
    );
    const evidence =
      measurePeakSimilarity(answer, topic) +
      PART_WEIGHT * (partStrengths[partIndex] ?? 0) +
      SPECIFICITY_WEIGHT * specificity;
    return scaleToUnit(evidence, ...EVIDENCE_RANGE);
  });
}
