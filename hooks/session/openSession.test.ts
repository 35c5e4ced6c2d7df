import { onlineManager } from '@tanstack/react-query';

import { createFakeClock } from '@/dev/fakes/app/fakeClock';
import { createMemoryKeyValueStore } from '@/dev/fakes/app/memoryKeyValueStore';
import storageFormat1 from '@/tests/fixtures/phoneStorage/format1.json';
import { flushPromises } from '@/tests/support/app/promises';

import { feedbackKeys } from '../queries/feedback';
import { userKeys } from '../queries/user';
import { openSession } from './openSession';

const LONG_FEEDBACK = { transcript: 'word '.repeat(2000) };

let keyValueStore, session;

async function restartSession(userId = 'ada') {
  session?.close();
  const fileSystem = { getDocumentPath: String, deleteFile: async () => {} };
  session = await openSession(
    { clock: createFakeClock(0), fileSystem, keyValueStore },
    { userId, email: '' },
  );
}

function readStoredQuery(queryKey) {
  return session.queryClient.fetchQuery({ queryKey, queryFn: async () => null });
}

beforeEach(async () => {
  onlineManager.setOnline(false);
  keyValueStore = createMemoryKeyValueStore();
  for (const [key, value] of Object.entries(storageFormat1)) {
    await keyValueStore.setItem(key, JSON.stringify(value));
  }
  await restartSession();
});

afterEach(() => session.close());

test('data stored in format 1 opens whole', async () => {
  expect(session.recordings.getAll()).toEqual([storageFormat1['ada/recordings/attempt1']]);
  expect(session.unfinishedInterviews.get('interview1').completedQuestionIds).toEqual([
    'tell-me-about-yourself',
  ]);
  expect(session.interviewWrites.pendingWrites.getState().interview1.careerTrack).toBe('data');
  expect(session.profileWrites.pendingWrites.getState()).toEqual({ ada: { speechRate: 1.2 } });
  expect(session.portfolioWrites.pendingWrites.getState()).toEqual({
    ada: { title: 'Analyst answers', intro: '' },
  });
  expect(await readStoredQuery(userKeys.profile)).toMatchObject({ displayName: 'Ada Park' });
});

test("another account's session sees none of the stored data", async () => {
  await restartSession('noor');

  expect(session.recordings.getAll()).toEqual([]);
  expect(await readStoredQuery(userKeys.profile)).toBeNull();
});

test('a response that arrives after the local data was deleted is not stored', async () => {
  await session.deleteLocalData();

  session.queryClient.setQueryData(userKeys.profile, { displayName: 'Ada Park' });
  await flushPromises();

  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

describe('after feedback for 1,000 attempts has been cached in a 6 MB store', () => {
  beforeEach(async () => {
    for (let index = 0; index < 1000; index += 1) {
      session.queryClient.setQueryData(feedbackKeys.getDetailKey(`attempt${index}`), LONG_FEEDBACK);
      await flushPromises();
    }
  });

  test('the latest feedback is available after a restart', async () => {
    await restartSession();

    expect(await readStoredQuery(feedbackKeys.getDetailKey('attempt999'))).toEqual(LONG_FEEDBACK);
  });

  test('old and new recordings are stored', async () => {
    await session.recordings.put('attempt2', { attemptId: 'attempt2', state: 'recorded' });

    await restartSession();

    expect(session.recordings.getAll()).toHaveLength(2);
  });
});
