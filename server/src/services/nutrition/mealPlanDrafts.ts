import { randomUUID } from 'node:crypto';
import { and, between, eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { mealPlanDrafts } from '../../db/schema/nutrition.js';
import { automaticDrafts } from '../../db/schema/weeklyPlans.js';
import { addLocalDays, type DateRange, findDateRange, type LocalDate } from '../../domain/dates.js';
import { MEAL_SLOTS } from '../../domain/enums.js';
import { isRecipeAllowed } from '../../domain/nutrition/exclusions.js';
import { calculateKcal } from '../../domain/nutrition/macros.js';
import { isSameSlot, type MealKey } from '../../domain/nutrition/batches.js';
import { rankMealOptions, refitPortion } from '../../domain/nutrition/mealSwaps.js';
import { createPortion, type Portion } from '../../domain/nutrition/portions.js';
import { Problem } from '../../problems/index.js';
import { getIntake } from '../intakeAnswers.js';
import { getMemberToday, type Member } from '../members.js';
import { assertNoEditConflict } from '../versions.js';
import { calculateMealVersion, pickPortionFields, upsertDraftRows } from './mealDraftChanges.js';
import { assertNotPast, lockRestrictions, type PortionInput } from './mealEntries.js';
import { listMealPlanDays } from './mealPlanWeek.js';
import { listPlannedMeals } from './plannedMeals.js';
import { getRecipe, listActiveRecipes, type Recipe, toMealOption } from './recipeLibrary.js';
import { loadRatings } from './recipeRatings.js';

type DraftPortion = Portion<{ id: string }>;

interface DraftInput extends MealKey {
  /** Undefined removes the slot's meal. */
  portion?: DraftPortion;
  batchGroupId?: string | null;
}

/** Keeps `draftWeeklyPlanJob` from replacing the draft. */
async function markDraftEdited({ db }: Context, memberId: string): Promise<void> {
  await db.update(automaticDrafts).set({ isEdited: true }).where(eq(automaticDrafts.memberId, memberId));
}

export async function upsertDrafts(context: Context, memberId: string, inputs: DraftInput[]): Promise<void> {
  const publishedMeals = await listPlannedMeals(
    context,
    memberId,
    findDateRange(inputs.map(({ date }) => date)),
  );
  const rows = inputs.map(({ portion, ...input }) => ({
    ...input,
    recipeId: portion?.recipe.id,
    servings: portion?.servings,
    plannedKcal: portion?.kcal,
    baseRecipeId: publishedMeals.find((meal) => isSameSlot(meal, input))?.recipeId,
  }));
  await upsertDraftRows(context, memberId, rows);
  await markDraftEdited(context, memberId);
}

/** The inputs that make `date` hold `meals` and nothing else. */
export function listDayInputs(
  date: LocalDate,
  meals: (DraftPortion & Pick<MealKey, 'slot'>)[],
  batchGroupId: string,
): DraftInput[] {
  return MEAL_SLOTS.map((slot) => ({
    date,
    slot,
    batchGroupId,
    portion: meals.find((meal) => meal.slot === slot),
  }));
}

async function getMealPlanDay(context: Context, member: Member, date: LocalDate) {
  return getFirstRow(await listMealPlanDays(context, member, { from: date, to: date }));
}

/** Every recipe allowed for `member` in `slot`, in the portion that best completes the day's target. */
export async function listMealOptions(context: Context, member: Member, { date, slot }: MealKey) {
  const [{ target, meals }, library, intake, ratings] = await Promise.all([
    getMealPlanDay(context, member, date),
    listActiveRecipes(context, slot),
    getIntake(context, member.id),
    loadRatings(context, member.id),
  ]);
  const otherMeals = meals.filter((meal) => meal.slot !== slot);
  return rankMealOptions({ slot, target, otherMeals }, library, intake).map((portion) => ({
    ...toMealOption(portion),
    rating: ratings.get(portion.recipe.id) ?? null,
  }));
}

/** The group of an uncooked meal of `recipe` within its `keepsDays` of `date`, else a new group. */
async function chooseBatchGroupId(context: Context, member: Member, date: LocalDate, recipe: Recipe) {
  const today = getMemberToday(context, member);
  const range = { from: addLocalDays(date, -recipe.keepsDays), to: addLocalDays(date, recipe.keepsDays) };
  const meals = (await listMealPlanDays(context, member, range))
    .flatMap((day) => day.meals)
    .filter(({ recipeId }) => recipeId === recipe.id);
  const cookedGroupIds = meals
    .filter((meal) => meal.isEaten || meal.date < today)
    .map((meal) => meal.batchGroupId);
  const groupIds = meals.flatMap(({ batchGroupId }) => batchGroupId ?? []);
  return groupIds.find((groupId) => !cookedGroupIds.includes(groupId)) ?? randomUUID();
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
    const batchGroupId =
      recipe.id === currentMeal?.recipeId
        ? currentMeal.batchGroupId
        : await chooseBatchGroupId(transaction, member, key.date, recipe);
    await upsertDrafts(transaction, member.id, [
      { ...key, batchGroupId, portion: createPortion(recipe, portion.servings) },
    ]);
  });
}

/**
 * Copies the days of `source` into the draft, once for each date in `startDates`. Each meal keeps its
 * calories. A slot whose recipe is archived or excluded is left empty. The copies are cooked anew: a copied
 * week has batches of its own, and the copies of a single day share theirs.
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
  const dayCopiesGroupId = randomUUID();
  const inputsByDate = new Map(
    startDates.flatMap((startDate) => {
      const batchGroupId = copiedDays.length === 1 ? dayCopiesGroupId : randomUUID();
      return copiedDays.map((meals, index) => {
        const date = addLocalDays(startDate, index);
        return [date, listDayInputs(date, meals, batchGroupId)] as const;
      });
    }),
  );
  await upsertDrafts(transaction, member.id, [...inputsByDate.values()].flat());
  return { omittedTitles: [...omittedTitles] };
}

/** Deletes the draft rows in `range`, or all of them. */
export async function discardDraft(context: Context, memberId: string, range?: DateRange): Promise<void> {
  await markDraftEdited(context, memberId);
  await context.db
    .delete(mealPlanDrafts)
    .where(
      and(eq(mealPlanDrafts.memberId, memberId), range && between(mealPlanDrafts.date, range.from, range.to)),
    );
}
