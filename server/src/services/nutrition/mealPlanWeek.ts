import type { Context } from '../../context.js';
import { addLocalDays, type DateRange, listDates, type LocalDate } from '../../domain/dates.js';
import { MEAL_SLOTS } from '../../domain/enums.js';
import { calculateKcal } from '../../domain/nutrition/macros.js';
import { findTargetMisses } from '../../domain/nutrition/mealPlanTolerance.js';
import { sumMacros } from '../../domain/nutrition/portions.js';
import { getIntake } from '../intakeAnswers.js';
import { getMemberToday, type Member } from '../members.js';
import { type FoodLog, listFoodLogs } from './foodLogs.js';
import { findTargetForDate, listTargetsForRange } from './macroTargets.js';
import {
  calculateMealVersion,
  type DraftChange,
  listDraftChanges,
  presentDraft,
} from './mealDraftChanges.js';
import { getCookingPreferences } from './cookingPreferences.js';
import { addBatchMargin, collectGroceryKeys, findGroceryImpact, previewDraft } from './draftedMeals.js';
import { listPlannedMeals } from './plannedMeals.js';
import { isSameSlot, type MealKey } from '../../domain/nutrition/batches.js';

export function createWeekRange(from: LocalDate): DateRange {
  return { from, to: addLocalDays(from, 6) };
}

type PreviewedMeal = ReturnType<typeof previewDraft>[number];

/** The snapshot `log` as a meal. It keeps the batch of `plannedMeal` if that has the same recipe. */
function toEatenMeal(key: MealKey, log: FoodLog | undefined, plannedMeal: PreviewedMeal | undefined) {
  if (!log?.recipeId || !log.servings) return undefined;
  const { recipeId, servings, proteinG, carbsG, fatG } = log;
  const unbatchedFields = { batchGroupId: null, keepsDays: 0, batchCandidates: [], prepMinutes: null };
  return {
    ...(plannedMeal?.recipeId === recipeId ? plannedMeal : unbatchedFields),
    ...key,
    recipeId,
    servings,
    proteinG,
    carbsG,
    fatG,
    title: log.name,
    status: 'planned' as const,
    isFlagged: false,
    isArchived: false,
  };
}

/** Each slot shows its eaten snapshot, else its meal in `plannedMeals`. */
async function listDays(
  context: Context,
  member: Member,
  range: DateRange,
  { plannedMeals, draftChanges }: { plannedMeals: PreviewedMeal[]; draftChanges: DraftChange[] },
) {
  const targets = await listTargetsForRange(context, member.id, range);
  const foodLogs = await listFoodLogs(context, member.id, range);

  function findMeal(key: MealKey) {
    const plannedMeal = plannedMeals.find((meal) => isSameSlot(meal, key));
    const snapshot = foodLogs.find(({ date, plannedSlot }) => date === key.date && plannedSlot === key.slot);
    const eatenMeal = toEatenMeal(key, snapshot, plannedMeal);
    const meal = eatenMeal ?? plannedMeal;
    return meal && { ...meal, isEaten: eatenMeal !== undefined, version: calculateMealVersion(meal) };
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

async function loadPlan(context: Context, member: Member, range: DateRange) {
  const draftChanges = await listDraftChanges(context, member);
  const preferences = await getCookingPreferences(context, member.id);
  const publishedMeals = await listPlannedMeals(context, member.id, range);
  return { draftChanges, preferences, plannedMeals: previewDraft(publishedMeals, draftChanges, preferences) };
}

/**
 * The staff view of the days of `range`: the published plan with the draft applied. A meal's
 * `batchCandidates` omit the published meals outside `range`.
 */
export async function listMealPlanDays(context: Context, member: Member, range: DateRange) {
  return listDays(context, member, range, await loadPlan(context, member, range));
}

/** The seven days from `from`, which defaults to the member's today. Requires an intake. */
export async function getMealPlanWeek(context: Context, member: Member, from?: LocalDate) {
  await getIntake(context, member.id);
  const today = getMemberToday(context, member);
  const range = createWeekRange(from ?? today);
  const plan = await loadPlan(context, member, addBatchMargin(range));
  const { draftChanges, preferences, plannedMeals } = plan;
  const draft = presentDraft(draftChanges);
  return {
    ...range,
    today,
    days: await listDays(context, member, range, plan),
    cookingPreferences: preferences,
    groceryItemCount: collectGroceryKeys(plannedMeals, range).size,
    draft: draft && {
      ...draft,
      groceryImpact: await findGroceryImpact(context, member, draftChanges, preferences),
    },
  };
}
