import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getTodaySummaryOptions, listDaySummariesOptions } from '../api/generated/@tanstack/react-query.gen';
import type { OperationRequest } from '../api/queryKeys';
import { composeCachedSummary, findCachedDay } from '../offline/cachedDays';
import { addDaysToDate } from '../utils/dates';
import { useAccount } from './useAccount';
import { useLocalToday } from './useLocalToday';
import { useQueryWithPendingLogs } from './useLogs';

const PREFETCH_DAYS_AHEAD = 7;
const PREFETCH_STALE_TIME_MS = 5 * 60_000;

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

/** One day of the signed-in member, with her unsent logs. Works offline for any day in the cache. */
export function useDaySummary(date: string) {
  const queryClient = useQueryClient();
  const { id: memberId } = useAccount();
  const { data, error, fetchStatus, refetch } = useQueryWithPendingLogs({
    ...listDaySummariesOptions({ path: { memberId }, query: { from: date, to: date } }),
    initialData: () => {
      const cachedDay = findCachedDay(queryClient, memberId, date);
      return cachedDay && [cachedDay.data];
    },
    // Stale from the start: the response that it came from may have been invalidated.
    initialDataUpdatedAt: () => Date.now() - PREFETCH_STALE_TIME_MS,
  });
  return { data: data?.[0], error, fetchStatus, refetch };
}

/** Caches today and the week ahead for offline use, each time `summaryUpdatedAt` advances. */
export function usePrefetchWeek(summaryUpdatedAt: number): void {
  const queryClient = useQueryClient();
  const { id: memberId } = useAccount();
  const today = useLocalToday();

  useEffect(() => {
    if (summaryUpdatedAt > 0) void prefetchWeek(queryClient, memberId, today);
  }, [queryClient, memberId, today, summaryUpdatedAt]);
}

async function prefetchWeek(queryClient: QueryClient, memberId: string, today: string): Promise<void> {
  const range = { from: today, to: addDaysToDate(today, PREFETCH_DAYS_AHEAD) };
  const options = listDaySummariesOptions({ path: { memberId }, query: range });
  await queryClient.prefetchQuery({ ...options, staleTime: PREFETCH_STALE_TIME_MS });
  if (queryClient.getQueryState(options.queryKey)?.status !== 'success') return;

  // Earlier weeks and single days from today on are superseded, and would be shown instead when offline.
  queryClient.removeQueries({
    queryKey: [{ _id: 'listDaySummaries' }],
    type: 'inactive',
    predicate: ({ queryKey }) => {
      const { from, to } = (queryKey[0] as OperationRequest<'listDaySummaries'>).query;
      const isEarlierWeek = from < today && to === addDaysToDate(from, PREFETCH_DAYS_AHEAD);
      return isEarlierWeek || (from === to && from >= today && to <= range.to);
    },
  });
}
