import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  MutationCache,
  type MutationMeta,
  onlineManager,
  type Query,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';

import { toApiProblem } from '../api/apiProblem';
import { createQueryKey, invalidateOperations, isKeyOfOperations, type OperationId } from '../api/queryKeys';
import { reportError } from '../services/errorReporting';
import { selectIsOffline, useConnectivityStore } from '../stores/connectivity';
import { PERSISTED_OPERATIONS } from './persistedOperations';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** For a mutation that is frequent, runs in the background, or updates the cache itself. */
      skipsInvalidation?: true;
      /** After a success, the mutation stays pending until the mounted queries of these operations have refetched. */
      awaitedOperations?: OperationId[];
    };
  }
}

const STALE_TIME_MS = 15_000;

const WITHDRAWN_STATUSES = [403, 404];

/** TanStack Query keeps `data` after a failed refetch, which would leave deleted or private content on screen. */
function dropWithdrawnData(error: unknown, query: Query<unknown, unknown>): void {
  const problem = toApiProblem(error);
  // A response without `code` comes from a proxy or a captive portal, and does not describe the record.
  if (problem.kind === 'refused' && problem.code && WITHDRAWN_STATUSES.includes(problem.status)) {
    query.setState({ data: undefined });
  }
}

/**
 * Invalidates every query after a success, and after a refusal, which suggests that the cache is stale.
 * Only mounted queries refetch, and none with `staleTime: 'static'`.
 */
async function invalidateAfterMutation(
  queryClient: QueryClient,
  error: unknown,
  meta: MutationMeta = {},
): Promise<void> {
  if (meta.skipsInvalidation) return;
  if (error) {
    if (toApiProblem(error).kind === 'refused') void queryClient.invalidateQueries();
    return;
  }
  const { awaitedOperations = [] } = meta;
  await invalidateOperations(queryClient, awaitedOperations);
  // Started last and not awaited, so that a screen that closes on success unmounts before its own query
  // returns 404.
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => !isKeyOfOperations(queryKey, awaitedOperations),
  });
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        reportError('query', error);
        dropWithdrawnData(error, query);
      },
    }),
    mutationCache: new MutationCache({
      onError: (error) => reportError('mutation', error),
      // Runs after the `onSuccess` or `onError` of `useMutation`, and is awaited before the callbacks of `mutate`.
      onSettled: (_data, error, _variables, _context, { meta }) =>
        invalidateAfterMutation(queryClient, error, meta),
    }),
    defaultOptions: {
      // networkMode 'always' makes a request fail when offline instead of pausing, so that a screen
      // without cached data shows "You're offline." instead of a skeleton.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && toApiProblem(error).kind === 'serverError',
      },
      mutations: { networkMode: 'always' },
    },
  });
  for (const operationId of PERSISTED_OPERATIONS) {
    queryClient.setQueryDefaults(createQueryKey(operationId), { gcTime: Infinity });
  }
  return queryClient;
}

/** Connects TanStack Query to the phone's network and foreground state. Returns the unsubscribe function. */
export function subscribeToDeviceState(): () => void {
  // API responses decide whether the server is reachable; NetInfo's own probe would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected, type, details }) => {
    useConnectivityStore.setState({
      hasNetwork: isConnected !== false,
      isMetered: type === 'cellular' || details?.isConnectionExpensive === true,
      isServerReachable: true,
    });
  });
  onlineManager.setEventListener((setOnline) =>
    useConnectivityStore.subscribe((state) => setOnline(!selectIsOffline(state))),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
  return unsubscribeFromNetInfo;
}
