import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorNotice, OfflineHint } from '@/components/Notice';
import { ScreenFooter } from '@/components/Screen';
import type { Recording } from '@/domain/recording';
import { useUnfinishedInterview } from '@/hooks/queries/mockInterviews';
import { useQuestion } from '@/hooks/queries/questions';
import { useDiscardRecording, useSendRecording } from '@/hooks/queries/recordings';
import { useIsOnline } from '@/hooks/useIsOnline';

export function ReviewActions({ recording }: { recording: Recording }): ReactNode {
  const { attemptId, mockInterviewId, questionId } = recording;
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const question = useQuestion(questionId);
  // Read once: sending the last answer ends the interview while this screen is still closing.
  const [progress] = useState(useUnfinishedInterview());
  const sendRecording = useSendRecording();
  const discardRecording = useDiscardRecording();
  const [confirmation, setConfirmation] = useState<'discard' | 'replace' | null>(null);

  const isInterviewAnswer = progress?.interview.id === mockInterviewId;
  const hasUsedRetake = isInterviewAnswer && progress.retakenQuestionIds.includes(questionId);

  function sendAndOpenFeedback(): void {
    sendRecording.mutate(recording, {
      onSuccess: () => navigation.dispatch(StackActions.replace('Feedback', { attemptId })),
    });
  }

  function sendAndClose(): void {
    sendRecording.mutate(recording, { onSuccess: () => navigation.goBack() });
  }

  function leaveAfterDiscard(): void {
    if (confirmation === 'replace') {
      navigation.dispatch(StackActions.replace('Record', { question, mockInterviewId }));
    } else {
      navigation.goBack();
    }
  }

  const isSending = sendRecording.isPending || sendRecording.isSuccess;
  return (
    <ScreenFooter>
      <ErrorNotice error={sendRecording.error} />
      {isInterviewAnswer ? (
        <>
          <Button
            variant="solid"
            label={t('keep_answer')}
            isLoading={isSending}
            onPress={sendAndClose}
          />
          <Button
            icon="rotate-ccw"
            label={t(hasUsedRetake ? 'retake_used' : 'retake_once')}
            isDisabled={hasUsedRetake || !question}
            onPress={() => setConfirmation('replace')}
          />
        </>
      ) : (
        <>
          <OfflineHint message={t('offline_hint')} />
          <Columns>
            <Button
              variant="solid"
              label={t('get_feedback')}
              isDisabled={!isOnline}
              isLoading={isOnline && isSending}
              onPress={sendAndOpenFeedback}
            />
            {!isOnline && (
              <Button
                variant="solid"
                label={t('save_for_later')}
                isLoading={isSending}
                onPress={sendAndClose}
              />
            )}
          </Columns>
          <Columns>
            <Button
              icon="trash-2"
              label={t('discard.label')}
              onPress={() => setConfirmation('discard')}
            />
            <Button
              icon="rotate-ccw"
              label={t('retake')}
              isDisabled={!question}
              onPress={() => setConfirmation('replace')}
            />
          </Columns>
        </>
      )}
      {confirmation && (
        <ConfirmSheet
          isDestructive
          title={t(`${confirmation}.title`)}
          message={t('deletion_warning')}
          confirmLabel={t(`${confirmation}.confirm`)}
          mutation={discardRecording}
          onConfirm={() => discardRecording.mutate(recording, { onSuccess: leaveAfterDiscard })}
          onClose={() => setConfirmation(null)}
        />
      )}
    </ScreenFooter>
  );
}
