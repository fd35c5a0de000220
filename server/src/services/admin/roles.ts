import { and, eq, gt, inArray } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { staffInvitations } from '../../db/schema/admin.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import { memberProfiles, onboardingCohorts } from '../../db/schema/members.js';
import { notifications } from '../../db/schema/notifications.js';
import type { Role } from '../../domain/enums.js';
import { assertHasNoMembers, assertNotLastAdmin } from '../account/staffGuards.js';
import type { User } from '../members.js';
import { announceAccountChange } from '../notifications.js';
import { recordAuditEvents } from './auditLog.js';
import { lockStaff } from './staff.js';

/** Her upcoming cohorts lose their coach, which closes them until they get another. */
async function convertToMember(transaction: Context, userId: string): Promise<void> {
  const { db, clock } = transaction;
  const upcomingCohortIds = db
    .select({ id: groupSessions.cohortId })
    .from(groupSessions)
    .where(gt(groupSessions.startsAt, clock.now()));
  // This update waits for any seat that is being taken, so the count below includes that member.
  await db
    .update(onboardingCohorts)
    .set({ coachId: null })
    .where(and(eq(onboardingCohorts.coachId, userId), inArray(onboardingCohorts.id, upcomingCohortIds)));
  await assertHasNoMembers(transaction, userId);
  // Her notifications name members whom she may no longer access.
  await db.delete(notifications).where(eq(notifications.userId, userId));
  await db.insert(memberProfiles).values({ userId }).onConflictDoNothing();
}

/** Changes the role of a staff user. The role `member` removes her from the team. */
export function changeRole(context: Context, admin: User, staffId: string, role: Role): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    if (role !== 'admin') await assertNotLastAdmin(transaction, staffId);
    const { role: previousRole } = await lockStaff(transaction, staffId);
    if (previousRole === role) return;

    if (role === 'member') await convertToMember(transaction, staffId);
    // A former admin must not regain the role through an invitation that she sent.
    await transaction.db.delete(staffInvitations).where(eq(staffInvitations.invitedBy, staffId));
    await transaction.db.update(users).set({ role }).where(eq(users.id, staffId));
    await recordAuditEvents(transaction, [
      { type: 'role_changed', subjectId: staffId, actorId: admin.id, previousRole, role },
    ]);
    await announceAccountChange(transaction, staffId);
  });
}
