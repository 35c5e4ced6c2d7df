import { useInfiniteQuery, useMutation, type QueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { planInterview, type InterviewPlanOptions } from '@/domain/interviewPlan';
import {
  findNextQuestionIndex,
  type InterviewProgress,
  type MockInterview,
} from '@/domain/mockInterview';
import {
  createMockInterviewId,
  deleteMockInterview,
  fetchMockInterviews,
  saveMockInterview,
} from '@/services/mockInterviewService';
import type { UserContext } from '@/services/requests';

import { PINNED } from '../session/queryClient';
import { useSession, type Session } from '../session/useSession';
import type { Mutation, PagedQuery } from './types';

const mockInterviewKeys = { list: [PINNED, 'mockInterviews'] };

export function useMockInterviews(): PagedQuery<MockInterview> {
  const session = useSession();
  return useInfiniteQuery({
    queryKey: mockInterviewKeys.list,
    queryFn: ({ pageParam }) => fetchMockInterviews(session, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.interviews),
  });
}

/** Interviews that the server does not have yet. */
export function useUnsentMockInterviews(): MockInterview[] {
  return useStore(
    useSession().interviewWrites.pendingWrites,
    useShallow(writes => Object.values(writes)),
  );
}

export async function writeMockInterview(
  context: UserContext,
  queryClient: QueryClient,
  interview: MockInterview,
): Promise<void> {
  await saveMockInterview(context, interview);
  await queryClient.invalidateQueries({ queryKey: mockInterviewKeys.list });
}

/** There is at most one. */
export function useUnfinishedInterview(): InterviewProgress | undefined {
  return useStore(useSession().unfinishedInterviews.records, records => Object.values(records)[0]);
}

export function useStartMockInterview(): Mutation<InterviewPlanOptions, MockInterview> {
  const session = useSession();
  return useMutation({
    async mutationFn(options) {
      const interview: MockInterview = {
        id: createMockInterviewId(session),
        userId: session.userId,
        careerTrack: options.careerTrack,
        questionIds: planInterview(options, Math.random).map(question => question.id),
        createdAt: session.clock.now(),
      };
      await session.unfinishedInterviews.put(interview.id, {
        interview,
        completedQuestionIds: [],
        retakenQuestionIds: [],
      });
      return interview;
    },
  });
}

/** The interview enters the history with its first completed question, and ends with its last. */
export async function completeInterviewQuestion(
  { interviewWrites, unfinishedInterviews }: Session,
  interviewId: string,
  questionId: string,
): Promise<void> {
  const progress = unfinishedInterviews.get(interviewId);
  if (!progress) {
    return;
  }
  if (progress.completedQuestionIds.length === 0) {
    await interviewWrites.enqueue(interviewId, progress.interview);
  }
  const nextProgress = {
    ...progress,
    completedQuestionIds: [...progress.completedQuestionIds, questionId],
  };
  if (findNextQuestionIndex(nextProgress) === -1) {
    await unfinishedInterviews.remove(interviewId);
  } else {
    await unfinishedInterviews.put(interviewId, nextProgress);
  }
}

export async function markQuestionRetaken(
  { unfinishedInterviews }: Session,
  interviewId: string,
  questionId: string,
): Promise<void> {
  const progress = unfinishedInterviews.get(interviewId);
  if (progress) {
    await unfinishedInterviews.put(interviewId, {
      ...progress,
      retakenQuestionIds: [...progress.retakenQuestionIds, questionId],
    });
  }
}

/** Takes a question id. */
export function useSkipInterviewQuestion(interviewId: string): Mutation<string> {
  const session = useSession();
  return useMutation({
    mutationFn: questionId => completeInterviewQuestion(session, interviewId, questionId),
  });
}

export function useEndMockInterview(interviewId: string): Mutation {
  const { unfinishedInterviews } = useSession();
  return useMutation({ mutationFn: () => unfinishedInterviews.remove(interviewId) });
}

export function useDeleteMockInterview(interviewId: string): Mutation {
  const session = useSession();
  return useMutation({
    mutationFn: () => deleteMockInterview(session, interviewId),
    onSuccess: () => session.queryClient.invalidateQueries({ queryKey: mockInterviewKeys.list }),
  });
}
