import { and, eq, isNull } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { memberProfiles } from '../../db/schema/members.js';
import { Problem } from '../../problems/index.js';
import type { Member, User } from '../members.js';
import { announceAccountChange, notifyUsers } from '../notifications.js';
import { listMacroTargets } from './macroTargets.js';

/** She becomes active once her welcome session has also passed. Repeating the call changes nothing. */
export async function confirmPlan(context: Context, staff: User, member: Member): Promise<void> {
  if (!member.intakeSubmittedAt) throw new Problem('intake_required', `member ${member.id} has no intake`);
  if ((await listMacroTargets(context, member.id)).length === 0) {
    throw new Problem('target_required', `member ${member.id} has no macro target`);
  }
  await runInTransaction(context, async (transaction) => {
    const now = context.clock.now();
    const [confirmedProfile] = await transaction.db
      .update(memberProfiles)
      .set({ planConfirmedAt: now })
      .where(and(eq(memberProfiles.userId, member.id), isNull(memberProfiles.planConfirmedAt)))
      .returning({ userId: memberProfiles.userId });
    if (!confirmedProfile) return;

    const { welcomeSessionAt } = member;
    const isSessionPast = welcomeSessionAt !== null && welcomeSessionAt <= now;
    await notifyUsers(transaction, [member.id], {
      category: 'plan',
      title: 'Your plan is ready',
      body: isSessionPast
        ? `${staff.displayName} confirmed it. You start today.`
        : `${staff.displayName} confirmed it. You start after your welcome session.`,
      namedUserId: staff.id,
      path: '/today',
    });
    await announceAccountChange(transaction, member.id);
    if (welcomeSessionAt && !isSessionPast) {
      await announceAccountChange(transaction, member.id, welcomeSessionAt);
    }
  });
}
