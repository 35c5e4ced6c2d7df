import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Question } from '@/domain/question';
import { findLibraryQuestion } from '@/domain/questions';
import { fetchPersonalQuestions, generateQuestions } from '@/services/questionService';

import { PINNED } from '../session/queryClient';
import { useSession } from '../session/useSession';
import type { Mutation } from './types';

export const questionKeys = { personal: [PINNED, 'personalQuestions'] };

export function usePersonalQuestions(): UseQueryResult<Question[]> {
  const session = useSession();
  return useQuery({
    queryKey: questionKeys.personal,
    queryFn: () => fetchPersonalQuestions(session),
  });
}

/** The lookup returns null for a removed question, and undefined while that is not yet known. */
export function useQuestionLookup(): (questionId: string) => Question | null | undefined {
  const { data: personalQuestions } = usePersonalQuestions();
  return questionId => {
    const question =
      findLibraryQuestion(questionId) ?? personalQuestions?.find(({ id }) => id === questionId);
    return question ?? (personalQuestions && null);
  };
}

export function useQuestion(questionId: string): Question | null | undefined {
  const findQuestion = useQuestionLookup();
  return findQuestion(questionId);
}

export function useQuestionText(questionId: string): string {
  const { t } = useTranslation();
  const question = useQuestion(questionId);
  return question?.text ?? t(question === null ? 'question_removed' : 'personal_question');
}

/** Takes a resume id, and resolves to the number of new questions. */
export function useGenerateQuestions(): Mutation<string, number> {
  const session = useSession();
  return useMutation({
    mutationFn: resumeId => generateQuestions(session, resumeId),
    onSettled: () => session.queryClient.invalidateQueries({ queryKey: questionKeys.personal }),
  });
}
