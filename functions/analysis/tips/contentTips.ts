import type { StructurePart } from '@/domain/feedback';

import { formatAlternatives, formatPercent } from './phrasing';
import type { TipInput } from './types';

const MIN_STRONG_SCORE = 85;
const MIN_NOTICEABLE_REPETITION_SHARE = 0.08;
/** From this `repetitionShare`, repetition costs more clarity than a missing structure part. */
const MIN_DOMINANT_REPETITION_SHARE = 0.25;
const MIN_FOCUSED_SHARE = 0.75;

const STRUCTURE_ADVICE: Record<StructurePart, { name: string; advice: string }> = {
  situation: {
    name: 'the situation',
    advice: 'open with one sentence on where you were and what was happening',
  },
  task: {
    name: 'your task',
    advice: 'say early on what you had to achieve and why it fell to you',
  },
  action: {
    name: 'the action you took',
    advice: 'spend most of the story on two or three things you did yourself',
  },
  result: { name: 'the result', advice: 'finish with what changed, with a number if you have one' },
  assessment: {
    name: 'how you would size up the problem',
    advice: 'start with what you would find out before acting',
  },
  steps: {
    name: 'the steps you would take',
    advice: 'walk through what you would do first, second and third',
  },
  reasoning: {
    name: 'your reasoning',
    advice: 'say why you would choose that course over the alternatives',
  },
  followUp: {
    name: 'how you would follow up',
    advice: 'close with how you would check that it worked',
  },
  definition: { name: 'a definition', advice: 'open with one plain sentence that says what it is' },
  mechanism: { name: 'how it works', advice: 'walk through what happens, one step at a time' },
  example: { name: 'an example', advice: 'show the idea at work in one real case' },
  tradeOff: {
    name: 'a trade-off',
    advice: 'close with what it costs or when you would not use it',
  },
  approach: {
    name: 'your approach',
    advice: 'say how you will break the problem down before you use any numbers',
  },
  assumptions: {
    name: 'your assumptions',
    advice: 'state each figure you are assuming and why it is plausible',
  },
  calculation: { name: 'the calculation', advice: 'do the arithmetic aloud in round numbers' },
  conclusion: {
    name: 'a conclusion',
    advice: 'finish on one figure and check that it sounds sensible',
  },
  mainPoint: { name: 'your main point', advice: 'give the headline in your first sentence' },
  evidence: {
    name: 'evidence from your experience',
    advice: 'back up your point with one thing you have really done',
  },
  outlook: {
    name: 'a look ahead',
    advice: 'close by linking your answer to what you want to do next',
  },
};

export function createRelevanceTip({ content, subScores }: TipInput): string {
  const keyPointCount = content.keyPointCoverage.length;
  const missedPoints = content.keyPointCoverage.filter(({ isCovered }) => !isCovered);
  const [firstMissed] = missedPoints;
  if (firstMissed) {
    return missedPoints.length === 1
      ? `We didn't catch one of the ${keyPointCount} key points: “${firstMissed.keyPoint}”. Next time, give it a sentence or two of its own.`
      : `We didn't catch ${missedPoints.length === keyPointCount ? 'any' : missedPoints.length} of the ${keyPointCount} key points, such as “${firstMissed.keyPoint}”. Next time, use the preparation time to pick one concrete detail for each.`;
  }
  return subScores.relevance >= MIN_STRONG_SCORE
    ? `You covered all ${keyPointCount} key points. To make the answer stick, try ending on the one sentence you most want the interviewer to remember.`
    : `You touched on all ${keyPointCount} key points. Next time, go a level deeper on the most important one, and say how it answers the question.`;
}

export function createClarityTip({ content, subScores }: TipInput): string {
  const missedParts = content.structureCoverage
    .filter(({ isCovered }) => !isCovered)
    .map(({ part }) => STRUCTURE_ADVICE[part]);
  const [firstMissed] = missedParts;
  const minRepetitionShare = firstMissed
    ? MIN_DOMINANT_REPETITION_SHARE
    : MIN_NOTICEABLE_REPETITION_SHARE;
  if (content.repetitionShare >= minRepetitionShare) {
    return `About ${formatPercent(content.repetitionShare)} of your words repeated or restarted something you had already said. Next time, finish each sentence, even an imperfect one, then move on to a new point.`;
  }
  if (firstMissed) {
    return `We didn't catch ${formatAlternatives(missedParts.map(({ name }) => name))}. Next time, ${firstMissed.advice}.`;
  }
  if (content.onTopicShare < MIN_FOCUSED_SHARE) {
    return `About ${formatPercent(1 - content.onTopicShare)} of your answer seemed to drift from the question. Next time, choose your main points before you start, and drop any detail that doesn't support them.`;
  }
  const evidence = `We heard all ${content.structureCoverage.length} parts of a well-structured answer`;
  return subScores.clarity >= MIN_STRONG_SCORE
    ? `${evidence}. For extra polish, try a one-line preview at the start, so the listener knows where you are heading.`
    : `${evidence}. Next time, make each one easier to picture with a concrete detail, such as a name, a number or a date.`;
}
