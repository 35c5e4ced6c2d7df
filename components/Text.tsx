import { Text as KittenText } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/theme/colors';
import { textStyles, type TextVariant } from '@/constants/theme/typography';
import { useColors } from '@/hooks/useColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text-primary',
  isCentered,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <KittenText
      {...props}
      style={[textStyles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    >
      <>{children}</>
    </KittenText>
  );
}

export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="text-secondary" {...props} />;
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
