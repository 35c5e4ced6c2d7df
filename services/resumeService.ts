import { collection, doc, query, serverTimestamp, setDoc, where } from 'firebase/firestore/lite';

import type { PickedDocument, ProgressListener } from '@/dependencies/storage';
import { MAX_FILE_NAME_LENGTH } from '@/domain/limits';
import { getResumeKey } from '@/domain/mediaKeys';
import { resumeSchema, type Resume } from '@/domain/resume';

import { callFunction, fetchDocuments, sendRequest, type UserContext } from './requests';
import { validateResumeFile } from './resumeFile';

/** Newest first. There are several only while a replacement is unfinished or has failed. */
export async function fetchResumes({ firebase, userId }: UserContext): Promise<Resume[]> {
  const resumes = await fetchDocuments(
    resumeSchema,
    query(collection(firebase.firestore, 'resumes'), where('userId', '==', userId)),
  );
  return resumes.sort((first, second) => second.uploadedAt - first.uploadedAt);
}

/** Uploads and parses `document`. The server removes the previous resume once this one parses. */
export async function uploadResume(
  { firebase, fileSystem, mediaStore, userId }: UserContext,
  document: PickedDocument,
  onProgress: ProgressListener,
): Promise<Pick<Resume, 'id' | 'status'>> {
  const file = await validateResumeFile(fileSystem, document);
  const reference = doc(collection(firebase.firestore, 'resumes'));
  const fileKey = getResumeKey(userId, reference.id);
  const fileName = (document.name || 'Resume').slice(0, MAX_FILE_NAME_LENGTH);

  await sendRequest(() =>
    setDoc(reference, {
      userId,
      fileKey,
      fileName,
      status: 'uploaded',
      uploadedAt: serverTimestamp(),
    }),
  );
  await mediaStore.put(fileKey, file, onProgress);
  const { status } = await callFunction(firebase.functions, 'parseResume', {
    resumeId: reference.id,
  });
  return { id: reference.id, status };
}

export async function deleteResume({ firebase }: UserContext, resumeId: string): Promise<void> {
  await callFunction(firebase.functions, 'deleteResume', { resumeId });
}
