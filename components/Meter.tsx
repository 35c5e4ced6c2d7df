import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme/colors';
import { useColors } from '@/hooks/useColors';

/** A bar filled to `share`, from 0 to 1. Decorative: the text beside it states the value. */
export function Meter({ share, tone = 'accent' }: { share: number; tone?: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors['card-border'] }]}>
      <View
        style={[
          styles.bar,
          { backgroundColor: colors[`${tone}-graphic`], width: `${share * 100}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
