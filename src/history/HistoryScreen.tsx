import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { layout } from '@/styles/layout';

import { AttemptHistory } from './AttemptHistory';
import { InterviewHistory } from './InterviewHistory';

const VIEWS = ['answers', 'interviews'] as const;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation('home');
  const [view, setView] = useState<(typeof VIEWS)[number]>('answers');
  return (
    <Screen>
      <TopBar title={t('history.title')} />
      <View style={layout.pageHeader}>
        <ChipGroup
          label={t('history.title')}
          options={VIEWS}
          value={view}
          getOptionLabel={option => t(`history.${option}`)}
          onChange={setView}
        />
      </View>
      {view === 'answers' ? <AttemptHistory /> : <InterviewHistory />}
    </Screen>
  );
}
