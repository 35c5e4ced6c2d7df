import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, MIN_TOUCH_SIZE } from '@/styles/layout';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface TopBarProps {
  title?: string;
  /** A tab has no Back button. */
  isTab?: boolean;
  action?: ReactNode;
}

export function TopBar({ title, isTab, action }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {!isTab && <IconButton icon="chevron-left" label={t('back')} onPress={navigation.goBack} />}
      </View>
      <View style={layout.fill}>
        {title ? (
          <Text role="heading" variant="title" isCentered numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 50, paddingHorizontal: 6 },
  side: { width: MIN_TOUCH_SIZE },
});
