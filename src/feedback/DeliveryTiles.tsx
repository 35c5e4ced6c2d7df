import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { StatTile } from '@/components/StatTile';
import type { Feedback } from '@/domain/feedback';
import { MAX_IDEAL_WPM, MIN_IDEAL_WPM } from '@/domain/scores';

export function DeliveryTiles({ feedback }: { feedback: Feedback }): ReactNode {
  const { t } = useTranslation('feedback');
  const fillerExamples = feedback.fillerExamples.map(text => t('quoted', { text })).join(', ');
  return (
    <Columns>
      <StatTile
        icon="gauge"
        label={t('speaking_pace')}
        value={t('wpm', { wpm: Math.round(feedback.wpm) })}
        caption={t('pace_target', { min: MIN_IDEAL_WPM, max: MAX_IDEAL_WPM })}
      />
      <StatTile
        icon="message-circle"
        label={t('fillers_heard')}
        value={String(feedback.fillerCount)}
        caption={fillerExamples || t('no_fillers')}
      />
    </Columns>
  );
}
