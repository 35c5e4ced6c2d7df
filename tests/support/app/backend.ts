import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST } from '@/dev/environment';
import { createSampleHistory } from '@/dev/sampleData';
import { getPosterKey, getVideoKey } from '@/domain/mediaKeys';
import { getStillPath, SHORT_ANSWER_PATH } from '@/tests/fixtures/media';

export const ports = getPorts(Number(process.env.PORT_OFFSET));
export const objectStoreDirectory = process.env.OBJECT_STORE_DIRECTORY;
export const PASSWORD = 'correct horse';

/** The emulators treat this token as the project's administrator. */
const ADMIN_TOKEN = 'owner';
const MAX_BATCH_SIZE = 500;

const firestore = getFirestore(initializeApp({ projectId: DEV_PROJECT_ID }, 'admin'));
connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, { mockUserToken: ADMIN_TOKEN });

export async function writeDocuments(documentsByPath) {
  const entries = Object.entries(documentsByPath);
  while (entries.length > 0) {
    const batch = writeBatch(firestore);
    entries
      .splice(0, MAX_BATCH_SIZE)
      .forEach(([path, data]) => batch.set(doc(firestore, path), data, { merge: true }));
    await batch.commit();
  }
}

export async function readDocument(path) {
  return (await getDoc(doc(firestore, path))).data();
}

export async function findDocuments(collectionName, field, value) {
  const snapshot = await getDocs(
    query(collection(firestore, collectionName), where(field, '==', value)),
  );
  return snapshot.docs.map(document => ({ ...document.data(), id: document.id }));
}

export function createEmail() {
  return `${randomUUID()}@rehearsa.test`;
}

/** An account that has finished Onboarding. */
export async function createAccount(profile = {}) {
  const email = createEmail();
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/projects/${DEV_PROJECT_ID}/accounts`,
    {
      method: 'POST',
      headers: { Authorization: `Bearer ${ADMIN_TOKEN}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, password: PASSWORD, emailVerified: true }),
    },
  );
  const { localId: userId } = await response.json();
  await writeDocuments({
    [`users/${userId}`]: {
      authId: userId,
      displayName: 'Ada Park',
      targetRole: null,
      narrationOn: false,
      speechRate: 1,
      blockedUserIds: [],
      hasAcceptedGuidelines: false,
      createdAt: new Date(),
      ...profile,
    },
  });
  return { email, userId };
}

/** Resolves to the ids of the scored attempts, oldest first. */
export async function seedAnswers({ userId }, answers) {
  await writeDocuments(createSampleHistory(userId, answers, Date.now()));
  return answers.map((_, index) => `${userId}-${index}`);
}

export async function seedAnswersWithMedia(account, answers) {
  const attemptIds = await seedAnswers(account, answers);
  for (const attemptId of attemptIds) {
    cpSync(SHORT_ANSWER_PATH, join(objectStoreDirectory, getVideoKey(account.userId, attemptId)));
    cpSync(
      getStillPath('lens'),
      join(objectStoreDirectory, getPosterKey(account.userId, attemptId)),
    );
  }
  return attemptIds;
}

export async function countFeedbackRequests({ userId }) {
  return (await readDocument(`rateLimits/feedbackRequests:${userId}`))?.eventTimes.length ?? 0;
}
