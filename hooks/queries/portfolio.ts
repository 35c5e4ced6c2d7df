import {
  useIsMutating,
  useMutation,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getPortfolioAttemptIds, type Portfolio, type PortfolioText } from '@/domain/portfolio';
import {
  createShare,
  fetchPortfolio,
  revokeShare,
  savePortfolioText,
  setPortfolioItems,
} from '@/services/portfolioService';
import type { UserContext } from '@/services/requests';

import { PINNED } from '../session/queryClient';
import { useSession } from '../session/useSession';
import type { Mutation } from './types';

export const portfolioKeys = { detail: [PINNED, 'portfolio'] };

function refreshPortfolio(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: portfolioKeys.detail });
}

/** The portfolio with its unsent text applied. */
export function usePortfolio(): UseQueryResult<Portfolio> {
  const session = useSession();
  const pendingText = useStore(
    session.portfolioWrites.pendingWrites,
    writes => writes[session.userId],
  );
  return useQuery({
    queryKey: portfolioKeys.detail,
    queryFn: () => fetchPortfolio(session),
    select: portfolio => ({ ...portfolio, ...pendingText }),
  });
}

/** Succeeds offline: the edit is queued. */
export function useUpdatePortfolioText(): Mutation<PortfolioText> {
  const { portfolioWrites, userId } = useSession();
  return useMutation({ mutationFn: text => portfolioWrites.enqueue(userId, text) });
}

export async function writePortfolioText(
  context: UserContext,
  queryClient: QueryClient,
  text: PortfolioText,
): Promise<void> {
  await savePortfolioText(context, text);
  await refreshPortfolio(queryClient);
  queryClient.setQueryData<Portfolio>(
    portfolioKeys.detail,
    portfolio => portfolio && { ...portfolio, ...text },
  );
}

type ItemsEdit = (attemptIds: string[]) => string[];

/** Applies the edit to the server's current list, so that a stale cache drops no item. */
export function useEditPortfolioItems(): Mutation<ItemsEdit> {
  const session = useSession();
  return useMutation({
    mutationKey: portfolioKeys.detail,
    async mutationFn(editItems) {
      const portfolio = await fetchPortfolio(session);
      await setPortfolioItems(session, [...new Set(editItems(getPortfolioAttemptIds(portfolio)))]);
    },
    onSettled: () => refreshPortfolio(session.queryClient),
  });
}

export function useIsEditingPortfolioItems(): boolean {
  return useIsMutating({ mutationKey: portfolioKeys.detail }) > 0;
}

/** Gets the link, creating it if needed, and passes it to `handleUrl`. */
export function useShareLink(handleUrl: (url: string) => Promise<unknown>): Mutation {
  const session = useSession();
  return useMutation({
    async mutationFn() {
      const url = await createShare(session).finally(() => refreshPortfolio(session.queryClient));
      await handleUrl(url);
    },
  });
}

export function useRevokeShare(): Mutation {
  const session = useSession();
  return useMutation({
    mutationFn: () => revokeShare(session),
    onSettled: () => refreshPortfolio(session.queryClient),
  });
}
