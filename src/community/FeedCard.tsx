import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttemptVideo } from '@/components/AttemptVideo';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ScoreRing } from '@/components/ScoreRing';
import { Caption, Text } from '@/components/Text';
import type { Attempt } from '@/domain/attempt';
import { formatDuration } from '@/domain/duration';
import { useSetUserBlocked, useUser } from '@/hooks/queries/user';
import type { AttemptPlayback } from '@/hooks/useAttemptPlayback';
import { useDateLabel } from '@/hooks/useDateLabel';
import { layout } from '@/styles/layout';

import { ReportSheet } from './ReportSheet';

interface FeedCardProps {
  attempt: Attempt;
  playback: AttemptPlayback;
  onReported(): void;
}

export function FeedCard({ attempt, playback, onReported }: FeedCardProps): ReactNode {
  const { t } = useTranslation('community');
  const isOwn = useUser().id === attempt.userId;
  const dateLabel = useDateLabel(attempt.practiceDate);
  const setUserBlocked = useSetUserBlocked();
  const [openSheet, setOpenSheet] = useState<'report' | 'block' | null>(null);
  const name = attempt.authorName ?? t('unknown_author');

  return (
    <Card testID="feed-card" style={styles.card}>
      <View accessible style={layout.row}>
        <Avatar name={name} />
        <View style={layout.rowBody}>
          <Text variant="cardTitle" numberOfLines={2}>
            {isOwn ? t('own_answer', { name }) : name}
          </Text>
          <Caption>{`${dateLabel} · ${formatDuration(attempt.durationSec)}`}</Caption>
        </View>
        {attempt.overall !== null && <ScoreRing score={attempt.overall} size="small" />}
      </View>
      <AttemptVideo attempt={attempt} playback={playback} label={t('answer_by', { name })} />
      {!isOwn && (
        <View style={styles.actions}>
          <Button
            variant="plain"
            icon="flag"
            label={t('report.label')}
            onPress={() => setOpenSheet('report')}
          />
          <Button
            variant="plain"
            icon="ban"
            label={t('block.label')}
            onPress={() => setOpenSheet('block')}
          />
        </View>
      )}
      {openSheet === 'report' && (
        <ReportSheet
          attemptId={attempt.id}
          onReported={onReported}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'block' && (
        <ConfirmSheet
          isDestructive
          title={t('block.title', { name })}
          message={t('block.message')}
          confirmLabel={t('block.confirm')}
          mutation={setUserBlocked}
          onConfirm={() => setUserBlocked.mutate({ userId: attempt.userId, isBlocked: true })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  actions: { ...layout.wrappingRow, justifyContent: 'flex-end', marginVertical: -8 },
});
