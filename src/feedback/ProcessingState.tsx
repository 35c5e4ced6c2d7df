import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Meter } from '@/components/Meter';
import { Notice, OfflineHint } from '@/components/Notice';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { Caption, Text } from '@/components/Text';
import { ANALYSIS_STAGES, type AnalysisStage } from '@/domain/attempt';
import type { Recording } from '@/domain/recording';
import { useQuestionText } from '@/hooks/queries/questions';
import { useSendRecording, useUploadStatus } from '@/hooks/queries/recordings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { useUploadMessage } from '@/hooks/useUploadMessage';
import { RecordingPlayer } from '@/src/practice/RecordingPlayer';
import { layout } from '@/styles/layout';

const STEPS = ['uploading', ...ANALYSIS_STAGES] as const;

interface StepListProps {
  questionId: string;
  currentStep: (typeof STEPS)[number];
  /** Shown below the current step. */
  children?: ReactNode;
}

function StepList({ questionId, currentStep, children }: StepListProps): ReactNode {
  const { t } = useTranslation('feedback');
  const colors = useColors();
  const questionText = useQuestionText(questionId);
  const currentIndex = STEPS.indexOf(currentStep);
  useAnnouncement(t(`step.${currentStep}`));

  return (
    <ScrollBody>
      <StatusView illustration="chart" title={t('processing')} message={questionText} />
      <Card
        accessible
        role="progressbar"
        aria-label={t(`step.${currentStep}`)}
        style={styles.steps}
      >
        {STEPS.map((step, index) => (
          <View key={step} style={layout.stack}>
            <View style={layout.row}>
              <View style={styles.indicator}>
                {index < currentIndex && <Icon name="circle-check" color="success-text" />}
                {index === currentIndex && (
                  <ActivityIndicator aria-hidden color={colors['accent-text']} />
                )}
                {index > currentIndex && <Icon name="circle-dashed" color="text-secondary" />}
              </View>
              <Text
                variant="rowTitle"
                color={index > currentIndex ? 'text-secondary' : 'text-primary'}
                style={layout.fill}
              >
                {t(`step.${step}`)}
              </Text>
            </View>
            {index === currentIndex && children}
          </View>
        ))}
      </Card>
      <OfflineHint message={t('processing_offline')} />
      <Caption isCentered>{t('processing_hint')}</Caption>
    </ScrollBody>
  );
}

export function UploadProgress({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation(['feedback', 'common']);
  const status = useUploadStatus(recording.attemptId);
  const message = useUploadMessage(status);
  const sendRecording = useSendRecording();

  if (status.waitReason) {
    return (
      <ScrollBody>
        <Text role="heading" variant="title">
          {t('upload_waiting')}
        </Text>
        <Notice tone="warning" message={message} />
        <RecordingPlayer recording={recording} />
        <Button
          label={t('common:try_again')}
          isDisabled={status.waitReason === 'offline'}
          onPress={() => sendRecording.mutate(recording)}
        />
      </ScrollBody>
    );
  }
  return (
    <StepList questionId={recording.questionId} currentStep="uploading">
      <Meter share={status.progress} />
      <Caption>{message}</Caption>
    </StepList>
  );
}

export function AnalysisProgress({
  questionId,
  stage,
}: {
  questionId: string;
  stage: AnalysisStage;
}): ReactNode {
  return <StepList questionId={questionId} currentStep={stage} />;
}

const styles = StyleSheet.create({
  steps: { gap: 18 },
  indicator: { ...layout.center, width: 24, height: 24 },
});
