import { useMutation, useQuery } from '@tanstack/react-query';

import { getTeam } from '../../api/generated';
import {
  changeRoleMutation,
  getTeamOptions,
  inviteStaffMutation,
  revokeInvitationMutation,
  transferMembersMutation,
} from '../../api/generated/@tanstack/react-query.gen';

export function useTeam() {
  return useQuery(getTeamOptions());
}

/** Undefined when the user has left the team. */
export async function fetchTeamMember(staffId: string) {
  return (await getTeam({ throwOnError: true })).data.staff.find(({ id }) => id === staffId);
}

export function useInviteStaff() {
  return useMutation(inviteStaffMutation());
}

export function useRevokeInvitation() {
  return useMutation({ ...revokeInvitationMutation(), meta: { awaitedOperations: ['getTeam'] } });
}

export function useChangeRole() {
  return useMutation(changeRoleMutation());
}

export function useTransferMembers() {
  return useMutation(transferMembersMutation());
}
