import { useMutation, useQuery } from '@tanstack/react-query';

import { getMembership } from '../../api/generated';
import {
  assignCoachMutation,
  confirmMemberEmailMutation,
  getMembershipOptions,
  listMembershipsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '../usePagedQuery';

export function useMemberships(query: { search?: string; coachId?: string }) {
  return usePagedQuery(listMembershipsInfiniteOptions({ query }));
}

export function useMembership(memberId: string) {
  return useQuery(getMembershipOptions({ path: { memberId } }));
}

export async function fetchMembership(memberId: string) {
  return (await getMembership({ path: { memberId }, throwOnError: true })).data;
}

export function useAssignCoach() {
  return useMutation(assignCoachMutation());
}

export function useConfirmMemberEmail() {
  return useMutation({ ...confirmMemberEmailMutation(), meta: { awaitedOperations: ['getMembership'] } });
}
