import { formatDuration } from '@/domain/duration';
import type { FeedbackWarning } from '@/domain/feedback';
import type { AnswerType } from '@/domain/question';

import { formatCount } from './phrasing';
import type { TipInput } from './types';

const SUGGESTED_ANSWER_SHARE = 0.5;

const EXPANSION_ADVICE: Record<AnswerType, string> = {
  story: 'take one real occasion and tell it from start to finish',
  scenario: 'talk through what you would do one step at a time',
  explanation: 'explain it as you would to a new colleague',
  estimate: 'think aloud, so that every step of your working is heard',
  motivation: 'back up each thing you say with a real example',
};

function createOffTopicTip({ question }: TipInput): string {
  return `This sounded off-topic: we didn't catch an answer to the question that was asked. Next time, answer it directly in your own words, starting with this point: “${question.keyPoints[0]}”.`;
}

function createVeryShortTip({ question, speech }: TipInput): string {
  const suggestedSec = SUGGESTED_ANSWER_SHARE * question.maxAnswerSeconds;
  return `Your answer was very short: ${formatCount(speech.wordCount, 'word')} in ${formatCount(speech.speakingSec, 'second')}, with ${formatDuration(question.maxAnswerSeconds)} available. Next time, talk for at least ${formatCount(suggestedSec, 'second')}, and ${EXPANSION_ADVICE[question.answerType]}.`;
}

function createNoisyAudioTip(): string {
  return "Background noise made your words hard to pick out, so these scores may undersell your answer. Next time, find a quiet room, switch off fans or music, and keep the microphone uncovered and within arm's reach.";
}

function createFaceNotVisibleTip({ durationSec, gaze }: TipInput): string {
  const evidence =
    gaze.faceFrameCount === 0
      ? "We couldn't see your face in this recording"
      : `We could see your face for only ${Math.ceil((durationSec * gaze.faceFrameCount) / gaze.sampledFrameCount)} of ${formatCount(durationSec, 'second')}`;
  return `${evidence}. Next time, prop your phone at eye level with your head and shoulders in the frame, and sit with the light in front of you rather than behind.`;
}

export const WARNING_TIPS: Record<FeedbackWarning, (input: TipInput) => string> = {
  offTopic: createOffTopicTip,
  veryShort: createVeryShortTip,
  noisyAudio: createNoisyAudioTip,
  faceNotVisible: createFaceNotVisibleTip,
};
