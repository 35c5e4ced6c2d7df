import { collection, orderBy, query, where } from 'firebase/firestore/lite';

import { questionSchema, type Question } from '@/domain/question';

import { callFunction, fetchDocuments, type UserContext } from './requests';

export function fetchPersonalQuestions({ firebase, userId }: UserContext): Promise<Question[]> {
  return fetchDocuments(
    questionSchema,
    query(
      collection(firebase.firestore, 'questions'),
      where('ownerId', '==', userId),
      orderBy('position'),
    ),
  );
}

/** Resolves to the number of new questions. */
export async function generateQuestions(
  { firebase }: UserContext,
  resumeId: string,
): Promise<number> {
  const { questionIds } = await callFunction(firebase.functions, 'generateQuestions', { resumeId });
  return questionIds.length;
}
