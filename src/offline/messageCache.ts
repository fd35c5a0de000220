import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Message, MessagePage, MessagesRead } from '../api/generated';
import { listMessagesInfiniteOptions } from '../api/generated/@tanstack/react-query.gen';

type Pages = InfiniteData<MessagePage>;

/** `update` must be idempotent: it runs again after a fetch in flight, whose response may predate it. */
function updateThread(queryClient: QueryClient, memberId: string, update: (data: Pages) => Pages): void {
  const { queryKey } = listMessagesInfiniteOptions({ path: { memberId } });
  const applyUpdate = () => queryClient.setQueryData<Pages>([...queryKey], (data) => data && update(data));
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(applyUpdate, () => undefined);
  applyUpdate();
}

function mapMessages(data: Pages, mapMessage: (message: Message) => Message): Pages {
  return { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(mapMessage) })) };
}

function hasMessage({ pages }: Pages, messageId: string): boolean {
  return pages.some(({ items }) => items.some(({ id }) => id === messageId));
}

function insertMessages(data: Pages, messages: Message[]): Pages {
  const [newestPage, ...olderPages] = data.pages;
  const newMessages = messages.filter(({ id }) => !hasMessage(data, id));
  if (!newestPage || newMessages.length === 0) return data;
  const items = [...newMessages, ...newestPage.items].sort((first, second) =>
    second.sentAt.localeCompare(first.sentAt),
  );
  return { ...data, pages: [{ ...newestPage, items }, ...olderPages] };
}

export function cacheMessage(queryClient: QueryClient, message: Message): void {
  updateThread(queryClient, message.memberId, (data) => insertMessages(data, [message]));
}

export function cacheReceipt(
  queryClient: QueryClient,
  { memberId, isReadByMember, lastSentAt, readAt }: MessagesRead,
): void {
  const isCovered = (message: Message) =>
    message.isFromMember !== isReadByMember && message.sentAt <= lastSentAt;
  updateThread(queryClient, memberId, (data) =>
    mapMessages(data, (message) =>
      !message.readAt && isCovered(message) ? { ...message, readAt } : message,
    ),
  );
}

/** Adds what the cache has missed. If more than `page` was missed, older pages are dropped, leaving no gap. */
export function cacheNewestPage(queryClient: QueryClient, memberId: string, page: MessagePage): void {
  const readTimes = new Map(page.items.map(({ id, readAt }) => [id, readAt]));
  const oldestMessage = page.items.at(-1);
  updateThread(queryClient, memberId, (data) => {
    if (page.nextCursor && oldestMessage && !hasMessage(data, oldestMessage.id)) {
      const cachedMessages = data.pages.flatMap(({ items }) => items);
      const laterMessages = cachedMessages.filter(({ sentAt }) => sentAt > oldestMessage.sentAt);
      return insertMessages({ pages: [page], pageParams: data.pageParams.slice(0, 1) }, laterMessages);
    }
    return mapMessages(insertMessages(data, page.items), (message) => {
      const readAt = readTimes.get(message.id);
      return readAt && !message.readAt ? { ...message, readAt } : message;
    });
  });
}
