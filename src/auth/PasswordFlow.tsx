import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { emailSchema, passwordSchema } from '@/domain/credentials';
import { useRequestCode } from '@/hooks/queries/auth';

import { AuthLayout } from './AuthLayout';
import { CodeStep } from './CodeStep';
import { EmailField, NewPasswordField } from './credentialFields';

const formSchema = z.object({ email: emailSchema, password: passwordSchema });

interface PasswordFlowProps {
  purpose: 'sign_up' | 'reset' | 'change';
  email: string;
  onCompleted?(): void;
}

/** Takes a new password, which applies only after an emailed code proves the address. */
export function PasswordFlow({ purpose, email, onCompleted }: PasswordFlowProps): ReactNode {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email, password: '' },
  });
  const requestCode = useRequestCode();
  const submitForm = form.handleSubmit(values => requestCode.mutate(values.email));

  if (requestCode.isSuccess) {
    return (
      <CodeStep
        email={requestCode.variables}
        newPassword={form.getValues('password')}
        onVerified={onCompleted}
      />
    );
  }
  return (
    <AuthLayout title={t(`${purpose}.title`)} subtitle={t(`${purpose}.subtitle`, { email })}>
      {purpose !== 'change' && (
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <NewPasswordField
        control={form.control}
        name="password"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={requestCode.error} />
      <Button
        variant="solid"
        label={t('continue')}
        isLoading={requestCode.isPending}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
