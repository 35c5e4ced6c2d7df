import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { Caption } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { MIN_TREND_RESULT_COUNT } from '@/domain/progress';
import { MAX_IDEAL_WPM, MIN_IDEAL_WPM } from '@/domain/scores';
import type { AttemptResult } from '@/domain/userStats';
import { useUserStats } from '@/hooks/queries/user';

import { CategoryPractice, WeeklyPractice } from './PracticeVolume';
import { SubScoreTrends } from './SubScoreTrends';
import { TrendChart } from './TrendChart';
import { WeakestAreaCard } from './WeakestAreaCard';

function ProgressContent({ results }: { results: AttemptResult[] }): ReactNode {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();

  if (results.length === 0) {
    return (
      <StatusView illustration="chart" title={t('empty.title')} message={t('empty.message')}>
        <Button
          variant="solid"
          label={t('empty.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
        />
      </StatusView>
    );
  }
  return (
    <>
      {results.length < MIN_TREND_RESULT_COUNT && (
        <Notice
          message={t('too_few_results', { count: results.length, needed: MIN_TREND_RESULT_COUNT })}
        />
      )}
      <TrendChart
        title={t('overall')}
        results={results}
        getValue={result => result.overall}
        axisRange={[40, 100]}
      />
      <WeakestAreaCard results={results} />
      <SubScoreTrends results={results} />
      <TrendChart
        title={t('pace')}
        results={results}
        getValue={result => Math.round(result.wpm)}
        axisRange={[100, 180]}
        targetRange={[MIN_IDEAL_WPM, MAX_IDEAL_WPM]}
      />
      <TrendChart
        title={t('fillers')}
        results={results}
        getValue={result => Number(result.fillersPerMinute.toFixed(1))}
        axisRange={[0, 4]}
      />
      <WeeklyPractice results={results} />
      <CategoryPractice results={results} />
      <Caption isCentered>{t('basis', { count: results.length })}</Caption>
    </>
  );
}

/** Reads one document, however long the history is. */
export function ProgressScreen(): ReactNode {
  const { t } = useTranslation('progress');
  const statsQuery = useUserStats();
  return (
    <Screen>
      <TopBar title={t('title')} />
      <ScrollBody>
        {statsQuery.data ? (
          <ProgressContent results={statsQuery.data.recentResults} />
        ) : (
          <QueryFallback query={statsQuery} />
        )}
      </ScrollBody>
    </Screen>
  );
}
