import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useQuestion } from '@/hooks/queries/questions';

/** Renders nothing if the question has been removed. */
export function RecordAgainButton({
  questionId,
  label,
}: {
  questionId: string;
  label: string;
}): ReactNode {
  const navigation = useNavigation();
  const question = useQuestion(questionId);
  return (
    question && (
      <Button
        variant="solid"
        icon="rotate-ccw"
        label={label}
        onPress={() =>
          navigation.dispatch(StackActions.replace('Record', { question, mockInterviewId: null }))
        }
      />
    )
  );
}
