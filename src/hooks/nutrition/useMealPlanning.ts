import { useMutation, useQuery, type MutationMeta } from '@tanstack/react-query';

import type { MealSlot } from '../../api/generated';
import {
  copyMealPlanDaysMutation,
  discardMealPlanDraftMutation,
  generateMealPlanMutation,
  getMealPlanWeekOptions,
  listMealOptionsOptions,
  publishMealPlanMutation,
  removeDraftMealMutation,
  saveDraftMealMutation,
} from '../../api/generated/@tanstack/react-query.gen';

/** Without `from`, the week starts on the member's today. */
export function useMealPlanWeek(memberId: string, from?: string) {
  return useQuery(getMealPlanWeekOptions({ path: { memberId }, query: { from } }));
}

export function useMealOptions(path: { memberId: string; date: string; slot: MealSlot }) {
  return useQuery({ ...listMealOptionsOptions({ path }), gcTime: 0 });
}

/** The next edit sends the week's versions, so each mutation waits for them. */
const WEEK_META: MutationMeta = { awaitedOperations: ['getMealPlanWeek'] };

export function useGenerateMealPlan() {
  return useMutation({ ...generateMealPlanMutation(), meta: WEEK_META });
}

export function useSaveDraftMeal() {
  return useMutation({ ...saveDraftMealMutation(), meta: WEEK_META });
}

export function useRemoveDraftMeal() {
  return useMutation({ ...removeDraftMealMutation(), meta: WEEK_META });
}

export function useCopyMealPlanDays() {
  return useMutation({ ...copyMealPlanDaysMutation(), meta: WEEK_META });
}

export function useDiscardMealPlanDraft() {
  return useMutation({ ...discardMealPlanDraftMutation(), meta: WEEK_META });
}

export function usePublishMealPlan() {
  return useMutation({ ...publishMealPlanMutation(), meta: WEEK_META });
}
