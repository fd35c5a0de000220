import { randomUUID } from 'node:crypto';
import { and, eq, or } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { takeInsertedValues } from '../../db/queries.js';
import { intakes } from '../../db/schema/members.js';
import { mealPlanEntries } from '../../db/schema/nutrition.js';
import type { LocalDate } from '../../domain/dates.js';
import { isSameSlot, type MealKey } from '../../domain/nutrition/batches.js';
import type { DietaryRestrictions } from '../../domain/nutrition/exclusions.js';
import { Problem } from '../../problems/index.js';
import { lockMembers } from '../locks.js';
import { getMemberToday, type Member } from '../members.js';
import type { Recipe } from './recipeLibrary.js';
import { createRecipeRevision, storeRecipeRevisions } from './recipeRevisions.js';
import { type CurrentMeal, listCurrentMeals } from './currentMeals.js';

export interface PortionInput {
  recipeId: string;
  servings: number;
}

interface MealEntryInput extends MealKey {
  recipe: Recipe;
  servings: number;
  plannedKcal: number;
  previousRecipeId: string | null;
  batchGroupId: string | null;
  dinerCount: number;
}

/** Locks the member, so that the returned restrictions hold until `transaction` ends. */
export async function lockRestrictions(
  transaction: TransactionContext,
  memberId: string,
): Promise<DietaryRestrictions> {
  await lockMembers(transaction, [memberId]);
  const [intake] = await transaction.db.select().from(intakes).where(eq(intakes.memberId, memberId));
  if (!intake) throw new Problem('intake_required', `member ${memberId} has no intake`);
  return intake;
}

export function assertNotPast(context: Context, member: Member, date: LocalDate): void {
  const today = getMemberToday(context, member);
  if (date < today)
    throw new Problem('meal_date_past', `date ${date} is before the member's today, ${today}`);
}

/** Stores each entry with the revision of its `recipe`, so that later recipe edits leave it unchanged. */
export async function upsertMealEntries(
  context: Context,
  memberId: string,
  entries: MealEntryInput[],
): Promise<void> {
  if (entries.length === 0) return;
  await storeRecipeRevisions(
    context,
    entries.map(({ recipe }) => recipe),
  );
  await context.db
    .insert(mealPlanEntries)
    .values(
      entries.map(({ recipe, ...entry }) => ({
        ...entry,
        memberId,
        recipeId: recipe.id,
        recipeRevisionId: createRecipeRevision(recipe).id,
      })),
    )
    .onConflictDoUpdate({
      target: [mealPlanEntries.memberId, mealPlanEntries.date, mealPlanEntries.slot],
      set: takeInsertedValues([
        'recipeId',
        'recipeRevisionId',
        'servings',
        'plannedKcal',
        'previousRecipeId',
        'batchGroupId',
        'dinerCount',
      ]),
    });
}

/** Whether `entry` would become a leftover of a batch that was cooked without it. An Undo returns to its batch. */
function joinsCookedBatch(entry: MealEntryInput, currentMeals: CurrentMeal[]): boolean {
  const groupMeals = currentMeals.filter(
    ({ batchGroupId }) => batchGroupId && batchGroupId === entry.batchGroupId,
  );
  const storedMeal = groupMeals.find((meal) => isSameSlot(meal, entry));
  if ([storedMeal?.recipeId, storedMeal?.previousRecipeId].includes(entry.recipe.id)) return false;
  return groupMeals.some(({ recipeId, isUpcoming }) => recipeId === entry.recipe.id && !isUpcoming);
}

/** Stores `entries` under the member lock. Those that would join a cooked batch start a new group instead. */
export async function saveUpcomingMeals(
  transaction: TransactionContext,
  member: Member,
  entries: MealEntryInput[],
): Promise<void> {
  if (entries.length === 0) return;
  const currentMeals = await listCurrentMeals(transaction, member);
  const batchGroupId = randomUUID();
  await upsertMealEntries(
    transaction,
    member.id,
    entries.map((entry) => (joinsCookedBatch(entry, currentMeals) ? { ...entry, batchGroupId } : entry)),
  );
}

export async function deleteMealEntries({ db }: Context, memberId: string, keys: MealKey[]): Promise<void> {
  if (keys.length === 0) return;
  const isListedSlot = or(
    ...keys.map(({ date, slot }) => and(eq(mealPlanEntries.date, date), eq(mealPlanEntries.slot, slot))),
  );
  await db.delete(mealPlanEntries).where(and(eq(mealPlanEntries.memberId, memberId), isListedSlot));
}
