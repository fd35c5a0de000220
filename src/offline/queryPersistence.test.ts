import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueryKey } from '../api/queryKeys';
import { createQueryClient } from './queryClient';
import { restorePersistedQueries, savePersistedQueries } from './queryPersistence';

const ACCOUNT_ID = 'member-1';
const MEGABYTE_TEXT = 'x'.repeat(1_000_000);
const ACCOUNT_KEY = createQueryKey('getCurrentUser');

const createScope = () => ({ accountId: ACCOUNT_ID, queryClient: createQueryClient() });
const createDayKey = (dayIndex: number) => createQueryKey('getTodaySummary', { body: dayIndex });

async function saveResponses(responses) {
  const scope = createScope();
  responses.forEach(([queryKey, data], index) =>
    scope.queryClient.setQueryData(queryKey, data, { updatedAt: Date.now() + index }),
  );
  await savePersistedQueries(scope);
  return scope;
}

async function listRestoredKeys() {
  const scope = createScope();
  await restorePersistedQueries(scope);
  return scope.queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
}

test('stores each response in its own row', async () => {
  await saveResponses([0, 1].map((dayIndex) => [createDayKey(dayIndex), MEGABYTE_TEXT]));

  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
});

test('omits a response whose UTF-8 size exceeds MAX_ROW_BYTES', async () => {
  await saveResponses([
    [createDayKey(0), '食'.repeat(600_000)],
    [createDayKey(1), 'small'],
  ]);

  expect(await listRestoredKeys()).toEqual([createDayKey(1)]);
});

test('keeps the unexpiring and the newest responses within MAX_TOTAL_BYTES', async () => {
  await saveResponses([ACCOUNT_KEY, createDayKey(0), createDayKey(1)].map((key) => [key, MEGABYTE_TEXT]));

  expect(await listRestoredKeys()).toEqual([ACCOUNT_KEY, createDayKey(1)]);
});

test('writes only the changed row', async () => {
  const scope = await saveResponses([0, 1].map((dayIndex) => [createDayKey(dayIndex), 'original']));

  scope.queryClient.setQueryData(createDayKey(1), 'changed');
  await savePersistedQueries(scope);

  expect(jest.mocked(AsyncStorage.multiSet).mock.lastCall[0]).toEqual([
    [expect.any(String), expect.stringContaining('changed')],
  ]);
});

test('deletes the row of a removed query', async () => {
  const scope = await saveResponses([[createDayKey(0), 'day']]);

  scope.queryClient.removeQueries();
  await savePersistedQueries(scope);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('deletes the single row of release 0.1.1', async () => {
  await AsyncStorage.setItem(`queries:${ACCOUNT_ID}`, JSON.stringify({ appVersion: '0.1.1', queries: [] }));
  const scope = createScope();

  await restorePersistedQueries(scope);
  await savePersistedQueries(scope);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('deletes the cache when a row is unreadable', async () => {
  await saveResponses([[createDayKey(0), 'day']]);
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  await restorePersistedQueries(createScope());

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
