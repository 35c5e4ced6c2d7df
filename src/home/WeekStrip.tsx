import { StyleService, useStyleSheet } from '@ui-kitten/components';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { GRAPHIC_MAX_FONT_SCALE } from '@/constants/theme/typography';
import { getWeekDates } from '@/domain/calendar';
import { layout } from '@/styles/layout';

interface WeekStripProps {
  today: string;
  practiceDates: ReadonlySet<string>;
}

export function WeekStrip({ today, practiceDates }: WeekStripProps): ReactNode {
  const { t } = useTranslation('home');
  const styles = useStyleSheet(themedStyles);

  function renderDay(localDate: string): ReactNode {
    const date = dayjs(localDate);
    const isToday = localDate === today;
    const hasPractice = practiceDates.has(localDate);
    return (
      <View
        key={localDate}
        accessible
        role="img"
        aria-label={t(hasPractice ? 'day_practised' : 'day_not_practised', {
          day: date.format('dddd'),
        })}
        style={styles.day}
      >
        <Text
          variant="footnote"
          color={isToday ? 'accent-text' : 'text-secondary'}
          maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
        >
          {date.format('ddd')}
        </Text>
        <View
          style={[
            styles.circle,
            hasPractice && styles.practiceCircle,
            isToday && styles.todayCircle,
          ]}
        >
          {hasPractice ? (
            <Icon name="check" size={16} color={isToday ? 'text-on-fill' : 'success-text'} />
          ) : (
            <Text
              variant="label"
              color={isToday ? 'text-on-fill' : 'text-primary'}
              maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
            >
              {date.date()}
            </Text>
          )}
        </View>
      </View>
    );
  }

  return <Card style={styles.strip}>{getWeekDates(today).map(renderDay)}</Card>;
}

const themedStyles = StyleService.create({
  strip: { flexDirection: 'row', gap: 0, paddingHorizontal: 8, paddingVertical: 12 },
  day: { flex: 1, alignItems: 'center', gap: 6 },
  circle: { ...layout.center, width: 32, height: 32, borderRadius: 16 },
  practiceCircle: { backgroundColor: 'success-tint' },
  todayCircle: { backgroundColor: 'accent-fill' },
});
