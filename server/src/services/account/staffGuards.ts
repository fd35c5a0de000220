import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import { Problem } from '../../problems/index.js';

/** Locks every admin until `transaction` ends, so that two admins cannot lose the role at the same time. */
export async function assertNotLastAdmin(transaction: Context, userId: string): Promise<void> {
  const admins = await transaction.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.role, 'admin'))
    .orderBy(users.id)
    .for('no key update');
  if (admins.length === 1 && admins[0]?.id === userId) {
    throw new Problem('last_admin', `user ${userId} is the only admin`);
  }
}

export async function assertHasNoMembers({ db }: Context, userId: string): Promise<void> {
  const memberCount = await db.$count(memberProfiles, eq(memberProfiles.coachId, userId));
  if (memberCount > 0) {
    throw new Problem('coach_has_members', `user ${userId} is the coach of ${memberCount} members`);
  }
}
