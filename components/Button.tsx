import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/theme/colors';
import { useColors } from '@/hooks/useColors';
import { layout } from '@/styles/layout';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  solid: 'text-on-fill',
  outline: 'accent-text',
  surface: 'accent-text',
  plain: 'accent-text',
  dangerSolid: 'text-on-fill',
  dangerPlain: 'danger-text',
} satisfies Record<string, ColorToken>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'outline',
  icon,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyleSheet(themedStyles);
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="cardTitle" color={color} isCentered style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const themedStyles = StyleService.create({
  button: {
    ...layout.center,
    flexDirection: 'row',
    gap: 8,
    borderRadius: 16,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  solid: { minHeight: 52, backgroundColor: 'accent-fill' },
  outline: {
    minHeight: 52,
    backgroundColor: 'surface',
    borderWidth: 1.5,
    borderColor: 'card-border',
  },
  surface: { minHeight: 52, backgroundColor: 'surface' },
  plain: {},
  dangerSolid: { minHeight: 52, backgroundColor: 'danger-fill' },
  dangerPlain: {},
});
