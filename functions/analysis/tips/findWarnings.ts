import type { FeedbackWarning } from '@/domain/feedback';

import type { TipInput } from './types';

const MIN_FULL_ANSWER_SEC = 20;
/** Lowers `MIN_FULL_ANSWER_SEC` for questions with a short `maxAnswerSeconds`. */
const MIN_FULL_ANSWER_SHARE = 1 / 3;
/** Catches a few words that long silences spread over enough `speakingSec`. */
const MIN_WORDS_PER_SEC = 1.25;
const MIN_FACE_SHARE = 0.5;

function isVeryShort({ question, speech }: TipInput): boolean {
  const minSec = Math.min(MIN_FULL_ANSWER_SEC, MIN_FULL_ANSWER_SHARE * question.maxAnswerSeconds);
  const hasFewWords = !speech.isNoisy && speech.wordCount < MIN_WORDS_PER_SEC * minSec;
  return speech.speakingSec < minSec || hasFewWords;
}

/** Returns the conditions that qualify the overall score, most important first. */
export function findWarnings(input: TipInput): FeedbackWarning[] {
  const { content, gaze, speech } = input;
  const conditions: [FeedbackWarning, boolean][] = [
    // The transcript of noisy audio is no evidence of the topic.
    ['offTopic', content.isOffTopic && !speech.isNoisy],
    ['veryShort', isVeryShort(input)],
    ['noisyAudio', speech.isNoisy],
    [
      'faceNotVisible',
      gaze.faceFrameCount === 0 || gaze.faceFrameCount < MIN_FACE_SHARE * gaze.sampledFrameCount,
    ],
  ];
  return conditions.filter(([, isPresent]) => isPresent).map(([warning]) => warning);
}
