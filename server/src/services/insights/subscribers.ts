import { and, desc, eq, gt, inArray, lte, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { countWhere, getFirstRow, isAmongFew } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { subscriptions } from '../../db/schema/billing.js';
import type { SubscriberGroup } from '../../domain/insights/insights.js';
import type { MemberGroup } from './groupQueries.js';

const isTrial = sql<boolean>`(${subscriptions.pricePhase} is not distinct from 'trial')`;

const givesRealAccess = (now: Date) => and(not(subscriptions.isSandbox), gt(subscriptions.accessEndsAt, now));

function createGroupConditions(
  row: Record<'isTrial' | 'isAutoRenewing' | 'activeUntil', SQLWrapper>,
  now: Date,
): Record<SubscriberGroup, SQL> {
  return {
    paying: not(row.isTrial),
    trial: sql`${row.isTrial}`,
    not_renewing: not(row.isAutoRenewing),
    payment_due: lte(row.activeUntil, now),
  };
}

/** One row per member with access through a real purchase. A paid plan takes precedence over a trial. */
function selectSubscribers({ db, clock }: Context, condition?: SQL) {
  const now = clock.now();
  const { userId, activeUntil, accessEndsAt, isAutoRenewing } = subscriptions;
  const subscribers = db
    .selectDistinctOn([userId], {
      userId,
      activeUntil,
      accessEndsAt,
      isAutoRenewing,
      isTrial: isTrial.as('is_trial'),
    })
    .from(subscriptions)
    .where(and(givesRealAccess(now), condition))
    .orderBy(userId, isTrial, desc(isAutoRenewing), desc(accessEndsAt))
    .as('subscribers');
  return { subscribers, conditions: createGroupConditions(subscribers, now) };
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

export function selectSubscriberGroup(context: Context, group: SubscriberGroup): MemberGroup {
  const { db, clock } = context;
  const { userId, activeUntil, isAutoRenewing } = subscriptions;
  const isInGroup = createGroupConditions({ isTrial, isAutoRenewing, activeUntil }, clock.now())[group];
  const { subscribers, conditions } = selectSubscribers(context, eq(userId, users.id));
  const date = group === 'payment_due' ? subscribers.accessEndsAt : subscribers.activeUntil;
  const candidateIds = db
    .select({ userId })
    .from(subscriptions)
    .where(and(givesRealAccess(clock.now()), isInGroup));
  return {
    isCandidate:
      group === 'payment_due' ? isAmongFew(users.id, candidateIds) : inArray(users.id, candidateIds),
    date: db.select({ date }).from(subscribers).where(conditions[group]),
  };
}
