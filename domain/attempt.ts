import { z } from 'zod';

import { idSchema, localDateSchema, timestampSchema } from './primitives';
import { scoreSchema } from './scores';

export const ANALYSIS_STAGES = ['preparing', 'transcribing', 'scoring'] as const;

export const attemptSchema = z.object({
  id: idSchema,
  userId: idSchema,
  questionId: idSchema,
  mockInterviewId: idSchema.nullable(),
  videoKey: z.string(),
  durationSec: z.number().nonnegative(),
  status: z.enum(['recorded', 'uploading', 'analyzing', 'scored', 'failed']),
  visibility: z.enum(['private', 'public', 'hidden']),
  practiceDate: localDateSchema,
  createdAt: timestampSchema,

  // Only the server writes the remaining fields, so a new attempt lacks them.
  analysisRunId: z.string().nullable().default(null),
  analysisDeadline: timestampSchema.nullable().default(null),
  analysisStage: z.enum(ANALYSIS_STAGES).nullable().default(null),
  failureReason: z
    .enum(['tooShort', 'noSpeech', 'invalidMedia', 'questionRemoved', 'timeout', 'internal'])
    .nullable()
    .default(null),
  overall: scoreSchema.nullable().default(null),
  authorName: z.string().nullable().default(null),
  reportCount: z.int().default(0),
});

export type Attempt = z.infer<typeof attemptSchema>;
export type AttemptStatus = Attempt['status'];
export type AnalysisStage = (typeof ANALYSIS_STAGES)[number];
export type FailureReason = NonNullable<Attempt['failureReason']>;

export function isAnalysisRunning(attempt: Attempt): boolean {
  return attempt.status === 'uploading' || attempt.status === 'analyzing';
}

/** Returns `attempt` as failed with `timeout` if its analysis is past `analysisDeadline`. */
export function applyAnalysisDeadline(attempt: Attempt, nowMs: number): Attempt {
  const isExpired =
    isAnalysisRunning(attempt) &&
    attempt.analysisDeadline !== null &&
    nowMs >= attempt.analysisDeadline;
  return isExpired ? { ...attempt, status: 'failed', failureReason: 'timeout' } : attempt;
}

/** Whether analyzing the same recording again can give a different result. */
export function isRetryableFailure(failureReason: FailureReason): boolean {
  return failureReason === 'timeout' || failureReason === 'internal';
}
