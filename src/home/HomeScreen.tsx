import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuestionCard } from '@/components/QuestionCard';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { MINUTE_MS } from '@/domain/limits';
import { starterQuestions } from '@/domain/questions';
import { useUser, useUserStats } from '@/hooks/queries/user';
import { useNow } from '@/hooks/useNow';

import { RecentAttempts } from './RecentAttempts';
import { Shortcuts } from './Shortcuts';
import { TodayPanel } from './TodayPanel';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

function Greeting(): ReactNode {
  const { t } = useTranslation('home');
  const { displayName } = useUser();
  const hour = new Date(useNow(MINUTE_MS)).getHours();
  return (
    <View accessible role="heading" style={styles.greeting}>
      <Text color="text-secondary">{t(`greeting.${getDayPeriod(hour)}`)}</Text>
      <Text variant="heading" numberOfLines={1}>
        {displayName}
      </Text>
    </View>
  );
}

/** The classics that the user has not answered yet. */
function StarterSet(): ReactNode {
  const { t } = useTranslation('home');
  const bestScores = useUserStats().data?.bestScores ?? {};
  const questions = starterQuestions.filter(question => !(question.id in bestScores));
  return (
    questions.length > 0 && (
      <>
        <SectionHeader title={t('starter_set')} />
        {questions.map(question => (
          <QuestionCard key={question.id} question={question} />
        ))}
      </>
    )
  );
}

export function HomeScreen(): ReactNode {
  return (
    <Screen isTab>
      <ScrollBody>
        <Greeting />
        <TodayPanel />
        <Shortcuts />
        <RecentAttempts />
        <StarterSet />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ greeting: { marginVertical: 4 } });
