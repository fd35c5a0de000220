import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { isKeyOfOperations, parseQueryKey } from '../api/queryKeys';
import { reportError } from '../services/errorReporting';
import { PERSISTED_OPERATIONS, UNEXPIRING_OPERATIONS } from './persistedOperations';

// TanStack's persister throttles writes and discards their errors, so it cannot confirm to the outbox that
// an acknowledged row is on disk. It also drops a query whose last refetch failed.

const SAVE_DELAY_MS = 250;
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
/** Android cannot read a row that exceeds its 2 MB cursor window. */
const MAX_ROW_BYTES = 1_500_000;
/** Half of Android's 6 MB database, which the queues and drafts also need. */
const MAX_TOTAL_BYTES = 3_000_000;

interface StoredQuery {
  /** Response shapes can differ between app versions. */
  appVersion: string | undefined;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

interface SerializedQuery extends Pick<Query['state'], 'data' | 'dataUpdatedAt'> {
  json: string;
  sizeBytes: number;
}

/** JSON by storage key, one row per response. */
type Rows = Map<string, string>;

export interface AccountScope {
  accountId: string;
  queryClient: QueryClient;
}

/** The rows that are known to be on disk, so that a save writes only those that changed. */
const storedRowsByClient = new WeakMap<QueryClient, Rows>();

/** Each query's latest row, so that a save serializes only the responses that changed. */
const serializedQueries = new WeakMap<Query, SerializedQuery>();

const getKeyPrefix = (accountId: string) => `queries:${accountId}`;

async function listStorageKeys(accountId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(accountId)));
}

function isUnexpiring({ queryKey }: Query): boolean {
  return isKeyOfOperations(queryKey, UNEXPIRING_OPERATIONS);
}

function isPersisted(query: Query, accountId: string): boolean {
  const { queryKey, state } = query;
  const {
    operationId,
    request: { path },
  } = parseQueryKey(queryKey);
  const isOwnData = (path?.memberId ?? accountId) === accountId;
  const isExpired = !isUnexpiring(query) && Date.now() - state.dataUpdatedAt > MAX_AGE_MS;
  return PERSISTED_OPERATIONS.includes(operationId) && state.data !== undefined && isOwnData && !isExpired;
}

/** Of a paginated response, only the first page is stored, which bounds the size of the cache. */
function getPersistedData({ queryKey, state }: Query): unknown {
  if (!parseQueryKey(queryKey).isInfinite) return state.data;
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Orders unexpiring queries first, then the most recently fetched. */
function comparePriority(first: Query, second: Query): number {
  return (
    Number(isUnexpiring(second)) - Number(isUnexpiring(first)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function serializeQuery(query: Query): SerializedQuery {
  const { data, dataUpdatedAt } = query.state;
  const previous = serializedQueries.get(query);
  if (previous && previous.data === data && previous.dataUpdatedAt === dataUpdatedAt) return previous;

  const json = JSON.stringify({
    appVersion: Constants.expoConfig?.version,
    queryKey: query.queryKey,
    data: getPersistedData(query),
    updatedAt: dataUpdatedAt,
  } satisfies StoredQuery);
  const serialized = { data, dataUpdatedAt, json, sizeBytes: new TextEncoder().encode(json).length };
  serializedQueries.set(query, serialized);
  return serialized;
}

/** Serializes the persisted queries that fit within MAX_ROW_BYTES and MAX_TOTAL_BYTES. */
function serializeQueries({ accountId, queryClient }: AccountScope): Rows {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => isPersisted(query, accountId) });
  const rows: Rows = new Map();
  let remainingBytes = MAX_TOTAL_BYTES;
  for (const query of queries.sort(comparePriority)) {
    const { json, sizeBytes } = serializeQuery(query);
    if (sizeBytes > Math.min(MAX_ROW_BYTES, remainingBytes)) continue;
    remainingBytes -= sizeBytes;
    rows.set(`${getKeyPrefix(accountId)}:${query.queryHash}`, json);
  }
  return rows;
}

export async function savePersistedQueries(scope: AccountScope): Promise<void> {
  const rows = serializeQueries(scope);
  const storedRows: Rows = storedRowsByClient.get(scope.queryClient) ?? new Map();
  const removedKeys = [...storedRows.keys()].filter((key) => !rows.has(key));
  const changedRows = [...rows].filter(([key, json]) => storedRows.get(key) !== json);
  // Both calls start in this tick, so neither can run after a later save or `removePersistedQueries`.
  await Promise.all([
    removedKeys.length > 0 && AsyncStorage.multiRemove(removedKeys),
    changedRows.length > 0 && AsyncStorage.multiSet(changedRows),
  ]);
  storedRowsByClient.set(scope.queryClient, rows);
}

async function loadRows({ accountId, queryClient }: AccountScope): Promise<void> {
  const rows: Rows = new Map();
  for (const [key, json] of await AsyncStorage.multiGet(await listStorageKeys(accountId))) {
    if (json === null) continue;
    rows.set(key, json);
    const { appVersion, queryKey, data, updatedAt }: StoredQuery = JSON.parse(json);
    // Releases up to 0.1.1 stored all responses in one row, which has no `queryKey`.
    if (queryKey && appVersion === Constants.expoConfig?.version)
      queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  storedRowsByClient.set(queryClient, rows);
}

/** Loads the stored responses as stale data, so that screens paint at once and then refetch. */
export async function restorePersistedQueries(scope: AccountScope): Promise<void> {
  await loadRows(scope).catch((error) => {
    reportError('restoreQueryCache', error);
    // An unreadable row would fail every later restore too.
    return removePersistedQueries(scope.accountId);
  });
  await scope.queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Saves shortly after each change to a persisted query. Returns the unsubscribe function. */
export function subscribeToPersistedQueries(scope: AccountScope): () => void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = scope.queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (!isPersisted(event.query, scope.accountId)) return;
    clearTimeout(saveTimer);
    // A failed write loses only server data, and the next save repeats it.
    saveTimer = setTimeout(
      () => savePersistedQueries(scope).catch((error) => reportError('saveQueryCache', error)),
      SAVE_DELAY_MS,
    );
  });

  return () => {
    clearTimeout(saveTimer);
    unsubscribe();
  };
}

export async function removePersistedQueries(accountId: string): Promise<void> {
  const keys = await listStorageKeys(accountId);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
