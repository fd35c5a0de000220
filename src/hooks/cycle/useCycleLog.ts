import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { CYCLE_DERIVED_OPERATIONS } from '../../api/dataChanges';
import type { CycleDay, CycleLog, CycleLogState } from '../../api/generated';
import {
  eraseCycleLogMutation,
  getCycleLogOptions,
  getCycleLogQueryKey,
  saveCycleSharingMutation,
  startCycleLogMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { createOperationFilters } from '../../api/queryKeys';
import { logOutbox } from '../../offline/logOutbox';
import { savePersistedQueries } from '../../offline/queryPersistence';
import { createUpdatedAt } from '../../utils/timestamps';
import { useAccount } from '../useAccount';
import { saveLog, useQueryWithPendingLogs } from '../useLogs';

/** A change on another phone arrives as a `data:changed` event. */
const STALE_TIME_MS = 5 * 60_000;

async function cacheLogState(queryClient: QueryClient, state: CycleLogState): Promise<void> {
  const queryKey = getCycleLogQueryKey();
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, state);
}

/** The signed-in member's log, with the unsent days applied. */
export function useCycleLog() {
  return useQueryWithPendingLogs({ ...getCycleLogOptions(), staleTime: STALE_TIME_MS });
}

export function useStartCycleLog() {
  const queryClient = useQueryClient();
  return useMutation({ ...startCycleLogMutation(), onSuccess: (state) => cacheLogState(queryClient, state) });
}

export function useSaveCycleSharing() {
  const queryClient = useQueryClient();
  return useMutation({
    ...saveCycleSharingMutation(),
    onSuccess: (state) => cacheLogState(queryClient, state),
  });
}

/** After the server has erased the log, removes it from the outbox, the cache and the phone's storage. */
export function useEraseCycleLog() {
  const queryClient = useQueryClient();
  const { id: accountId } = useAccount();
  return useMutation({
    ...eraseCycleLogMutation(),
    async onSuccess() {
      const unsentDays = logOutbox.store.getState().filter(({ payload }) => payload.kind === 'cycleDay');
      await Promise.all(unsentDays.map(logOutbox.discard));
      await cacheLogState(queryClient, { log: null });
      void queryClient.resetQueries(createOperationFilters(CYCLE_DERIVED_OPERATIONS));
      await savePersistedQueries({ accountId, queryClient });
    },
  });
}

/** An unlogged date yields an empty day. */
export function getCycleDay({ days }: CycleLog, date: string): CycleDay {
  return days.find((day) => day.date === date) ?? { date, isPeriod: false, symptoms: [] };
}

export function saveCycleDay(log: CycleLog, day: CycleDay): Promise<boolean> {
  return saveLog('cycleDay', { ...day, logId: log.id, updatedAt: createUpdatedAt() });
}
