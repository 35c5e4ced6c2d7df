import { useMutation, type QueryClient } from '@tanstack/react-query';

import { isAnalysisRunning, type Attempt } from '@/domain/attempt';
import { hasAttemptDocument } from '@/domain/recording';
import { deleteAttempt, requestFeedback, setAttemptPublished } from '@/services/attemptService';

import { useSession } from '../session/useSession';
import { attemptKeys } from './attempts';
import { feedbackKeys } from './feedback';
import { portfolioKeys } from './portfolio';
import { discardRecording } from './recordings';
import type { Mutation } from './types';
import { userKeys } from './user';

/** Caches a change that the server confirmed, and refreshes everything derived from attempts. */
export function applyAttemptChange(
  queryClient: QueryClient,
  attemptId: string,
  attempt: Attempt | null,
): void {
  const detailKey = attemptKeys.getDetailKey(attemptId);
  const cachedAttempt = queryClient.getQueryData<Attempt | null>(detailKey);
  // A read in flight may be older than this change.
  void queryClient.cancelQueries({ queryKey: detailKey });
  queryClient.setQueryData(detailKey, attempt);

  const isStageChange =
    attempt && cachedAttempt && isAnalysisRunning(attempt) && isAnalysisRunning(cachedAttempt);
  if (isStageChange) {
    return;
  }
  const staleKeys = [attemptKeys.recent, attemptKeys.lists];
  if (!attempt) {
    queryClient.setQueryData(feedbackKeys.getDetailKey(attemptId), null);
    staleKeys.push(userKeys.stats, portfolioKeys.detail);
  } else if (attempt.status === 'scored') {
    staleKeys.push(userKeys.stats);
  }
  staleKeys.forEach(queryKey => void queryClient.invalidateQueries({ queryKey }));
}

export function useRetryAnalysis(): Mutation<Attempt> {
  const session = useSession();
  return useMutation({
    async mutationFn(attempt) {
      if (session.recordings.get(attempt.id)) {
        await session.uploadQueue.resubmit(attempt.id, attempt.analysisRunId);
      } else {
        await requestFeedback(session, attempt.id);
        await session.queryClient.invalidateQueries({
          queryKey: attemptKeys.getDetailKey(attempt.id),
        });
      }
    },
  });
}

export function useSetPublished(attempt: Attempt): Mutation<boolean> {
  const session = useSession();
  return useMutation({
    mutationFn: isPublished => setAttemptPublished(session, attempt.id, isPublished),
    onSuccess(_, isPublished) {
      const visibility = isPublished ? 'public' : 'private';
      applyAttemptChange(session.queryClient, attempt.id, { ...attempt, visibility });
    },
    // The write can have arrived although its response did not.
    onError: () =>
      void session.queryClient.invalidateQueries({
        queryKey: attemptKeys.getDetailKey(attempt.id),
      }),
  });
}

/** Takes an attempt id. Needs the network unless the recording never left the phone. */
export function useDeleteAttempt(): Mutation<string> {
  const session = useSession();
  return useMutation({
    async mutationFn(attemptId) {
      const recording = session.recordings.get(attemptId);
      if (!recording || hasAttemptDocument(recording)) {
        await deleteAttempt(session, attemptId);
        applyAttemptChange(session.queryClient, attemptId, null);
      }
      if (recording) {
        await discardRecording(session, recording);
      }
    },
  });
}
