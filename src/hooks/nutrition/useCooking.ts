import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { MealStatus, PlannedMeal, RecipeRating } from '../../api/generated';
import {
  getCookingPreferencesOptions,
  getCookingPreferencesQueryKey,
  listDaySummariesOptions,
  listRatedRecipesOptions,
  updateCookingPreferencesMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { findCachedDay, getStaleTimestamp } from '../../offline/cachedDays';
import { addDaysToDate, listDates } from '../../utils/dates';
import { createUpdatedAt } from '../../utils/timestamps';
import { useAccount } from '../useAccount';
import { saveLog, useQueryWithPendingLogs } from '../useLogs';

export function useCookingPreferences() {
  const { id: memberId } = useAccount();
  return useQuery(getCookingPreferencesOptions({ path: { memberId } }));
}

export function useUpdateCookingPreferences() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateCookingPreferencesMutation(),
    // A shared scope sends quick successive changes in order.
    scope: { id: 'cookingPreferences' },
    onSuccess: (preferences, { path }) =>
      queryClient.setQueryData(getCookingPreferencesQueryKey({ path }), preferences),
  });
}

export function useRatedRecipes() {
  const { id: memberId } = useAccount();
  return useQueryWithPendingLogs(listRatedRecipesOptions({ path: { memberId } }));
}

/** The seven days from `from`, with the unsent logs applied. Offline, it has those that are in the cache. */
export function useWeekSummaries(from: string) {
  const queryClient = useQueryClient();
  const { id: memberId } = useAccount();
  return useQueryWithPendingLogs({
    ...listDaySummariesOptions({ path: { memberId }, query: { from, to: addDaysToDate(from, 6) } }),
    initialData: () => {
      const days = listDates(from, 7).flatMap(
        (date) => findCachedDay(queryClient, memberId, date)?.data ?? [],
      );
      return days.length > 0 ? days : undefined;
    },
    initialDataUpdatedAt: getStaleTimestamp,
  });
}

/** Replaces the meal's adjustment. Without `status` and `reducedServings`, it restores the planned meal. */
export function adjustMeal(
  { date, slot, recipeId }: PlannedMeal,
  {
    status = 'planned',
    reducedServings = null,
  }: { status?: MealStatus; reducedServings?: number | null } = {},
): Promise<boolean> {
  return saveLog('mealAdjustment', {
    date,
    slot,
    recipeId,
    status,
    reducedServings,
    updatedAt: createUpdatedAt(),
  });
}

export function rateRecipe(
  { recipeId, title }: Pick<PlannedMeal, 'recipeId' | 'title'>,
  rating: RecipeRating | null,
): Promise<boolean> {
  return saveLog('recipeRating', { recipeId, title, rating, updatedAt: createUpdatedAt() });
}
