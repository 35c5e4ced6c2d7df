import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Attempt } from '@/domain/attempt';
import type { Feedback } from '@/domain/feedback';
import { fetchFeedback } from '@/services/feedbackService';
import type { UserContext } from '@/services/requests';

import { CACHED } from '../session/queryClient';
import { useSession } from '../session/useSession';

export const feedbackKeys = {
  getDetailKey: (attemptId: string): string[] => [CACHED, 'feedback', attemptId],
};

interface FeedbackOptions {
  queryKey: string[];
  queryFn(): Promise<Feedback | null>;
  staleTime: number;
}

function getFeedbackOptions(context: UserContext, attemptId: string): FeedbackOptions {
  return {
    queryKey: feedbackKeys.getDetailKey(attemptId),
    queryFn: () => fetchFeedback(context, attemptId),
    staleTime: Infinity,
  };
}

export function useFeedback(attemptId: string): UseQueryResult<Feedback | null> {
  return useQuery(getFeedbackOptions(useSession(), attemptId));
}

/** The feedback that has loaded so far for the scored attempts `attemptIds`. */
export function useLoadedFeedback(attemptIds: string[]): Feedback[] {
  const session = useSession();
  const queries = useQueries({
    queries: attemptIds.map(attemptId => getFeedbackOptions(session, attemptId)),
  });
  return queries.flatMap(query => query.data ?? []);
}

/** Stores the feedback of `attempts` for offline use, whether or not the user opens it. */
export function useCacheFeedback(attempts: Attempt[] | undefined): void {
  const session = useSession();
  useEffect(() => {
    attempts
      ?.filter(attempt => attempt.status === 'scored')
      .forEach(attempt =>
        session.queryClient.prefetchQuery(getFeedbackOptions(session, attempt.id)),
      );
  }, [attempts, session]);
}
