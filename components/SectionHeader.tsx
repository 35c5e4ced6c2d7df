import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={[layout.row, action ? styles.withAction : styles.plain]}>
      <Text role="heading" variant="title" style={layout.fill}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={layout.center}>
          <Text variant="label" color="accent-text">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { marginTop: 12 },
  // The action's touch target supplies the spacing.
  withAction: { marginBottom: -10 },
});
