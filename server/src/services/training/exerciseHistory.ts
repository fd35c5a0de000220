import { and, asc, desc, eq, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { type Cursor, isAfterCursor, isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { workoutLogs } from '../../db/schema/training.js';
import { createExerciseHistory, type PersonalRecord } from '../../domain/training/personalRecords.js';
import { listCatalogExercises } from './exerciseCatalog.js';

/** The largest valid log is about 25 KB of JSON. */
const LOG_BATCH_SIZE = 100;

function listExerciseLogs({ db }: Context, memberId: string, cursor: Cursor | undefined) {
  const { id, date, completedAt, rpe, exercises } = workoutLogs;
  return db
    .select({ id, date, timestamp: completedAt, rpe, exercises })
    .from(workoutLogs)
    .where(
      and(
        eq(workoutLogs.memberId, memberId),
        not(workoutLogs.isDeleted),
        sql`${exercises} <> '[]'`,
        isAfterCursor(completedAt, id, cursor),
      ),
    )
    .orderBy(asc(completedAt), asc(id))
    .limit(LOG_BATCH_SIZE);
}

/**
 * Reads the member's logs oldest first, one batch in memory at a time, and returns the summary of each
 * exercise. Records are derived on each read, so that an edit or a deletion corrects them.
 */
export async function scanExerciseLogs(
  context: Context,
  memberId: string,
  onRecord: (record: PersonalRecord) => void = () => undefined,
) {
  const history = createExerciseHistory(await listCatalogExercises(context));
  let cursor: Cursor | undefined;
  do {
    const logs = await listExerciseLogs(context, memberId, cursor);
    for (const log of logs) history.addLog({ ...log, completedAt: log.timestamp }).forEach(onRecord);
    cursor = logs[LOG_BATCH_SIZE - 1];
  } while (cursor);
  return history.listSummaries();
}

/** Newest first. */
export async function listExerciseHistory(
  { db }: Context,
  { memberId, exerciseId }: { memberId: string; exerciseId: string },
  { cursor, limit }: PageRequest,
) {
  const { id, date, completedAt, rpe, exercises } = workoutLogs;
  const logs = await db
    .select({ id, date, completedAt, rpe, exercises })
    .from(workoutLogs)
    .where(
      and(
        eq(workoutLogs.memberId, memberId),
        not(workoutLogs.isDeleted),
        sql`${exercises} @> ${JSON.stringify([{ exerciseId }])}`,
        isBeforeCursor(completedAt, id, cursor),
      ),
    )
    .orderBy(desc(completedAt), desc(id))
    .limit(limit + 1);
  const entries = logs.map((log) => ({
    ...log,
    sets: log.exercises.filter((exercise) => exercise.exerciseId === exerciseId).flatMap(({ sets }) => sets),
  }));
  return toPage(entries, limit, (entry) => entry.completedAt);
}
