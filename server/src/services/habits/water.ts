import { max } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { habitEntries } from '../../db/schema/habits.js';
import type { LocalDate } from '../../domain/dates.js';
import {
  calculateTotalMl,
  createTally,
  enterTotal,
  excludeAdditions,
  includeAddition,
  type WaterTally,
} from '../../domain/habits/waterTally.js';
import { lockMembers } from '../locks.js';
import { acceptLog } from '../logs.js';
import type { Member } from '../members.js';

interface WaterLog {
  date: LocalDate;
  updatedAt: Date;
}

/** Stores the updated tally of `date`, with its total as the entry's `value`. Returns the entry. */
function updateTally(
  context: Context,
  { memberId, date, updatedAt }: WaterLog & { memberId: string },
  update: (tally: WaterTally, syncedMl: number) => WaterTally,
) {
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
          eq(habitEntries.habitKey, 'water_ml'),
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
      value: calculateTotalMl(tally),
      updatedAt: max([updatedAt, manual?.updatedAt ?? updatedAt]),
    };
    return getFirstRow(
      await db
        .insert(habitEntries)
        .values({ memberId, date, habitKey: 'water_ml', source: 'manual', ...changes })
        .onConflictDoUpdate({
          target: [habitEntries.memberId, habitEntries.date, habitEntries.habitKey, habitEntries.source],
          set: changes,
        })
        .returning(),
    );
  });
}

export function saveWaterTotal(context: Context, member: Member, total: WaterLog & { value: number | null }) {
  const log = acceptLog(context, member, total);
  return updateTally(context, log, (tally) => enterTotal(tally, log.value, log.updatedAt.toISOString()));
}

/**
 * Additions are commutative and idempotent on `id`. A deletion is permanent, even if it arrives before the
 * addition.
 */
export function saveWaterAddition(
  context: Context,
  member: Member,
  addition: WaterLog & { id: string; volumeMl: number; isDeleted: boolean },
) {
  const log = acceptLog(context, member, addition);
  const { id, volumeMl, isDeleted, updatedAt } = log;
  return updateTally(context, log, (tally, syncedMl) =>
    isDeleted
      ? excludeAdditions(tally, [id])
      : includeAddition(tally, { id, volumeMl, addedAt: updatedAt.toISOString() }, syncedMl),
  );
}
