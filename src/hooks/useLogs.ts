import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { showToast } from '../components';
import { useQueueEntries } from '../offline/durableQueue';
import {
  applyPendingLogs,
  enqueueLog,
  logOutbox,
  type LogKindName,
  type LogOfKind,
} from '../offline/logOutbox';
import { reportError } from '../services/errorReporting';

/** `useQuery` with the unsent logs applied, so that a refetch never hides one. */
export function useQueryWithPendingLogs<Response, QueryError, Key extends QueryKey>(
  options: Omit<UseQueryOptions<Response, QueryError, Response, Key>, 'select'>,
) {
  const entries = useQueueEntries(logOutbox);
  return useQuery({
    ...options,
    select: (response) => applyPendingLogs(options.queryKey, response, entries),
  });
}

/** The cached `rows` of `queryKey` with the unsent logs applied, also when the list has never loaded. */
export function useListWithPendingLogs<Row>(queryKey: QueryKey, rows: Row[] | undefined): Row[] {
  const entries = useQueueEntries(logOutbox);
  return applyPendingLogs(queryKey, rows ?? [], entries);
}

/** Queues a log. Resolves to false, after showing an error toast, if the phone could not store it. */
export async function saveLog<Name extends LogKindName>(kind: Name, log: LogOfKind<Name>): Promise<boolean> {
  try {
    await enqueueLog(kind, log);
    return true;
  } catch (error) {
    reportError('enqueueLog', error);
    showToast("We couldn't save that. Free up some space on your phone and try again.", { isError: true });
    return false;
  }
}

export function usePendingLogCount(): number {
  return useStore(logOutbox.store, (entries) => entries.filter(({ problem }) => problem === null).length);
}

export function useHasPendingLog(kind: LogKindName): boolean {
  return useStore(logOutbox.store, (entries) =>
    entries.some(({ payload, problem }) => payload.kind === kind && problem === null),
  );
}

export function useDeadLetteredLogCount(): number {
  return useStore(logOutbox.store, (entries) => entries.filter(({ problem }) => problem !== null).length);
}
