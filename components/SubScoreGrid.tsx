import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GRAPHIC_MAX_FONT_SCALE } from '@/constants/theme/typography';
import { computeScoreChange, type Scores } from '@/domain/progress';
import { SUB_SCORE_NAMES, type SubScoreName } from '@/domain/scores';

import { ScoreChangeBadge } from './ScoreChangeBadge';
import { ScoreRing } from './ScoreRing';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SubScoreGridProps {
  scores: Scores;
  previousScores?: Scores;
  onSelect?(name: SubScoreName): void;
}

export function SubScoreGrid({ scores, previousScores, onSelect }: SubScoreGridProps): ReactNode {
  const { t } = useTranslation();

  function renderCell(name: SubScoreName): ReactNode {
    const cellProps = { accessible: true, style: styles.cell, testID: `score-${name}` };
    const content = (
      <>
        <ScoreRing score={scores[name]} size="medium" />
        <Text variant="caption" isCentered maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
          {t(`score.${name}`)}
        </Text>
        {previousScores && (
          <ScoreChangeBadge change={computeScoreChange(name, previousScores, scores)} />
        )}
      </>
    );
    return onSelect ? (
      <Touchable key={name} {...cellProps} onPress={() => onSelect(name)}>
        {content}
      </Touchable>
    ) : (
      <View key={name} {...cellProps}>
        {content}
      </View>
    );
  }

  return <View style={styles.grid}>{SUB_SCORE_NAMES.map(renderCell)}</View>;
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -8,
    rowGap: 16,
  },
  cell: { alignItems: 'center', gap: 4, width: '33%' },
});
