import { and, desc, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { complimentaryGrants, subscriptions } from '../../db/schema/billing.js';
import { deriveEntitlement } from '../../domain/billing/subscription.js';
import { findTeamRemovalTime } from '../accounts/auditLog.js';
import { getMember } from '../members.js';
import { calculateVersion } from '../versions.js';

export async function findComplimentaryGrant({ db, clock }: Context, memberId: string) {
  const [grant] = await db
    .select({
      endsAt: complimentaryGrants.endsAt,
      grantedBy: { id: users.id, displayName: users.displayName },
    })
    .from(complimentaryGrants)
    .leftJoin(users, eq(users.id, complimentaryGrants.grantedBy))
    .where(and(eq(complimentaryGrants.userId, memberId), gt(complimentaryGrants.endsAt, clock.now())));
  return grant ? { ...grant, version: calculateVersion({ endsAt: grant.endsAt }) } : null;
}

function toPlan(subscription: typeof subscriptions.$inferSelect, now: Date) {
  const { activeUntil, accessEndsAt } = subscription;
  const entitlement = activeUntil && accessEndsAt && deriveEntitlement([{ activeUntil, accessEndsAt }], now);
  return entitlement && { ...subscription, ...entitlement, isRefunded: subscription.revokedAt !== null };
}

export async function getSubscriptionOverview(context: Context, memberId: string) {
  const { entitlement } = await getMember(context, memberId);
  const rows = await context.db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, memberId))
    .orderBy(desc(subscriptions.accessEndsAt));
  const removedAt = await findTeamRemovalTime(context, memberId);
  const latestPaid = rows.find(({ paymentState }) => paymentState === 'paid');
  return {
    entitlement,
    plan: latestPaid ? toPlan(latestPaid, context.clock.now()) : null,
    isPurchasePending: rows.some(({ paymentState }) => paymentState === 'pending'),
    complimentary: await findComplimentaryGrant(context, memberId),
    removedFromTeamAt: removedAt && (!entitlement || entitlement.accessEndsAt < removedAt) ? removedAt : null,
  };
}
