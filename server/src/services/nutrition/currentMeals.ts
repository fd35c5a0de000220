import type { Context } from '../../context.js';
import { addLocalDays } from '../../domain/dates.js';
import { findBatch, type MealKey } from '../../domain/nutrition/batches.js';
import { getMemberToday, type Member } from '../members.js';
import { listFoodLogs } from './foodLogs.js';
import { findPlannedRange, listPlannedMeals } from './plannedMeals.js';

/** Covers the longest `keepsDays`, and the days that the repeat limits count. */
const PAST_DAY_COUNT = 6;

/**
 * The published meals from PAST_DAY_COUNT days ago on. `isUpcoming` is neither past nor eaten. `isCooked` is
 * any other meal, and the leftovers of one: the amount of its food can no longer change.
 */
export async function listCurrentMeals(context: Context, member: Member) {
  const today = getMemberToday(context, member);
  const range = await findPlannedRange(context, member.id, addLocalDays(today, -PAST_DAY_COUNT));
  if (!range) return [];
  const meals = await listPlannedMeals(context, member.id, range);
  const foodLogs = await listFoodLogs(context, member.id, range);
  const findSnapshot = ({ date, slot }: MealKey) =>
    foodLogs.find((log) => log.date === date && log.plannedSlot === slot);
  const isUpcoming = (key: MealKey) => key.date >= today && !findSnapshot(key);

  return meals.map((meal) => ({
    ...meal,
    eatenRecipeId: findSnapshot(meal)?.recipeId ?? null,
    isUpcoming: isUpcoming(meal),
    isCooked: !isUpcoming(meal) || !findBatch(meal).every(isUpcoming),
  }));
}

export type CurrentMeal = Awaited<ReturnType<typeof listCurrentMeals>>[number];
