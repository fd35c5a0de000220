import { randomUUID } from 'node:crypto';
import { and, asc, desc, eq, getTableColumns, gte, isNull, ne, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import {
  createPlaceholders,
  definePreparedQuery,
  getFirstRow,
  isInMemberRange,
  isNewerWrite,
  takeInsertedValues,
} from '../../db/queries.js';
import { foodLogs, recipes } from '../../db/schema/nutrition.js';
import { addLocalDays, type DateRange } from '../../domain/dates.js';
import type { MealSlot } from '../../domain/enums.js';
import { doesItemFitWeight, MAX_FOOD_LOG_DAYS_AHEAD } from '../../domain/nutrition/foodItems.js';
import type { Macros } from '../../domain/nutrition/macros.js';
import { Problem } from '../../problems/index.js';
import { assertBelowLimit } from '../limits.js';
import { acceptLog, announceLogRemoval } from '../logs.js';
import { getMemberToday, type Member } from '../members.js';
import { getRecipe } from './recipeLibrary.js';

export type FoodLog = typeof foodLogs.$inferSelect;
type FoodLogInput = Omit<FoodLog, 'memberId' | 'plannedSlot' | 'servings'>;
type EatenMealInput = Pick<FoodLog, 'date' | 'name' | 'fiberG' | 'isDeleted' | 'updatedAt'> &
  Macros & {
    slot: MealSlot;
    recipeId: string;
    servings: number;
  };

const MAX_FOOD_LOGS_PER_DAY = 500;
const RECENT_FOOD_DAYS = 90;
const RECENT_FOOD_LIMIT = 200;

const EDITABLE_COLUMNS = [
  'date',
  'name',
  'slot',
  'recipeId',
  'grams',
  'quantity',
  'unit',
  'proteinG',
  'carbsG',
  'fatG',
  'kcalWithoutMacros',
  'fiberG',
  'isDeleted',
  'updatedAt',
] as const;

const upsertFoodLogQuery = definePreparedQuery('upsertFoodLog', (db) =>
  db
    .insert(foodLogs)
    .values(createPlaceholders(['memberId', 'id', ...EDITABLE_COLUMNS]))
    .onConflictDoUpdate({
      target: [foodLogs.memberId, foodLogs.id],
      set: takeInsertedValues(EDITABLE_COLUMNS),
      // The snapshot of an eaten meal changes only through `saveEatenMeal`.
      setWhere: and(isNewerWrite(foodLogs), isNull(foodLogs.plannedSlot)),
    })
    .returning(),
);

async function assertStorable(context: Context, memberId: string, log: FoodLogInput): Promise<void> {
  if (!doesItemFitWeight(log)) {
    throw new Problem('macros_exceed_weight', 'proteinG + carbsG + fatG exceeds grams');
  }
  await assertBelowLimit(context, {
    table: foodLogs,
    condition: and(
      eq(foodLogs.memberId, memberId),
      eq(foodLogs.date, log.date),
      ne(foodLogs.id, log.id),
      not(foodLogs.isDeleted),
    ),
    maxRowCount: MAX_FOOD_LOGS_PER_DAY,
    description: `food logs on ${log.date}`,
  });
}

/** Returns the stored row, which is the existing one when that is newer than `log`. */
export async function saveFoodLog(context: Context, member: Member, log: FoodLogInput): Promise<FoodLog> {
  const { db } = context;
  // One more day than the app offers, since the phone can reach a new time zone before the account does.
  const row = acceptLog(context, member, log, MAX_FOOD_LOG_DAYS_AHEAD + 1);
  if (log.recipeId) await getRecipe(context, log.recipeId);
  if (!log.isDeleted) await assertStorable(context, member.id, log);
  const [savedLog] = await upsertFoodLogQuery(db).execute(row);
  await announceLogRemoval(context, member, log);
  return (
    savedLog ??
    getFirstRow(
      await db
        .select()
        .from(foodLogs)
        .where(and(eq(foodLogs.memberId, member.id), eq(foodLogs.id, log.id))),
    )
  );
}

/** Marks or unmarks a planned meal as eaten. Each date and slot has one snapshot. */
export async function saveEatenMeal(
  context: Context,
  member: Member,
  meal: EatenMealInput,
): Promise<FoodLog> {
  const { db } = context;
  const { slot, ...log } = acceptLog(context, member, meal);
  await getRecipe(context, log.recipeId);
  const [savedLog] = await db
    .insert(foodLogs)
    .values({ ...log, id: randomUUID(), plannedSlot: slot })
    .onConflictDoUpdate({
      target: [foodLogs.memberId, foodLogs.date, foodLogs.plannedSlot],
      set: takeInsertedValues([...EDITABLE_COLUMNS, 'servings']),
      setWhere: isNewerWrite(foodLogs),
    })
    .returning();
  await announceLogRemoval(context, member, log);
  const isSameMeal = and(
    eq(foodLogs.memberId, member.id),
    eq(foodLogs.date, log.date),
    eq(foodLogs.plannedSlot, slot),
  );
  return savedLog ?? getFirstRow(await db.select().from(foodLogs).where(isSameMeal));
}

/** The latest portion of each food that `member` logged outside the plan, most recent first. */
export function listRecentFoods(context: Context, member: Member) {
  const { db } = context;
  const earliestDate = addLocalDays(getMemberToday(context, member), -RECENT_FOOD_DAYS);
  const lowercaseName = sql`lower(${foodLogs.name})`;
  const latestLogs = db
    .selectDistinctOn([lowercaseName], { ...getTableColumns(foodLogs), pictureId: recipes.pictureId })
    .from(foodLogs)
    .leftJoin(recipes, eq(recipes.id, foodLogs.recipeId))
    .where(
      and(
        eq(foodLogs.memberId, member.id),
        gte(foodLogs.date, earliestDate),
        isNull(foodLogs.plannedSlot),
        not(foodLogs.isDeleted),
      ),
    )
    .orderBy(lowercaseName, desc(foodLogs.updatedAt))
    .as('latest_logs');
  return db.select().from(latestLogs).orderBy(desc(latestLogs.updatedAt)).limit(RECENT_FOOD_LIMIT);
}

const foodLogsQuery = definePreparedQuery('foodLogs', (db) =>
  db
    .select({ ...getTableColumns(foodLogs), pictureId: recipes.pictureId })
    .from(foodLogs)
    .leftJoin(recipes, eq(recipes.id, foodLogs.recipeId))
    .where(and(isInMemberRange(foodLogs), not(foodLogs.isDeleted)))
    .orderBy(asc(foodLogs.updatedAt)),
);

export function listFoodLogs({ db }: Context, memberId: string, range: DateRange): Promise<FoodLog[]> {
  return foodLogsQuery(db).execute({ memberId, ...range });
}
