import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { AppState, StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

import type { VideoPlayerProps } from '@/dependencies/media';

const ANDROID_CONTROLS = { hideNext: true, hidePrevious: true };

function SingleSourcePlayer(props: VideoPlayerProps): ReactElement {
  const { ref, uri, autoPlayFromSec, accessibilityLabel, onError } = props;
  const videoRef = useRef<VideoRef>(null);
  const isLoadedRef = useRef(false);
  const pendingPositionSecRef = useRef(autoPlayFromSec);
  const onErrorRef = useRef(onError);

  useEffect(() => {
    onErrorRef.current = onError;
  }, [onError]);

  // Android otherwise restarts playback on return, even if the user had paused with the controls.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        videoRef.current?.pause();
      }
    });
    return () => subscription.remove();
  }, []);

  const playPendingPosition = useCallback(() => {
    const positionSec = pendingPositionSecRef.current;
    if (isLoadedRef.current && positionSec !== undefined) {
      pendingPositionSecRef.current = undefined;
      videoRef.current?.seek(positionSec);
      videoRef.current?.resume();
    }
  }, []);

  useImperativeHandle(ref, () => ({
    playFrom(positionSec: number): void {
      pendingPositionSecRef.current = positionSec;
      playPendingPosition();
    },
  }));

  // The native controls own the paused state. Mirroring it from `onPlaybackStateChanged` would
  // pause at every rebuffering on Android, so the element is memoized and `paused` is applied once.
  return useMemo(
    () => (
      <Video
        ref={videoRef}
        accessibilityLabel={accessibilityLabel}
        audioOutput="speaker"
        controls
        controlsStyles={ANDROID_CONTROLS}
        ignoreSilentSwitch="ignore"
        onError={() => onErrorRef.current()}
        onLoad={() => {
          isLoadedRef.current = true;
          playPendingPosition();
        }}
        paused
        resizeMode="contain"
        source={{ uri }}
        style={StyleSheet.absoluteFill}
      />
    ),
    [accessibilityLabel, playPendingPosition, uri],
  );
}

export function VideoPlayer(props: VideoPlayerProps): ReactElement {
  return <SingleSourcePlayer key={props.uri} {...props} />;
}
