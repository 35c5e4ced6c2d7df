import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Switch, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/theme/colors';
import { useColors } from '@/hooks/useColors';
import { layout } from '@/styles/layout';

import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface RowLabelProps {
  icon: IconName;
  label: string;
  description?: string;
  color?: ColorToken;
}

function RowLabel({ icon, label, description, color }: RowLabelProps): ReactNode {
  return (
    <>
      <Icon name={icon} size={24} color={color} />
      <View style={layout.rowBody}>
        <Text variant="cardTitle" color={color}>
          {label}
        </Text>
        {description ? <Caption>{description}</Caption> : null}
      </View>
    </>
  );
}

export function LinkRow({
  onPress,
  ...labelProps
}: RowLabelProps & { onPress(): void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowLabel {...labelProps} />
      <Icon name="chevron-right" color="text-secondary" />
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** The whole row is the control, because the platform's switch is under 44 points high. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  isLoading,
  ...labelProps
}: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={value}
      disabled={isDisabled || isLoading}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      {isLoading && <ActivityIndicator color={colors['text-primary']} />}
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors['text-on-fill']}
          trackColor={{ false: colors['input-border'], true: colors['accent-fill'] }}
        />
      </View>
    </Touchable>
  );
}

/** A row with its control below the label. */
export function ControlRow({
  children,
  ...labelProps
}: RowLabelProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <View style={styles.row}>
        <RowLabel {...labelProps} />
      </View>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: 14, paddingHorizontal: 16, paddingVertical: 14 },
  control: { paddingHorizontal: 16, paddingBottom: 14 },
  indicator: { pointerEvents: 'none' },
});
