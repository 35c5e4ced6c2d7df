import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Caption, Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { formatDuration } from '@/domain/duration';
import type { Recording } from '@/domain/recording';
import { useQuestionText } from '@/hooks/queries/questions';
import { useRecording } from '@/hooks/queries/recordings';
import type { MainScreenProps } from '@/navigation/routes';
import { layout } from '@/styles/layout';

import { RecordingPlayer } from './RecordingPlayer';
import { ReviewActions } from './ReviewActions';

function ReviewContent({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation('practice');
  const questionText = useQuestionText(recording.questionId);
  return (
    <>
      <ScrollBody contentContainerStyle={layout.aboveFooter}>
        <View style={layout.tightStack}>
          <Text variant="cardTitle" numberOfLines={3}>
            {questionText}
          </Text>
          <Caption>
            {t('saved_on_phone', { duration: formatDuration(recording.durationSec) })}
          </Caption>
        </View>
        <RecordingPlayer recording={recording} />
      </ScrollBody>
      <ReviewActions recording={recording} />
    </>
  );
}

export function ReviewScreen({ route }: MainScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation('practice');
  // Read once: a discarded recording is removed before this screen closes.
  const [recording] = useState(useRecording(route.params.attemptId));
  return (
    <Screen>
      <TopBar title={t('review')} />
      {recording && <ReviewContent recording={recording} />}
    </Screen>
  );
}
