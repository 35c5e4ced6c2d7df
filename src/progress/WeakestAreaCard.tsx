import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScoreRing } from '@/components/ScoreRing';
import { Caption, Text } from '@/components/Text';
import { findWeakestArea } from '@/domain/progress';
import { starterQuestions } from '@/domain/questions';
import { MAX_IDEAL_WPM, MIN_IDEAL_WPM } from '@/domain/scores';
import type { AttemptResult } from '@/domain/userStats';
import { useQuestionLookup } from '@/hooks/queries/questions';
import { layout } from '@/styles/layout';

export function WeakestAreaCard({ results }: { results: AttemptResult[] }): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const navigation = useNavigation();
  const findQuestion = useQuestionLookup();
  const { name, meanScore, questionIds } = findWeakestArea(results);
  // Every recent question can have been removed with its resume.
  const question = questionIds.map(findQuestion).find(Boolean) ?? starterQuestions[0];

  return (
    <Card testID="weakest-area">
      <View accessible style={layout.row}>
        <ScoreRing score={meanScore} size="medium" />
        <View style={layout.rowBody}>
          <Caption>{t('weakest_area')}</Caption>
          <Text variant="figure">{t(`common:score.${name}`)}</Text>
        </View>
      </View>
      <Text>{t(`common:advice.${name}`, { min: MIN_IDEAL_WPM, max: MAX_IDEAL_WPM })}</Text>
      {question && (
        <>
          <View>
            <Caption>{t('suggested_question')}</Caption>
            <Text variant="cardTitle">{question.text}</Text>
          </View>
          <Button
            variant="solid"
            icon="target"
            label={t('practise_question')}
            onPress={() => navigation.navigate('QuestionDetail', { questionId: question.id })}
          />
        </>
      )}
    </Card>
  );
}
