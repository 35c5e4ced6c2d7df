import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttemptRow } from '@/components/AttemptCard';
import { TouchableCard } from '@/components/Card';
import { ErrorNotice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { Caption } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useOwnAttempts } from '@/hooks/queries/attempts';
import { useEditPortfolioItems, usePortfolio } from '@/hooks/queries/portfolio';
import type { MainScreenProps } from '@/navigation/routes';
import { layout } from '@/styles/layout';

export function PortfolioPickerScreen({
  navigation,
}: MainScreenProps<'PortfolioPicker'>): ReactNode {
  const { t } = useTranslation('portfolio');
  const attemptsQuery = useOwnAttempts({ isScored: true });
  const items = usePortfolio().data?.items ?? [];
  const editItems = useEditPortfolioItems();

  function addAttempt(attemptId: string): void {
    editItems.mutate(attemptIds => [...attemptIds, attemptId], {
      onSuccess: () => navigation.goBack(),
    });
  }

  return (
    <Screen>
      <TopBar title={t('add_answer')} />
      <View style={layout.pageHeader}>
        <Caption>{t('picker.order')}</Caption>
        <ErrorNotice error={editItems.error} />
      </View>
      <PagedList
        query={attemptsQuery}
        items={attemptsQuery.data?.filter(
          attempt => !items.some(item => item.attemptId === attempt.id),
        )}
        renderItem={attempt => (
          <TouchableCard disabled={editItems.isPending} onPress={() => addAttempt(attempt.id)}>
            <AttemptRow attempt={attempt} trailingIcon="plus" />
          </TouchableCard>
        )}
        emptyState={
          <StatusView
            illustration="camera"
            title={t('picker.empty_title')}
            message={t('picker.empty_message')}
          />
        }
      />
    </Screen>
  );
}
