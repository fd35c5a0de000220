import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { selectJsonRows } from '../../db/jsonRows.js';
import { definePreparedQuery, isInMemberRange } from '../../db/queries.js';
import { habitEntries } from '../../db/schema/habits.js';
import type { OpenDateRange } from '../../domain/dates.js';
import type { HabitKey } from '../../domain/enums.js';
import { type HabitValue, pickShownValues } from '../../domain/habits/habitValues.js';
import { isInRecentDays } from '../memberBatch.js';

/** The fields and the order that `pickShownValues` requires. */
const entryFields = { date: habitEntries.date, source: habitEntries.source, value: habitEntries.value };
const entryOrder = [habitEntries.date, habitEntries.updatedAt];

/** A field of a `memberBatch` query: the input of `pickShownValues` for the last `dayCount` days. */
export function selectRecentHabitEntries(habitKey: HabitKey, dayCount: number) {
  return selectJsonRows({
    select: entryFields,
    from: habitEntries,
    where: and(isInRecentDays(habitEntries, dayCount), eq(habitEntries.habitKey, habitKey)),
    orderBy: entryOrder,
  });
}

const habitSourceEntriesQuery = definePreparedQuery('habitSourceEntries', (db) =>
  db
    .select(entryFields)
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
