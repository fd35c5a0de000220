import { and, eq, ne } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { habitEntries, removedWeighIns } from '../../db/schema/habits.js';
import { intakes } from '../../db/schema/members.js';
import { addLocalDays, type LocalDate, toLocalDate } from '../../domain/dates.js';
import { isSameWeighIn } from '../../domain/habits/habits.js';
import { lockMembers } from '../locks.js';
import { acceptLog, announceLogRemoval } from '../logs.js';
import type { Member } from '../members.js';
import { findWeightEntryDate, listWeightEntries } from './weighIns.js';

/** Covers the 30 days that the app can edit, even with 3 sources a day. */
const PAGE_ENTRY_COUNT = 100;

const isWeightEntryOf = (memberId: string) =>
  and(eq(habitEntries.memberId, memberId), eq(habitEntries.habitKey, 'weight_kg'));

/**
 * The latest manual and synced weight entries dated before `cursor`, oldest first, and the weight from the
 * intake. A page holds whole dates.
 */
export async function getWeightEntries(context: Context, member: Member, cursor?: LocalDate) {
  const to = cursor ? addLocalDays(cursor, -1) : 'infinity';
  const [from, [intake]] = await Promise.all([
    findWeightEntryDate(
      context,
      member.id,
      { from: null, to },
      { end: 'newest', entryCount: PAGE_ENTRY_COUNT },
    ),
    context.db.select().from(intakes).where(eq(intakes.memberId, member.id)),
  ]);
  const entries = await listWeightEntries(context, member.id, { from, to });
  return {
    entries: entries.map((entry) => ({ ...entry, habitKey: 'weight_kg' })),
    cursor: cursor ?? null,
    nextCursor: from,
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
  const log = await acceptLog(context, member, { ...removal, isDeleted: true });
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
