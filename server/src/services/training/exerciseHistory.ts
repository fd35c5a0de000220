import { and, asc, eq, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { type Cursor, isAfterCursor } from '../../db/pagination.js';
import { workoutLogs } from '../../db/schema/training.js';
import { createExerciseHistory, type PersonalRecord } from '../../domain/training/personalRecords.js';

/** The largest valid log is about 25 KB of JSON. */
const LOG_BATCH_SIZE = 100;

function listExerciseLogs({ db }: Context, memberId: string, cursor: Cursor | undefined) {
  const { id, date, completedAt, exercises } = workoutLogs;
  return db
    .select({ id, date, timestamp: completedAt, exercises })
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
  const history = createExerciseHistory();
  let cursor: Cursor | undefined;
  do {
    const logs = await listExerciseLogs(context, memberId, cursor);
    for (const log of logs) history.addLog({ ...log, completedAt: log.timestamp }).forEach(onRecord);
    cursor = logs[LOG_BATCH_SIZE - 1];
  } while (cursor);
  return history.listSummaries();
}
