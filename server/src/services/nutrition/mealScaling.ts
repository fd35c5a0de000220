import type { TransactionContext } from '../../context.js';
import { listDates } from '../../domain/dates.js';
import { calculateKcal } from '../../domain/nutrition/macros.js';
import { refitPortion } from '../../domain/nutrition/mealSwaps.js';
import { sumMacros } from '../../domain/nutrition/portions.js';
import { enlargePortions } from '../../domain/nutrition/portionScaling.js';
import { getMemberToday, type Member } from '../members.js';
import { listFoodLogs } from './foodLogs.js';
import { type MealEntryInput, upsertMealEntries } from './mealEntries.js';
import { enqueueMealRefresh } from './mealRefresh.js';
import { findPlannedRange, listPlannedMeals } from './plannedMeals.js';

/**
 * Enlarges the uneaten published meals from today on, after a target rose from `previousKcal` to
 * `targetKcal`. A day that is planned above `previousKcal` grows only up to `targetKcal`.
 */
export async function enlargeUpcomingMeals(
  transaction: TransactionContext,
  member: Member,
  previousKcal: number,
  targetKcal: number,
): Promise<void> {
  const range = await findPlannedRange(transaction, member.id, getMemberToday(transaction, member));
  if (!range) return;
  const meals = await listPlannedMeals(transaction, member.id, range);
  const foodLogs = await listFoodLogs(transaction, member.id, range);

  const entries = listDates(range).flatMap((date): MealEntryInput[] => {
    const dayMeals = meals.filter((meal) => meal.date === date);
    const factor = targetKcal / Math.max(previousKcal, calculateKcal(sumMacros(dayMeals)));
    if (factor <= 1) return [];
    const uneatenMeals = dayMeals.filter(
      ({ slot }) => !foodLogs.some((log) => log.date === date && log.plannedSlot === slot),
    );
    const portions = uneatenMeals.map((meal) => refitPortion(meal.currentRecipe, meal));
    return enlargePortions(portions, factor).flatMap(({ recipe, servings, kcal }, index) => {
      const meal = uneatenMeals[index];
      return meal ? [{ ...meal, recipe, servings, plannedKcal: kcal }] : [];
    });
  });
  await upsertMealEntries(transaction, member.id, entries);
  await enqueueMealRefresh(transaction, member.id);
}
