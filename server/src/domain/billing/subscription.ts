import { clamp, max, min } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import type { SubscriptionState } from '../enums.js';

const DEFAULT_GRACE_MS = 7 * millisecondsInDay;

export const PRODUCT_IDS = ['sorrel.monthly', 'sorrel.yearly'] as const;
export const PAYMENT_STATES = ['pending', 'declined', 'paid'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

/** The whole state of one store subscription at one moment. */
export interface StoreSnapshot {
  /** Constant across renewals and plan changes, and never shared by two buying accounts. */
  purchaseId: string;
  /** What `BillingGateway.fetchSnapshot` accepts for this purchase. */
  purchaseToken: string;
  /** The user id that the app passed to the store; null for a purchase made outside the app. */
  accountId: string | null;
  /** Greater in every later snapshot of the purchase. */
  revision: number;
  /** The state of the first payment. */
  paymentState: (typeof PAYMENT_STATES)[number];
  productId: ProductId;
  /** The product that replaces `productId` at the next renewal. */
  upcomingProductId: ProductId | null;
  /** Identifies the current billing period, which ends at `expiresAt`. */
  periodId: string;
  expiresAt: Date;
  isAutoRenewing: boolean;
  /** When auto-renew was last turned off, if the store reports it. */
  autoRenewOffAt: Date | null;
  renewalFailedAt: Date | null;
  /** The store's own deadline for a failed renewal. */
  graceEndsAt: Date | null;
  /** Refunds and revocations of any period. */
  refunds: { periodId: string; refundedAt: Date }[];
  isAcknowledged: boolean;
}

/** Access is `active` before `activeUntil`, then in `grace` before `accessEndsAt`. */
export interface AccessWindow {
  activeUntil: Date;
  accessEndsAt: Date;
}

export interface Entitlement {
  state: SubscriptionState;
  /** When access ends, or ended, unless the store reports a renewal. Includes grace. */
  accessEndsAt: Date;
}

/** The stored fields of a snapshot. The window's dates are null until the first payment. */
export type Subscription = ReturnType<typeof toSubscription>;

function createWindowWithoutGrace(endsAt: Date): AccessWindow {
  return { activeUntil: endsAt, accessEndsAt: endsAt };
}

/** A refund of an older period does not count. */
function findRevokedAt({ refunds, periodId }: StoreSnapshot): Date | null {
  return refunds.find((refund) => refund.periodId === periodId)?.refundedAt ?? null;
}

/** The subscription state machine. The first rule that matches applies. */
export function calculateAccessWindow(snapshot: StoreSnapshot): AccessWindow | null {
  const { paymentState, expiresAt, isAutoRenewing, autoRenewOffAt, renewalFailedAt, graceEndsAt } = snapshot;
  const revokedAt = findRevokedAt(snapshot);
  const graceDeadline = max([expiresAt, graceEndsAt ?? expiresAt.getTime() + DEFAULT_GRACE_MS]);
  // Turning auto-renew off during grace ends access then; the days of grace before it still count.
  const accessEndsAt = isAutoRenewing
    ? graceDeadline
    : clamp(autoRenewOffAt ?? expiresAt, { start: expiresAt, end: graceDeadline });

  // Pending or declined: no access.
  if (paymentState !== 'paid') return null;
  // Current period refunded or revoked: expired at once.
  if (revokedAt) return createWindowWithoutGrace(min([revokedAt, accessEndsAt]));
  // Auto-renew off: active until the period ends, then expired.
  if (!isAutoRenewing) return createWindowWithoutGrace(accessEndsAt);
  // Auto-renew on: grace from a failed or unconfirmed renewal, until the store's deadline or for 7 days.
  return { activeUntil: min([expiresAt, renewalFailedAt ?? expiresAt]), accessEndsAt };
}

export function toSubscription(snapshot: StoreSnapshot) {
  const accessWindow = calculateAccessWindow(snapshot);
  return {
    purchaseId: snapshot.purchaseId,
    purchaseToken: snapshot.purchaseToken,
    revision: snapshot.revision,
    paymentState: snapshot.paymentState,
    productId: snapshot.productId,
    upcomingProductId: snapshot.upcomingProductId,
    periodId: snapshot.periodId,
    expiresAt: snapshot.expiresAt,
    isAutoRenewing: snapshot.isAutoRenewing,
    renewalFailedAt: snapshot.renewalFailedAt,
    revokedAt: findRevokedAt(snapshot),
    activeUntil: accessWindow?.activeUntil ?? null,
    accessEndsAt: accessWindow?.accessEndsAt ?? null,
  };
}

/** Returns null for a duplicate or older snapshot, which makes the order of delivery irrelevant. */
export function reduceSubscription(
  stored: Pick<Subscription, 'revision'> | undefined,
  snapshot: StoreSnapshot,
): Subscription | null {
  return stored && stored.revision >= snapshot.revision ? null : toSubscription(snapshot);
}

/** Combines a member's sources of access. Returns null if the member has never had access. */
export function deriveEntitlement(windows: AccessWindow[], now: Date): Entitlement | null {
  if (windows.length === 0) return null;
  const accessEndsAt = max(windows.map((window) => window.accessEndsAt));
  if (accessEndsAt <= now) return { state: 'expired', accessEndsAt };
  return { state: windows.some(({ activeUntil }) => activeUntil > now) ? 'active' : 'grace', accessEndsAt };
}

export function hasAccess(entitlement: Entitlement | null): boolean {
  return entitlement !== null && entitlement.state !== 'expired';
}

interface AccessDates {
  /** The latest dates among the member's store subscriptions. */
  storeActiveUntil: Date | null;
  storeAccessEndsAt: Date | null;
  complimentaryEndsAt: Date | null;
}

export function listAccessWindows(dates: AccessDates): AccessWindow[] {
  const { storeActiveUntil: activeUntil, storeAccessEndsAt: accessEndsAt, complimentaryEndsAt } = dates;
  return [
    ...(activeUntil && accessEndsAt ? [{ activeUntil, accessEndsAt }] : []),
    ...(complimentaryEndsAt ? [createWindowWithoutGrace(complimentaryEndsAt)] : []),
  ];
}
