import type { ReactNode } from 'react';
import { getErrorMessage } from '../format';
import { ErrorState, List, SkeletonCards, Spinner, type ListProps } from '../ui';
import { useIsOnline } from './online-state';
import { getUsableData, QueryFallback, type QueryState } from './query-view';

interface PagedQueryState<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
  isPlaceholderData: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface PagedListProps<Item> extends Omit<
  ListProps<Item>,
  'items' | 'isOutdated' | 'onEndReached' | 'onRefresh'
> {
  query: PagedQueryState<Item>;
  /** Filters the loaded items. */
  isItemShown?: (item: Item) => boolean;
  skeleton?: ReactNode;
}

/** A List over an infinite query, with paging, pull to refresh and every loading state. */
export function PagedList<Item>({
  query,
  isItemShown = () => true,
  desktopColumnCount,
  skeleton = <SkeletonCards desktopColumnCount={desktopColumnCount} />,
  empty,
  footer,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const isOnline = useIsOnline();
  const data = getUsableData(query);

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // During a refetch the first call only waits for it. Cancelling it would leave stale pages.
    if (query.fetchStatus === 'fetching') await query.fetchNextPage({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  async function refreshPages(): Promise<void> {
    if (isOnline) await query.refetch();
  }

  return (
    <List
      {...listProps}
      desktopColumnCount={desktopColumnCount}
      items={data?.pages.flatMap((page) => page.items).filter(isItemShown) ?? []}
      isOutdated={query.isPlaceholderData}
      empty={
        data && !query.isPlaceholderData ? (
          empty
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )
      }
      footer={
        <>
          {query.isFetchingNextPage && <Spinner label="Loading more" />}
          {query.isFetchNextPageError && (
            <ErrorState
              message={getErrorMessage(query.error)}
              onRetry={() => void loadNextPage()}
            />
          )}
          {footer}
        </>
      }
      onEndReached={() => void loadNextPage()}
      onRefresh={refreshPages}
    />
  );
}
