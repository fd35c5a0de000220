import { and, asc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../context.js';
import { definePreparedQuery, getFirstRow, isInMemberRange, isNewerWrite } from '../db/queries.js';
import { habitEntries, habitGoals } from '../db/schema/habits.js';
import type { DateRange } from '../domain/dates.js';
import { HABIT_TYPES } from '../domain/habits.js';
import { acceptLog } from './logs.js';
import type { Member } from './members.js';

type HabitEntry = typeof habitEntries.$inferSelect;

/** Returns the stored row, which is the existing one when that is newer than `entry`. */
export async function saveManualHabitEntry(
  context: Context,
  member: Member,
  entry: Omit<HabitEntry, 'memberId' | 'source'>,
): Promise<HabitEntry> {
  const { db } = context;
  const row = { ...acceptLog(context, member, entry), source: 'manual' as const };
  const { memberId, date, habitKey, source } = habitEntries;
  await db
    .insert(habitEntries)
    .values(row)
    .onConflictDoUpdate({
      target: [memberId, date, habitKey, source],
      set: row,
      setWhere: isNewerWrite(habitEntries),
    });
  return getFirstRow(
    await db
      .select()
      .from(habitEntries)
      .where(
        and(eq(memberId, member.id), eq(date, row.date), eq(habitKey, row.habitKey), eq(source, row.source)),
      ),
  );
}

const habitEntriesQuery = definePreparedQuery('habitEntries', (db) =>
  db
    .select()
    .from(habitEntries)
    .where(and(isInMemberRange(habitEntries), isNotNull(habitEntries.value)))
    .orderBy(asc(habitEntries.date)),
);

/** Manual and synced entries alike; where a day has both, the manual one is shown. */
export function listHabitEntries({ db }: Context, memberId: string, range: DateRange): Promise<HabitEntry[]> {
  return habitEntriesQuery(db).execute({ memberId, ...range });
}

const habitGoalsQuery = definePreparedQuery('habitGoals', (db) =>
  db
    .select()
    .from(habitGoals)
    .where(eq(habitGoals.memberId, sql.placeholder('memberId'))),
);

export async function getHabitGoals({ db }: Context, memberId: string) {
  const rows = await habitGoalsQuery(db).execute({ memberId });
  const getGoal = (key: 'water_ml' | 'sleep_min' | 'steps') =>
    rows.find(({ habitKey }) => habitKey === key)?.dailyGoal ?? HABIT_TYPES[key].defaultDailyGoal;
  return { water_ml: getGoal('water_ml'), sleep_min: getGoal('sleep_min'), steps: getGoal('steps') };
}
