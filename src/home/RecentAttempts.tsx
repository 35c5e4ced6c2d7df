import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttemptCard } from '@/components/AttemptCard';
import { PendingUploadCard } from '@/components/PendingUploadCard';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusView } from '@/components/StatusView';
import { useRecentAttempts } from '@/hooks/queries/attempts';
import { useCacheFeedback } from '@/hooks/queries/feedback';
import { useAttemptHistory } from '@/hooks/useAttemptHistory';

const VISIBLE_ATTEMPT_COUNT = 5;

export function RecentAttempts(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const attemptsQuery = useRecentAttempts();
  const { attempts, pendingUploads } = useAttemptHistory(attemptsQuery.data);
  useCacheFeedback(attemptsQuery.data);

  if (attempts?.length === 0 && pendingUploads.length === 0) {
    return <StatusView illustration="camera" title={t('no_attempts')} />;
  }
  return (
    <>
      <SectionHeader
        title={t('recent_attempts')}
        action={{ label: t('see_all'), onPress: () => navigation.navigate('History') }}
      />
      {pendingUploads.map(recording => (
        <PendingUploadCard key={recording.attemptId} recording={recording} />
      ))}
      {attempts ? (
        attempts
          .slice(0, VISIBLE_ATTEMPT_COUNT)
          .map(attempt => <AttemptCard key={attempt.id} attempt={attempt} />)
      ) : (
        <QueryFallback query={attemptsQuery} />
      )}
    </>
  );
}
