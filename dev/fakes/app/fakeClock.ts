import type { Clock } from '@/dependencies/system';

export interface FakeClock extends Clock {
  /** Runs every timer that becomes due, in order. */
  advance(durationMs: number): void;
}

interface Timer {
  dueAtMs: number;
  callback(): void;
}

/** A clock that moves only in `advance`. */
export function createFakeClock(startMs: number): FakeClock {
  const timers = new Set<Timer>();
  let nowMs = startMs;

  function findDueTimer(endMs: number): Timer | undefined {
    return [...timers]
      .filter(timer => timer.dueAtMs <= endMs)
      .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }

  return {
    now: () => nowMs,
    setTimeout(callback, delayMs) {
      const timer = { dueAtMs: nowMs + Math.max(0, delayMs), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(durationMs) {
      const endMs = nowMs + durationMs;
      for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
        timers.delete(timer);
        nowMs = timer.dueAtMs;
        timer.callback();
      }
      nowMs = endMs;
    },
  };
}
