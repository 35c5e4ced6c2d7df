import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerRow } from '@/components/AnswerRow';
import { AttemptCard } from '@/components/AttemptCard';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { PendingUploadCard } from '@/components/PendingUploadCard';
import { Text } from '@/components/Text';
import type { Attempt } from '@/domain/attempt';
import { isPendingUpload, type Recording } from '@/domain/recording';
import { layout } from '@/styles/layout';

interface InterviewAnswersProps {
  questionIds: string[];
  attempts: Attempt[];
  recordings: Recording[];
}

export function InterviewAnswers({
  questionIds,
  attempts,
  recordings,
}: InterviewAnswersProps): ReactNode {
  const { t } = useTranslation(['interview', 'common']);
  const rankedAttempts = attempts
    .filter(attempt => attempt.status === 'scored')
    .sort((first, second) => (second.overall ?? 0) - (first.overall ?? 0));
  const strongest = rankedAttempts[0];
  const weakest = rankedAttempts[rankedAttempts.length - 1];
  const hasRanking = strongest?.overall !== weakest?.overall;

  function renderAnswer(questionId: string): ReactNode {
    const recording = recordings.find(candidate => candidate.questionId === questionId);
    const attempt = attempts.find(candidate => candidate.questionId === questionId);
    if (recording && isPendingUpload(recording)) {
      return <PendingUploadCard recording={recording} />;
    }
    if (attempt) {
      return <AttemptCard attempt={attempt} />;
    }
    return (
      <Card>
        <AnswerRow
          questionId={questionId}
          caption={t(recording ? 'common:attempt_status.analyzing' : 'summary.not_answered')}
          leading={<IconTile icon="circle-dashed" />}
        />
      </Card>
    );
  }

  return questionIds.map((questionId, index) => (
    <View key={questionId} testID="interview-answer" style={layout.tightStack}>
      <View style={layout.wrappingRow}>
        <Text variant="label" color="text-secondary">
          {t('summary.question_number', { number: index + 1 })}
        </Text>
        {hasRanking && strongest?.questionId === questionId && (
          <Badge tone="success" label={t('summary.strongest')} />
        )}
        {hasRanking && weakest?.questionId === questionId && (
          <Badge tone="warning" label={t('summary.weakest')} />
        )}
      </View>
      {renderAnswer(questionId)}
    </View>
  ));
}
