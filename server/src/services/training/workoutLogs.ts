import { isEqual } from 'date-fns/isEqual';
import { and, eq, getTableColumns, gt, isNull, lte, ne, not, or, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { type JsonResult, selectJsonRows } from '../../db/jsonRows.js';
import { definePreparedQuery, getFirstRow, isInMemberRange } from '../../db/queries.js';
import { workoutLogs } from '../../db/schema/training.js';
import type { DateRange } from '../../domain/dates.js';
import { MAX_DAYS_AHEAD } from '../../domain/training/schedule.js';
import { MAX_WORKOUT_LOGS_PER_DAY } from '../../domain/training/training.js';
import { isTick } from '../../domain/training/workoutTicks.js';
import { announceMemberChange } from '../dataChanges.js';
import { assertBelowLimit } from '../limits.js';
import { lockMembers } from '../locks.js';
import { acceptLog } from '../logs.js';
import type { Member } from '../members.js';
import { invalidateExerciseCheckpoints } from './exerciseScan.js';
import { invalidateStreakCheckpoint } from './streak.js';

type WorkoutLog = typeof workoutLogs.$inferSelect;

function assertDayHasCapacity(
  transaction: TransactionContext,
  { memberId, date }: WorkoutLog,
): Promise<void> {
  return assertBelowLimit(transaction, {
    table: workoutLogs,
    condition: and(
      eq(workoutLogs.memberId, memberId),
      eq(workoutLogs.date, date),
      not(workoutLogs.isDeleted),
    ),
    maxRowCount: MAX_WORKOUT_LOGS_PER_DAY,
    description: `workout logs on ${date}`,
  });
}

/** `isTick` in SQL. */
const IS_TICK = sql`(${isNull(workoutLogs.rpe)} and ${isNull(workoutLogs.durationSeconds)}
  and ${workoutLogs.exercises} = '[]')`;

/** Also matches deleted rows. */
function isOtherRowOfItem({ memberId, date, contentId, id }: WorkoutLog) {
  return and(
    eq(workoutLogs.memberId, memberId),
    eq(workoutLogs.date, date),
    eq(workoutLogs.contentId, contentId),
    ne(workoutLogs.id, id),
  );
}

function isOtherLogOfItem(log: WorkoutLog) {
  return and(isOtherRowOfItem(log), not(workoutLogs.isDeleted));
}

async function findOtherLogOfItem({ db }: TransactionContext, log: WorkoutLog) {
  const [otherLog] = await db.select().from(workoutLogs).where(isOtherLogOfItem(log)).limit(1);
  return otherLog;
}

/** Whether the item and date of `tick` have a detailed log, or a newer tick or untick. */
async function isTickSuperseded({ db }: TransactionContext, tick: WorkoutLog): Promise<boolean> {
  const isDetailedLog = and(not(IS_TICK), not(workoutLogs.isDeleted));
  const isNewerTick = and(IS_TICK, gt(workoutLogs.updatedAt, tick.updatedAt));
  return (await db.$count(workoutLogs, and(isOtherRowOfItem(tick), or(isDetailedLog, isNewerTick)))) > 0;
}

/**
 * Deletes and returns the ticks of its item and date that `log` replaces: all for a detailed log, and those
 * that are not newer for a tick or an untick.
 */
async function deleteReplacedTicks(
  { db }: TransactionContext,
  log: WorkoutLog,
  isCountedOnDate: boolean,
): Promise<WorkoutLog[]> {
  // Only the deletion of a tick that was replaced passes on to the tick that replaced it.
  if (log.isDeleted && (isCountedOnDate || !isTick(log))) return [];
  const isNotNewer = isTick(log) ? lte(workoutLogs.updatedAt, log.updatedAt) : undefined;
  return db
    .update(workoutLogs)
    .set({ isDeleted: true })
    .where(and(isOtherLogOfItem(log), IS_TICK, isNotNewer))
    .returning();
}

/** Upserts `row`. `previousLogs` are its stored version and the ticks that it replaced. */
async function storeLog(
  transaction: TransactionContext,
  member: Member,
  row: WorkoutLog,
  previousLogs: WorkoutLog[],
): Promise<WorkoutLog> {
  for (const { date, completedAt } of [...previousLogs, row]) {
    await invalidateStreakCheckpoint(transaction, member.id, date);
    await invalidateExerciseCheckpoints(transaction, member.id, completedAt);
  }
  // A removal, its undo and an edit can each change the member's records.
  if (previousLogs.length > 0) await announceMemberChange(transaction, 'logs', member);
  return getFirstRow(
    await transaction.db
      .insert(workoutLogs)
      .values(row)
      .onConflictDoUpdate({ target: [workoutLogs.memberId, workoutLogs.id], set: row })
      .returning(),
  );
}

/**
 * Stores and returns `log`, or returns its stored version if that is newer. A superseded tick is stored as
 * deleted, so that a retry cannot restore it, and is answered with the log of its item and date, if any.
 */
export function saveWorkoutLog(
  context: Context,
  member: Member,
  log: Omit<WorkoutLog, 'memberId'>,
): Promise<WorkoutLog> {
  const row = acceptLog(context, member, log, MAX_DAYS_AHEAD);
  return runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [member.id]);
    const [stored] = await transaction.db
      .select()
      .from(workoutLogs)
      .where(and(eq(workoutLogs.memberId, member.id), eq(workoutLogs.id, log.id)));
    if (stored && stored.updatedAt > row.updatedAt) return stored;

    const storedLogs = stored ? [stored] : [];
    const isCountedOnDate = stored?.date === row.date && !stored.isDeleted;
    const isAddedToDate = !row.isDeleted && !isCountedOnDate;
    if (isAddedToDate && isTick(row)) {
      // An Undo has a newer `updatedAt` than the deleted row.
      const isRetry = stored?.isDeleted && isEqual(stored.updatedAt, row.updatedAt);
      if (isRetry || (await isTickSuperseded(transaction, row))) {
        const deletedTick = await storeLog(transaction, member, { ...row, isDeleted: true }, storedLogs);
        return (await findOtherLogOfItem(transaction, row)) ?? deletedTick;
      }
    }

    const replacedTicks = await deleteReplacedTicks(transaction, row, isCountedOnDate);
    if (isAddedToDate) await assertDayHasCapacity(transaction, row);
    return storeLog(transaction, member, row, [...storedLogs, ...replacedTicks]);
  });
}

