import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction } from '../../context.js';
import { exerciseAdjustments } from '../../db/schema/exercises.js';
import type { exerciseAdjustmentInputSchema } from '../../schemas/training/exercises.js';
import { assertSubscribed } from '../access.js';
import { announceMemberChange } from '../dataChanges.js';
import { lockMember } from '../locks.js';
import { notifyUsers } from '../notifications/notifications.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';
import { assertExercisesExist } from './workoutExercises.js';

type Adjustment = typeof exerciseAdjustments.$inferSelect;

export async function listExerciseAdjustments({ db }: Context, memberId: string) {
  const rows = await db.select().from(exerciseAdjustments).where(eq(exerciseAdjustments.memberId, memberId));
  return rows.map((row) => ({ ...row, version: calculateVersion(row) }));
}

function calculateInstructionVersion({ substituteId, loadKg, cue }: Adjustment): string {
  return calculateVersion({ substituteId, loadKg, cue });
}

/** An adjustment whose fields are all empty is deleted. The member is notified when the instruction changes. */
export function saveExerciseAdjustment(
  context: Context,
  { memberId, exerciseId }: Pick<Adjustment, 'memberId' | 'exerciseId'>,
  { version, ...input }: z.output<typeof exerciseAdjustmentInputSchema>,
): Promise<void> {
  const substituteId = input.substituteId === exerciseId ? null : input.substituteId;
  const submitted = { ...input, memberId, exerciseId, substituteId };
  const empty = { memberId, exerciseId, substituteId: null, loadKg: null, cue: '', acceptedConflicts: [] };
  const isAdjustment = and(
    eq(exerciseAdjustments.memberId, memberId),
    eq(exerciseAdjustments.exerciseId, exerciseId),
  );
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const member = await lockMember(transaction, memberId);
    assertSubscribed(member);
    await assertExercisesExist(transaction, [exerciseId, substituteId ?? exerciseId]);
    const [stored = empty] = await db.select().from(exerciseAdjustments).where(isAdjustment);
    assertNoEditConflict({ version: version ?? calculateVersion(empty), stored, submitted });
    await db.delete(exerciseAdjustments).where(isAdjustment);
    if (calculateVersion(submitted) !== calculateVersion(empty))
      await db.insert(exerciseAdjustments).values(submitted);
    await announceMemberChange(transaction, 'exercises', member);
    if (calculateInstructionVersion(submitted) === calculateInstructionVersion(stored)) return;
    await notifyUsers(transaction, [memberId], {
      category: 'plan',
      title: 'Your coach adjusted an exercise for you',
      body: 'You will see it in every workout that has it.',
      target: { kind: 'training_week' },
    });
  });
}
