import type { ReactNode } from 'react';

import { useUnfinishedInterview } from '@/hooks/queries/mockInterviews';
import type { MainScreenProps } from '@/navigation/routes';

import { InterviewSummary } from './InterviewSummary';
import { NextQuestion } from './NextQuestion';

export function InterviewScreen({ route }: MainScreenProps<'Interview'>): ReactNode {
  const { interview } = route.params;
  const progress = useUnfinishedInterview();
  return progress?.interview.id === interview.id ? (
    <NextQuestion progress={progress} />
  ) : (
    <InterviewSummary interview={interview} />
  );
}
