import { useImperativeHandle, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { VideoPlayerProps } from '@/dependencies/media';

/** Exposes its URI and position as its accessibility value. */
export function FakeVideoPlayer({
  ref,
  uri,
  autoPlayFromSec = 0,
  accessibilityLabel,
}: VideoPlayerProps): ReactNode {
  const [positionSec, setPositionSec] = useState(autoPlayFromSec);
  useImperativeHandle(ref, () => ({ playFrom: setPositionSec }));
  return (
    <View
      testID="video-player"
      aria-label={accessibilityLabel}
      accessibilityValue={{ now: positionSec, text: uri }}
    />
  );
}
