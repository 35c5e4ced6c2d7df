import { getResumeKey } from '@/domain/mediaKeys';
import { getOutcome, setUpBackend } from '@/tests/support/backend';
import {
  buildMockInterview,
  buildPersonalQuestion,
  buildResume,
  buildUser,
} from '@/tests/support/backend/documents';
import { scoreAnyRecording } from '@/tests/support/backend/fakes';

import { getCollections } from '../database/collections';
import { WRITE_BATCH_SIZE } from '../database/queries';
import { requestCode } from '../signIn/requestCode';
import { computeHmac } from '../signIn/signInCodes';
import { TOMBSTONE_LIFETIME_MS } from './handlers';

const backend = setUpBackend();
const { callAs, functions } = backend;
const TOMBSTONE_PATH = 'tombstones/account:alice:alice';

const getEmail = userId => `${userId}@rehearsa.test`;
const sendCode = userId =>
  requestCode({ ...backend, ipAddress: '192.0.2.1' }, { email: getEmail(userId) });

async function seedAccount(userId, blockedUserIds) {
  const resumeId = `${userId}-resume`;
  await backend.auth.createUser({ uid: userId, email: getEmail(userId) });
  await backend.seedDocuments({
    [`users/${userId}`]: buildUser(userId, { blockedUserIds }),
    [`resumes/${resumeId}`]: buildResume(userId, resumeId),
    [`questions/personal_${userId}`]: buildPersonalQuestion(userId, resumeId),
    [`mockInterviews/${userId}-interview`]: buildMockInterview(userId),
  });
  backend.objectStore.objects.set(getResumeKey(userId, resumeId), 'resume');
  await backend.createScoredAttempt(userId, `${userId}-attempt`, { visibility: 'public' });
  await callAs(userId, 'setPortfolioItems', { attemptIds: [`${userId}-attempt`] });
  await callAs(userId, 'createShare');
  await sendCode(userId);
}

/** Every account, document and object that mentions the user's id or the HMAC of the address. */
async function scanForUser(userId) {
  const pattern = new RegExp(`${userId}|${computeHmac(backend.settings, getEmail(userId))}`);
  const documents = await backend.dumpDocuments();
  const { users } = await backend.auth.listUsers();
  const names = [
    ...users.map(user => user.email),
    ...Object.keys(documents),
    ...backend.objectStore.objects.keys(),
  ];
  return names.filter(name => pattern.test(`${name} ${documents[name]}`));
}

beforeEach(async () => {
  await seedAccount('alice', ['carol']);
  await seedAccount('bob', ['alice', 'carol']);
  await callAs('alice', 'reportAttempt', { attemptId: 'bob-attempt', reason: 'spam' });
  await callAs('bob', 'reportAttempt', { attemptId: 'alice-attempt', reason: 'spam' });
});

it('leaves only the tombstone of a user who had data in every collection', async () => {
  const prefixesBefore = [...(await scanForUser('alice')), TOMBSTONE_PATH].map(
    name => name.split('/')[0],
  );
  expect(prefixesBefore).toEqual(
    expect.arrayContaining(Object.keys(getCollections(backend.firestore))),
  );

  await callAs('alice', 'deleteAccount');
  expect(await scanForUser('alice')).toEqual([TOMBSTONE_PATH]);
});

it('leaves nothing once the tombstones have expired', async () => {
  await callAs('alice', 'deleteResume', { resumeId: 'alice-resume' });
  await callAs('alice', 'deleteAccount');
  backend.clock.advance(TOMBSTONE_LIFETIME_MS);
  await functions.repeatPurges.run();
  expect(await scanForUser('alice')).toEqual([]);
});

it("keeps other users' data", async () => {
  const expectedNames = (await scanForUser('bob')).filter(name => !name.startsWith('reports/'));
  await callAs('alice', 'deleteAccount');
  expect(await scanForUser('bob')).toEqual(expectedNames);
  expect(await backend.readData('users/bob')).toMatchObject({ blockedUserIds: ['carol'] });
});

it('deletes more attempts than fit in one batch', async () => {
  await Promise.all(
    Array.from({ length: WRITE_BATCH_SIZE + 1 }, (_, index) =>
      backend.uploadRecording('alice', `a${index}`),
    ),
  );
  await callAs('alice', 'deleteAccount');
  expect(await scanForUser('alice')).toEqual([TOMBSTONE_PATH]);
});

it.each([
  ['auth', 'getUser'],
  ['firestore', 'batch'],
  ['objectStore', 'deleteObject'],
])('finishes a deletion that %s.%s interrupted', async (serviceName, methodName) => {
  jest.spyOn(backend[serviceName], methodName).mockImplementationOnce(() => {
    throw new Error('ECONNRESET');
  });
  expect(await getOutcome(callAs('alice', 'deleteAccount'))).toBe('unavailable');
  await functions.repeatPurges.run();
  expect(await scanForUser('alice')).toEqual([TOMBSTONE_PATH]);
});

it('leaves nothing of an analysis that was running', async () => {
  backend.processRecording.mockImplementationOnce(async request => {
    await callAs('alice', 'deleteAccount');
    return scoreAnyRecording(request);
  });
  await backend.uploadRecording('alice', 'running');
  const deliverEvent = await backend.startRun('alice', 'running');
  await deliverEvent();
  expect(await scanForUser('alice')).toEqual([TOMBSTONE_PATH]);
});

it('removes what arrives after the first purge', async () => {
  await callAs('alice', 'deleteAccount');
  await backend.uploadRecording('alice', 'late');
  await functions.repeatPurges.run();
  expect(await scanForUser('alice')).toEqual([TOMBSTONE_PATH]);
});

it('keeps a code that was requested for the address after the deletion', async () => {
  await callAs('alice', 'deleteAccount');
  await sendCode('alice');
  await functions.repeatPurges.run();
  expect(await scanForUser('alice')).toContainEqual(expect.stringMatching(/^signInCodes/));
});
