import { millisecondsInDay } from 'date-fns/constants';
import type { SubscriptionState } from './enums.js';

const DEFAULT_GRACE_DAYS = 7;

export interface SubscriptionDates {
  expiresAt: Date;
  isAutoRenewing: boolean;
  graceEndsAt: Date | null;
  revokedAt: Date | null;
}

export interface Entitlement {
  state: SubscriptionState;
  /** When access ends, or ended, unless the store reports a renewal. Includes grace. */
  accessEndsAt: Date;
}

function calculateAccessEndsAt(subscription: SubscriptionDates): Date {
  if (subscription.revokedAt) return subscription.revokedAt;
  if (!subscription.isAutoRenewing) return subscription.expiresAt;
  return (
    subscription.graceEndsAt ??
    new Date(subscription.expiresAt.getTime() + DEFAULT_GRACE_DAYS * millisecondsInDay)
  );
}

/** Returns null for a member who has never had access. */
export function deriveEntitlement(subscription: SubscriptionDates | null, now: Date): Entitlement | null {
  if (!subscription) return null;
  const accessEndsAt = calculateAccessEndsAt(subscription);
  if (accessEndsAt <= now) return { state: 'expired', accessEndsAt };
  return { state: subscription.expiresAt <= now ? 'grace' : 'active', accessEndsAt };
}
