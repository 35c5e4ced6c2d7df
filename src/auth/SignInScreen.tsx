import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { ErrorNotice } from '@/components/Notice';
import { emailSchema } from '@/domain/credentials';
import { useRequestCode, useSignInWithPassword } from '@/hooks/queries/auth';
import type { AuthScreenProps } from '@/navigation/routes';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './credentialFields';

const formSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useSignInWithPassword();
  const requestCode = useRequestCode();

  const submitPassword = form.handleSubmit(credentials => {
    requestCode.reset();
    signIn.mutate(credentials);
  });

  async function submitCodeRequest(): Promise<void> {
    signIn.reset();
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true })) {
      const email = emailSchema.parse(form.getValues('email'));
      requestCode.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) });
    }
  }

  function openSetPassword(purpose: 'sign_up' | 'reset'): void {
    navigation.navigate('SetPassword', { purpose, email: form.getValues('email') });
  }

  return (
    <AuthLayout isFirstScreen title={t('sign_in.title')} subtitle={t('sign_in.subtitle')}>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        isSecret
        label={t('password')}
        invalidMessage={t('password_missing')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitPassword()}
      />
      <Button
        variant="plain"
        label={t('sign_in.forgot_password')}
        onPress={() => openSetPassword('reset')}
        style={styles.forgotPassword}
      />
      <ErrorNotice error={signIn.error ?? requestCode.error} />
      <Button
        variant="solid"
        label={t('sign_in.submit')}
        isLoading={signIn.isPending}
        onPress={submitPassword}
      />
      <Button
        icon="mail"
        label={t('sign_in.request_code')}
        isLoading={requestCode.isPending}
        onPress={submitCodeRequest}
      />
      <Button
        variant="plain"
        label={t('sign_in.create_account')}
        onPress={() => openSetPassword('sign_up')}
        style={styles.createAccount}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -10, paddingHorizontal: 0 },
  createAccount: { marginTop: 'auto' },
});
