import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { NumberedList } from '@/components/NumberedList';
import { OverallScore } from '@/components/OverallScore';
import { SectionHeader } from '@/components/SectionHeader';
import { SubScoreGrid } from '@/components/SubScoreGrid';
import { Caption } from '@/components/Text';
import type { Feedback } from '@/domain/feedback';
import { computeMeanScores, rankSubScores } from '@/domain/progress';
import { MAX_IDEAL_WPM, MIN_IDEAL_WPM } from '@/domain/scores';

const FOCUS_AREA_COUNT = 3;

interface InterviewScoresProps {
  /** Not empty. */
  feedbackList: Feedback[];
  questionCount: number;
}

export function InterviewScores({ feedbackList, questionCount }: InterviewScoresProps): ReactNode {
  const { t } = useTranslation(['interview', 'common']);
  const meanScores = computeMeanScores(feedbackList);
  const offTopicCount = feedbackList.filter(feedback =>
    feedback.warnings.includes('offTopic'),
  ).length;
  const focusAreas = rankSubScores(meanScores)
    .slice(0, FOCUS_AREA_COUNT)
    .map(name =>
      t('summary.focus_area', {
        name: t(`common:score.${name}`),
        score: meanScores[name],
        advice: t(`common:advice.${name}`, { min: MIN_IDEAL_WPM, max: MAX_IDEAL_WPM }),
      }),
    );

  return (
    <>
      <Card>
        <OverallScore score={meanScores.overall} title={t('summary.mean_score')}>
          <Caption>
            {t('summary.scored_count', { scored: feedbackList.length, total: questionCount })}
          </Caption>
        </OverallScore>
        {offTopicCount > 0 && (
          <Notice tone="warning" message={t('summary.off_topic', { count: offTopicCount })} />
        )}
      </Card>
      <Card>
        <SubScoreGrid scores={meanScores} />
      </Card>
      <SectionHeader title={t('summary.focus_areas')} />
      <NumberedList items={focusAreas} />
    </>
  );
}
