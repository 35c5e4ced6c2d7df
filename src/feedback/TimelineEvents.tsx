import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import { formatDuration } from '@/domain/duration';
import type { TimelineEvent } from '@/domain/feedback';
import { layout } from '@/styles/layout';

const COLLAPSED_EVENT_COUNT = 4;

const ICONS: Record<TimelineEvent['type'], IconName> = {
  filledPause: 'message-circle',
  fillerPhrase: 'message-circle',
  longPause: 'pause',
  gazeAversion: 'eye-off',
};

interface TimelineEventsProps {
  events: TimelineEvent[];
  onSeek(positionSec: number): void;
}

export function TimelineEvents({ events, onSeek }: TimelineEventsProps): ReactNode {
  const { t } = useTranslation('feedback');
  const [isExpanded, setIsExpanded] = useState(false);
  if (events.length === 0) {
    return null;
  }
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  return (
    <RowGroup>
      {visibleEvents.map(({ type, startSec, endSec }) => (
        <Touchable
          key={`${type}-${startSec}`}
          accessibilityHint={t('seek_hint')}
          onPress={() => onSeek(startSec)}
          style={styles.row}
        >
          <Icon name={ICONS[type]} size={18} color="text-secondary" />
          <Text style={layout.fill}>
            {t(`event.${type}`, { seconds: Math.round(endSec - startSec) })}
          </Text>
          <Text variant="label" color="accent-text">
            {formatDuration(startSec)}
          </Text>
        </Touchable>
      ))}
      {visibleEvents.length < events.length && (
        <Button
          variant="plain"
          label={t('show_all_events', { total: events.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingHorizontal: 16, paddingVertical: 12 },
});
