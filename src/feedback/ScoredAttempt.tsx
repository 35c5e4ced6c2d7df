import { useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AttemptVideo } from '@/components/AttemptVideo';
import { NumberedList } from '@/components/NumberedList';
import { QueryFallback } from '@/components/QueryFallback';
import { ScreenFooter } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { Attempt } from '@/domain/attempt';
import { useFeedback } from '@/hooks/queries/feedback';
import { useQuestionText } from '@/hooks/queries/questions';
import { useAttemptPlayback } from '@/hooks/useAttemptPlayback';
import { layout } from '@/styles/layout';

import { CoverageCard } from './CoverageCard';
import { DeliveryTiles } from './DeliveryTiles';
import { RecordAgainButton } from './RecordAgainButton';
import { ScoreCard } from './ScoreCard';
import { SharingSection } from './SharingSection';
import { TimelineEvents } from './TimelineEvents';
import { Transcript } from './Transcript';

export function ScoredAttempt({ attempt }: { attempt: Attempt }): ReactNode {
  const { t } = useTranslation(['feedback', 'common']);
  const questionText = useQuestionText(attempt.questionId);
  const feedbackQuery = useFeedback(attempt.id);
  const playback = useAttemptPlayback();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const videoOffsetRef = useRef(0);
  const feedback = feedbackQuery.data;

  const { playAttempt } = playback;
  const seekVideo = useCallback(
    (positionSec: number) => {
      scrollViewRef.current?.scrollTo({ y: videoOffsetRef.current, animated: !isMotionReduced });
      playAttempt(attempt, positionSec);
    },
    [attempt, isMotionReduced, playAttempt],
  );

  return (
    <>
      <ScrollView ref={scrollViewRef} contentContainerStyle={layout.pageContent}>
        <Text variant="title">{questionText}</Text>
        {feedback ? (
          <>
            <ScoreCard attempt={attempt} feedback={feedback} />
            <DeliveryTiles feedback={feedback} />
            <SectionHeader title={t('tips')} />
            <NumberedList items={feedback.tips} />
            <CoverageCard feedback={feedback} />
            <SectionHeader title={t('common:your_answer')} />
            <View onLayout={event => (videoOffsetRef.current = event.nativeEvent.layout.y)}>
              <AttemptVideo attempt={attempt} playback={playback} label={t('common:your_answer')} />
            </View>
            <TimelineEvents events={feedback.timelineEvents} onSeek={seekVideo} />
            <Transcript feedback={feedback} onSeek={seekVideo} />
            <SharingSection attempt={attempt} />
          </>
        ) : (
          <QueryFallback query={feedbackQuery} />
        )}
      </ScrollView>
      <ScreenFooter>
        <RecordAgainButton questionId={attempt.questionId} label={t('retry')} />
      </ScreenFooter>
    </>
  );
}
