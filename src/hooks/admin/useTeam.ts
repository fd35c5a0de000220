import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';

import { getTeamMember, type Team } from '../../api/generated';
import {
  changeRoleMutation,
  getTeamInfiniteOptions,
  getTeamMemberOptions,
  inviteStaffMutation,
  revokeInvitationMutation,
  transferMembersMutation,
} from '../../api/generated/@tanstack/react-query.gen';

function mergeTeamPages({ pages }: InfiniteData<Team>) {
  return {
    staff: pages.flatMap(({ staff }) => staff),
    invitations: pages[0]?.invitations ?? [],
    isPaged: Boolean(pages[0]?.nextCursor),
  };
}

export function useTeam(search: string) {
  return useInfiniteQuery({
    ...getTeamInfiniteOptions({ query: { search } }),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    select: mergeTeamPages,
  });
}

export function useTeamMember(staffId: string) {
  return useQuery(getTeamMemberOptions({ path: { staffId } }));
}

export async function fetchTeamMember(staffId: string) {
  return (await getTeamMember({ path: { staffId }, throwOnError: true })).data;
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
