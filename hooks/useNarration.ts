import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDependencies } from '@/dependencies';

import { useUser } from './queries/user';

interface Narration {
  isSpeaking: boolean;
  hasFailed: boolean;
  toggleSpeech(): void;
}

/** Speaks `text` on request at the user's speech rate, and stops when the screen loses focus. */
export function useNarration(text: string): Narration {
  const { narrator } = useDependencies();
  const { speechRate } = useUser();
  const { isPending, isError, mutate, reset } = useMutation({
    mutationFn: () => narrator.speak(text, speechRate),
  });

  const stopSpeech = useCallback(() => {
    narrator.stop();
    reset();
  }, [narrator, reset]);
  useFocusEffect(useCallback(() => stopSpeech, [stopSpeech]));

  return {
    isSpeaking: isPending,
    hasFailed: isError,
    toggleSpeech: isPending ? stopSpeech : mutate,
  };
}
