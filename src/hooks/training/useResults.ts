import { useMutation, useQuery } from '@tanstack/react-query';

import type { MeasurementSite } from '../../api/generated';
import {
  deleteWeightGoalMutation,
  getOwnExpenditureOptions,
  getResultsOptions,
  listMeasurementsOptions,
  saveWeightGoalMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { createUpdatedAt } from '../../utils/timestamps';
import { useAccount } from '../useAccount';
import { saveLog, useListWithPendingLogs } from '../useLogs';

export function useResults(memberId: string) {
  return useQuery({ ...getResultsOptions({ path: { memberId } }), select: ({ results }) => results });
}

export function useOwnExpenditure() {
  return useQuery(getOwnExpenditureOptions({ path: { memberId: useAccount().id } }));
}

export function useSaveWeightGoal() {
  return useMutation({ ...saveWeightGoalMutation(), meta: { awaitedOperations: ['getResults'] } });
}

export function useDeleteWeightGoal() {
  return useMutation({ ...deleteWeightGoalMutation(), meta: { awaitedOperations: ['getResults'] } });
}

/** `measurements` includes the unsent logs, also when `query` has never loaded. */
export function useMeasurements(memberId: string) {
  const options = listMeasurementsOptions({ path: { memberId } });
  const query = useQuery(options);
  return { query, measurements: useListWithPendingLogs(options.queryKey, query.data) };
}

/** A null `valueCm` clears the entry. */
export function saveMeasurement(
  site: MeasurementSite,
  date: string,
  valueCm: number | null,
): Promise<boolean> {
  return saveLog('measurement', { site, date, value: valueCm, updatedAt: createUpdatedAt() });
}
