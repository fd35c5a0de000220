import { subDays } from 'date-fns/subDays';
import { and, eq, gt, inArray, isNotNull, isNull, lte, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { announcedStates, subscriptions } from '../../db/schema/billing.js';
import { defineJob } from '../jobQueue.js';
import { processMemberPages } from '../members.js';
import { announceEntitlement } from './entitlements.js';
import { refreshSubscriptions } from './snapshots.js';

/** Stores keep retrying a failed payment after grace has ended. */
const BILLING_RETRY_DAYS = 60;

const isRecentAt = (now: Date) => gt(subscriptions.accessEndsAt, subDays(now, BILLING_RETRY_DAYS));

async function announceMissedStates(context: Context): Promise<void> {
  const missedIds: string[] = [];
  await processMemberPages(context, undefined, async ({ db }, members) => {
    const memberIds = members.map(({ id }) => id);
    const rows = await db.select().from(announcedStates).where(inArray(announcedStates.userId, memberIds));
    const announcedStateByUserId = new Map(rows.map(({ userId, state }) => [userId, state]));
    for (const { id, entitlement } of members) {
      if (entitlement?.state !== announcedStateByUserId.get(id)) missedIds.push(id);
    }
  });
  // One transaction per member, since locking several needs `lockAssignments`.
  for (const memberId of missedIds) await announceEntitlement(context, memberId);
}

/**
 * Recovers from lost notifications about purchases that wait for a payment: pending, in grace or on hold.
 * Also fills in the rows that have no store or price.
 */
export const reconcileUnpaidSubscriptionsJob = defineJob({
  name: 'reconcileUnpaidSubscriptions',
  schedule: '7 * * * *',
  async run(context) {
    const now = context.clock.now();
    const isInGrace = and(lte(subscriptions.activeUntil, now), gt(subscriptions.accessEndsAt, now));
    const isIncomplete = and(isNull(subscriptions.store), isRecentAt(now));
    await refreshSubscriptions(
      context,
      or(
        eq(subscriptions.paymentState, 'pending'),
        isInGrace,
        eq(subscriptions.suspension, 'on_hold'),
        isIncomplete,
      ),
    );
    await announceMissedStates(context);
  },
});

/** Recovers from lost notifications about refunds, cancellations, resumed pauses and late payments. */
export const reconcileAllSubscriptionsJob = defineJob({
  name: 'reconcileAllSubscriptions',
  schedule: '37 3 * * *',
  run: (context) =>
    refreshSubscriptions(context, or(isRecentAt(context.clock.now()), isNotNull(subscriptions.suspension))),
});
