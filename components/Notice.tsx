import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme/colors';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { layout } from '@/styles/layout';

import { Icon } from './Icon';
import { Caption, Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  accent: 'info',
  success: 'circle-check',
  warning: 'circle-alert',
  danger: 'circle-alert',
};

export function Notice({ message, tone = 'accent' }: { message: string; tone?: Tone }): ReactNode {
  const colors = useColors();
  useAnnouncement(tone === 'danger' || tone === 'success' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}-tint`] }]}>
      <Icon name={ICONS[tone]} size={18} color={`${tone}-text`} />
      <Text variant="caption" color={`${tone}-text`} style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

/** Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const message = useErrorMessage(error);
  return message ? <Notice tone="danger" message={message} /> : null;
}

/** Gives the reason why the controls beside it are disabled. Renders nothing while online. */
export function OfflineHint({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Caption isCentered>{message ?? t('needs_connection')}</Caption>;
}

const styles = StyleSheet.create({
  notice: { ...layout.row, gap: 10, borderRadius: 14, padding: 12 },
});
