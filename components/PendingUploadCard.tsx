import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/domain/duration';
import type { Recording } from '@/domain/recording';
import { useSendRecording, useUploadStatus } from '@/hooks/queries/recordings';
import { useDateLabel } from '@/hooks/useDateLabel';
import { useUploadMessage } from '@/hooks/useUploadMessage';

import { AnswerRow } from './AnswerRow';
import { Button } from './Button';
import { Card } from './Card';
import { DeleteAttemptSheet } from './DeleteAttemptSheet';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Meter } from './Meter';
import { ErrorNotice } from './Notice';
import { Caption } from './Text';
import { Touchable } from './Touchable';

/** A recording that the server does not have yet. */
export function PendingUploadCard({ recording }: { recording: Recording }): ReactNode {
  const { attemptId } = recording;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateLabel = useDateLabel(recording.practiceDate);
  const status = useUploadStatus(attemptId);
  const uploadMessage = useUploadMessage(status);
  const sendRecording = useSendRecording();
  const [isDeleting, setIsDeleting] = useState(false);
  const isQueued = recording.state !== 'recorded';
  const canRetry = status.waitReason !== undefined && status.waitReason !== 'offline';

  return (
    <Card testID="pending-upload" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate(isQueued ? 'Feedback' : 'Review', { attemptId })}
      >
        <AnswerRow
          questionId={recording.questionId}
          caption={[
            dateLabel,
            formatDuration(recording.durationSec),
            t('attempt_status.recorded'),
          ].join(' · ')}
          leading={<IconTile icon={isQueued ? 'cloud-upload' : 'video'} tone="warning" />}
          trailing={<Icon name="chevron-right" color="text-secondary" />}
        />
      </Touchable>
      {isQueued && !status.waitReason && <Meter share={status.progress} />}
      <Caption>{isQueued ? uploadMessage : t('upload.not_sent')}</Caption>
      <ErrorNotice error={sendRecording.error} />
      <View style={styles.actions}>
        <Button
          variant="dangerPlain"
          label={t('upload.delete')}
          onPress={() => setIsDeleting(true)}
        />
        {(!isQueued || canRetry) && (
          <Button
            variant="plain"
            label={t('upload.send')}
            onPress={() => sendRecording.mutate(recording)}
          />
        )}
      </View>
      {isDeleting && (
        <DeleteAttemptSheet attemptId={attemptId} onClose={() => setIsDeleting(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -8,
    marginTop: -8,
  },
});
