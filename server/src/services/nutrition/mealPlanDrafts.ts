import { and, between, eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow, takeInsertedValues } from '../../db/queries.js';
import { mealPlanDrafts } from '../../db/schema/nutrition.js';
import { addLocalDays, type DateRange, type LocalDate } from '../../domain/dates.js';
import { MEAL_SLOTS } from '../../domain/enums.js';
import { isRecipeAllowed } from '../../domain/nutrition/exclusions.js';
import { calculateKcal } from '../../domain/nutrition/macros.js';
import { generateMealPlan } from '../../domain/nutrition/mealPlanGenerator.js';
import type { NutrientTotals } from '../../domain/nutrition/mealPlanTolerance.js';
import { rankMealOptions, refitPortion } from '../../domain/nutrition/mealSwaps.js';
import { createPortion, type Portion } from '../../domain/nutrition/portions.js';
import { Problem } from '../../problems/index.js';
import { getIntake } from '../intakeAnswers.js';
import type { Member } from '../members.js';
import { assertNoEditConflict } from '../versions.js';
import { calculateMealVersion, pickPortionFields } from './mealDraftChanges.js';
import {
  assertNotPast,
  isSameSlot,
  lockRestrictions,
  type MealKey,
  type PortionInput,
} from './mealEntries.js';
import { createWeekRange, listMealPlanDays } from './mealPlanWeek.js';
import { listPlannedMeals } from './plannedMeals.js';
import { getRecipe, listActiveRecipes, toMealOption } from './recipeLibrary.js';

type DraftPortion = Portion<{ id: string }>;

interface DraftInput extends MealKey {
  /** Undefined removes the slot's meal. */
  portion?: DraftPortion;
}

async function upsertDrafts(context: Context, memberId: string, inputs: DraftInput[]): Promise<void> {
  const dates = inputs.map(({ date }) => date).sort();
  const range = { from: getFirstRow(dates), to: getFirstRow(dates.slice(-1)) };
  const publishedMeals = await listPlannedMeals(context, memberId, range);
  await context.db
    .insert(mealPlanDrafts)
    .values(
      inputs.map(({ portion, ...key }) => ({
        ...key,
        memberId,
        recipeId: portion?.recipe.id,
        servings: portion?.servings,
        plannedKcal: portion?.kcal,
        baseRecipeId: publishedMeals.find((meal) => isSameSlot(meal, key))?.recipeId,
      })),
    )
    .onConflictDoUpdate({
      target: [mealPlanDrafts.memberId, mealPlanDrafts.date, mealPlanDrafts.slot],
      set: takeInsertedValues(['recipeId', 'servings', 'plannedKcal', 'baseRecipeId']),
    });
}

/** The inputs that make `date` hold `meals` and nothing else. */
function listDayInputs(date: LocalDate, meals: (DraftPortion & Pick<MealKey, 'slot'>)[]): DraftInput[] {
  return MEAL_SLOTS.map((slot) => ({ date, slot, portion: meals.find((meal) => meal.slot === slot) }));
}

async function getMealPlanDay(context: Context, member: Member, date: LocalDate) {
  return getFirstRow(await listMealPlanDays(context, member, { from: date, to: date }));
}

/**
 * Drafts the seven days from `from`, preferring recipes absent from the previous week or draft.
 * `proposedTarget` replaces the saved targets, for a change that is not saved yet.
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
    const inputs = week.flatMap((meals, index) => listDayInputs(addLocalDays(from, index), meals));
    await upsertDrafts(transaction, member.id, inputs);
  });
}

/** Every recipe allowed for `member` in `slot`, in the portion that best completes the day's target. */
export async function listMealOptions(context: Context, member: Member, { date, slot }: MealKey) {
  const [{ target, meals }, library, intake] = await Promise.all([
    getMealPlanDay(context, member, date),
    listActiveRecipes(context),
    getIntake(context, member.id),
  ]);
  const otherMeals = meals.filter((meal) => meal.slot !== slot);
  return rankMealOptions({ slot, target, otherMeals }, library, intake).map(toMealOption);
}

