import { useNavigation } from '@react-navigation/native';
import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { libraryQuestions } from '@/domain/questions';
import { pickPracticeQuestion } from '@/domain/questionSelection';
import { computeStreak } from '@/domain/streak';
import { EMPTY_USER_STATS } from '@/domain/userStats';
import { usePersonalQuestions } from '@/hooks/queries/questions';
import { useRecordings } from '@/hooks/queries/recordings';
import { useUser, useUserStats } from '@/hooks/queries/user';
import { useToday } from '@/hooks/useNow';
import { layout } from '@/styles/layout';

import { WeekStrip } from './WeekStrip';

/** The streak, the random-question action and the week strip. */
export function TodayPanel(): ReactNode {
  const { t } = useTranslation('home');
  const styles = useStyleSheet(themedStyles);
  const navigation = useNavigation();
  const today = useToday();
  const { targetRole } = useUser();
  const { data: stats = EMPTY_USER_STATS } = useUserStats();
  const { data: personalQuestions = [] } = usePersonalQuestions();
  const sentRecordings = useRecordings().filter(
    ({ state }) => state !== 'capturing' && state !== 'recorded',
  );

  // Sent answers count at once, so that practice without a connection extends the streak.
  const practiceDates = new Set([
    ...stats.practiceDates,
    ...sentRecordings.map(recording => recording.practiceDate),
  ]);
  const streakDayCount = computeStreak(practiceDates, today);
  const prompt = streakDayCount === 0 ? 'start' : 'keep';

  function openRandomQuestion(): void {
    const answeredQuestionIds = new Set(Object.keys(stats.bestScores));
    const question = pickPracticeQuestion(
      [...personalQuestions, ...libraryQuestions],
      { targetRole, answeredQuestionIds },
      Math.random,
    );
    navigation.navigate('QuestionDetail', { questionId: question.id });
  }

  return (
    <>
      <View style={styles.panel}>
        <View accessible style={styles.streak}>
          <Icon name="flame" size={34} color="illustration-yellow" />
          <View style={layout.fill}>
            <Text variant="figure" color="text-on-fill">
              {t('streak', { count: streakDayCount })}
            </Text>
            <Text variant="caption" color="text-on-fill">
              {t(`streak_prompt.${practiceDates.has(today) ? 'done' : prompt}`)}
            </Text>
          </View>
        </View>
        <Button
          variant="surface"
          icon="shuffle"
          label={t('random_question')}
          onPress={openRandomQuestion}
        />
      </View>
      <WeekStrip today={today} practiceDates={practiceDates} />
    </>
  );
}

const themedStyles = StyleService.create({
  panel: { backgroundColor: 'accent-fill', borderRadius: 20, gap: 12, padding: 12 },
  streak: { ...layout.row, padding: 4 },
});
