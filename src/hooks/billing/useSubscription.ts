import { useMutation, useQuery } from '@tanstack/react-query';

import { getSubscription } from '../../api/generated';
import {
  endComplimentaryAccessMutation,
  getSubscriptionOptions,
  grantComplimentaryAccessMutation,
  listSubscriptionEventsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { useServices } from '../../services/services';
import { usePagedQuery } from '../usePagedQuery';

export function useOffers() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers() });
}

export function useSubscription(memberId: string) {
  return useQuery(getSubscriptionOptions({ path: { memberId } }));
}

export async function fetchSubscription(memberId: string) {
  return (await getSubscription({ path: { memberId }, throwOnError: true })).data;
}

export function useSubscriptionEvents(memberId: string) {
  return usePagedQuery(listSubscriptionEventsInfiniteOptions({ path: { memberId } }));
}

export function useGrantComplimentaryAccess() {
  return useMutation({
    ...grantComplimentaryAccessMutation(),
    meta: { awaitedOperations: ['getSubscription'] },
  });
}

export function useEndComplimentaryAccess() {
  return useMutation({
    ...endComplimentaryAccessMutation(),
    meta: { awaitedOperations: ['getSubscription'] },
  });
}
