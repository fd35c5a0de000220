import { and, eq, not } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, getFirstRow, isInMemberRange, isNewerWrite } from '../../db/queries.js';
import { workoutLogs } from '../../db/schema/training.js';
import type { DateRange } from '../../domain/dates.js';
import { acceptLog } from '../logs.js';
import type { Member } from '../members.js';

type WorkoutLog = typeof workoutLogs.$inferSelect;

/** Returns the stored row, which is the existing one when that is newer than `log`. */
export async function saveWorkoutLog(
  context: Context,
  member: Member,
  log: Omit<WorkoutLog, 'memberId'>,
): Promise<WorkoutLog> {
  const { db } = context;
  const row = acceptLog(context, member, log);
  await db
    .insert(workoutLogs)
    .values(row)
    .onConflictDoUpdate({
      target: [workoutLogs.memberId, workoutLogs.id],
      set: row,
      setWhere: isNewerWrite(workoutLogs),
    });
  return getFirstRow(
    await db
      .select()
      .from(workoutLogs)
      .where(and(eq(workoutLogs.memberId, member.id), eq(workoutLogs.id, log.id))),
  );
}

const workoutLogsQuery = definePreparedQuery('workoutLogs', (db) =>
  db
    .select()
    .from(workoutLogs)
    .where(and(isInMemberRange(workoutLogs), not(workoutLogs.isDeleted))),
);

export function listWorkoutLogs({ db }: Context, memberId: string, range: DateRange): Promise<WorkoutLog[]> {
  return workoutLogsQuery(db).execute({ memberId, ...range });
}
