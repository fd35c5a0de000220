import { and, asc, eq, isNotNull, ne } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { habitEntries, removedWeighIns } from '../../db/schema/habits.js';
import { intakes } from '../../db/schema/members.js';
import { type LocalDate, toLocalDate } from '../../domain/dates.js';
import { isSameWeighIn } from '../../domain/habits/habits.js';
import { lockMembers } from '../locks.js';
import { acceptLog, announceLogRemoval } from '../logs.js';
import type { Member } from '../members.js';

const isWeightEntryOf = (memberId: string) =>
  and(eq(habitEntries.memberId, memberId), eq(habitEntries.habitKey, 'weight_kg'));

/** Every manual and synced weight entry, oldest first, and the weight from the intake. */
export async function getWeightEntries({ db }: Context, member: Member) {
  const { date, habitKey, source, value } = habitEntries;
  const [entries, [intake]] = await Promise.all([
    db
      .select({ date, habitKey, source, value })
      .from(habitEntries)
      .where(and(isWeightEntryOf(member.id), isNotNull(value)))
      .orderBy(asc(date)),
    db.select().from(intakes).where(eq(intakes.memberId, member.id)),
  ]);
  return {
    entries,
    startingWeight: intake
      ? { date: toLocalDate(intake.submittedAt, member.timezone), value: intake.startWeightKg }
      : null,
  };
}

/** Deletes the synced weigh-in that matches `removal`, and records it so that later syncs skip it. */
export async function removeSyncedWeighIn(
  context: Context,
  member: Member,
  removal: { date: LocalDate; value: number; updatedAt: Date },
): Promise<void> {
  const log = acceptLog(context, member, { ...removal, isDeleted: true });
  const { memberId, date, value } = log;
  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockMembers(transaction, [memberId]);
    await db.insert(removedWeighIns).values({ memberId, date, value }).onConflictDoNothing();

    const isSyncedOnDate = and(
      isWeightEntryOf(memberId),
      eq(habitEntries.date, date),
      ne(habitEntries.source, 'manual'),
    );
    const [synced] = await db.select().from(habitEntries).where(isSyncedOnDate);
    if (synced && isSameWeighIn(synced, removal)) await db.delete(habitEntries).where(isSyncedOnDate);
  });
  await announceLogRemoval(context, member, log);
}
