import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/dependencies';
import type { Question } from '@/domain/question';
import { createRecording } from '@/hooks/queries/recordings';
import { useUser } from '@/hooks/queries/user';
import { useSession } from '@/hooks/session/useSession';

import { createRecorder, type Recorder } from './recorder';

/** Runs one take for as long as the component is mounted. */
export function useRecorder(question: Question, mockInterviewId: string | null): Recorder {
  const dependencies = useDependencies();
  const session = useSession();
  const { narrationOn, speechRate } = useUser();
  const [recorder] = useState(() =>
    createRecorder({
      ...dependencies,
      question,
      narrationOn,
      speechRate,
      recordings: session.recordings,
      createRecording: () => createRecording(session, question.id, mockInterviewId),
    }),
  );

  useEffect(() => dependencies.wakeLock.acquire(), [dependencies.wakeLock]);

  useEffect(() => {
    void recorder.start();
    // iOS is `inactive` under a permission prompt or Control Center, where the camera still runs.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        recorder.dispatch({ type: 'interrupted', failure: 'interrupted' });
      } else if (appState === 'active') {
        void recorder.recheckPermission();
      }
    });
    return () => {
      subscription.remove();
      recorder.dispose();
    };
  }, [recorder]);

  return recorder;
}
