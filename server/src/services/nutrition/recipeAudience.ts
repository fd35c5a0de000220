import { and, eq, gte } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mealPlanEntries } from '../../db/schema/nutrition.js';
import { addLocalDays, toLocalDate } from '../../domain/dates.js';
import { announceChange } from '../dataChanges.js';
import { listStaff } from '../team/staff.js';

/** The members with an upcoming meal of `recipeId`, sorted so that concurrent jobs lock their job keys in one order. */
export async function listRecipeMemberIds({ db, clock }: Context, recipeId: string): Promise<string[]> {
  // No time zone is more than a day behind UTC.
  const earliestDate = addLocalDays(toLocalDate(clock.now(), 'UTC'), -1);
  const rows = await db
    .selectDistinct({ memberId: mealPlanEntries.memberId })
    .from(mealPlanEntries)
    .where(and(eq(mealPlanEntries.recipeId, recipeId), gte(mealPlanEntries.date, earliestDate)))
    .orderBy(mealPlanEntries.memberId);
  return rows.map(({ memberId }) => memberId);
}

/** Announces a recipe's change to `memberIds` and to all staff, since any draft can hold the recipe. */
export async function announceRecipeChange(context: Context, memberIds: string[]): Promise<void> {
  const staffIds = (await listStaff(context)).map(({ id }) => id);
  announceChange(context, 'meals', [...memberIds, ...staffIds]);
}
