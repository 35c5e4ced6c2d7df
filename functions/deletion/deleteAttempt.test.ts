import { getPosterKey, getUploadKey, getVideoKey } from '@/domain/mediaKeys';
import { getOutcome, setUpBackend } from '@/tests/support/backend';
import { QUESTION_ID } from '@/tests/support/backend/documents';

import { TOMBSTONE_LIFETIME_MS } from './handlers';

const backend = setUpBackend();
const { callAs, createScoredAttempt, functions, listDocumentIds, readData } = backend;
const OTHER_KEYS = [getVideoKey('alice', 'a10'), getPosterKey('alice', 'a10')];

const deleteAttempt = attemptId => callAs('alice', 'deleteAttempt', { attemptId });

beforeEach(async () => {
  await createScoredAttempt('alice', 'a1', { overall: 90, visibility: 'public' });
  await createScoredAttempt('alice', 'a10', { overall: 70, visibility: 'public' });
});

it('removes the attempt, its feedback and its files', async () => {
  await deleteAttempt('a1');
  expect(await listDocumentIds('attempts')).toEqual(['a10']);
  expect(await listDocumentIds('feedback')).toEqual(['a10']);
  expect(await backend.objectStore.listKeys('')).toEqual(OTHER_KEYS);
});

it('removes its portfolio item and renumbers the rest', async () => {
  await callAs('alice', 'setPortfolioItems', { attemptIds: ['a1', 'a10'] });
  await deleteAttempt('a1');
  expect((await readData('portfolios/alice')).items).toEqual([{ attemptId: 'a10', position: 0 }]);
});

it('removes the reports on it', async () => {
  await callAs('bob', 'reportAttempt', { attemptId: 'a1', reason: 'spam' });
  await callAs('bob', 'reportAttempt', { attemptId: 'a10', reason: 'spam' });
  await deleteAttempt('a1');
  expect(await listDocumentIds('reports')).toEqual(['a10:bob']);
});

it.each([
  ['a1', 'a10', 70],
  ['a10', 'a1', 90],
])(
  'after deleting %s, the statistics describe only %s',
  async (deletedId, attemptId, bestScore) => {
    await deleteAttempt(deletedId);
    expect(await readData('userStats/alice')).toMatchObject({
      bestScores: { [QUESTION_ID]: bestScore },
      recentResults: [{ attemptId }],
    });
  },
);

it('keeps only the practice date when no attempt remains', async () => {
  await deleteAttempt('a1');
  await deleteAttempt('a10');
  expect(await readData('userStats/alice')).toEqual({
    practiceDates: ['2030-03-04'],
    bestScores: {},
    recentResults: [],
  });
});

it('can be repeated', async () => {
  await deleteAttempt('a1');
  expect(await getOutcome(deleteAttempt('a1'))).toBe('ok');
});

it("refuses another user's attempt", async () => {
  expect(await getOutcome(callAs('bob', 'deleteAttempt', { attemptId: 'a1' }))).toBe('forbidden');
  expect(await listDocumentIds('tombstones')).toEqual([]);
});

describe('repeatPurges', () => {
  beforeEach(() => deleteAttempt('a1'));

  it('removes an upload that finished after the deletion', async () => {
    backend.objectStore.objects.set(getUploadKey('alice', 'a1'), 'late upload');
    await functions.repeatPurges.run();
    expect(await backend.objectStore.listKeys('')).toEqual(OTHER_KEYS);
  });

  it("spares another user's attempt that has the same id", async () => {
    await createScoredAttempt('bob', 'a1');
    const expectedDocuments = await backend.dumpDocuments();
    await functions.repeatPurges.run();
    expect(await backend.dumpDocuments()).toEqual(expectedDocuments);
  });

  it.each([
    [1, TOMBSTONE_LIFETIME_MS - 1],
    [0, TOMBSTONE_LIFETIME_MS],
  ])('leaves %i tombstones after %i ms', async (expectedCount, elapsedMs) => {
    backend.clock.advance(elapsedMs);
    await functions.repeatPurges.run();
    expect(await listDocumentIds('tombstones')).toHaveLength(expectedCount);
  });

  it('keeps the expired tombstone of a purge that fails, and finishes the others', async () => {
    await deleteAttempt('a10');
    backend.clock.advance(TOMBSTONE_LIFETIME_MS);
    jest.spyOn(backend.objectStore, 'listKeys').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await expect(functions.repeatPurges.run()).rejects.toThrow('ECONNREFUSED');
    expect(await listDocumentIds('tombstones')).toHaveLength(1);
  });
});
