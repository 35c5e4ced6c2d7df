import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import { fonts, GRAPHIC_MAX_FONT_SCALE } from '@/constants/theme/typography';
import { layout } from '@/styles/layout';

import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'house',
  Library: 'library-big',
  Portfolio: 'briefcase-business',
  Profile: 'user-round',
};
const MIN_BOTTOM_MARGIN = 12;
/** iOS has no accessibility trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabRoutes;
    const isSelected = index === state.index;
    function handlePress(): void {
      // `useScrollToTop` listens for this event.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(name);
    }
    return (
      <Touchable
        key={route.key}
        role={TAB_ROLE}
        aria-selected={isSelected}
        onPress={handlePress}
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        <Icon
          name={TAB_ICONS[name]}
          size={24}
          color={isSelected ? 'text-primary' : 'text-secondary'}
        />
        <Text
          variant="tabLabel"
          color={isSelected ? 'text-primary' : 'text-secondary'}
          maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
          style={isSelected && fonts.bold}
        >
          {t(`tab.${name}`)}
        </Text>
      </Touchable>
    );
  });

  return (
    <View style={[styles.strip, { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }]}>
      <View role="tablist" style={styles.bar}>
        {tabs}
      </View>
    </View>
  );
}

const themedStyles = StyleService.create({
  strip: { backgroundColor: 'page', paddingHorizontal: 20, paddingTop: 6 },
  bar: {
    flexDirection: 'row',
    backgroundColor: 'surface',
    borderColor: 'card-border',
    borderRadius: 32,
    borderWidth: 1,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.08)',
    padding: 6,
  },
  tab: { ...layout.center, flex: 1, gap: 3, borderRadius: 26, minHeight: 56 },
  selectedTab: { backgroundColor: 'muted-fill' },
});
