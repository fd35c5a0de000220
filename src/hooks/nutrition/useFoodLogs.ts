import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { FoodLog } from '../../api/generated';
import { listRecentFoodsOptions, searchFoodsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { showToast } from '../../components';
import { formatKcal, sumMacros } from '../../utils/macros';
import { formatCount } from '../../utils/numbers';
import { createUpdatedAt } from '../../utils/timestamps';
import { useAccount } from '../useAccount';
import { useDebouncedValue } from '../useDebouncedValue';
import { saveLog, useQueryWithPendingLogs } from '../useLogs';

export type FoodPortion = Pick<FoodLog, 'name' | 'grams' | 'proteinG' | 'carbsG' | 'fatG'>;

/** Queues a new or changed row of the food log. Resolves to false if the phone could not store it. */
export function writeFoodLog({
  id,
  plannedSlot,
  recipeId,
  servings,
  grams,
  ...fields
}: Omit<FoodLog, 'updatedAt'>): Promise<boolean> {
  const log = { ...fields, updatedAt: createUpdatedAt() };
  return plannedSlot && recipeId && servings
    ? saveLog('eatenMeal', { ...log, slot: plannedSlot, recipeId, servings })
    : saveLog('foodLog', { ...log, id, grams, recipeId });
}

async function writeFoodLogs(logs: Omit<FoodLog, 'updatedAt'>[]): Promise<boolean> {
  for (const log of logs) {
    if (!(await writeFoodLog(log))) return false;
  }
  return true;
}

/** Logs each of `foods` on `date`, and offers one Undo for all. */
export async function addFoods(date: string, foods: FoodPortion[]): Promise<boolean> {
  const logs = foods.map(({ name, grams, proteinG, carbsG, fatG }) => ({
    id: randomUUID(),
    date,
    name,
    grams,
    proteinG,
    carbsG,
    fatG,
    quantity: null,
    unit: null,
    kcalWithoutMacros: 0,
    fiberG: null,
    slot: null,
    plannedSlot: null,
    recipeId: null,
    servings: null,
    isDeleted: false,
  }));
  if (!(await writeFoodLogs(logs))) return false;
  const subject = logs.length === 1 ? 'Logged' : `Logged ${formatCount(logs.length, 'food')},`;
  showToast(`${subject} ${formatKcal(sumMacros(logs))}`, {
    onUndo: () => void writeFoodLogs(logs.map((log) => ({ ...log, isDeleted: true }))),
  });
  return true;
}

export async function deleteFoodLog(log: FoodLog): Promise<void> {
  if (await writeFoodLog({ ...log, isDeleted: true })) {
    showToast('Removed from your log', { onUndo: () => void writeFoodLog(log) });
  }
}

/** The latest log of each food, most recent first. */
export function useRecentFoods() {
  const { id: memberId } = useAccount();
  const { data: logs = [], isLoading } = useQueryWithPendingLogs(
    listRecentFoodsOptions({ path: { memberId } }),
  );
  const names = logs.map(({ name }) => name.toLowerCase());
  return { foods: logs.filter(({ name }, index) => names.indexOf(name.toLowerCase()) === index), isLoading };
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
