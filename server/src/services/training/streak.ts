import { and, desc, eq, exists, gte, lt, lte, notExists } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { memberProfiles } from '../../db/schema/members.js';
import { streakCheckpoints } from '../../db/schema/progress.js';
import { programDays } from '../../db/schema/training.js';
import { addLocalDays, type LocalDate, toLocalDate } from '../../domain/dates.js';
import { MAX_DAYS_BACK } from '../../domain/training/schedule.js';
import { calculateStreak, countTrainedDays } from '../../domain/training/streak.js';
import { listAccessGaps } from '../billing/accessGaps.js';
import { defineJob } from '../jobQueue.js';
import { lockMembers } from '../locks.js';
import { findAccount, findLapseDate, getMemberToday, type Member } from '../members.js';
import { calculateVersion } from '../versions.js';
import { enqueueCheckpointJob } from './checkpointQueue.js';
import { listTimezoneDependentChanges } from './typeChanges.js';
import { listWorkoutDays } from './workoutDays.js';

/** A checkpoint ends at least this long before today, beyond the reach of any schedule edit. */
const CHECKPOINT_AGE_DAYS = 4 * MAX_DAYS_BACK;
/** A checkpoint is added once a read would replay more days than this. */
const MAX_REPLAY_DAYS = 2 * CHECKPOINT_AGE_DAYS;
/** The planned or logged days between two checkpoints. */
const DAY_BATCH_SIZE = 28;

type Totals = Pick<typeof streakCheckpoints.$inferSelect, 'streak' | 'workoutDayCount'>;

function addWorkoutDays(
  totals: Totals | undefined,
  days: Awaited<ReturnType<typeof listWorkoutDays>>,
): Totals {
  return {
    streak: calculateStreak(
      days.map(({ status }) => status),
      totals?.streak,
    ),
    workoutDayCount: (totals?.workoutDayCount ?? 0) + countTrainedDays(days),
  };
}

/**
 * Returns a function that hashes the inputs through `lastDate`, other than logs, that can still change. They
 * are local dates, so a change of time zone alters the hash only if it moves one of them.
 */
async function createInputsHasher(context: Context, member: Member) {
  const lapseDate = findLapseDate(member);
  const gaps = await listAccessGaps(context, member);
  const typeChanges = await listTimezoneDependentChanges(context, member.id);
  const typeChangeDates = typeChanges.map(({ changedAt }) => toLocalDate(changedAt, member.timezone)).sort();
  return (lastDate: LocalDate) =>
    calculateVersion({
      lapseDate: lapseDate && lapseDate < lastDate ? lapseDate : null,
      gaps: gaps
        .filter(({ from }) => from <= lastDate)
        .map(({ from, to }) => `${from}/${to < lastDate ? to : lastDate}`)
        .sort(),
      typeChangeDates: typeChangeDates.filter((date) => date <= lastDate),
    });
}

/** The latest valid checkpoint through `lastDate`, if any, and the days from there to `lastDate`. */
async function loadReplay(context: Context, member: Member, lastDate: LocalDate) {
  const hashInputs = await createInputsHasher(context, member);
  const checkpoints = await context.db
    .select()
    .from(streakCheckpoints)
    .where(and(eq(streakCheckpoints.memberId, member.id), lte(streakCheckpoints.lastDate, lastDate)))
    .orderBy(desc(streakCheckpoints.lastDate));
  const checkpoint = checkpoints.find((stored) => stored.inputsHash === hashInputs(stored.lastDate));
  const from = checkpoint ? addLocalDays(checkpoint.lastDate, 1) : null;
  const days = await listWorkoutDays(context, member, { from, to: lastDate });
  return { checkpoint, from, days, hashInputs };
}

function deleteCheckpoints({ db }: TransactionContext, memberId: string, from: LocalDate | null) {
  return db
    .delete(streakCheckpoints)
    .where(
      and(eq(streakCheckpoints.memberId, memberId), from ? gte(streakCheckpoints.lastDate, from) : undefined),
    );
}

/** Replaces the checkpoints after the latest valid one. The member's lock must keep the logs unchanged. */
async function saveCheckpoints(transaction: TransactionContext, member: Member): Promise<void> {
  const finalDate = addLocalDays(getMemberToday(transaction, member), -CHECKPOINT_AGE_DAYS);
  const { checkpoint, from, days, hashInputs } = await loadReplay(transaction, member, finalDate);
  if (checkpoint?.lastDate === finalDate) return;

  const rows: (typeof streakCheckpoints.$inferSelect)[] = [];
  do {
    const totals = addWorkoutDays(rows.at(-1) ?? checkpoint, days.splice(0, DAY_BATCH_SIZE));
    const lastDate = days[0] ? addLocalDays(days[0].date, -1) : finalDate;
    rows.push({ memberId: member.id, lastDate, inputsHash: hashInputs(lastDate), ...totals });
  } while (days.length > 0);
  await deleteCheckpoints(transaction, member.id, from);
  await transaction.db.insert(streakCheckpoints).values(rows);
}

export const saveStreakCheckpointJob = defineJob({
  name: 'saveStreakCheckpoint',
  run: (context, { memberId }: { memberId: string }) =>
    runInTransaction(context, async (transaction) => {
      await lockMembers(transaction, [memberId]);
      const member = (await findAccount(transaction, memberId))?.member;
      if (member) await saveCheckpoints(transaction, member);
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

export async function getStreakTotals(context: Context, member: Member): Promise<Totals> {
  const today = getMemberToday(context, member);
  const { checkpoint, days } = await loadReplay(context, member, today);
  if (days[0] && days[0].date < addLocalDays(today, -MAX_REPLAY_DAYS))
    await enqueueCheckpointJob(context, saveStreakCheckpointJob, { memberId: member.id });
  return addWorkoutDays(checkpoint, days);
}

/** Call it under the member's lock after a log of `date` has changed. */
export async function rebuildStreakCheckpoints(
  transaction: TransactionContext,
  member: Member,
  date: LocalDate,
) {
  const { rowCount } = await deleteCheckpoints(transaction, member.id, date);
  if (rowCount) await saveCheckpoints(transaction, member);
}
