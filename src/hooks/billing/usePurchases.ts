import { useState } from 'react';

import type { ProductId, SubscriptionPlan } from '../../api/generated';
import { showToast } from '../../components';
import { reportError } from '../../services/errorReporting';
import { useServices } from '../../services/services';
import { useAccount } from '../useAccount';
import { isPurchaseRefused, usePurchaseVerifier, useUnverifiedPurchase } from './usePurchaseVerification';

export type PurchaseState =
  | { name: 'idle' | 'purchasing' | 'restoring' | 'verifying' | 'pending' | 'nothingToRestore' }
  /** The purchase is valid, and left the plan as it was. */
  | { name: 'unchanged' | 'suspended' }
  /** The store returned no valid purchase. `retry` repeats the store request. */
  | { name: 'purchaseFailed' | 'restoreFailed'; retry: () => void }
  /** The server could not verify the purchase. `retry` repeats only the verification. */
  | { name: 'unverified'; retry: () => void }
  | { name: 'refused'; error: unknown };

/** The toast for a purchase of `productId` that resulted in `plan`, or null if it had no effect. */
type PurchaseDescriber = (productId: ProductId, plan: SubscriptionPlan | null) => string | null;

interface Completion {
  describeSuccess: (plan: SubscriptionPlan | null) => string | null;
  /** The state for a purchase that the store reports as ended. */
  endedState: PurchaseState;
}

const RESTORE_COMPLETION: Completion = {
  describeSuccess: () => 'Your purchase is restored',
  endedState: { name: 'nothingToRestore' },
};

const RECOVERY_COMPLETION: Completion = {
  ...RESTORE_COMPLETION,
  describeSuccess: () => 'Your purchase is confirmed',
};

export type PurchaseFlow = ReturnType<typeof usePurchaseFlow>;

/** Runs a purchase or restore in the store, then verifies it on the server. */
export function usePurchaseFlow(describePurchase: PurchaseDescriber) {
  const accountId = useAccount().id;
  const { billing } = useServices();
  const verifyToken = usePurchaseVerifier();
  const { unverifiedToken, isLoading, isRecovering } = useUnverifiedPurchase();
  const [ownState, setState] = useState<PurchaseState>({ name: 'idle' });

  async function completePurchase(purchaseToken: string, completion: Completion) {
    setState({ name: 'verifying' });
    try {
      const { result, plan } = await verifyToken(purchaseToken);
      if (result === 'ended') return setState(completion.endedState);
      if (result === 'suspended') return setState({ name: 'suspended' });
      // The subscription query reports a verified pending purchase, and tracks its later states.
      if (result === 'pending') return setState({ name: 'idle' });
      const message = completion.describeSuccess(plan);
      if (message) showToast(message);
      setState(message ? { name: 'idle' } : { name: 'unchanged' });
    } catch (error) {
      reportError('verifyPurchase', error);
      const retry = () => void completePurchase(purchaseToken, completion);
      setState(isPurchaseRefused(error) ? { name: 'refused', error } : { name: 'unverified', retry });
    }
  }

  async function purchaseProduct(productId: ProductId) {
    const endedState: PurchaseState = {
      name: 'purchaseFailed',
      retry: () => void purchaseProduct(productId),
    };
    const completion: Completion = {
      describeSuccess: (plan) => describePurchase(productId, plan),
      endedState,
    };
    setState({ name: 'purchasing' });
    try {
      const result = await billing.purchase(productId, accountId);
      if (result.outcome === 'cancelled') setState({ name: 'idle' });
      else if (result.purchaseToken) await completePurchase(result.purchaseToken, completion);
      else setState({ name: 'pending' });
    } catch (error) {
      reportError('purchase', error);
      setState(endedState);
    }
  }

  async function restorePurchase() {
    setState({ name: 'restoring' });
    try {
      const purchase = await billing.restore();
      if (purchase) await completePurchase(purchase.purchaseToken, RESTORE_COMPLETION);
      else setState(RESTORE_COMPLETION.endedState);
    } catch (error) {
      reportError('restorePurchase', error);
      setState({ name: 'restoreFailed', retry: () => void restorePurchase() });
    }
  }

  /** Call it when the selected product changes, since `retry` is bound to the previous `productId`. */
  function clearPurchaseFailure() {
    if (ownState.name === 'purchaseFailed') setState({ name: 'idle' });
  }

  function deriveState(): PurchaseState {
    if (ownState.name !== 'idle' || !unverifiedToken) return ownState;
    if (isRecovering) return { name: 'verifying' };
    return { name: 'unverified', retry: () => void completePurchase(unverifiedToken, RECOVERY_COMPLETION) };
  }

  const state = deriveState();
  const isBusy = state.name === 'purchasing' || state.name === 'restoring' || state.name === 'verifying';
  return { state, isLoading, isBusy, purchaseProduct, restorePurchase, clearPurchaseFailure };
}
