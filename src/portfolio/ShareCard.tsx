import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Share, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconTile } from '@/components/IconTile';
import { ErrorNotice, OfflineHint } from '@/components/Notice';
import { Caption, Text } from '@/components/Text';
import { useRevokeShare, useShareLink } from '@/hooks/queries/portfolio';
import { useIsOnline } from '@/hooks/useIsOnline';
import { layout } from '@/styles/layout';

export function ShareCard({ isShared }: { isShared: boolean }): ReactNode {
  const { t } = useTranslation('portfolio');
  const isOnline = useIsOnline();
  const shareLink = useShareLink(url => Share.share({ message: url }));
  const openLink = useShareLink(url => Linking.openURL(url));
  const revokeShare = useRevokeShare();
  const [isRevoking, setIsRevoking] = useState(false);
  const state = isShared ? 'shared' : 'private';

  return (
    <Card>
      <View style={layout.row}>
        {isShared ? <IconTile icon="link" tone="success" /> : <IconTile icon="lock-keyhole" />}
        <View style={layout.rowBody}>
          <Text variant="cardTitle">{t(`${state}.title`)}</Text>
          <Caption>{t(`${state}.description`)}</Caption>
        </View>
      </View>
      <ErrorNotice error={shareLink.error ?? openLink.error} />
      <Button
        variant="solid"
        icon="share-2"
        label={t('share_link')}
        isDisabled={!isOnline}
        isLoading={shareLink.isPending}
        onPress={shareLink.mutate}
      />
      {isShared && (
        <View style={styles.linkActions}>
          <Button
            variant="plain"
            label={t('view_page')}
            isDisabled={!isOnline}
            isLoading={openLink.isPending}
            onPress={openLink.mutate}
          />
          <Button
            variant="dangerPlain"
            label={t('revoke.label')}
            isDisabled={!isOnline}
            onPress={() => setIsRevoking(true)}
          />
        </View>
      )}
      <OfflineHint />
      {isRevoking && (
        <ConfirmSheet
          isDestructive
          title={t('revoke.title')}
          message={t('revoke.message')}
          confirmLabel={t('revoke.confirm')}
          mutation={revokeShare}
          onConfirm={() => revokeShare.mutate(undefined, { onSuccess: () => setIsRevoking(false) })}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  linkActions: {
    ...layout.wrappingRow,
    justifyContent: 'space-around',
    marginBottom: -8,
    marginTop: -4,
  },
});
