import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from '@/components/FormField';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/domain/limits';

type FieldProps<Values extends FieldValues, Output> = Pick<
  FormFieldProps<Values, Output>,
  'control' | 'name' | 'onSubmitEditing'
>;

export function EmailField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormField
      {...props}
      label={t('email')}
      invalidMessage={t('email_invalid')}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      returnKeyType="next"
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('auth');
  const limits = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };
  return (
    <FormField
      {...props}
      isSecret
      label={t('new_password')}
      hint={t('new_password_hint', limits)}
      invalidMessage={t('new_password_invalid', limits)}
      autoComplete="new-password"
      returnKeyType="go"
    />
  );
}
