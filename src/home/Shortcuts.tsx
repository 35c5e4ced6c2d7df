import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Icon } from '@/components/Icon';
import { Caption, Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { findNextQuestionIndex } from '@/domain/mockInterview';
import { useUnfinishedInterview } from '@/hooks/queries/mockInterviews';

interface ShortcutProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
}

function Shortcut({ icon, title, subtitle, onPress }: ShortcutProps): ReactNode {
  return (
    <TouchableCard onPress={onPress} style={styles.shortcut}>
      <Icon name={icon} size={24} />
      <View>
        <Text variant="cardTitle">{title}</Text>
        <Caption>{subtitle}</Caption>
      </View>
    </TouchableCard>
  );
}

export function Shortcuts(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const progress = useUnfinishedInterview();
  return (
    <Columns>
      <Shortcut
        icon="messages-square"
        title={t('mock_interview')}
        subtitle={
          progress
            ? t('continue_interview', { number: findNextQuestionIndex(progress) + 1 })
            : t('mock_interview_description')
        }
        onPress={() =>
          progress
            ? navigation.navigate('Interview', { interview: progress.interview })
            : navigation.navigate('InterviewSetup')
        }
      />
      <Shortcut
        icon="chart-line"
        title={t('progress')}
        subtitle={t('progress_description')}
        onPress={() => navigation.navigate('Progress')}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1, gap: 8, padding: 14 } });
