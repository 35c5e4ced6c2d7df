import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isAnalysisRunning, type Attempt } from '@/domain/attempt';
import { SECOND_MS } from '@/domain/limits';
import type { AttemptCursor, AttemptPage } from '@/services/attemptPages';
import {
  fetchAttempt,
  fetchOwnAttempts,
  fetchPreviousAttempt,
  type AttemptFilter,
} from '@/services/attemptService';
import { fetchMockInterviewAttempts } from '@/services/mockInterviewService';

import { CACHED, PINNED } from '../session/queryClient';
import { useSession } from '../session/useSession';
import type { PagedQuery } from './types';

/** Covers attempts from another phone, which have no listener, and a listener that has failed. */
const ANALYSIS_POLL_INTERVAL_MS = 10 * SECOND_MS;

export const attemptKeys = {
  recent: [PINNED, 'recentAttempts'],
  lists: [CACHED, 'attemptLists'],
  getDetailKey: (attemptId: string): string[] => [CACHED, 'attempt', attemptId],
};

export const attemptPagingOptions = {
  initialPageParam: null as AttemptCursor | null,
  getNextPageParam: (page: AttemptPage): AttemptCursor | null => page.nextCursor,
  select: (data: InfiniteData<AttemptPage>): Attempt[] => data.pages.flatMap(page => page.attempts),
  // A list that stayed in memory would fetch all of its loaded pages again when it reopens.
  gcTime: 0,
};

/** `data` is null if the attempt does not exist on the server. */
export function useAttempt(attemptId: string): UseQueryResult<Attempt | null> {
  const session = useSession();
  return useQuery({
    queryKey: attemptKeys.getDetailKey(attemptId),
    queryFn: () => fetchAttempt(session, attemptId),
    refetchInterval: ({ state }) =>
      state.data?.status === 'scored' || state.data?.status === 'failed'
        ? false
        : ANALYSIS_POLL_INTERVAL_MS,
  });
}

/** The first page of the history. */
export function useRecentAttempts(): UseQueryResult<Attempt[]> {
  const session = useSession();
  return useQuery({
    queryKey: attemptKeys.recent,
    async queryFn() {
      const { attempts } = await fetchOwnAttempts(session, {}, null);
      // Lets each attempt open offline. An entry that exists can be newer than this page.
      for (const attempt of attempts) {
        session.queryClient.setQueryData<Attempt | null>(
          attemptKeys.getDetailKey(attempt.id),
          cachedAttempt => (cachedAttempt === undefined ? attempt : undefined),
        );
      }
      return attempts;
    },
  });
}

export function useOwnAttempts(filter: AttemptFilter): PagedQuery<Attempt> {
  const session = useSession();
  return useInfiniteQuery({
    ...attemptPagingOptions,
    queryKey: [...attemptKeys.lists, 'own', filter],
    queryFn: ({ pageParam }) => fetchOwnAttempts(session, filter, pageParam),
  });
}

export function usePreviousAttempt(attempt: Attempt): UseQueryResult<Attempt | null> {
  const session = useSession();
  return useQuery({
    queryKey: [...attemptKeys.lists, 'previous', attempt.id],
    queryFn: () => fetchPreviousAttempt(session, attempt),
  });
}

export function useMockInterviewAttempts(mockInterviewId: string): UseQueryResult<Attempt[]> {
  const session = useSession();
  return useQuery({
    queryKey: [...attemptKeys.lists, 'mockInterview', mockInterviewId],
    queryFn: () => fetchMockInterviewAttempts(session, mockInterviewId),
    refetchInterval: ({ state }) =>
      state.data?.some(isAnalysisRunning) ? ANALYSIS_POLL_INTERVAL_MS : false,
  });
}
