import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Meter } from '@/components/Meter';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Caption, Text } from '@/components/Text';
import { useResumeState, type ResumeUpload } from '@/hooks/queries/resumes';
import { getErrorReason } from '@/hooks/useErrorMessage';
import { layout } from '@/styles/layout';

import { RESUME_LIMITS } from './resumeLimits';

/** The progress of the current upload, or why the last one failed. */
export function ResumeUploadStatus({
  upload: { mutation, transfer },
}: {
  upload: ResumeUpload;
}): ReactNode {
  const { t } = useTranslation('resume');
  const failedResume = useResumeState().data?.failedResume;

  if (transfer) {
    return (
      <Card accessible>
        <View style={layout.row}>
          <IconTile icon="file-text" tone="accent" />
          <View style={layout.rowBody}>
            <Text variant="cardTitle" numberOfLines={2}>
              {transfer.fileName ?? t('title')}
            </Text>
            <Caption>
              {transfer.progress < 1
                ? t('uploading', { percent: Math.round(transfer.progress * 100) })
                : t('parsing')}
            </Caption>
          </View>
        </View>
        <Meter share={transfer.progress} />
      </Card>
    );
  }
  if (mutation.error) {
    const reason = getErrorReason(mutation.error);
    const isRejectedFile =
      reason === 'fileTooLarge' || reason === 'unsupportedFileType' || reason === 'fileEmpty';
    return isRejectedFile ? (
      <Notice tone="danger" message={t(`rejected.${reason}`, RESUME_LIMITS)} />
    ) : (
      <ErrorNotice error={mutation.error} />
    );
  }
  if (failedResume) {
    const cause = t(`failure.${failedResume.failureReason ?? 'internal'}`, RESUME_LIMITS);
    return (
      <Notice
        tone="danger"
        message={t('parse_failed', { fileName: failedResume.fileName, cause })}
      />
    );
  }
  return null;
}
