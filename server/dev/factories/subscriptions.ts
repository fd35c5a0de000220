import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import {
  announcedStates,
  subscriptionEvents,
  subscriptionPeriods,
  subscriptions,
} from '../../src/db/schema/billing.js';
import { type Store, toSubscription, toSubscriptionPeriod } from '../../src/domain/billing/subscription.js';
import type { DevContext } from '../fakeAdapters.js';
import { createPurchase } from '../fakeStore/lifecycle.js';

const ACTIVE_DAY_COUNT = 65;
/** Default grace ended 3 days ago. */
const DAYS_SINCE_EXPIRY = 10;
const TRIAL_DAY_COUNT = 2;

export interface SubscriptionOptions {
  /** Default: `play_store`. */
  store?: Store;
  isInTrial?: boolean;
}

/**
 * Creates a purchase in the fake store, with the user id as the store account id, and stores it as
 * already verified and announced, so that it queues no job and sends no notification.
 */
export async function insertSubscription(
  { db, clock, billingGateway }: DevContext,
  userId: string,
  state: 'active' | 'expired',
  { store = 'play_store', isInTrial = false }: SubscriptionOptions = {},
): Promise<void> {
  const now = clock.now();
  const startsAt =
    state === 'active'
      ? subDays(now, isInTrial ? TRIAL_DAY_COUNT : ACTIVE_DAY_COUNT)
      : subMonths(subDays(now, DAYS_SINCE_EXPIRY), 12);
  const purchase = {
    ...createPurchase(userId, 'sorrel.yearly', startsAt, isInTrial),
    store,
    isAcknowledged: true,
  };
  await billingGateway.insertPurchase(userId, purchase);

  const { productId, expiresAt } = purchase;
  await db.insert(subscriptions).values({ ...toSubscription(purchase), userId });
  await db.insert(subscriptionPeriods).values({ ...toSubscriptionPeriod(purchase), userId });
  await db.insert(announcedStates).values({ userId, state });
  await db.insert(subscriptionEvents).values({
    userId,
    type: isInTrial ? 'trial_started' : 'purchased',
    productId,
    endsAt: expiresAt,
    createdAt: startsAt,
  });
}
