import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationCard } from '@/components/NavigationCard';
import { PagedList } from '@/components/PagedList';
import { StatusView } from '@/components/StatusView';
import { getLocalDate } from '@/domain/calendar';
import type { MockInterview } from '@/domain/mockInterview';
import { useMockInterviews, useUnsentMockInterviews } from '@/hooks/queries/mockInterviews';
import { useDateLabel } from '@/hooks/useDateLabel';

function InterviewCard({ interview }: { interview: MockInterview }): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const dateLabel = useDateLabel(getLocalDate(interview.createdAt));
  return (
    <NavigationCard
      icon="messages-square"
      title={t('history.interview_title', {
        track: t(`common:career_track.${interview.careerTrack}`),
      })}
      subtitle={`${dateLabel} · ${t('common:question_count', { count: interview.questionIds.length })}`}
      onPress={() => navigation.navigate('Interview', { interview })}
    />
  );
}

export function InterviewHistory(): ReactNode {
  const { t } = useTranslation('home');
  const query = useMockInterviews();
  const unsentInterviews = useUnsentMockInterviews().filter(
    ({ id }) => !query.data?.some(interview => interview.id === id),
  );
  return (
    <PagedList
      query={query}
      items={
        unsentInterviews.length > 0 ? [...unsentInterviews, ...(query.data ?? [])] : query.data
      }
      renderItem={interview => <InterviewCard interview={interview} />}
      emptyState={
        <StatusView
          illustration="conversation"
          title={t('history.no_interviews')}
          message={t('history.no_interviews_message')}
        />
      }
    />
  );
}
