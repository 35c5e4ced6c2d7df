import { getResumeKey } from '@/domain/mediaKeys';

import type { UserContext } from '../callables/context';
import { getCollections } from '../database/collections';
import { deleteDocuments } from '../database/queries';
import { queryResumeQuestions } from '../questions/questions';

export async function purgeResume(context: UserContext, resumeId: string): Promise<void> {
  const { firestore, objectStore, userId } = context;
  const snapshot = await getCollections(firestore).resumes.doc(resumeId).get();
  // The resume goes first, because `generateQuestions` cannot add questions without it.
  if (snapshot.get('userId') === userId) {
    await snapshot.ref.delete();
  }
  await deleteDocuments(queryResumeQuestions(context, resumeId));
  await objectStore.deleteObject(getResumeKey(userId, resumeId));
}
