import { getOutcome, repeatAction, setUpBackend } from '@/tests/support/backend';
import { PUBLISHED, SCORED } from '@/tests/support/backend/documents';

import { RATE_LIMITS } from '../rateLimits/rateLimits';

const { callAs, firestore, listDocumentIds, readData, uploadRecording } = setUpBackend();

function reportAs(userId, attemptId = 'a1') {
  return callAs(userId, 'reportAttempt', { attemptId, reason: 'spam' });
}

/** Resolves to the attempt's visibility after the reports. */
async function reportInSequence(userIds) {
  await repeatAction(userIds.length, index => reportAs(userIds[index]));
  return (await readData('attempts/a1')).visibility;
}

beforeEach(() => uploadRecording('alice', 'a1', PUBLISHED));

it('stores the report for a moderator', async () => {
  await reportAs('bob');
  expect(await readData('reports/a1:bob')).toEqual({
    attemptId: 'a1',
    authorId: 'alice',
    reporterId: 'bob',
    reason: 'spam',
    createdAt: expect.anything(),
  });
});

it('hides an answer at the third reporter', async () => {
  expect(await reportInSequence(['bob', 'carol'])).toBe('public');
  expect(await reportInSequence(['dave'])).toBe('hidden');
});

it('hides an answer after three concurrent reports', async () => {
  await Promise.all([reportAs('bob'), reportAs('carol'), reportAs('dave')]);
  expect(await readData('attempts/a1')).toMatchObject({ visibility: 'hidden' });
});

it('counts three reports from one person once', async () => {
  await Promise.all([reportAs('bob'), reportAs('bob'), reportAs('bob')]);
  expect(await readData('attempts/a1')).toMatchObject({ visibility: 'public', reportCount: 1 });
});

it('stops counting the report of a deleted account', async () => {
  await reportAs('bob');
  await callAs('bob', 'deleteAccount', {});
  expect(await reportInSequence(['carol', 'dave'])).toBe('public');
});

it('needs three new reporters after a moderator restores the answer', async () => {
  await reportInSequence(['bob', 'carol', 'dave']);
  await firestore.doc('attempts/a1').update({ visibility: 'public' });
  expect(await reportInSequence(['bob', 'carol', 'dave', 'erin', 'frank'])).toBe('public');
  expect(await reportInSequence(['grace'])).toBe('hidden');
});

it('accepts but does not count a report on an answer that is already hidden', async () => {
  await reportInSequence(['bob', 'carol', 'dave', 'erin']);
  expect(await listDocumentIds('reports')).toHaveLength(3);
});

it("refuses a report on one's own answer", async () => {
  expect(await getOutcome(reportAs('alice'))).toBe('forbidden');
});

it('does not distinguish a private answer from a missing one', async () => {
  await uploadRecording('alice', 'private', SCORED);
  expect(await getOutcome(reportAs('bob', 'private'))).toBe('notFound');
  expect(await getOutcome(reportAs('bob', 'missing'))).toBe('notFound');
});

it('is rate-limited', async () => {
  await repeatAction(RATE_LIMITS.reports.maxCount, async index => {
    await uploadRecording('alice', `other${index}`, PUBLISHED);
    await reportAs('bob', `other${index}`);
  });
  expect(await getOutcome(reportAs('bob'))).toBe('rateLimited');
});
