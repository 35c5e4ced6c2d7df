import type { ReactNode } from 'react';
import { View } from 'react-native';

import { icons, type IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/theme/colors';
import { useColors } from '@/hooks/useColors';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text-primary' }: IconProps): ReactNode {
  const colors = useColors();
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={2.75} />
    </View>
  );
}
