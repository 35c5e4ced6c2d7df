import { roundScore } from '@/domain/scores';

import type { ContentAnalysis } from './content/types';
import type { SpeechAnalysis } from './speech/types';

const FLUENCY_WEIGHT = 0.55;
const EXPRESSIVENESS_WEIGHT = 0.25;
const OWNERSHIP_WEIGHT = 0.2;

/** Ownership is judged from the transcript, so it has no weight when the audio is noisy. */
export function computeConfidenceScore(
  speech: Pick<SpeechAnalysis, 'fluency' | 'expressiveness' | 'isNoisy'>,
  content: Pick<ContentAnalysis, 'ownership'>,
): number {
  const ownershipWeight = speech.isNoisy ? 0 : OWNERSHIP_WEIGHT;
  const weightedSum =
    FLUENCY_WEIGHT * speech.fluency +
    EXPRESSIVENESS_WEIGHT * speech.expressiveness +
    ownershipWeight * content.ownership;
  return roundScore(
    (100 * weightedSum) / (FLUENCY_WEIGHT + EXPRESSIVENESS_WEIGHT + ownershipWeight),
  );
}
