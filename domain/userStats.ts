import { z } from 'zod';

import { idSchema, localDateSchema } from './primitives';
import { CATEGORIES } from './question';
import { scoreSchema, subScoresSchema } from './scores';

const attemptResultSchema = subScoresSchema.extend({
  attemptId: idSchema,
  questionId: idSchema,
  category: z.enum(CATEGORIES),
  practiceDate: localDateSchema,
  overall: scoreSchema,
  wpm: z.number(),
  fillersPerMinute: z.number(),
});

/** One document that summarizes a user's scored attempts, so that no screen reads them all. */
export const userStatsSchema = z.object({
  /** Distinct dates, ascending. Deleting an attempt does not remove its date. */
  practiceDates: z.array(localDateSchema),
  /** The best overall score by question id. */
  bestScores: z.record(z.string(), scoreSchema),
  /** The last `MAX_RECENT_RESULT_COUNT` results, oldest first. */
  recentResults: z.array(attemptResultSchema),
});

export type UserStats = z.infer<typeof userStatsSchema>;
export type AttemptResult = z.infer<typeof attemptResultSchema>;

export const EMPTY_USER_STATS: UserStats = { practiceDates: [], bestScores: {}, recentResults: [] };
