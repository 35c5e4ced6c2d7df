import type { Attempt } from '@/domain/attempt';
import { isPendingUpload, type Recording } from '@/domain/recording';

import { useRecordings } from './queries/recordings';

interface AttemptHistory {
  pendingUploads: Recording[];
  /** The given attempts, without those that `pendingUploads` already shows. */
  attempts: Attempt[] | undefined;
}

export function useAttemptHistory(serverAttempts: Attempt[] | undefined): AttemptHistory {
  const pendingUploads = useRecordings().filter(isPendingUpload);
  const pendingIds = new Set(pendingUploads.map(recording => recording.attemptId));
  return {
    pendingUploads,
    attempts: serverAttempts?.filter(attempt => !pendingIds.has(attempt.id)),
  };
}
