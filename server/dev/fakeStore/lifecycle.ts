import { randomUUID } from 'node:crypto';
import { add } from 'date-fns/add';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { ProductId, StoreSnapshot } from '../../src/domain/billing/subscription.js';
import { TRIAL_NOTICE_DAYS } from '../../src/domain/billing/trialNotice.js';
import { CATALOG } from './catalog.js';

const STORE_GRACE_DAYS = 16;
const PAUSE_MONTHS = 3;
const PRICE_INCREASE_MICROS = 10_000_000;

type Transition = (purchase: StoreSnapshot, now: Date) => Partial<StoreSnapshot>;

function startPeriod(productId: ProductId, startsAt: Date, usesIntroOffer = false) {
  const { standard, introOffer } = CATALOG[productId];
  const { duration, ...terms } = usesIntroOffer ? introOffer : standard;
  return {
    ...terms,
    currencyCode: 'USD',
    renewalPriceMicros: standard.priceMicros,
    paymentState: 'paid',
    productId,
    upcomingProductId: null,
    periodId: randomUUID(),
    periodStartsAt: startsAt,
    expiresAt: add(startsAt, duration),
    isAutoRenewing: true,
    autoRenewOffAt: null,
    renewalFailedAt: null,
    graceEndsAt: null,
    suspension: null,
    resumesAt: null,
  } as const;
}

const stopRenewing: Transition = ({ isAutoRenewing }, now) =>
  isAutoRenewing ? { isAutoRenewing: false, autoRenewOffAt: now, suspension: null, resumesAt: null } : {};

const scheduleProduct = (productId: ProductId, upcomingProductId: ProductId | null) => ({
  upcomingProductId,
  renewalPriceMicros: CATALOG[upcomingProductId ?? productId].standard.priceMicros,
});

/** Ends a trial at once. Any other period runs to its end first. */
const renew: Transition = (purchase, now) => {
  const { productId, upcomingProductId, expiresAt, pricePhase, renewalPriceMicros } = purchase;
  const period = startPeriod(
    upcomingProductId ?? productId,
    pricePhase === 'trial' ? now : max([expiresAt, now]),
  );
  const priceMicros = renewalPriceMicros ?? period.priceMicros;
  return { ...period, priceMicros, renewalPriceMicros: priceMicros };
};

/** Purchase state transitions. Time-dependent ones move the purchase's dates to `now`. */
const TRANSITIONS = {
  approve: ({ productId, pricePhase }, now) => startPeriod(productId, now, pricePhase !== 'standard'),
  decline: () => ({ paymentState: 'declined' }),
  renew,
  reachTrialNotice: ({ pricePhase }, now) =>
    pricePhase === 'trial' ? { expiresAt: addDays(now, TRIAL_NOTICE_DAYS) } : {},
  raisePrice: ({ renewalPriceMicros }) => ({
    renewalPriceMicros: (renewalPriceMicros ?? 0) + PRICE_INCREASE_MICROS,
  }),
  failRenewal: (_, now) => ({
    expiresAt: now,
    isAutoRenewing: true,
    renewalFailedAt: now,
    graceEndsAt: addDays(now, STORE_GRACE_DAYS),
    suspension: null,
    resumesAt: null,
  }),
  endGrace: ({ expiresAt }, now) => ({ expiresAt: min([expiresAt, now]), graceEndsAt: now }),
  hold: ({ expiresAt, renewalFailedAt, graceEndsAt }, now) => ({
    expiresAt: min([expiresAt, now]),
    isAutoRenewing: true,
    renewalFailedAt: renewalFailedAt ?? now,
    graceEndsAt: min([graceEndsAt ?? expiresAt, now]),
    suspension: 'on_hold',
    resumesAt: null,
  }),
  pause: ({ expiresAt }, now) => ({
    expiresAt: min([expiresAt, now]),
    isAutoRenewing: true,
    graceEndsAt: min([expiresAt, now]),
    suspension: 'paused',
    resumesAt: addMonths(now, PAUSE_MONTHS),
  }),
  cancel: (purchase, now) => ({
    ...stopRenewing(purchase, now),
    ...scheduleProduct(purchase.productId, null),
  }),
  /** Ends a pause or hold with a payment. Otherwise turns auto-renew on. */
  resume: (purchase, now) =>
    purchase.suspension
      ? renew(purchase, now)
      : { isAutoRenewing: true, ...scheduleProduct(purchase.productId, null) },
  /** An upgrade to the yearly plan starts now; a downgrade starts at renewal. */
  switchPlan: ({ productId }, now) =>
    productId === 'sorrel.monthly'
      ? startPeriod('sorrel.yearly', now)
      : { ...scheduleProduct(productId, 'sorrel.monthly'), isAutoRenewing: true },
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
  usesIntroOffer = false,
): StoreSnapshot {
  return {
    store: 'play_store',
    isSandbox: false,
    previousPurchaseId: null,
    purchaseId: randomUUID(),
    purchaseToken: randomUUID(),
    accountId,
    revision: 1,
    refunds: [],
    isAcknowledged: false,
    ...startPeriod(productId, startsAt, usesIntroOffer),
  };
}
