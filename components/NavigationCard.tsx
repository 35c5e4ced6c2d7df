import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { layout } from '@/styles/layout';

import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Caption, Text } from './Text';

interface NavigationCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
}

export function NavigationCard({ icon, title, subtitle, onPress }: NavigationCardProps): ReactNode {
  return (
    <TouchableCard onPress={onPress} style={layout.row}>
      <IconTile icon={icon} />
      <View style={layout.rowBody}>
        <Text variant="cardTitle">{title}</Text>
        <Caption>{subtitle}</Caption>
      </View>
      <Icon name="chevron-right" color="text-secondary" />
    </TouchableCard>
  );
}
