import type { FeedbackContent, TimelineEvent, TimeSpan } from '@/domain/feedback';
import type { Question } from '@/domain/question';
import {
  computeEyeContactScore,
  computeFillerScore,
  computeOverallScore,
  computePaceScore,
  computeRatePerMinute,
  type SubScores,
} from '@/domain/scores';

import type { Analysis } from './analyzer';
import { createTips } from './tips/createTips';
import { findWarnings } from './tips/findWarnings';
import { maskProfanity } from './transcript';

const MAX_FILLER_EXAMPLE_COUNT = 5;
const TIME_DECIMAL_COUNT = 2;

function roundTimeSpan({ startSec, endSec }: TimeSpan): TimeSpan {
  return {
    startSec: Number(startSec.toFixed(TIME_DECIMAL_COUNT)),
    endSec: Number(endSec.toFixed(TIME_DECIMAL_COUNT)),
  };
}

function listTimelineEvents({ speech, gaze }: Analysis): TimelineEvent[] {
  const events: TimelineEvent[] = [
    ...speech.fillers,
    ...speech.longPauses.map(span => ({ ...span, type: 'longPause' as const })),
    ...gaze.aversions.map(span => ({ ...span, type: 'gazeAversion' as const })),
  ];
  return events
    .map(event => ({ type: event.type, ...roundTimeSpan(event) }))
    .sort((a, b) => a.startSec - b.startSec);
}

/** The distinct fillers, most frequent first. */
function listFillerExamples({ speech }: Analysis): string[] {
  const texts = speech.fillers.map(filler => filler.text);
  const countUses = (text: string): number => texts.filter(other => other === text).length;
  return [...new Set(texts)]
    .sort((a, b) => countUses(b) - countUses(a))
    .slice(0, MAX_FILLER_EXAMPLE_COUNT);
}

/** Applies the score formulas to the result of any `Analyzer`. */
export function createFeedback(
  analysis: Analysis,
  question: Question,
  durationSec: number,
): FeedbackContent {
  const { speech, content, gaze } = analysis;
  // Pace is scored from the rounded rate, which is the one that the user sees.
  const wpm = Math.round(computeRatePerMinute(speech.wordCount, speech.speakingSec));
  const subScores: SubScores = {
    clarity: content.clarity,
    confidence: analysis.confidence,
    fillerWords: computeFillerScore(speech.fillers.length, speech.speakingSec),
    eyeContact: computeEyeContactScore(gaze.eyeContactFrameCount, gaze.sampledFrameCount),
    pace: computePaceScore(wpm),
    relevance: content.relevance,
  };
  const tipInput = { question, durationSec, subScores, wpm, speech, content, gaze };
  const words = speech.words.map((word, index) => ({
    text: maskProfanity(word.text, speech.words[index + 1]?.text),
    ...roundTimeSpan(word),
  }));

  return {
    overall: computeOverallScore(subScores),
    ...subScores,
    fillerCount: speech.fillers.length,
    fillerExamples: listFillerExamples(analysis),
    wpm,
    transcript: words.map(word => word.text).join(' '),
    tips: createTips(tipInput),
    model: analysis.modelName,
    words,
    timelineEvents: listTimelineEvents(analysis),
    keyPointCoverage: content.keyPointCoverage,
    structureCoverage: content.structureCoverage,
    warnings: findWarnings(tipInput),
    measurements: {
      speakingSec: speech.speakingSec,
      wordCount: speech.wordCount,
      pauseShare: speech.pauseShare,
      pitchVariationSemitones: speech.pitchVariationSemitones,
      onTopicShare: content.onTopicShare,
      sampledFrameCount: gaze.sampledFrameCount,
      faceFrameCount: gaze.faceFrameCount,
      eyeContactFrameCount: gaze.eyeContactFrameCount,
    },
  };
}
