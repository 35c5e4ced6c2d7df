import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttemptCard } from '@/components/AttemptCard';
import { PagedList } from '@/components/PagedList';
import { PendingUploadCard } from '@/components/PendingUploadCard';
import { StatusView } from '@/components/StatusView';
import { useOwnAttempts, useRecentAttempts } from '@/hooks/queries/attempts';
import { useAttemptHistory } from '@/hooks/useAttemptHistory';
import { layout } from '@/styles/layout';

export function AttemptHistory(): ReactNode {
  const { t } = useTranslation('home');
  const query = useOwnAttempts({});
  // Home has cached the first page, so the history opens at once, also offline.
  const { data: recentAttempts } = useRecentAttempts();
  const { attempts, pendingUploads } = useAttemptHistory(query.data ?? recentAttempts);
  return (
    <PagedList
      query={query}
      items={attempts}
      renderItem={attempt => <AttemptCard attempt={attempt} />}
      header={
        <View style={layout.stack}>
          {pendingUploads.map(recording => (
            <PendingUploadCard key={recording.attemptId} recording={recording} />
          ))}
        </View>
      }
      emptyState={<StatusView illustration="camera" title={t('no_attempts')} />}
    />
  );
}
