import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AttemptRow } from '@/components/AttemptCard';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { movePortfolioItem } from '@/domain/portfolio';
import { useAttempt } from '@/hooks/queries/attempts';
import { useEditPortfolioItems, useIsEditingPortfolioItems } from '@/hooks/queries/portfolio';
import { useIsOnline } from '@/hooks/useIsOnline';

interface PortfolioItemCardProps {
  attemptId: string;
  index: number;
  itemCount: number;
}

/** Reorders with buttons, which also work with a screen reader. */
export function PortfolioItemCard({
  attemptId,
  index,
  itemCount,
}: PortfolioItemCardProps): ReactNode {
  const { t } = useTranslation(['portfolio', 'common']);
  const navigation = useNavigation();
  const { data: attempt, isError } = useAttempt(attemptId);
  const editItems = useEditPortfolioItems();
  const isOnline = useIsOnline();
  const isDisabled = useIsEditingPortfolioItems() || !isOnline;
  const position = index + 1;

  function moveItem(offset: number): void {
    const announcement = t('moved', { position: position + offset, total: itemCount });
    editItems.mutate(attemptIds => movePortfolioItem(attemptIds, attemptId, offset), {
      onSuccess: () => AccessibilityInfo.announceForAccessibility(announcement),
    });
  }

  return (
    <Card testID="portfolio-item" style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Feedback', { attemptId })}>
        {attempt ? (
          <AttemptRow attempt={attempt} trailingIcon="chevron-right" />
        ) : (
          <Caption>{t(isError ? 'common:load_failed' : 'common:loading')}</Caption>
        )}
      </Touchable>
      {attempt?.visibility === 'hidden' && <Notice tone="warning" message={t('item_hidden')} />}
      <ErrorNotice error={editItems.error} />
      <View style={styles.actions}>
        <IconButton
          icon="arrow-up"
          label={t('move_up', { position })}
          isDisabled={isDisabled || position === 1}
          onPress={() => moveItem(-1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('move_down', { position })}
          isDisabled={isDisabled || position === itemCount}
          onPress={() => moveItem(1)}
        />
        <Button
          variant="dangerPlain"
          label={t('remove')}
          isDisabled={isDisabled}
          onPress={() => editItems.mutate(attemptIds => attemptIds.filter(id => id !== attemptId))}
          style={styles.removeButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 4 },
  actions: { flexDirection: 'row', marginRight: -8 },
  removeButton: { marginLeft: 'auto' },
});
