import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAttemptSheet } from '@/components/DeleteAttemptSheet';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { TopBar } from '@/components/TopBar';
import type { Attempt } from '@/domain/attempt';
import { isAwaitingSubmission, type Recording } from '@/domain/recording';
import { useAttempt } from '@/hooks/queries/attempts';
import { useRecording } from '@/hooks/queries/recordings';
import { useAnalysisDeadline } from '@/hooks/useAnalysisDeadline';
import type { MainScreenProps } from '@/navigation/routes';

import { FailedAttempt } from './FailedAttempt';
import { AnalysisProgress, UploadProgress } from './ProcessingState';
import { ScoredAttempt } from './ScoredAttempt';

interface AttemptStateProps {
  attempt: Attempt;
  recording: Recording | undefined;
}

function AttemptState({ attempt: storedAttempt, recording }: AttemptStateProps): ReactNode {
  const { t } = useTranslation('feedback');
  const attempt = useAnalysisDeadline(storedAttempt);
  if (attempt.status === 'scored') {
    return <ScoredAttempt attempt={attempt} />;
  }
  if (attempt.status === 'failed') {
    return <FailedAttempt attempt={attempt} recording={recording} />;
  }
  if (attempt.status === 'recorded' && !recording) {
    return (
      <StatusView
        illustration="camera"
        title={t('not_uploaded.title')}
        message={t('not_uploaded.message')}
      />
    );
  }
  return (
    <AnalysisProgress
      questionId={attempt.questionId}
      stage={attempt.analysisStage ?? 'preparing'}
    />
  );
}

function FeedbackContent({ attemptId }: { attemptId: string }): ReactNode {
  const { t } = useTranslation('feedback');
  const recording = useRecording(attemptId);
  const attemptQuery = useAttempt(attemptId);

  if (recording && isAwaitingSubmission(recording)) {
    return <UploadProgress recording={recording} />;
  }
  if (attemptQuery.data) {
    return <AttemptState attempt={attemptQuery.data} recording={recording} />;
  }
  if (recording) {
    return <AnalysisProgress questionId={recording.questionId} stage="preparing" />;
  }
  return (
    <ScrollBody>
      {attemptQuery.data === null ? (
        <StatusView illustration="search" title={t('deleted')} />
      ) : (
        <QueryFallback query={attemptQuery} />
      )}
    </ScrollBody>
  );
}

export function FeedbackScreen({ navigation, route }: MainScreenProps<'Feedback'>): ReactNode {
  const { attemptId } = route.params;
  const { t } = useTranslation('feedback');
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Screen>
      <TopBar
        title={t('title')}
        action={
          <IconButton icon="trash-2" label={t('delete')} onPress={() => setIsDeleting(true)} />
        }
      />
      <FeedbackContent attemptId={attemptId} />
      {isDeleting && (
        <DeleteAttemptSheet
          attemptId={attemptId}
          onDeleted={() => navigation.goBack()}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
