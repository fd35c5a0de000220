import AsyncStorage from '@react-native-async-storage/async-storage';
import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getProblemCode } from '../../api/apiProblem';
import { verifyPurchase, type PurchaseVerification } from '../../api/generated';
import { getCurrentUserQueryKey } from '../../api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../api/queryKeys';
import type { StorePurchase } from '../../services/billing';
import { reportError } from '../../services/errorReporting';
import { useServices } from '../../services/services';
import { useIsOffline } from '../../stores/connectivity';
import { useAccount } from '../useAccount';
import { useOnForeground } from '../useOnForeground';

const RECOVERY_MUTATION_KEY = ['recoverPurchase'];
const UNVERIFIED_QUERY_KEY = ['unverifiedPurchase'];

/** The AsyncStorage key of the last token that gave access and was finished. */
const getVerifiedTokenKey = (accountId: string) => `verifiedPurchaseToken:${accountId}`;
/** The AsyncStorage key of the last token for which the server returned any result or a final refusal. */
const getAnsweredTokenKey = (accountId: string) => `answeredPurchaseToken:${accountId}`;

/** True if the server would refuse the same token again. */
export function isPurchaseRefused(error: unknown): boolean {
  const code = getProblemCode(error);
  return code === 'invalid_purchase' || code === 'purchase_owned_by_another_account';
}

/** Returns the function that verifies `purchaseToken` on the server, finishes it and caches the account. */
export function usePurchaseVerifier() {
  const memberId = useAccount().id;
  const { billing } = useServices();
  const queryClient = useQueryClient();

  async function markAnswered(purchaseToken: string) {
    await AsyncStorage.setItem(getAnsweredTokenKey(memberId), purchaseToken);
    await queryClient.invalidateQueries({ queryKey: UNVERIFIED_QUERY_KEY });
  }

  /** A failure leaves the token unmarked, so that the next recovery repeats it. */
  async function finishPurchase(purchaseToken: string, isEntitled: boolean) {
    try {
      await billing.finishPurchase({ purchaseToken });
      if (isEntitled) await AsyncStorage.setItem(getVerifiedTokenKey(memberId), purchaseToken);
    } catch (error) {
      reportError('finishPurchase', error);
    }
  }

  return async (purchaseToken: string): Promise<PurchaseVerification> => {
    try {
      const { data } = await verifyPurchase({ path: { memberId }, body: { purchaseToken } });
      if (data.result !== 'pending') await finishPurchase(purchaseToken, data.result === 'entitled');
      await invalidateOperations(queryClient, ['getSubscription', 'listSubscriptionEvents']);
      queryClient.setQueryData(getCurrentUserQueryKey(), data.user);
      await markAnswered(purchaseToken);
      return data;
    } catch (error) {
      if (isPurchaseRefused(error)) await markAnswered(purchaseToken);
      throw error;
    }
  };
}

/** The token of a purchase that the phone holds and the server has not answered yet, also after a restart. */
export function useUnverifiedPurchase() {
  const accountId = useAccount().id;
  const { billing } = useServices();
  const { data, isPending } = useQuery({
    queryKey: [...UNVERIFIED_QUERY_KEY, accountId],
    staleTime: 0,
    async queryFn() {
      const purchase = await billing.getEntitlement();
      if (!purchase) return null;
      const keys = [getAnsweredTokenKey(accountId), getVerifiedTokenKey(accountId)];
      const knownTokens = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
      return knownTokens.includes(purchase.purchaseToken) ? null : purchase.purchaseToken;
    },
  });
  const isRecovering = useIsMutating({ mutationKey: RECOVERY_MUTATION_KEY }) > 0;
  return { unverifiedToken: data ?? null, isLoading: isPending, isRecovering };
}

/** Verifies the store's transactions that arrive outside a purchase, or while the app was closed or offline. */
export function usePurchaseRecovery(): void {
  const { id, member } = useAccount();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const verifyToken = usePurchaseVerifier();
  const isOffline = useIsOffline();
  const isMember = member !== null;

  // After a failure, `useUnverifiedPurchase` reports the token and the next foreground event retries.
  const { mutate: recoverPurchase } = useMutation({
    mutationKey: RECOVERY_MUTATION_KEY,
    meta: { skipsInvalidation: true },
    async mutationFn(transaction: StorePurchase | null) {
      const purchase = transaction ?? (await billing.getEntitlement());
      if (!purchase) return;
      const isVerified = purchase.purchaseToken === (await AsyncStorage.getItem(getVerifiedTokenKey(id)));
      if (transaction || !isVerified || member?.entitlement?.state !== 'active') {
        await verifyToken(purchase.purchaseToken);
      }
    },
    onError: () => queryClient.invalidateQueries({ queryKey: UNVERIFIED_QUERY_KEY }),
  });
  useOnForeground(() => recoverPurchase(null), isMember && !isOffline);
  useEffect(
    () => (isMember ? billing.onTransaction((transaction) => recoverPurchase(transaction)) : undefined),
    [billing, isMember, recoverPurchase],
  );
}
