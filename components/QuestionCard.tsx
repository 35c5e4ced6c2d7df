import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/domain/duration';
import type { Question } from '@/domain/question';
import { layout } from '@/styles/layout';
import { getScoreTone } from '@/utils/scoreTone';

import { Badge } from './Badge';
import { TouchableCard } from './Card';
import { Caption, Text } from './Text';

interface QuestionCardProps {
  question: Question;
  bestScore?: number;
}

export function QuestionBadges({ question, bestScore }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.wrappingRow}>
      <Badge tone="accent" label={t(`category.${question.category}`)} />
      <Badge label={t(`difficulty.${question.difficulty}`)} />
      {bestScore !== undefined && (
        <Badge tone={getScoreTone(bestScore)} label={t('best_score', { score: bestScore })} />
      )}
    </View>
  );
}

export const QuestionCard = memo(({ question, bestScore }: QuestionCardProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TouchableCard
      testID="question-card"
      onPress={() => navigation.navigate('QuestionDetail', { questionId: question.id })}
      style={styles.card}
    >
      <QuestionBadges question={question} bestScore={bestScore} />
      <Text variant="rowTitle">{question.text}</Text>
      <Caption>
        {t('question_timers', {
          prep: formatDuration(question.prepSeconds),
          answer: formatDuration(question.maxAnswerSeconds),
        })}
      </Caption>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({ card: { gap: 8, padding: 14 } });
