import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useQuestionText } from '@/hooks/queries/questions';
import { layout } from '@/styles/layout';

import { Caption, Text } from './Text';

interface AnswerRowProps {
  questionId: string;
  caption: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

/** The summary line of an attempt or a recording. */
export function AnswerRow({ questionId, caption, leading, trailing }: AnswerRowProps): ReactNode {
  const questionText = useQuestionText(questionId);
  return (
    <View style={layout.row}>
      {leading}
      <View style={layout.rowBody}>
        <Text variant="rowTitle" numberOfLines={2}>
          {questionText}
        </Text>
        <Caption>{caption}</Caption>
      </View>
      {trailing}
    </View>
  );
}
