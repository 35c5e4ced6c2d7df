import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { layout } from '@/styles/layout';

import { Card } from './Card';

const CARD_INDEXES = [0, 1, 2];
const PULSE_DURATION_MS = 750;

export function LoadingCards(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.35, { duration: PULSE_DURATION_MS }), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[layout.stack, pulseStyle]}
    >
      {CARD_INDEXES.map(index => (
        <Card key={index} style={layout.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const themedStyles = StyleService.create({
  tile: { width: 44, height: 44, borderRadius: 12, backgroundColor: 'card-border' },
  lines: { flex: 1, gap: 10 },
  line: { height: 12, borderRadius: 6, backgroundColor: 'card-border' },
  shortLine: { width: '55%' },
});
