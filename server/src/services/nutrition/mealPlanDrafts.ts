import { type Context, runInTransaction } from '../../context.js';
import { getFirstRow, takeInsertedValues } from '../../db/queries.js';
import { mealPlanDrafts } from '../../db/schema/nutrition.js';
import { addLocalDays, type DateRange, type LocalDate } from '../../domain/dates.js';
import { MEAL_SLOTS } from '../../domain/enums.js';
import { isRecipeAllowed } from '../../domain/exclusions.js';
import { generateMealPlan } from '../../domain/mealPlanGenerator.js';
import type { NutrientTotals } from '../../domain/mealPlanTolerance.js';
import { rankMealOptions } from '../../domain/mealSwaps.js';
import { Problem } from '../../problems/index.js';
import type { Member } from '../members.js';
import { getIntake } from '../onboarding/intakes.js';
import { assertNotPast, lockRestrictions, type MealKey, type PortionInput } from './mealEntries.js';
import { createWeekRange, isDraftInRange, listMealPlanDays } from './mealPlanWeek.js';
import { getRecipe, listActiveRecipes, toMealOption } from './recipeLibrary.js';

interface DraftChange extends MealKey {
  /** Undefined removes the slot's meal. */
  portion?: PortionInput;
}

async function upsertDrafts({ db }: Context, memberId: string, changes: DraftChange[]): Promise<void> {
  await db
    .insert(mealPlanDrafts)
    .values(
      changes.map(({ date, slot, portion }) => ({
        memberId,
        date,
        slot,
        recipeId: portion?.recipeId,
        servings: portion?.servings,
      })),
    )
    .onConflictDoUpdate({
      target: [mealPlanDrafts.memberId, mealPlanDrafts.date, mealPlanDrafts.slot],
      set: takeInsertedValues(['recipeId', 'servings']),
    });
}

/** The changes that make `date` hold `meals` and nothing else. */
function listDayChanges(date: LocalDate, meals: (PortionInput & Pick<MealKey, 'slot'>)[]): DraftChange[] {
  return MEAL_SLOTS.map((slot) => ({ date, slot, portion: meals.find((meal) => meal.slot === slot) }));
}

async function getMealPlanDay(context: Context, member: Member, date: LocalDate) {
  return getFirstRow(await listMealPlanDays(context, member, { from: date, to: date }));
}

/**
 * Drafts the seven days from `from`, preferring recipes that she has not had lately.
 * `proposedTarget` replaces her saved targets, for a change that is not saved yet.
 */
export function draftMealPlanWeek(
  context: Context,
  member: Member,
  from: LocalDate,
  proposedTarget?: NutrientTotals,
): Promise<void> {
  assertNotPast(context, member, from);
  return runInTransaction(context, async (transaction) => {
    const restrictions = await lockRestrictions(transaction, member.id);
    const allDays = await listMealPlanDays(transaction, member, {
      ...createWeekRange(from),
      from: addLocalDays(from, -7),
    });
    const days = allDays.filter(({ date }) => date >= from);
    const dailyTargets = days.map(({ date, target: savedTarget }) => {
      const target = proposedTarget ?? savedTarget;
      if (!target)
        throw new Problem('meal_target_required', `member ${member.id} has no macro target on ${date}`);
      return target;
    });
    const recentDays = days.some(({ hasDraft }) => hasDraft) ? days : allDays;

    const week = generateMealPlan({
      dailyTargets,
      dailyEatenMeals: days.map(({ meals }) => meals.filter(({ isEaten }) => isEaten)),
      restrictions,
      recipes: await listActiveRecipes(transaction),
      recentRecipeIds: new Set(recentDays.flatMap(({ meals }) => meals.map(({ recipeId }) => recipeId))),
    });
    if (week.flat().length === 0) {
      throw new Problem(
        'recipe_library_empty',
        `no active recipe fits the exclusions of member ${member.id}`,
      );
    }
    const changes = week.flatMap((meals, index) =>
      listDayChanges(
        addLocalDays(from, index),
        meals.map((meal) => ({ ...meal, recipeId: meal.recipe.id })),
      ),
    );
    await upsertDrafts(transaction, member.id, changes);
  });
}

/** Every recipe that she can eat in the slot, in the portion that best completes the day's target. */
export async function listMealOptions(context: Context, member: Member, { date, slot }: MealKey) {
  const [{ target, meals }, library, intake] = await Promise.all([
    getMealPlanDay(context, member, date),
    listActiveRecipes(context),
    getIntake(context, member.id),
  ]);
  const otherMeals = meals.filter((meal) => meal.slot !== slot);
  return rankMealOptions({ slot, target, otherMeals }, library, intake).map(toMealOption);
}

export function saveDraftMeal(context: Context, member: Member, change: DraftChange): Promise<void> {
  assertNotPast(context, member, change.date);
  return runInTransaction(context, async (transaction) => {
    const restrictions = await lockRestrictions(transaction, member.id);
    const { meals } = await getMealPlanDay(transaction, member, change.date);
    const currentMeal = meals.find(({ slot }) => slot === change.slot);
    if (currentMeal?.isEaten) {
      throw new Problem('meal_already_eaten', `${change.slot} on ${change.date} is marked as eaten`);
    }
    const recipe = change.portion && (await getRecipe(transaction, change.portion.recipeId));
    const isAddingArchived = recipe?.isArchived && recipe.id !== currentMeal?.recipeId;
    if (recipe && (isAddingArchived || !isRecipeAllowed(recipe, restrictions))) {
      throw new Problem(
        'recipe_not_allowed',
        `recipe ${recipe.id} is archived or excluded for member ${member.id}`,
      );
    }
    await upsertDrafts(transaction, member.id, [change]);
  });
}

/** Copies the days of `source` into the draft, once for each date in `startDates`. */
export function copyMealPlanDays(
  context: Context,
  member: Member,
  source: DateRange,
  startDates: LocalDate[],
): Promise<void> {
  for (const date of startDates) assertNotPast(context, member, date);
  return runInTransaction(context, async (transaction) => {
    await lockRestrictions(transaction, member.id);
    const sourceDays = await listMealPlanDays(transaction, member, source);
    if (sourceDays.every(({ meals }) => meals.length === 0)) {
      throw new Problem('not_found', `no meal is planned in ${source.from}..${source.to}`);
    }
    const mealsByDate = new Map(
      startDates.flatMap((startDate) =>
        sourceDays.map(({ meals }, index) => [addLocalDays(startDate, index), meals] as const),
      ),
    );
    await upsertDrafts(
      transaction,
      member.id,
      [...mealsByDate].flatMap(([date, meals]) => listDayChanges(date, meals)),
    );
  });
}

export async function discardDraftWeek({ db }: Context, memberId: string, from: LocalDate): Promise<void> {
  await db.delete(mealPlanDrafts).where(isDraftInRange(memberId, createWeekRange(from)));
}
