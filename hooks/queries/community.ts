import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Attempt } from '@/domain/attempt';
import type { CallableRequest } from '@/domain/callables';
import type { AttemptOrder } from '@/services/attemptPages';
import { fetchAuthorName, fetchFeedPage, reportAttempt } from '@/services/communityService';

import { useSession } from '../session/useSession';
import { attemptPagingOptions } from './attempts';
import type { Mutation, PagedQuery } from './types';

/** Other people's answers are never stored on the phone. */
export function useFeed(questionId: string, order: AttemptOrder): PagedQuery<Attempt> {
  const session = useSession();
  return useInfiniteQuery({
    ...attemptPagingOptions,
    queryKey: ['feed', questionId, order],
    queryFn: ({ pageParam }) => fetchFeedPage(session, questionId, order, pageParam),
  });
}

export function useAuthorName(authorId: string): UseQueryResult<string | null> {
  const session = useSession();
  return useQuery({
    queryKey: ['authorName', authorId],
    queryFn: () => fetchAuthorName(session, authorId),
  });
}

export function useReportAttempt(): Mutation<CallableRequest<'reportAttempt'>> {
  const session = useSession();
  return useMutation({ mutationFn: report => reportAttempt(session, report) });
}