const rankedLogs = new QueryBuilder({ casing: 'snake_case' })
  .select({
    ...getTableColumns(workoutLogs),
    rank: sql`row_number() over (partition by ${workoutLogs.date}
      order by ${workoutLogs.completedAt} desc, ${workoutLogs.id})`.as('rank'),
  })
  .from(workoutLogs)
  .where(and(isInMemberRange(workoutLogs), not(workoutLogs.isDeleted)));

/** At most the newest `MAX_WORKOUT_LOGS_PER_DAY` of each date, since stored data can exceed that limit. */
export const workoutLogsField = selectJsonRows({
  select: getTableColumns(workoutLogs),
  from: sql`${rankedLogs} as ${workoutLogs}`,
  where: sql`rank <= ${MAX_WORKOUT_LOGS_PER_DAY}`,
});

export function toWorkoutLogs(rows: JsonResult<typeof workoutLogsField>): WorkoutLog[] {
  return rows.map((row) => ({
    ...row,
    completedAt: new Date(row.completedAt),
    updatedAt: new Date(row.updatedAt),
  }));
}

const completedItemsQuery = definePreparedQuery('completedItems', (db) =>
  db
    .selectDistinct({ date: workoutLogs.date, contentId: workoutLogs.contentId })
    .from(workoutLogs)
    .where(and(isInMemberRange(workoutLogs), not(workoutLogs.isDeleted))),
);

/** The items that have a log on each date, without loading the logs. */
export function listCompletedItems({ db }: Context, memberId: string, range: DateRange) {
  return completedItemsQuery(db).execute({ memberId, ...range });
}
