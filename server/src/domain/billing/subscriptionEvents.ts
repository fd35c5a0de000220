import type { PricePhase, Subscription } from './subscription.js';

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
  'trial_started',
  'trial_converted',
  'paused',
  'on_hold',
  'resumed',
] as const;

export type SubscriptionEventType = (typeof SUBSCRIPTION_EVENT_TYPES)[number];

type StoredSubscription = Pick<
  Subscription,
  | 'paymentState'
  | 'productId'
  | 'upcomingProductId'
  | 'periodId'
  | 'isAutoRenewing'
  | 'renewalFailedAt'
  | 'revokedAt'
  | 'suspension'
> & { pricePhase: PricePhase | null };

function findPeriodEvent(previous: StoredSubscription | undefined, next: Subscription) {
  if (previous?.paymentState !== 'paid') return next.pricePhase === 'trial' ? 'trial_started' : 'purchased';
  if (previous.productId !== next.productId) return 'plan_changed';
  if (previous.periodId === next.periodId) return null;
  if (previous.pricePhase === 'trial' && next.pricePhase !== 'trial') return 'trial_converted';
  return previous.suspension ? 'resumed' : 'renewed';
}

/** The history events for the transition between two states of a subscription. */
export function listSubscriptionEvents(
  previous: StoredSubscription | undefined,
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
  if (next.suspension && next.suspension !== samePeriod?.suspension) events.push(next.suspension);
  return events;
}
