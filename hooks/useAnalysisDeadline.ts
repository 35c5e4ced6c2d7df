import { useEffect, useState } from 'react';

import { useDependencies } from '@/dependencies';
import { applyAnalysisDeadline, isAnalysisRunning, type Attempt } from '@/domain/attempt';

/** Returns `attempt`, as failed from the moment that its analysis deadline passes. */
export function useAnalysisDeadline(attempt: Attempt): Attempt {
  const { clock } = useDependencies();
  const [passedDeadlineMs, setPassedDeadlineMs] = useState(0);
  const deadlineMs = isAnalysisRunning(attempt) ? attempt.analysisDeadline : null;

  useEffect(() => {
    if (deadlineMs === null) {
      return undefined;
    }
    return clock.setTimeout(() => setPassedDeadlineMs(deadlineMs), deadlineMs - clock.now());
  }, [clock, deadlineMs]);

  return applyAnalysisDeadline(attempt, Math.max(clock.now(), passedDeadlineMs));
}
