import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

const COLLECTION_NAMES = [
  'attempts',
  'feedback',
  'mockInterviews',
  'portfolios',
  'questions',
  'rateLimits',
  'reports',
  'resumes',
  'signInCodes',
  'tombstones',
  'users',
  'userStats',
] as const;

type Collections = Record<(typeof COLLECTION_NAMES)[number], CollectionReference>;

export function getCollections(firestore: Firestore): Collections {
  const entries = COLLECTION_NAMES.map(name => [name, firestore.collection(name)]);
  return Object.fromEntries(entries) as Collections;
}
