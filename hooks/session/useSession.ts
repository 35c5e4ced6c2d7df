import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import type { InterviewProgress, MockInterview } from '@/domain/mockInterview';
import type { PortfolioText } from '@/domain/portfolio';
import type { ProfileChanges } from '@/domain/user';
import type { RecordingStore } from '@/services/local/recordingStore';
import type { RecordStore } from '@/services/local/recordStore';
import type { UserContext } from '@/services/requests';
import type { UploadQueue } from '@/services/sync/uploadQueue';
import type { WriteQueue } from '@/services/sync/writeQueue';

/** Everything on the phone that belongs to the signed-in user. */
export interface Session extends UserContext {
  email: string;
  queryClient: QueryClient;
  recordings: RecordingStore;
  unfinishedInterviews: RecordStore<InterviewProgress>;
  uploadQueue: UploadQueue;
  profileWrites: WriteQueue<ProfileChanges>;
  portfolioWrites: WriteQueue<PortfolioText>;
  interviewWrites: WriteQueue<MockInterview>;
  /** Sends whatever is pending. */
  resumeSync(): void;
  /** Stops all background work and keeps the stored data. */
  close(): void;
  deleteLocalData(): Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionContext provider');
  }
  return session;
}
