import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';

import { isKeyOfOperations, parseQueryKey } from '../api/queryKeys';
import { createDurableQueue, type QueueContext, type QueueEntry } from './durableQueue';
import { LOG_KINDS } from './logKinds';
import type { LogKind } from './logKinds/logKind';
import { savePersistedQueries } from './queryPersistence';

export type LogKindName = keyof typeof LOG_KINDS;
export type LogOfKind<Name extends LogKindName> = Parameters<(typeof LOG_KINDS)[Name]['send']>[0];

export interface QueuedLog {
  kind: LogKindName;
  log: unknown;
}

type ApplyLog = <Response>(response: Response, log: unknown, request: unknown) => Response;

function getLogKind(name: LogKindName): LogKind<unknown> {
  return LOG_KINDS[name] as LogKind<unknown>;
}

function applyLog<Response>(queryKey: QueryKey, response: Response, { kind, log }: QueuedLog): Response {
  const { operationId, isInfinite, request } = parseQueryKey(queryKey);
  const apply = getLogKind(kind).apply[operationId] as ApplyLog | undefined;
  if (!apply) return response;
  if (!isInfinite) return apply(response, log, request);
  const { pages } = response as InfiniteData<unknown>;
  return { ...response, pages: pages.map((page) => apply(page, log, request)) };
}

function isSupersededBy({ kind, log }: QueuedLog, delivered: QueuedLog): boolean {
  const { getRowKey, getParentRow } = getLogKind(kind);
  const deliveredRowKey = getLogKind(delivered.kind).getRowKey(delivered.log);
  return [{ kind, rowKey: getRowKey(log) }, getParentRow?.(log)].some(
    (row) => row?.kind === delivered.kind && row.rowKey === deliveredRowKey,
  );
}

/**
 * Retrying a dead-lettered log that `delivered` has overwritten would put its outdated value back on screen.
 */
async function discardSupersededLogs(delivered: QueuedLog): Promise<void> {
  const entries = logOutbox.store.getState();
  const earlierEntries = entries.slice(
    0,
    Math.max(
      0,
      entries.findIndex(({ payload }) => payload === delivered),
    ),
  );
  for (const entry of earlierEntries) {
    if (isSupersededBy(entry.payload, delivered)) await logOutbox.discard(entry);
  }
}

async function deliverLog(queuedLog: QueuedLog, context: QueueContext): Promise<void> {
  const { kind, log } = queuedLog;
  const { accountId, queryClient, signal } = context;
  const { send, apply, invalidates = [] } = getLogKind(kind);
  const acknowledgedLogs = [await send(log, accountId)].flat();

  const operationIds = [...Object.keys(apply), ...invalidates];
  const predicate = ({ queryKey }: Query) => isKeyOfOperations(queryKey, operationIds);

  // A response in flight may predate the write, and would overwrite the acknowledged row.
  const inFlightQueries = queryClient.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' });
  await queryClient.cancelQueries({ predicate });
  if (signal.aborted) return;

  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ predicate })) {
    if (state.data === undefined) continue;
    const response = acknowledgedLogs.reduce(
      (result, log) => applyLog(queryKey, result, { kind, log }),
      state.data,
    );
    queryClient.setQueryData(queryKey, response, { updatedAt: state.dataUpdatedAt });
  }
  // An unmounted query that `apply` has updated stays fresh, so a tick does not refetch the prefetched week.
  void queryClient.invalidateQueries({
    predicate: (query) =>
      predicate(query) && (query.isActive() || isKeyOfOperations(query.queryKey, invalidates)),
    refetchType: 'none',
  });
  void Promise.allSettled(inFlightQueries.map((query) => query.fetch()));
  await savePersistedQueries(context);
  await discardSupersededLogs(queuedLog);
}

export const logOutbox = createDurableQueue<QueuedLog>({
  name: 'logs',
  deliver: deliverLog,
  // One refetch after a batch of logs, instead of one for each log.
  onIdle: ({ queryClient }) =>
    void queryClient.refetchQueries({
      type: 'active',
      fetchStatus: 'idle',
      predicate: ({ state }) => state.isInvalidated && state.status !== 'error',
    }),
});

export function enqueueLog<Name extends LogKindName>(kind: Name, log: LogOfKind<Name>): Promise<void> {
  return logOutbox.enqueue({ kind, log });
}

/** Overlays the pending `entries` on the cached `response` of `queryKey`. Dead-lettered entries are skipped. */
export function applyPendingLogs<Response>(
  queryKey: QueryKey,
  response: Response,
  entries: QueueEntry<QueuedLog>[],
): Response {
  return entries
    .filter(({ problem }) => problem === null)
    .reduce((result, { payload }) => applyLog(queryKey, result, payload), response);
}

export function describeLog({ kind, log }: QueuedLog): string {
  return getLogKind(kind).describe(log);
}
