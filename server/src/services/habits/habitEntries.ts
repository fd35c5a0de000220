import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineJsonQuery, selectJsonRows } from '../../db/jsonRows.js';
import {
  createPlaceholders,
  definePreparedQuery,
  getFirstRow,
  isInMemberRange,
  isNewerWrite,
  takeInsertedValues,
} from '../../db/queries.js';
import { habitEntries } from '../../db/schema/habits.js';
import type { DateRange } from '../../domain/dates.js';
import { MAX_CUSTOM_HABIT_VALUES } from '../../domain/habits/customHabits.js';
import { isBuiltInHabitKey } from '../../domain/habits/habits.js';
import { Problem } from '../../problems/index.js';
import { acceptLog, announceLogRemoval } from '../logs.js';
import type { Member } from '../members.js';
import { getCustomHabit } from './customHabits.js';
import { saveAddition, saveTotal } from './tallies.js';

type HabitEntry = typeof habitEntries.$inferSelect;

const { date, habitKey, source, value, tally } = habitEntries;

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

/** Ignores the habit's schedule: an entry can wait in the outbox while the habit is edited or stopped. */
async function getHabitKind(context: Context, memberId: string, key: string) {
  return isBuiltInHabitKey(key) ? key : (await getCustomHabit(context, memberId, key)).kind;
}

/** Adds 1 to a counted habit, or undoes that addition. Returns the stored row. */
export async function saveCountAddition(
  context: Context,
  member: Member,
  addition: Pick<HabitEntry, 'habitKey' | 'date' | 'updatedAt'> & { id: string; isDeleted: boolean },
): Promise<HabitEntry> {
  const kind = await getHabitKind(context, member.id, addition.habitKey);
  if (kind !== 'count') {
    throw new Problem('invalid_request', `habit ${addition.habitKey} has kind ${kind}, not count`);
  }
  return saveAddition(context, member, { ...addition, amount: 1 });
}

/** Returns the stored row, which is the existing one when that is newer than `entry`. */
export async function saveManualHabitEntry(
  context: Context,
  member: Member,
  entry: Omit<HabitEntry, 'memberId' | 'source' | 'tally'>,
): Promise<HabitEntry> {
  const kind = await getHabitKind(context, member.id, entry.habitKey);
  if (kind === 'water_ml' || kind === 'count') return saveTotal(context, member, entry);
  const maxValue = MAX_CUSTOM_HABIT_VALUES.yes_no;
  if (kind === 'yes_no' && entry.value !== null && entry.value > maxValue) {
    throw new Problem(
      'invalid_request',
      `value ${entry.value} exceeds the maximum ${maxValue} of kind ${kind}`,
    );
  }

  const { db } = context;
  const [savedEntry] = await upsertHabitEntryQuery(db).execute({
    ...(await acceptLog(context, member, entry)),
    source: 'manual',
  });
  await announceLogRemoval(context, member, entry);
  if (savedEntry) return savedEntry;
  const isSameEntry = and(
    eq(habitEntries.memberId, member.id),
    eq(date, entry.date),
    eq(habitKey, entry.habitKey),
    eq(source, 'manual'),
  );
  return getFirstRow(await db.select().from(habitEntries).where(isSameEntry));
}

export const habitEntriesField = selectJsonRows({
  select: { date, habitKey, source, value, tally },
  from: habitEntries,
  where: and(isInMemberRange(habitEntries), isNotNull(value)),
  orderBy: [date, habitKey, source],
});

const queryHabitEntries = defineJsonQuery('habitEntries', habitEntriesField);

/** Manual and synced entries alike; where a day has both, the manual one is shown. */
export function listHabitEntries({ db }: Context, memberId: string, range: DateRange) {
  return queryHabitEntries(db, { memberId, ...range });
}
