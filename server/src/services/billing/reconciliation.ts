import { subDays } from 'date-fns';
import { and, eq, gt, lte, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { announcedStates, subscriptions } from '../../db/schema/billing.js';
import { defineJob } from '../jobQueue.js';
import { listMembers } from '../members.js';
import { announceEntitlement } from './entitlements.js';
import { refreshSubscriptions } from './snapshots.js';

/** Stores keep retrying a failed payment after grace has ended. */
const BILLING_RETRY_DAYS = 60;

async function announceMissedStates(context: Context): Promise<void> {
  const rows = await context.db.select().from(announcedStates);
  const announcedStateByUserId = new Map(rows.map(({ userId, state }) => [userId, state]));
  for (const { id, entitlement } of await listMembers(context)) {
    if (entitlement?.state !== announcedStateByUserId.get(id)) await announceEntitlement(context, id);
  }
}

/** Recovers from lost notifications about purchases that wait for a payment: pending, or in grace. */
export const reconcileUnpaidSubscriptionsJob = defineJob({
  name: 'reconcileUnpaidSubscriptions',
  schedule: '7 * * * *',
  async run(context) {
    const now = context.clock.now();
    const isInGrace = and(lte(subscriptions.activeUntil, now), gt(subscriptions.accessEndsAt, now));
    await refreshSubscriptions(context, or(eq(subscriptions.paymentState, 'pending'), isInGrace));
    await announceMissedStates(context);
  },
});

/** Recovers from lost notifications about refunds, cancellations and late payments. */
export const reconcileAllSubscriptionsJob = defineJob({
  name: 'reconcileAllSubscriptions',
  schedule: '37 3 * * *',
  run: (context) =>
    refreshSubscriptions(
      context,
      gt(subscriptions.accessEndsAt, subDays(context.clock.now(), BILLING_RETRY_DAYS)),
    ),
});
