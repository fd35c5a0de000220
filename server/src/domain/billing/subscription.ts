import { clamp } from 'date-fns/clamp';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { millisecondsInDay } from 'date-fns/constants';
import type { SubscriptionState } from '../enums.js';

const DEFAULT_GRACE_MS = 7 * millisecondsInDay;

export const PRODUCT_IDS = ['sorrel.monthly', 'sorrel.yearly'] as const;
export const PAYMENT_STATES = ['pending', 'declined', 'paid'] as const;
export const STORES = ['app_store', 'play_store'] as const;
/** `on_hold`: the store retries a failed payment, and any grace has ended. */
export const SUSPENSIONS = ['paused', 'on_hold'] as const;
export const PRICE_PHASES = ['trial', 'introductory', 'standard'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];
export type Store = (typeof STORES)[number];
export type Suspension = (typeof SUSPENSIONS)[number];
export type PricePhase = (typeof PRICE_PHASES)[number];

/** The whole state of one store subscription at one moment. */
export interface StoreSnapshot {
  store: Store;
  /** A test purchase, such as App Review's. It gives access, and is not revenue. */
  isSandbox: boolean;
  /** Constant across renewals, and never shared by two buying accounts. */
  purchaseId: string;
  /** The purchase that this one replaces, where the store issues a new id for a plan change or resubscription. */
  previousPurchaseId: string | null;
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
  /** Identifies the current billing period, which runs from `periodStartsAt` to `expiresAt`. */
  periodId: string;
  periodStartsAt: Date;
  expiresAt: Date;
  /** The nominal length of the current period in ISO 8601, with one unit: `P7D`, `P1M`, `P1Y`. */
  billingPeriod: string;
  pricePhase: PricePhase;
  /** ISO 4217. */
  currencyCode: string;
  /** The price of the current period, in millionths of the currency unit. */
  priceMicros: number;
  /** The price of the next period, if the store reports it. */
  renewalPriceMicros: number | null;
  isAutoRenewing: boolean;
  /** When auto-renew was last turned off, if the store reports it. */
  autoRenewOffAt: Date | null;
  renewalFailedAt: Date | null;
  /** The store's own deadline for a failed renewal. */
  graceEndsAt: Date | null;
  suspension: Suspension | null;
  /** When a pause ends by itself. */
  resumesAt: Date | null;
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
  const defaultGraceMs = snapshot.suspension ? 0 : DEFAULT_GRACE_MS;
  const graceDeadline = max([expiresAt, graceEndsAt ?? expiresAt.getTime() + defaultGraceMs]);
  // Turning auto-renew off during grace ends access then; the days of grace before it still count.
  const accessEndsAt = isAutoRenewing
    ? graceDeadline
    : clamp(autoRenewOffAt ?? expiresAt, { start: expiresAt, end: graceDeadline });

  // Pending or declined: no access.
  if (paymentState !== 'paid') return null;
  // Current period refunded or revoked: expired at once.
  if (revokedAt) return createWindowWithoutGrace(min([revokedAt, accessEndsAt]));
  // Paused: active until the period ends, then expired.
  if (snapshot.suspension === 'paused') return createWindowWithoutGrace(expiresAt);
  // On hold: expired since the store's own grace ended, or else since the period ended.
  if (snapshot.suspension === 'on_hold') return createWindowWithoutGrace(accessEndsAt);
  // Auto-renew off: active until the period ends, then expired.
  if (!isAutoRenewing) return createWindowWithoutGrace(accessEndsAt);
  // Auto-renew on: grace from a failed or unconfirmed renewal, until the store's deadline or for 7 days.
  return { activeUntil: min([expiresAt, renewalFailedAt ?? expiresAt]), accessEndsAt };
}

function pickPeriodFields(snapshot: StoreSnapshot) {
  return {
    store: snapshot.store,
    isSandbox: snapshot.isSandbox,
    purchaseId: snapshot.purchaseId,
    revision: snapshot.revision,
    productId: snapshot.productId,
    periodId: snapshot.periodId,
    expiresAt: snapshot.expiresAt,
    billingPeriod: snapshot.billingPeriod,
    pricePhase: snapshot.pricePhase,
    currencyCode: snapshot.currencyCode,
    priceMicros: snapshot.priceMicros,
  };
}

export function toSubscriptionPeriod(snapshot: StoreSnapshot) {
  return {
    ...pickPeriodFields(snapshot),
    startsAt: snapshot.periodStartsAt,
    refundedAt: findRevokedAt(snapshot),
  };
}

export function toSubscription(snapshot: StoreSnapshot) {
  const accessWindow = calculateAccessWindow(snapshot);
  return {
    ...pickPeriodFields(snapshot),
    purchaseToken: snapshot.purchaseToken,
    paymentState: snapshot.paymentState,
    upcomingProductId: snapshot.upcomingProductId,
    periodStartsAt: snapshot.periodStartsAt,
    renewalPriceMicros: snapshot.renewalPriceMicros,
    suspension: snapshot.suspension,
    resumesAt: snapshot.resumesAt,
    isAutoRenewing: snapshot.isAutoRenewing,
    renewalFailedAt: snapshot.renewalFailedAt,
    revokedAt: findRevokedAt(snapshot),
    activeUntil: accessWindow?.activeUntil ?? null,
    accessEndsAt: accessWindow?.accessEndsAt ?? null,
  };
}

/**
 * Returns null for a duplicate or older snapshot, which makes the order of delivery irrelevant. A row
 * without `store` predates that column, and takes a snapshot of the same revision to fill it in.
 */
export function reduceSubscription(
  stored: { revision: number; store: Store | null } | undefined,
  snapshot: StoreSnapshot,
): Subscription | null {
  if (!stored) return toSubscription(snapshot);
  const minRevision = stored.store ? stored.revision + 1 : stored.revision;
  return snapshot.revision >= minRevision ? toSubscription(snapshot) : null;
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
