import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { subscriptions } from '../../db/schema/billing.js';
import type { ProductId, Store, Suspension } from '../../domain/billing/subscription.js';
import type { NotificationContent } from '../notifications/notifications.js';

const MICROS_PER_UNIT = 1_000_000;
const STORE_NAMES: Record<Store, string> = { app_store: 'the App Store', play_store: 'Google Play' };
const PERIOD_NAMES: Record<ProductId, string> = { 'sorrel.monthly': 'month', 'sorrel.yearly': 'year' };

function createNotice(
  title: string,
  body: string,
  email?: NotificationContent['email'],
): NotificationContent {
  return { category: 'billing', title, body, target: { kind: 'subscription' }, email };
}

const createEmailedNotice = (title: string, body: string) => createNotice(title, body, true);

export const GRACE_NOTICE = createEmailedNotice(
  "We haven't received your payment",
  'You still have full access. Update your payment method to keep it.',
);

export const ACCESS_ENDED_NOTICE = createNotice(
  'Your membership has ended',
  'Your history is saved, and you can come back any time.',
);

export const SUSPENSION_NOTICES: Record<Suspension, NotificationContent> = {
  paused: createNotice(
    'Your membership is paused',
    "You won't be charged during the pause. Your history is saved, and you can resume any time.",
  ),
  on_hold: createEmailedNotice(
    'Your membership is on hold',
    "The store couldn't take your payment. Update your payment method to get your plan back.",
  ),
};

export const RESUMED_NOTICE = createNotice(
  'Your membership is active again',
  'Your payment went through. Welcome back.',
);

export const PURCHASE_DECLINED_NOTICE = createNotice(
  "Your purchase didn't go through",
  "The payment wasn't approved, so you weren't charged. You can try again any time.",
);

export function createTrialNotice(
  subscription: typeof subscriptions.$inferSelect,
  timezone: string,
): NotificationContent {
  const { store, expiresAt, currencyCode, renewalPriceMicros, productId, upcomingProductId } = subscription;
  const price =
    currencyCode &&
    renewalPriceMicros !== null &&
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency: currencyCode,
      trailingZeroDisplay: 'stripIfInteger',
    }).format(renewalPriceMicros / MICROS_PER_UNIT);
  const terms = price
    ? `Then it's ${price} a ${PERIOD_NAMES[upcomingProductId ?? productId]}.`
    : 'Then your paid plan starts.';
  return createNotice(
    `Your free trial ends on ${format(expiresAt, 'MMM d', { in: tz(timezone) })}`,
    `${terms} If you'd rather not continue, cancel in ${store ? STORE_NAMES[store] : 'the store'} at least a day before.`,
    { expiresAt },
  );
}
