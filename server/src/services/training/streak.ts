import { and, eq, exists, gte, lt, notExists } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { memberProfiles } from '../../db/schema/members.js';
import { streakCheckpoints } from '../../db/schema/progress.js';
import { programDays } from '../../db/schema/training.js';
import { addLocalDays, type DateRange, type LocalDate, toLocalDate } from '../../domain/dates.js';
import { MAX_DAYS_BACK } from '../../domain/training/schedule.js';
import { calculateStreak, countTrainedDays } from '../../domain/training/streak.js';
import { listAccessGaps } from '../billing/accessGaps.js';
import { defineJob } from '../jobQueue.js';
import { lockMembers } from '../locks.js';
import { findAccount, findLapseDate, getMemberToday, type Member } from '../members.js';
import { calculateVersion } from '../versions.js';
import { enqueueCheckpointJob } from './checkpointQueue.js';
import { listWorkoutDays } from './workoutDays.js';

/** A checkpoint ends this long before today, beyond the reach of any schedule edit. */
const CHECKPOINT_AGE_DAYS = 4 * MAX_DAYS_BACK;
/** A checkpoint advances once a read would replay more days than this. */
const MAX_REPLAY_DAYS = 2 * CHECKPOINT_AGE_DAYS;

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
export const saveStreakCheckpointJob = defineJob({
  name: 'saveStreakCheckpoint',
  run: (context, { memberId }: { memberId: string }) =>
    runInTransaction(context, async (transaction) => {
      await lockMembers(transaction, [memberId]);
      const member = (await findAccount(transaction, memberId))?.member;
      if (!member) return;
      const lastDate = addLocalDays(getMemberToday(transaction, member), -CHECKPOINT_AGE_DAYS);
      const { firstLoadedDate, ...totals } = await calculateTotals(transaction, member, lastDate);
      const checkpoint = { memberId, lastDate, ...totals };
      await transaction.db
        .insert(streakCheckpoints)
        .values(checkpoint)
        .onConflictDoUpdate({ target: streakCheckpoints.memberId, set: checkpoint });
    }),
});

/** The members with program days before the last `MAX_REPLAY_DAYS`, and no checkpoint within them. */
export function listMembersNeedingStreakCheckpoint({ db, clock }: Context) {
  const firstReplayDate = addLocalDays(toLocalDate(clock.now(), 'UTC'), -MAX_REPLAY_DAYS);
  const memberId = memberProfiles.userId;
  const earlierDays = db
    .select()
    .from(programDays)
    .where(and(eq(programDays.memberId, memberId), lt(programDays.date, firstReplayDate)));
  const recentCheckpoints = db
    .select()
    .from(streakCheckpoints)
    .where(and(eq(streakCheckpoints.memberId, memberId), gte(streakCheckpoints.lastDate, firstReplayDate)));
  return db
    .select({ memberId })
    .from(memberProfiles)
    .where(and(notExists(recentCheckpoints), exists(earlierDays)));
}

export async function getStreakTotals(context: Context, member: Member) {
  const today = getMemberToday(context, member);
  const { streak, workoutDayCount, firstLoadedDate } = await calculateTotals(context, member, today);
  if (firstLoadedDate && firstLoadedDate < addLocalDays(today, -MAX_REPLAY_DAYS))
    await enqueueCheckpointJob(context, saveStreakCheckpointJob, { memberId: member.id });
  return { streak, workoutDayCount };
}

/** Call it under the member's lock when a log of `date` changes. Queues the rebuild. */
export async function invalidateStreakCheckpoint(
  transaction: TransactionContext,
  memberId: string,
  date: LocalDate,
) {
  const deletedRows = await transaction.db
    .delete(streakCheckpoints)
    .where(and(eq(streakCheckpoints.memberId, memberId), gte(streakCheckpoints.lastDate, date)))
    .returning({ memberId: streakCheckpoints.memberId });
  if (deletedRows.length > 0) await enqueueCheckpointJob(transaction, saveStreakCheckpointJob, { memberId });
}
