import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { getLocalDate } from '@/domain/calendar';
import type { Recording } from '@/domain/recording';
import { createAttemptId } from '@/services/attemptService';
import type { ErrorReason } from '@/services/serviceError';

import { useSession, type Session } from '../session/useSession';
import { useIsOnline } from '../useIsOnline';
import { completeInterviewQuestion, markQuestionRetaken } from './mockInterviews';
import type { Mutation } from './types';

/** The record of a recording that starts now. */
export function createRecording(
  session: Session,
  questionId: string,
  mockInterviewId: string | null,
): Recording {
  const attemptId = createAttemptId(session);
  const recordedAt = session.clock.now();
  return {
    attemptId,
    questionId,
    mockInterviewId,
    fileName: `${attemptId}.mp4`,
    durationSec: 0,
    recordedAt,
    practiceDate: getLocalDate(recordedAt),
    state: 'capturing',
    failedRunId: null,
  };
}

export function useRecording(attemptId: string): Recording | undefined {
  return useStore(useSession().recordings.records, records => records[attemptId]);
}

/** Newest first. */
export function useRecordings(): Recording[] {
  return useStore(
    useSession().recordings.records,
    useShallow(records =>
      Object.values(records).sort((first, second) => second.recordedAt - first.recordedAt),
    ),
  );
}

export interface UploadStatus {
  progress: number;
  /** Why the upload is waiting, or undefined while it runs. */
  waitReason: ErrorReason | undefined;
}

export function useUploadStatus(attemptId: string): UploadStatus {
  const { uploadQueue } = useSession();
  const isOnline = useIsOnline();
  const progress = useStore(uploadQueue.progress, shares => shares[attemptId] ?? 0);
  const failureReason = useStore(uploadQueue.failureReasons, reasons => reasons[attemptId]);
  return { progress, waitReason: isOnline ? failureReason : 'offline' };
}

/** Queues the upload and the feedback request, or retries them now. Succeeds offline. */
export function useSendRecording(): Mutation<Recording> {
  const session = useSession();
  return useMutation({
    async mutationFn({ attemptId, mockInterviewId, questionId }) {
      if (mockInterviewId) {
        await completeInterviewQuestion(session, mockInterviewId, questionId);
      }
      await session.uploadQueue.enqueue(attemptId);
    },
  });
}

/** Deletes the recording from the phone. In a mock interview, this uses the question's retake. */
export async function discardRecording(
  session: Session,
  { attemptId, mockInterviewId, questionId }: Recording,
): Promise<void> {
  if (mockInterviewId) {
    await markQuestionRetaken(session, mockInterviewId, questionId);
  }
  await session.recordings.remove(attemptId);
}

export function useDiscardRecording(): Mutation<Recording> {
  const session = useSession();
  return useMutation({ mutationFn: recording => discardRecording(session, recording) });
}
