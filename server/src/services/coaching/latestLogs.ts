import { and, type Column, desc, eq, lte, not, type SQL, sql, type Table } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { selectJsonRow } from '../../db/jsonRows.js';
import { customHabits, habitEntries } from '../../db/schema/habits.js';
import { foodLogs } from '../../db/schema/nutrition.js';
import { contentItems, workoutLogs } from '../../db/schema/training.js';
import { addDaysToBatchToday, isOfBatchMember } from '../memberBatch.js';

type LogTable = Table & Record<'memberId' | 'date' | 'updatedAt', Column>;

/** Food that was logged days in advance shows no activity on its date. One day covers every time zone. */
const isLoggedAhead = sql`(${foodLogs.date} > (${foodLogs.updatedAt} at time zone 'UTC')::date + 1)`;

/** Without parameters, so that a prepared statement can use `habit_entries_manual_index`. */
const isManualValue = sql`${habitEntries.source} = 'manual' and ${habitEntries.value} is not null`;

/** Includes tomorrow, the date that a log can have after a time zone change to the west. */
function matchNewestRow(table: LogTable, condition: SQL | undefined, ...tieBreakers: SQL[]) {
  return {
    from: table,
    where: and(isOfBatchMember(table), lte(table.date, addDaysToBatchToday(1)), condition),
    orderBy: [desc(table.date), desc(table.updatedAt), ...tieBreakers],
    limit: 1,
  };
}

const queryBuilder = new QueryBuilder({ casing: 'snake_case' });
const workoutTitle = queryBuilder
  .select({ title: contentItems.title })
  .from(contentItems)
  .where(eq(contentItems.id, workoutLogs.contentId));
const customHabitTitle = queryBuilder
  .select({ title: customHabits.title })
  .from(customHabits)
  .where(eq(customHabits.id, habitEntries.habitKey));

/** Fields of a `memberBatch` query, each a `DatedLog` or null. Synced habit values are not logs. */
export const latestLogFields = {
  latestFoodLog: selectJsonRow({
    select: {
      kind: sql<'food'>`'food'`,
      date: foodLogs.date,
      updatedAt: foodLogs.updatedAt,
      name: foodLogs.name,
    },
    ...matchNewestRow(foodLogs, and(not(foodLogs.isDeleted), not(isLoggedAhead))),
  }),
  latestWorkoutLog: selectJsonRow({
    select: {
      kind: sql<'workout'>`'workout'`,
      date: workoutLogs.date,
      updatedAt: workoutLogs.updatedAt,
      name: sql<string>`${workoutTitle}`,
    },
    ...matchNewestRow(workoutLogs, not(workoutLogs.isDeleted)),
  }),
  latestHabitLog: selectJsonRow({
    select: {
      kind: sql<'habit'>`'habit'`,
      date: habitEntries.date,
      updatedAt: habitEntries.updatedAt,
      habitKey: habitEntries.habitKey,
      value: sql<number>`${habitEntries.value}`,
      name: sql<string | null>`${customHabitTitle}`,
    },
    ...matchNewestRow(habitEntries, isManualValue, desc(habitEntries.habitKey)),
  }),
};
