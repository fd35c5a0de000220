import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { workoutLogs } from '../../db/schema/training.js';
import { scanExerciseLogs } from './exerciseScan.js';

export async function listExerciseSummaries(context: Context, memberId: string) {
  return (await scanExerciseLogs(context, memberId)).summaries;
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
        // PostgreSQL expects `@>` to match few rows, and would then read and sort every log of the member.
        sql`jsonb_path_exists(${exercises}, '$[*] ? (@.exerciseId == $exerciseId)', ${JSON.stringify({ exerciseId })})`,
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
