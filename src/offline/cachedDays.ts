import type { QueryClient } from '@tanstack/react-query';

import type { DaySummary, TodaySummary } from '../api/generated';
import { createQueryKey, parseQueryKey, type OperationId, type OperationResponse } from '../api/queryKeys';

interface Cached<Data> {
  data: Data;
  updatedAt: number;
}

const COMPOSED_DATA_AGE_MS = 10 * 60_000;

/** The `initialDataUpdatedAt` of data composed from other responses, which makes its query refetch at once. */
export function getStaleTimestamp(): number {
  return Date.now() - COMPOSED_DATA_AGE_MS;
}

/** The cached responses of `operationId` for `memberId`, newest first. */
export function listCachedResponses<Id extends OperationId>(
  queryClient: QueryClient,
  operationId: Id,
  memberId: string,
): Cached<OperationResponse<Id>>[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: createQueryKey(operationId, { path: { memberId } }) })
    .filter(({ queryKey, state }) => state.data !== undefined && !parseQueryKey(queryKey).isInfinite)
    .map(({ state }) => ({ data: state.data as OperationResponse<Id>, updatedAt: state.dataUpdatedAt }))
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

/** The newest copy of `date` in any cached response. */
export function findCachedDay(
  queryClient: QueryClient,
  memberId: string,
  date: string,
): Cached<DaySummary> | undefined {
  const summaries = listCachedResponses(queryClient, 'getTodaySummary', memberId);
  const ranges = listCachedResponses(queryClient, 'listDaySummaries', memberId);
  return [
    ...summaries.map(({ data, updatedAt }) => ({ data: data.day, updatedAt })),
    ...ranges.flatMap(({ data, updatedAt }) => data.map((day) => ({ data: day, updatedAt }))),
  ]
    .filter(({ data }) => data.date === date)
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/** Combines the cached `date` with the rest of the newest summary, for a day that begins offline. */
export function composeCachedSummary(
  queryClient: QueryClient,
  memberId: string,
  date: string,
): Cached<TodaySummary> | undefined {
  const [summary] = listCachedResponses(queryClient, 'getTodaySummary', memberId);
  const day = findCachedDay(queryClient, memberId, date);
  return summary && day && { data: { ...summary.data, day: day.data }, updatedAt: summary.updatedAt };
}
