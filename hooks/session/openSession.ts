import type { Dependencies } from '@/dependencies';
import type { InterviewProgress, MockInterview } from '@/domain/mockInterview';
import type { PortfolioText } from '@/domain/portfolio';
import type { ProfileChanges } from '@/domain/user';
import type { Account } from '@/services/authService';
import { openRecordingStore } from '@/services/local/recordingStore';
import { openRecordStore } from '@/services/local/recordStore';
import { createUserStorage, scopeStorage } from '@/services/local/scopedStorage';
import { createAnalysisWatcher } from '@/services/sync/analysisWatcher';
import { createUploadQueue } from '@/services/sync/uploadQueue';
import { openWriteQueue } from '@/services/sync/writeQueue';

import { applyAttemptChange } from '../queries/attemptMutations';
import { attemptKeys } from '../queries/attempts';
import { writeMockInterview } from '../queries/mockInterviews';
import { writePortfolioText } from '../queries/portfolio';
import { writeProfileChanges } from '../queries/user';
import { openPersistentQueryClient } from './queryClient';
import type { Session } from './useSession';

/** Reads only the phone's storage, so it works offline. */
export async function openSession(
  dependencies: Dependencies,
  { userId, email }: Account,
): Promise<Session> {
  const { clock, fileSystem, firebase, keyValueStore, mediaStore, wakeLock } = dependencies;
  const context = { clock, fileSystem, firebase, mediaStore, userId };
  const storage = createUserStorage(keyValueStore, userId);
  const queryClient = await openPersistentQueryClient(storage);

  const [recordings, unfinishedInterviews, profileWrites, portfolioWrites, interviewWrites] =
    await Promise.all([
      openRecordingStore(scopeStorage(storage, 'recordings/'), fileSystem),
      openRecordStore<InterviewProgress>(scopeStorage(storage, 'unfinishedInterviews/')),
      openWriteQueue<ProfileChanges>(scopeStorage(storage, 'profileWrites/'), clock, changes =>
        writeProfileChanges(context, queryClient, changes),
      ),
      openWriteQueue<PortfolioText>(scopeStorage(storage, 'portfolioWrites/'), clock, text =>
        writePortfolioText(context, queryClient, text),
      ),
      openWriteQueue<MockInterview>(scopeStorage(storage, 'interviewWrites/'), clock, interview =>
        writeMockInterview(context, queryClient, interview),
      ),
    ]);
  const uploadQueue = createUploadQueue(context, {
    recordings,
    wakeLock,
    onRequested: attemptId =>
      queryClient.invalidateQueries({ queryKey: attemptKeys.getDetailKey(attemptId) }),
  });
  const analysisWatcher = createAnalysisWatcher(context, recordings, (attemptId, attempt) =>
    applyAttemptChange(queryClient, attemptId, attempt),
  );
  const workers = [analysisWatcher, profileWrites, portfolioWrites, interviewWrites, uploadQueue];

  function stopWorkers(): void {
    workers.forEach(worker => worker.stop());
  }

  return {
    ...context,
    email,
    queryClient,
    recordings,
    unfinishedInterviews,
    uploadQueue,
    profileWrites,
    portfolioWrites,
    interviewWrites,
    resumeSync: () => workers.forEach(worker => worker.resume()),
    close() {
      stopWorkers();
      queryClient.clear();
    },
    async deleteLocalData() {
      await Promise.all(recordings.getAll().map(({ attemptId }) => recordings.remove(attemptId)));
      stopWorkers();
      await storage.destroy();
    },
  };
}
