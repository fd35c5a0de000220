import { and, type Column, eq, getTableColumns, gte, inArray, isNotNull, sql } from 'drizzle-orm';
import { users } from '../../../src/db/schema/accounts.js';
import { habitEntries } from '../../../src/db/schema/habits.js';
import { macroTargets } from '../../../src/db/schema/macroTargets.js';
import { foodLogs, mealPlanEntries } from '../../../src/db/schema/nutrition.js';
import { addLocalDays } from '../../../src/domain/dates.js';
import { getMemberToday, type Member } from '../../../src/services/members.js';
import type { DevContext } from '../../fakeAdapters.js';

const MEAL_DAYS_BACK = 14;
/** About one day in this many has no logs. */
const SKIPPED_DAY_INTERVAL = 8;

const isLoggedDate = (date: Column) =>
  sql`hashtext(${users.email} || ${date}) % ${SKIPPED_DAY_INTERVAL} <> 0`;

/** Copies the targets, the recent meal plan and most days of eaten meals and water from `model` to `memberIds`. */
export async function seedMealsAndWater(context: DevContext, memberIds: string[], model: Member) {
  const { db } = context;
  const firstDate = addLocalDays(getMemberToday(context, model), -MEAL_DAYS_BACK);
  const isRecipient = inArray(users.id, memberIds);

  await db.insert(macroTargets).select(
    db
      .select({
        ...getTableColumns(macroTargets),
        id: sql<string>`gen_random_uuid()`.as('id'),
        memberId: users.id,
        setBy: sql<null>`null::uuid`.as('set_by'),
      })
      .from(macroTargets)
      .innerJoin(users, isRecipient)
      .where(eq(macroTargets.memberId, model.id)),
  );
  await db.insert(mealPlanEntries).select(
    db
      .select({
        ...getTableColumns(mealPlanEntries),
        memberId: users.id,
        // Entries with one `batchGroupId` are cooked together, so each member needs distinct ids.
        batchGroupId: sql<string>`md5(${users.id}::text || ${mealPlanEntries.batchGroupId})::uuid`.as(
          'batch_group_id',
        ),
      })
      .from(mealPlanEntries)
      .innerJoin(users, isRecipient)
      .where(and(eq(mealPlanEntries.memberId, model.id), gte(mealPlanEntries.date, firstDate))),
  );
  await db.insert(foodLogs).select(
    db
      .select({ ...getTableColumns(foodLogs), memberId: users.id })
      .from(foodLogs)
      .innerJoin(users, and(isRecipient, isLoggedDate(foodLogs.date)))
      .where(
        and(eq(foodLogs.memberId, model.id), gte(foodLogs.date, firstDate), isNotNull(foodLogs.plannedSlot)),
      ),
  );
  await db.insert(habitEntries).select(
    db
      .select({ ...getTableColumns(habitEntries), memberId: users.id })
      .from(habitEntries)
      .innerJoin(users, and(isRecipient, isLoggedDate(habitEntries.date)))
      .where(
        and(
          eq(habitEntries.memberId, model.id),
          gte(habitEntries.date, firstDate),
          eq(habitEntries.habitKey, 'water_ml'),
        ),
      ),
  );
}
