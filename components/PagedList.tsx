import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { PagedQuery } from '@/hooks/queries/types';
import { layout } from '@/styles/layout';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { QueryFallback } from './QueryFallback';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Defaults to the query's data. */
  items?: Item[];
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  emptyState: ReactNode;
}

/** A virtualized list that fetches the next page near its end. */
export function PagedList<Item extends { id: string }>({
  query,
  items = query.data,
  renderItem,
  header,
  emptyState,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  const footer = (
    <View style={layout.stack}>
      {!items && <QueryFallback query={query} />}
      {items?.length === 0 && !query.hasNextPage && emptyState}
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      {query.hasNextPage && (
        <Button
          variant="plain"
          label={t('load_more')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );

  return (
    <FlatList
      testID="paged-list"
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={layout.pageContent}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      onEndReached={handleEndReached}
      onEndReachedThreshold={0.5}
    />
  );
}
