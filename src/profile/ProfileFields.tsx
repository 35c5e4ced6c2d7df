import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/FormField';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_TARGET_ROLE_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
} from '@/domain/limits';
import { displayNameSchema, targetRoleSchema, type ProfileDetails } from '@/domain/user';

const formSchema = z.object({
  displayName: displayNameSchema,
  targetRole: targetRoleSchema.transform(targetRole => targetRole || null),
});

type ProfileForm = UseFormReturn<z.input<typeof formSchema>, unknown, ProfileDetails>;

export function useProfileForm(profile?: ProfileDetails): ProfileForm {
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      displayName: profile?.displayName ?? '',
      targetRole: profile?.targetRole ?? '',
    },
  });
}

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  return (
    <>
      <FormField
        control={form.control}
        name="displayName"
        label={t('display_name')}
        hint={t('display_name_hint')}
        invalidMessage={t('display_name_invalid', {
          min: MIN_DISPLAY_NAME_LENGTH,
          max: MAX_DISPLAY_NAME_LENGTH,
        })}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('targetRole')}
      />
      <FormField
        control={form.control}
        name="targetRole"
        label={t('target_role')}
        hint={t('target_role_hint')}
        placeholder={t('target_role_placeholder')}
        invalidMessage={t('common:too_long', { max: MAX_TARGET_ROLE_LENGTH })}
        returnKeyType="done"
      />
    </>
  );
}
