import { QueryClient } from '@tanstack/react-query';

import { MEMBER_ID } from '../../test/factories/accounts';
import { createMessage } from '../../test/factories/messages';
import { listMessagesInfiniteOptions } from '../api/generated/@tanstack/react-query.gen';
import { cacheMessage, cacheNewestPage } from './messageCache';

const { queryKey } = listMessagesInfiniteOptions({ path: { memberId: MEMBER_ID } });
const createNumberedMessage = (number: number) =>
  createMessage({ id: String(number), sentAt: `2027-01-11T12:00:0${number}.000Z` });
const createPage = (numbers: number[], nextCursor: string | null = null) => ({
  items: numbers.map(createNumberedMessage),
  nextCursor,
});

let queryClient: QueryClient;
beforeEach(() => void (queryClient = new QueryClient()));
afterEach(() => queryClient.clear());

const setPages = (...pages) =>
  queryClient.setQueryData(queryKey, { pages, pageParams: pages.map(() => ({})) });
const listCachedIds = () =>
  queryClient.getQueryData(queryKey).pages.flatMap(({ items }) => items.map(({ id }) => id));

test('orders messages that arrive out of order or twice', () => {
  setPages(createPage([1]));

  for (const number of [3, 2, 3]) cacheMessage(queryClient, createNumberedMessage(number));

  expect(listCachedIds()).toEqual(['3', '2', '1']);
});

test('keeps a live message that an earlier request does not include', async () => {
  const request = queryClient.fetchInfiniteQuery({
    queryKey,
    queryFn: async () => createPage([1]),
    initialPageParam: {},
  });

  cacheMessage(queryClient, createNumberedMessage(2));
  await request;

  expect(listCachedIds()).toEqual(['2', '1']);
});

test('keeps older pages when the newest page overlaps them', () => {
  setPages(createPage([3, 2], 'older'), createPage([1]));

  cacheNewestPage(queryClient, MEMBER_ID, createPage([4, 3], 'older'));

  expect(listCachedIds()).toEqual(['4', '3', '2', '1']);
});

test('drops older pages when more than one page was missed', () => {
  setPages(createPage([2, 1]));

  cacheNewestPage(queryClient, MEMBER_ID, createPage([6, 5], 'older'));

  expect(listCachedIds()).toEqual(['6', '5']);
});
