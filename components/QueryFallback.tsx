import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { Button } from './Button';
import { LoadingCards } from './LoadingCards';
import { StatusView } from './StatusView';

interface QueryFallbackProps {
  query: { error: unknown; refetch(): unknown };
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage(query.error);
  if (!errorMessage) {
    return <LoadingCards />;
  }
  return (
    <StatusView illustration="problem" title={t('load_failed')} message={errorMessage}>
      <Button label={t('try_again')} onPress={query.refetch} />
    </StatusView>
  );
}
