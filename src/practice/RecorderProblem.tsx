import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { IllustrationName } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { TopBar } from '@/components/TopBar';

interface RecorderProblemProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

export function RecorderProblem({
  actionLabel,
  onAction,
  ...statusProps
}: RecorderProblemProps): ReactNode {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  return (
    <Screen>
      <TopBar />
      <ScrollBody>
        <StatusView {...statusProps}>
          <Button variant="solid" label={actionLabel} onPress={onAction} />
          <Button variant="plain" label={t('not_now')} onPress={navigation.goBack} />
        </StatusView>
      </ScrollBody>
    </Screen>
  );
}
