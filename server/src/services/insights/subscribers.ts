import { and, desc, gt, lte, not, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { countWhere, getFirstRow } from '../../db/queries.js';
import { subscriptions } from '../../db/schema/billing.js';
import type { SubscriberGroup } from '../../domain/insights/insights.js';
import { type GroupMembersQuery, toGroupKey } from './groupQueries.js';

const isTrial = sql<boolean>`(${subscriptions.pricePhase} is not distinct from 'trial')`;

/** One row per member with access through a real purchase. A paid plan takes precedence over a trial. */
function selectSubscribers({ db, clock }: Context) {
  const now = clock.now();
  const { userId, activeUntil, accessEndsAt, isAutoRenewing, isSandbox } = subscriptions;
  const subscribers = db
    .selectDistinctOn([userId], {
      userId,
      activeUntil,
      accessEndsAt,
      isAutoRenewing,
      isTrial: isTrial.as('is_trial'),
    })
    .from(subscriptions)
    .where(and(not(isSandbox), gt(accessEndsAt, now)))
    .orderBy(userId, isTrial, desc(isAutoRenewing), desc(accessEndsAt))
    .as('subscribers');
  const conditions: Record<SubscriberGroup, SQL> = {
    paying: not(subscribers.isTrial),
    trial: sql`${subscribers.isTrial}`,
    not_renewing: not(subscribers.isAutoRenewing),
    payment_due: lte(subscribers.activeUntil, now),
  };
  return { subscribers, conditions };
}

export async function countSubscribers(context: Context) {
  const { subscribers, conditions } = selectSubscribers(context);
  return getFirstRow(
    await context.db
      .select({
        payingCount: countWhere(conditions.paying),
        trialCount: countWhere(conditions.trial),
        notRenewingCount: countWhere(conditions.not_renewing),
        paymentDueCount: countWhere(conditions.payment_due),
      })
      .from(subscribers),
  );
}

export function selectSubscriberMembers(context: Context, group: SubscriberGroup): GroupMembersQuery {
  const { subscribers, conditions } = selectSubscribers(context);
  const date = group === 'payment_due' ? subscribers.accessEndsAt : subscribers.activeUntil;
  return context.db
    .select({ groupKey: toGroupKey(group), memberId: subscribers.userId, date })
    .from(subscribers)
    .where(conditions[group]);
}
