import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ControlRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/domain/limits';
import { useColors } from '@/hooks/useColors';
import { useNarration } from '@/hooks/useNarration';
import { layout, MIN_TOUCH_SIZE } from '@/styles/layout';

interface SpeechRateRowProps {
  speechRate: number;
  onChange(speechRate: number): void;
}

export function SpeechRateRow({ speechRate, onChange }: SpeechRateRowProps): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const colors = useColors();
  const narration = useNarration(t('speech_sample'));

  return (
    <ControlRow
      icon="gauge"
      label={t('speech_rate')}
      description={t('speech_rate_value', { rate: speechRate.toFixed(1) })}
    >
      <View style={layout.row}>
        <Slider
          accessibilityLabel={t('speech_rate')}
          minimumValue={MIN_SPEECH_RATE}
          maximumValue={MAX_SPEECH_RATE}
          step={0.1}
          value={speechRate}
          // A screen reader's adjustment emits this event, but not `onSlidingComplete` on Android.
          onValueChange={value => onChange(Number(value.toFixed(1)))}
          minimumTrackTintColor={colors['accent-graphic']}
          maximumTrackTintColor={colors['input-border']}
          thumbTintColor={colors['accent-graphic']}
          style={styles.slider}
        />
        <Button
          variant="plain"
          icon={narration.isSpeaking ? 'square' : 'play'}
          label={t(narration.isSpeaking ? 'stop_sample' : 'play_sample')}
          onPress={narration.toggleSpeech}
        />
      </View>
      {narration.hasFailed && <Notice tone="danger" message={t('common:narration_failed')} />}
    </ControlRow>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TOUCH_SIZE } });
