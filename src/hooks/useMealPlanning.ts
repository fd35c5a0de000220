import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { MealSlot } from '../api/generated';
import {
  copyMealPlanDaysMutation,
  discardMealPlanDraftMutation,
  generateMealPlanMutation,
  getMealPlanWeekOptions,
  listMealOptionsOptions,
  publishMealPlanMutation,
  removeDraftMealMutation,
  saveDraftMealMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { invalidateOperations, type OperationId } from '../api/queryKeys';

/** Without `from`, the week starts on the member's today. */
export function useMealPlanWeek(memberId: string, from?: string) {
  return useQuery(getMealPlanWeekOptions({ path: { memberId }, query: { from } }));
}

export function useMealOptions(path: { memberId: string; date: string; slot: MealSlot }) {
  return useQuery({ ...listMealOptionsOptions({ path }), gcTime: 0 });
}

/** Refetches after a refusal too, since it usually means that the week on screen is out of date. */
function useWeekInvalidation(...otherOperationIds: OperationId[]) {
  const queryClient = useQueryClient();
  return { onSettled: () => invalidateOperations(queryClient, ['getMealPlanWeek', ...otherOperationIds]) };
}

export function useGenerateMealPlan() {
  return useMutation({ ...generateMealPlanMutation(), ...useWeekInvalidation() });
}

export function useSaveDraftMeal() {
  return useMutation({ ...saveDraftMealMutation(), ...useWeekInvalidation() });
}

export function useRemoveDraftMeal() {
  return useMutation({ ...removeDraftMealMutation(), ...useWeekInvalidation() });
}

export function useCopyMealPlanDays() {
  return useMutation({ ...copyMealPlanDaysMutation(), ...useWeekInvalidation() });
}

export function useDiscardMealPlanDraft() {
  return useMutation({ ...discardMealPlanDraftMutation(), ...useWeekInvalidation() });
}

export function usePublishMealPlan() {
  return useMutation({ ...publishMealPlanMutation(), ...useWeekInvalidation('listDaySummaries') });
}
