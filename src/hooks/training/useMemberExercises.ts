import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { getMemberCatalog, resolvePainReport, type Exercise, type PainReport } from '../../api/generated';
import {
  getMemberCatalogOptions,
  saveExerciseAdjustmentMutation,
  saveTrainingProfileMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { createQueryKey } from '../../api/queryKeys';
import { showToast } from '../../components';
import { useIsOffline } from '../../stores/connectivity';
import { toLocalDate } from '../../utils/dates';
import { personalizeExercises } from '../../utils/memberExercises';
import { createUpdatedAt } from '../../utils/timestamps';
import { useAccount } from '../useAccount';
import { saveLog, useQueryWithPendingLogs } from '../useLogs';
import { useExerciseSummaries } from './useWorkoutLogs';

/** Every exercise as the member does it. Works offline for the signed-in member. */
export function useMemberCatalog(memberId: string) {
  return useQueryWithPendingLogs(getMemberCatalogOptions({ path: { memberId } }));
}

export async function fetchMemberCatalog(memberId: string) {
  return (await getMemberCatalog({ path: { memberId }, throwOnError: true })).data;
}

/**
 * The `entries` of a workout as the signed-in member does them, with unsent logs counted in the proposals.
 * Undefined until the first attempt to load an uncached catalog ends, so that a replaced exercise never flashes.
 */
export function useMemberExercises(entries: Exercise[] | undefined) {
  const { id: memberId, units } = useAccount();
  const isOffline = useIsOffline();
  const { data: catalog, isFetched, failureCount } = useMemberCatalog(memberId);
  const summaries = useExerciseSummaries(memberId).data;
  const isLoading = !catalog && !isFetched && failureCount === 0 && !isOffline;
  return useMemo(
    () =>
      !entries || (isLoading && entries.length > 0)
        ? undefined
        : personalizeExercises(entries, { catalog, summaries: summaries ?? [], units }),
    [entries, isLoading, catalog, summaries, units],
  );
}

/** Queues "This hurts" for the coach, with Undo. Resolves to false if the phone could not store it. */
export async function reportPain(fields: Pick<PainReport, 'exerciseId' | 'area' | 'note'>): Promise<boolean> {
  const report = { ...fields, id: randomUUID(), date: toLocalDate() };
  const saveReport = (isDeleted: boolean) =>
    saveLog('painReport', { ...report, isDeleted, updatedAt: createUpdatedAt() });
  const isSaved = await saveReport(false);
  if (isSaved) showToast('Flagged for your coach', { position: 'top', onUndo: () => void saveReport(true) });
  return isSaved;
}

const AWAITS_CATALOG = { meta: { awaitedOperations: ['getMemberCatalog' as const] } };

/** Refetches only the catalog, because an account refetched during the intake's submission would be stale. */
export function useSaveTrainingProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    ...saveTrainingProfileMutation(),
    meta: { skipsInvalidation: true },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: createQueryKey('getMemberCatalog') }),
  });
}

export function useSaveExerciseAdjustment() {
  return useMutation({ ...saveExerciseAdjustmentMutation(), ...AWAITS_CATALOG });
}

export function useResolvePainReports(memberId: string) {
  return useMutation({
    ...AWAITS_CATALOG,
    mutationFn: (reportIds: string[]) =>
      Promise.all(
        reportIds.map((painReportId) =>
          resolvePainReport({ path: { memberId, painReportId }, throwOnError: true }),
        ),
      ),
  });
}
