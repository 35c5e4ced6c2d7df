import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { NavigationCard } from '@/components/NavigationCard';
import { ErrorNotice, Notice } from '@/components/Notice';
import { useSignOut } from '@/hooks/queries/auth';
import { useResumeState, useResumeUpload } from '@/hooks/queries/resumes';
import { useCreateUser } from '@/hooks/queries/user';
import { AuthLayout } from '@/src/auth/AuthLayout';
import { ProfileFields, useProfileForm } from '@/src/profile/ProfileFields';
import { ResumeUploadStatus } from '@/src/resume/ResumeUploadStatus';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const form = useProfileForm();
  const createUser = useCreateUser();
  const signOut = useSignOut();
  const upload = useResumeUpload({ shouldGenerateQuestions: true });
  const parsedResume = useResumeState().data?.parsedResume;

  return (
    <AuthLayout isFirstScreen title={t('onboarding.title')} subtitle={t('onboarding.subtitle')}>
      <ProfileFields form={form} />
      {parsedResume && (
        <Notice
          tone="success"
          message={t('onboarding.resume_added', { fileName: parsedResume.fileName })}
        />
      )}
      {!parsedResume && !upload.mutation.isPending && (
        <NavigationCard
          icon="upload"
          title={t('onboarding.add_resume')}
          subtitle={t('onboarding.add_resume_description')}
          onPress={() => upload.mutation.mutate()}
        />
      )}
      <ResumeUploadStatus upload={upload} />
      <ErrorNotice error={createUser.error ?? signOut.error} />
      <Button
        variant="solid"
        label={t('onboarding.submit')}
        isDisabled={upload.transfer !== null}
        isLoading={createUser.isPending}
        onPress={form.handleSubmit(details => createUser.mutate(details))}
        style={styles.submit}
      />
      <Button variant="plain" label={t('onboarding.switch_account')} onPress={signOut.mutate} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: 'auto' } });
