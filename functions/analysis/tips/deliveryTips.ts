import { formatDuration } from '@/domain/duration';
import { computeRatePerMinute, MAX_IDEAL_WPM, MIN_IDEAL_WPM } from '@/domain/scores';

import { computeConfidenceScore } from '../confidence';
import { IMPERSONAL_ANSWER_TYPES } from '../content/types';
import { findLongestSpan, formatCount, formatPercent, measureSpanSec } from './phrasing';
import type { TipInput } from './types';

/** A component of confidence that lost fewer points needs no correction. */
const MIN_CONFIDENCE_GAIN = 6;
const MIN_STRONG_EYE_CONTACT_SCORE = 85;

function createPauseTip({ speech }: TipInput): string {
  const longestPause = findLongestSpan(speech.longPauses);
  if (!longestPause) {
    return `Your delivery came in stops and starts, with ${formatPercent(speech.pauseShare)} of the time spent in pauses. Next time, think of the whole sentence first, then say it in one breath.`;
  }
  const others =
    speech.longPauses.length > 1 ? `, the longest of ${speech.longPauses.length} long pauses` : '';
  return `You paused for ${formatCount(measureSpanSec(longestPause), 'second')} at ${formatDuration(longestPause.startSec)}${others}. Next time, fix three keywords in your mind before you start, so you always know what comes next.`;
}

function createExpressivenessTip({ speech }: TipInput): string {
  return `Your voice stayed fairly level, with its pitch moving by about ${formatCount(Math.max(1, speech.pitchVariationSemitones), 'semitone')}. Next time, lean on the most important word in each sentence, as you would when telling a friend.`;
}

function createOwnershipTip({ question }: TipInput): string {
  return IMPERSONAL_ANSWER_TYPES.includes(question.answerType)
    ? 'Some of your wording sounded unsure. Next time, state what you do know as plain fact, and mention any doubt once, at the end.'
    : "We didn't catch much about your own actions or views. Next time, speak in the first person and say plainly what you did, decided or would choose.";
}

/** Addresses the component of confidence that lost the most points. */
export function createConfidenceTip(input: TipInput): string {
  const { content, speech } = input;
  const minImprovedScore = computeConfidenceScore(speech, content) + MIN_CONFIDENCE_GAIN;
  const [largestGain] = [
    {
      score: computeConfidenceScore({ ...speech, fluency: 1 }, content),
      createTip: createPauseTip,
    },
    {
      score: computeConfidenceScore({ ...speech, expressiveness: 1 }, content),
      createTip: createExpressivenessTip,
    },
    { score: computeConfidenceScore(speech, { ownership: 1 }), createTip: createOwnershipTip },
  ]
    .filter(({ score }) => score >= minImprovedScore)
    .sort((left, right) => right.score - left.score);
  if (largestGain) {
    return largestGain.createTip(input);
  }
  return speech.longPauses.length > 0
    ? createPauseTip(input)
    : `You sounded steady for all ${formatCount(speech.speakingSec, 'second')}. To stretch yourself, try skipping the preparation time, as a real interview gives you very little.`;
}

export function createFillerTip({ speech }: TipInput): string {
  const [firstFiller] = speech.fillers;
  if (!firstFiller) {
    return `We heard no filler words in ${formatCount(speech.speakingSec, 'second')} of speaking. Try a harder question next, and keep that habit when you have to think on your feet.`;
  }
  if (speech.fillers.length === 1) {
    return `We heard just one filler word, at ${formatDuration(firstFiller.startSec)}. Next time you feel one coming, take a silent breath instead.`;
  }
  const rate = computeRatePerMinute(speech.fillers.length, speech.speakingSec);
  const rateText = rate < 1 ? 'fewer than one' : `about ${Math.round(rate)}`;
  return `We heard ${speech.fillers.length} filler words, ${rateText} a minute, starting at ${formatDuration(firstFiller.startSec)}. Next time you need a moment, close your lips and breathe: a short silence sounds more assured.`;
}

export function createPaceTip({ wpm }: TipInput): string {
  const roundedWpm = Math.round(wpm);
  const evidence = `You spoke at ${formatCount(wpm, 'word')} a minute`;
  const idealRange = `the ${MIN_IDEAL_WPM} to ${MAX_IDEAL_WPM} that is easiest to follow`;
  if (roundedWpm > MAX_IDEAL_WPM) {
    return `${evidence}, faster than ${idealRange}. Next time, take a breath at the end of each sentence and let the point land.`;
  }
  if (roundedWpm < MIN_IDEAL_WPM) {
    return `${evidence}, slower than ${idealRange}. Next time, run through your points aloud once first, then tell them at the speed of a conversation.`;
  }
  return `${evidence}, within ${idealRange}. Keep that pace, and try slowing down for your most important sentence.`;
}

export function createEyeContactTip({ gaze, subScores }: TipInput): string {
  const evidence = `You held eye contact for ${subScores.eyeContact}% of the recording`;
  if (subScores.eyeContact >= MIN_STRONG_EYE_CONTACT_SCORE) {
    return `${evidence}, which comes across as engaged. Keep it up, and try adding a smile as you begin and finish.`;
  }
  const longestAversion = findLongestSpan(gaze.aversions);
  const detail = longestAversion
    ? ` and looked away for ${formatCount(measureSpanSec(longestAversion), 'second')} at ${formatDuration(longestAversion.startSec)}`
    : '';
  return `${evidence}${detail}. Next time, put your notes aside, raise the phone to eye level and look at the camera as you make each point.`;
}
