import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, asc, count, desc, eq, gte, lt, lte, not, notExists, type SQL, sql } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { type Cursor, isAfterCursor } from '../../db/pagination.js';
import { exerciseCheckpoints } from '../../db/schema/progress.js';
import { workoutLogs } from '../../db/schema/training.js';
import type { LocalDate } from '../../domain/dates.js';
import { createExerciseHistory, type PersonalRecord } from '../../domain/training/personalRecords.js';
import { defineJob } from '../jobQueue.js';
import { lockMembers } from '../locks.js';
import { calculateVersion } from '../versions.js';
import { enqueueCheckpointJob } from './checkpointQueue.js';
import { listCatalogExercises } from './exerciseCatalog.js';

/** The logs per query and between checkpoints. The largest valid log is about 25 KB of JSON. */
const LOG_BATCH_SIZE = 50;
/** With current checkpoints, a replay of up to one batch of requested logs stays below this count. */
const MAX_REPLAY_LOG_COUNT = 2 * LOG_BATCH_SIZE;
/** A rebuild inside a save leaves the rest to a job after this long, since its transaction delays account deletions. */
const REBUILD_TIMEOUT_MS = 1000;

interface Scan {
  memberId: string;
  catalog: Awaited<ReturnType<typeof listCatalogExercises>>;
  /** Covers the catalog fields that decide which set is better. */
  inputsHash: string;
}

async function loadCatalog(context: Context): Promise<Omit<Scan, 'memberId'>> {
  const catalog = await listCatalogExercises(context);
  const assistedIds = catalog.filter(({ loadType }) => loadType === 'assisted').map(({ id }) => id);
  return { catalog, inputsHash: calculateVersion(assistedIds.sort()) };
}

const isExerciseLog = and(not(workoutLogs.isDeleted), sql`${workoutLogs.exercises} <> '[]'`);

function isExerciseLogAfter(memberId: string, cursor: Cursor | undefined): SQL | undefined {
  return and(
    eq(workoutLogs.memberId, memberId),
    isExerciseLog,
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

/** Returns false when no full batch follows the last checkpoint. The member's lock keeps the logs unchanged. */
async function saveNextCheckpoint(transaction: TransactionContext, scan: Scan): Promise<boolean> {
  const { memberId, catalog, inputsHash } = scan;
  await lockMembers(transaction, [memberId]);
  const checkpoint = await findCheckpoint(transaction, scan);
  const logs = await listLogBatch(transaction, isExerciseLogAfter(memberId, checkpoint));
  const lastLog = logs[LOG_BATCH_SIZE - 1];
  if (!lastLog) return false;

  const history = createExerciseHistory(catalog, checkpoint?.summaries);
  let lastDate = checkpoint?.lastDate ?? '';
  for (const log of logs) {
    history.addLog(log);
    if (log.date > lastDate) lastDate = log.date;
  }
  const state = { lastDate, inputsHash, summaries: history.serializeSummaries() };
  await transaction.db
    .insert(exerciseCheckpoints)
    .values({ memberId, completedAt: lastLog.completedAt, workoutLogId: lastLog.id, ...state })
    .onConflictDoUpdate({
      target: [
        exerciseCheckpoints.memberId,
        exerciseCheckpoints.completedAt,
        exerciseCheckpoints.workoutLogId,
      ],
      set: state,
    });
  return true;
}

/** One transaction per checkpoint, so that a save of the member waits for at most one batch. */
export const saveExerciseCheckpointsJob = defineJob({
  name: 'saveExerciseCheckpoints',
  async run(context, { memberId }: { memberId: string }) {
    const scan = { memberId, ...(await loadCatalog(context)) };
    let hasSaved: boolean;
    do hasSaved = await runInTransaction(context, (transaction) => saveNextCheckpoint(transaction, scan));
    while (hasSaved);
  },
});

/** The members with a long history and no valid checkpoint. */
export async function listMembersNeedingExerciseCheckpoints(context: Context) {
  const { db } = context;
  const { inputsHash } = await loadCatalog(context);
  const validCheckpoints = db
    .select()
    .from(exerciseCheckpoints)
    .where(
      and(
        eq(exerciseCheckpoints.memberId, workoutLogs.memberId),
        eq(exerciseCheckpoints.inputsHash, inputsHash),
      ),
    );
  return db
    .select({ memberId: workoutLogs.memberId })
    .from(workoutLogs)
    .where(and(isExerciseLog, notExists(validCheckpoints)))
    .groupBy(workoutLogs.memberId)
    .having(gte(count(), MAX_REPLAY_LOG_COUNT));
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
  const scan = { memberId, ...(await loadCatalog(context)) };
  const { logCount, ...result } = await replayLogs(context, scan, ...toConditions(range));
  if (logCount >= MAX_REPLAY_LOG_COUNT)
    await enqueueCheckpointJob(context, saveExerciseCheckpointsJob, { memberId });
  return result;
}

/** Call it under the member's lock after a log that was completed at `completedAt` has changed. */
export async function rebuildExerciseCheckpoints(
  transaction: TransactionContext,
  memberId: string,
  completedAt: Date,
): Promise<void> {
  const { rowCount } = await transaction.db
    .delete(exerciseCheckpoints)
    .where(
      and(eq(exerciseCheckpoints.memberId, memberId), gte(exerciseCheckpoints.completedAt, completedAt)),
    );
  if (!rowCount) return;

  const deadline = addMilliseconds(transaction.clock.now(), REBUILD_TIMEOUT_MS);
  const scan = { memberId, ...(await loadCatalog(transaction)) };
  while (await saveNextCheckpoint(transaction, scan)) {
    if (transaction.clock.now() > deadline)
      return enqueueCheckpointJob(transaction, saveExerciseCheckpointsJob, { memberId });
  }
}
