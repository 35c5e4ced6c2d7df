import { useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItem } from 'react-native';

import { QuestionCard } from '@/components/QuestionCard';
import { Caption, Text } from '@/components/Text';
import type { Question } from '@/domain/question';
import { useUserStats } from '@/hooks/queries/user';
import { layout } from '@/styles/layout';

/** In screen heights. Each keystroke renders the window again, so it is kept small. */
const WINDOW_SIZE = 5;

/** Personal questions must come first in `questions`. */
export const QuestionList = memo(({ questions }: { questions: Question[] }): ReactNode => {
  const { t } = useTranslation(['library', 'common']);
  const bestScores = useUserStats().data?.bestScores;
  const listRef = useRef<FlatList<Question>>(null);
  const personalCount = questions.filter(question => question.category === 'Personal').length;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [questions]);

  const renderItem: ListRenderItem<Question> = ({ item: question, index }) => {
    const isPersonal = index < personalCount;
    const isSectionStart = index === 0 || index === personalCount;
    return (
      <View style={layout.stack}>
        {isSectionStart && (
          <View>
            <Text role="heading" variant="title">
              {isPersonal
                ? t('personal_section', { count: personalCount })
                : t('common:question_count', { count: questions.length - personalCount })}
            </Text>
            <Caption>{t(isPersonal ? 'personal_origin' : 'library_origin')}</Caption>
          </View>
        )}
        <QuestionCard question={question} bestScore={bestScores?.[question.id]} />
      </View>
    );
  };

  return (
    <FlatList
      ref={listRef}
      testID="question-list"
      data={questions}
      renderItem={renderItem}
      contentContainerStyle={layout.pageContent}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={WINDOW_SIZE}
    />
  );
});
