import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText, Banner, IconButton } from '../../components';
import type { useMessages } from '../../hooks/messages/useMessages';
import { spacing } from '../../theme';
import { formatRelativeDay } from '../../utils/dates';
import { MessageRow } from './MessageRow';
import { PhotoViewer } from './PhotoViewer';
import type { ThreadItem } from './threadItems';
import { UnsentMessageRow } from './UnsentMessageRow';

/** Within this fraction of the viewport from the bottom, the list follows new messages. */
const BOTTOM_THRESHOLD = 0.4;
const POSITION_OPTIONS = { startRenderingFromBottom: true, autoscrollToBottomThreshold: BOTTOM_THRESHOLD };

interface MessageListProps {
  items: ThreadItem[];
  query: ReturnType<typeof useMessages>;
}

export function MessageList({ items, query }: MessageListProps) {
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [photoMessageId, setPhotoMessageId] = useState<string | null>(null);
  const photoMessage = query.data?.find(({ id }) => id === photoMessageId);
  const lastItem = items.at(-1);
  const lastUnsentKey = lastItem?.type === 'unsent' ? lastItem.key : null;

  useEffect(() => {
    if (lastUnsentKey) listRef.current?.scrollToEnd({ animated: true });
  }, [lastUnsentKey]);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const bottomDistance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsScrolledUp(bottomDistance > layoutMeasurement.height * BOTTOM_THRESHOLD);
  }

  function renderItem({ item }: { item: ThreadItem }) {
    if (item.type === 'unsent') return <UnsentMessageRow entry={item.entry} isLast={item.isLast} />;
    if (item.type === 'day') {
      return (
        <AppText variant="caption" tone="muted" align="center" role="heading" style={styles.day}>
          {formatRelativeDay(item.date)}
        </AppText>
      );
    }
    const { key, type, ...rowProps } = item;
    return <MessageRow {...rowProps} onOpenPhoto={setPhotoMessageId} />;
  }

  return (
    <View style={styles.fill}>
      <FlashList
        ref={listRef}
        // The oldest day may continue on the next page. As the first row, its separator would anchor the scroll position.
        data={query.hasNextPage ? items.slice(1) : items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      <View style={styles.topOverlay}>
        {query.isFetchingNextPage && <ActivityIndicator size={20} aria-label="Loading earlier messages" />}
        {query.isFetchNextPageError && !query.isFetching && isScrolledUp && (
          <Banner
            message="We couldn't load earlier messages."
            action={{ label: 'Retry', onPress: loadOlderMessages }}
          />
        )}
      </View>
      {isScrolledUp && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="chevron-down"
            label="Jump to the latest message"
            onPress={() => listRef.current?.scrollToEnd({ animated: true })}
          />
        </View>
      )}
      {photoMessage && <PhotoViewer message={photoMessage} onClose={() => setPhotoMessageId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  topOverlay: { position: 'absolute', top: spacing.xs, left: spacing.gutter, right: spacing.gutter },
  jumpButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.sm },
});
