import { randomUUID } from 'node:crypto';
import { and, desc, eq, getTableColumns, gte, isNull, ne, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineJsonQuery, type JsonResult, selectJsonRows } from '../../db/jsonRows.js';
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

/** Writes nothing when the date has `MAX_FOOD_LOGS_PER_DAY` other logs, or the stored log is newer. */
const upsertFoodLogQuery = definePreparedQuery('upsertFoodLog', (db) => {
  const log = createPlaceholders(Object.keys(getTableColumns(foodLogs)) as (keyof FoodLog)[]);
  const otherLogCount = db.$count(
    foodLogs,
    and(
      eq(foodLogs.memberId, log.memberId),
      eq(foodLogs.date, log.date),
      ne(foodLogs.id, log.id),
      not(foodLogs.isDeleted),
    ),
  );
  return db
    .insert(foodLogs)
    .select(
      sql`select ${sql.join(Object.values(log), sql`, `)}
        where ${log.isDeleted} or ${otherLogCount} < ${MAX_FOOD_LOGS_PER_DAY}`,
    )
    .onConflictDoUpdate({
      target: [foodLogs.memberId, foodLogs.id],
      set: takeInsertedValues(EDITABLE_COLUMNS),
      // The snapshot of an eaten meal changes only through `saveEatenMeal`.
      setWhere: and(isNewerWrite(foodLogs), isNull(foodLogs.plannedSlot)),
    })
    .returning({ id: foodLogs.id });
});

/** Returns the stored row, which is the existing one when that is newer than `log`. */
export async function saveFoodLog(context: Context, member: Member, log: FoodLogInput): Promise<FoodLog> {
  const { db } = context;
  // One more day than the app offers, since the phone can reach a new time zone before the account does.
  const acceptedLog = await acceptLog(context, member, log, MAX_FOOD_LOG_DAYS_AHEAD + 1);
  const row = { ...acceptedLog, plannedSlot: null, servings: null };
  if (log.recipeId) await getRecipe(context, log.recipeId);
  if (!log.isDeleted && !doesItemFitWeight(log)) {
    throw new Problem('macros_exceed_weight', 'proteinG + carbsG + fatG exceeds grams');
  }
  const [writtenRow] = await upsertFoodLogQuery(db).execute(row);
  await announceLogRemoval(context, member, log);
  if (writtenRow) return row;

  const [storedLog] = await db
    .select()
    .from(foodLogs)
    .where(and(eq(foodLogs.memberId, member.id), eq(foodLogs.id, log.id)));
  if (storedLog && (storedLog.updatedAt > row.updatedAt || storedLog.plannedSlot)) return storedLog;
  throw new Problem('limit_reached', `food logs on ${log.date}: the limit is ${MAX_FOOD_LOGS_PER_DAY}`);
}

/** Marks or unmarks a planned meal as eaten. Each date and slot has one snapshot. */
export async function saveEatenMeal(
  context: Context,
  member: Member,
  meal: EatenMealInput,
): Promise<FoodLog> {
  const { db } = context;
  const { slot, ...log } = await acceptLog(context, member, meal);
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

export const foodLogsField = selectJsonRows({
  select: {
    ...getTableColumns(foodLogs),
    pictureId: sql<
      string | null
    >`(select ${recipes.pictureId} from ${recipes} where ${recipes.id} = ${foodLogs.recipeId})`,
  },
  from: foodLogs,
  where: and(isInMemberRange(foodLogs), not(foodLogs.isDeleted)),
  orderBy: [foodLogs.updatedAt, foodLogs.id],
});

const queryFoodLogs = defineJsonQuery('foodLogs', foodLogsField);

export function toFoodLogs(rows: JsonResult<typeof foodLogsField>): FoodLog[] {
  return rows.map((row) => ({ ...row, updatedAt: new Date(row.updatedAt) }));
}

export async function listFoodLogs({ db }: Context, memberId: string, range: DateRange): Promise<FoodLog[]> {
  return toFoodLogs(await queryFoodLogs(db, { memberId, ...range }));
}
