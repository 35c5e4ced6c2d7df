import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { Fragment, memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Span, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { Caption, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDuration } from '@/domain/duration';
import type { Feedback } from '@/domain/feedback';
import { createParagraphs, type TranscriptWord } from '@/domain/transcript';
import { layout } from '@/styles/layout';

interface SeekProps {
  onSeek(positionSec: number): void;
}

/** The recognizer writes everything in lower case. */
function capitalizeWord(text: string, index: number): string {
  const needsCapital = index === 0 || /^i($|')/.test(text);
  return needsCapital ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

/** Words have no role, because VoiceOver would stop at each as a link. */
function Paragraph({ words, onSeek }: SeekProps & { words: TranscriptWord[] }): ReactNode {
  const { t } = useTranslation('feedback');
  const styles = useStyleSheet(themedStyles);
  const startSec = words[0]?.startSec ?? 0;
  return (
    <View>
      <Touchable
        accessibilityHint={t('seek_hint')}
        onPress={() => onSeek(startSec)}
        style={layout.tightRow}
      >
        <Icon name="play" size={14} color="accent-text" />
        <Text variant="label" color="accent-text">
          {formatDuration(startSec)}
        </Text>
      </Touchable>
      <Text variant="paragraph">
        {words.map(({ followingPause: pause, ...word }, index) => (
          <Fragment key={index}>
            <Span
              accessibilityRole="none"
              onPress={() => onSeek(word.startSec)}
              style={word.isFiller && styles.filler}
            >
              {capitalizeWord(word.text, index)}
            </Span>{' '}
            {pause && (
              <>
                <Span
                  accessibilityRole="none"
                  onPress={() => onSeek(pause.startSec)}
                  style={styles.pause}
                >
                  {t('transcript.pause', { seconds: Math.round(pause.endSec - pause.startSec) })}
                </Span>{' '}
              </>
            )}
          </Fragment>
        ))}
      </Text>
    </View>
  );
}

export const Transcript = memo(
  ({ feedback, onSeek }: SeekProps & { feedback: Feedback }): ReactNode => {
    const { t } = useTranslation('feedback');
    const styles = useStyleSheet(themedStyles);
    // A long answer has hundreds of pressable words. They render after the scores are on screen.
    const words = useDeferredValue(feedback.words, []);
    return (
      <>
        <SectionHeader title={t('transcript.title')} />
        <Card testID="transcript" style={styles.card}>
          <Caption>{t('transcript.note')}</Caption>
          {createParagraphs(words, feedback.timelineEvents).map((paragraph, index) => (
            <Paragraph key={index} words={paragraph} onSeek={onSeek} />
          ))}
        </Card>
      </>
    );
  },
);

const themedStyles = StyleService.create({
  card: { gap: 4 },
  filler: {
    backgroundColor: 'warning-tint',
    color: 'warning-text',
    textDecorationLine: 'underline',
  },
  pause: { backgroundColor: 'accent-tint', color: 'accent-text' },
});
