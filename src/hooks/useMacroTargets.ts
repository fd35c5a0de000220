import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getTargetSuggestionOptions,
  listMacroTargetsOptions,
  saveMacroTargetMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { invalidateOperations, type OperationId } from '../api/queryKeys';

/** The operations whose responses contain a member's target. */
export const TARGET_OPERATIONS: OperationId[] = [
  'getMealPlanWeek',
  'getMemberOverview',
  'getTodaySummary',
  'getWeeklyAdjustment',
  'listDaySummaries',
  'listMacroTargets',
];

export function useMacroTargets(memberId: string) {
  return useQuery(listMacroTargetsOptions({ path: { memberId } }));
}

/** Runs only when `refetch` is called. */
export function useTargetSuggestion(memberId: string) {
  return useQuery({ ...getTargetSuggestionOptions({ path: { memberId } }), enabled: false });
}

export function useSaveMacroTarget() {
  const queryClient = useQueryClient();
  return useMutation({
    ...saveMacroTargetMutation(),
    onSuccess: () => invalidateOperations(queryClient, TARGET_OPERATIONS),
  });
}
