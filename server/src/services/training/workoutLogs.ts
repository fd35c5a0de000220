import { and, eq, getTableColumns, not, or, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { type JsonResult, selectJsonRows } from '../../db/jsonRows.js';
import { definePreparedQuery, isInMemberRange } from '../../db/queries.js';
import { workoutLogs } from '../../db/schema/training.js';
import type { DateRange } from '../../domain/dates.js';
import { MAX_DAYS_AHEAD } from '../../domain/training/schedule.js';
import { MAX_WORKOUT_LOGS_PER_DAY } from '../../domain/training/training.js';
import { mergeTicks } from '../../domain/training/workoutTicks.js';
import { announceMemberChange } from '../dataChanges.js';
import { assertBelowLimit } from '../limits.js';
import { lockMembers } from '../locks.js';
import { acceptLog } from '../logs.js';
import type { Member } from '../members.js';
import { calculateVersion } from '../versions.js';
import { updateCheckpoints } from './checkpointUpdate.js';

type WorkoutLogRow = typeof workoutLogs.$inferSelect;
type WorkoutLog = Omit<WorkoutLogRow, 'isMerged'>;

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

/** The stored version of `log`, and the other rows of its item and date with the deleted ones last. */
async function loadRows({ db }: TransactionContext, { memberId, id, date, contentId }: WorkoutLog) {
  const isOfItem = and(eq(workoutLogs.date, date), eq(workoutLogs.contentId, contentId));
  const rows = await db
    .select()
    .from(workoutLogs)
    .where(and(eq(workoutLogs.memberId, memberId), or(eq(workoutLogs.id, id), isOfItem)))
    .orderBy(workoutLogs.isDeleted, workoutLogs.isMerged, workoutLogs.id);
  return { stored: rows.find((row) => row.id === id), otherRows: rows.filter((row) => row.id !== id) };
}

/** `previousRow` is the stored version of `row`, if any. */
async function storeRow(
  transaction: TransactionContext,
  member: Member,
  row: WorkoutLogRow,
  previousRow: WorkoutLogRow | undefined,
): Promise<void> {
  // A removal, its undo and an edit can each change the member's records.
  if (previousRow) await announceMemberChange(transaction, 'logs', member);
  await transaction.db
    .insert(workoutLogs)
    .values(row)
    .onConflictDoUpdate({ target: [workoutLogs.memberId, workoutLogs.id], set: row });
  await updateCheckpoints(transaction, member, row, previousRow);
}

/** `row`, or the log that counts instead of it if it is merged. */
function selectResponse(row: WorkoutLogRow, otherRows: WorkoutLogRow[]): WorkoutLog {
  return row.isMerged ? (otherRows.find(({ isDeleted }) => !isDeleted) ?? row) : row;
}

/** Whether `row` equals `log`, apart from a deletion by `mergeTicks`. */
function isStoredAs(log: WorkoutLog, { isMerged, ...row }: WorkoutLogRow): boolean {
  return calculateVersion(log) === calculateVersion({ ...row, isDeleted: row.isDeleted && !isMerged });
}

/** Stores `log` unless its stored version is newer or equal, and merges the ticks of its item and date. */
export async function saveWorkoutLog(
  context: Context,
  member: Member,
  log: Omit<WorkoutLog, 'memberId'>,
): Promise<WorkoutLog> {
  const acceptedLog = await acceptLog(context, member, log, MAX_DAYS_AHEAD);
  return runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [member.id]);
    const { stored, otherRows } = await loadRows(transaction, acceptedLog);
    if (stored && (stored.updatedAt > acceptedLog.updatedAt || isStoredAs(acceptedLog, stored)))
      return selectResponse(stored, otherRows);

    const writtenRow = { ...acceptedLog, isMerged: false };
    const wasCounted = stored?.date === log.date && !stored.isDeleted;
    // Releases before 0.2.2 stored ticks beside other logs. Deleting one of those keeps the rest.
    const keepsOtherRows = log.isDeleted && wasCounted && otherRows.some(({ isDeleted }) => !isDeleted);
    const [row, ...mergedRows] = keepsOtherRows
      ? [writtenRow, ...otherRows]
      : mergeTicks(writtenRow, otherRows);

    for (const [index, mergedRow] of mergedRows.entries()) {
      if (mergedRow !== otherRows[index]) await storeRow(transaction, member, mergedRow, otherRows[index]);
    }
    if (!row.isDeleted && !wasCounted) await assertDayHasCapacity(transaction, row);
    await storeRow(transaction, member, row, stored);
    return selectResponse(row, mergedRows);
  });
}

const { isMerged: _isMerged, ...logColumns } = getTableColumns(workoutLogs);

const rankedLogs = new QueryBuilder({ casing: 'snake_case' })
  .select({
    ...logColumns,
    rank: sql`row_number() over (partition by ${workoutLogs.date}
      order by ${workoutLogs.completedAt} desc, ${workoutLogs.id})`.as('rank'),
  })
  .from(workoutLogs)
  .where(and(isInMemberRange(workoutLogs), not(workoutLogs.isDeleted)));

/** At most the newest `MAX_WORKOUT_LOGS_PER_DAY` of each date, since stored data can exceed that limit. */
export const workoutLogsField = selectJsonRows({
  select: logColumns,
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
