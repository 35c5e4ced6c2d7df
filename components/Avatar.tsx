import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/styles/layout';

import { Text } from './Text';

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactNode {
  const styles = useStyleSheet(themedStyles);
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="cardTitle" color="text-on-fill" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const themedStyles = StyleService.create({
  avatar: {
    ...layout.center,
    width: 44,
    height: 44,
    borderRadius: 11,
    backgroundColor: 'accent-fill',
  },
});
