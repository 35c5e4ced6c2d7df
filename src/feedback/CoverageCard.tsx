import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { Caption, Text } from '@/components/Text';
import { countCovered, type Feedback } from '@/domain/feedback';
import { layout } from '@/styles/layout';

interface ChecklistProps {
  title: string;
  items: { label: string; isCovered: boolean }[];
}

function Checklist({ title, items }: ChecklistProps): ReactNode {
  const { t } = useTranslation('feedback');
  return (
    <Card>
      <View style={layout.row}>
        <Text variant="cardTitle" style={layout.fill}>
          {title}
        </Text>
        <Caption>{t('coverage.count', countCovered(items))}</Caption>
      </View>
      {items.map(({ label, isCovered }) => (
        <View key={label} style={layout.topAlignedRow}>
          <Icon
            name={isCovered ? 'circle-check' : 'circle-dashed'}
            color={isCovered ? 'success-graphic' : 'text-secondary'}
          />
          <Text
            aria-label={t(isCovered ? 'coverage.heard' : 'coverage.not_heard', { label })}
            color={isCovered ? 'text-primary' : 'text-secondary'}
            style={layout.fill}
          >
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function CoverageCard({ feedback }: { feedback: Feedback }): ReactNode {
  const { t } = useTranslation('feedback');
  // An unusable transcript says nothing about what the answer covered.
  if (feedback.warnings.includes('noisyAudio')) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('coverage.title')} />
      <Caption>{t('coverage.note')}</Caption>
      <Checklist
        title={t('coverage.key_points')}
        items={feedback.keyPointCoverage.map(({ keyPoint, isCovered }) => ({
          label: keyPoint,
          isCovered,
        }))}
      />
      <Checklist
        title={t('coverage.structure')}
        items={feedback.structureCoverage.map(({ part, isCovered }) => ({
          label: t(`structure.${part}`),
          isCovered,
        }))}
      />
    </>
  );
}
