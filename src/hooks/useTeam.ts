import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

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

/** An admin can change her own role, which affects every query. */
export function useChangeRole() {
  const queryClient = useQueryClient();
  return useMutation({ ...changeRoleMutation(), onSuccess: () => void queryClient.invalidateQueries() });
}

export function useTransferMembers() {
  const queryClient = useQueryClient();
  return useMutation({ ...transferMembersMutation(), onSuccess: () => queryClient.invalidateQueries() });
}
