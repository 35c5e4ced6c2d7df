import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Meter } from '@/components/Meter';
import { ScoreChangeBadge } from '@/components/ScoreChangeBadge';
import { Caption, Text } from '@/components/Text';
import { computeMeanScores, computeTrend, CURRENT_LEVEL_RESULT_COUNT } from '@/domain/progress';
import { SUB_SCORE_NAMES } from '@/domain/scores';
import type { AttemptResult } from '@/domain/userStats';
import { layout } from '@/styles/layout';
import { getScoreTone } from '@/utils/scoreTone';

export function SubScoreTrends({ results }: { results: AttemptResult[] }): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const latestResults = results.slice(-CURRENT_LEVEL_RESULT_COUNT);
  const meanScores = computeMeanScores(latestResults);
  return (
    <Card>
      <View style={layout.tightStack}>
        <Text variant="cardTitle">{t('skills')}</Text>
        <Caption>{t('skills_basis', { count: latestResults.length })}</Caption>
      </View>
      {SUB_SCORE_NAMES.map(name => {
        const trend = computeTrend(name, results);
        return (
          <View key={name} accessible testID={`trend-${name}`} style={layout.tightStack}>
            <View style={layout.row}>
              <Text variant="rowTitle" style={layout.fill}>
                {t(`common:score.${name}`)}
              </Text>
              {trend === 0 && <Badge label={t('steady')} />}
              {trend !== null && <ScoreChangeBadge change={trend} />}
              <Text variant="cardTitle">{meanScores[name]}</Text>
            </View>
            <Meter share={meanScores[name] / 100} tone={getScoreTone(meanScores[name])} />
          </View>
        );
      })}
    </Card>
  );
}
