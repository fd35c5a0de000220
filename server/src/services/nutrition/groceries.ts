import { and, asc, between, eq, lte, not, notInArray } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { isNewerWrite, takeInsertedValues } from '../../db/queries.js';
import {
  groceryChecks,
  groceryLists,
  manualGroceryItems,
  mealPlanEntries,
  recipes,
} from '../../db/schema/nutrition.js';
import type { DateRange } from '../../domain/dates.js';
import {
  areGroceriesEqual,
  createGroceryKey,
  type GroceryAmount,
  sumGroceries,
} from '../../domain/groceries.js';
import { acceptLog } from '../logs.js';
import type { Member } from '../members.js';

type GroceryCheck = Pick<GroceryAmount, 'name' | 'unit'> & { isChecked: boolean; updatedAt: Date };
type ManualGroceryItem = Omit<typeof manualGroceryItems.$inferSelect, 'memberId'>;

async function sumPlannedGroceries({ db }: Context, memberId: string, range: DateRange) {
  const meals = await db
    .select({ servings: mealPlanEntries.servings, ingredients: recipes.ingredients })
    .from(mealPlanEntries)
    .innerJoin(recipes, eq(recipes.id, mealPlanEntries.recipeId))
    .where(and(eq(mealPlanEntries.memberId, memberId), between(mealPlanEntries.date, range.from, range.to)))
    .orderBy(asc(mealPlanEntries.date), asc(mealPlanEntries.slot));
  return sumGroceries(meals);
}

export async function getGroceryList(context: Context, memberId: string) {
  const { db } = context;
  const [[list], checks, manualItems] = await Promise.all([
    db.select().from(groceryLists).where(eq(groceryLists.memberId, memberId)),
    db
      .select()
      .from(groceryChecks)
      .where(and(eq(groceryChecks.memberId, memberId), eq(groceryChecks.isChecked, true))),
    db
      .select()
      .from(manualGroceryItems)
      .where(and(eq(manualGroceryItems.memberId, memberId), not(manualGroceryItems.isDeleted)))
      .orderBy(asc(manualGroceryItems.name)),
  ]);
  if (!list) return { range: null, isOutdated: false, generatedItems: [], manualItems };

  const range = { from: list.rangeStart, to: list.rangeEnd };
  const checkedKeys = new Set(checks.map(({ key }) => key));
  return {
    range,
    isOutdated: !areGroceriesEqual(list.amounts, await sumPlannedGroceries(context, memberId, range)),
    generatedItems: list.amounts.map((amount) => ({
      ...amount,
      isChecked: checkedKeys.has(createGroceryKey(amount)),
    })),
    manualItems,
  };
}

/** Replaces the generated items. Manual items and the checks of items that remain are kept. */
export function generateGroceryList(context: Context, memberId: string, range: DateRange): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const amounts = await sumPlannedGroceries(transaction, memberId, range);
    const list = { rangeStart: range.from, rangeEnd: range.to, amounts };
    await transaction.db
      .insert(groceryLists)
      .values({ ...list, memberId })
      .onConflictDoUpdate({ target: groceryLists.memberId, set: list });
    await transaction.db
      .delete(groceryChecks)
      .where(
        and(
          eq(groceryChecks.memberId, memberId),
          notInArray(groceryChecks.key, amounts.map(createGroceryKey)),
        ),
      );
  });
}

export async function saveGroceryCheck(context: Context, member: Member, check: GroceryCheck): Promise<void> {
  await context.db
    .insert(groceryChecks)
    .values({ ...acceptLog(context, member, check), key: createGroceryKey(check) })
    .onConflictDoUpdate({
      target: [groceryChecks.memberId, groceryChecks.key],
      set: takeInsertedValues(['isChecked', 'updatedAt']),
      setWhere: isNewerWrite(groceryChecks),
    });
}

export async function saveManualGroceryItem(
  context: Context,
  member: Member,
  item: ManualGroceryItem,
): Promise<void> {
  await context.db
    .insert(manualGroceryItems)
    .values(acceptLog(context, member, item))
    .onConflictDoUpdate({
      target: [manualGroceryItems.memberId, manualGroceryItems.id],
      set: takeInsertedValues(['name', 'isChecked', 'isDeleted', 'updatedAt']),
      setWhere: isNewerWrite(manualGroceryItems),
    });
}

/** Clears every check made up to `log.updatedAt`. */
export function uncheckGroceries(context: Context, member: Member, log: { updatedAt: Date }): Promise<void> {
  const { updatedAt } = acceptLog(context, member, log);
  return runInTransaction(context, async ({ db }) => {
    for (const table of [groceryChecks, manualGroceryItems]) {
      await db
        .update(table)
        .set({ isChecked: false, updatedAt })
        .where(and(eq(table.memberId, member.id), lte(table.updatedAt, updatedAt)));
    }
  });
}
