import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Button } from './Button';
import { ErrorNotice, OfflineHint } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  requiresNetwork?: boolean;
  /** The state of the confirmed action. */
  mutation?: { isPending: boolean; error: unknown };
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  requiresNetwork,
  mutation,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="text-secondary">{message}</Text>
      {children}
      <ErrorNotice error={mutation?.error} />
      {requiresNetwork && <OfflineHint />}
      <Button
        variant={isDestructive ? 'dangerSolid' : 'solid'}
        label={confirmLabel}
        isDisabled={requiresNetwork && !isOnline}
        isLoading={mutation?.isPending}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
