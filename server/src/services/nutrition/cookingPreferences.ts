import { and, eq, inArray } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { cookingPreferences } from '../../db/schema/cooking.js';
import { mealPlanEntries } from '../../db/schema/nutrition.js';
import {
  type CookingPreferences,
  DEFAULT_COOKING_PREFERENCES,
} from '../../domain/nutrition/cookingPreferences.js';
import { lockMembers } from '../locks.js';
import type { Member } from '../members.js';
import { listCurrentMeals } from './currentMeals.js';

export async function getCookingPreferences({ db }: Context, memberId: string): Promise<CookingPreferences> {
  const [row] = await db.select().from(cookingPreferences).where(eq(cookingPreferences.memberId, memberId));
  return row ?? DEFAULT_COOKING_PREFERENCES;
}

async function setUncookedDinerCounts(transaction: TransactionContext, member: Member, dinerCount: number) {
  const dates = (await listCurrentMeals(transaction, member))
    .filter(({ slot, isCooked }) => slot === 'dinner' && !isCooked)
    .map(({ date }) => date);
  await transaction.db
    .update(mealPlanEntries)
    .set({ dinerCount })
    .where(
      and(
        eq(mealPlanEntries.memberId, member.id),
        eq(mealPlanEntries.slot, 'dinner'),
        inArray(mealPlanEntries.date, dates),
      ),
    );
}

/** A new `householdSize` applies to the published dinners at once. The other fields apply from the next draft. */
export function updateCookingPreferences(
  context: Context,
  member: Member,
  changes: Partial<CookingPreferences>,
): Promise<CookingPreferences> {
  return runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [member.id]);
    const preferences = { ...(await getCookingPreferences(transaction, member.id)), ...changes };
    await transaction.db
      .insert(cookingPreferences)
      .values({ ...preferences, memberId: member.id })
      .onConflictDoUpdate({ target: cookingPreferences.memberId, set: preferences });
    if (changes.householdSize) await setUncookedDinerCounts(transaction, member, changes.householdSize);
    return preferences;
  });
}
