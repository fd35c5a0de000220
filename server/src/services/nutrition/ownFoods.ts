import { and, asc, eq, ne, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, getFirstRow, isNewerWrite, takeInsertedValues } from '../../db/queries.js';
import { ownFoods } from '../../db/schema/ownFoods.js';
import { doesItemFitWeight } from '../../domain/nutrition/foodItems.js';
import { Problem } from '../../problems/index.js';
import { assertBelowLimit } from '../limits.js';
import { acceptLog } from '../logs.js';
import type { Member } from '../members.js';

type OwnFood = typeof ownFoods.$inferSelect;
type OwnFoodInput = Omit<OwnFood, 'memberId'>;

/** The app keeps the whole list on the phone, so these bound one response. */
const MAX_COUNT_BY_KIND = { food: 500, favorite: 200, meal: 100, recipe: 100 };

async function assertStorable(context: Context, memberId: string, food: OwnFoodInput): Promise<void> {
  const itemIndex = food.items.findIndex((item) => !doesItemFitWeight(item));
  if (itemIndex >= 0) {
    throw new Problem('macros_exceed_weight', `items[${itemIndex}]: proteinG + carbsG + fatG exceeds grams`);
  }
  await assertBelowLimit(context, {
    table: ownFoods,
    condition: and(
      eq(ownFoods.memberId, memberId),
      eq(ownFoods.kind, food.kind),
      ne(ownFoods.id, food.id),
      not(ownFoods.isDeleted),
    ),
    maxRowCount: MAX_COUNT_BY_KIND[food.kind],
    description: `own foods of kind ${food.kind}`,
  });
}

/** Returns the stored row, which is the existing one when that is newer than `food`. */
export async function saveOwnFood(context: Context, member: Member, food: OwnFoodInput): Promise<OwnFood> {
  const { db } = context;
  const row = await acceptLog(context, member, food);
  if (!food.isDeleted) await assertStorable(context, member.id, food);
  const [savedFood] = await db
    .insert(ownFoods)
    .values(row)
    .onConflictDoUpdate({
      target: [ownFoods.memberId, ownFoods.id],
      set: takeInsertedValues([
        'kind',
        'name',
        'items',
        'portions',
        'cookedGrams',
        'servingCount',
        'barcode',
        'isStarred',
        'isDeleted',
        'updatedAt',
      ]),
      setWhere: isNewerWrite(ownFoods),
    })
    .returning();
  const isSameFood = and(eq(ownFoods.memberId, member.id), eq(ownFoods.id, food.id));
  return savedFood ?? getFirstRow(await db.select().from(ownFoods).where(isSameFood));
}

const ownFoodsQuery = definePreparedQuery('ownFoods', (db) =>
  db
    .select()
    .from(ownFoods)
    .where(and(eq(ownFoods.memberId, sql.placeholder('memberId')), not(ownFoods.isDeleted)))
    .orderBy(asc(ownFoods.name)),
);

export function listOwnFoods({ db }: Context, memberId: string): Promise<OwnFood[]> {
  return ownFoodsQuery(db).execute({ memberId });
}
