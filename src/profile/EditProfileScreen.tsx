import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/FormScreen';
import { useUpdateProfile, useUser } from '@/hooks/queries/user';

import { ProfileFields, useProfileForm } from './ProfileFields';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const form = useProfileForm(useUser());
  const updateProfile = useUpdateProfile();
  return (
    <FormScreen
      title={t('edit')}
      isDirty={form.formState.isDirty}
      mutation={updateProfile}
      onSave={form.handleSubmit(details => updateProfile.mutate(details))}
    >
      <ProfileFields form={form} />
    </FormScreen>
  );
}
