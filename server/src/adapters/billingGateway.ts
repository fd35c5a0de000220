import type { IncomingHttpHeaders } from 'node:http';
import type { StoreSnapshot } from '../domain/billing/subscription.js';
import { Problem } from '../problems/index.js';

export interface StoreNotification {
  headers: IncomingHttpHeaders;
  body: Record<string, unknown>;
}

/** The server-side app store API. A method that cannot reach the store throws `store_unavailable`. */
export interface BillingGateway {
  /**
   * Returns null for a token that the store did not issue for this app. A sandbox token must resolve too,
   * since App Review buys in the sandbox from the production server.
   */
  fetchSnapshot(purchaseToken: string): Promise<StoreSnapshot | null>;
  /**
   * Throws `invalid_signature` unless the store signed the notification. Returns null if it concerns no
   * subscription.
   */
  verifyNotification(notification: StoreNotification): Promise<StoreSnapshot | null>;
  /** Confirms delivery, without which a store refunds the purchase. Must be idempotent. */
  acknowledgePurchase(purchaseToken: string): Promise<void>;
}

const rejectStoreCall = () =>
  Promise.reject(new Problem('store_unavailable', 'no BillingGateway adapter is configured'));

/** The gateway of a release that has no store adapter. It never grants access. */
export const unavailableBillingGateway: BillingGateway = {
  fetchSnapshot: rejectStoreCall,
  verifyNotification: () =>
    Promise.reject(new Problem('invalid_signature', 'no BillingGateway adapter is configured')),
  acknowledgePurchase: rejectStoreCall,
};
