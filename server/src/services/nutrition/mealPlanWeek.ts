import type { Context } from '../../context.js';
import { addLocalDays, type DateRange, listDates, type LocalDate } from '../../domain/dates.js';
import { MEAL_SLOTS } from '../../domain/enums.js';
import { calculateKcal, type Macros } from '../../domain/nutrition/macros.js';
import { findTargetMisses } from '../../domain/nutrition/mealPlanTolerance.js';
import { sumMacros } from '../../domain/nutrition/portions.js';
import { getIntake } from '../intakeAnswers.js';
import { getMemberToday, type Member } from '../members.js';
import { type FoodLog, listFoodLogs } from './foodLogs.js';
import { findTargetForDate, listMacroTargets } from './macroTargets.js';
import {
  calculateMealVersion,
  type DraftChange,
  listDraftChanges,
  presentDraft,
} from './mealDraftChanges.js';
import { isSameSlot, type MealKey, type PortionInput } from './mealEntries.js';
import { listPlannedMeals } from './plannedMeals.js';

interface Meal extends MealKey, PortionInput, Macros {
  title: string;
  isFlagged: boolean;
}

interface StaffMeal extends Meal {
  version: string;
  isEaten: boolean;
  isArchived: boolean;
}

export function createWeekRange(from: LocalDate): DateRange {
  return { from, to: addLocalDays(from, 6) };
}

function toStaffMeal(meal: Meal, { isEaten }: { isEaten: boolean }): StaffMeal {
  return { ...meal, isEaten, isArchived: false, version: calculateMealVersion(meal) };
}

function toEatenMeals({ plannedSlot, recipeId, servings, ...log }: FoodLog): Meal[] {
  if (!plannedSlot || !recipeId || !servings) return [];
  return [{ ...log, slot: plannedSlot, recipeId, servings, title: log.name, isFlagged: false }];
}

/** Each slot shows its eaten snapshot, else its change in `draftChanges`, else its published meal. */
async function listDaysWithDraft(
  context: Context,
  member: Member,
  range: DateRange,
  draftChanges: DraftChange[],
) {
  const targets = await listMacroTargets(context, member.id);
  const publishedMeals = await listPlannedMeals(context, member.id, range);
  const eatenMeals = (await listFoodLogs(context, member.id, range)).flatMap(toEatenMeals);

  function findMeal(key: MealKey): StaffMeal | null {
    const hasKey = (other: MealKey) => isSameSlot(other, key);
    const eatenMeal = eatenMeals.find(hasKey);
    if (eatenMeal) return toStaffMeal(eatenMeal, { isEaten: true });
    const draftChange = draftChanges.find(hasKey);
    if (draftChange) return draftChange.meal;
    const publishedMeal = publishedMeals.find(hasKey);
    return publishedMeal ? toStaffMeal(publishedMeal, { isEaten: false }) : null;
  }

  return listDates(range).map((date) => {
    const meals = MEAL_SLOTS.flatMap((slot) => findMeal({ date, slot }) ?? []);
    const macros = sumMacros(meals);
    const totals = { ...macros, kcal: Math.round(calculateKcal(macros)) };
    const target = findTargetForDate(targets, date);
    const misses = target && meals.length > 0 ? findTargetMisses(totals, target) : [];
    const hasDraft = draftChanges.some((change) => change.date === date);
    return { date, target, meals, totals, misses, hasDraft };
  });
}

/** The staff view of the days of `range`: the published plan with the draft applied. */
export async function listMealPlanDays(context: Context, member: Member, range: DateRange) {
  return listDaysWithDraft(context, member, range, await listDraftChanges(context, member));
}

/** The seven days from `from`, which defaults to the member's today. Requires an intake. */
export async function getMealPlanWeek(context: Context, member: Member, from?: LocalDate) {
  await getIntake(context, member.id);
  const today = getMemberToday(context, member);
  const range = createWeekRange(from ?? today);
  const draftChanges = await listDraftChanges(context, member);
  const days = await listDaysWithDraft(context, member, range, draftChanges);
  return { ...range, today, days, draft: presentDraft(draftChanges) };
}