interface DraftMealSave extends MealKey {
  /** The `version` of the slot's meal that the client edited; undefined for an empty slot. */
  version?: string;
  /** Undefined removes the slot's meal. */
  portion?: PortionInput;
}

export function saveDraftMeal(
  context: Context,
  member: Member,
  { version, portion, ...key }: DraftMealSave,
): Promise<void> {
  assertNotPast(context, member, key.date);
  return runInTransaction(context, async (transaction) => {
    const restrictions = await lockRestrictions(transaction, member.id);
    const { meals } = await getMealPlanDay(transaction, member, key.date);
    const currentMeal = meals.find(({ slot }) => slot === key.slot);
    if (currentMeal?.isEaten) {
      throw new Problem('meal_already_eaten', `${key.slot} on ${key.date} is marked as eaten`);
    }
    assertNoEditConflict({
      version: version ?? calculateMealVersion(undefined),
      stored: pickPortionFields(currentMeal),
      submitted: pickPortionFields(portion),
    });
    if (!portion) return upsertDrafts(transaction, member.id, [key]);

    const recipe = await getRecipe(transaction, portion.recipeId);
    const isAddingArchived = recipe.isArchived && recipe.id !== currentMeal?.recipeId;
    if (isAddingArchived || !isRecipeAllowed(recipe, restrictions)) {
      throw new Problem(
        'recipe_not_allowed',
        `recipe ${recipe.id} is archived or excluded for member ${member.id}`,
      );
    }
    await upsertDrafts(transaction, member.id, [
      { ...key, portion: createPortion(recipe, portion.servings) },
    ]);
  });
}

/**
 * Copies the days of `source` into the draft, once for each date in `startDates`. Each meal keeps its
 * calories. A slot whose recipe is archived or excluded is left empty.
 */
export async function copyMealPlanDays(
  transaction: TransactionContext,
  member: Member,
  source: DateRange,
  startDates: LocalDate[],
): Promise<{ omittedTitles: string[] }> {
  for (const date of startDates) assertNotPast(transaction, member, date);
  const restrictions = await lockRestrictions(transaction, member.id);
  const sourceDays = await listMealPlanDays(transaction, member, source);
  if (sourceDays.every(({ meals }) => meals.length === 0)) {
    throw new Problem('not_found', `no meal is planned in ${source.from}..${source.to}`);
  }
  const library = await listActiveRecipes(transaction);
  const omittedTitles = new Set<string>();
  const copiedDays = sourceDays.map(({ meals }) =>
    meals.flatMap((meal) => {
      const recipe = library.find(({ id }) => id === meal.recipeId);
      if (recipe && isRecipeAllowed(recipe, restrictions)) {
        const plannedKcal = Math.round(calculateKcal(meal));
        return [{ ...refitPortion(recipe, { servings: meal.servings, plannedKcal }), slot: meal.slot }];
      }
      omittedTitles.add(meal.title);
      return [];
    }),
  );
  const mealsByDate = new Map(
    startDates.flatMap((startDate) =>
      copiedDays.map((meals, index) => [addLocalDays(startDate, index), meals] as const),
    ),
  );
  await upsertDrafts(
    transaction,
    member.id,
    [...mealsByDate].flatMap(([date, meals]) => listDayInputs(date, meals)),
  );
  return { omittedTitles: [...omittedTitles] };
}

/** Deletes the draft rows in `range`, or all of them. */
export async function discardDraft({ db }: Context, memberId: string, range?: DateRange): Promise<void> {
  await db
    .delete(mealPlanDrafts)
    .where(
      and(eq(mealPlanDrafts.memberId, memberId), range && between(mealPlanDrafts.date, range.from, range.to)),
    );
}
