import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { toApiProblem } from '../../api/apiProblem';
import { verifyPurchase, type ProductId, type PurchaseVerification } from '../../api/generated';
import { getCurrentUserQueryKey } from '../../api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../api/queryKeys';
import { showToast } from '../../components';
import { reportError } from '../../services/errorReporting';
import { useServices } from '../../services/services';
import { useIsOffline } from '../../stores/connectivity';
import { useAccount } from '../useAccount';
import { useOnForeground } from '../useOnForeground';

export type PurchaseState =
  | { name: 'idle' | 'purchasing' | 'restoring' | 'verifying' | 'pending' | 'nothingToRestore' }
  /** The store returned no valid purchase. `retry` repeats the store request. */
  | { name: 'purchaseFailed' | 'restoreFailed'; retry: () => void }
  /** The server could not verify the purchase. `retry` repeats only the verification. */
  | { name: 'unverified'; retry: () => void }
  | { name: 'refused'; error: unknown };

const getVerifiedTokenKey = (accountId: string) => `verifiedPurchaseToken:${accountId}`;

/** Returns the function that verifies `purchaseToken` on the server and caches the returned account. */
function usePurchaseVerifier() {
  const memberId = useAccount().id;
  const queryClient = useQueryClient();

  return async (purchaseToken: string): Promise<PurchaseVerification['result']> => {
    const { data } = await verifyPurchase({ path: { memberId }, body: { purchaseToken } });
    if (data.result === 'entitled') await AsyncStorage.setItem(getVerifiedTokenKey(memberId), purchaseToken);
    await invalidateOperations(queryClient, ['getSubscription', 'listSubscriptionEvents']);
    queryClient.setQueryData(getCurrentUserQueryKey(), data.user);
    return data.result;
  };
}

/** Verifies a purchase that the store completed while the app was closed, offline or killed. */
export function usePurchaseRecovery(): void {
  const { id, member } = useAccount();
  const { billing } = useServices();
  const verifyToken = usePurchaseVerifier();
  const isOffline = useIsOffline();

  // A failure is not shown: the next foreground event retries, and Restore reports the cause.
  const { mutate: recoverPurchase } = useMutation({
    meta: { skipsInvalidation: true },
    async mutationFn() {
      const purchase = await billing.getEntitlement();
      if (!purchase) return;
      const isVerified = purchase.purchaseToken === (await AsyncStorage.getItem(getVerifiedTokenKey(id)));
      if (!isVerified || member?.entitlement?.state !== 'active') await verifyToken(purchase.purchaseToken);
    },
  });
  useOnForeground(() => recoverPurchase(), member !== null && !isOffline);
}

export type PurchaseFlow = ReturnType<typeof usePurchaseFlow>;

/** Runs a purchase or restore in the store, then verifies it on the server. */
export function usePurchaseFlow(purchasedMessage: string) {
  const accountId = useAccount().id;
  const { billing } = useServices();
  const verifyToken = usePurchaseVerifier();
  const [state, setState] = useState<PurchaseState>({ name: 'idle' });

  async function completePurchase(purchaseToken: string, successMessage: string, endedState: PurchaseState) {
    setState({ name: 'verifying' });
    try {
      const result = await verifyToken(purchaseToken);
      if (result === 'entitled') showToast(successMessage);
      // The subscription query reports a verified pending purchase, and tracks its later states.
      setState(result === 'ended' ? endedState : { name: 'idle' });
    } catch (error) {
      reportError('verifyPurchase', error);
      const retry = () => void completePurchase(purchaseToken, successMessage, endedState);
      setState(
        toApiProblem(error).kind === 'refused' ? { name: 'refused', error } : { name: 'unverified', retry },
      );
    }
  }

  async function purchaseProduct(productId: ProductId) {
    const failedState: PurchaseState = {
      name: 'purchaseFailed',
      retry: () => void purchaseProduct(productId),
    };
    setState({ name: 'purchasing' });
    try {
      const result = await billing.purchase(productId, accountId);
      if (result.outcome === 'cancelled') setState({ name: 'idle' });
      else if (result.purchaseToken)
        await completePurchase(result.purchaseToken, purchasedMessage, failedState);
      else setState({ name: 'pending' });
    } catch (error) {
      reportError('purchase', error);
      setState(failedState);
    }
  }

  async function restorePurchase() {
    const emptyState: PurchaseState = { name: 'nothingToRestore' };
    setState({ name: 'restoring' });
    try {
      const purchase = await billing.restore();
      if (purchase) await completePurchase(purchase.purchaseToken, 'Your purchase is restored', emptyState);
      else setState(emptyState);
    } catch (error) {
      reportError('restorePurchase', error);
      setState({ name: 'restoreFailed', retry: () => void restorePurchase() });
    }
  }

  /** Call it when the selected product changes, since `retry` is bound to the previous `productId`. */
  function clearPurchaseFailure() {
    if (state.name === 'purchaseFailed') setState({ name: 'idle' });
  }

  const isBusy = state.name === 'purchasing' || state.name === 'restoring' || state.name === 'verifying';
  return { state, isBusy, purchaseProduct, restorePurchase, clearPurchaseFailure };
}
