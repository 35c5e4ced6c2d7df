import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { NavigationCard } from '@/components/NavigationCard';
import { Notice } from '@/components/Notice';
import { QuestionBadges } from '@/components/QuestionCard';
import { QuestionTimers } from '@/components/QuestionTimers';
import { Caption, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Question } from '@/domain/question';
import { useUserStats } from '@/hooks/queries/user';
import { useNarration } from '@/hooks/useNarration';
import { layout } from '@/styles/layout';

function KeyPointsCard({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation('library');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.disclosure}
      >
        <Text variant="cardTitle" style={layout.fill}>
          {t('key_points')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="text-secondary" />
      </Touchable>
      {isExpanded && (
        <>
          {question.keyPoints.map(keyPoint => (
            <View key={keyPoint} style={layout.topAlignedRow}>
              <Icon name="check" size={20} color="accent-text" />
              <Text style={layout.fill}>{keyPoint}</Text>
            </View>
          ))}
          <Caption>{t(`structure_advice.${question.answerType}`)}</Caption>
        </>
      )}
    </Card>
  );
}

export function QuestionOverview({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const narration = useNarration(question.text);
  const bestScore = useUserStats().data?.bestScores[question.id];
  return (
    <>
      <Card>
        <QuestionBadges question={question} bestScore={bestScore} />
        <Text role="heading" variant="figure">
          {question.text}
        </Text>
        <Button
          variant="plain"
          icon={narration.isSpeaking ? 'square' : 'volume-2'}
          label={t(narration.isSpeaking ? 'stop_narration' : 'play_narration')}
          onPress={narration.toggleSpeech}
          style={styles.narrationButton}
        />
        {narration.hasFailed && <Notice tone="danger" message={t('common:narration_failed')} />}
      </Card>
      <QuestionTimers question={question} />
      <KeyPointsCard question={question} />
      {question.category !== 'Personal' && (
        <NavigationCard
          icon="users-round"
          title={t('common:community_answers')}
          subtitle={t('community_description')}
          onPress={() => navigation.navigate('CommunityFeed', { questionId: question.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  disclosure: { ...layout.row, marginVertical: -8 },
  narrationButton: { alignSelf: 'flex-start', marginVertical: -8, paddingHorizontal: 0 },
});
