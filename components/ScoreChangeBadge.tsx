import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';

/** Renders nothing for a change of 0. */
export function ScoreChangeBadge({ change }: { change: number }): ReactNode {
  const { t } = useTranslation();
  if (change === 0) {
    return null;
  }
  return change > 0 ? (
    <Badge tone="success" label={t('score_up', { points: change })} />
  ) : (
    <Badge tone="danger" label={t('score_down', { points: -change })} />
  );
}
