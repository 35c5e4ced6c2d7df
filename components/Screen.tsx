import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { PAGE_GUTTER } from '@/styles/layout';

import { OfflineBanner } from './OfflineBanner';

const WASH_HEIGHT = 440;

function PageWash(): ReactNode {
  const color = useColors()['page-wash'];
  const gradientId = useId();
  return (
    <Svg width="100%" height={WASH_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0.3" y2="0.9">
          <Stop offset="0" stopColor={color} stopOpacity={0.13} />
          <Stop offset="0.45" stopColor={color} stopOpacity={0.05} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={WASH_HEIGHT} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface ScreenProps {
  children?: ReactNode;
  /** The tab bar below takes the bottom inset. */
  isTab?: boolean;
}

export function Screen({ children, isTab }: ScreenProps): ReactNode {
  const styles = useStyleSheet(themedStyles);
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top + 8 },
        !isTab && { paddingBottom: insets.bottom },
      ]}
    >
      <View aria-hidden style={styles.wash}>
        <PageWash />
      </View>
      <OfflineBanner />
      {children}
    </View>
  );
}

/** Actions that stay in view below a screen's scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyleSheet(themedStyles);
  return <View style={styles.footer}>{children}</View>;
}

const themedStyles = StyleService.create({
  screen: { flex: 1, backgroundColor: 'page' },
  wash: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  footer: { gap: 8, paddingHorizontal: PAGE_GUTTER, paddingVertical: 12 },
});
