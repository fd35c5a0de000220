import { randomUUID } from 'node:crypto';
import { getBuiltInExercise } from '../../../src/db/exerciseData.js';
import { exerciseAdjustments, painReports, trainingProfiles } from '../../../src/db/schema/exercises.js';
import { getMemberToday } from '../../../src/services/members.js';
import type { DevContext } from '../../fakeAdapters.js';
import type { DemoMember } from '../people.js';

/** Gives every member a training setup, the first one a substitution, and the second an open pain report. */
export async function seedMemberExercises(context: DevContext, members: DemoMember[]): Promise<void> {
  const { db, clock } = context;
  const [adjustedMember, reportingMember] = members;
  if (!adjustedMember || !reportingMember)
    throw new Error(`expected at least 2 members, received ${members.length}`);
  await db.insert(trainingProfiles).values(
    members.map(({ id }): typeof trainingProfiles.$inferInsert => ({
      memberId: id,
      equipment: ['mat', 'dumbbells', 'resistance_band', 'bench'],
      dumbbellsKg: [2, 4, 5, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24],
      kettlebellsKg: [],
      soreAreas: [],
    })),
  );
  await db.insert(exerciseAdjustments).values({
    memberId: adjustedMember.id,
    exerciseId: getBuiltInExercise('reverseLunge').id,
    substituteId: getBuiltInExercise('hipThrust').id,
    cue: 'Shins upright, and pause at the top.',
    acceptedConflicts: [],
  });
  await db.insert(painReports).values({
    memberId: reportingMember.id,
    id: randomUUID(),
    date: getMemberToday(context, reportingMember),
    exerciseId: getBuiltInExercise('romanianDeadlift').id,
    area: 'lower_back',
    note: 'It pinches on the way down.',
    isDeleted: false,
    updatedAt: clock.now(),
  });
}
