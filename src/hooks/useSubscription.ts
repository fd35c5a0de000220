import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  endComplimentaryAccessMutation,
  getSubscriptionOptions,
  grantComplimentaryAccessMutation,
  listSubscriptionEventsInfiniteOptions,
} from '../api/generated/@tanstack/react-query.gen';
import { useServices } from '../services/services';
import { usePagedQuery } from './usePagedQuery';

export function useOffers() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers() });
}

export function useSubscription(memberId: string) {
  return useQuery(getSubscriptionOptions({ path: { memberId } }));
}

export function useSubscriptionEvents(memberId: string) {
  return usePagedQuery(listSubscriptionEventsInfiniteOptions({ path: { memberId } }));
}

/** Her status appears in most staff lists, so both mutations invalidate every query. */
export function useGrantComplimentaryAccess() {
  const queryClient = useQueryClient();
  return useMutation({
    ...grantComplimentaryAccessMutation(),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

export function useEndComplimentaryAccess() {
  const queryClient = useQueryClient();
  return useMutation({
    ...endComplimentaryAccessMutation(),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
