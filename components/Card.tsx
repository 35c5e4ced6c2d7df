import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyleSheet(themedStyles);
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  const styles = useStyleSheet(themedStyles);
  return <Touchable {...props} style={[styles.card, styles.padded, style]} />;
}

/** Rows that share one card, with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyleSheet(themedStyles);
  return (
    <View style={styles.card}>
      {Children.map(
        children,
        (row, index) => row && <View style={index > 0 && styles.divided}>{row}</View>,
      )}
    </View>
  );
}

const themedStyles = StyleService.create({
  card: {
    backgroundColor: 'surface',
    borderColor: 'card-border',
    borderRadius: 16,
    borderWidth: 1,
  },
  padded: { gap: 12, padding: 16 },
  divided: { borderTopColor: 'card-border', borderTopWidth: StyleSheet.hairlineWidth },
});
