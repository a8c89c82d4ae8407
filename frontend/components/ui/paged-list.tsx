import { useFocusEffect } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { KEYBOARD_SCROLLING } from '@/lib/keyboard-scrolling';
import { LoadMoreButton } from './load-more-button';
import { QueryView, StaleNotice, type QueryState } from './query-view';

const REFRESH_ON_RETURN_AFTER_MS = 30_000;
const CONTENT_STYLE = { paddingHorizontal: 12, paddingTop: 10 };

/** A plain query will do; an infinite one also loads further pages. */
interface ListQuery extends QueryState {
  dataUpdatedAt: number;
  isFetching: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}

interface PagedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor'
> {
  ref?: Ref<FlashListRef<Item>>;
  query: ListQuery;
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

/** Tabs stay mounted, so a list that has been out of sight is refreshed on return. */
function useRefreshOnReturn(query: ListQuery): void {
  const latest = useRef(query);
  useEffect(() => {
    latest.current = query;
  });
  useFocusEffect(
    useCallback(() => {
      const { dataUpdatedAt, isFetching, refetch } = latest.current;
      const isOld = dataUpdatedAt > 0 && Date.now() - dataUpdatedAt > REFRESH_ON_RETURN_AFTER_MS;
      if (isOld && !isFetching) refetch();
    }, []),
  );
}

export function PagedList<Item>({
  query,
  items,
  keyOf,
  renderItem,
  empty,
  header,
  footer,
  ...list
}: PagedListProps<Item>): ReactNode {
  const pull = usePullToRefresh(() => query.refetch());
  useRefreshOnReturn(query);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View className="pb-2.5">{renderItem(item, index)}</View>}
      {...pull}
      {...KEYBOARD_SCROLLING}
      onEndReached={query.error ? undefined : loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
      // Otherwise a new first item, or another filter, would start out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={
        <View>
          <StaleNotice query={query} className="mb-2.5" />
          {header ? <View className="gap-2.5 pb-2.5">{header}</View> : null}
        </View>
      }
      ListEmptyComponent={
        query.data === undefined ? <QueryView query={query}>{() => null}</QueryView> : <>{empty}</>
      }
      ListFooterComponent={
        // The last card stays clear of a floating button.
        <View className="gap-2.5 pb-24">
          <LoadMoreButton query={query} onPress={loadMore} />
          {footer}
        </View>
      }
      {...list}
    />
  );
}
