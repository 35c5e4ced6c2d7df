import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GRAPHIC_MAX_FONT_SCALE } from '@/constants/theme/typography';
import { layout } from '@/styles/layout';

import { Card } from './Card';
import { Text } from './Text';

export function NumberedList({ items }: { items: readonly string[] }): ReactNode {
  const styles = useStyleSheet(themedStyles);
  return items.map((item, index) => (
    <Card key={item} accessible testID="numbered-item" style={layout.topAlignedRow}>
      <View style={styles.number}>
        <Text variant="label" color="text-on-fill" maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
          {index + 1}
        </Text>
      </View>
      <Text style={layout.fill}>{item}</Text>
    </Card>
  ));
}

const themedStyles = StyleService.create({
  number: {
    ...layout.center,
    width: 32,
    height: 32,
    borderRadius: 10,
    backgroundColor: 'accent-fill',
  },
});
