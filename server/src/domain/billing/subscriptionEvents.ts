import type { Subscription } from './subscription.js';

export const SUBSCRIPTION_EVENT_TYPES = [
  'purchase_pending',
  'purchase_declined',
  'purchased',
  'renewed',
  'plan_changed',
  'plan_change_scheduled',
  'auto_renew_off',
  'auto_renew_on',
  'renewal_failed',
  'refunded',
  'complimentary_granted',
  'complimentary_ended',
  'access_ended',
] as const;

export type SubscriptionEventType = (typeof SUBSCRIPTION_EVENT_TYPES)[number];

function findPeriodEvent(previous: Subscription | undefined, next: Subscription) {
  if (previous?.paymentState !== 'paid') return 'purchased';
  if (previous.productId !== next.productId) return 'plan_changed';
  return previous.periodId === next.periodId ? null : 'renewed';
}

/** The history events for the transition between two states of a subscription. */
export function listSubscriptionEvents(
  previous: Subscription | undefined,
  next: Subscription,
): SubscriptionEventType[] {
  if (next.paymentState !== 'paid') {
    return previous?.paymentState === next.paymentState ? [] : [`purchase_${next.paymentState}`];
  }
  const periodEvent = findPeriodEvent(previous, next);
  const samePeriod = periodEvent ? undefined : previous;
  const events: SubscriptionEventType[] = periodEvent ? [periodEvent] : [];

  if (next.revokedAt) return samePeriod?.revokedAt ? events : [...events, 'refunded'];
  if (next.upcomingProductId && next.upcomingProductId !== previous?.upcomingProductId) {
    events.push('plan_change_scheduled');
  }
  if (next.isAutoRenewing !== (samePeriod?.isAutoRenewing ?? true)) {
    events.push(next.isAutoRenewing ? 'auto_renew_on' : 'auto_renew_off');
  }
  if (next.renewalFailedAt && !samePeriod?.renewalFailedAt) events.push('renewal_failed');
  return events;
}
