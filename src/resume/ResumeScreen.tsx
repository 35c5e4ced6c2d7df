import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { OfflineHint } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { Caption } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useResumeState, useResumeUpload } from '@/hooks/queries/resumes';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ParsedResume } from './ParsedResume';
import { RESUME_LIMITS } from './resumeLimits';
import { ResumeUploadStatus } from './ResumeUploadStatus';

export function ResumeScreen(): ReactNode {
  const { t } = useTranslation('resume');
  const isOnline = useIsOnline();
  const resumeQuery = useResumeState();
  const upload = useResumeUpload({ shouldGenerateQuestions: false });
  const parsedResume = resumeQuery.data?.parsedResume;

  const emptyState = (
    <StatusView illustration="document" title={t('empty.title')} message={t('empty.message')}>
      <ResumeUploadStatus upload={upload} />
      <Button
        variant="solid"
        icon="upload"
        label={t('choose_file')}
        isDisabled={!isOnline}
        isLoading={upload.mutation.isPending}
        onPress={upload.mutation.mutate}
      />
      <OfflineHint />
      <Caption isCentered>{t('empty.limits', RESUME_LIMITS)}</Caption>
    </StatusView>
  );

  return (
    <Screen>
      <TopBar title={t('title')} />
      {parsedResume ? (
        <ParsedResume key={parsedResume.id} resume={parsedResume} upload={upload} />
      ) : (
        <ScrollBody>
          {resumeQuery.data ? emptyState : <QueryFallback query={resumeQuery} />}
        </ScrollBody>
      )}
    </Screen>
  );
}
