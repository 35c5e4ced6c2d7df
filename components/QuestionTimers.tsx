import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/domain/duration';
import type { Question } from '@/domain/question';

import { Columns } from './Columns';
import { StatTile } from './StatTile';

export function QuestionTimers({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation('library');
  return (
    <Columns>
      <StatTile icon="timer" label={t('prep_time')} value={formatDuration(question.prepSeconds)} />
      <StatTile
        icon="video"
        label={t('answer_time')}
        value={formatDuration(question.maxAnswerSeconds)}
      />
    </Columns>
  );
}
