import { describe, expect, test } from 'vitest';
import {
  calculateAccessWindow,
  deriveEntitlement,
  listAccessWindows,
  toSubscription,
} from './subscription.js';
import { listSubscriptionEvents } from './subscriptionEvents.js';

const createMarchDate = (day) => new Date(Date.UTC(2027, 2, day));

const createSnapshot = (overrides = {}) => ({
  paymentState: 'paid',
  productId: 'sorrel.monthly',
  upcomingProductId: null,
  periodId: 'march',
  expiresAt: createMarchDate(10),
  isAutoRenewing: true,
  autoRenewOffAt: null,
  renewalFailedAt: null,
  graceEndsAt: null,
  suspension: null,
  pricePhase: 'standard',
  refunds: [],
  ...overrides,
});

const currentRefund = { periodId: 'march', refundedAt: createMarchDate(5) };
const olderRefund = { periodId: 'february', refundedAt: createMarchDate(6) };

describe('the state of a subscription that expires on March 10', () => {
  test.each([
    ['active', 'before it expires', 9, {}],
    ['grace', 'when it expires unconfirmed', 10, {}],
    ['grace', '6 days after that', 16, {}],
    ['expired', '7 days after that', 17, {}],
    ['active', 'with auto-renew off, before it expires', 9, { isAutoRenewing: false }],
    ['expired', 'with auto-renew off, when it expires', 10, { isAutoRenewing: false }],
    ['grace', 'after an early renewal attempt fails', 9, { renewalFailedAt: createMarchDate(9) }],
    ['grace', "before the store's later deadline", 25, { graceEndsAt: createMarchDate(26) }],
    ['expired', "at the store's earlier deadline", 13, { graceEndsAt: createMarchDate(13) }],
    ['active', "in the paid period, whatever the store's deadline", 9, { graceEndsAt: createMarchDate(8) }],
    ['active', 'when paused, before it expires', 9, { suspension: 'paused' }],
    ['expired', 'when paused, once it expires', 10, { suspension: 'paused' }],
    ['expired', 'when on hold, once it expires', 10, { suspension: 'on_hold' }],
    ['expired', 'when the current period is refunded', 5, { refunds: [currentRefund] }],
    ['active', 'when an older period is refunded', 7, { refunds: [olderRefund] }],
    ['expired', 'when both periods are refunded', 7, { refunds: [currentRefund, olderRefund] }],
  ])('is %s %s', (expectedState, _, day, overrides) => {
    const accessWindow = calculateAccessWindow(createSnapshot(overrides));

    expect(deriveEntitlement([accessWindow], createMarchDate(day)).state).toBe(expectedState);
  });
});

describe('access that has grace from March 10 to 17', () => {
  test.each([
    [
      10,
      'auto-renew is turned off before grace',
      { isAutoRenewing: false, autoRenewOffAt: createMarchDate(5) },
    ],
    [
      13,
      'auto-renew is turned off during grace',
      { isAutoRenewing: false, autoRenewOffAt: createMarchDate(13) },
    ],
    [
      17,
      'auto-renew is turned off after grace',
      { isAutoRenewing: false, autoRenewOffAt: createMarchDate(20) },
    ],
    [
      13,
      'the period is refunded during grace',
      { refunds: [{ ...currentRefund, refundedAt: createMarchDate(13) }] },
    ],
    [13, "a hold follows the store's grace", { suspension: 'on_hold', graceEndsAt: createMarchDate(13) }],
  ])('ends on March %i when %s', (expectedDay, _, overrides) => {
    expect(calculateAccessWindow(createSnapshot(overrides)).accessEndsAt).toEqual(
      createMarchDate(expectedDay),
    );
  });
});

test.each(['pending', 'declined'])('a %s purchase gives no access window', (paymentState) => {
  expect(calculateAccessWindow(createSnapshot({ paymentState }))).toBeNull();
});

describe('complimentary access beside a subscription in grace from March 10 to 17', () => {
  test.each([
    ['active', 11, 12],
    ['grace', 13, 12],
    ['active', 19, 20],
    ['expired', 20, 20],
  ])('is %s on March %i when it ends on March %i', (expectedState, day, endDay) => {
    const windows = listAccessWindows({
      storeActiveUntil: createMarchDate(10),
      storeAccessEndsAt: createMarchDate(17),
      complimentaryEndsAt: createMarchDate(endDay),
    });

    expect(deriveEntitlement(windows, createMarchDate(day)).state).toBe(expectedState);
  });
});

describe('listSubscriptionEvents', () => {
  const failedRenewal = { renewalFailedAt: createMarchDate(10) };

  test.each([
    [['purchased'], undefined, {}],
    [['purchase_pending'], undefined, { paymentState: 'pending' }],
    [['purchase_declined'], { paymentState: 'pending' }, { paymentState: 'declined' }],
    [['purchased'], { paymentState: 'pending' }, {}],
    [['renewed'], failedRenewal, { periodId: 'april' }],
    [['renewed'], { isAutoRenewing: false }, { periodId: 'april' }],
    [['renewed', 'auto_renew_off'], {}, { periodId: 'april', isAutoRenewing: false }],
    [['auto_renew_on'], { isAutoRenewing: false }, {}],
    [['plan_changed'], {}, { periodId: 'april', productId: 'sorrel.yearly' }],
    [['plan_change_scheduled'], {}, { upcomingProductId: 'sorrel.yearly' }],
    [['renewal_failed'], {}, failedRenewal],
    [['trial_started'], undefined, { pricePhase: 'trial' }],
    [['trial_converted'], { pricePhase: 'trial' }, { periodId: 'april' }],
    [['paused'], {}, { suspension: 'paused' }],
    [['on_hold'], { suspension: 'paused' }, { suspension: 'on_hold' }],
    [['resumed'], { suspension: 'paused' }, { periodId: 'april' }],
    [[], failedRenewal, failedRenewal],
    [['refunded'], {}, { refunds: [currentRefund], isAutoRenewing: false }],
    [[], {}, { refunds: [olderRefund] }],
  ])('is %j from %j to %j', (expectedEvents, previous, next) => {
    const events = listSubscriptionEvents(
      previous && toSubscription(createSnapshot(previous)),
      toSubscription(createSnapshot(next)),
    );

    expect(events).toEqual(expectedEvents);
  });
});
