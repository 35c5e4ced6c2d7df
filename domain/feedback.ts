import { z } from 'zod';

import { idSchema } from './primitives';
import type { AnswerType } from './question';
import { scoreSchema, subScoresSchema } from './scores';

/** The parts that a well-structured answer of each type has, in speaking order. */
export const STRUCTURE_PARTS = {
  story: ['situation', 'task', 'action', 'result'],
  scenario: ['assessment', 'steps', 'reasoning', 'followUp'],
  explanation: ['definition', 'mechanism', 'example', 'tradeOff'],
  estimate: ['approach', 'assumptions', 'calculation', 'conclusion'],
  motivation: ['mainPoint', 'evidence', 'outlook'],
} as const satisfies Record<AnswerType, readonly string[]>;

export type StructurePart = (typeof STRUCTURE_PARTS)[AnswerType][number];

const timeSpanSchema = z.object({ startSec: z.number(), endSec: z.number() });

const wordSchema = timeSpanSchema.extend({ text: z.string() });

const timelineEventSchema = timeSpanSchema.extend({
  type: z.enum(['filledPause', 'fillerPhrase', 'longPause', 'gazeAversion']),
});

/** The figures behind the sub-scores. Each share is between 0 and 1. */
const measurementsSchema = z.object({
  speakingSec: z.number(),
  wordCount: z.int(),
  pauseShare: z.number(),
  pitchVariationSemitones: z.number(),
  onTopicShare: z.number(),
  sampledFrameCount: z.int(),
  faceFrameCount: z.int(),
  eyeContactFrameCount: z.int(),
});

export const feedbackSchema = subScoresSchema.extend({
  attemptId: idSchema,
  userId: idSchema,
  overall: scoreSchema,
  fillerCount: z.int().nonnegative(),
  fillerExamples: z.array(z.string()),
  wpm: z.number().nonnegative(),
  transcript: z.string(),
  tips: z.array(z.string()).length(3),
  model: z.string(),
  words: z.array(wordSchema),
  timelineEvents: z.array(timelineEventSchema),
  keyPointCoverage: z.array(z.object({ keyPoint: z.string(), isCovered: z.boolean() })),
  structureCoverage: z.array(
    z.object({ part: z.enum(Object.values(STRUCTURE_PARTS).flat()), isCovered: z.boolean() }),
  ),
  /** Conditions that qualify the overall score, most important first. */
  warnings: z.array(z.enum(['offTopic', 'veryShort', 'noisyAudio', 'faceNotVisible'])),
  measurements: measurementsSchema,
});

export type Feedback = z.infer<typeof feedbackSchema>;
/** Feedback as the analysis produces it, before it is stored for an attempt. */
export type FeedbackContent = Omit<Feedback, 'attemptId' | 'userId'>;
export type FeedbackWarning = Feedback['warnings'][number];
export type TimeSpan = z.infer<typeof timeSpanSchema>;
export type Word = z.infer<typeof wordSchema>;
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

export function countCovered(items: readonly { isCovered: boolean }[]): {
  covered: number;
  total: number;
} {
  return { covered: items.filter(item => item.isCovered).length, total: items.length };
}
