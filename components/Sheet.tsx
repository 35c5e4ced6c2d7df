import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/styles/layout';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Open while mounted. Mount one at a time: two native modals freeze Android. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={layout.fill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="title" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="x" label={t('close')} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const themedStyles = StyleService.create({
  backdrop: { flex: 1, backgroundColor: 'sheet-backdrop' },
  sheet: {
    maxHeight: '88%',
    backgroundColor: 'surface',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  header: { ...layout.row, paddingLeft: 20, paddingRight: 8, paddingTop: 12 },
  content: { gap: 12, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20 },
});
