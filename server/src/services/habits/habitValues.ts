import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { type JsonResult, selectJsonColumns } from '../../db/jsonRows.js';
import { definePreparedQuery, isInMemberRange } from '../../db/queries.js';
import { habitEntries } from '../../db/schema/habits.js';
import type { LocalDate, OpenDateRange } from '../../domain/dates.js';
import type { HabitKey } from '../../domain/enums.js';
import { type HabitSourceEntry, type HabitValue, pickShownValues } from '../../domain/habits/habitValues.js';
import { isInRecentDays, toDayOffset } from '../memberBatch.js';

/** The order that `pickShownValues` requires. */
const entryOrder = [habitEntries.date, habitEntries.updatedAt];

/** A field of a `memberBatch` query: the entries of the last `dayCount` days, for `toHabitSourceEntries`. */
export function selectRecentHabitEntries(habitKey: HabitKey, dayCount: number) {
  return selectJsonColumns({
    select: {
      dayOffsets: toDayOffset(habitEntries.date),
      isManual: sql<boolean>`${habitEntries.source} = 'manual'`,
      values: habitEntries.value,
    },
    from: habitEntries,
    where: and(isInRecentDays(habitEntries, dayCount), eq(habitEntries.habitKey, habitKey)),
    orderBy: entryOrder,
  });
}

/** The index of a date in `recentDates` is its day offset. */
export function toHabitSourceEntries(
  { dayOffsets, isManual, values }: JsonResult<ReturnType<typeof selectRecentHabitEntries>>,
  recentDates: LocalDate[],
): HabitSourceEntry[] {
  return dayOffsets.map((dayOffset, index) => ({
    date: recentDates[dayOffset] as LocalDate,
    source: isManual[index] ? 'manual' : 'synced',
    value: values[index] ?? null,
  }));
}

const habitSourceEntriesQuery = definePreparedQuery('habitSourceEntries', (db) =>
  db
    .select({ date: habitEntries.date, source: habitEntries.source, value: habitEntries.value })
    .from(habitEntries)
    .where(and(isInMemberRange(habitEntries), eq(habitEntries.habitKey, sql.placeholder('habitKey'))))
    .orderBy(...entryOrder),
);

/** One value per day, oldest first. */
export async function listShownHabitValues(
  { db }: Context,
  memberId: string,
  habitKey: HabitKey,
  range: OpenDateRange,
): Promise<HabitValue[]> {
  return pickShownValues(await habitSourceEntriesQuery(db).execute({ memberId, habitKey, ...range }));
}
