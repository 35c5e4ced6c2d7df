import { useImperativeHandle, useRef, type ReactNode } from 'react';

import type { VideoPlayerProps } from '@/dependencies/media';

const PLAYER_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

export function BrowserVideoPlayer({
  ref,
  uri,
  autoPlayFromSec,
  accessibilityLabel,
  onError,
}: VideoPlayerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);

  function playFrom(positionSec: number | undefined): void {
    if (videoRef.current && positionSec !== undefined) {
      videoRef.current.currentTime = positionSec;
      videoRef.current.play().catch(console.warn);
    }
  }
  useImperativeHandle(ref, () => ({ playFrom }));

  return (
    <video
      ref={videoRef}
      controls
      playsInline
      aria-label={accessibilityLabel}
      src={uri}
      onError={onError}
      onLoadedMetadata={() => playFrom(autoPlayFromSec)}
      style={PLAYER_STYLE}
    />
  );
}
