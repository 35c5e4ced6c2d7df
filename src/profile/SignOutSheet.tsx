import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { useHasUnsentEdits, useSignOut } from '@/hooks/queries/auth';
import { useRecordings } from '@/hooks/queries/recordings';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('profile');
  const signOut = useSignOut();
  const recordingCount = useRecordings().length;
  const hasUnsentEdits = useHasUnsentEdits();
  const losesData = recordingCount > 0 || hasUnsentEdits;
  return (
    <ConfirmSheet
      title={t('sign_out.title')}
      message={t('sign_out.message')}
      confirmLabel={t(losesData ? 'sign_out.confirm_with_loss' : 'sign_out.confirm')}
      isDestructive={losesData}
      mutation={signOut}
      onConfirm={signOut.mutate}
      onClose={onClose}
    >
      {recordingCount > 0 && (
        <Notice
          tone="warning"
          message={t('sign_out.unscored_recordings', { count: recordingCount })}
        />
      )}
      {hasUnsentEdits && <Notice tone="warning" message={t('sign_out.unsent_edits')} />}
    </ConfirmSheet>
  );
}
