import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Billing, Offer, StorePurchase } from '../src/services/billing';
import { useAuthSessionStore } from '../src/stores/authSession';
import { controlApi } from './controlApi';
import { PREVIEW_STORAGE_KEYS } from './preview/storageKeys';

export const PURCHASE_OUTCOMES = ['success', 'cancelled', 'failed', 'expired', 'pending'] as const;

const OFFERS: Offer[] = [
  { productId: 'sorrel.yearly', localizedPrice: '$599', price: 599, currencyCode: 'USD' },
  { productId: 'sorrel.monthly', localizedPrice: '$79', price: 79, currencyCode: 'USD' },
];

interface FakeBillingState {
  /** Returns to `success` after each purchase. */
  nextOutcome: (typeof PURCHASE_OUTCOMES)[number];
  /** Keeps the phone on one store account when another member signs in. */
  pinnedStoreAccountId: string | null;
}

export const useFakeBillingStore = create<FakeBillingState>(() => ({
  nextOutcome: 'success',
  pinnedStoreAccountId: null,
}));

/** The store account id defaults to the signed-in `accountId`. */
export function getStorePath(): string {
  return `/store/${useFakeBillingStore.getState().pinnedStoreAccountId ?? useAuthSessionStore.getState().accountId}`;
}

/** The locally stored purchase, which a reinstall deletes. */
async function saveReceipt(purchase: StorePurchase | null): Promise<void> {
  await AsyncStorage.setItem(`fakeBilling:${getStorePath()}`, JSON.stringify(purchase));
}

async function loadReceipt(): Promise<StorePurchase | null> {
  return JSON.parse((await AsyncStorage.getItem(`fakeBilling:${getStorePath()}`)) ?? 'null');
}

/** A flow test stores `loading`, `failed` or `empty` before the app starts, to reach that state of Subscribe. */
async function getOffers(): Promise<Offer[]> {
  const outcome = await AsyncStorage.getItem(PREVIEW_STORAGE_KEYS.offersOutcome);
  if (outcome === 'loading') return new Promise(() => undefined);
  if (outcome === 'failed') throw new Error('the fake store did not return its offers');
  return outcome === 'empty' ? [] : OFFERS;
}

/** Buys from the fake store in `server/dev/fakeBillingGateway.ts`. */
export function createFakeBilling(): Billing {
  return {
    getOffers,
    async purchase(productId, accountId) {
      const outcome = useFakeBillingStore.getState().nextOutcome;
      useFakeBillingStore.setState({ nextOutcome: 'success' });
      if (outcome === 'cancelled') return { outcome };
      if (outcome === 'failed') throw new Error('the fake store declined the payment');

      const { data } = await controlApi.post<StorePurchase & { isPending: boolean }>(
        `${getStorePath()}/purchases`,
        { productId, accountId, outcome },
      );
      const { purchaseToken, isPending } = data;
      await saveReceipt({ purchaseToken });
      return { outcome: isPending ? 'pending' : 'purchased', purchaseToken };
    },
    async restore() {
      const { data } = await controlApi.get<StorePurchase | null>(`${getStorePath()}/purchase`);
      await saveReceipt(data);
      return data;
    },
    getEntitlement: loadReceipt,
  };
}
