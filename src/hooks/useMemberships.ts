import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getMembership } from '../api/generated';
import {
  assignCoachMutation,
  confirmMemberEmailMutation,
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

export async function fetchMembership(memberId: string) {
  return (await getMembership({ path: { memberId }, throwOnError: true })).data;
}

/** A member's coach appears in most staff lists, so every query is invalidated. */
export function useAssignCoach() {
  const queryClient = useQueryClient();
  return useMutation({ ...assignCoachMutation(), onSettled: () => void queryClient.invalidateQueries() });
}

/** A refusal means that the address has changed, so the queries are invalidated then too. */
export function useConfirmMemberEmail() {
  const queryClient = useQueryClient();
  return useMutation({ ...confirmMemberEmailMutation(), onSettled: () => queryClient.invalidateQueries() });
}
