import type { SubscriptionOverview, SubscriptionPlan } from '../../src/api/generated';
import { mockApi } from '../mockApi';

export function createPlan(overrides: Partial<SubscriptionPlan> = {}): SubscriptionPlan {
  return {
    state: 'active',
    productId: 'sorrel.yearly',
    upcomingProductId: null,
    expiresAt: '2027-11-07T12:00:00.000Z',
    accessEndsAt: '2027-11-14T12:00:00.000Z',
    isAutoRenewing: true,
    isRefunded: false,
    suspension: null,
    resumesAt: null,
    store: 'app_store',
    isSandbox: false,
    pricePhase: 'standard',
    billingPeriod: 'P1Y',
    currencyCode: 'USD',
    priceMicros: 599_000_000,
    renewalPriceMicros: 599_000_000,
    ...overrides,
  };
}

export function mockSubscription(overrides: Partial<SubscriptionOverview> = {}, events: object[] = []) {
  mockApi('get', '/members/:memberId/subscription', {
    entitlement: null,
    plan: null,
    billedPlans: [],
    isPurchasePending: false,
    isPurchaseDeclined: false,
    removedFromTeamAt: null,
    complimentary: null,
    ...overrides,
  });
  mockApi('get', '/members/:memberId/subscription/events', { items: events, nextCursor: null });
}

/** An App Store whose purchases succeed with the token `token-1`, and which has nothing to restore. */
export function createStubBilling() {
  return {
    store: 'app_store' as const,
    getOffers: jest.fn().mockResolvedValue([
      {
        productId: 'sorrel.yearly',
        localizedPrice: '$599',
        price: 599,
        currencyCode: 'USD',
        introPhases: [],
      },
      { productId: 'sorrel.monthly', localizedPrice: '$79', price: 79, currencyCode: 'USD', introPhases: [] },
    ]),
    purchase: jest.fn().mockResolvedValue({ outcome: 'purchased', purchaseToken: 'token-1' }),
    restore: jest.fn().mockResolvedValue(null),
    getEntitlement: jest.fn().mockResolvedValue(null),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    onTransaction: jest.fn().mockReturnValue(() => undefined),
  };
}
