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
import { scalePortion } from '../../utils/macros';
import { createUpdatedAt } from '../../utils/timestamps';
import { useAccount } from '../useAccount';
import { saveLog } from '../useLogs';

export const MEAL_SLOTS: readonly MealSlot[] = ['breakfast', 'lunch', 'dinner', 'snack'];

export interface DayMeal extends PlannedMeal {
  isEaten: boolean;
  /** `servings` and the macros are those of the smaller portion that the member chose. */
  isReduced: boolean;
}

/** The plan's fields for an eaten meal whose recipe has since left the slot. */
const UNPLANNED_FIELDS = {
  prepMinutes: null,
  keepsDays: 0,
  batchCandidates: [],
  rating: null,
  reducedServings: null,
  minServings: 0,
};
const PREFETCH_STALE_TIME_MS = 5 * 60_000;
const NEXT_MEAL_LOOKAHEAD_DAYS = 14;

function toUneatenMeal(meal: PlannedMeal): DayMeal {
  const servings = Math.min(meal.servings, meal.reducedServings ?? Infinity);
  const isReduced = servings < meal.servings;
  return { ...meal, ...scalePortion(meal, servings / meal.servings, 1), servings, isEaten: false, isReduced };
}

/** The day's meals in slot order. An eaten meal uses its snapshot, regardless of later plan changes. */
export function listDayMeals({ meals, foodLogs }: Pick<DaySummary, 'meals' | 'foodLogs'>): DayMeal[] {
  return MEAL_SLOTS.flatMap((slot): DayMeal[] => {
    const plannedMeal = meals.find((meal) => meal.slot === slot);
    const snapshot = foodLogs.find(({ plannedSlot }) => plannedSlot === slot);
    if (!snapshot?.recipeId || !snapshot.servings) return plannedMeal ? [toUneatenMeal(plannedMeal)] : [];

    const { date, name: title, recipeId, servings, pictureId, proteinG, carbsG, fatG, fiberG } = snapshot;
    const planFields = plannedMeal?.recipeId === recipeId ? plannedMeal : { ...UNPLANNED_FIELDS, pictureId };
    const eatenFields = { date, slot, title, recipeId, servings, proteinG, carbsG, fatG, fiberG };
    return [
      { ...planFields, ...eatenFields, status: 'planned', isFlagged: false, isEaten: true, isReduced: false },
    ];
  });
}

export function setMealEaten(meal: PlannedMeal, isEaten: boolean): Promise<boolean> {
  const { date, slot, title, recipeId, pictureId, servings, proteinG, carbsG, fatG, fiberG = null } = meal;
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
    fiberG,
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

export function useSwapOptions(
  { date, slot }: Pick<PlannedMeal, 'date' | 'slot'>,
  includesLeftovers: boolean,
) {
  const { id: memberId } = useAccount();
  return useQuery({
    ...listSwapOptionsOptions({
      path: { memberId, date, slot },
      query: { includesLeftovers: String(includesLeftovers) },
    }),
    gcTime: 0,
  });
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
