import { useState, type ReactElement } from 'react';
import { FlatList, Platform } from 'react-native';
import { QueryFallback, SavedDataBanner, type QueryState } from './query-state';

type Props<Item> = {
  query: QueryState & { hasNextPage?: boolean; isFetching: boolean; fetchNextPage?: () => unknown };
  items: Item[] | undefined;
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
};

/** A virtualised list with loading, error, empty and offline states, paging and pull to refresh. */
export function QueryList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  emptyState,
}: Props<Item>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <>
      <SavedDataBanner query={query} />
      <FlatList
        data={items}
        renderItem={({ item, index }) => renderItem(item, items?.[index - 1])}
        ListHeaderComponent={header}
        ListEmptyComponent={items ? emptyState : <QueryFallback query={query} />}
        ListFooterComponent={query.hasNextPage ? <QueryFallback query={query} /> : null}
        onEndReached={() => query.hasNextPage && query.fetchNextPage?.()}
        keyboardShouldPersistTaps="handled"
        refreshing={isRefreshing}
        onRefresh={refreshList}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
      />
    </>
  );
}
