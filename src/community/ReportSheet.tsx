import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { REPORT_REASONS, type ReportReason } from '@/domain/report';
import { useReportAttempt } from '@/hooks/queries/community';

interface ReportSheetProps {
  attemptId: string;
  onReported(): void;
  onClose(): void;
}

export function ReportSheet({ attemptId, onReported, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation('community');
  const reportAttempt = useReportAttempt();
  const [reason, setReason] = useState<ReportReason>();
  return (
    <Sheet title={t('report.title')} onClose={onClose}>
      <Text color="text-secondary">{t('report.message')}</Text>
      <ChipGroup
        label={t('report.reason')}
        options={REPORT_REASONS}
        value={reason}
        getOptionLabel={option => t(`report.${option}`)}
        onChange={setReason}
      />
      <ErrorNotice error={reportAttempt.error} />
      <Button
        variant="solid"
        label={t('report.confirm')}
        isDisabled={!reason}
        isLoading={reportAttempt.isPending}
        onPress={() =>
          reason && reportAttempt.mutate({ attemptId, reason }, { onSuccess: onReported })
        }
      />
    </Sheet>
  );
}
