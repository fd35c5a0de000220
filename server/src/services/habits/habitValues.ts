import { and, eq, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import { definePreparedQuery, isInMemberRange } from '../../db/queries.js';
import { habitEntries } from '../../db/schema/habits.js';
import type { LocalDate, OpenDateRange } from '../../domain/dates.js';
import type { HabitKey } from '../../domain/enums.js';
import { type HabitSourceEntry, type HabitValue, pickShownValues } from '../../domain/habits/habitValues.js';
import { isInRecentDays } from '../memberBatch.js';

/** The arrays have equal lengths. Null without entries. */
type HabitEntryColumns = {
  dates: LocalDate[];
  sources: HabitSourceEntry['source'][];
  values: HabitSourceEntry['value'][];
} | null;

/** The fields and the order that `pickShownValues` requires. */
const entryFields = { date: habitEntries.date, source: habitEntries.source, value: habitEntries.value };
const entryOrder = [habitEntries.date, habitEntries.updatedAt];

/**
 * A field of a `memberBatch` query: the entries of the last `dayCount` days, for `toHabitSourceEntries`.
 * One array per column takes half the bytes of one object per entry.
 */
export function selectRecentHabitEntries(habitKey: HabitKey, dayCount: number) {
  const entries = new QueryBuilder({ casing: 'snake_case' })
    .select(entryFields)
    .from(habitEntries)
    .where(and(isInRecentDays(habitEntries, dayCount), eq(habitEntries.habitKey, habitKey)))
    .orderBy(...entryOrder);
  return sql<HabitEntryColumns>`(select json_build_object(
    'dates', array_agg(date), 'sources', array_agg(source), 'values', array_agg(value)
  ) from ${entries} entries having count(*) > 0)`;
}

export function toHabitSourceEntries(columns: HabitEntryColumns): HabitSourceEntry[] {
  if (!columns) return [];
  const { dates, sources, values } = columns;
  return dates.map(
    (date, index) => ({ date, source: sources[index], value: values[index] }) as HabitSourceEntry,
  );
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
