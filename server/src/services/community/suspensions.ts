import { addHours } from 'date-fns/addHours';
import { and, asc, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { forumSuspensions } from '../../db/schema/community.js';
import { announceChange } from '../dataChanges.js';
import { lockMembers } from '../locks.js';
import type { User } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';

/** The suspensions that have not ended. */
export async function listSuspensions({ db, clock }: Context, condition?: SQL) {
  const suspensions = await db
    .select({
      member: { id: users.id, displayName: users.displayName },
      endsAt: forumSuspensions.endsAt,
      suspendedBy: forumSuspensions.suspendedBy,
    })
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
  return suspensions.map((suspension) => ({
    ...suspension,
    version: calculateVersion({ endsAt: suspension.endsAt }),
  }));
}

export async function findSuspension(context: Context, userId: string) {
  const [suspension] = await listSuspensions(context, eq(forumSuspensions.memberId, userId));
  return suspension ?? null;
}

/**
 * A null `dayCount` suspends indefinitely. Replacing an active suspension sends no notification, and requires
 * its `version` unless `moderator` set it: a retry calculates a later `endsAt`.
 */
export function suspendPosting(
  context: Context,
  moderator: User,
  memberId: string,
  { dayCount, version }: { dayCount: number | null; version?: string },
): Promise<void> {
  const suspension = {
    endsAt: dayCount === null ? null : addHours(context.clock.now(), dayCount * 24),
    suspendedBy: moderator.id,
  };
  return runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [memberId]);
    const previousSuspension = await findSuspension(transaction, memberId);
    if (previousSuspension && previousSuspension.suspendedBy !== moderator.id) {
      assertNoEditConflict({
        version,
        stored: { endsAt: previousSuspension.endsAt },
        submitted: { endsAt: suspension.endsAt },
      });
    }
    await transaction.db
      .insert(forumSuspensions)
      .values({ memberId, ...suspension })
      .onConflictDoUpdate({ target: forumSuspensions.memberId, set: suspension });
    if (previousSuspension) return announceChange(transaction, 'forumSettings', [memberId]);
    await notifyUsers(transaction, [memberId], {
      category: 'community',
      title: 'About the community',
      body: 'Your posting is paused. Your plan and coaching carry on as usual.',
      target: { kind: 'community_guidelines' },
    });
  });
}

/** Notifies the member only if a suspension was active. */
export function liftSuspension(context: Context, memberId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [memberId]);
    if (!(await findSuspension(transaction, memberId))) return;
    await transaction.db.delete(forumSuspensions).where(eq(forumSuspensions.memberId, memberId));
    await notifyUsers(transaction, [memberId], {
      category: 'community',
      title: 'You can post again',
      body: 'The pause on your posting has been lifted. Welcome back.',
      target: { kind: 'community' },
    });
  });
}
