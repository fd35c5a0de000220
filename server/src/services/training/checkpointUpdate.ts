import { min } from 'date-fns/min';
import type { TransactionContext } from '../../context.js';
import type { workoutLogs } from '../../db/schema/training.js';
import type { Member } from '../members.js';
import { rebuildExerciseCheckpoints } from './exerciseScan.js';
import { rebuildStreakCheckpoints } from './streak.js';

type ChangedLog = Pick<typeof workoutLogs.$inferSelect, 'date' | 'completedAt' | 'exercises'>;

/**
 * Rebuilds the checkpoints that cover `log` or `previousLog`, the version that it replaced, so that the next
 * read finds them. Call it under the member's lock, after the write.
 */
export async function updateCheckpoints(
  transaction: TransactionContext,
  member: Member,
  log: ChangedLog,
  previousLog: ChangedLog = log,
): Promise<void> {
  await rebuildStreakCheckpoints(
    transaction,
    member,
    previousLog.date < log.date ? previousLog.date : log.date,
  );
  if (log.exercises.length === 0 && previousLog.exercises.length === 0) return;
  await rebuildExerciseCheckpoints(transaction, member.id, min([log.completedAt, previousLog.completedAt]));
}
