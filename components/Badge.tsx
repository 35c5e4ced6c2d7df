import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme/colors';
import { fonts } from '@/constants/theme/typography';
import { useColors } from '@/hooks/useColors';

import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone?: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[tone ? (`${tone}-tint` as const) : 'muted-fill'] },
      ]}
    >
      <Text variant="footnote" color={tone ? `${tone}-text` : 'text-secondary'} style={fonts.bold}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 14, flexShrink: 1, paddingHorizontal: 10, paddingVertical: 4 },
});
