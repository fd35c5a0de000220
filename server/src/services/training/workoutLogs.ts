import { and, eq, getTableColumns, isNull, ne, not, sql } from 'drizzle-orm';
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
const IS_TICK = and(
  isNull(workoutLogs.rpe),
  isNull(workoutLogs.durationSeconds),
  sql`${workoutLogs.exercises} = '[]'`,
);

function isOtherLogOfItem({ memberId, date, contentId, id }: WorkoutLog) {
  return and(
    eq(workoutLogs.memberId, memberId),
    eq(workoutLogs.date, date),
    eq(workoutLogs.contentId, contentId),
    ne(workoutLogs.id, id),
    not(workoutLogs.isDeleted),
  );
}

async function findOtherLogOfItem({ db }: TransactionContext, log: WorkoutLog) {
  const [otherLog] = await db.select().from(workoutLogs).where(isOtherLogOfItem(log)).limit(1);
  return otherLog;
}

/** Deletes and returns the ticks of the same item and date as `log`. */
function deleteReplacedTicks({ db }: TransactionContext, log: WorkoutLog): Promise<WorkoutLog[]> {
  return db
    .update(workoutLogs)
    .set({ isDeleted: true })
    .where(and(isOtherLogOfItem(log), IS_TICK))
    .returning();
}

/**
 * Stores and returns `log`, which replaces the ticks of its item and date. Stores nothing and returns the
 * existing log when that is a newer version of `log`, or when `log` is a new tick of a completed item.
 */
export function saveWorkoutLog(
  context: Context,
  member: Member,
  log: Omit<WorkoutLog, 'memberId'>,
): Promise<WorkoutLog> {
  const row = acceptLog(context, member, log, MAX_DAYS_AHEAD);
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockMembers(transaction, [member.id]);
    const [stored] = await db
      .select()
      .from(workoutLogs)
      .where(and(eq(workoutLogs.memberId, member.id), eq(workoutLogs.id, log.id)));
    if (stored && stored.updatedAt > row.updatedAt) return stored;

    const isCountedOnDate = stored?.date === row.date && !stored.isDeleted;
    const isAddedToDate = !row.isDeleted && !isCountedOnDate;
    const existingLog = isAddedToDate && isTick(row) && (await findOtherLogOfItem(transaction, row));
    if (existingLog) return existingLog;

    const replacedTicks = row.isDeleted || isTick(row) ? [] : await deleteReplacedTicks(transaction, row);
    if (isAddedToDate) await assertDayHasCapacity(transaction, row);
    const previousLogs = stored ? [stored, ...replacedTicks] : replacedTicks;
    for (const { date, completedAt } of [...previousLogs, row]) {
      await invalidateStreakCheckpoint(transaction, member.id, date);
      await invalidateExerciseCheckpoints(transaction, member.id, completedAt);
    }
    // A removal, its undo and an edit can each change the member's records.
    if (previousLogs.length > 0) await announceMemberChange(transaction, 'logs', member);
    return getFirstRow(
      await db
        .insert(workoutLogs)
        .values(row)
        .onConflictDoUpdate({ target: [workoutLogs.memberId, workoutLogs.id], set: row })
        .returning(),
    );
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
