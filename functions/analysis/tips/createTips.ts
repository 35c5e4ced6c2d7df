import type { FeedbackWarning } from '@/domain/feedback';
import type { SubScoreName } from '@/domain/scores';

import { createClarityTip, createRelevanceTip } from './contentTips';
import {
  createConfidenceTip,
  createEyeContactTip,
  createFillerTip,
  createPaceTip,
} from './deliveryTips';
import { findWarnings } from './findWarnings';
import type { TipInput } from './types';
import { WARNING_TIPS } from './warningTips';

const TIP_COUNT = 3;

/** The order breaks ties between equal sub-scores. */
const SUB_SCORE_TIPS: [SubScoreName, (input: TipInput) => string][] = [
  ['relevance', createRelevanceTip],
  ['clarity', createClarityTip],
  ['confidence', createConfidenceTip],
  ['fillerWords', createFillerTip],
  ['eyeContact', createEyeContactTip],
  ['pace', createPaceTip],
];

/** The sub-scores whose loss a warning explains. Its tip replaces theirs. */
const EXPLAINED_SUB_SCORES: Record<FeedbackWarning, SubScoreName[]> = {
  offTopic: ['relevance', 'clarity'],
  veryShort: ['clarity'],
  noisyAudio: ['relevance', 'clarity', 'pace'],
  faceNotVisible: ['eyeContact'],
};

/** Returns three tips on different subjects: one per warning, then the lowest sub-scores. */
export function createTips(input: TipInput): string[] {
  const warnings = findWarnings(input);
  const explainedNames = warnings.flatMap(warning => EXPLAINED_SUB_SCORES[warning]);
  const subScoreTips = SUB_SCORE_TIPS.filter(([name]) => !explainedNames.includes(name))
    .sort(([left], [right]) => input.subScores[left] - input.subScores[right])
    .map(([, createTip]) => createTip);
  return [...warnings.map(warning => WARNING_TIPS[warning]), ...subScoreTips]
    .slice(0, TIP_COUNT)
    .map(createTip => createTip(input));
}
