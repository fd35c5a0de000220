import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '../theme';
import { Banner } from './Banner';
import { RowGroupItem } from './Card';
import { QueryFallback, type QueryState } from './QueryView';
import { ScreenFooter, ScreenFrame, useBottomInset, useRefreshControl } from './Screen';

/** The result of `useQuery` or of `useInfiniteQuery`. */
interface ListQueryState extends QueryState {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface ListScreenProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'extraData' | 'onEndReachedThreshold'
> {
  query: ListQueryState;
  /** The items of all loaded pages, or `undefined` until the first page has loaded. */
  items: readonly Item[] | undefined;
  keyExtractor: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** `cards` puts a gap between items, `rows` joins them in one card, `plain` adds nothing. */
  variant?: 'cards' | 'rows' | 'plain';
  emptyState: ReactNode;
  skeleton?: ReactNode;
  /** Fixed above the list. */
  header?: ReactNode;
  /** Scrolls with the list, above its first item. */
  listHeader?: ReactNode;
  /** Fixed below the list. */
  footer?: ReactNode;
  /** A change of this value scrolls the list to the top. */
  scrollKey?: string;
}

/** A virtualized list with pull to refresh, pagination, and the loading, error, offline and empty states. */
export function ListScreen<Item>({
  query,
  items,
  renderItem,
  variant = 'cards',
  emptyState,
  skeleton,
  header,
  listHeader,
  footer,
  scrollKey,
  ...listProps
}: ListScreenProps<Item>) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  const lastIndex = (items?.length ?? 0) - 1;
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    if (scrollKey !== undefined) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  function fetchNextPage() {
    if (query.hasNextPage && query.fetchStatus === 'idle') void query.fetchNextPage?.();
  }

  function renderListItem({ item, index }: { item: Item; index: number }) {
    const content = renderItem(item, index);
    return variant === 'rows' ? (
      <RowGroupItem isFirst={index === 0} isLast={index === lastIndex}>
        {content}
      </RowGroupItem>
    ) : (
      <View style={variant === 'cards' && styles.cardItem}>{content}</View>
    );
  }

  return (
    <ScreenFrame header={header}>
      <FlashList
        {...listProps}
        ref={listRef}
        data={items}
        renderItem={renderListItem}
        refreshControl={refreshControl}
        onEndReached={fetchNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ ...styles.content, paddingBottom: (footer ? 0 : bottomInset) + spacing.md }}
        ListHeaderComponent={listHeader ? <View style={styles.listHeader}>{listHeader}</View> : null}
        ListEmptyComponent={
          <View style={(items || query.fetchStatus !== 'fetching') && styles.emptyState}>
            {items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
          </View>
        }
        ListFooterComponent={<NextPageStatus query={query} onRetry={fetchNextPage} />}
      />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

function NextPageStatus({ query, onRetry }: { query: ListQueryState; onRetry: () => void }) {
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label="Loading more" style={styles.nextPage} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={styles.nextPage}>
      <Banner message="We couldn't load more." action={{ label: 'Retry', onPress: onRetry }} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  cardItem: { paddingBottom: spacing.md },
  emptyState: { minHeight: 320 },
  nextPage: { paddingVertical: spacing.lg },
});
