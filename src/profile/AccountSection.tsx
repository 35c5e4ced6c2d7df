import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { LinkRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { isPendingUpload } from '@/domain/recording';
import { useDeleteAccount, useHasUnsentEdits, useSignOut } from '@/hooks/queries/auth';
import { useRecordings } from '@/hooks/queries/recordings';

function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('profile');
  const signOut = useSignOut();
  const pendingUploadCount = useRecordings().filter(isPendingUpload).length;
  const hasUnsentEdits = useHasUnsentEdits();
  const losesData = pendingUploadCount > 0 || hasUnsentEdits;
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
      {pendingUploadCount > 0 && (
        <Notice
          tone="warning"
          message={t('sign_out.pending_uploads', { count: pendingUploadCount })}
        />
      )}
      {hasUnsentEdits && <Notice tone="warning" message={t('sign_out.unsent_edits')} />}
    </ConfirmSheet>
  );
}

function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('profile');
  const deleteAccount = useDeleteAccount();
  return (
    <ConfirmSheet
      isDestructive
      requiresNetwork
      title={t('delete_account.title')}
      message={t('delete_account.message')}
      confirmLabel={t('delete_account.confirm')}
      mutation={deleteAccount}
      onConfirm={deleteAccount.mutate}
      onClose={onClose}
    />
  );
}

export function AccountSection(): ReactNode {
  const { t } = useTranslation('profile');
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  return (
    <>
      <RowGroup>
        <LinkRow
          icon="log-out"
          label={t('sign_out.label')}
          onPress={() => setOpenSheet('signOut')}
        />
        <LinkRow
          icon="trash-2"
          color="danger-text"
          label={t('delete_account.label')}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </RowGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
