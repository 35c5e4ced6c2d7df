import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme/colors';
import { useColors } from '@/hooks/useColors';
import { layout } from '@/styles/layout';

import { Icon } from './Icon';

export function IconTile({ icon, tone }: { icon: IconName; tone?: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: colors[tone ? (`${tone}-tint` as const) : 'muted-fill'] },
      ]}
    >
      <Icon name={icon} color={tone ? `${tone}-text` : 'text-primary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...layout.center, width: 44, height: 44, borderRadius: 12 },
});
