import { max } from 'date-fns/max';
import { and, eq } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { habitEntries } from '../../db/schema/habits.js';
import type { LocalDate } from '../../domain/dates.js';
import { MAX_CUSTOM_HABIT_VALUES } from '../../domain/habits/customHabits.js';
import { HABIT_TYPES } from '../../domain/habits/habits.js';
import {
  calculateTotal,
  createTally,
  enterTotal,
  excludeAdditions,
  type HabitTally,
  includeAddition,
} from '../../domain/habits/tally.js';
import { lockMembers } from '../locks.js';
import { acceptLog } from '../logs.js';
import type { Member } from '../members.js';

interface TallyLog {
  /** `water_ml`, or the id of a custom habit of kind `count`. */
  habitKey: string;
  date: LocalDate;
  updatedAt: Date;
}

/** Stores the updated tally of `date`, with its total as the entry's `value`. Returns the entry. */
function updateTally(
  context: Context,
  { memberId, habitKey, date, updatedAt }: TallyLog & { memberId: string },
  update: (tally: HabitTally, syncedValue: number) => HabitTally,
) {
  const maxValue = habitKey === 'water_ml' ? HABIT_TYPES.water_ml.maxValue : MAX_CUSTOM_HABIT_VALUES.count;
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockMembers(transaction, [memberId]);
    const entries = await db
      .select()
      .from(habitEntries)
      .where(
        and(
          eq(habitEntries.memberId, memberId),
          eq(habitEntries.date, date),
          eq(habitEntries.habitKey, habitKey),
        ),
      );
    const manual = entries.find(({ source }) => source === 'manual');
    const synced = entries.find(({ source }) => source !== 'manual');

    const tally = update(
      manual?.tally ?? createTally(manual?.value ?? null, manual?.updatedAt.toISOString() ?? null),
      synced?.value ?? 0,
    );
    const changes = {
      tally,
      value: calculateTotal(tally, maxValue),
      updatedAt: max([updatedAt, manual?.updatedAt ?? updatedAt]),
    };
    return getFirstRow(
      await db
        .insert(habitEntries)
        .values({ memberId, date, habitKey, source: 'manual', ...changes })
        .onConflictDoUpdate({
          target: [habitEntries.memberId, habitEntries.date, habitEntries.habitKey, habitEntries.source],
          set: changes,
        })
        .returning(),
    );
  });
}

export async function saveTotal(
  context: Context,
  member: Member,
  total: TallyLog & { value: number | null },
) {
  const log = await acceptLog(context, member, total);
  return updateTally(context, log, (tally) => enterTotal(tally, log.value, log.updatedAt.toISOString()));
}

/**
 * Additions are commutative and idempotent on `id`. A deletion is permanent, even if it arrives before the
 * addition.
 */
export async function saveAddition(
  context: Context,
  member: Member,
  addition: TallyLog & { id: string; amount: number; isDeleted: boolean },
) {
  const log = await acceptLog(context, member, addition);
  const { id, amount, isDeleted, updatedAt } = log;
  return updateTally(context, log, (tally, syncedValue) =>
    isDeleted
      ? excludeAdditions(tally, [id])
      : includeAddition(tally, { id, volumeMl: amount, addedAt: updatedAt.toISOString() }, syncedValue),
  );
}
