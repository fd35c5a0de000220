import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DaySummary, MealSlot, PlannedMeal } from '../../api/generated';
import {
  getGroceryListOptions,
  getPlannedRecipeOptions,
  listDaySummariesOptions,
  listOwnFoodsOptions,
  listRecentFoodsOptions,
  listSwapOptionsOptions,
  listUpcomingRecipesOptions,
  swapMealMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { addDaysToDate } from '../../utils/dates';
import { createUpdatedAt } from '../../utils/timestamps';
import { useAccount } from '../useAccount';
import { saveLog } from '../useLogs';

export const MEAL_SLOTS: readonly MealSlot[] = ['breakfast', 'lunch', 'dinner', 'snack'];

export interface DayMeal extends PlannedMeal {
  isEaten: boolean;
}

const UNBATCHED_FIELDS = {
  status: 'planned' as const,
  prepMinutes: null,
  keepsDays: 0,
  batchCandidates: [],
  rating: null,
  reducedServings: null,
};
const PREFETCH_STALE_TIME_MS = 5 * 60_000;
const NEXT_MEAL_LOOKAHEAD_DAYS = 14;

/** The day's meals in slot order. An eaten meal uses its snapshot, regardless of later plan changes. */
export function listDayMeals({ meals, foodLogs }: Pick<DaySummary, 'meals' | 'foodLogs'>): DayMeal[] {
  return MEAL_SLOTS.flatMap((slot): DayMeal[] => {
    const plannedMeal = meals.find((meal) => meal.slot === slot);
    const snapshot = foodLogs.find(({ plannedSlot }) => plannedSlot === slot);
    if (snapshot?.recipeId && snapshot.servings) {
      const { name: title, recipeId, servings } = snapshot;
      const recipeRevisionId = plannedMeal?.recipeId === recipeId ? plannedMeal.recipeRevisionId : undefined;
      const pictureId = plannedMeal?.recipeId === recipeId ? plannedMeal.pictureId : snapshot.pictureId;
      return [
        {
          ...snapshot,
          ...UNBATCHED_FIELDS,
          minServings: servings,
          slot,
          title,
          recipeId,
          pictureId,
          recipeRevisionId,
          servings,
          isFlagged: false,
          isEaten: true,
        },
      ];
    }
    return plannedMeal ? [{ ...plannedMeal, isEaten: false }] : [];
  });
}

export function setMealEaten(meal: PlannedMeal, isEaten: boolean): Promise<boolean> {
  const { date, slot, title, recipeId, pictureId, servings, proteinG, carbsG, fatG } = meal;
  return saveLog('eatenMeal', {
    date,
    slot,
    name: title,
    recipeId,
    pictureId,
    servings,
    proteinG,
    carbsG,
    fatG,
    isDeleted: !isEaten,
    updatedAt: createUpdatedAt(),
  });
}

export function useUpcomingRecipes() {
  const { id: memberId } = useAccount();
  return useQuery(listUpcomingRecipesOptions({ path: { memberId } }));
}

/** The first day after `date` that has meals, within NEXT_MEAL_LOOKAHEAD_DAYS. */
export function useNextMealDate(date: string) {
  const { id: memberId } = useAccount();
  const query = { from: addDaysToDate(date, 1), to: addDaysToDate(date, NEXT_MEAL_LOOKAHEAD_DAYS) };
  return useQuery({
    ...listDaySummariesOptions({ path: { memberId }, query }),
    select: (days) => days.find(({ meals }) => meals.length > 0)?.date,
  });
}

/** The recipe as it was when the meal was planned. Works offline for the meals ahead. */
export function usePlannedRecipe({ recipeId, recipeRevisionId: revisionId }: PlannedMeal) {
  const queryClient = useQueryClient();
  const { id: memberId } = useAccount();
  const { queryKey: upcomingKey } = listUpcomingRecipesOptions({ path: { memberId } });
  return useQuery({
    ...getPlannedRecipeOptions({ path: { memberId, recipeId }, query: { revisionId } }),
    initialData: () => queryClient.getQueryData(upcomingKey)?.find(({ id }) => id === revisionId),
    initialDataUpdatedAt: () => queryClient.getQueryState(upcomingKey)?.dataUpdatedAt,
  });
}

export function useSwapOptions({ date, slot }: Pick<PlannedMeal, 'date' | 'slot'>) {
  const { id: memberId } = useAccount();
  return useQuery({ ...listSwapOptionsOptions({ path: { memberId, date, slot } }), gcTime: 0 });
}

export function useSwapMeal() {
  const queryClient = useQueryClient();
  return useMutation({
    ...swapMealMutation(),
    meta: { awaitedOperations: ['getTodaySummary', 'listDaySummaries'] },
    // No screen need be observing the recipes, and the new one must be cached for offline use.
    onSuccess: (_meal, { path }) =>
      void queryClient.prefetchQuery({
        ...listUpcomingRecipesOptions({ path: { memberId: path.memberId } }),
        staleTime: 0,
      }),
  });
}

/** Caches the upcoming recipes, grocery list, recent and own foods for offline use, each time `summaryUpdatedAt` advances. */
export function usePrefetchNutrition(summaryUpdatedAt: number): void {
  const queryClient = useQueryClient();
  const { id: memberId } = useAccount();

  useEffect(() => {
    if (summaryUpdatedAt === 0) return;
    const request = { path: { memberId } };
    const staleTime = PREFETCH_STALE_TIME_MS;
    void queryClient.prefetchQuery({ ...listUpcomingRecipesOptions(request), staleTime });
    void queryClient.prefetchQuery({ ...getGroceryListOptions(request), staleTime });
    void queryClient.prefetchQuery({ ...listRecentFoodsOptions(request), staleTime });
    void queryClient.prefetchQuery({ ...listOwnFoodsOptions(request), staleTime });
  }, [queryClient, memberId, summaryUpdatedAt]);
}
