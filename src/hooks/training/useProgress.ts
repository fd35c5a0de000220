import { usePrefetchQuery, useQuery } from '@tanstack/react-query';

import {
  getProgressSummaryOptions,
  getResultsOptions,
  getWeightTrendOptions,
  listExerciseHistoryInfiniteOptions,
  listWorkoutDaysOptions,
  listWorkoutHistoryInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { useQueueEntries } from '../../offline/durableQueue';
import { applyPendingLogs, logOutbox } from '../../offline/logOutbox';
import { usePagedQuery } from '../usePagedQuery';

export function useProgressSummary(memberId: string) {
  return useQuery(getProgressSummaryOptions({ path: { memberId } }));
}

/** Starts the requests of the first cards, which mount only once the summary has loaded. */
export function useProgressPrefetch(memberId: string): void {
  usePrefetchQuery(getResultsOptions({ path: { memberId } }));
  usePrefetchQuery(getWeightTrendOptions({ path: { memberId } }));
}

export function useWeightTrend(memberId: string) {
  return useQuery(getWeightTrendOptions({ path: { memberId } }));
}

export function useWorkoutDays(memberId: string, range: { from: string; to: string }) {
  return useQuery(listWorkoutDaysOptions({ path: { memberId }, query: range }));
}

export function useExerciseHistory(memberId: string, exerciseId: string) {
  return usePagedQuery(
    listExerciseHistoryInfiniteOptions({ path: { memberId, exerciseId }, query: { limit: 100 } }),
  );
}

/** With unsent edits and deletions applied. */
export function useWorkoutHistory(memberId: string) {
  const entries = useQueueEntries(logOutbox);
  const options = listWorkoutHistoryInfiniteOptions({ path: { memberId } });
  return usePagedQuery(options, (data) =>
    applyPendingLogs(options.queryKey, data, entries)
      .pages.flatMap(({ items }) => items)
      .filter(({ isDeleted }) => !isDeleted),
  );
}
