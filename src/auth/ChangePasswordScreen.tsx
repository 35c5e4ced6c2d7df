import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useSession } from '@/hooks/session/useSession';
import type { MainScreenProps } from '@/navigation/routes';

import { AuthLayout } from './AuthLayout';
import { PasswordFlow } from './PasswordFlow';

export function ChangePasswordScreen({ navigation }: MainScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = useSession();
  const [isChanged, setIsChanged] = useState(false);

  if (!isChanged) {
    return <PasswordFlow purpose="change" email={email} onCompleted={() => setIsChanged(true)} />;
  }
  return (
    <AuthLayout title={t('changed.title')} subtitle={t('changed.subtitle')}>
      <Button variant="solid" label={t('changed.done')} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
