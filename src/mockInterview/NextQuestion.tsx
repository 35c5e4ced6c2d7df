import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Meter } from '@/components/Meter';
import { ErrorNotice, Notice } from '@/components/Notice';
import { QuestionTimers } from '@/components/QuestionTimers';
import { Screen, ScreenFooter } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { TopBar } from '@/components/TopBar';
import { findNextQuestionIndex, type InterviewProgress } from '@/domain/mockInterview';
import { useEndMockInterview, useSkipInterviewQuestion } from '@/hooks/queries/mockInterviews';
import { useQuestion } from '@/hooks/queries/questions';
import { useRecordings } from '@/hooks/queries/recordings';

/** The pause before each question. The question's text stays hidden until Record asks it. */
export function NextQuestion({ progress }: { progress: InterviewProgress }): ReactNode {
  const { id: mockInterviewId, questionIds } = progress.interview;
  const { t } = useTranslation('interview');
  const navigation = useNavigation();
  const questionIndex = findNextQuestionIndex(progress);
  const questionId = questionIds[questionIndex] ?? '';
  const question = useQuestion(questionId);
  const skipQuestion = useSkipInterviewQuestion(mockInterviewId);
  const endInterview = useEndMockInterview(mockInterviewId);
  const [isEnding, setIsEnding] = useState(false);
  const unreviewedRecording = useRecordings().find(
    recording =>
      recording.mockInterviewId === mockInterviewId &&
      recording.questionId === questionId &&
      recording.state === 'recorded',
  );

  function handleEnd(): void {
    endInterview.mutate();
    // An interview without answers has no summary.
    if (questionIndex === 0) {
      navigation.goBack();
    }
  }

  function renderMainAction(): ReactNode {
    if (unreviewedRecording) {
      return (
        <Button
          variant="solid"
          label={t('review_answer')}
          onPress={() =>
            navigation.navigate('Review', { attemptId: unreviewedRecording.attemptId })
          }
        />
      );
    }
    if (question) {
      return (
        <Button
          variant="solid"
          icon="video"
          label={t('start_question', { number: questionIndex + 1 })}
          onPress={() => navigation.navigate('Record', { question, mockInterviewId })}
        />
      );
    }
    return (
      <Button
        variant="solid"
        label={t('skip_question')}
        onPress={() => skipQuestion.mutate(questionId)}
      />
    );
  }

  return (
    <Screen>
      <TopBar title={t('title')} />
      <ScrollBody>
        <Meter share={questionIndex / questionIds.length} />
        <StatusView
          illustration="conversation"
          title={t('position', { number: questionIndex + 1, total: questionIds.length })}
          message={t(questionIndex === 0 ? 'first_question_message' : 'next_question_message')}
        />
        {question ? (
          <QuestionTimers question={question} />
        ) : (
          <Notice message={t('question_unavailable')} />
        )}
      </ScrollBody>
      <ScreenFooter>
        <ErrorNotice error={skipQuestion.error} />
        {renderMainAction()}
        <Button variant="plain" label={t('end.label')} onPress={() => setIsEnding(true)} />
      </ScreenFooter>
      {isEnding && (
        <ConfirmSheet
          title={t('end.title')}
          message={t('end.message')}
          confirmLabel={t('end.confirm')}
          mutation={endInterview}
          onConfirm={handleEnd}
          onClose={() => setIsEnding(false)}
        />
      )}
    </Screen>
  );
}
