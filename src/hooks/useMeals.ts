import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DaySummary, MealSlot, PlannedMeal } from '../api/generated';
import {
  getGroceryListOptions,
  getPlannedRecipeOptions,
  listRecentFoodsOptions,
  listSwapOptionsOptions,
  listUpcomingRecipesOptions,
  swapMealMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../api/queryKeys';
import { createUpdatedAt } from '../utils/timestamps';
import { useAccount } from './useAccount';
import { saveLog } from './useLogs';

export const MEAL_SLOTS: readonly MealSlot[] = ['breakfast', 'lunch', 'dinner', 'snack'];

export interface DayMeal extends PlannedMeal {
  isEaten: boolean;
}

const PREFETCH_STALE_TIME_MS = 5 * 60_000;

/** The day's meals in slot order. An eaten meal is its snapshot, whatever the plan says now. */
export function listDayMeals({ meals, foodLogs }: Pick<DaySummary, 'meals' | 'foodLogs'>): DayMeal[] {
  return MEAL_SLOTS.flatMap((slot): DayMeal[] => {
    const snapshot = foodLogs.find(({ plannedSlot }) => plannedSlot === slot);
    if (snapshot?.recipeId && snapshot.servings) {
      const { name: title, recipeId, servings } = snapshot;
      return [{ ...snapshot, slot, title, recipeId, servings, isFlagged: false, isEaten: true }];
    }
    return meals.filter((meal) => meal.slot === slot).map((meal) => ({ ...meal, isEaten: false }));
  });
}

export function setMealEaten(meal: PlannedMeal, isEaten: boolean): Promise<boolean> {
  const { date, slot, title, recipeId, servings, proteinG, carbsG, fatG } = meal;
  return saveLog('eatenMeal', {
    date,
    slot,
    name: title,
    recipeId,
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

/** The recipe of one of her meals. Works offline for the meals ahead. */
export function usePlannedRecipe(recipeId: string) {
  const queryClient = useQueryClient();
  const { id: memberId } = useAccount();
  const { queryKey: upcomingKey } = listUpcomingRecipesOptions({ path: { memberId } });
  return useQuery({
    ...getPlannedRecipeOptions({ path: { memberId, recipeId } }),
    initialData: () => queryClient.getQueryData(upcomingKey)?.find(({ id }) => id === recipeId),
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
    onSuccess: (_meal, { path }) => {
      // No screen need be observing her recipes, and the new one must be cached for offline use.
      void queryClient.prefetchQuery({
        ...listUpcomingRecipesOptions({ path: { memberId: path.memberId } }),
        staleTime: 0,
      });
      return invalidateOperations(queryClient, ['getTodaySummary', 'listDaySummaries', 'getGroceryList']);
    },
  });
}

/** Caches her recipes, grocery list and recent foods for offline use, each time `summaryUpdatedAt` advances. */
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
  }, [queryClient, memberId, summaryUpdatedAt]);
}
