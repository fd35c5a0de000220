import { and, eq, isNull } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { memberProfiles } from '../../db/schema/members.js';
import { Problem } from '../../problems/index.js';
import { lockMember } from '../locks.js';
import { getMemberToday, type Member, type User } from '../members.js';
import { announceAccountChange, notifyUsers } from '../notifications.js';
import { createMealsPath, findPlannedRange } from '../nutrition/plannedMeals.js';
import { listProgramDays } from '../training/programDays.js';
import { listMacroTargets } from './macroTargets.js';

/** A screen that has content: the first upcoming meals, else today's program, else the targets. */
async function getPlanPath(context: Context, member: Member): Promise<string> {
  const today = getMemberToday(context, member);
  const mealRange = await findPlannedRange(context, member.id, today);
  if (mealRange) return createMealsPath(mealRange.from);
  const programDays = await listProgramDays(context, member.id, { from: today, to: today });
  return programDays.length > 0 ? '/today' : '/targets';
}

/** She becomes active once her welcome session has also passed. Repeating the call changes nothing. */
export async function confirmPlan(context: Context, staff: User, member: Member): Promise<void> {
  if (!member.intakeSubmittedAt) throw new Problem('intake_required', `member ${member.id} has no intake`);
  if ((await listMacroTargets(context, member.id)).length === 0) {
    throw new Problem('target_required', `member ${member.id} has no macro target`);
  }
  await runInTransaction(context, async (transaction) => {
    const { welcomeSessionAt } = await lockMember(transaction, member.id);
    const now = context.clock.now();
    const [confirmedProfile] = await transaction.db
      .update(memberProfiles)
      .set({ planConfirmedAt: now })
      .where(and(eq(memberProfiles.userId, member.id), isNull(memberProfiles.planConfirmedAt)))
      .returning({ userId: memberProfiles.userId });
    if (!confirmedProfile) return;

    const isSessionPast = welcomeSessionAt !== null && welcomeSessionAt <= now;
    await notifyUsers(transaction, [member.id], {
      category: 'plan',
      title: 'Your plan is ready',
      body: isSessionPast
        ? `${staff.displayName} confirmed it. You start today.`
        : `${staff.displayName} confirmed it. You start after your welcome session.`,
      namedUserId: staff.id,
      path: await getPlanPath(transaction, member),
    });
    await announceAccountChange(transaction, member.id);
    if (welcomeSessionAt && !isSessionPast) {
      await announceAccountChange(transaction, member.id, welcomeSessionAt);
    }
  });
}
