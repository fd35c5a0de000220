import { randomUUID } from 'node:crypto';
import { addDays, addMonths, max, min } from 'date-fns';
import type { ProductId, StoreSnapshot } from '../../src/domain/billing/subscription.js';

const MONTHS_BY_PRODUCT: Record<ProductId, number> = { 'sorrel.monthly': 1, 'sorrel.yearly': 12 };
const STORE_GRACE_DAYS = 16;

type Transition = (purchase: StoreSnapshot, now: Date) => Partial<StoreSnapshot>;

function startPeriod(productId: ProductId, startsAt: Date) {
  return {
    paymentState: 'paid',
    productId,
    upcomingProductId: null,
    periodId: randomUUID(),
    expiresAt: addMonths(startsAt, MONTHS_BY_PRODUCT[productId]),
    isAutoRenewing: true,
    autoRenewOffAt: null,
    renewalFailedAt: null,
    graceEndsAt: null,
  } as const;
}

const stopRenewing: Transition = ({ isAutoRenewing }, now) =>
  isAutoRenewing ? { isAutoRenewing: false, autoRenewOffAt: now } : {};

/** Purchase state transitions. Time-dependent ones move the purchase's dates to `now`. */
const TRANSITIONS = {
  approve: ({ productId }, now) => startPeriod(productId, now),
  decline: () => ({ paymentState: 'declined' }),
  renew: ({ productId, upcomingProductId, expiresAt }, now) =>
    startPeriod(upcomingProductId ?? productId, max([expiresAt, now])),
  failRenewal: (_, now) => ({
    expiresAt: now,
    isAutoRenewing: true,
    renewalFailedAt: now,
    graceEndsAt: addDays(now, STORE_GRACE_DAYS),
  }),
  endGrace: ({ expiresAt }, now) => ({ expiresAt: min([expiresAt, now]), graceEndsAt: now }),
  cancel: (purchase, now) => ({ ...stopRenewing(purchase, now), upcomingProductId: null }),
  resume: () => ({ isAutoRenewing: true, upcomingProductId: null }),
  /** An upgrade to the yearly plan starts now; a downgrade starts at renewal. */
  switchPlan: ({ productId }, now) =>
    productId === 'sorrel.monthly'
      ? startPeriod('sorrel.yearly', now)
      : { upcomingProductId: 'sorrel.monthly', isAutoRenewing: true },
  refund: (purchase, now) => ({
    ...stopRenewing(purchase, now),
    refunds: [...purchase.refunds, { periodId: purchase.periodId, refundedAt: now }],
  }),
  refundOlderPeriod: ({ refunds }, now) => ({
    refunds: [...refunds, { periodId: randomUUID(), refundedAt: now }],
  }),
} satisfies Record<string, Transition>;

export type StoreAction = keyof typeof TRANSITIONS;
export const STORE_ACTIONS = Object.keys(TRANSITIONS) as StoreAction[];

export function applyStoreAction(purchase: StoreSnapshot, action: StoreAction, now: Date): StoreSnapshot {
  const transition: Transition = TRANSITIONS[action];
  return { ...purchase, ...transition(purchase, now), revision: purchase.revision + 1 };
}

/** A paid purchase whose first period starts at `startsAt`. */
export function createPurchase(
  accountId: string | null,
  productId: ProductId,
  startsAt: Date,
): StoreSnapshot {
  return {
    purchaseId: randomUUID(),
    purchaseToken: randomUUID(),
    accountId,
    revision: 1,
    refunds: [],
    isAcknowledged: false,
    ...startPeriod(productId, startsAt),
  };
}
