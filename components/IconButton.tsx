import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/theme/colors';
import { layout } from '@/styles/layout';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'style'> {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[layout.center, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
