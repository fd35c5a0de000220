import { addHours } from 'date-fns';
import { and, asc, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { forumSuspensions } from '../../db/schema/community.js';
import type { User } from '../members.js';
import { notifyUsers } from '../notifications.js';

/** The suspensions that have not ended. */
export function listSuspensions({ db, clock }: Context, condition?: SQL) {
  return db
    .select({ member: { id: users.id, displayName: users.displayName }, endsAt: forumSuspensions.endsAt })
    .from(forumSuspensions)
    .innerJoin(users, eq(users.id, forumSuspensions.memberId))
    .where(
      and(
        condition,
        eq(users.role, 'member'),
        or(isNull(forumSuspensions.endsAt), gt(forumSuspensions.endsAt, clock.now())),
      ),
    )
    .orderBy(asc(users.displayName));
}

export async function findSuspension(context: Context, userId: string) {
  const [suspension] = await listSuspensions(context, eq(forumSuspensions.memberId, userId));
  return suspension ?? null;
}

/** A null `dayCount` suspends her until the suspension is lifted. */
export function suspendPosting(
  context: Context,
  moderator: User,
  memberId: string,
  dayCount: number | null,
): Promise<void> {
  const suspension = {
    endsAt: dayCount === null ? null : addHours(context.clock.now(), dayCount * 24),
    suspendedBy: moderator.id,
  };
  return runInTransaction(context, async (transaction) => {
    await transaction.db
      .insert(forumSuspensions)
      .values({ memberId, ...suspension })
      .onConflictDoUpdate({ target: forumSuspensions.memberId, set: suspension });
    await notifyUsers(transaction, [memberId], {
      category: 'community',
      title: 'About the community',
      body: 'Your posting is paused. Your plan and coaching carry on as usual.',
      path: '/community/guidelines',
    });
  });
}

export async function liftSuspension({ db }: Context, memberId: string): Promise<void> {
  await db.delete(forumSuspensions).where(eq(forumSuspensions.memberId, memberId));
}
