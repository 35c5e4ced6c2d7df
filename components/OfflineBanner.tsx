import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { layout, PAGE_GUTTER } from '@/styles/layout';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : t('offline'));
  if (isOnline) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon name="wifi-off" size={16} color="page" />
      <Text variant="label" color="page">
        {t('offline')}
      </Text>
    </View>
  );
}

const themedStyles = StyleService.create({
  banner: {
    ...layout.tightRow,
    justifyContent: 'center',
    backgroundColor: 'text-primary',
    borderRadius: 12,
    marginBottom: 4,
    marginHorizontal: PAGE_GUTTER,
    paddingVertical: 6,
  },
});
