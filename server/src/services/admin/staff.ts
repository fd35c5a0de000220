import { and, asc, eq, isNotNull, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import type { MemberStatus } from '../../domain/enums.js';
import { Problem } from '../../problems/index.js';
import { listMembers } from '../members.js';

const staffColumns = { id: users.id, email: users.email, role: users.role, displayName: users.displayName };

/** Locks her row until the transaction ends, so that she cannot gain members while she loses her role. */
export async function lockStaff(transaction: Context, staffId: string) {
  const [staff] = await transaction.db
    .select(staffColumns)
    .from(users)
    .where(and(eq(users.id, staffId), ne(users.role, 'member')))
    .for('no key update');
  if (!staff) throw new Problem('not_found', `staff user ${staffId} does not exist`);
  return staff;
}

export async function listStaffWithLoad(context: Context) {
  const staff = await context.db
    .select(staffColumns)
    .from(users)
    .where(ne(users.role, 'member'))
    .orderBy(asc(users.displayName));
  const members = await listMembers(context, isNotNull(memberProfiles.coachId));
  return staff.map((user) => {
    const herMembers = members.filter(({ coachId }) => coachId === user.id);
    const countByStatus = (status: MemberStatus) =>
      herMembers.filter((member) => member.status === status).length;
    return {
      ...user,
      activeCount: countByStatus('active'),
      onboardingCount: countByStatus('onboarding'),
      lapsedCount: countByStatus('lapsed'),
    };
  });
}
