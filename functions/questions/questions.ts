import type { Firestore, Query } from 'firebase-admin/firestore';

import type { Attempt } from '@/domain/attempt';
import { isPersonalQuestionId, type Question, questionSchema } from '@/domain/question';
import { findLibraryQuestion } from '@/domain/questions';

import type { UserContext } from '../callables/context';
import { getCollections } from '../database/collections';
import { readDocument } from '../database/documents';

/** Resolves to null if the question was removed, or is another user's personal question. */
export async function findAttemptQuestion(
  firestore: Firestore,
  { questionId, userId }: Attempt,
): Promise<Question | null> {
  if (!isPersonalQuestionId(questionId)) {
    return findLibraryQuestion(questionId) ?? null;
  }
  const reference = getCollections(firestore).questions.doc(questionId);
  const question = await readDocument(questionSchema, reference);
  return question?.ownerId === userId ? question : null;
}

export function queryResumeQuestions({ firestore, userId }: UserContext, resumeId: string): Query {
  const { questions } = getCollections(firestore);
  return questions.where('ownerId', '==', userId).where('sourceResumeId', '==', resumeId);
}
