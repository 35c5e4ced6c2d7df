import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { GRAPHIC_MAX_FONT_SCALE } from '@/constants/theme/typography';
import { useColors } from '@/hooks/useColors';
import { layout } from '@/styles/layout';
import { getScoreTone } from '@/utils/scoreTone';

import { Text } from './Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_DURATION_MS = 900;

const SIZES = {
  small: { diameter: 44, strokeWidth: 4, textVariant: 'label' },
  medium: { diameter: 68, strokeWidth: 6, textVariant: 'title' },
  large: { diameter: 108, strokeWidth: 10, textVariant: 'display' },
} as const;

export function ScoreRing({ score, size }: { score: number; size: keyof typeof SIZES }): ReactNode {
  const colors = useColors();
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth, fill: 'none' };

  // Small rings appear in lists, where a fill on every scroll would distract.
  const filledScore = useSharedValue(size === 'small' ? score : 0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledScore.value / 100),
  }));

  useEffect(() => {
    filledScore.value = withTiming(score, { duration: FILL_DURATION_MS });
  }, [filledScore, score]);

  return (
    <View style={[layout.center, { width: diameter, height: diameter }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors['card-border']} />
          <AnimatedCircle
            {...circle}
            animatedProps={arcProps}
            stroke={
              colors[
                size === 'large' ? 'accent-graphic' : (`${getScoreTone(score)}-graphic` as const)
              ]
            }
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text variant={textVariant} maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
