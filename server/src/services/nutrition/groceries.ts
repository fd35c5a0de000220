import { and, asc, eq, lte, ne, not, or, type SQL } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { isNewerWrite, takeInsertedValues } from '../../db/queries.js';
import { groceryChecks, groceryLists, manualGroceryItems } from '../../db/schema/nutrition.js';
import { addLocalDays, type DateRange } from '../../domain/dates.js';
import {
  applyPurchase,
  areGroceriesEqual,
  createGroceryKey,
  type GroceryAmount,
  limitGroceries,
  MAX_GROCERY_DAYS,
  type Purchase,
  sumGroceries,
} from '../../domain/nutrition/groceries.js';
import { assertBelowLimit } from '../limits.js';
import { acceptLog } from '../logs.js';
import { getMemberToday, type Member } from '../members.js';
import { listPlannedMeals, type PlannedMeal } from './plannedMeals.js';
import { listCookingSessions } from '../../domain/nutrition/batches.js';
import { isPantryStaple } from '../../domain/nutrition/pantryStaples.js';

type GroceryCheck = Pick<GroceryAmount, 'name' | 'unit'> & {
  isChecked: boolean;
  purchase?: Purchase;
  updatedAt: Date;
};
type ManualGroceryItem = Omit<typeof manualGroceryItems.$inferSelect, 'memberId'>;

const MAX_MANUAL_ITEMS = 500;

const sumAllowedGroceries = (meals: PlannedMeal[]) =>
  sumGroceries(listCookingSessions(meals.filter(({ isFlagged }) => !isFlagged)));

export async function findGroceryList({ db }: Context, memberId: string) {
  const [list] = await db.select().from(groceryLists).where(eq(groceryLists.memberId, memberId));
  return list && { amounts: list.amounts, range: { from: list.rangeStart, to: list.rangeEnd } };
}

function listGroceryChecks({ db }: Context, memberId: string) {
  return db
    .select()
    .from(groceryChecks)
    .where(eq(groceryChecks.memberId, memberId))
    .orderBy(asc(groceryChecks.updatedAt));
}

/** Omits the items and amounts that the meals no longer require, without regenerating the list. */
export async function getGroceryList(context: Context, member: Member) {
  const [list, checks, manualItems] = await Promise.all([
    findGroceryList(context, member.id),
    listGroceryChecks(context, member.id),
    context.db
      .select()
      .from(manualGroceryItems)
      .where(and(eq(manualGroceryItems.memberId, member.id), not(manualGroceryItems.isDeleted)))
      .orderBy(asc(manualGroceryItems.name)),
  ]);
  if (!list) return { range: null, isOutdated: false, flaggedMealCount: 0, generatedItems: [], manualItems };

  const { range } = list;
  const meals = await listPlannedMeals(context, member.id, {
    ...range,
    from: addLocalDays(range.from, -MAX_GROCERY_DAYS),
  });
  const listedMeals = meals.filter(({ date }) => date >= range.from);
  const neededAmounts = sumAllowedGroceries(listedMeals);
  const amounts = limitGroceries(list.amounts, neededAmounts);
  const sessions = listCookingSessions(meals);
  // Of two spellings of one item, the later check wins.
  const purchasesByKey = new Map(
    checks.map((check) => [createGroceryKey(check), check.isChecked ? check.purchase : undefined]),
  );
  const today = getMemberToday(context, member);
  return {
    range,
    isOutdated: !areGroceriesEqual(amounts, neededAmounts),
    flaggedMealCount: listedMeals.filter(
      ({ date, status, isFlagged }) => isFlagged && status === 'planned' && date >= today,
    ).length,
    generatedItems: amounts.map((amount) => ({
      ...amount,
      ...applyPurchase(amount, range, purchasesByKey.get(createGroceryKey(amount)), sessions),
      isStaple: isPantryStaple(amount),
    })),
    manualItems,
  };
}

/** Replaces the generated items. Manual items and the checks of items that remain are kept. */
export function generateGroceryList(context: Context, memberId: string, range: DateRange): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const amounts = sumAllowedGroceries(await listPlannedMeals(transaction, memberId, range));
    const list = { rangeStart: range.from, rangeEnd: range.to, amounts };
    await transaction.db
      .insert(groceryLists)
      .values({ ...list, memberId })
      .onConflictDoUpdate({ target: groceryLists.memberId, set: list });

    const keys = new Set(amounts.map(createGroceryKey));
    const unlistedChecks = (await listGroceryChecks(transaction, memberId))
      .filter((check) => !keys.has(createGroceryKey(check)))
      .map(({ name, unit }) => and(eq(groceryChecks.name, name), eq(groceryChecks.unit, unit)));
    if (unlistedChecks.length === 0) return;
    await transaction.db
      .delete(groceryChecks)
      .where(and(eq(groceryChecks.memberId, memberId), or(...unlistedChecks)));
  });
}

/** A check of an item that has left the list changes nothing. `purchase` defaults to the listed amount. */
export async function saveGroceryCheck(context: Context, member: Member, check: GroceryCheck): Promise<void> {
  const log = await acceptLog(context, member, check);
  const list = await findGroceryList(context, member.id);
  const amount = list?.amounts.find((other) => createGroceryKey(other) === createGroceryKey(check));
  if (!list || !amount) return;
  await context.db
    .insert(groceryChecks)
    .values({
      ...log,
      name: amount.name,
      purchase: log.purchase ?? { quantity: amount.quantity, range: list.range },
    })
    .onConflictDoUpdate({
      target: [groceryChecks.memberId, groceryChecks.name, groceryChecks.unit],
      set: takeInsertedValues(['isChecked', 'purchase', 'updatedAt']),
      setWhere: isNewerWrite(groceryChecks),
    });
}

export async function saveManualGroceryItem(
  context: Context,
  member: Member,
  item: ManualGroceryItem,
): Promise<void> {
  if (!item.isDeleted) {
    await assertBelowLimit(context, {
      table: manualGroceryItems,
      condition: and(
        eq(manualGroceryItems.memberId, member.id),
        ne(manualGroceryItems.id, item.id),
        not(manualGroceryItems.isDeleted),
      ),
      maxRowCount: MAX_MANUAL_ITEMS,
      description: 'manual grocery items',
    });
  }
  await context.db
    .insert(manualGroceryItems)
    .values(await acceptLog(context, member, item))
    .onConflictDoUpdate({
      target: [manualGroceryItems.memberId, manualGroceryItems.id],
      set: takeInsertedValues(['name', 'isChecked', 'isDeleted', 'updatedAt']),
      setWhere: isNewerWrite(manualGroceryItems),
    });
}

/** Clears every check made up to `log.updatedAt`. */
export async function uncheckGroceries(
  context: Context,
  member: Member,
  log: { updatedAt: Date },
): Promise<void> {
  const { updatedAt } = await acceptLog(context, member, log);
  return runInTransaction(context, async ({ db }) => {
    const uncheckRows = (table: typeof groceryChecks | typeof manualGroceryItems, condition?: SQL) =>
      db
        .update(table)
        .set({ isChecked: false, updatedAt })
        .where(and(eq(table.memberId, member.id), lte(table.updatedAt, updatedAt), condition));
    await uncheckRows(groceryChecks);
    await uncheckRows(manualGroceryItems, not(manualGroceryItems.isDeleted));
  });
}
