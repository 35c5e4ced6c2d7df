import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { useDependencies } from '@/dependencies';
import type { Attempt } from '@/domain/attempt';
import { getPosterKey } from '@/domain/mediaKeys';
import { usePosterUrl } from '@/hooks/queries/media';
import type { AttemptPlayback } from '@/hooks/useAttemptPlayback';
import { useColors } from '@/hooks/useColors';
import { layout } from '@/styles/layout';

import { Icon } from './Icon';
import { ErrorNotice, Notice } from './Notice';
import { Touchable } from './Touchable';
import { VideoFrame } from './VideoFrame';

interface AttemptVideoProps {
  attempt: Attempt;
  playback: AttemptPlayback;
  /** Names the video for screen readers. */
  label: string;
}

/** A scored attempt's poster, which becomes the screen's player when pressed. */
export function AttemptVideo({ attempt, playback, label }: AttemptVideoProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const colors = useColors();
  const { VideoPlayer } = useDependencies();
  const { data: posterUrl } = usePosterUrl(getPosterKey(attempt.userId, attempt.id));
  const isCurrent = playback.videoKey === attempt.videoKey;

  // A list can unmount this video and mount it again, which must not restart it.
  const handleUnmount = useEffectEvent(() => isCurrent && playback.stopPlayback());
  useEffect(() => () => void handleUnmount(), []);

  if (isCurrent && playback.url) {
    return (
      <VideoFrame>
        <VideoPlayer
          ref={playback.playerRef}
          uri={playback.url}
          autoPlayFromSec={playback.startSec}
          accessibilityLabel={label}
          onError={playback.handlePlayerError}
        />
      </VideoFrame>
    );
  }
  return (
    <View style={layout.stack}>
      <VideoFrame>
        <Touchable
          aria-label={t('play_video', { label })}
          onPress={() => playback.playAttempt(attempt, 0)}
          style={styles.poster}
        >
          {posterUrl ? (
            <Image source={{ uri: posterUrl }} resizeMode="cover" style={StyleSheet.absoluteFill} />
          ) : null}
          <View style={styles.playButton}>
            {isCurrent && playback.isLoading ? (
              <ActivityIndicator color={colors['text-on-fill']} />
            ) : (
              <Icon name="play" size={24} color="text-on-fill" />
            )}
          </View>
        </Touchable>
      </VideoFrame>
      {isCurrent && <ErrorNotice error={playback.requestError} />}
      {isCurrent && playback.hasPlayerError && <Notice tone="danger" message={t('video_failed')} />}
    </View>
  );
}

const themedStyles = StyleService.create({
  poster: { flex: 1, justifyContent: 'flex-end' },
  playButton: {
    margin: 14,
    ...layout.center,
    width: 60,
    height: 60,
    borderRadius: 30,
    borderWidth: 1,
    borderColor: 'video-overlay-border',
    backgroundColor: 'video-overlay',
  },
});
