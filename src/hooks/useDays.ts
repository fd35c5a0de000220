import { useQueryClient } from '@tanstack/react-query';

import { getTodaySummaryOptions, listDaySummariesOptions } from '../api/generated/@tanstack/react-query.gen';
import { composeCachedSummary, findCachedDay, getStaleTimestamp } from '../offline/cachedDays';
import { useAccount } from './useAccount';
import { useLocalToday } from './useLocalToday';
import { useQueryWithPendingLogs } from './useLogs';

/** The query of the signed-in member's Today, for hooks that `select` one part of it. */
export function useTodaySummaryOptions() {
  const queryClient = useQueryClient();
  const { id: memberId } = useAccount();
  const date = useLocalToday();
  return {
    ...getTodaySummaryOptions({ path: { memberId }, query: { date } }),
    initialData: () => composeCachedSummary(queryClient, memberId, date)?.data,
    initialDataUpdatedAt: () => composeCachedSummary(queryClient, memberId, date)?.updatedAt,
  };
}

export function useTodaySummary() {
  return useQueryWithPendingLogs(useTodaySummaryOptions());
}

/** One day of the signed-in member, with the unsent logs applied. Works offline for any day in the cache. */
export function useDaySummary(date: string) {
  const queryClient = useQueryClient();
  const { id: memberId } = useAccount();
  const { data, error, fetchStatus, refetch } = useQueryWithPendingLogs({
    ...listDaySummariesOptions({ path: { memberId }, query: { from: date, to: date } }),
    initialData: () => {
      const cachedDay = findCachedDay(queryClient, memberId, date);
      return cachedDay && [cachedDay.data];
    },
    initialDataUpdatedAt: getStaleTimestamp,
  });
  return { data: data?.[0], error, fetchStatus, refetch };
}
