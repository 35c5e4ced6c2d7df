import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';
import { CAREER_TRACKS } from './question';

export const MOCK_INTERVIEW_LENGTHS = [3, 5, 8] as const;

export const mockInterviewSchema = z.object({
  id: idSchema,
  userId: idSchema,
  careerTrack: z.enum(CAREER_TRACKS),
  questionIds: z.array(idSchema),
  /** The phone's time at the start, because an interview can start offline. */
  createdAt: timestampSchema,
});

export type MockInterview = z.infer<typeof mockInterviewSchema>;
export type MockInterviewLength = (typeof MOCK_INTERVIEW_LENGTHS)[number];

/** The phone's record of an unfinished interview. */
export interface InterviewProgress {
  interview: MockInterview;
  /** Questions that were answered or skipped. */
  completedQuestionIds: string[];
  retakenQuestionIds: string[];
}

/** Returns -1 once every question is completed. */
export function findNextQuestionIndex({
  interview,
  completedQuestionIds,
}: InterviewProgress): number {
  return interview.questionIds.findIndex(questionId => !completedQuestionIds.includes(questionId));
}
