import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { parseQueryKey } from '../api/queryKeys';
import { reportError } from '../services/errorReporting';
import { PERSISTED_OPERATIONS, UNEXPIRING_OPERATIONS } from './persistedOperations';

// TanStack's persister throttles writes and discards their errors, so it cannot confirm to the outbox that
// an acknowledged row is on disk. It also drops a query whose last refetch failed.

const SAVE_DELAY_MS = 250;
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

interface StoredCache {
  /** Response shapes can differ between app versions. */
  appVersion: string | undefined;
  queries: { queryKey: QueryKey; data: unknown; updatedAt: number }[];
}

export interface AccountScope {
  accountId: string;
  queryClient: QueryClient;
}

const getStorageKey = (accountId: string) => `queries:${accountId}`;

function isPersisted({ queryKey, state }: Query, accountId: string): boolean {
  const {
    operationId,
    request: { path },
  } = parseQueryKey(queryKey);
  const isOwnData = (path?.memberId ?? accountId) === accountId;
  const isExpired =
    !UNEXPIRING_OPERATIONS.includes(operationId) && Date.now() - state.dataUpdatedAt > MAX_AGE_MS;
  return PERSISTED_OPERATIONS.includes(operationId) && state.data !== undefined && isOwnData && !isExpired;
}

/** Of a paginated response, only the first page is stored, which bounds the size of the cache. */
function getPersistedData({ queryKey, state }: Query): unknown {
  if (!parseQueryKey(queryKey).isInfinite) return state.data;
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

export async function savePersistedQueries({ accountId, queryClient }: AccountScope): Promise<void> {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => isPersisted(query, accountId) })
    .map((query) => ({
      queryKey: query.queryKey,
      data: getPersistedData(query),
      updatedAt: query.state.dataUpdatedAt,
    }));
  const cache: StoredCache = { appVersion: Constants.expoConfig?.version, queries };
  await AsyncStorage.setItem(getStorageKey(accountId), JSON.stringify(cache));
}

/** Loads the stored responses as stale data, so that screens paint at once and then refetch. */
export async function restorePersistedQueries({ accountId, queryClient }: AccountScope): Promise<void> {
  const cache: StoredCache | null = await AsyncStorage.getItem(getStorageKey(accountId))
    .then((json) => JSON.parse(json ?? 'null'))
    .catch((error) => reportError('restoreQueryCache', error));
  if (!cache || cache.appVersion !== Constants.expoConfig?.version) return;

  for (const { queryKey, data, updatedAt } of cache.queries) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Saves shortly after each change to a persisted query. Returns the unsubscribe function. */
export function subscribeToPersistedQueries(scope: AccountScope): () => void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = scope.queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (!isPersisted(event.query, scope.accountId)) return;
    clearTimeout(saveTimer);
    // A failed write loses only server data, and the next change writes all of it again.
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

export function removePersistedQueries(accountId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(accountId));
}
