import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';
import type { Attempt } from '@/domain/attempt';
import { formatDuration } from '@/domain/duration';
import { useAnalysisDeadline } from '@/hooks/useAnalysisDeadline';
import { useDateLabel } from '@/hooks/useDateLabel';

import { AnswerRow } from './AnswerRow';
import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ScoreRing } from './ScoreRing';

function AttemptIndicator({ attempt }: { attempt: Attempt }): ReactNode {
  if (attempt.overall !== null) {
    return <ScoreRing score={attempt.overall} size="small" />;
  }
  if (attempt.status === 'failed') {
    return <IconTile icon="circle-alert" tone="danger" />;
  }
  return (
    <IconTile icon={attempt.status === 'recorded' ? 'cloud-upload' : 'sparkles'} tone="accent" />
  );
}

export function AttemptRow({
  attempt: storedAttempt,
  trailingIcon,
}: {
  attempt: Attempt;
  trailingIcon?: IconName;
}): ReactNode {
  const { t } = useTranslation();
  const attempt = useAnalysisDeadline(storedAttempt);
  const dateLabel = useDateLabel(attempt.practiceDate);
  const stateLabel =
    attempt.status === 'scored'
      ? t(`visibility.${attempt.visibility}`)
      : t(`attempt_status.${attempt.status}`);
  return (
    <AnswerRow
      questionId={attempt.questionId}
      caption={[dateLabel, formatDuration(attempt.durationSec), stateLabel].join(' · ')}
      leading={<AttemptIndicator attempt={attempt} />}
      trailing={trailingIcon && <Icon name={trailingIcon} color="text-secondary" />}
    />
  );
}

/** Opens the attempt's Feedback. */
export const AttemptCard = memo(({ attempt }: { attempt: Attempt }): ReactNode => {
  const navigation = useNavigation();
  return (
    <TouchableCard
      testID="attempt-card"
      onPress={() => navigation.navigate('Feedback', { attemptId: attempt.id })}
    >
      <AttemptRow attempt={attempt} trailingIcon="chevron-right" />
    </TouchableCard>
  );
});
