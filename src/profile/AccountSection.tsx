import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { LinkRow } from '@/components/ListRow';
import { useDeleteAccount } from '@/hooks/queries/auth';

import { SignOutSheet } from './SignOutSheet';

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
