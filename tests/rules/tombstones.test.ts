import { serverTimestamp } from 'firebase/firestore';

import { writeTombstone } from '@/functions/deletion/tombstones';

import {
  buildAttempt,
  buildMockInterview,
  buildResume,
  buildUser,
} from '../support/backend/documents';
import { getAccess, setUpRules } from './clients';

const { clients, firestore } = setUpRules();

const NEW_DOCUMENTS = {
  'users/alice': buildUser('alice', { createdAt: serverTimestamp() }),
  'attempts/a1': buildAttempt('alice', 'a1', { createdAt: serverTimestamp() }),
  'resumes/r1': buildResume('alice', 'r1', { uploadedAt: serverTimestamp() }),
  'portfolios/alice': { userId: 'alice', title: '', intro: '' },
  'mockInterviews/m1': buildMockInterview('alice'),
};

async function createAfterTombstone(path, userId, kind, targetId) {
  await writeTombstone({ firestore, clock: Date, userId }, kind, targetId);
  return getAccess(clients.alice.doc(path).set(NEW_DOCUMENTS[path]));
}

describe.each([
  ['attempts/a1', 'attempt', 'a1'],
  ['resumes/r1', 'resume', 'r1'],
  ...Object.keys(NEW_DOCUMENTS).map(path => [path, 'account', 'alice']),
])('creating %s after a tombstone of kind %s', (path, kind, targetId) => {
  it('is denied to the user of the tombstone', async () => {
    expect(await createAfterTombstone(path, 'alice', kind, targetId)).toBe('denied');
  });

  it("is allowed if the tombstone is another user's", async () => {
    expect(await createAfterTombstone(path, 'bob', kind, targetId)).toBe('allowed');
  });
});
