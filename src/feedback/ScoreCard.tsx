import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { OverallScore } from '@/components/OverallScore';
import { ScoreRing } from '@/components/ScoreRing';
import { Sheet } from '@/components/Sheet';
import { SubScoreGrid } from '@/components/SubScoreGrid';
import { Caption, Text } from '@/components/Text';
import type { Attempt } from '@/domain/attempt';
import type { Feedback } from '@/domain/feedback';
import { computeScoreChange } from '@/domain/progress';
import type { SubScoreName } from '@/domain/scores';
import { usePreviousAttempt } from '@/hooks/queries/attempts';
import { useLoadedFeedback } from '@/hooks/queries/feedback';
import { layout } from '@/styles/layout';
import { getScoreTone } from '@/utils/scoreTone';

import { describeSubScore } from './describeSubScore';

function OverallChange({ change }: { change: number }): ReactNode {
  const { t } = useTranslation('feedback');
  if (change === 0) {
    return <Caption>{t('change.none')}</Caption>;
  }
  return (
    <Text variant="label" color={change > 0 ? 'success-text' : 'danger-text'}>
      {t(change > 0 ? 'change.up' : 'change.down', { points: Math.abs(change) })}
    </Text>
  );
}

export function ScoreCard({
  attempt,
  feedback,
}: {
  attempt: Attempt;
  feedback: Feedback;
}): ReactNode {
  const { t } = useTranslation('feedback');
  const [selectedName, setSelectedName] = useState<SubScoreName | null>(null);
  const { data: previousAttempt } = usePreviousAttempt(attempt);
  const [previousFeedback] = useLoadedFeedback(previousAttempt ? [previousAttempt.id] : []);
  // A fluent answer to the wrong question scores well overall, so a warning replaces the praise.
  const [firstWarning] = feedback.warnings;
  const title = firstWarning
    ? t(`warning.${firstWarning}.title`)
    : t(`verdict.${getScoreTone(feedback.overall)}`);

  return (
    <>
      <Card>
        <OverallScore score={feedback.overall} title={title}>
          {previousFeedback && (
            <OverallChange change={computeScoreChange('overall', previousFeedback, feedback)} />
          )}
        </OverallScore>
        {feedback.warnings.map(warning => (
          <Notice key={warning} tone="warning" message={t(`warning.${warning}.message`)} />
        ))}
      </Card>
      <Card>
        <SubScoreGrid
          scores={feedback}
          previousScores={previousFeedback}
          onSelect={setSelectedName}
        />
        <Caption isCentered>{t('sub_score_hint')}</Caption>
      </Card>
      {selectedName && (
        <Sheet
          title={t(`score.${selectedName}`, { ns: 'common' })}
          onClose={() => setSelectedName(null)}
        >
          <View style={layout.row}>
            <ScoreRing score={feedback[selectedName]} size="medium" />
            <Text style={layout.fill}>{describeSubScore(selectedName, feedback, t)}</Text>
          </View>
          <Notice message={t(`limitation.${selectedName}`)} />
        </Sheet>
      )}
    </>
  );
}
