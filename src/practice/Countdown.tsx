import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { formatDuration } from '@/domain/duration';
import { SECOND_MS } from '@/domain/limits';
import { useNow } from '@/hooks/useNow';

interface CountdownProps {
  deadlineMs: number;
  totalSec: number;
}

/** The only part of Record that renders each second. */
export function Countdown({ deadlineMs, totalSec }: CountdownProps): ReactNode {
  const { t } = useTranslation('practice');
  const styles = useStyleSheet(themedStyles);
  const nowMs = useNow(SECOND_MS, deadlineMs);
  const remainingSec = Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS));
  const remainingShare = useSharedValue(1);
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingShare.value }] }));

  useEffect(() => {
    const nextShare = remainingSec > 1 ? (remainingSec - 1) / totalSec : 0;
    remainingShare.value = withTiming(nextShare, { duration: SECOND_MS, easing: Easing.linear });
  }, [remainingSec, remainingShare, totalSec]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('seconds_left', { count: remainingSec })}
      style={styles.countdown}
    >
      <Text variant="figure" color="text-on-fill" isCentered style={styles.digits}>
        {formatDuration(remainingSec)}
      </Text>
      <View style={styles.track}>
        <Animated.View style={[styles.bar, barStyle]} />
      </View>
    </View>
  );
}

const themedStyles = StyleService.create({
  countdown: { gap: 4, minWidth: 110, paddingBottom: 4 },
  digits: { fontVariant: ['tabular-nums'] },
  track: {
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: 'video-overlay-border',
  },
  bar: { height: 4, backgroundColor: 'text-on-fill', transformOrigin: 'left' },
});
