import { Platform } from 'react-native';

import type { ProductId, Store } from '../api/generated';

interface StorePrice {
  /** As the store formats it, such as `$599`. */
  localizedPrice: string;
  /** The same price in major units of the offer's `currencyCode`. */
  price: number;
}

/** A free trial, whose `price` is 0, or an introductory price. */
export interface IntroPhase extends StorePrice {
  /** An ISO 8601 duration with one unit, such as `P7D` or `P1M`. */
  billingPeriod: string;
  /** How many times `price` is charged, once per `billingPeriod`. */
  periodCount: number;
}

/** The price is that of a standard period. */
export interface Offer extends StorePrice {
  productId: ProductId;
  currencyCode: string;
  /** The phases before the standard price, in order. Empty unless the store account is eligible. */
  introPhases: IntroPhase[];
}

export interface StorePurchase {
  /** Opaque to the app. Only the server can verify whether it grants access. */
  purchaseToken: string;
}

export type PurchaseResult =
  | ({ outcome: 'purchased' } & StorePurchase)
  /** Awaiting approval or payment. Some stores issue no token until then. */
  | ({ outcome: 'pending' } & Partial<StorePurchase>)
  | { outcome: 'cancelled' };

/** The client interface of an app store. Each method rejects when the store fails. */
export interface Billing {
  /** The store that this phone buys from. */
  readonly store: Store;
  /** Empty when nothing is on sale. */
  getOffers(): Promise<Offer[]>;
  /**
   * Buys the product on the terms of `getOffers`, or changes a running subscription to it. The store records
   * `accountId` as the buyer.
   */
  purchase(productId: ProductId, accountId: string): Promise<PurchaseResult>;
  /** Queries the store for the subscription of the phone's store account. It may prompt for a password. */
  restore(): Promise<StorePurchase | null>;
  /** The locally cached subscription. It never prompts. */
  getEntitlement(): Promise<StorePurchase | null>;
  /** Tells the store that the server has applied `purchase`, so that it is not delivered again. Idempotent. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /**
   * Calls `listener` for each transaction outside `purchase`: an approval, a renewal, a purchase made in the
   * store, or an unfinished one. Returns the unsubscribe function.
   */
  onTransaction(listener: (purchase: StorePurchase) => void): () => void;
}

/** The billing of a release that has no store adapter. */
export const unavailableBilling: Billing = {
  store: Platform.OS === 'ios' ? 'app_store' : 'play_store',
  getOffers: async () => [],
  purchase: () => Promise.reject(new Error('no Billing adapter is configured')),
  restore: async () => null,
  getEntitlement: async () => null,
  finishPurchase: async () => undefined,
  onTransaction: () => () => undefined,
};
