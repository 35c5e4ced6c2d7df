import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { layout } from '@/styles/layout';

import { IconButton } from './IconButton';
import { Caption, Text } from './Text';
import { TextField } from './TextField';

export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'style'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown while the value fails the form's schema. */
  invalidMessage: string;
  hint?: string;
  isSecret?: boolean;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  invalidMessage,
  hint,
  isSecret,
  ...inputProps
}: FormFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(fieldState.invalid ? invalidMessage : undefined);

  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off' : 'eye'}
      color="text-secondary"
      label={t(isRevealed ? 'hide_password' : 'show_password')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  const secretProps = {
    trailing: revealButton,
    autoCapitalize: 'none',
    autoCorrect: false,
    secureTextEntry: !isRevealed,
  } as const;

  return (
    <View style={layout.tightStack}>
      <Text aria-hidden variant="label" color="text-secondary">
        {label}
      </Text>
      <TextField
        {...inputProps}
        {...(isSecret && secretProps)}
        ref={field.ref}
        aria-label={label}
        isInvalid={fieldState.invalid}
        value={field.value}
        onBlur={field.onBlur}
        onChangeText={field.onChange}
      />
      {fieldState.invalid && <Caption color="danger-text">{invalidMessage}</Caption>}
      {hint && !fieldState.invalid ? <Caption>{hint}</Caption> : null}
    </View>
  );
}
