import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';

import { ScoreRing } from './ScoreRing';
import { Caption, Text } from './Text';

interface OverallScoreProps {
  score: number;
  title: string;
  children?: ReactNode;
}

export function OverallScore({ score, title, children }: OverallScoreProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible testID="score-overall" style={styles.row}>
      <ScoreRing score={score} size="large" />
      <View style={styles.text}>
        <Caption>{t('overall_out_of_100')}</Caption>
        <Text variant="figure">{title}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: 16 },
  text: { flex: 1, gap: 4 },
});
