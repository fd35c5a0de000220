import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getMemberCatalogOptions,
  listDaySummariesOptions,
  listExerciseSummariesOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { createQueryKey, parseQueryKey, type OperationId, type OperationRequest } from '../../api/queryKeys';
import { addDaysToDate } from '../../utils/dates';
import { getHabitHistoryOptions, getWeightPagesOptions } from '../habits/useHabits';
import { usePrefetchNutrition } from '../nutrition/useMeals';
import { useRecipePicturePrefetch } from '../nutrition/useRecipePicturePrefetch';
import { useAccount } from '../useAccount';
import { useTodaySummaryOptions } from '../useDays';
import { useLocalToday } from '../useLocalToday';

const DAYS_AHEAD = 7;
const STALE_TIME_MS = 5 * 60_000;

function removeInactiveRanges(
  queryClient: QueryClient,
  operationId: OperationId,
  isSuperseded: (from: string, to: string) => boolean,
): void {
  queryClient.removeQueries({
    queryKey: createQueryKey(operationId),
    type: 'inactive',
    predicate: ({ queryKey }) => {
      const { from, to } = (parseQueryKey(queryKey).request as OperationRequest<'listDaySummaries'>).query;
      return isSuperseded(from, to);
    },
  });
}

async function prefetchWeek(queryClient: QueryClient, memberId: string, today: string): Promise<void> {
  const lastDate = addDaysToDate(today, DAYS_AHEAD);
  const options = listDaySummariesOptions({ path: { memberId }, query: { from: today, to: lastDate } });
  await queryClient.fetchQuery({ ...options, staleTime: STALE_TIME_MS });
  // An older copy of a single day would be shown offline in place of this response.
  removeInactiveRanges(queryClient, 'listDaySummaries', (from, to) =>
    from === to ? from > today && to <= lastDate : from < today && to === addDaysToDate(from, DAYS_AHEAD),
  );
}

async function prefetchHabitHistory(
  queryClient: QueryClient,
  memberId: string,
  today: string,
): Promise<void> {
  await queryClient.fetchQuery({ ...getHabitHistoryOptions(memberId, today), staleTime: STALE_TIME_MS });
  removeInactiveRanges(queryClient, 'listHabitEntries', (_from, to) => to < today);
}

/** Caches the week ahead, the habit history, the weigh-ins and the exercises for offline use, after each response of Today. */
export function useOfflinePrefetch(): void {
  const queryClient = useQueryClient();
  const { id: memberId } = useAccount();
  const today = useLocalToday();
  const { dataUpdatedAt } = useQuery(useTodaySummaryOptions());
  usePrefetchNutrition(dataUpdatedAt);
  // Observed, so that a coach's substitution is refetched when it is announced and not when a workout opens.
  useQuery({
    ...getMemberCatalogOptions({ path: { memberId } }),
    staleTime: STALE_TIME_MS,
    enabled: dataUpdatedAt > 0,
    notifyOnChangeProps: [],
  });
  useRecipePicturePrefetch();

  useEffect(() => {
    void Promise.allSettled([
      prefetchWeek(queryClient, memberId, today),
      prefetchHabitHistory(queryClient, memberId, today),
      queryClient.fetchInfiniteQuery({
        ...getWeightPagesOptions(memberId),
        pages: 1,
        staleTime: STALE_TIME_MS,
      }),
      queryClient.fetchQuery({
        ...listExerciseSummariesOptions({ path: { memberId } }),
        staleTime: STALE_TIME_MS,
      }),
      queryClient.fetchQuery({
        ...getMemberCatalogOptions({ path: { memberId } }),
        staleTime: STALE_TIME_MS,
      }),
    ]);
  }, [queryClient, memberId, today, dataUpdatedAt]);
}
