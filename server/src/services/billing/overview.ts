import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { complimentaryGrants, subscriptions } from '../../db/schema/billing.js';
import { isLatestPurchaseDeclined, isStillBilled, selectPlan } from '../../domain/billing/plans.js';
import { deriveEntitlement } from '../../domain/billing/subscription.js';
import { findTeamRemovalTime } from '../accounts/auditLog.js';
import { getMember } from '../members.js';
import { calculateVersion } from '../versions.js';

export type SubscriptionRow = typeof subscriptions.$inferSelect;

export function listSubscriptions({ db }: Context, memberId: string): Promise<SubscriptionRow[]> {
  return db.select().from(subscriptions).where(eq(subscriptions.userId, memberId));
}

export async function findComplimentaryGrant({ db, clock }: Context, memberId: string) {
  const [grant] = await db
    .select({
      endsAt: complimentaryGrants.endsAt,
      lastDate: complimentaryGrants.lastDate,
      grantedBy: { id: users.id, displayName: users.displayName },
    })
    .from(complimentaryGrants)
    .leftJoin(users, eq(users.id, complimentaryGrants.grantedBy))
    .where(and(eq(complimentaryGrants.userId, memberId), gt(complimentaryGrants.endsAt, clock.now())));
  return grant ? { ...grant, version: calculateVersion({ lastDate: grant.lastDate }) } : null;
}

/** The fields of `planSchema` for the subscription that `selectPlan` picks among `rows`. */
export function toPlan(rows: SubscriptionRow[], now: Date) {
  const row = selectPlan(rows, now);
  if (!row?.activeUntil || !row.accessEndsAt) return null;
  const entitlement = deriveEntitlement(
    [{ activeUntil: row.activeUntil, accessEndsAt: row.accessEndsAt }],
    now,
  );
  return entitlement && { ...row, ...entitlement, isRefunded: row.revokedAt !== null };
}

export async function getSubscriptionOverview(context: Context, memberId: string) {
  const { entitlement } = await getMember(context, memberId);
  const rows = await listSubscriptions(context, memberId);
  const removedAt = await findTeamRemovalTime(context, memberId);
  const now = context.clock.now();
  return {
    entitlement,
    plan: toPlan(rows, now),
    billedPlans: rows.filter((row) => isStillBilled(row, now)),
    isPurchasePending: rows.some(({ paymentState }) => paymentState === 'pending'),
    isPurchaseDeclined: isLatestPurchaseDeclined(rows, now),
    complimentary: await findComplimentaryGrant(context, memberId),
    removedFromTeamAt: removedAt && (!entitlement || entitlement.accessEndsAt < removedAt) ? removedAt : null,
  };
}
