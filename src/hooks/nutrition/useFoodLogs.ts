import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { FoodItem, FoodLog } from '../../api/generated';
import {
  listDaySummariesOptions,
  listRecentFoodsOptions,
  searchFoodsOptions,
  searchLoggableFoodsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { showToast } from '../../components';
import { formatTotalKcal, sumNutrients, toStoredItem } from '../../utils/foodItems';
import { formatCount } from '../../utils/numbers';
import { createUpdatedAt } from '../../utils/timestamps';
import { useAccount } from '../useAccount';
import { useDebouncedValue } from '../useDebouncedValue';
import { saveLog, useListWithPendingLogs, useQueryWithPendingLogs } from '../useLogs';

/** A food to log. A program recipe has `recipeId` and `pictureId`. */
export type LoggableFood = FoodItem & Partial<Pick<FoodLog, 'recipeId' | 'pictureId'>>;

/** Queues a new or changed row of the food log. Resolves to false if the phone could not store it. */
export function writeFoodLog(log: Omit<FoodLog, 'updatedAt'>): Promise<boolean> {
  const { id, date, slot, plannedSlot, recipeId, pictureId, servings, isDeleted } = log;
  const fields = { ...toStoredItem(log), date, pictureId, isDeleted, updatedAt: createUpdatedAt() };
  return plannedSlot && recipeId && servings
    ? saveLog('eatenMeal', { ...fields, slot: plannedSlot, recipeId, servings })
    : saveLog('foodLog', { ...fields, id, slot, recipeId });
}

async function writeFoodLogs(logs: Omit<FoodLog, 'updatedAt'>[]): Promise<boolean> {
  for (const log of logs) {
    if (!(await writeFoodLog(log))) return false;
  }
  return true;
}

/** Logs each of `foods` on `date`, and offers one Undo for all. */
export async function addFoods(
  date: string,
  foods: (LoggableFood & Pick<FoodLog, 'slot'>)[],
): Promise<boolean> {
  const logs = foods.map((food) => ({
    ...food,
    id: randomUUID(),
    date,
    plannedSlot: null,
    recipeId: food.recipeId ?? null,
    servings: null,
    isDeleted: false,
  }));
  if (!(await writeFoodLogs(logs))) return false;
  const subject = logs.length === 1 ? 'Logged' : `Logged ${formatCount(logs.length, 'food')},`;
  showToast(`${subject} ${formatTotalKcal(sumNutrients(logs))}`, {
    onUndo: () => void writeFoodLogs(logs.map((log) => ({ ...log, isDeleted: true }))),
  });
  return true;
}

export async function deleteFoodLog(log: FoodLog): Promise<void> {
  if (await writeFoodLog({ ...log, isDeleted: true })) {
    showToast('Removed from your log', { onUndo: () => void writeFoodLog(log) });
  }
}

/** The latest log of each food, most recent first, with the unsent ones. */
export function useRecentFoods() {
  const { id: memberId } = useAccount();
  const options = listRecentFoodsOptions({ path: { memberId } });
  const query = useQuery(options);
  const logs = useListWithPendingLogs(options.queryKey, query.data);
  const names = logs.map(({ name }) => name.toLowerCase());
  const recentFoods = logs.filter(({ name }, index) => names.indexOf(name.toLowerCase()) === index);
  return { recentFoods, query };
}

/** The member's days from `from` to `to`, with the unsent logs applied. */
export function useFoodDays(range: { from: string; to: string }) {
  const { id: memberId } = useAccount();
  return useQueryWithPendingLogs(listDaySummariesOptions({ path: { memberId }, query: range }));
}

/** Searches recipes, everyday foods and products as `text` is typed, keeping the previous results meanwhile. */
export function useLoggableFoodSearch(text: string) {
  const search = useDebouncedValue(text.trim());
  return useQuery({
    ...searchLoggableFoodsOptions({ query: { search } }),
    enabled: search !== '',
    placeholderData: search === '' ? undefined : keepPreviousData,
  });
}

/** Searches the USDA foods as `text` is typed, and keeps the previous results until new ones arrive. */
export function useFoodSearch(text: string) {
  const search = useDebouncedValue(text.trim());
  return useQuery({
    ...searchFoodsOptions({ query: { search } }),
    enabled: search !== '',
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
}
