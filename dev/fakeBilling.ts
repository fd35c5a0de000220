import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Store } from '../src/api/generated';
import type { Billing, Offer, StorePurchase } from '../src/services/billing';
import { useAuthSessionStore } from '../src/stores/authSession';
import { controlApi } from './controlApi';
import { PREVIEW_STORAGE_KEYS } from './preview/storageKeys';

export const PURCHASE_OUTCOMES = [
  'success',
  'cancelled',
  'failed',
  'expired',
  'pending',
  'sandbox',
  'unchanged',
] as const;

/** The terms of `server/dev/fakeStore/catalog.ts`. */
const OFFERS: Offer[] = [
  {
    productId: 'sorrel.yearly',
    localizedPrice: '$599',
    price: 599,
    currencyCode: 'USD',
    introPhases: [{ localizedPrice: '$0', price: 0, billingPeriod: 'P7D', periodCount: 1 }],
  },
  {
    productId: 'sorrel.monthly',
    localizedPrice: '$79',
    price: 79,
    currencyCode: 'USD',
    introPhases: [{ localizedPrice: '$39', price: 39, billingPeriod: 'P1M', periodCount: 1 }],
  },
];

interface FakeBillingState {
  /** Returns to `success` after each purchase. */
  nextOutcome: (typeof PURCHASE_OUTCOMES)[number];
  /** Keeps the phone on one store account when another member signs in. */
  pinnedStoreAccountId: string | null;
  /** Starts as the store of the demo's subscriptions, on every platform. */
  phoneStore: Store;
}

export const useFakeBillingStore = create<FakeBillingState>(() => ({
  nextOutcome: 'success',
  pinnedStoreAccountId: null,
  phoneStore: 'play_store',
}));

const transactionListeners = new Set<(purchase: StorePurchase) => void>();

const getPhoneStore = () => useFakeBillingStore.getState().phoneStore;

/** The store account id defaults to the signed-in `accountId`. */
function getStorePath(): string {
  return `/store/${useFakeBillingStore.getState().pinnedStoreAccountId ?? useAuthSessionStore.getState().accountId}`;
}

const getReceiptKey = () => `fakeBilling:${getPhoneStore()}:${getStorePath()}`;

/** The locally stored purchase, which a reinstall deletes. */
interface Receipt extends StorePurchase {
  isFinished: boolean;
}

async function saveReceipt(purchase: StorePurchase | null, isFinished = false): Promise<void> {
  const receipt: Receipt | null = purchase && { purchaseToken: purchase.purchaseToken, isFinished };
  await AsyncStorage.setItem(getReceiptKey(), JSON.stringify(receipt));
}

async function loadReceipt(): Promise<Receipt | null> {
  return JSON.parse((await AsyncStorage.getItem(getReceiptKey())) ?? 'null');
}

async function restore(): Promise<StorePurchase | null> {
  const { data } = await controlApi.get<(StorePurchase & { store: Store }) | null>(
    `${getStorePath()}/purchase`,
  );
  const purchase = data?.store === getPhoneStore() ? data : null;
  await saveReceipt(purchase);
  return purchase;
}

/** A flow test stores `loading`, `failed` or `empty` before the app starts, to reach that state of Subscribe. */
async function getOffers(): Promise<Offer[]> {
  const outcome = await AsyncStorage.getItem(PREVIEW_STORAGE_KEYS.offersOutcome);
  if (outcome === 'loading') return new Promise(() => undefined);
  if (outcome === 'failed') throw new Error('the fake store did not return its offers');
  if (outcome === 'empty') return [];
  const { data } = await controlApi.get<{ isEligible: boolean }>(`${getStorePath()}/eligibility`);
  return data.isEligible ? OFFERS : OFFERS.map((offer) => ({ ...offer, introPhases: [] }));
}

/** Applies `action` in the fake store, which notifies either the server or the phone's listeners. */
export async function runStoreAction(
  action: string,
  recipient: 'server' | 'phone' = 'server',
): Promise<void> {
  await controlApi.post(`${getStorePath()}/actions`, { action, notifiesServer: recipient === 'server' });
  const purchase = recipient === 'phone' && (await restore());
  if (purchase) transactionListeners.forEach((listener) => listener(purchase));
}

/** Buys from the fake store in `server/dev/fakeBillingGateway.ts`. */
export function createFakeBilling(): Billing {
  return {
    get store() {
      return getPhoneStore();
    },
    getOffers,
    async purchase(productId, accountId) {
      const outcome = useFakeBillingStore.getState().nextOutcome;
      useFakeBillingStore.setState({ nextOutcome: 'success' });
      if (outcome === 'cancelled') return { outcome };
      if (outcome === 'failed') throw new Error('the fake store declined the payment');
      if (outcome === 'unchanged') {
        const purchase = await restore();
        return purchase ? { outcome: 'purchased', ...purchase } : { outcome: 'cancelled' };
      }

      const { data } = await controlApi.post<StorePurchase & { isPending: boolean }>(
        `${getStorePath()}/purchases`,
        { productId, accountId, outcome, store: getPhoneStore(), usesIntroOffer: true },
      );
      await saveReceipt(data);
      return { outcome: data.isPending ? 'pending' : 'purchased', purchaseToken: data.purchaseToken };
    },
    restore,
    getEntitlement: loadReceipt,
    async finishPurchase(purchase) {
      if ((await loadReceipt())?.purchaseToken === purchase.purchaseToken) await saveReceipt(purchase, true);
    },
    onTransaction(listener) {
      transactionListeners.add(listener);
      // As StoreKit does at launch, delivers an unfinished transaction again.
      void loadReceipt().then((receipt) => receipt && !receipt.isFinished && listener(receipt));
      return () => void transactionListeners.delete(listener);
    },
  };
}
