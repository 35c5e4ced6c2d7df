import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '@/styles/layout';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4;

/** Equal columns, which stack when large text would break their words. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const isSideBySide = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[layout.stack, isSideBySide && styles.row]}>
      {Children.map(
        children,
        child => child && <View style={isSideBySide && layout.fill}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
