import { useTranslation } from 'react-i18next';

import { MAX_VIDEO_BYTES, MEGABYTE } from '@/domain/limits';

import type { UploadStatus } from './queries/recordings';

export function useUploadMessage({ progress, waitReason }: UploadStatus): string {
  const { t } = useTranslation();
  switch (waitReason) {
    case undefined:
      return t('upload.progress', { percent: Math.round(progress * 100) });
    case 'offline':
      return t('upload.offline');
    case 'rateLimited':
      return t('error.rateLimited');
    case 'fileEmpty':
      return t('upload.file_missing');
    case 'fileTooLarge':
      return t('upload.file_too_large', { megabytes: MAX_VIDEO_BYTES / MEGABYTE });
    default:
      return t('upload.retrying');
  }
}
