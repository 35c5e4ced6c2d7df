import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@/domain/limits';
import { useRequestCode, useSignInWithCode } from '@/hooks/queries/auth';

import { AuthLayout } from './AuthLayout';
import { CodeInput } from './CodeInput';

interface CodeStepProps {
  email: string;
  newPassword?: string;
  onVerified?(): void;
}

/** Takes the code that was just sent to `email`, and signs in with it. */
export function CodeStep({ email, newPassword, onVerified }: CodeStepProps): ReactNode {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const signIn = useSignInWithCode();
  const requestCode = useRequestCode();

  function submitCode(completeCode: string): void {
    requestCode.reset();
    signIn.mutate({ email, code: completeCode, newPassword }, { onSuccess: onVerified });
  }

  function handleChange(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code) {
      submitCode(nextCode);
    }
  }

  function resendCode(): void {
    setCode('');
    signIn.reset();
    requestCode.mutate(email);
  }

  return (
    <AuthLayout
      title={t('code.title')}
      subtitle={t('code.subtitle', {
        email,
        length: SIGN_IN_CODE_LENGTH,
        minutes: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS,
      })}
    >
      <CodeInput code={code} onChange={handleChange} />
      <ErrorNotice error={signIn.error ?? requestCode.error} />
      {requestCode.isSuccess && <Notice tone="success" message={t('code.resent')} />}
      <Button
        variant="solid"
        label={t('code.submit')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <Button
        variant="plain"
        label={t('code.resend')}
        isLoading={requestCode.isPending}
        onPress={resendCode}
      />
    </AuthLayout>
  );
}
