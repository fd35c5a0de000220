import { and, type Column, desc, eq, isNotNull, lte, not, type SQL, sql, type Table } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { selectJsonRows } from '../../db/jsonRows.js';
import { customHabits, habitEntries } from '../../db/schema/habits.js';
import { foodLogs } from '../../db/schema/nutrition.js';
import { contentItems, workoutLogs } from '../../db/schema/training.js';
import { addDaysToBatchToday, isOfBatchMember } from '../memberBatch.js';

type LogTable = Table & Record<'memberId' | 'date' | 'updatedAt', Column>;

/** Food that was logged days in advance shows no activity on its date. One day covers every time zone. */
const isLoggedAhead = sql`(${foodLogs.date} > (${foodLogs.updatedAt} at time zone 'UTC')::date + 1)`;

/** Includes tomorrow, the date that a log can have after a time zone change to the west. */
function matchNewestRow(table: LogTable, condition: SQL | undefined) {
  return {
    from: table,
    where: and(isOfBatchMember(table), lte(table.date, addDaysToBatchToday(1)), condition),
    orderBy: [desc(table.date), desc(table.updatedAt)],
    limit: 1,
  };
}

/** Fields of a `memberBatch` query, each with at most one `DatedLog`. Synced habit values are not logs. */
export function createLatestLogFields(db: Database) {
  const workoutTitle = db
    .select({ title: contentItems.title })
    .from(contentItems)
    .where(eq(contentItems.id, workoutLogs.contentId));
  const customHabitTitle = db
    .select({ title: customHabits.title })
    .from(customHabits)
    .where(eq(customHabits.id, habitEntries.habitKey));
  return {
    latestFoodLogs: selectJsonRows({
      select: {
        kind: sql<'food'>`'food'`,
        date: foodLogs.date,
        updatedAt: foodLogs.updatedAt,
        name: foodLogs.name,
      },
      ...matchNewestRow(foodLogs, and(not(foodLogs.isDeleted), not(isLoggedAhead))),
    }),
    latestWorkoutLogs: selectJsonRows({
      select: {
        kind: sql<'workout'>`'workout'`,
        date: workoutLogs.date,
        updatedAt: workoutLogs.updatedAt,
        name: sql<string>`${workoutTitle}`,
      },
      ...matchNewestRow(workoutLogs, not(workoutLogs.isDeleted)),
    }),
    latestHabitLogs: selectJsonRows({
      select: {
        kind: sql<'habit'>`'habit'`,
        date: habitEntries.date,
        updatedAt: habitEntries.updatedAt,
        habitKey: habitEntries.habitKey,
        value: sql<number>`${habitEntries.value}`,
        name: sql<string | null>`${customHabitTitle}`,
      },
      ...matchNewestRow(habitEntries, and(eq(habitEntries.source, 'manual'), isNotNull(habitEntries.value))),
    }),
  };
}
