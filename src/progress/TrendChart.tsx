import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { Card } from '@/components/Card';
import { Caption, Text } from '@/components/Text';
import { fonts } from '@/constants/theme/typography';
import type { AttemptResult } from '@/domain/userStats';
import { useColors } from '@/hooks/useColors';
import { layout } from '@/styles/layout';

const CHART_HEIGHT = 160;
const Y_AXIS_WIDTH = 24;
const MAX_POINT_COUNT = 30;

interface TrendChartProps {
  title: string;
  /** Not empty, oldest first. */
  results: AttemptResult[];
  getValue(result: AttemptResult): number;
  /** The axis covers at least this range. */
  axisRange: [min: number, max: number];
  targetRange?: [min: number, max: number];
}

/** The caption states what the chart shows, so screen readers skip the chart itself. */
export function TrendChart({
  title,
  results,
  getValue,
  axisRange,
  targetRange,
}: TrendChartProps): ReactNode {
  const { t } = useTranslation('progress');
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const shownResults = results.slice(-MAX_POINT_COUNT);
  const values = shownResults.map(getValue);
  const dateLabels = shownResults.map(result => dayjs(result.practiceDate).format('D MMM'));
  const lowest = Math.min(...values);
  const highest = Math.max(...values);

  const chart = (
    <LineChart
      data={values.map((value, index) => ({ index, value }))}
      xKey="index"
      yKey="value"
      width={width}
      height={CHART_HEIGHT}
      yDomain={{
        min: Math.min(axisRange[0], lowest),
        max: Math.max(axisRange[1], highest),
        nice: true,
      }}
      yAxisLabelWidth={Y_AXIS_WIDTH}
      labelStrategy="hide"
      legend={false}
      showDots
      showHorizontalGridLines
      referenceBands={
        targetRange && [
          {
            y1: targetRange[0],
            y2: targetRange[1],
            color: colors['success-graphic'],
            opacity: 0.16,
          },
        ]
      }
      theme={{
        background: colors.surface,
        plotBackground: colors.surface,
        grid: colors['card-border'],
        axis: colors['card-border'],
        mutedText: colors['text-secondary'],
        series: [colors['accent-graphic']],
        typography: { fontFamily: fonts.regular.fontFamily },
      }}
    />
  );

  return (
    <Card>
      <View accessible style={layout.tightStack}>
        <Text variant="cardTitle">{title}</Text>
        <Caption>
          {t('chart_summary', {
            count: values.length,
            first: values[0],
            latest: values[values.length - 1],
            lowest,
            highest,
          })}
        </Caption>
        {targetRange && (
          <Caption color="success-text">
            {t('target_range', { min: targetRange[0], max: targetRange[1] })}
          </Caption>
        )}
      </View>
      {values.length > 1 && (
        <View
          aria-hidden
          testID="trend-chart"
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          <View style={styles.chart}>{width > 0 && chart}</View>
          <View style={styles.dates}>
            <Text variant="footnote" color="text-secondary">
              {dateLabels[0]}
            </Text>
            <Text variant="footnote" color="text-secondary">
              {dateLabels[dateLabels.length - 1]}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  dates: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: 36,
    paddingRight: 8,
  },
});
