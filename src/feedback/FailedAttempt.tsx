import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice, OfflineHint } from '@/components/Notice';
import { ScreenFooter } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { Text } from '@/components/Text';
import { isRetryableFailure, type Attempt } from '@/domain/attempt';
import { MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS, MEGABYTE, MIN_ANSWER_SECONDS } from '@/domain/limits';
import type { Recording } from '@/domain/recording';
import { useRetryAnalysis } from '@/hooks/queries/attemptMutations';
import { useQuestionText } from '@/hooks/queries/questions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { RecordingPlayer } from '@/src/practice/RecordingPlayer';

import { RecordAgainButton } from './RecordAgainButton';

const LIMITS = {
  seconds: MIN_ANSWER_SECONDS,
  minutes: Math.floor(MAX_VIDEO_SECONDS / 60),
  megabytes: MAX_VIDEO_BYTES / MEGABYTE,
};

interface FailedAttemptProps {
  attempt: Attempt;
  recording: Recording | undefined;
}

export function FailedAttempt({ attempt, recording }: FailedAttemptProps): ReactNode {
  const { t } = useTranslation(['feedback', 'common', 'practice']);
  const isOnline = useIsOnline();
  const questionText = useQuestionText(attempt.questionId);
  const retryAnalysis = useRetryAnalysis();
  const reason = attempt.failureReason ?? 'internal';
  const title = t(`failure.${reason}.title`);
  useAnnouncement(title);

  return (
    <>
      <ScrollBody>
        <Text variant="title">{questionText}</Text>
        <StatusView
          illustration="problem"
          title={title}
          message={t(`failure.${reason}.message`, LIMITS)}
        />
        {recording && <RecordingPlayer recording={recording} />}
      </ScrollBody>
      <ScreenFooter>
        <ErrorNotice error={retryAnalysis.error} />
        {isRetryableFailure(reason) ? (
          <>
            <OfflineHint />
            <Button
              variant="solid"
              label={t('common:try_again')}
              isDisabled={!isOnline}
              isLoading={retryAnalysis.isPending}
              onPress={() => retryAnalysis.mutate(attempt)}
            />
          </>
        ) : (
          <RecordAgainButton questionId={attempt.questionId} label={t('practice:retake')} />
        )}
      </ScreenFooter>
    </>
  );
}
