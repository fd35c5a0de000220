import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createChangeScheduler } from './dataChanges';
import { createQueryKey, type OperationId } from './queryKeys';

let queryClient: QueryClient;
let scheduler: ReturnType<typeof createChangeScheduler>;

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
  scheduler = createChangeScheduler(queryClient);
});

afterEach(() => {
  queryClient.clear();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Mounts a query that has data, and returns its `queryFn`. */
function mountQuery(operationId: OperationId, memberId?: string) {
  const queryFn = jest.fn().mockResolvedValue('refetched');
  const queryKey = createQueryKey(operationId, { path: { memberId } });
  new QueryObserver(queryClient, { queryKey, queryFn, initialData: 'cached' }).subscribe(() => undefined);
  return queryFn;
}

it('refetches once for a burst of events', async () => {
  const fetchQueue = mountQuery('listReviewQueue');

  for (const memberId of ['first', 'second', 'third'])
    scheduler.scheduleRefetch({ topic: 'submissions', memberId });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(fetchQueue).toHaveBeenCalledTimes(1);
});

it('refetches only the queries of the topic and memberId', async () => {
  const queryFunctions = [
    mountQuery('listSubmissions', 'first'),
    mountQuery('listSubmissions', 'second'),
    mountQuery('listMessages', 'first'),
  ];

  scheduler.scheduleRefetch({ topic: 'submissions', memberId: 'first' });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(queryFunctions.map((queryFn) => queryFn.mock.calls.length)).toEqual([1, 0, 0]);
});

it.each([
  ['meals', 1],
  ['recipes', 0],
] as const)('on the %s topic, refetches Today and the meal plan %d times', async (topic, expectedCount) => {
  const queryFunctions = [mountQuery('getTodaySummary', 'first'), mountQuery('listDaySummaries', 'first')];

  scheduler.scheduleRefetch({ topic });
  await jest.advanceTimersByTimeAsync(5_000);

  for (const queryFn of queryFunctions) expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});

it("on the meals topic, refetches the staff view of a member's meal plan", async () => {
  const fetchWeek = mountQuery('getMealPlanWeek', 'first');

  scheduler.scheduleRefetch({ topic: 'meals', memberId: 'first' });
  await jest.advanceTimersByTimeAsync(5_000);

  expect(fetchWeek).toHaveBeenCalledTimes(1);
});

it('delays a forum refetch by a random time of under 5 seconds', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.99);
  const fetchPosts = mountQuery('listForumPosts');

  scheduler.scheduleRefetch({ topic: 'forum' });

  await jest.advanceTimersByTimeAsync(4_000);
  expect(fetchPosts).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(fetchPosts).toHaveBeenCalledTimes(1);
});

it('replaces a first request that started before the change', async () => {
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 800, 'before')))
    .mockResolvedValue('after');
  const observer = new QueryObserver(queryClient, { queryKey: createQueryKey('getSubmission'), queryFn });
  observer.subscribe(() => undefined);

  scheduler.scheduleRefetch({ topic: 'submissions', memberId: 'first' });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(observer.getCurrentResult().data).toBe('after');
});

it("refetches only a broadcast's operations, after a random delay", async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const fetchCount = mountQuery('getUnreadNotificationCount');
  const fetchQueue = mountQuery('listReviewQueue');

  scheduler.scheduleRefetch({ topic: 'broadcast' });

  await jest.advanceTimersByTimeAsync(7_000);
  expect(fetchCount).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(fetchCount).toHaveBeenCalledTimes(1);
  expect(fetchQueue).not.toHaveBeenCalled();
});
