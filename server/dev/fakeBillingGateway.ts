import { createHmac } from 'node:crypto';
import { subYears } from 'date-fns/subYears';
import type { BillingGateway } from '../src/adapters/billingGateway.js';
import type { Clock } from '../src/adapters/clock.js';
import type { Database } from '../src/db/database.js';
import {
  calculateAccessWindow,
  type ProductId,
  type Store,
  type StoreSnapshot,
} from '../src/domain/billing/subscription.js';
import { Problem } from '../src/problems/index.js';
import { applyStoreAction, createPurchase, type StoreAction } from './fakeStore/lifecycle.js';
import { createPurchaseTable, parseSnapshot } from './fakeStore/purchaseTable.js';

export const CHECKOUT_OUTCOMES = ['success', 'pending', 'expired', 'sandbox'] as const;

/** Constant, so that one process can sign a notification for another. */
const SIGNING_KEY = 'dev-only-store-signing-key';

interface Checkout {
  /** The account that the phone is signed in to at the store. */
  storeAccountId: string;
  accountId: string | null;
  productId: ProductId;
  outcome: (typeof CHECKOUT_OUTCOMES)[number];
  store?: Store;
  /** Applies only if the store account is eligible. */
  usesIntroOffer?: boolean;
}

/** A fake app store that keeps purchases by store account and signs its notifications. */
export function createFakeBillingGateway(db: Database, clock: Clock) {
  const table = createPurchaseTable(db);
  const signPayload = (payload: string) => createHmac('sha256', SIGNING_KEY).update(payload).digest('hex');
  let isReachable = true;

  function assertReachable(): void {
    if (!isReachable) throw new Problem('store_unavailable', 'the fake store is set to be unreachable');
  }

  const gateway: BillingGateway = {
    async fetchSnapshot(purchaseToken) {
      assertReachable();
      return table.findByToken(purchaseToken);
    },
    async verifyNotification({ body: { payload, signature } }) {
      if (typeof payload !== 'string' || signature !== signPayload(payload)) {
        throw new Problem('invalid_signature', 'signature does not match payload');
      }
      return parseSnapshot(payload);
    },
    async acknowledgePurchase(purchaseToken) {
      assertReachable();
      await table.markAcknowledged(purchaseToken);
    },
  };

  /** The purchase that a phone signed in to this store account can restore. */
  async function findOwnedPurchase(storeAccountId: string): Promise<StoreSnapshot | null> {
    const purchase = await table.findLatest(storeAccountId);
    if (!purchase) return null;
    const accessWindow = calculateAccessWindow(purchase);
    const isRunning = accessWindow !== null && accessWindow.accessEndsAt > clock.now();
    return isRunning || purchase.suspension || purchase.paymentState === 'pending' ? purchase : null;
  }

  /** A store account gets one introductory offer, and only before its first paid purchase. */
  async function isEligibleForIntroOffer(storeAccountId: string): Promise<boolean> {
    return (await table.listPurchases(storeAccountId)).every(({ paymentState }) => paymentState !== 'paid');
  }

  async function getLatestPurchase(storeAccountId: string): Promise<StoreSnapshot> {
    const purchase = await table.findLatest(storeAccountId);
    if (!purchase) throw new Problem('not_found', `store account ${storeAccountId} has no purchase`);
    return purchase;
  }

  /** Buys in the store's own app, which issues a new purchase without `accountId`, as Google Play does. */
  async function resubscribe(storeAccountId: string): Promise<StoreSnapshot> {
    const { purchaseId, productId, store } = await getLatestPurchase(storeAccountId);
    return table.insertPurchase(storeAccountId, {
      ...createPurchase(null, productId, clock.now()),
      store,
      previousPurchaseId: purchaseId,
    });
  }

  async function advancePurchase(
    storeAccountId: string,
    action: StoreAction,
    occurredAt = clock.now(),
  ): Promise<StoreSnapshot> {
    const purchase = await getLatestPurchase(storeAccountId);
    return table.updatePurchase(applyStoreAction(purchase, action, occurredAt));
  }

  /** A store account has at most one active subscription, so a second checkout updates it. */
  async function checkOut({
    storeAccountId,
    accountId,
    productId,
    outcome,
    store = 'play_store',
    usesIntroOffer = false,
  }: Checkout): Promise<StoreSnapshot> {
    const owned = await findOwnedPurchase(storeAccountId);
    if (owned?.store === store) {
      const isOtherBuyer = owned.accountId !== null && owned.accountId !== accountId;
      if (owned.paymentState === 'pending' || isOtherBuyer) return owned;
      return advancePurchase(storeAccountId, owned.productId === productId ? 'resume' : 'switchPlan');
    }
    const startsAt = outcome === 'expired' ? subYears(clock.now(), 2) : clock.now();
    const hasIntroOffer = usesIntroOffer && (await isEligibleForIntroOffer(storeAccountId));
    return table.insertPurchase(storeAccountId, {
      ...createPurchase(accountId, productId, startsAt, hasIntroOffer),
      store,
      isSandbox: outcome === 'sandbox',
      paymentState: outcome === 'pending' ? 'pending' : 'paid',
    });
  }

  return {
    ...gateway,
    checkOut,
    advancePurchase,
    findOwnedPurchase,
    isEligibleForIntroOffer,
    resubscribe,
    insertPurchase: table.insertPurchase,
    /** The body that the store posts to the notification endpoint. */
    createNotification(purchase: StoreSnapshot) {
      const payload = JSON.stringify(purchase);
      return { payload, signature: signPayload(payload) };
    },
    setReachable(value: boolean): void {
      isReachable = value;
    },
  };
}
