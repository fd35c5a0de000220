import { and, asc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import {
  createPlaceholders,
  definePreparedQuery,
  getFirstRow,
  isInMemberRange,
  isNewerWrite,
  takeInsertedValues,
} from '../../db/queries.js';
import { habitEntries, habitGoals } from '../../db/schema/habits.js';
import type { DateRange } from '../../domain/dates.js';
import { HABIT_TYPES } from '../../domain/habits.js';
import { acceptLog } from '../logs.js';
import type { Member } from '../members.js';

type HabitEntry = typeof habitEntries.$inferSelect;

const { date, habitKey, source, value } = habitEntries;

const upsertHabitEntryQuery = definePreparedQuery('upsertHabitEntry', (db) =>
  db
    .insert(habitEntries)
    .values(createPlaceholders(['memberId', 'date', 'habitKey', 'source', 'value', 'updatedAt']))
    .onConflictDoUpdate({
      target: [habitEntries.memberId, date, habitKey, source],
      set: takeInsertedValues(['value', 'updatedAt']),
      setWhere: isNewerWrite(habitEntries),
    })
    .returning(),
);

/** Returns the stored row, which is the existing one when that is newer than `entry`. */
export async function saveManualHabitEntry(
  context: Context,
  member: Member,
  entry: Omit<HabitEntry, 'memberId' | 'source'>,
): Promise<HabitEntry> {
  const { db } = context;
  const [savedEntry] = await upsertHabitEntryQuery(db).execute({
    ...acceptLog(context, member, entry),
    source: 'manual',
  });
  if (savedEntry) return savedEntry;
  const isSameEntry = and(
    eq(habitEntries.memberId, member.id),
    eq(date, entry.date),
    eq(habitKey, entry.habitKey),
    eq(source, 'manual'),
  );
  return getFirstRow(await db.select().from(habitEntries).where(isSameEntry));
}

const habitEntriesQuery = definePreparedQuery('habitEntries', (db) =>
  db
    .select({ date, habitKey, source, value })
    .from(habitEntries)
    .where(and(isInMemberRange(habitEntries), isNotNull(value)))
    .orderBy(asc(date)),
);

/** Manual and synced entries alike; where a day has both, the manual one is shown. */
export function listHabitEntries({ db }: Context, memberId: string, range: DateRange) {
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
    rows.find((row) => row.habitKey === key)?.dailyGoal ?? HABIT_TYPES[key].defaultDailyGoal;
  return { water_ml: getGoal('water_ml'), sleep_min: getGoal('sleep_min'), steps: getGoal('steps') };
}
