import { StyleService, useStyleSheet } from '@ui-kitten/components';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Meter } from '@/components/Meter';
import { Text } from '@/components/Text';
import { GRAPHIC_MAX_FONT_SCALE } from '@/constants/theme/typography';
import { countByCategory, countByWeek } from '@/domain/progress';
import type { AttemptResult } from '@/domain/userStats';
import { useToday } from '@/hooks/useNow';
import { layout } from '@/styles/layout';

const WEEK_COUNT = 6;
const MAX_BAR_HEIGHT = 96;

export function WeeklyPractice({ results }: { results: AttemptResult[] }): ReactNode {
  const { t } = useTranslation('progress');
  const styles = useStyleSheet(themedStyles);
  const weeks = countByWeek(results, useToday(), WEEK_COUNT);
  const maxCount = Math.max(1, ...weeks.map(week => week.answerCount));
  return (
    <Card>
      <Text variant="cardTitle">{t('by_week')}</Text>
      <View style={styles.weeks}>
        {weeks.map(({ weekStart, answerCount }) => (
          <View
            key={weekStart}
            accessible
            role="img"
            aria-label={t('week_summary', {
              date: dayjs(weekStart).format('D MMMM'),
              count: answerCount,
            })}
            style={styles.week}
          >
            <Text variant="label" isCentered maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
              {answerCount}
            </Text>
            <View
              style={[
                styles.bar,
                answerCount === 0 && styles.emptyBar,
                { height: (MAX_BAR_HEIGHT * answerCount) / maxCount },
              ]}
            />
            <Text
              variant="tabLabel"
              color="text-secondary"
              isCentered
              maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
            >
              {dayjs(weekStart).format('D MMM')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function CategoryPractice({ results }: { results: AttemptResult[] }): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  return (
    <Card>
      <Text variant="cardTitle">{t('by_category')}</Text>
      {countByCategory(results).map(({ category, answerCount }) => (
        <View key={category} accessible style={layout.tightStack}>
          <View style={layout.row}>
            <Text variant="rowTitle" style={layout.fill}>
              {t(`common:category.${category}`)}
            </Text>
            <Text variant="cardTitle">{answerCount}</Text>
          </View>
          <Meter share={answerCount / results.length} />
        </View>
      ))}
    </Card>
  );
}

const themedStyles = StyleService.create({
  weeks: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  week: { flex: 1, gap: 4 },
  bar: { minHeight: 6, marginHorizontal: 4, borderRadius: 10, backgroundColor: 'accent-graphic' },
  emptyBar: { backgroundColor: 'card-border' },
});
