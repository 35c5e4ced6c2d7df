import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { TopBar } from '@/components/TopBar';
import { libraryQuestions } from '@/domain/questions';
import { createSearchIndex, EMPTY_QUESTION_FILTER, filterQuestions } from '@/domain/questionSearch';
import { usePersonalQuestions } from '@/hooks/queries/questions';
import type { TabRoutes } from '@/navigation/routes';

import { LibraryFilters } from './LibraryFilters';
import { QuestionList } from './QuestionList';

function NoPersonalQuestions(): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const personalQuery = usePersonalQuestions();
  if (!personalQuery.data) {
    return <QueryFallback query={personalQuery} />;
  }
  return (
    <StatusView
      illustration="document"
      title={t('no_personal.title')}
      message={t('no_personal.message')}
    >
      <Button
        variant="solid"
        label={t('no_personal.action')}
        onPress={() => navigation.navigate('Resume')}
      />
    </StatusView>
  );
}

export function LibraryScreen({ route }: BottomTabScreenProps<TabRoutes, 'Library'>): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const { data: personalQuestions } = usePersonalQuestions();
  const [filter, setFilter] = useState(EMPTY_QUESTION_FILTER);
  // Typing stays responsive while the list renders.
  const appliedFilter = useDeferredValue(filter);
  const searchIndex = useMemo(
    () => createSearchIndex([...(personalQuestions ?? []), ...libraryQuestions]),
    [personalQuestions],
  );
  const questions = useMemo(
    () => filterQuestions(searchIndex, appliedFilter),
    [searchIndex, appliedFilter],
  );

  useEffect(() => {
    if (route.params?.shouldClearFilters) {
      setFilter(EMPTY_QUESTION_FILTER);
    }
  }, [route.params]);

  const emptyState =
    appliedFilter.category === 'Personal' && !personalQuestions?.length ? (
      <NoPersonalQuestions />
    ) : (
      <StatusView illustration="search" title={t('no_match.title')} message={t('no_match.message')}>
        <Button label={t('no_match.action')} onPress={() => setFilter(EMPTY_QUESTION_FILTER)} />
      </StatusView>
    );

  return (
    <Screen isTab>
      <TopBar isTab title={t('common:tab.Library')} />
      <LibraryFilters
        filter={filter}
        matchCount={questions.length}
        onChange={changes => setFilter({ ...filter, ...changes })}
      />
      {questions.length > 0 ? (
        <QuestionList questions={questions} />
      ) : (
        <ScrollBody>{emptyState}</ScrollBody>
      )}
    </Screen>
  );
}
