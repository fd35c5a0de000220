import { and, asc, desc, eq, gte, lt, lte, not, type SQL, sql } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { type Cursor, isAfterCursor } from '../../db/pagination.js';
import { exerciseCheckpoints } from '../../db/schema/progress.js';
import { workoutLogs } from '../../db/schema/training.js';
import type { LocalDate } from '../../domain/dates.js';
import { createExerciseHistory, type PersonalRecord } from '../../domain/training/personalRecords.js';
import { lockMember } from '../locks.js';
import { calculateVersion } from '../versions.js';
import { listCatalogExercises } from './exerciseCatalog.js';

/** The logs per query and between checkpoints. The largest valid log is about 25 KB of JSON. */
const LOG_BATCH_SIZE = 50;

interface Scan {
  memberId: string;
  catalog: Awaited<ReturnType<typeof listCatalogExercises>>;
  /** Covers the catalog fields that decide which set is better. */
  inputsHash: string;
}

function isExerciseLogAfter(memberId: string, cursor: Cursor | undefined): SQL | undefined {
  return and(
    eq(workoutLogs.memberId, memberId),
    not(workoutLogs.isDeleted),
    sql`${workoutLogs.exercises} <> '[]'`,
    isAfterCursor(workoutLogs.completedAt, workoutLogs.id, cursor),
  );
}

function listLogBatch({ db }: Context, condition: SQL | undefined) {
  const { id, date, completedAt, rpe, exercises } = workoutLogs;
  return db
    .select({ id, date, completedAt, rpe, exercises })
    .from(workoutLogs)
    .where(condition)
    .orderBy(asc(completedAt), asc(id))
    .limit(LOG_BATCH_SIZE);
}

/** The latest valid checkpoint that matches `condition`. */
async function findCheckpoint({ db }: Context, { memberId, inputsHash }: Scan, condition?: SQL) {
  const { completedAt, workoutLogId, lastDate, summaries } = exerciseCheckpoints;
  const [checkpoint] = await db
    .select({ timestamp: completedAt, id: workoutLogId, lastDate, summaries })
    .from(exerciseCheckpoints)
    .where(
      and(
        eq(exerciseCheckpoints.memberId, memberId),
        eq(exerciseCheckpoints.inputsHash, inputsHash),
        condition,
      ),
    )
    .orderBy(desc(completedAt), desc(workoutLogId))
    .limit(1);
  return checkpoint;
}

/** Stores a checkpoint after each full batch. The member's lock keeps the logs unchanged meanwhile. */
function saveCheckpoints(context: Context, scan: Scan): Promise<void> {
  const { memberId, catalog, inputsHash } = scan;
  return runInTransaction(context, async (transaction) => {
    await lockMember(transaction, memberId);
    const checkpoint = await findCheckpoint(transaction, scan);
    const history = createExerciseHistory(catalog, checkpoint?.summaries);
    let cursor: Cursor | undefined = checkpoint;
    let lastDate = checkpoint?.lastDate ?? '';
    for (;;) {
      const logs = await listLogBatch(transaction, isExerciseLogAfter(memberId, cursor));
      const lastLog = logs[LOG_BATCH_SIZE - 1];
      if (!lastLog) return;
      for (const log of logs) {
        history.addLog(log);
        if (log.date > lastDate) lastDate = log.date;
      }
      const { completedAt, id } = lastLog;
      const state = { lastDate, inputsHash, summaries: history.serializeSummaries() };
      await transaction.db
        .insert(exerciseCheckpoints)
        .values({ memberId, completedAt, workoutLogId: id, ...state })
        .onConflictDoUpdate({
          target: [
            exerciseCheckpoints.memberId,
            exerciseCheckpoints.completedAt,
            exerciseCheckpoints.workoutLogId,
          ],
          set: state,
        });
      cursor = { timestamp: completedAt, id };
    }
  });
}

async function replayLogs(context: Context, scan: Scan, checkpointCondition?: SQL, logCondition?: SQL) {
  const checkpoint = await findCheckpoint(context, scan, checkpointCondition);
  const history = createExerciseHistory(scan.catalog, checkpoint?.summaries);
  const records: PersonalRecord[] = [];
  let cursor: Cursor | undefined = checkpoint;
  let logCount = 0;
  do {
    const logs = await listLogBatch(context, and(isExerciseLogAfter(scan.memberId, cursor), logCondition));
    records.push(...logs.flatMap(history.addLog));
    logCount += logs.length;
    const lastLog = logs[LOG_BATCH_SIZE - 1];
    cursor = lastLog && { timestamp: lastLog.completedAt, id: lastLog.id };
  } while (cursor);
  return { summaries: history.listSummaries(), records, logCount };
}

/** The logs whose records the caller needs: those dated `firstDate` or later, or those completed in a range. */
type RecordRange = { firstDate: LocalDate } | { firstCompletedAt: Date; lastCompletedAt: Date };

function toConditions(range: RecordRange | undefined): [checkpoint?: SQL, log?: SQL] {
  if (!range) return [];
  if ('firstDate' in range) return [lt(exerciseCheckpoints.lastDate, range.firstDate)];
  return [
    lt(exerciseCheckpoints.completedAt, range.firstCompletedAt),
    lte(workoutLogs.completedAt, range.lastCompletedAt),
  ];
}

/**
 * Replays the member's logs from the last checkpoint before `range`. `records` has every record of `range`,
 * and can have earlier ones. Records are derived from the logs, so that an edit or a deletion corrects them.
 */
export async function scanExerciseLogs(context: Context, memberId: string, range?: RecordRange) {
  const catalog = await listCatalogExercises(context);
  const assistedIds = catalog.filter(({ loadType }) => loadType === 'assisted').map(({ id }) => id);
  const scan = { memberId, catalog, inputsHash: calculateVersion(assistedIds.sort()) };
  const { logCount, ...result } = await replayLogs(context, scan, ...toConditions(range));
  // With current checkpoints, a replay of up to one batch of requested logs stays below this count.
  if (logCount >= 2 * LOG_BATCH_SIZE) await saveCheckpoints(context, scan);
  return result;
}

/** Call it under the member's lock when a log that was completed at `completedAt` changes. */
export async function invalidateExerciseCheckpoints(
  { db }: TransactionContext,
  memberId: string,
  completedAt: Date,
) {
  await db
    .delete(exerciseCheckpoints)
    .where(
      and(eq(exerciseCheckpoints.memberId, memberId), gte(exerciseCheckpoints.completedAt, completedAt)),
    );
}
