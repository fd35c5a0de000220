import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { createDurableQueue } from './durableQueue';

const HOUR_MS = 3_600_000;

const createHttpError = (status?: number) =>
  new AxiosError('request failed', undefined, undefined, undefined, status && { status });

/** `failures` maps a payload to the error that each of its deliveries throws. */
async function openQueue(failures = {}, accountId = 'account-1') {
  const attempts: string[] = [];
  const queue = createDurableQueue<string>({
    name: 'test',
    async deliver(payload) {
      attempts.push(payload);
      if (failures[payload]) throw failures[payload];
    },
  });
  await queue.open({ accountId, queryClient: new QueryClient() });
  const listStates = () =>
    queue.store
      .getState()
      .map(({ payload, problem }) => `${payload} ${problem ? 'dead-lettered' : 'pending'}`);
  return { queue, attempts, listStates };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('delivers entries in order', async () => {
  const { queue, attempts } = await openQueue();

  await Promise.all(['first', 'second', 'third'].map(queue.enqueue));
  await jest.runAllTimersAsync();

  expect(attempts).toEqual(['first', 'second', 'third']);
});

test('removes delivered entries', async () => {
  const { queue, listStates } = await openQueue();

  await Promise.all(['first', 'second', 'third'].map(queue.enqueue));
  await jest.runAllTimersAsync();

  expect(listStates()).toEqual([]);
});

test.each([
  ['a network error', undefined],
  ['401', 401],
  ['429', 429],
  ['a gateway 503', 503],
])('keeps an entry pending, ahead of the next, through an hour of %s', async (_description, status) => {
  const { queue, attempts, listStates } = await openQueue({ first: createHttpError(status) });

  await Promise.all(['first', 'second'].map(queue.enqueue));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(listStates()).toEqual(['first pending', 'second pending']);
  expect(attempts).not.toContain('second');
});

test('doubles the delay between retries', async () => {
  const { queue, attempts } = await openQueue({ first: createHttpError() });

  await queue.enqueue('first');
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(attempts).toHaveLength(4);
});

test('dead-letters a refused entry', async () => {
  const { queue, listStates } = await openQueue({ first: createHttpError(400) });

  await Promise.all(['first', 'second'].map(queue.enqueue));
  await jest.runAllTimersAsync();

  expect(listStates()).toEqual(['first dead-lettered']);
});

test('delivers the next entry after a refusal', async () => {
  const { queue, attempts } = await openQueue({ first: createHttpError(400) });

  await Promise.all(['first', 'second'].map(queue.enqueue));
  await jest.runAllTimersAsync();

  expect(attempts).toEqual(['first', 'second']);
});

test('dead-letters an entry after five 500 responses', async () => {
  const { queue, attempts, listStates } = await openQueue({ first: createHttpError(500) });

  await queue.enqueue('first');
  await jest.runAllTimersAsync();

  expect(attempts).toHaveLength(5);
  expect(listStates()).toEqual(['first dead-lettered']);
});

test('delivers stored entries in order after a restart', async () => {
  const payloads = Array.from({ length: 12 }, (_, index) => `entry ${index}`);
  const { queue } = await openQueue({ 'entry 0': createHttpError() });
  await Promise.all(payloads.map(queue.enqueue));
  queue.close();

  const { attempts } = await openQueue();
  await jest.runAllTimersAsync();

  expect(attempts).toEqual(payloads);
});

test("never delivers one account's entries for another", async () => {
  const { queue } = await openQueue({ first: createHttpError() });
  await queue.enqueue('first');
  queue.close();

  const { attempts } = await openQueue({}, 'account-2');
  await jest.runAllTimersAsync();

  expect(attempts).toEqual([]);
});

test('rejects an entry that cannot be stored', async () => {
  const { queue } = await openQueue();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  await expect(queue.enqueue('first')).rejects.toThrow('disk full');
});

test('withdraws an entry that cannot be stored', async () => {
  const { queue, attempts, listStates } = await openQueue();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  await Promise.allSettled([queue.enqueue('first')]);

  expect([...attempts, ...listStates()]).toEqual([]);
});
