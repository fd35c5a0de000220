import { eq } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import { Problem } from '../../problems/index.js';
import { listUpcomingCohorts } from '../groupSessions/cohorts.js';
import { countWeeklySessionsByHost } from '../groupSessions/hosting.js';

// Each guard's result holds only under `lockAssignments`, or in an exclusive transaction.

export async function assertNotLastAdmin({ db }: Context, userId: string): Promise<void> {
  const admins = await db.select({ id: users.id }).from(users).where(eq(users.role, 'admin'));
  if (admins.length === 1 && admins[0]?.id === userId) {
    throw new Problem('last_admin', `user ${userId} is the only admin`);
  }
}

export async function assertHostsNoWeeklySessions(
  transaction: TransactionContext,
  userId: string,
): Promise<void> {
  const sessionCount = (await countWeeklySessionsByHost(transaction)).get(userId) ?? 0;
  if (sessionCount > 0) {
    throw new Problem(
      'staff_hosts_sessions',
      `user ${userId} hosts ${sessionCount} weekly sessions or series`,
    );
  }
}

/** Throws if the user still has members, upcoming cohorts or weekly group sessions. */
export async function assertHandedOver(transaction: TransactionContext, userId: string): Promise<void> {
  const memberCount = await transaction.db.$count(memberProfiles, eq(memberProfiles.coachId, userId));
  if (memberCount > 0) {
    throw new Problem('coach_has_members', `user ${userId} is the coach of ${memberCount} members`);
  }
  const cohorts = await listUpcomingCohorts(transaction, userId);
  if (cohorts.length > 0) {
    throw new Problem('staff_hosts_sessions', `user ${userId} hosts ${cohorts.length} upcoming cohorts`);
  }
  await assertHostsNoWeeklySessions(transaction, userId);
}
