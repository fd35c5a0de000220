import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getCurrentMacroTargetOptions,
  getTargetSuggestionOptions,
  listMacroTargetsOptions,
  markPregnancyReviewedMutation,
  saveMacroTargetMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { invalidateOperations, type OperationId } from '../api/queryKeys';

/** The operations whose responses contain a member's target. */
export const TARGET_OPERATIONS: OperationId[] = [
  'getCurrentMacroTarget',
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

export function useCurrentMacroTarget(memberId: string) {
  return useQuery(getCurrentMacroTargetOptions({ path: { memberId } }));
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

export function useMarkPregnancyReviewed() {
  const queryClient = useQueryClient();
  return useMutation({
    ...markPregnancyReviewedMutation(),
    onSuccess: () => invalidateOperations(queryClient, ['getMemberOverview', 'listRosterMembers']),
  });
}
