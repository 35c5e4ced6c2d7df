import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { SwitchRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { Screen, ScreenFooter } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { inferCareerTracks } from '@/domain/careerTracks';
import { MOCK_INTERVIEW_LENGTHS, type MockInterviewLength } from '@/domain/mockInterview';
import { CAREER_TRACKS } from '@/domain/question';
import { useStartMockInterview } from '@/hooks/queries/mockInterviews';
import { usePersonalQuestions } from '@/hooks/queries/questions';
import { useRecordings } from '@/hooks/queries/recordings';
import { useUser, useUserStats } from '@/hooks/queries/user';
import type { MainScreenProps } from '@/navigation/routes';

const RECENT_ANSWER_COUNT = 50;

export function InterviewSetupScreen({ navigation }: MainScreenProps<'InterviewSetup'>): ReactNode {
  const { t } = useTranslation(['interview', 'common']);
  const { targetRole } = useUser();
  const { data: personalQuestions = [] } = usePersonalQuestions();
  const recentResults = useUserStats().data?.recentResults.slice(-RECENT_ANSWER_COUNT) ?? [];
  const recordings = useRecordings();
  const startInterview = useStartMockInterview();
  const [careerTrack, setCareerTrack] = useState(inferCareerTracks(targetRole)[0] ?? 'general');
  const [questionCount, setQuestionCount] = useState<MockInterviewLength>(5);
  const [includesPersonal, setIncludesPersonal] = useState(true);
  const hasPersonalQuestions = personalQuestions.length > 0;

  function handleStart(): void {
    startInterview.mutate(
      {
        careerTrack,
        questionCount,
        personalQuestions: includesPersonal ? personalQuestions : [],
        recentQuestionIds: new Set(
          [...recentResults, ...recordings].map(answer => answer.questionId),
        ),
      },
      { onSuccess: interview => navigation.replace('Interview', { interview }) },
    );
  }

  return (
    <Screen>
      <TopBar title={t('title')} />
      <ScrollBody>
        <Text color="text-secondary">{t('setup.introduction')}</Text>
        <SectionHeader title={t('common:career_track_label')} />
        <ChipGroup
          label={t('common:career_track_label')}
          options={CAREER_TRACKS}
          value={careerTrack}
          getOptionLabel={track => t(`common:career_track.${track}`)}
          onChange={setCareerTrack}
        />
        <SectionHeader title={t('setup.length')} />
        <ChipGroup
          label={t('setup.length')}
          options={MOCK_INTERVIEW_LENGTHS}
          value={questionCount}
          getOptionLabel={String}
          onChange={setQuestionCount}
        />
        <RowGroup>
          <SwitchRow
            icon="file-text"
            label={t('setup.include_resume')}
            description={hasPersonalQuestions ? undefined : t('setup.no_resume_questions')}
            value={includesPersonal && hasPersonalQuestions}
            isDisabled={!hasPersonalQuestions}
            onChange={setIncludesPersonal}
          />
        </RowGroup>
      </ScrollBody>
      <ScreenFooter>
        <ErrorNotice error={startInterview.error} />
        <Button
          variant="solid"
          label={t('setup.start')}
          isLoading={startInterview.isPending || startInterview.isSuccess}
          onPress={handleStart}
        />
      </ScreenFooter>
    </Screen>
  );
}
