import { and, desc, eq, gt, lte, not, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { countWhere, getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { subscriptions } from '../../db/schema/billing.js';
import type { SubscriberGroup } from '../../domain/insights/insights.js';

/** One row per member with access through a real purchase. A paid plan takes precedence over a trial. */
function selectSubscribers({ db, clock }: Context, condition?: SQL) {
  const now = clock.now();
  const { userId, activeUntil, accessEndsAt, isAutoRenewing } = subscriptions;
  const isTrial = sql<boolean>`${subscriptions.pricePhase} is not distinct from 'trial'`;
  const subscribers = db
    .selectDistinctOn([userId], {
      userId,
      activeUntil,
      accessEndsAt,
      isAutoRenewing,
      isTrial: isTrial.as('is_trial'),
    })
    .from(subscriptions)
    .where(and(not(subscriptions.isSandbox), gt(accessEndsAt, now), condition))
    .orderBy(userId, isTrial, desc(isAutoRenewing), desc(accessEndsAt))
    .as('subscribers');
  const conditions: Record<SubscriberGroup, SQL> = {
    paying: eq(subscribers.isTrial, false),
    trial: eq(subscribers.isTrial, true),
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

/** For a lateral join with `users`. */
export function selectSubscriberGroup(context: Context, group: SubscriberGroup) {
  const { subscribers, conditions } = selectSubscribers(context, eq(subscriptions.userId, users.id));
  const date = group === 'payment_due' ? subscribers.accessEndsAt : subscribers.activeUntil;
  return context.db.select({ memberId: subscribers.userId, date }).from(subscribers).where(conditions[group]);
}
