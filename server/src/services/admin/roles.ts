import { eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { staffInvitations } from '../../db/schema/admin.js';
import { memberProfiles } from '../../db/schema/members.js';
import { notifications } from '../../db/schema/notifications.js';
import type { Role } from '../../domain/enums.js';
import { Problem } from '../../problems/index.js';
import { recordAuditEvents } from '../accounts/auditLog.js';
import { lockAssignments } from '../locks.js';
import { findAccount, type User } from '../members.js';
import {
  announceAccountChange,
  type NotificationContent,
  notifyUsers,
} from '../notifications/notifications.js';
import { cancelAbsencesOf } from '../team/absences.js';
import { lockStaff } from '../team/staff.js';
import { assertNoEditConflict } from '../versions.js';
import { type Handover, handOverResponsibilities } from './handover.js';
import { assertHandedOver, assertHostsNoWeeklySessions, assertNotLastAdmin } from './staffGuards.js';

interface RoleChange {
  role: Role;
  version?: string;
  handover?: Handover;
}

const NOTIFICATION_BY_ROLE: Record<Role, Omit<NotificationContent, 'category'>> = {
  member: {
    title: "You're no longer on the team",
    body: 'An admin ended your team access. Your account is still yours.',
    target: { kind: 'settings' },
  },
  coach: { title: "You're now a coach", body: 'You see your own members.', target: { kind: 'roster' } },
  lead: {
    title: "You're now a program lead",
    body: 'You look after all members, content and the community.',
    target: { kind: 'roster' },
  },
  admin: { title: "You're now an admin", body: 'You also manage the team.', target: { kind: 'team' } },
};

async function convertToMember(transaction: TransactionContext, userId: string): Promise<void> {
  await assertHandedOver(transaction, userId);
  await cancelAbsencesOf(transaction, userId);
  // A staff user's notifications contain member names.
  await transaction.db.delete(notifications).where(eq(notifications.userId, userId));
  await transaction.db.insert(memberProfiles).values({ userId }).onConflictDoNothing();
}

/** Changes the role of a staff user, after `handover`. The role `member` removes the user from the team. */
export function changeRole(
  context: Context,
  admin: User,
  staffId: string,
  { role, version, handover }: RoleChange,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockAssignments(transaction);
    if ((await findAccount(transaction, admin.id))?.role !== 'admin') {
      throw new Problem('role_forbidden', `user ${admin.id} is no longer an admin`);
    }
    if ((await findAccount(transaction, staffId))?.role === role) return;
    const { role: previousRole } = await lockStaff(transaction, staffId);
    assertNoEditConflict({ version, stored: { role: previousRole }, submitted: { role } });
    await assertNotLastAdmin(transaction, staffId);

    if (handover) await handOverResponsibilities(transaction, admin, staffId, handover);
    if (role === 'member') await convertToMember(transaction, staffId);
    // A coach keeps members and cohorts, but can no longer edit weekly group sessions.
    if (role === 'coach') await assertHostsNoWeeklySessions(transaction, staffId);
    // A former admin must not regain the role through an earlier invitation.
    await transaction.db.delete(staffInvitations).where(eq(staffInvitations.invitedBy, staffId));
    await transaction.db.update(users).set({ role }).where(eq(users.id, staffId));
    await recordAuditEvents(transaction, [
      { type: 'role_changed', subjectId: staffId, actorId: admin.id, previousRole, role },
    ]);
    await notifyUsers(transaction, staffId === admin.id ? [] : [staffId], {
      ...NOTIFICATION_BY_ROLE[role],
      category: 'member',
    });
    await announceAccountChange(transaction, staffId);
  });
}
