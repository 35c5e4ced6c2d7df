import { serverTimestamp } from 'firebase/firestore';

import { MAX_VIDEO_SECONDS } from '@/domain/limits';
import { getVideoKey } from '@/domain/mediaKeys';

import {
  buildAttempt,
  HIDDEN,
  PERSONAL_QUESTION_ID,
  PUBLISHED,
  SCORED,
} from '../support/backend/documents';
import { getAccess, OTHER_CLIENT_NAMES, setUpRules } from './clients';

const { clients, seedDocuments } = setUpRules();

function createAttempt(overrides = {}, clientName = 'alice', attemptId = 'a1') {
  const attempt = buildAttempt('alice', attemptId, { createdAt: serverTimestamp(), ...overrides });
  return getAccess(clients[clientName].doc(`attempts/${attemptId}`).set(attempt));
}

async function updateAttempt(storedFields, changes, clientName = 'alice') {
  await seedDocuments({ 'attempts/a1': buildAttempt('alice', 'a1', storedFields) });
  return getAccess(clients[clientName].doc('attempts/a1').update(changes));
}

describe('creating an attempt', () => {
  it.each([
    {},
    { mockInterviewId: 'not-created-yet' },
    { questionId: PERSONAL_QUESTION_ID },
    { practiceDate: '2028-02-29' },
    { practiceDate: '2030-09-08' },
    { durationSec: 0 },
    { durationSec: MAX_VIDEO_SECONDS + 0.5 },
  ])('is allowed to its owner with %j', async overrides => {
    expect(await createAttempt(overrides)).toBe('allowed');
  });

  it.each(OTHER_CLIENT_NAMES)('is denied to %s', async clientName => {
    expect(await createAttempt({}, clientName)).toBe('denied');
  });

  it.each([
    { status: 'uploading' },
    { status: 'scored' },
    { visibility: 'public' },
    { overall: 100 },
    { authorName: 'Someone Else' },
    { questionId: '../users/bob' },
    { mockInterviewId: 7 },
    { durationSec: -1 },
    { durationSec: Infinity },
    { practiceDate: 'today' },
    { practiceDate: '2030-02-30' },
    { createdAt: new Date(0) },
  ])('is denied with %p', async overrides => {
    expect(await createAttempt(overrides)).toBe('denied');
  });

  it("is denied with another user's video", async () => {
    expect(await createAttempt({ videoKey: getVideoKey('bob', 'a1') })).toBe('denied');
  });

  it('is denied with an id that is unsafe in a media key', async () => {
    expect(await createAttempt({}, 'alice', 'a?b')).toBe('denied');
  });
});

describe('updating an attempt', () => {
  it('lets the owner publish a scored attempt', async () => {
    expect(await updateAttempt(SCORED, { visibility: 'public' })).toBe('allowed');
  });

  it('lets the owner make a published attempt private', async () => {
    expect(await updateAttempt(PUBLISHED, { visibility: 'private' })).toBe('allowed');
  });

  it.each(OTHER_CLIENT_NAMES)('does not let %s change the visibility', async clientName => {
    expect(await updateAttempt(PUBLISHED, { visibility: 'private' }, clientName)).toBe('denied');
  });

  it.each(['recorded', 'uploading', 'analyzing', 'failed'])(
    'does not let the owner publish an attempt that is %s',
    async status => {
      expect(await updateAttempt({ status }, { visibility: 'public' })).toBe('denied');
    },
  );

  it('does not let the owner publish an answer to a personal question', async () => {
    const storedFields = { ...SCORED, questionId: PERSONAL_QUESTION_ID };
    expect(await updateAttempt(storedFields, { visibility: 'public' })).toBe('denied');
  });

  it.each(['public', 'private'])(
    'does not let the owner unhide an answer as %s',
    async visibility => {
      expect(await updateAttempt(HIDDEN, { visibility })).toBe('denied');
    },
  );

  it.each([
    { overall: 100 },
    { status: 'uploading' },
    { reportCount: 0 },
    { userId: 'bob' },
    { questionId: 'team-challenge' },
    { videoKey: getVideoKey('bob', 'b1') },
    { visibility: 'hidden' },
  ])('does not let the owner write %j', async changes => {
    expect(await updateAttempt(SCORED, { visibility: 'public', ...changes })).toBe('denied');
  });
});

describe('reading an attempt', () => {
  it.each([
    ['allowed', 'bob', PUBLISHED],
    ['denied', 'bob', HIDDEN],
    ['denied', 'bob', { status: 'failed', visibility: 'public' }],
    ['denied', 'signedOut', PUBLISHED],
    ['denied', 'unverifiedAlice', PUBLISHED],
    ['allowed', 'alice', HIDDEN],
  ])('is %s to %s with %j', async (expectedAccess, clientName, storedFields) => {
    await seedDocuments({ 'attempts/a1': buildAttempt('alice', 'a1', storedFields) });
    expect(await getAccess(clients[clientName].doc('attempts/a1').get())).toBe(expectedAccess);
  });
});
