import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import type { Attempt } from '@/domain/attempt';
import { useFeed } from '@/hooks/queries/community';
import { useQuestionText } from '@/hooks/queries/questions';
import { useUser } from '@/hooks/queries/user';
import { useAttemptPlayback } from '@/hooks/useAttemptPlayback';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { MainScreenProps } from '@/navigation/routes';
import type { AttemptOrder } from '@/services/attemptPages';
import { layout } from '@/styles/layout';

import { FeedCard } from './FeedCard';

const ORDERS: AttemptOrder[] = ['best', 'newest'];

function Feed({ questionId }: { questionId: string }): ReactNode {
  const { t } = useTranslation('community');
  const questionText = useQuestionText(questionId);
  const { blockedUserIds } = useUser();
  const playback = useAttemptPlayback();
  const [order, setOrder] = useState<AttemptOrder>('best');
  const [reportedIds, setReportedIds] = useState<string[]>([]);
  const feedQuery = useFeed(questionId, order);

  function renderAnswer(attempt: Attempt): ReactElement {
    if (reportedIds.includes(attempt.id)) {
      return <Notice tone="success" message={t('report.sent')} />;
    }
    return (
      <FeedCard
        attempt={attempt}
        playback={playback}
        onReported={() => setReportedIds([...reportedIds, attempt.id])}
      />
    );
  }

  const header = (
    <View style={layout.stack}>
      <Text variant="title">{questionText}</Text>
      <ChipGroup
        label={t('order.label')}
        options={ORDERS}
        value={order}
        getOptionLabel={option => t(`order.${option}`)}
        onChange={setOrder}
      />
    </View>
  );
  return (
    <PagedList
      query={feedQuery}
      items={feedQuery.data?.filter(attempt => !blockedUserIds.includes(attempt.userId))}
      header={header}
      renderItem={renderAnswer}
      emptyState={
        <StatusView
          illustration="conversation"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
    />
  );
}

export function CommunityFeedScreen({ route }: MainScreenProps<'CommunityFeed'>): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const isOnline = useIsOnline();
  return (
    <Screen>
      <TopBar title={t('common:community_answers')} />
      {isOnline ? (
        <Feed questionId={route.params.questionId} />
      ) : (
        <StatusView
          illustration="problem"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
    </Screen>
  );
}
