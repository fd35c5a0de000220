import { and, eq, gte } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { streakCheckpoints } from '../../db/schema/progress.js';
import { addLocalDays, type DateRange, type LocalDate } from '../../domain/dates.js';
import { MAX_DAYS_BACK } from '../../domain/training/schedule.js';
import { calculateStreak, countTrainedDays } from '../../domain/training/streak.js';
import { listAccessGaps } from '../billing/accessGaps.js';
import { lockMember } from '../locks.js';
import { findLapseDate, getMemberToday, type Member } from '../members.js';
import { calculateVersion } from '../versions.js';
import { listWorkoutDays } from './workoutDays.js';

/** A checkpoint ends this long before today, beyond the reach of any schedule edit. */
const CHECKPOINT_AGE_DAYS = 4 * MAX_DAYS_BACK;

/** Covers the inputs through `lastDate`, other than logs, that can still change. */
function hashInputs(member: Member, gaps: DateRange[], lastDate: LocalDate): string {
  const lapseDate = findLapseDate(member);
  return calculateVersion({
    timezone: member.timezone,
    lapseDate: lapseDate && lapseDate < lastDate ? lapseDate : null,
    gaps: gaps
      .filter(({ from }) => from <= lastDate)
      .map(({ from, to }) => `${from}/${to < lastDate ? to : lastDate}`)
      .sort(),
  });
}

/** Continues from the checkpoint if it is valid, and otherwise from the first day. */
async function calculateTotals(context: Context, member: Member, lastDate: LocalDate) {
  const gaps = await listAccessGaps(context, member);
  const [stored] = await context.db
    .select()
    .from(streakCheckpoints)
    .where(eq(streakCheckpoints.memberId, member.id));
  const isValid =
    stored && stored.lastDate <= lastDate && stored.inputsHash === hashInputs(member, gaps, stored.lastDate);
  const checkpoint = isValid ? stored : undefined;
  const from = checkpoint ? addLocalDays(checkpoint.lastDate, 1) : null;
  const days = await listWorkoutDays(context, member, { from, to: lastDate });
  return {
    streak: calculateStreak(
      days.map(({ status }) => status),
      checkpoint?.streak,
    ),
    workoutDayCount: (checkpoint?.workoutDayCount ?? 0) + countTrainedDays(days),
    inputsHash: hashInputs(member, gaps, lastDate),
    firstLoadedDate: days[0]?.date,
  };
}

/** Holds the member's lock, so that no log changes between the read and the write. */
function saveCheckpoint(context: Context, memberId: string, lastDate: LocalDate): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const member = await lockMember(transaction, memberId);
    const { firstLoadedDate, ...totals } = await calculateTotals(transaction, member, lastDate);
    const checkpoint = { memberId, lastDate, ...totals };
    await transaction.db
      .insert(streakCheckpoints)
      .values(checkpoint)
      .onConflictDoUpdate({ target: streakCheckpoints.memberId, set: checkpoint });
  });
}

/** Advances the checkpoint once it would save `CHECKPOINT_AGE_DAYS` of rows, which bounds the next read. */
export async function getStreakTotals(context: Context, member: Member) {
  const today = getMemberToday(context, member);
  const { streak, workoutDayCount, firstLoadedDate } = await calculateTotals(context, member, today);
  if (firstLoadedDate && firstLoadedDate < addLocalDays(today, -2 * CHECKPOINT_AGE_DAYS))
    await saveCheckpoint(context, member.id, addLocalDays(today, -CHECKPOINT_AGE_DAYS));
  return { streak, workoutDayCount };
}

/** Call it under the member's lock when a log of `date` changes. */
export async function invalidateStreakCheckpoint(
  { db }: TransactionContext,
  memberId: string,
  date: LocalDate,
) {
  await db
    .delete(streakCheckpoints)
    .where(and(eq(streakCheckpoints.memberId, memberId), gte(streakCheckpoints.lastDate, date)));
}
