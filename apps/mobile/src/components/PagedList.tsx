import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { getVisibleData } from '../lib/queryData';
import { QueryStatusView } from './QueryStatusView';

type Props<Item> = Omit<FlashListProps<Item>, 'data' | 'onRefresh' | 'ListEmptyComponent' | 'ListFooterComponent'> & {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery<Item>;
  emptyView: ReactElement;
  footer?: ReactNode;
  /** Refetches whatever else the screen shows, on a pull to refresh. */
  onRefresh?(): Promise<unknown>;
};

/** A list that pages as it scrolls, refreshes on pull, and shows its loading, offline, error and empty states. */
export function PagedList<Item>({ query, emptyView, footer, onRefresh, ...listProps }: Props<Item>): ReactElement {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pages = getVisibleData(query)?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), onRefresh?.()]);
    setIsRefreshing(false);
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Waits for a refetch in flight. fetchNextPage would cancel it, which leaves the loaded pages stale.
    if (query.fetchStatus !== 'idle') await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={1}
      // The default keeps the first visible row in position, which hides rows that a refresh adds above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      data={items}
      refreshing={isRefreshing && isOnline}
      onRefresh={() => void refreshList()}
      onEndReached={() => void loadNextPage()}
      ListEmptyComponent={pages ? emptyView : <QueryStatusView query={query} />}
      ListFooterComponent={
        <>
          {(query.isFetchingNextPage || query.isFetchNextPageError) && (
            <QueryStatusView query={{ error: query.error, fetchStatus: query.fetchStatus, refetch: loadNextPage }} />
          )}
          {footer}
        </>
      }
    />
  );
}
