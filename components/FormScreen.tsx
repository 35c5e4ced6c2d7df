import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { ErrorNotice } from './Notice';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { TopBar } from './TopBar';

interface FormScreenProps {
  title: string;
  isDirty: boolean;
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
  onSave(): void;
  children: ReactNode;
}

/** An edit screen. It asks before discarding edits, and closes once they are saved. */
export function FormScreen({
  title,
  isDirty,
  mutation,
  onSave,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !mutation.isSuccess, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (mutation.isSuccess) {
      navigation.goBack();
    }
  }, [mutation.isSuccess, navigation]);

  return (
    <Screen>
      <TopBar title={title} />
      <ScrollBody>
        {children}
        <ErrorNotice error={mutation.error} />
        <Button variant="solid" label={t('save')} isLoading={mutation.isPending} onPress={onSave} />
      </ScrollBody>
      {blockedAction && (
        <ConfirmSheet
          isDestructive
          title={t('unsaved.title')}
          message={t('unsaved.message')}
          confirmLabel={t('unsaved.discard')}
          cancelLabel={t('unsaved.keep')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
