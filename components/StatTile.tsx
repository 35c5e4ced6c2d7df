import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { layout } from '@/styles/layout';

import { Card } from './Card';
import { Icon } from './Icon';
import { Caption, Text } from './Text';

interface StatTileProps {
  icon: IconName;
  label: string;
  value: string;
  caption?: string;
}

export function StatTile({ icon, label, value, caption }: StatTileProps): ReactNode {
  return (
    <Card accessible style={styles.tile}>
      <View style={layout.tightRow}>
        <Icon name={icon} size={16} color="text-secondary" />
        <Caption style={layout.shrink}>{label}</Caption>
      </View>
      <Text variant="figure">{value}</Text>
      {caption ? <Caption>{caption}</Caption> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: 2, padding: 14 } });
