import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';

import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

interface StatusViewProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** What the user can do next. */
  children?: ReactNode;
}

/** An empty or error state. */
export function StatusView({ illustration, title, message, children }: StatusViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={layout.center}>
        <Illustration name={illustration} />
      </View>
      <View style={layout.tightStack}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="text-secondary" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 14, paddingHorizontal: 16, paddingVertical: 20 },
});
