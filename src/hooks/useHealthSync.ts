import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { saveHealthReadings, type HealthSync } from '../api/generated';
import { invalidateOperations } from '../api/queryKeys';
import { useServices } from '../services/services';
import { useIsOffline } from '../stores/connectivity';
import { addDaysToDate, toLocalDate } from '../utils/dates';
import { useAccount } from './useAccount';
import { useHabitSettings, useUpdateHabitSettings } from './useHabits';
import { useOnForeground } from './useOnForeground';

const FIRST_SYNC_DAYS = 30;
const MIN_SYNC_DAYS = 7;
const MAX_SYNC_DAYS = 90;
const MUTATION_KEY = ['syncHealth'];

export type HealthSyncOutcome = 'synced' | 'noData' | 'denied' | 'unavailable';

function getSyncStartDate(lastSyncedAt: HealthSync['lastSyncedAt'], today: string): string {
  const getStartOfLastDays = (dayCount: number) => addDaysToDate(today, 1 - dayCount);
  if (lastSyncedAt === null) return getStartOfLastDays(FIRST_SYNC_DAYS);
  const lastSyncDate = toLocalDate(lastSyncedAt);
  if (lastSyncDate < getStartOfLastDays(MAX_SYNC_DAYS)) return getStartOfLastDays(MAX_SYNC_DAYS);
  return lastSyncDate < getStartOfLastDays(MIN_SYNC_DAYS) ? lastSyncDate : getStartOfLastDays(MIN_SYNC_DAYS);
}

/** Reads the health store and sends the totals in one request. With `shouldConnect`, asks for access and turns sync on first. */
export function useSyncHealth() {
  const queryClient = useQueryClient();
  const { healthSource } = useServices();
  const { id: memberId } = useAccount();
  const { mutateAsync: updateSettings } = useUpdateHabitSettings();
  const lastSyncedAt = useHabitSettings().data?.healthSync.lastSyncedAt ?? null;

  return useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: 'syncHealth' },
    async mutationFn({ shouldConnect }: { shouldConnect: boolean }): Promise<HealthSyncOutcome> {
      const access = await (shouldConnect ? healthSource.requestAccess() : healthSource.getAccess());
      if (access !== 'granted') return access;
      if (shouldConnect) await updateSettings({ isHealthSyncEnabled: true });

      const today = toLocalDate();
      const readings = await healthSource.readDailyTotals(getSyncStartDate(lastSyncedAt, today), today);
      // An empty store can be a hidden refusal, so lastSyncedAt stays and the next sync covers the same days.
      if (readings.length === 0) return 'noData';

      await saveHealthReadings({ path: { memberId }, body: { readings } });
      void invalidateOperations(queryClient, [
        'getHabitSettings',
        'getProgressSummary',
        'getTodaySummary',
        'getWeightTrend',
        'listDaySummaries',
        'listHabitEntries',
      ]);
      return 'synced';
    },
  });
}

/** The state of the most recent sync, wherever it was started. */
export function useLastHealthSync() {
  const lastSync = useMutationState({ filters: { mutationKey: MUTATION_KEY } }).at(-1);
  return {
    isSyncing: lastSync?.status === 'pending',
    outcome: lastSync?.data as HealthSyncOutcome | undefined,
    error: lastSync?.error,
  };
}

/** Syncs when the app opens, returns to the foreground or comes back online. */
export function useAutomaticHealthSync(): void {
  const { data: settings } = useHabitSettings();
  const isOffline = useIsOffline();
  const { isSyncing } = useLastHealthSync();
  const { mutate: syncHealth } = useSyncHealth();

  useOnForeground(
    () => {
      if (settings?.healthSync.isEnabled && !isSyncing) syncHealth({ shouldConnect: false });
    },
    settings !== undefined && !isOffline,
  );
}
