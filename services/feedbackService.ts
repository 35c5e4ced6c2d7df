import { doc } from 'firebase/firestore/lite';

import { feedbackSchema, type Feedback } from '@/domain/feedback';

import { fetchDocument, type UserContext } from './requests';

export function fetchFeedback(
  { firebase }: UserContext,
  attemptId: string,
): Promise<Feedback | null> {
  return fetchDocument(feedbackSchema, doc(firebase.firestore, 'feedback', attemptId));
}
