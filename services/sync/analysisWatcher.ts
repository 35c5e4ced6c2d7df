import type { Unsubscribe } from '@/dependencies/system';
import type { Attempt } from '@/domain/attempt';
import { hasAttemptDocument } from '@/domain/recording';

import { subscribeToAttempt } from '../attemptService';
import type { RecordingStore } from '../local/recordingStore';
import type { UserContext } from '../requests';

export type AttemptListener = (attemptId: string, attempt: Attempt | null) => void;

export interface AnalysisWatcher {
  /** Subscribes to each attempt that has no subscription, such as one that ended in an error. */
  resume(): void;
  stop(): void;
}

/** Follows the attempt of each recording, and deletes the recording once it is scored. */
export function createAnalysisWatcher(
  context: UserContext,
  recordings: RecordingStore,
  onAttemptChange: AttemptListener,
): AnalysisWatcher {
  const subscriptions = new Map<string, Unsubscribe>();

  function handleChange(attemptId: string, attempt: Attempt | null): void {
    onAttemptChange(attemptId, attempt);
    const isDeletedByOwner = !attempt && recordings.get(attemptId)?.state === 'submitted';
    if (attempt?.status === 'scored' || isDeletedByOwner) {
      // After a failure the record stays, so the next launch repeats the removal.
      recordings.remove(attemptId).catch(console.warn);
    }
  }

  function updateSubscriptions(): void {
    const attemptIds = recordings
      .getAll()
      .filter(hasAttemptDocument)
      .map(recording => recording.attemptId);
    for (const [attemptId, unsubscribe] of subscriptions) {
      if (!attemptIds.includes(attemptId)) {
        unsubscribe();
        subscriptions.delete(attemptId);
      }
    }
    for (const attemptId of attemptIds.filter(id => !subscriptions.has(id))) {
      const unsubscribe = subscribeToAttempt(context, attemptId, {
        onChange: attempt => handleChange(attemptId, attempt),
        onError: () => subscriptions.delete(attemptId),
      });
      subscriptions.set(attemptId, unsubscribe);
    }
  }

  const unsubscribeFromRecordings = recordings.records.subscribe(updateSubscriptions);

  return {
    resume: updateSubscriptions,
    stop() {
      unsubscribeFromRecordings();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
