import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasAttemptDocument } from '@/domain/recording';
import { useDeleteAttempt } from '@/hooks/queries/attemptMutations';
import { useRecording } from '@/hooks/queries/recordings';

import { ConfirmSheet } from './ConfirmSheet';

interface DeleteAttemptSheetProps {
  attemptId: string;
  onDeleted?(): void;
  onClose(): void;
}

export function DeleteAttemptSheet({
  attemptId,
  onDeleted,
  onClose,
}: DeleteAttemptSheetProps): ReactNode {
  const { t } = useTranslation();
  const recording = useRecording(attemptId);
  const deleteAttempt = useDeleteAttempt();
  return (
    <ConfirmSheet
      isDestructive
      requiresNetwork={!recording || hasAttemptDocument(recording)}
      title={t('delete_attempt.title')}
      message={t(recording ? 'delete_attempt.recording_message' : 'delete_attempt.message')}
      confirmLabel={t('delete_attempt.confirm')}
      mutation={deleteAttempt}
      onConfirm={() => deleteAttempt.mutate(attemptId, { onSuccess: onDeleted })}
      onClose={onClose}
    />
  );
}
