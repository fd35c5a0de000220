import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction } from '../../context.js';
import { trainingProfiles } from '../../db/schema/exercises.js';
import { JOINTS } from '../../domain/training/exercises.js';
import { EQUIPMENT } from '../../domain/training/training.js';
import type { trainingProfileInputSchema } from '../../schemas/training/exercises.js';
import { listOnDutyCoachIds } from '../coverage.js';
import { announceMemberChange } from '../dataChanges.js';
import { lockMember } from '../locks.js';
import { notifyUsers } from '../notifications/notifications.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';

type TrainingProfile = typeof trainingProfiles.$inferSelect;

const presentProfile = (profile: TrainingProfile) => ({ ...profile, version: calculateVersion(profile) });
const sortWeights = (weightsKg: number[]) => [...new Set(weightsKg)].sort((first, second) => first - second);

async function findStoredProfile({ db }: Context, memberId: string): Promise<TrainingProfile | undefined> {
  const [profile] = await db.select().from(trainingProfiles).where(eq(trainingProfiles.memberId, memberId));
  return profile;
}

export async function findTrainingProfile(context: Context, memberId: string) {
  const profile = await findStoredProfile(context, memberId);
  return profile ? presentProfile(profile) : null;
}

/** A sore area that is added after the intake notifies the coach, without naming it. */
export function saveTrainingProfile(
  context: Context,
  memberId: string,
  { version, ...input }: z.output<typeof trainingProfileInputSchema>,
) {
  const profile: TrainingProfile = {
    memberId,
    equipment: EQUIPMENT.filter((item) => input.equipment.includes(item)),
    dumbbellsKg: input.equipment.includes('dumbbells') ? sortWeights(input.dumbbellsKg) : [],
    kettlebellsKg: input.equipment.includes('kettlebell') ? sortWeights(input.kettlebellsKg) : [],
    soreAreas: JOINTS.filter((joint) => input.soreAreas.includes(joint)),
  };
  return runInTransaction(context, async (transaction) => {
    const member = await lockMember(transaction, memberId);
    const stored = await findStoredProfile(transaction, memberId);
    // Before the intake is submitted, each attempt to submit it saves the profile without a version.
    if (member.intakeSubmittedAt) assertNoEditConflict({ version, stored, submitted: profile });
    await transaction.db
      .insert(trainingProfiles)
      .values(profile)
      .onConflictDoUpdate({ target: trainingProfiles.memberId, set: profile });
    await announceMemberChange(transaction, 'exercises', member);
    const hasNewSoreArea = profile.soreAreas.some((joint) => !stored?.soreAreas.includes(joint));
    if (hasNewSoreArea && member.intakeSubmittedAt) {
      await notifyUsers(transaction, listOnDutyCoachIds(member), {
        category: 'member',
        title: `${member.displayName} updated her training setup`,
        namedUserId: memberId,
        body: 'Check whether her exercises still fit.',
        target: { kind: 'member_exercises', memberId },
      });
    }
    return presentProfile(profile);
  });
}
