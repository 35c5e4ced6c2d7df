import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** The first screen of a flow shows the logo instead of a Back button. */
  isFirstScreen?: boolean;
  children: ReactNode;
}

export function AuthLayout({
  title,
  subtitle,
  isFirstScreen,
  children,
}: AuthLayoutProps): ReactNode {
  return (
    <Screen>
      {!isFirstScreen && <TopBar />}
      <ScrollBody contentContainerStyle={styles.content}>
        {isFirstScreen && <Logo />}
        <View style={styles.heading}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="text-secondary">{subtitle}</Text>
        </View>
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: 24, paddingTop: 16, paddingBottom: 16 },
  heading: { gap: 6, marginVertical: 6 },
});
