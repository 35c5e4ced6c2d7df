import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Question } from '@/domain/question';
import { layout } from '@/styles/layout';

import { Countdown } from './Countdown';
import type { RecorderEvent, RecorderState } from './recorder/recorderMachine';

interface RecorderOverlayProps {
  question: Question;
  state: RecorderState;
  dispatch(event: RecorderEvent): void;
  onClose(): void;
}

function PhaseAction({
  state,
  dispatch,
}: Pick<RecorderOverlayProps, 'state' | 'dispatch'>): ReactNode {
  const { t } = useTranslation('practice');
  switch (state.phase) {
    case 'narrating':
      return (
        <Button
          variant="solid"
          icon="skip-forward"
          label={t('skip_narration')}
          onPress={() => dispatch({ type: 'narrationEnded' })}
        />
      );
    case 'recording':
    case 'saving':
      return (
        <Button
          variant="dangerSolid"
          icon="square"
          label={t('stop')}
          isLoading={state.phase === 'saving'}
          onPress={() => dispatch({ type: 'stopRequested' })}
        />
      );
    default:
      return (
        <Button
          variant="solid"
          icon="video"
          label={t('skip_preparation')}
          isLoading={state.phase !== 'preparing'}
          onPress={() => dispatch({ type: 'preparationEnded' })}
        />
      );
  }
}

/** The controls over the camera preview. */
export function RecorderOverlay({
  question,
  state,
  dispatch,
  onClose,
}: RecorderOverlayProps): ReactNode {
  const { t } = useTranslation(['practice', 'common']);
  const styles = useStyleSheet(themedStyles);
  const insets = useSafeAreaInsets();
  const [isSelfViewHidden, setIsSelfViewHidden] = useState(false);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        isSelfViewHidden && styles.opaque,
        { paddingTop: insets.top + 12, paddingBottom: insets.bottom + 24 },
      ]}
    >
      <View style={styles.header}>
        <IconButton
          icon="x"
          color="text-on-fill"
          label={t('common:close')}
          onPress={onClose}
          style={styles.roundButton}
        />
        <View style={styles.status}>
          <View style={[layout.tightRow, layout.center]}>
            {state.phase === 'recording' && <View style={styles.recordingDot} />}
            {state.phase === 'narrating' && <Icon name="volume-2" size={16} color="text-on-fill" />}
            <Text variant="label" color="text-on-fill" style={layout.shrink}>
              {t(`phase.${state.phase}`)}
            </Text>
          </View>
          {state.phase === 'preparing' && (
            <Countdown deadlineMs={state.deadlineMs} totalSec={question.prepSeconds} />
          )}
          {state.phase === 'recording' && (
            <Countdown deadlineMs={state.deadlineMs} totalSec={question.maxAnswerSeconds} />
          )}
        </View>
        <IconButton
          icon={isSelfViewHidden ? 'eye' : 'eye-off'}
          color="text-on-fill"
          label={t(isSelfViewHidden ? 'show_self_view' : 'hide_self_view')}
          onPress={() => setIsSelfViewHidden(!isSelfViewHidden)}
          style={styles.roundButton}
        />
      </View>
      <ScrollView style={styles.question} contentContainerStyle={styles.questionContent}>
        <Text variant="cardTitle" color="text-on-fill" isCentered>
          {question.text}
        </Text>
      </ScrollView>
      <PhaseAction state={state} dispatch={dispatch} />
    </View>
  );
}

const panel = {
  backgroundColor: 'video-overlay',
  borderColor: 'video-overlay-border',
  borderWidth: 1,
};

const themedStyles = StyleService.create({
  overlay: { gap: 16, paddingHorizontal: 20 },
  opaque: { backgroundColor: 'video-background' },
  header: { ...layout.topAlignedRow, justifyContent: 'space-between', marginBottom: 'auto' },
  roundButton: { ...panel, width: 48, height: 48, borderRadius: 24 },
  status: {
    ...panel,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: 48,
    borderRadius: 20,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  recordingDot: { width: 10, height: 10, borderRadius: 5, backgroundColor: 'recording-indicator' },
  question: { ...panel, flexGrow: 0, borderRadius: 20 },
  questionContent: { padding: 16 },
});
