import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getTeam } from '../api/generated';
import {
  changeRoleMutation,
  getTeamOptions,
  inviteStaffMutation,
  revokeInvitationMutation,
  transferMembersMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../api/queryKeys';

export function useTeam() {
  return useQuery(getTeamOptions());
}

/** Undefined when the user has left the team. */
export async function fetchTeamMember(staffId: string) {
  return (await getTeam({ throwOnError: true })).data.staff.find(({ id }) => id === staffId);
}

export function useInviteStaff() {
  const queryClient = useQueryClient();
  return useMutation({
    ...inviteStaffMutation(),
    onSuccess: () => invalidateOperations(queryClient, ['getTeam']),
  });
}

export function useRevokeInvitation() {
  const queryClient = useQueryClient();
  return useMutation({
    ...revokeInvitationMutation(),
    onSuccess: () => invalidateOperations(queryClient, ['getTeam']),
  });
}

/** A change of the caller's own role affects every query, and a refusal means that the team is stale. */
export function useChangeRole() {
  const queryClient = useQueryClient();
  return useMutation({ ...changeRoleMutation(), onSettled: () => void queryClient.invalidateQueries() });
}

export function useTransferMembers() {
  const queryClient = useQueryClient();
  return useMutation({ ...transferMembersMutation(), onSettled: () => void queryClient.invalidateQueries() });
}
