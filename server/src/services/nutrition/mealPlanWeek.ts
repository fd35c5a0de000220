import { and, between, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mealPlanDrafts, recipes } from '../../db/schema/nutrition.js';
import { addLocalDays, type DateRange, listDates, type LocalDate } from '../../domain/dates.js';
import { MEAL_SLOTS } from '../../domain/enums.js';
import { isRecipeAllowed } from '../../domain/exclusions.js';
import { calculateKcal, type Macros } from '../../domain/macros.js';
import { findTargetMisses } from '../../domain/mealPlanTolerance.js';
import { scaleMacros, sumMacros } from '../../domain/portions.js';
import { findTargetForDate, listMacroTargets } from '../coaching/macroTargets.js';
import { getMemberToday, type Member } from '../members.js';
import { getIntake } from '../onboarding/intakes.js';
import { type FoodLog, listFoodLogs } from './foodLogs.js';
import type { MealKey, PortionInput } from './mealEntries.js';
import { listPlannedMeals } from './plannedMeals.js';

interface StaffMeal extends MealKey, PortionInput, Macros {
  title: string;
  isFlagged: boolean;
  isEaten: boolean;
}

export function createWeekRange(from: LocalDate): DateRange {
  return { from, to: addLocalDays(from, 6) };
}

export function isDraftInRange(memberId: string, range: DateRange) {
  return and(eq(mealPlanDrafts.memberId, memberId), between(mealPlanDrafts.date, range.from, range.to));
}

function toEatenMeals({ plannedSlot, recipeId, servings, ...log }: FoodLog): StaffMeal[] {
  if (!plannedSlot || !recipeId || !servings) return [];
  return [
    { ...log, slot: plannedSlot, recipeId, servings, title: log.name, isFlagged: false, isEaten: true },
  ];
}

/** Each slot shows its eaten snapshot, else its draft, else its published meal. Past drafts are ignored. */
export async function listMealPlanDays(context: Context, member: Member, range: DateRange) {
  const today = getMemberToday(context, member);
  const intake = await getIntake(context, member.id);
  const targets = await listMacroTargets(context, member.id);
  const publishedMeals = await listPlannedMeals(context, member.id, range);
  const eatenMeals = (await listFoodLogs(context, member.id, range)).flatMap(toEatenMeals);
  const draftRows = await context.db
    .select({ draft: mealPlanDrafts, recipe: recipes })
    .from(mealPlanDrafts)
    .leftJoin(recipes, eq(recipes.id, mealPlanDrafts.recipeId))
    .where(isDraftInRange(member.id, range));

  function resolveSlot(key: MealKey): { meal?: StaffMeal; isDraft: boolean } {
    const hasKey = ({ date, slot }: MealKey) => date === key.date && slot === key.slot;
    const eatenMeal = eatenMeals.find(hasKey);
    if (eatenMeal) return { meal: eatenMeal, isDraft: false };

    const draftRow = key.date >= today ? draftRows.find(({ draft }) => hasKey(draft)) : undefined;
    if (!draftRow) {
      const publishedMeal = publishedMeals.find(hasKey);
      return { meal: publishedMeal && { ...publishedMeal, isEaten: false }, isDraft: false };
    }
    const {
      recipe,
      draft: { servings },
    } = draftRow;
    if (!recipe || !servings) return { isDraft: true };
    const portion = { recipeId: recipe.id, title: recipe.title, servings, ...scaleMacros(recipe, servings) };
    return {
      meal: { ...key, ...portion, isFlagged: !isRecipeAllowed(recipe, intake), isEaten: false },
      isDraft: true,
    };
  }

  return listDates(range).map((date) => {
    const slots = MEAL_SLOTS.map((slot) => ({ slot, ...resolveSlot({ date, slot }) }));
    const meals = slots.flatMap(({ meal }) => meal ?? []);
    const macros = sumMacros(meals);
    const totals = { ...macros, kcal: Math.round(calculateKcal(macros)) };
    const target = findTargetForDate(targets, date);
    const draftSlots = slots.filter(({ isDraft }) => isDraft);
    const misses = target && meals.length > 0 ? findTargetMisses(totals, target) : [];
    return { date, target, meals, totals, misses, draftSlots, hasDraft: draftSlots.length > 0 };
  });
}

/** The seven days from `from`, which defaults to the member's today. */
export async function getMealPlanWeek(context: Context, member: Member, from?: LocalDate) {
  const today = getMemberToday(context, member);
  const range = createWeekRange(from ?? today);
  return { ...range, today, days: await listMealPlanDays(context, member, range) };
}
