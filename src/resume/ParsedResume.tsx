import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconTile } from '@/components/IconTile';
import { NavigationCard } from '@/components/NavigationCard';
import { ErrorNotice, Notice, OfflineHint } from '@/components/Notice';
import { ScreenFooter } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { Caption, Text } from '@/components/Text';
import type { Resume } from '@/domain/resume';
import { useGenerateQuestions, usePersonalQuestions } from '@/hooks/queries/questions';
import { useDeleteResume, type ResumeUpload } from '@/hooks/queries/resumes';
import { useIsOnline } from '@/hooks/useIsOnline';
import { layout } from '@/styles/layout';

import { ResumeUploadStatus } from './ResumeUploadStatus';

export function ParsedResume({
  resume,
  upload,
}: {
  resume: Resume;
  upload: ResumeUpload;
}): ReactNode {
  const { t } = useTranslation('resume');
  const navigation = useNavigation();
  const isDisabled = !useIsOnline() || upload.transfer !== null;
  const generateQuestions = useGenerateQuestions();
  const deleteResume = useDeleteResume();
  const questionCount = usePersonalQuestions().data?.length ?? 0;
  const [confirmation, setConfirmation] = useState<'replace' | 'delete' | null>(null);
  const removalMessage = t('questions_removed', { count: questionCount });

  function openPersonalQuestions(): void {
    navigation.navigate(
      'Tabs',
      { screen: 'Library', params: { shouldClearFilters: true } },
      { pop: true },
    );
  }

  return (
    <>
      <ScrollBody>
        <ResumeUploadStatus upload={upload} />
        <Card>
          <View style={layout.row}>
            <IconTile icon="file-text" tone="success" />
            <View style={layout.rowBody}>
              <Text variant="cardTitle" numberOfLines={2}>
                {resume.fileName}
              </Text>
              <Caption>{t('parsed', { count: resume.skills.length })}</Caption>
            </View>
          </View>
          <Text>{resume.summary}</Text>
        </Card>
        {questionCount > 0 && (
          <NavigationCard
            icon="sparkles"
            title={t('question_count', { count: questionCount })}
            subtitle={t('open_library')}
            onPress={openPersonalQuestions}
          />
        )}

        <SectionHeader title={t('skills')} />
        <Card style={layout.wrappingRow}>
          {resume.skills.map(skill => (
            <Badge key={skill} tone="accent" label={skill} />
          ))}
        </Card>
        <Button
          icon="upload"
          label={t('replace.label')}
          isDisabled={isDisabled}
          onPress={() => setConfirmation('replace')}
        />
        <Button
          variant="dangerPlain"
          label={t('delete.label')}
          isDisabled={isDisabled}
          onPress={() => setConfirmation('delete')}
        />
      </ScrollBody>

      <ScreenFooter>
        <OfflineHint />
        <ErrorNotice error={generateQuestions.error} />
        {generateQuestions.isSuccess && (
          <Notice tone="success" message={t('generated', { count: generateQuestions.data })} />
        )}
        <Button
          variant="solid"
          icon="sparkles"
          label={t('generate')}
          isDisabled={isDisabled}
          isLoading={generateQuestions.isPending}
          onPress={() => generateQuestions.mutate(resume.id)}
        />
      </ScreenFooter>

      {/* iOS presents the picker from this sheet, so the sheet stays until a file is chosen. */}
      {confirmation === 'replace' && !upload.transfer && (
        <ConfirmSheet
          title={t('replace.title')}
          message={`${removalMessage} ${t('replace.message')}`}
          confirmLabel={t('replace.confirm')}
          mutation={{ isPending: upload.mutation.isPending, error: null }}
          onConfirm={() =>
            upload.mutation.mutate(undefined, { onSettled: () => setConfirmation(null) })
          }
          onClose={() => setConfirmation(null)}
        />
      )}
      {confirmation === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t('delete.title')}
          message={removalMessage}
          confirmLabel={t('delete.confirm')}
          mutation={deleteResume}
          onConfirm={() => deleteResume.mutate(resume.id)}
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
