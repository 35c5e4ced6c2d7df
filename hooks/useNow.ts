import { useEffect, useState } from 'react';

import { useDependencies } from '@/dependencies';
import { getLocalDate } from '@/domain/calendar';
import { MINUTE_MS } from '@/domain/limits';

/** The current time, updated at each multiple of `intervalMs` before or after `alignToMs`. */
export function useNow(intervalMs: number, alignToMs = 0): number {
  const { clock } = useDependencies();
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    let cancelTimer: () => void;
    function updateTime(): void {
      const currentMs = clock.now();
      const nextTickMs =
        alignToMs + (Math.floor((currentMs - alignToMs) / intervalMs) + 1) * intervalMs;
      setNowMs(currentMs);
      cancelTimer = clock.setTimeout(updateTime, nextTickMs - currentMs);
    }
    updateTime();
    return () => cancelTimer();
  }, [clock, intervalMs, alignToMs]);

  return nowMs;
}

export function useToday(): string {
  return getLocalDate(useNow(MINUTE_MS));
}
