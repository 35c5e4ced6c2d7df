import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState, type RefObject } from 'react';

import type { VideoPlayerHandle } from '@/dependencies/media';
import type { Attempt } from '@/domain/attempt';

import { useRequestVideoUrl } from './queries/media';

/** The one player of a screen. */
export interface AttemptPlayback {
  /** The video that is loading or playing, or that failed last. */
  videoKey: string | undefined;
  /** Present while the player is mounted. */
  url: string | undefined;
  startSec: number;
  isLoading: boolean;
  requestError: Error | null;
  hasPlayerError: boolean;
  playerRef: RefObject<VideoPlayerHandle | null>;
  playAttempt(attempt: Attempt, positionSec: number): void;
  stopPlayback(): void;
  handlePlayerError(): void;
}

/** On iOS a mounted player silences a recording, so playback ends when the screen loses focus. */
export function useAttemptPlayback(): AttemptPlayback {
  const isFocused = useIsFocused();
  const {
    data: url,
    variables: videoKey,
    error,
    isPending,
    mutate: requestUrl,
    reset,
  } = useRequestVideoUrl();
  const [startSec, setStartSec] = useState(0);
  const [hasPlayerError, setHasPlayerError] = useState(false);
  const playerRef = useRef<VideoPlayerHandle>(null);

  useFocusEffect(useCallback(() => reset, [reset]));

  const playAttempt = useCallback(
    (attempt: Attempt, positionSec: number) => {
      if (playerRef.current && attempt.videoKey === videoKey) {
        playerRef.current.playFrom(positionSec);
        return;
      }
      setStartSec(positionSec);
      setHasPlayerError(false);
      requestUrl(attempt.videoKey);
    },
    [requestUrl, videoKey],
  );

  return {
    videoKey,
    url: isFocused && !hasPlayerError ? url : undefined,
    startSec,
    isLoading: isPending,
    requestError: error,
    hasPlayerError,
    playerRef,
    playAttempt,
    stopPlayback: reset,
    handlePlayerError: () => setHasPlayerError(true),
  };
}
