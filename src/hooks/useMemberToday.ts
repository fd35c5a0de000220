import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getMemberOverviewOptions } from '../api/generated/@tanstack/react-query.gen';
import { useAccount } from './useAccount';
import { useLocalToday } from './useLocalToday';

/**
 * The current date of the member whom the screen shows. For staff it is the local date of the route's
 * `memberId`; for a member, and until that date has loaded, it is the phone's date.
 */
export function useMemberToday(): string {
  const { memberId = '' }: { memberId?: string } = useRoute().params ?? {};
  const isStaff = useAccount().role !== 'member';
  const localToday = useLocalToday();
  const { data: memberToday } = useQuery({
    ...getMemberOverviewOptions({ path: { memberId } }),
    enabled: isStaff && memberId !== '',
    refetchOnMount: false,
    select: ({ today }) => today,
  });
  return memberToday ?? localToday;
}
