import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusView } from '@/components/StatusView';
import { TopBar } from '@/components/TopBar';
import type { MockInterview } from '@/domain/mockInterview';
import { isAwaitingSubmission } from '@/domain/recording';
import { useMockInterviewAttempts } from '@/hooks/queries/attempts';
import { useLoadedFeedback } from '@/hooks/queries/feedback';
import { useDeleteMockInterview } from '@/hooks/queries/mockInterviews';
import { useRecordings } from '@/hooks/queries/recordings';

import { InterviewAnswers } from './InterviewAnswers';
import { InterviewScores } from './InterviewScores';

function SummaryContent({ interview }: { interview: MockInterview }): ReactNode {
  const { t } = useTranslation('interview');
  const attemptsQuery = useMockInterviewAttempts(interview.id);
  const attempts = attemptsQuery.data ?? [];
  const recordings = useRecordings().filter(
    recording => recording.mockInterviewId === interview.id,
  );
  const feedbackList = useLoadedFeedback(
    attempts.filter(attempt => attempt.status === 'scored').map(attempt => attempt.id),
  );

  if (!attemptsQuery.data && recordings.length === 0) {
    return <QueryFallback query={attemptsQuery} />;
  }
  const expectsScores =
    recordings.some(isAwaitingSubmission) || attempts.some(attempt => attempt.status !== 'failed');
  const emptyState = expectsScores ? 'waiting' : 'unscored';
  return (
    <>
      {feedbackList.length > 0 ? (
        <InterviewScores feedbackList={feedbackList} questionCount={interview.questionIds.length} />
      ) : (
        <StatusView
          illustration={expectsScores ? 'chart' : 'problem'}
          title={t(`summary.${emptyState}.title`)}
          message={t(`summary.${emptyState}.message`)}
        />
      )}
      <SectionHeader title={t('summary.answers')} />
      <InterviewAnswers
        questionIds={interview.questionIds}
        attempts={attempts}
        recordings={recordings}
      />
    </>
  );
}

export function InterviewSummary({ interview }: { interview: MockInterview }): ReactNode {
  const { t } = useTranslation('interview');
  const navigation = useNavigation();
  const deleteInterview = useDeleteMockInterview(interview.id);
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Screen>
      <TopBar
        title={t('summary.title')}
        action={
          <IconButton
            icon="trash-2"
            label={t('delete.label')}
            onPress={() => setIsDeleting(true)}
          />
        }
      />
      <ScrollBody>
        <SummaryContent interview={interview} />
      </ScrollBody>
      {isDeleting && (
        <ConfirmSheet
          isDestructive
          requiresNetwork
          title={t('delete.title')}
          message={t('delete.message')}
          confirmLabel={t('delete.confirm')}
          mutation={deleteInterview}
          onConfirm={() =>
            deleteInterview.mutate(undefined, { onSuccess: () => navigation.goBack() })
          }
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
