import { z } from 'zod';

import { idSchema } from './primitives';

export const LIBRARY_CATEGORIES = ['Behavioral', 'Technical', 'Situational', 'CultureFit'] as const;
export const CATEGORIES = [...LIBRARY_CATEGORIES, 'Personal'] as const;
export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export const ANSWER_TYPES = ['story', 'scenario', 'explanation', 'estimate', 'motivation'] as const;
export const CAREER_TRACKS = [
  'general',
  'student',
  'software',
  'data',
  'product',
  'consulting',
  'finance',
  'careerChange',
  'leadership',
] as const;

export type Category = (typeof CATEGORIES)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];
export type AnswerType = (typeof ANSWER_TYPES)[number];
export type CareerTrack = (typeof CAREER_TRACKS)[number];

export const questionSchema = z.object({
  id: idSchema,
  text: z.string().min(10).max(300),
  category: z.enum(CATEGORIES),
  difficulty: z.enum(DIFFICULTIES),
  prepSeconds: z.int().min(0).max(120),
  maxAnswerSeconds: z.int().min(30).max(300),
  ownerId: idSchema.nullable(),
  sourceResumeId: idSchema.nullable(),
  careerTracks: z.array(z.enum(CAREER_TRACKS)).min(1),
  answerType: z.enum(ANSWER_TYPES),
  keyPoints: z.array(z.string().min(1)).min(3).max(5),
});

export type Question = z.infer<typeof questionSchema>;

/** Starts the id of every question generated from a resume. The security rules rely on it. */
export const PERSONAL_QUESTION_ID_PREFIX = 'personal_';

export function isPersonalQuestionId(questionId: string): boolean {
  return questionId.startsWith(PERSONAL_QUESTION_ID_PREFIX);
}
