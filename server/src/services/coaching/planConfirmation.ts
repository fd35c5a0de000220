import { and, eq, isNull } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { memberProfiles } from '../../db/schema/members.js';
import { Problem } from '../../problems/index.js';
import type { NotificationTarget } from '../../schemas/notifications/notificationTargets.js';
import { lockMember } from '../locks.js';
import { getMemberToday, type Member, type User } from '../members.js';
import { announceAccountChange, notifyUsers } from '../notifications/notifications.js';
import { listMacroTargets } from '../nutrition/macroTargets.js';
import { findPlannedRange } from '../nutrition/plannedMeals.js';
import { listProgramDays } from '../training/programDays.js';

/** A target that has content: the first upcoming meals, else today's program, else the macro targets. */
async function getPlanTarget(context: Context, member: Member): Promise<NotificationTarget> {
  const today = getMemberToday(context, member);
  const mealRange = await findPlannedRange(context, member.id, today);
  if (mealRange) return { kind: 'meals', date: mealRange.from };
  const programDays = await listProgramDays(context, member.id, { from: today, to: today });
  return { kind: programDays.length > 0 ? 'today' : 'macro_targets' };
}

/** The member becomes active once the onboarding group session has also passed. Idempotent. */
export async function confirmPlan(context: Context, staff: User, member: Member): Promise<void> {
  if (!member.intakeSubmittedAt) throw new Problem('intake_required', `member ${member.id} has no intake`);
  if ((await listMacroTargets(context, member.id, { limit: 1 })).length === 0) {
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
      target: await getPlanTarget(transaction, member),
    });
    await announceAccountChange(transaction, member.id);
    if (welcomeSessionAt && !isSessionPast) {
      await announceAccountChange(transaction, member.id, welcomeSessionAt);
    }
  });
}
