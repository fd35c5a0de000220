import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { saveHealthReadings, type HealthSync } from '../../api/generated';
import { invalidateOperations } from '../../api/queryKeys';
import type { HealthSource } from '../../services/health/healthSource';
import { useServices } from '../../services/services';
import { useIsOffline } from '../../stores/connectivity';
import { addDaysToDate, toLocalDate } from '../../utils/dates';
import { LIMITS } from '../../utils/limits';
import { useAccount } from '../useAccount';
import { useOnForeground } from '../useOnForeground';
import { useHabitSettings, useUpdateHabitSettings } from './useHabits';

const FIRST_SYNC_DAYS = 30;
const MIN_SYNC_DAYS = 7;
const MUTATION_KEY = ['syncHealth'];

export type HealthSyncOutcome = 'synced' | 'noData' | 'denied' | 'unavailable';

/** `connect` prompts for access and turns sync on. `resumeConnect` turns it on if access was granted since. */
type SyncMode = 'sync' | 'connect' | 'resumeConnect';

function getSyncStartDate(lastSyncedAt: HealthSync['lastSyncedAt'], today: string): string {
  const getStartOfLastDays = (dayCount: number) => addDaysToDate(today, 1 - dayCount);
  if (lastSyncedAt === null) return getStartOfLastDays(FIRST_SYNC_DAYS);
  const lastSyncDate = toLocalDate(lastSyncedAt);
  if (lastSyncDate < getStartOfLastDays(LIMITS.MAX_SYNC_DAYS))
    return getStartOfLastDays(LIMITS.MAX_SYNC_DAYS);
  return lastSyncDate < getStartOfLastDays(MIN_SYNC_DAYS) ? lastSyncDate : getStartOfLastDays(MIN_SYNC_DAYS);
}

/** Reads the health store and sends the totals in one request. Resolves to false if it has none. */
export async function sendHealthReadings(
  healthSource: HealthSource,
  memberId: string,
  lastSyncedAt: HealthSync['lastSyncedAt'],
): Promise<boolean> {
  const today = toLocalDate();
  const readings = await healthSource.readDailyTotals(getSyncStartDate(lastSyncedAt, today), today);
  // An empty result can mean denied access, so lastSyncedAt stays and the next sync covers the same days.
  if (readings.length === 0) return false;

  await saveHealthReadings({ path: { memberId }, body: { readings } });
  return true;
}

export function useSyncHealth() {
  const queryClient = useQueryClient();
  const { healthSource } = useServices();
  const { id: memberId } = useAccount();
  const { mutateAsync: updateSettings } = useUpdateHabitSettings();
  const lastSyncedAt = useHabitSettings().data?.healthSync.lastSyncedAt ?? null;

  return useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: 'syncHealth' },
    meta: { skipsInvalidation: true },
    async mutationFn(mode: SyncMode): Promise<HealthSyncOutcome> {
      const access = await (mode === 'connect' ? healthSource.requestAccess() : healthSource.getAccess());
      if (access !== 'granted') return access;
      if (mode !== 'sync') await updateSettings({ isHealthSyncEnabled: true });

      if (!(await sendHealthReadings(healthSource, memberId, lastSyncedAt))) return 'noData';
      void invalidateOperations(queryClient, [
        'getHabitSettings',
        'getProgressSummary',
        'getTodaySummary',
        'getWeightEntries',
        'getWeightTrend',
        'getResults',
        'getOwnExpenditure',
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

/** Turns sync off and clears the earlier outcomes, so that none is shown or resumed. */
export function useDisconnectHealth() {
  const mutationCache = useQueryClient().getMutationCache();
  const { mutate: updateSettings, isPending, error } = useUpdateHabitSettings();

  function disconnect() {
    for (const mutation of mutationCache.findAll({ mutationKey: MUTATION_KEY }))
      mutationCache.remove(mutation);
    updateSettings({ isHealthSyncEnabled: false });
  }
  return { disconnect, isPending, error };
}

/**
 * Syncs when the app opens, returns to the foreground or comes back online. Also resumes a connection
 * that lacked access, which is granted outside the app.
 */
export function useAutomaticHealthSync(): void {
  const { data: settings } = useHabitSettings();
  const isOffline = useIsOffline();
  const { isSyncing, outcome } = useLastHealthSync();
  const { mutate: syncHealth } = useSyncHealth();

  useOnForeground(
    () => {
      if (isSyncing) return;
      if (settings?.healthSync.isEnabled) syncHealth('sync');
      else if (outcome === 'denied' || outcome === 'unavailable') syncHealth('resumeConnect');
    },
    settings !== undefined && !isOffline,
  );
}
