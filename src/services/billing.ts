import { Platform } from 'react-native';

import type { ProductId } from '../api/generated';

export interface Offer {
  productId: ProductId;
  /** The billed price as the store formats it, such as `$599`. */
  localizedPrice: string;
  /** The same price in major units of `currencyCode`. */
  price: number;
  currencyCode: string;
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
  /** Empty when nothing is on sale. */
  getOffers(): Promise<Offer[]>;
  /** Buys the product, or changes a running subscription to it. The store records `accountId` as the buyer. */
  purchase(productId: ProductId, accountId: string): Promise<PurchaseResult>;
  /** Queries the store for the subscription of the phone's store account. It may prompt for a password. */
  restore(): Promise<StorePurchase | null>;
  /** The locally cached subscription. It never prompts. */
  getEntitlement(): Promise<StorePurchase | null>;
}

/** The store page for cancellation and payment methods. */
export const STORE_MANAGEMENT_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

/** The billing of a release that has no store adapter. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchase: () => Promise.reject(new Error('no Billing adapter is configured')),
  restore: async () => null,
  getEntitlement: async () => null,
};
