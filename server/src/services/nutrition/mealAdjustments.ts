import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getFirstRow, isNewerWrite, takeInsertedValues } from '../../db/queries.js';
import { mealAdjustments } from '../../db/schema/cooking.js';
import { mealPlanEntries } from '../../db/schema/nutrition.js';
import type { MealKey } from '../../domain/nutrition/batches.js';
import { acceptLog } from '../logs.js';
import type { Member } from '../members.js';
import { getRecipe } from './recipeLibrary.js';

type MealAdjustment = Omit<typeof mealAdjustments.$inferSelect, 'memberId' | keyof MealKey>;

/**
 * Returns the stored adjustment, which is the existing one when that is newer. An adjustment of a slot
 * without a published meal stores nothing.
 */
export async function saveMealAdjustment(
  context: Context,
  member: Member,
  key: MealKey,
  adjustment: MealAdjustment,
): Promise<MealAdjustment> {
  const { db } = context;
  const row = { ...(await acceptLog(context, member, adjustment)), ...key };
  const isSlotOf = (table: typeof mealPlanEntries | typeof mealAdjustments) =>
    and(eq(table.memberId, member.id), eq(table.date, key.date), eq(table.slot, key.slot));
  if ((await db.$count(mealPlanEntries, isSlotOf(mealPlanEntries))) === 0) return row;

  await getRecipe(context, adjustment.recipeId);
  const [savedRow] = await db
    .insert(mealAdjustments)
    .values(row)
    .onConflictDoUpdate({
      target: [mealAdjustments.memberId, mealAdjustments.date, mealAdjustments.slot],
      set: takeInsertedValues(['status', 'reducedServings', 'recipeId', 'updatedAt']),
      setWhere: isNewerWrite(mealAdjustments),
    })
    .returning();
  return savedRow ?? getFirstRow(await db.select().from(mealAdjustments).where(isSlotOf(mealAdjustments)));
}
