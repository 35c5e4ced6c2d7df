import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MEDIA_URL_LIFETIME_MS } from '@/domain/limits';
import type { Recording } from '@/domain/recording';

import { useSession } from '../session/useSession';
import type { Mutation } from './types';

export function usePosterUrl(posterKey: string): UseQueryResult<string> {
  const { mediaStore } = useSession();
  return useQuery({
    queryKey: ['posterUrl', posterKey],
    queryFn: () => mediaStore.getUrl(posterKey),
    staleTime: MEDIA_URL_LIFETIME_MS / 2,
  });
}

/** Requests a video's URL at the moment of playing, because URLs expire and access can end. */
export function useRequestVideoUrl(): Mutation<string, string> {
  const { mediaStore } = useSession();
  return useMutation({ mutationFn: videoKey => mediaStore.getUrl(videoKey) });
}

export function useRecordingUri(recording: Recording): UseQueryResult<string> {
  const { fileSystem, recordings } = useSession();
  return useQuery({
    queryKey: ['recordingUri', recording.attemptId],
    queryFn: () => fileSystem.getFileUri(recordings.getFilePath(recording)),
    staleTime: 'static',
  });
}
