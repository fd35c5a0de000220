import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  assignCoachMutation,
  getMembershipOptions,
  listMembershipsInfiniteOptions,
} from '../api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from './usePagedQuery';

export function useMemberships(query: { search?: string; coachId?: string }) {
  return usePagedQuery(listMembershipsInfiniteOptions({ query }));
}

export function useMembership(memberId: string) {
  return useQuery(getMembershipOptions({ path: { memberId } }));
}

/** Her coach appears in most staff lists, so every query is invalidated. */
export function useAssignCoach() {
  const queryClient = useQueryClient();
  return useMutation({ ...assignCoachMutation(), onSuccess: () => queryClient.invalidateQueries() });
}
