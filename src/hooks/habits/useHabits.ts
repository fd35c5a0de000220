import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { updateHabitSettings, type HabitSettingsChanges, type WeightEntries } from '../../api/generated';
import {
  getHabitSettingsOptions,
  getHabitSettingsQueryKey,
  getWeightEntriesInfiniteOptions,
  listHabitEntriesOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../api/queryKeys';
import { findCachedDay, getStaleTimestamp, listCachedResponses } from '../../offline/cachedDays';
import { useQueueEntries } from '../../offline/durableQueue';
import { applyPendingLogs, logOutbox } from '../../offline/logOutbox';
import { addDaysToDate } from '../../utils/dates';
import { createUpdatedAt } from '../../utils/timestamps';
import { useAccount } from '../useAccount';
import { useLastLogDate } from '../useLastLogDate';
import { saveLog, useQueryWithPendingLogs } from '../useLogs';

export const HABIT_HISTORY_DAYS = 30;

/** The newest cached history, with today's entries from the cached day. Covers a day that begins offline. */
function composeCachedHistory(queryClient: QueryClient, memberId: string, today: string) {
  const [history] = listCachedResponses(queryClient, 'listHabitEntries', memberId);
  const day = findCachedDay(queryClient, memberId, today);
  if (!history && !day) return undefined;
  return [...(history?.data ?? []).filter(({ date }) => date < today), ...(day?.data.habitEntries ?? [])];
}

export function getHabitHistoryOptions(memberId: string, today: string) {
  return listHabitEntriesOptions({
    path: { memberId },
    query: { from: addDaysToDate(today, 1 - HABIT_HISTORY_DAYS), to: today },
  });
}

/** The entries of the last HABIT_HISTORY_DAYS days, with the unsent logs. `isEnabled: false` only reads the cache. */
export function useHabitHistory({ isEnabled = true } = {}) {
  const queryClient = useQueryClient();
  const { id: memberId } = useAccount();
  const lastDate = useLastLogDate();
  return useQueryWithPendingLogs({
    ...getHabitHistoryOptions(memberId, lastDate),
    enabled: isEnabled,
    initialData: () => composeCachedHistory(queryClient, memberId, lastDate),
    initialDataUpdatedAt: getStaleTimestamp,
  });
}

export function getWeightPagesOptions(memberId: string) {
  return {
    ...getWeightEntriesInfiniteOptions({ path: { memberId } }),
    // A generated queryFn reads an object as request overrides, and a string as the cursor.
    initialPageParam: { path: { memberId } },
    getNextPageParam: ({ nextCursor }: WeightEntries) => nextCursor,
  };
}

/** The loaded weigh-ins of the signed-in member, with the unsent logs applied. */
export function useWeightEntries() {
  const { id: memberId } = useAccount();
  const queueEntries = useQueueEntries(logOutbox);
  const options = getWeightPagesOptions(memberId);
  return useInfiniteQuery({
    ...options,
    select(data) {
      const { pages } = applyPendingLogs(options.queryKey, data, queueEntries);
      return { entries: pages.flatMap(({ entries }) => entries), startingWeight: pages[0]?.startingWeight };
    },
  });
}

export function useHabitSettings() {
  const { id: memberId } = useAccount();
  return useQuery(getHabitSettingsOptions({ path: { memberId } }));
}

export function useUpdateHabitSettings() {
  const queryClient = useQueryClient();
  const { id: memberId } = useAccount();
  const queryKey = getHabitSettingsQueryKey({ path: { memberId } });
  return useMutation({
    meta: { skipsInvalidation: true },
    // Mutations of one scope run in order, so the last response is the current state.
    scope: { id: 'habitSettings' },
    mutationFn: async (changes: HabitSettingsChanges) =>
      (await updateHabitSettings({ path: { memberId }, body: changes })).data,
    async onSuccess(settings, { goals }) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, settings);
      if (goals) void invalidateOperations(queryClient, ['getProgressSummary', 'getTodaySummary']);
    },
  });
}

/** Sets the manual value of one day. A null `value` clears it. `customName` labels the log of a custom habit while it is unsent. */
export function saveHabitValue(
  habitKey: string,
  date: string,
  value: number | null,
  customName?: string,
): Promise<boolean> {
  return saveLog('habitEntry', { habitKey, date, value, customName, updatedAt: createUpdatedAt() });
}

/** Resolves to the function that undoes the addition, or to null on failure. */
async function saveAddition(
  save: (fields: { id: string; isDeleted: boolean; updatedAt: string }) => Promise<boolean>,
) {
  const id = randomUUID();
  const saveState = (isDeleted: boolean) => save({ id, isDeleted, updatedAt: createUpdatedAt() });
  return (await saveState(false)) ? () => saveState(true) : null;
}

export function saveWaterAddition(date: string, volumeMl: number) {
  return saveAddition((fields) => saveLog('waterAddition', { ...fields, date, volumeMl }));
}

export function saveCountAddition(habitKey: string, date: string, customName: string) {
  return saveAddition((fields) => saveLog('countAddition', { ...fields, habitKey, date, customName }));
}

export function saveWeighInRemoval(date: string, weightKg: number): Promise<boolean> {
  return saveLog('weighInRemoval', { date, value: weightKg, updatedAt: createUpdatedAt() });
}
