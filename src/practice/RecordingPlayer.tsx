import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/Notice';
import { VideoFrame } from '@/components/VideoFrame';
import { useDependencies } from '@/dependencies';
import type { Recording } from '@/domain/recording';
import { useRecordingUri } from '@/hooks/queries/media';

export function RecordingPlayer({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation(['practice', 'common']);
  const { VideoPlayer } = useDependencies();
  // On iOS a mounted player silences the next recording.
  const isFocused = useIsFocused();
  const { data: uri, isError } = useRecordingUri(recording);
  const [hasPlayerError, setHasPlayerError] = useState(false);

  if (isError || hasPlayerError) {
    return <Notice tone="danger" message={t('unplayable')} />;
  }
  return (
    <VideoFrame style={styles.frame}>
      {isFocused && uri ? (
        <VideoPlayer
          uri={uri}
          accessibilityLabel={t('common:your_answer')}
          onError={() => setHasPlayerError(true)}
        />
      ) : null}
    </VideoFrame>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1 } });
