import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttemptCard } from '@/components/AttemptCard';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { PendingUploadCard } from '@/components/PendingUploadCard';
import { Screen, ScreenFooter } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusView } from '@/components/StatusView';
import { Caption } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useOwnAttempts, useRecentAttempts } from '@/hooks/queries/attempts';
import { useQuestion } from '@/hooks/queries/questions';
import { useAttemptHistory } from '@/hooks/useAttemptHistory';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { MainScreenProps } from '@/navigation/routes';
import { layout } from '@/styles/layout';

import { QuestionOverview } from './QuestionOverview';

export function QuestionDetailScreen({
  navigation,
  route,
}: MainScreenProps<'QuestionDetail'>): ReactNode {
  const { questionId } = route.params;
  const { t } = useTranslation('library');
  const isOnline = useIsOnline();
  const question = useQuestion(questionId);
  const attemptsQuery = useOwnAttempts({ questionId });
  const { data: recentAttempts = [] } = useRecentAttempts();
  const offlineAttempts = isOnline
    ? undefined
    : recentAttempts.filter(attempt => attempt.questionId === questionId);
  const { attempts, pendingUploads } = useAttemptHistory(attemptsQuery.data ?? offlineAttempts);
  const recordings = pendingUploads.filter(recording => recording.questionId === questionId);

  if (!question) {
    return (
      <Screen>
        <TopBar title={t('question')} />
        <StatusView
          illustration="document"
          title={t('removed.title')}
          message={t('removed.message')}
        />
      </Screen>
    );
  }

  const header = (
    <View style={layout.stack}>
      <QuestionOverview question={question} />
      <SectionHeader title={t('your_attempts')} />
      {recordings.map(recording => (
        <PendingUploadCard key={recording.attemptId} recording={recording} />
      ))}
    </View>
  );
  return (
    <Screen>
      <TopBar title={t('question')} />
      <PagedList
        query={attemptsQuery}
        items={attempts}
        header={header}
        renderItem={attempt => <AttemptCard attempt={attempt} />}
        emptyState={
          recordings.length === 0 && (
            <Caption>{t(isOnline ? 'no_attempts' : 'attempts_offline')}</Caption>
          )
        }
      />
      <ScreenFooter>
        <Button
          variant="solid"
          icon="video"
          label={t('start')}
          onPress={() => navigation.navigate('Record', { question, mockInterviewId: null })}
        />
      </ScreenFooter>
    </Screen>
  );
}
