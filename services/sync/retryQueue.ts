import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/dependencies/system';
import { MINUTE_MS, SECOND_MS } from '@/domain/limits';

import { toServiceError, type ErrorReason, type ServiceError } from '../serviceError';

const FIRST_RETRY_DELAY_MS = 3 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

interface RetryQueueOptions {
  clock: Clock;
  /** In processing order. */
  getPendingIds(): string[];
  /** On success, `id` must no longer be pending, or it is processed again. */
  processItem(id: string): Promise<void>;
}

/** Processes items one at a time while online, and retries each failure with backoff, forever. */
export interface RetryQueue {
  /** Why each item that is waiting for a retry failed. */
  failureReasons: StoreApi<Record<string, ErrorReason | undefined>>;
  /** Processes `id` without waiting for its retry timer. */
  runItem(id: string): void;
  /** Processes every pending item now, except those that wait for a rate limit. */
  resume(): void;
  stop(): void;
}

export function createRetryQueue({
  clock,
  getPendingIds,
  processItem,
}: RetryQueueOptions): RetryQueue {
  const failureReasons = createStore<Record<string, ErrorReason | undefined>>(() => ({}));
  const retries = new Map<string, { failureCount: number; cancelTimer(): void }>();
  let isProcessing = false;
  let isStopped = false;

  function findNextId(): string | undefined {
    const canProcess = !isStopped && onlineManager.isOnline();
    return canProcess ? getPendingIds().find(id => !failureReasons.getState()[id]) : undefined;
  }

  function scheduleRetry(id: string, { reason, retryAfterSec = 0 }: ServiceError): void {
    const failureCount = (retries.get(id)?.failureCount ?? 0) + 1;
    const backoffMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
    const delayMs = Math.max(backoffMs, retryAfterSec * SECOND_MS);
    retries.set(id, { failureCount, cancelTimer: clock.setTimeout(() => runItem(id), delayMs) });
    failureReasons.setState({ [id]: reason });
  }

  async function processPendingItems(): Promise<void> {
    if (isProcessing) {
      return;
    }
    isProcessing = true;
    for (let id = findNextId(); id !== undefined; id = findNextId()) {
      try {
        await processItem(id);
        retries.delete(id);
      } catch (error) {
        if (!isStopped) {
          scheduleRetry(id, toServiceError(error));
        }
      }
    }
    isProcessing = false;
  }

  function runItem(id: string): void {
    retries.get(id)?.cancelTimer();
    failureReasons.setState({ [id]: undefined });
    void processPendingItems();
  }

  return {
    failureReasons,
    runItem,
    resume() {
      getPendingIds()
        .filter(id => failureReasons.getState()[id] !== 'rateLimited')
        .forEach(runItem);
    },
    stop() {
      isStopped = true;
      retries.forEach(retry => retry.cancelTimer());
    },
  };
}
